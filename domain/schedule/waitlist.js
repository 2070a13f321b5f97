import { inSequence } from "../core/order.js";
import { invalid } from "../core/refusal.js";
import { dotted } from "../core/words.js";
import { addDays, WEEKDAY_NAMES, weekdaysOf } from "../time/dates.js";
import { toMs } from "../time/units.js";
import { dateOf } from "../time/zone.js";
import { datesWished, PARTS_OF_DAY } from "./findTime.js";
import { END_OF_TIME, holdsTime } from "./heldTime.js";
import { describeDates } from "./rosterWeek.js";

/** What an entry asks for, as a wish to search with. */
export function wishOf({ clientId, serviceId, moreServiceIds, staffId, from, to, weekdays, partOfDay }) {
  const serviceIds = [serviceId, ...moreServiceIds];
  return { clientId, serviceIds, staffId, from, to, weekdays: weekdays ?? [], partOfDay };
}

/** The reverse, for any part of a wish. */
export function entryFieldsOf({ serviceIds, ...fields }) {
  if (!serviceIds) return fields;
  if (!serviceIds.length) throw invalid("Choose a service.", "serviceIds");
  return { ...fields, serviceId: serviceIds[0], moreServiceIds: serviceIds.slice(1) };
}

const USUAL_DAYS = 28;

/** The dates that a form starts with. */
export const usualWait = (wish, today) => ({
  from: wish.from ?? today,
  to: wish.to ?? addDays(wish.from ?? today, USUAL_DAYS),
});

export function checkStillAhead({ to }, today) {
  if (to < today) throw invalid("The last day has already passed.", "to");
}

/** When an appointment last got its start, service or client. A new length or member is not a new booking. */
const bookedAt = ({ createdAt, movedAt, stamps }) =>
  Math.max(toMs(movedAt ?? createdAt), stamps?.serviceId ?? 0, stamps?.clientId ?? 0);

/** Whether an appointment of the entry's client, booked or moved since they began to wait, is what they waited for. */
export function endsWait(appointment, entry, timeZone, since = bookedAt(appointment)) {
  return (
    holdsTime(appointment) &&
    appointment.serviceId === entry.serviceId &&
    since >= toMs(entry.createdAt) &&
    datesWished(entry, entry.from).includes(dateOf(appointment.start, timeZone))
  );
}

/** The entries whose dates have not passed, the longest wait first. */
export function* entriesFrom(db, today) {
  const entries = yield* db.during("waitlist", Date.parse(today), END_OF_TIME);
  return entries.sort((a, b) => inSequence(a.createdAt, b.createdAt));
}

/** The server removes an entry once its booking is confirmed. Until then, as offline or for a request, it only rests. */
export function* isServed(db, entry) {
  const { timeZone } = yield* db.business();
  const appointments = yield* db.find("appointments", "clientId", entry.clientId);
  return appointments.some((appointment) => endsWait(appointment, entry, timeZone));
}

export function* stillWaiting(db, today) {
  const waiting = [];
  for (const entry of yield* entriesFrom(db, today)) if (!(yield* isServed(db, entry))) waiting.push(entry);
  return waiting;
}

/** "Colour + Cut" */
export function* servicesWaitedFor(db, entry) {
  const names = [];
  for (const id of wishOf(entry).serviceIds) names.push((yield* db.need("services", id)).name);
  return names.join(" + ");
}

/** "Sat · Morning · Tue 12 Jan – Tue 9 Feb" */
export function describeWait(entry, business) {
  const days = weekdaysOf(business).filter((day) => entry.weekdays?.includes(day));
  const names = days.map((day) => WEEKDAY_NAMES[day].slice(0, 3)).join(", ");
  return dotted(names, PARTS_OF_DAY[entry.partOfDay]?.title, describeDates(entry, business));
}
