import assert from "node:assert/strict";
import { test } from "node:test";

import { spawnServer } from "../../server/testing/spawnServer.js";
import { startTestServer } from "../../server/testing/startTestServer.js";
import { launchBrowser } from "./browser.js";
import { drive } from "./drive.js";

const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  serviceWorkers: "block",
  locale: "en-US",
  timezoneId: "America/New_York",
};
const TIMEOUT = 3 * 60_000;

// The browser itself logs a refused request or a dropped link; the app handles both.
const NETWORK_NOISE =
  /^Failed to load resource: (net::|the server responded with a status of 4)|^WebSocket connection to/;

/** A phone-sized browser context, signed in when given a `{ token, user }`. */
export function contextOptions(server, session) {
  const localStorage = session
    ? [{ name: "session", value: JSON.stringify({ token: session.token, user: session.user }) }]
    : [];
  return { ...PHONE, storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] } };
}

/**
 * A test in Chromium against a real server of its own. `open({ as, path, ...contextOptions })` gives
 * a phone-sized page, signed in as a test client's user when `as` is given. The journey fails on
 * any console error, and on any request to another host. `now` is the server's clock, which the app follows.
 */
export function journey(name, steps, { env, browserArgs, now } = {}) {
  test(name, { timeout: TIMEOUT }, async (t) => {
    const server = await (now ? startTestServer({ env, now }) : spawnServer(env));
    t.after(() => server.close());
    const browser = await launchBrowser(browserArgs);
    t.after(() => browser.close());
    const faults = [];

    async function open({ as, path = "/", ...options } = {}) {
      const context = await browser.newContext({ ...contextOptions(server, as), ...options });
      context.setDefaultTimeout(20_000);
      context.on("weberror", (webError) => faults.push(webError.error().stack));
      context.on("console", (entry) => {
        if (entry.type() === "error" && !NETWORK_NOISE.test(entry.text())) faults.push(entry.text());
      });
      await context.route(
        (url) => url.origin !== server.url,
        (route) => {
          faults.push(`A request left for ${route.request().url()}`);
          return route.abort();
        },
      );
      const page = await context.newPage();
      await page.goto(server.url + path);
      return drive(page);
    }

    try {
      await steps({ server, open });
    } catch (error) {
      const page = browser.contexts().at(-1)?.pages().at(-1);
      if (page) await drive(page).screenshot(`failed ${name}`);
      t.diagnostic([...faults, server.output?.().slice(-2000)].join("\n"));
      throw error;
    }
    assert.deepEqual(faults, []);
  });
}
