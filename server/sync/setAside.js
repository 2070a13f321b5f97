import { carriesMoney } from "../../domain/applyChange.js";
import { deriveId } from "../../domain/core/ids.js";
import { Refusal } from "../../domain/core/refusal.js";
import { notify } from "../../domain/notifications/notify.js";

/**
 * The refusal for a change that keeps failing. This takes a write of its own, so when the database
 * is at fault rather than the change, it throws and the change stays queued.
 */
export async function setAside({ records, log }, actor, change, error) {
  await records.write(actor.businessId, function* (ctx) {
    if (!carriesMoney(change)) return;
    const { name } = yield* ctx.need("staff", actor.staffId);
    yield* notify(ctx, {
      id: deriveId("money_held", change.id),
      kind: "money_held",
      refId: actor.staffId,
      text: `The server could not save money that ${name} took. It is kept on their phone, and missing from the till.`,
    });
  });
  log.error({ err: error, change: { id: change.id, type: change.type } }, "A change was set aside.");
  return new Refusal(500, "change_failed", "A fault on the server stopped this from being saved. It is kept here.");
}
