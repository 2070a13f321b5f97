import { isPeriod, minutesOfPeriod } from "../../business/hours.js";
import { activeServices, activeStaff } from "../../business/queries.js";
import { termsOf } from "../../business/serviceTerms.js";
import { customPriceOf } from "../../clients/customPrice.js";
import { Refusal } from "../../core/refusal.js";
import { parseAmount } from "../../money/typedNumbers.js";
import { clockOfMinutes, minutesOfClock } from "../../time/dates.js";
import { MINUTE, MINUTES_PER_DAY, minutesBetween, toIso, toMs } from "../../time/units.js";
import { dateOf, instantAt, minutesOf } from "../../time/zone.js";
import { differences } from "../moves.js";
import { priceFor } from "../prices.js";
import { performs } from "../workingHours.js";

// What the booking screens hold while a person chooses. `when` is `{ date, clock }` as the pickers give them.

export const whenOf = (instant, timeZone) => ({
  date: dateOf(instant, timeZone),
  clock: clockOfMinutes(minutesOf(instant, timeZone)),
});

const startOf = ({ date, clock }, timeZone) => toIso(instantAt(date, minutesOfClock(clock), timeZone));

export const endClockOf = ({ clock }, minutes) => clockOfMinutes((minutesOfClock(clock) + minutes) % MINUTES_PER_DAY);

/** The length that an end on the clock stands for, past midnight if need be. It is not above 0 for an end that is too early. */
export function minutesUntil({ clock }, endClock) {
  const period = [clock, endClock];
  const [from, to] = isPeriod(period) ? minutesOfPeriod(period) : period.map(minutesOfClock);
  return to - from;
}

export const draftOfMove = ({ start, end, staffId }, timeZone) => ({
  when: whenOf(start, timeZone),
  minutes: minutesBetween(start, end),
  staffId,
});

/** A move that names only the parts of a `draftOfMove` that were edited. */
export function proposeMove(appointment, { when, minutes, ...rest }, timeZone) {
  const start = when && startOf(when, timeZone);
  // As an end, a length of 0 or less is refused in the words that suit the form.
  const length = minutes <= 0 ? { end: start ?? appointment.start } : { durationMin: minutes };
  return { type: "appointment.move", data: { id: appointment.id, start, ...length, ...rest } };
}

/** The data of a move to `{ id, start, end, staffId }`, less whatever it leaves as it is. */
export function* namedByDrag(db, move) {
  const before = yield* db.get("appointments", move.id);
  if (!before) return move;
  const { start, length, staffId } = differences(before, { ...before, ...move });
  return { id: move.id, start, staffId, durationMin: length && minutesBetween(0, length) };
}

/** An `appointment.save` from a form's edits, where `price` is as it was typed, and what is wrong with that. */
export function proposeEdit(id, { price, ...edits }, currency) {
  const proposal = (priceCents) => ({ type: "appointment.save", data: { id, ...edits, priceCents } });
  if (price === undefined) return { proposal: proposal() };
  try {
    return { proposal: proposal(price.trim() ? parseAmount(price, currency) : null) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { proposal: proposal(), priceFault: error.message };
  }
}

/** A draft's part with new `fields`. A length that nobody chose follows its member. */
export const partWith = (part, fields) => ({
  ...part,
  ...(fields.staffId && { minutes: lengthWith(part.service, part, fields.staffId) }),
  ...fields,
});

/** The minutes that a service takes when it passes to another member: their usual, unless its length was chosen. */
export const lengthWith = (service, { staffId, minutes }, otherId) =>
  minutes === termsOf(service, staffId).durationMin ? termsOf(service, otherId).durationMin : minutes;

/** Each service starts when the one before it ends, or once its own member has cleaned up. */
export function proposeVisit({ id, clientId, when, parts, repeat, note }, timeZone) {
  const freeFrom = new Map();
  let next = toMs(startOf(when, timeZone));
  const items = parts.map(({ id, service, staffId, minutes }) => {
    const start = Math.max(next, freeFrom.get(staffId) ?? next);
    next = start + minutes * MINUTE;
    freeFrom.set(staffId, next + (service.bufferMin ?? 0) * MINUTE);
    return { id, serviceId: service.id, staffId, start: toIso(start), end: toIso(next) };
  });
  return { type: "visit.book", data: { id, clientId, items, repeat, note } };
}

/** The active members who perform a service, out of `staffIds` when that is given. */
export function* membersFor(db, serviceId, staffIds) {
  const team = yield* activeStaff(db);
  return team.filter((member) => performs(member, serviceId) && (!staffIds || staffIds.includes(member.id)));
}

/** The services that can be booked, each with this client's price and who would do it: `staffId` if they can. */
export function* serviceMenu(db, { clientId, staffId, staffIds }) {
  const menu = [];
  for (const service of yield* activeServices(db)) {
    const members = yield* membersFor(db, service.id, staffIds);
    const member = members.find(({ id }) => id === staffId) ?? members[0];
    if (!member) continue;
    const { durationMin } = termsOf(service, member.id);
    const isCustom = Boolean(yield* customPriceOf(db, clientId, service.id));
    menu.push({
      service,
      member,
      durationMin,
      isCustom,
      priceCents: yield* priceFor(db, clientId, service, member.id),
    });
  }
  return menu;
}
