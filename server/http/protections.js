import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";

import { Refusal } from "../../domain/core/refusal.js";

// A whole salon's phones share one address, so this is per address and generous.
const REQUESTS_PER_MINUTE = 3000;

/** Security headers, and rate limits outside local mode. A route may set `config.perMinute`. */
export async function protect(app, settings) {
  const secure = Boolean(settings.publicUrl?.startsWith("https:"));
  await app.register(helmet, {
    hsts: secure,
    contentSecurityPolicy: {
      directives: {
        // The barcode reader is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        workerSrc: ["'self'", "blob:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", "data:"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
  if (!settings.rateLimits) return;

  app.addHook("onRoute", ({ config }) => {
    if (config?.perMinute) config.rateLimit = { max: config.perMinute, timeWindow: "1 minute" };
  });
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: "1 minute",
    errorResponseBuilder: (request, { after }) =>
      new Refusal(429, "rate_limited", `Too many requests. Try again in ${after}.`),
  });
}
