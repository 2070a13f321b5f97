import { z } from "zod";

import { RETURNED_KINDS } from "../../domain/administration/returnedRecords.js";
import { missingAmong, REBUILT_KINDS } from "../../domain/checkout/rebuildSales.js";
import { id, instant, parseInput } from "../../domain/core/fields.js";
import { kinds } from "../../domain/core/kinds.js";
import { limits } from "../../domain/core/limits.js";
import { CHANGES_MEDIA_TYPE, PROTOCOL, PROTOCOL_HEADER } from "../../domain/core/protocol.js";
import { todayAtAGlance } from "../../domain/schedule/agenda/todayAtAGlance.js";
import { applyChanges } from "./applyChanges.js";
import { firstSyncSize } from "./firstSyncSize.js";
import { readSyncPage } from "./readSyncPage.js";
import { recordsBehind } from "./recordsBehind.js";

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
  kinds: z
    .string()
    .transform((list) => [...new Set(list.split(","))])
    .pipe(z.array(z.enum(Object.keys(kinds), "That is not a kind of record.")))
    .optional(),
});

const idList = z.object({ kind: z.enum(REBUILT_KINDS).default("payments"), ids: z.array(id).max(limits.idsPerCheck) });

const copyList = z.object({
  kind: z.enum(RETURNED_KINDS),
  copies: z.array(z.object({ id, updatedAt: instant("updatedAt") })).max(limits.idsPerCheck),
});

const nothingNew = (until) => ({ records: {}, removed: {}, appliedChanges: [], until, more: false });

const FIRST_NOTIFICATIONS = ["new_booking", "cancel", "message", "low_stock", "review_sale"];

/** The version 1 app crashes on a kind of notification that it does not know. */
function forFirstApp({ records, ...page }) {
  const notifications = records.notifications?.filter(({ kind }) => FIRST_NOTIFICATIONS.includes(kind));
  return { ...page, records: { ...records, notifications } };
}

export function syncRoutes(app, services) {
  app.addContentTypeParser(CHANGES_MEDIA_TYPE, { parseAs: "string" }, app.getDefaultJsonParser("error", "error"));

  app.post("/changes", { config: { access: "changes" } }, async ({ actor, body }, reply) => {
    const { changes } = parseInput(batch, body);
    const { refusal, ...outcome } = await applyChanges(services, actor, changes, {
      mostRecords: limits.recordsPerBatch,
    });
    return refusal ? reply.code(refusal.status).send({ ...outcome, error: refusal.toJSON() }) : outcome;
  });

  app.post("/sync/missing", { config: { access: "member" } }, async ({ actor, body }) => {
    const { kind, ids } = parseInput(idList, body);
    return { missing: await services.records.read(actor.businessId, missingAmong, kind, ids) };
  });

  app.post("/sync/behind", { config: { access: "member" } }, async ({ actor, body }) => ({
    behind: await recordsBehind(services, actor.businessId, parseInput(copyList, body)),
  }));

  app.get("/sync/size", { config: { access: "member", perMinute: 60 } }, ({ actor }) => firstSyncSize(services, actor));

  app.get("/sync/today", { config: { access: "member" } }, ({ actor }) =>
    services.records.read(actor.businessId, todayAtAGlance, actor, services.now()),
  );

  app.get("/sync", { config: { access: "user" } }, async ({ actor, query, headers }) => {
    const { since, trimTo, kinds: only, epoch: callerEpoch } = parseInput(syncQuery, query);
    if (!actor.businessId) return nothingNew(0);

    // A copy is good for one role and one life of the database. A caller that does not say which
    // it holds is taken to hold the one that its session last started.
    const epoch = `${actor.epoch}.${actor.role}`;
    const stamp = { epoch, serverTime: services.now(), protocol: PROTOCOL };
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
    const page =
      since === actor.clock ? nothingNew(since) : await readSyncPage(services, actor, { since, trimTo, only });
    // Only the app pages with these two.
    const isFirstApp = !headers[PROTOCOL_HEADER] && (trimTo ?? callerEpoch) !== undefined;
    return { ...(isFirstApp ? forFirstApp(page) : page), ...stamp };
  });
}
