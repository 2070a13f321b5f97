import { minutesOfPeriod } from "../business/hours.js";
import { takesAppointments } from "../business/queries.js";
import { addDays, datesFrom, daysBetween, weekdayOf } from "../time/dates.js";
import { liesWithin, mergeRanges, rangeOf } from "../time/ranges.js";
import { DAY, MINUTES_PER_DAY } from "../time/units.js";
import { dateOf, instantAt } from "../time/zone.js";

export const performs = (member, serviceId) =>
  takesAppointments(member) && (!member.serviceIds || member.serviceIds.includes(serviceId));

/** What decides the team's hours between two inclusive dates, and on the night before. */
export function* readRoster(db, first, last = first) {
  const { hours, timeZone } = yield* db.business();
  const dates = [Date.parse(first) - DAY, Date.parse(last) + DAY];
  const shifts = new Map();
  for (const { staffId, date, ranges } of yield* db.during("shifts", ...dates)) {
    if (!shifts.has(date)) shifts.set(date, new Map());
    shifts.get(date).set(staffId, ranges);
  }
  return { hours, timeZone, shifts, closures: yield* db.during("closures", ...dates) };
}

/** The roster for the dates that `{ start, end }` touches. */
export function* rosterAround(db, { start, end }) {
  const { timeZone } = yield* db.business();
  return yield* readRoster(db, dateOf(start, timeZone), dateOf(end, timeZone));
}

const closureOn = (roster, date) => roster.closures.find(({ from, to }) => from <= date && date <= to);

/** Which of a rota's weeks a date is in, from 0, or null before the rota begins. */
export const rotaWeekOn = (rota, date) =>
  rota && rota.from <= date ? Math.floor(daysBetween(rota.from, date) / 7) % rota.weeks.length : null;

/** A member's hours on a date but for any shift, as `{ ranges, source }`. */
export function usualHoursOn(roster, member, date) {
  const closure = closureOn(roster, date);
  if (closure) return { ranges: [], source: "closure", note: closure.note };
  const week = rotaWeekOn(member.rota, date);
  if (week !== null) return { ranges: member.rota.weeks[week][weekdayOf(date)] ?? [], source: "rota" };
  return { ranges: (member.hours ?? roster.hours)[weekdayOf(date)] ?? [], source: member.hours ? "own" : "business" };
}

/** The periods that a member begins on a date, as typed, and their `source`: shift, closure, rota, own or business. */
export function hoursOn(roster, member, date) {
  const ranges = roster.shifts.get(date)?.get(member.id);
  return ranges ? { ranges, source: "shift" } : usualHoursOn(roster, member, date);
}

const minutesBegunOn = (roster, member, date) => mergeRanges(hoursOn(roster, member, date).ranges.map(minutesOfPeriod));

/** When a member works within a date, the end of the night before included, as [from, to) in minutes on the wall clock. */
export function workingMinutes(roster, member, date) {
  const lastNight = minutesBegunOn(roster, member, addDays(date, -1)).map(([, to]) => [0, to - MINUTES_PER_DAY]);
  const today = minutesBegunOn(roster, member, date).map(([from, to]) => [from, Math.min(to, MINUTES_PER_DAY)]);
  return mergeRanges([...lastNight, ...today].filter(([from, to]) => from < to));
}

/** The periods that a member begins on a date, in milliseconds. The last may end on the next day. */
export const workingRanges = (roster, member, date) =>
  minutesBegunOn(roster, member, date).map((period) =>
    period.map((minutes) => instantAt(date, minutes, roster.timeZone)),
  );

/** Whether a member works for the whole of `{ start, end }`. Clean-up may run past closing. */
export function isWorkingTime(roster, member, placement) {
  const [from, to] = rangeOf(placement);
  const [first, last] = [from, to].map((time) => dateOf(time, roster.timeZone));
  const dates = datesFrom(addDays(first, -1), daysBetween(first, last) + 2);
  return liesWithin(mergeRanges(dates.flatMap((date) => workingRanges(roster, member, date))), from, to);
}
