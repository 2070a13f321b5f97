import { Refusal } from "../../domain/core/refusal.js";
import { DatabaseUnavailable } from "../database/DatabaseUnavailable.js";

/** Logs a bug or an outage, and gives what the caller is told of it. */
export function serverFault(log, work, err) {
  log.error({ err }, `${work} failed.`);
  return err instanceof DatabaseUnavailable
    ? new Refusal(503, "unavailable", "The server cannot use its database just now. Please try again shortly.")
    : new Refusal(500, "server_error", "Something went wrong on the server. Please try again.");
}

export function refusalFor(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 1024 / 1024;
    return new Refusal(413, "too_large", `That is too large to send. The limit is ${+megabytes.toFixed(2)} MB.`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500)
    return new Refusal(error.statusCode, "bad_request", error.message);
  return serverFault(request.log, `${request.method} ${request.routeOptions.url}`, error);
}

export function answerErrors(app) {
  app.setErrorHandler((error, request, reply) => {
    const refusal = refusalFor(error, request);
    return reply.code(refusal.status).send({ error: refusal.toJSON() });
  });
  app.setNotFoundHandler((request, reply) =>
    reply.code(404).send({ error: { code: "not_found", message: "There is nothing at this address." } }),
  );
}
