import { activeServices, activeStaff } from "../../business/queries.js";
import { clockOfMinutes, minutesOfClock } from "../../time/dates.js";
import { addMinutes, MINUTE, MINUTES_PER_DAY, minutesBetween, toIso, toMs } from "../../time/units.js";
import { dateOf, instantAt, minutesOf } from "../../time/zone.js";
import { priceFor } from "../prices.js";
import { performs } from "../workingHours.js";

// What the booking screens hold while a person chooses. `when` is `{ date, clock }` as the pickers give them.

export const whenOf = (instant, timeZone) => ({
  date: dateOf(instant, timeZone),
  clock: clockOfMinutes(minutesOf(instant, timeZone)),
});

const startOf = ({ date, clock }, timeZone) => toIso(instantAt(date, minutesOfClock(clock), timeZone));

export const endClockOf = ({ clock }, minutes) => clockOfMinutes((minutesOfClock(clock) + minutes) % MINUTES_PER_DAY);

/** The length that an end on the clock stands for. 00:00 is the end of the day. */
export const minutesUntil = ({ clock }, endClock) =>
  (minutesOfClock(endClock) || MINUTES_PER_DAY) - minutesOfClock(clock);

export const draftOfMove = ({ start, end, staffId }, timeZone) => ({
  when: whenOf(start, timeZone),
  minutes: minutesBetween(start, end),
  staffId,
  scope: "one",
});

export function proposeMove(id, { when, minutes, staffId, scope }, timeZone) {
  const start = startOf(when, timeZone);
  return { type: "appointment.move", data: { id, start, end: addMinutes(start, minutes), staffId, scope } };
}

/** Each service starts when the one before it ends, or once its own member has cleaned up. */
export function proposeVisit({ id, clientId, when, parts, repeat }, timeZone) {
  const freeFrom = new Map();
  let next = toMs(startOf(when, timeZone));
  const items = parts.map(({ id, service, staffId, minutes }) => {
    const start = Math.max(next, freeFrom.get(staffId) ?? next);
    next = start + minutes * MINUTE;
    freeFrom.set(staffId, next + (service.bufferMin ?? 0) * MINUTE);
    return { id, serviceId: service.id, staffId, start: toIso(start), end: toIso(next) };
  });
  return { type: "visit.book", data: { id, clientId, items, repeat } };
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
    if (member) menu.push({ service, member, priceCents: yield* priceFor(db, clientId, service, member.id) });
  }
  return menu;
}
