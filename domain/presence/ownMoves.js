import { clash } from "../core/refusal.js";
import { openingsForClients } from "../schedule/availability.js";
import { byStart, isOpen } from "../schedule/heldTime.js";
import { planMove, stampsFor } from "../schedule/moves.js";
import { savePlacements } from "../schedule/savePlacements.js";
import { inScope } from "../schedule/scopes.js";
import { dateOf } from "../time/zone.js";
import { notFree } from "./outsideBooking.js";
import { ownAppointment, whyFixed } from "./ownAppointments.js";

function* ownVisit(db, clientId, appointmentId) {
  const appointment = yield* ownAppointment(db, clientId, appointmentId);
  return (yield* inScope(db, appointment, { scope: "visit" })).sort(byStart);
}

/** All the services of a client's visit, in order. They move together, and keep their members. */
export function* visitToMove(db, clientId, appointmentId, now) {
  const visit = yield* ownVisit(db, clientId, appointmentId);
  for (const part of visit) {
    const reason = whyFixed(part, yield* db.business(), now);
    if (reason) throw clash("too_late", reason);
  }
  return visit;
}

/** Where a client may move a visit, between two inclusive dates. */
export function* slotsToMoveTo(db, { visit, ...dates }) {
  const openings = yield* openingsForClients(db, { ...dates, visit, staffIds: [visit[0].staffId] });
  return openings.filter(({ start }) => start !== visit[0].start);
}

export function* moveOwnVisit(ctx, clientId, appointmentId, start) {
  // The form was sent twice, and the new time may already be past the cut-off.
  const [first] = yield* ownVisit(ctx, clientId, appointmentId);
  if (first.start === start && isOpen(first)) return;
  const visit = yield* visitToMove(ctx, clientId, appointmentId, ctx.now);
  const date = dateOf(start, (yield* ctx.business()).timeZone);
  const slots = yield* slotsToMoveTo(ctx, { visit, from: date, to: date, now: ctx.now });
  if (!slots.some((slot) => slot.start === start)) throw notFree();

  const moved = (yield* planMove(ctx, { id: visit[0].id, start, scope: "visit" }, ctx.at)).map((placement) => ({
    ...placement,
    ...stampsFor(
      visit.find(({ id }) => id === placement.id),
      placement,
      ctx.at,
    ),
    ...(placement.id === visit[0].id && { movesByClient: (placement.movesByClient ?? 0) + 1 }),
    strandedBy: null,
  }));
  yield* savePlacements(ctx, moved, {});
}
