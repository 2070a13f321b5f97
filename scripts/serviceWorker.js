/* global workbox, self, FILES */

// Runs in the browser, after Workbox and the list of FILES that finishWebBuild.js puts above it.

workbox.precaching.precacheAndRoute(FILES);

// The API and the clients' pages always go to the server.
const appShell = workbox.precaching.createHandlerBoundToURL("/index.html");
workbox.routing.registerRoute(new workbox.routing.NavigationRoute(appShell, { allowlist: [/^\/(app\b|\?|$)/] }));

// A new version takes over only once it is cached whole. An open page keeps running until it is reloaded.
self.skipWaiting();
workbox.core.clientsClaim();
