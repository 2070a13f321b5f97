import helmet from "helmet";

import { limits } from "../../domain/core/limits.js";
import { invalid } from "../../domain/core/refusal.js";
import { limitRates } from "./limitRates.js";

const isNest = (value) => Array.isArray(value) || (Boolean(value) && Object.getPrototypeOf(value) === Object.prototype);

const isDeeperThan = (levels, value) =>
  isNest(value) && (levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner)));

/** Security headers, a bound on nesting, and rate limits outside local mode. */
export async function protect(app, services) {
  const { settings } = services;
  const secure = Boolean(settings.publicUrl?.startsWith("https:"));
  // Fastify's own plugin for it would work the headers out again for each request.
  const setHeaders = helmet({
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
  app.addHook("onRequest", (request, reply, done) => setHeaders(request.raw, reply.raw, done));
  app.addHook("preValidation", async ({ body }) => {
    if (isDeeperThan(limits.jsonDepth, body)) throw invalid(`JSON can be nested at most ${limits.jsonDepth} deep.`);
  });
  if (settings.rateLimits) await limitRates(app, services);
}
