import Fastify from "fastify";

import { limits } from "../domain/core/limits.js";
import { HOUR } from "../domain/time/units.js";
import { loadSigner } from "./auth/signingKey.js";
import { openDatabase } from "./database/openDatabase.js";
import { createDeliveryWorker } from "./delivery/createDeliveryWorker.js";
import { createTransport } from "./delivery/createTransport.js";
import { guardRoutes } from "./http/access.js";
import { identifyCallers } from "./http/caller.js";
import { answerErrors } from "./http/errors.js";
import { finishRequestsOnClose } from "./http/finishRequests.js";
import { healthRoutes } from "./http/healthRoutes.js";
import { protect } from "./http/protections.js";
import { logOptions, logRequests } from "./http/requestLog.js";
import { checkProtocol } from "./http/versions.js";
import { createJobRunner } from "./jobs/createJobRunner.js";
import { createPoller } from "./jobs/createPoller.js";
import { pruneSome } from "./jobs/prune.js";
import { createRealtime } from "./realtime/createRealtime.js";
import { createRecordStore } from "./records/createRecordStore.js";
import { routeGroups } from "./routes.js";

/** Builds the server without listening. `now` lets a test hold the clock, and `logStream` read the log. */
export async function createServer(settings, { now = Date.now, logStream } = {}) {
  const app = Fastify({
    bodyLimit: limits.bodyBytes,
    ...logOptions(settings, logStream),
    forceCloseConnections: true,
    // A slow start on a busy machine is no failure.
    pluginTimeout: 0,
    routerOptions: { maxParamLength: 300 },
  });

  const services = { settings, now, log: app.log, ...(await openDatabase(settings)) };
  services.callerOf = identifyCallers(settings, app.log);
  services.origin = () =>
    settings.publicUrl ?? `http://${settings.networkHost ?? "localhost"}:${app.server.address().port}`;
  services.sign = await loadSigner(services.db);
  services.transport = await createTransport(settings);
  services.records = createRecordStore(services);
  services.realtime = await createRealtime(app.server, services);
  services.delivery = createDeliveryWorker(services);
  await services.delivery.unblock();
  services.jobs = createJobRunner(services);
  services.pruning = createPoller("Pruning", () => pruneSome(services), app.log, HOUR);

  // The first close hook runs last, after every route group has stopped its own work.
  app.addHook("onClose", async () => {
    await Promise.all([services.delivery.stop(), services.pruning.stop()]);
    await services.db.destroy();
  });
  finishRequestsOnClose(app);
  // Jobs write links and look for sockets, so they stop while the server still listens.
  app.addHook("preClose", () => services.jobs.stop());
  app.addHook("preClose", () => services.realtime.close());

  answerErrors(app);
  const routes = guardRoutes(app, services);
  logRequests(app, services);
  healthRoutes(app, services);
  await app.register(async (protectedApp) => {
    await protect(protectedApp, services);
    protectedApp.addHook("preParsing", checkProtocol);
    for (const group of routeGroups) await protectedApp.register(async (scope) => group(scope, services));
  });

  return { app, services, routes };
}
