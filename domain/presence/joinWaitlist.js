import { bookingWindow } from "../business/policy.js";
import { deriveId } from "../core/ids.js";
import { kinds } from "../core/kinds.js";
import { limits } from "../core/limits.js";
import { invalid, Refusal } from "../core/refusal.js";
import { notify } from "../notifications/notify.js";
import { checkStillAhead, describeWait, entriesFrom, servicesWaitedFor } from "../schedule/waitlist.js";
import { saveWaitlistEntry } from "../schedule/waitlistChanges.js";
import { dateOf } from "../time/zone.js";

/** Puts a client who asks from outside on the waitlist, and tells the team. A repeated id gives the entry again. */
export function* joinWaitlist(ctx, fields) {
  const earlier = yield* ctx.get("waitlist", fields.id);
  if (earlier) return earlier;
  const business = yield* ctx.business();
  const today = dateOf(ctx.now, business.timeZone);
  if (fields.from > bookingWindow(business, ctx.now).lastDate) throw invalid("That is too far ahead to book.", "from");

  const outside = (yield* entriesFrom(ctx, today)).filter(({ createdBy }) => !createdBy);
  const own = outside.filter(({ clientId }) => clientId === fields.clientId);
  if (outside.length >= limits.waitingFromOutside || own.length >= limits.openRequestsPerContact) {
    throw new Refusal(
      429,
      "too_many_requests",
      `The waitlist cannot take this just now. Please contact ${business.name}.`,
    );
  }

  const entry = yield* saveWaitlistEntry(ctx, fields);
  checkStillAhead(entry, today);
  const { name } = yield* ctx.need("clients", entry.clientId);
  yield* notify(ctx, {
    id: deriveId(entry.id, "join"),
    kind: "waitlist_join",
    refId: entry.id,
    clientId: entry.clientId,
    text: `${name} is waiting for ${yield* servicesWaitedFor(ctx, entry)}: ${describeWait(entry, business)}`,
    staffIds: kinds.waitlist.viewers(entry),
  });
  return entry;
}
