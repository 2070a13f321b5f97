import rateLimit from "@fastify/rate-limit";

import { Refusal } from "../../domain/core/refusal.js";

// A whole salon's phones share one address, so these are generous.
const REQUESTS_PER_MINUTE = 3000;
const SOCKET_USES_PER_MINUTE = 600;

/** Limits each caller's requests a minute. A route may set `config.perMinute`. */
export async function limitRates(app, { callerOf, realtime }) {
  await app.register(rateLimit, {
    global: false,
    max: REQUESTS_PER_MINUTE,
    timeWindow: "1 minute",
    keyGenerator: (request) => callerOf(request.raw),
    errorResponseBuilder: (request, { after }) =>
      new Refusal(429, "rate_limited", `Too many requests. Try again in ${after}.`),
  });

  // It comes before the check of the token, so that bad tokens count too.
  app.addHook("onRoute", (route) => {
    const max = route.config?.perMinute;
    route.onRequest = [app.rateLimit(max && { max }), ...[route.onRequest ?? []].flat()];
  });

  const count = app.createRateLimit({ max: SOCKET_USES_PER_MINUTE });
  async function admit(socket, next) {
    const { isExceeded } = await count({ raw: socket.request, routeOptions: {} });
    if (isExceeded) socket.conn.close();
    else next();
  }
  realtime.admitBy(admit);
}
