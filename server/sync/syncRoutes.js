import { z } from "zod";

import { missingAmong, REBUILT_KINDS } from "../../domain/checkout/rebuildSales.js";
import { id, parseInput } from "../../domain/core/fields.js";
import { limits } from "../../domain/core/limits.js";
import { todayAtAGlance } from "../../domain/schedule/agenda/todayAtAGlance.js";
import { applyChanges } from "./applyChanges.js";
import { firstSyncSize, readSyncPage } from "./readSyncPage.js";

const batch = z.object({
  changes: z
    .array(z.unknown(), 'Send a list named "changes".')
    .max(limits.changesPerBatch, `Send at most ${limits.changesPerBatch} changes at a time.`),
});

const clockValue = z.coerce.number().int().min(0);
const syncQuery = z.object({
  since: clockValue.default(0),
  trimTo: clockValue.optional(),
  epoch: z.string().optional(),
});

const idList = z.object({ kind: z.enum(REBUILT_KINDS).default("payments"), ids: z.array(id).max(limits.idsPerCheck) });

const nothingNew = (until) => ({ records: {}, removed: {}, appliedChanges: [], until, more: false });

export function syncRoutes(app, services) {
  app.post("/changes", { config: { access: "changes" } }, async ({ actor, body }, reply) => {
    const { refusal, ...outcome } = await applyChanges(services, actor, parseInput(batch, body).changes);
    return refusal ? reply.code(refusal.status).send({ ...outcome, error: refusal.toJSON() }) : outcome;
  });

  // Earlier apps ask at the second address.
  for (const url of ["/sync/missing", "/sync/missing-payments"]) {
    app.post(url, { config: { access: "member" } }, async ({ actor, body }) => {
      const { kind, ids } = parseInput(idList, body);
      return { missing: await services.records.read(actor.businessId, missingAmong, kind, ids) };
    });
  }

  app.get("/sync/size", { config: { access: "member", perMinute: 60 } }, ({ actor }) => firstSyncSize(services, actor));

  app.get("/sync/today", { config: { access: "member" } }, ({ actor }) =>
    services.records.read(actor.businessId, todayAtAGlance, actor, services.now()),
  );

  app.get("/sync", { config: { access: "user" } }, async ({ actor, query }) => {
    const { since, trimTo, epoch: callerEpoch } = parseInput(syncQuery, query);
    if (!actor.businessId) return nothingNew(0);

    // A copy is good for one role and one life of the database. A caller that does not say which
    // it holds is taken to hold the one that its session last started.
    const epoch = `${actor.epoch}.${actor.role}`;
    const stamp = { epoch, serverTime: services.now() };
    if (since > actor.clock || (since > 0 && (callerEpoch ?? actor.syncEpoch ?? epoch) !== epoch)) {
      return { ...nothingNew(0), more: true, reset: true, ...stamp };
    }
    if (actor.syncEpoch !== epoch) {
      await services.db
        .updateTable("sessions")
        .set({ syncEpoch: epoch })
        .where("tokenHash", "=", actor.tokenHash)
        .execute();
    }
    const page = since === actor.clock ? nothingNew(since) : await readSyncPage(services, actor, { since, trimTo });
    return { ...page, ...stamp };
  });
}
