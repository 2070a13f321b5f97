import { randomUUID } from "node:crypto";

import { createTurns } from "../createTurns.js";
import { serverFault } from "../http/errors.js";
import { INTERRUPTED, openImport, saveReport, SIGN_OF_LIFE_EVERY } from "./importLog.js";
import { runImport } from "./runImport.js";

const NOTHING_YET = { state: "running", done: 0, total: 0, added: 0, updated: 0, unchanged: 0, newClients: 0 };

/** Runs imports in the background, one at a time for each business. */
export function createImporter(services) {
  const takeTurn = createTurns();
  const running = new Map();
  const logFault = (err) => services.log.error({ err }, "An import's report could not be saved.");

  async function see(job, signal) {
    const save = (ending) => job.inTurn(() => saveReport(services, job.id, { ...job.report, ...ending }));
    // Any process can then tell an import that is waiting or reading from one whose process has died.
    const pulse = setInterval(() => save().then((isWanted) => isWanted || job.stop(), logFault), SIGN_OF_LIFE_EVERY);
    const ending = await takeTurn(job.actor.businessId, () => runImport(services, job, signal)).catch((error) => ({
      state: "failed",
      error: signal.aborted ? INTERRUPTED : serverFault(services.log, "An import", error).toJSON(),
    }));
    clearInterval(pulse);
    await save(ending).catch(logFault);
    running.delete(job);
  }

  return {
    /** Gives the id of the import of `{ actor, kind, name, preview, choices, bytes }`, once it has begun. */
    async start(request) {
      const { actor, kind, name, preview } = request;
      const [id, stopper] = [randomUUID(), new AbortController()];
      await openImport(services, { id, businessId: actor.businessId, kind, name, preview }, NOTHING_YET);
      const job = {
        ...request,
        id,
        report: NOTHING_YET,
        stop: () => stopper.abort(),
        inTurn: (work) => takeTurn(id, work),
      };
      running.set(job, see(job, stopper.signal));
      return id;
    },

    /** Stops a dropped preview at once if it runs here, so that the next need not wait. Elsewhere its pulse does. */
    drop(id) {
      for (const job of running.keys()) if (job.id === id) job.stop();
    },

    async stop() {
      for (const job of running.keys()) job.stop();
      await Promise.all(running.values());
    },
  };
}
