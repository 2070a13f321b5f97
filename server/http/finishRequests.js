import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

const PATIENCE = 10_000;

/**
 * On shutdown, waits for the requests in flight. The connections left after that are cut, since a
 * browser may hold one open for minutes without sending anything.
 */
export function finishRequestsOnClose(app) {
  const inFlight = new Set();
  app.server.on("request", (request, response) => {
    inFlight.add(response);
    response.once("close", () => inFlight.delete(response));
  });
  app.addHook("preClose", async () => {
    const finished = Promise.allSettled([...inFlight].map((response) => once(response, "close")));
    await Promise.race([finished, setTimeout(PATIENCE, null, { ref: false })]);
  });
}
