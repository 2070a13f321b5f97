import { LogController } from "fastify";

// An error may carry the request that failed, with its password or text, so only these parts are logged.
const err = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

// An address may hold a client's link, a gift card's code or a search, so only its pattern is logged.
const req = (request) => ({ method: request.method, route: request.routeOptions?.url });

/** Fastify's options for a log of JSON lines. */
export const logOptions = ({ logLevel }, stream) => ({
  logger: { level: logLevel, stream, serializers: { err, req } },
  logController: new LogController({ disableRequestLogging: true }),
});

/** One line for each request, bar the checks of a route that is `unlogged`. */
export function logRequests(app, { callerOf }) {
  if (!app.log.isLevelEnabled("info")) return;
  app.addHook("onResponse", async (request, reply) => {
    if (request.routeOptions.config.unlogged) return;
    const { businessId, userId } = request.actor ?? {};
    const outcome = { status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    request.log.info({ ...req(request), ...outcome, caller: callerOf(request.raw), businessId, userId }, "request");
  });
}
