import formBody from "@fastify/formbody";

import { html } from "../../domain/core/html.js";
import { refusalFor } from "../http/errors.js";

/** Answers with a whole page. `back` is `{ href, label }`; only a page that is `listed` may be indexed. */
export function sendPage(reply, { title, body, head, back, listed = false, status = 200 }) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${!listed && html`<meta name="robots" content="noindex" />`}
        <title>${title}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/pages/pages.css" />
        ${head}
      </head>
      <body>
        <main>${back && html`<a class="back" href="${back.href}">‹ ${back.label}</a>`} ${body}</main>
      </body>
    </html>`;
  return reply.code(status).type("text/html; charset=utf-8").header("cache-control", "no-store").send(String(page));
}

/** Makes a route group read posted forms, and answer its errors with a page. */
export async function servePages(app) {
  await app.register(formBody);
  app.setErrorHandler((error, request, reply) => {
    const { status, message } = refusalFor(error, request);
    const title = status === 404 ? "Nothing here" : "That did not work";
    const body = html`<h1>${title}</h1>
      <p class="card">${message}</p>
      <a class="button secondary" href="/marketplace">Browse the marketplace</a>`;
    return sendPage(reply, { title, body, status });
  });
}
