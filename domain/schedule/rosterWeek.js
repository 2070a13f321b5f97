import { activeStaff } from "../business/queries.js";
import { inSequence } from "../core/order.js";
import { addDays, startOfWeek } from "../time/dates.js";
import { formatDate } from "../time/format.js";
import { liesWithin, mergeRanges, rangeOf } from "../time/ranges.js";
import { rangeOfDates } from "../time/zone.js";
import { END_OF_TIME } from "./heldTime.js";
import { hoursOn, readRoster, rotaWeekOn, usualHoursOn, workingRanges } from "./workingHours.js";

/** Each member's hours on some dates, as `{ member, days: [{ date, ranges, source, usual, onLeave }] }`. */
export function* rosterWeek(db, dates) {
  const roster = yield* readRoster(db, dates[0], dates.at(-1));
  const timeOff = yield* db.during("timeOff", ...rangeOfDates(dates[0], dates.at(-1), roster.timeZone));
  return (yield* activeStaff(db)).map((member) => {
    const leave = mergeRanges(timeOff.filter(({ staffId }) => staffId === member.id).map(rangeOf));
    const days = dates.map((date) => {
      const work = workingRanges(roster, member, date);
      return {
        date,
        ...hoursOn(roster, member, date),
        usual: usualHoursOn(roster, member, date),
        onLeave: work.length > 0 && work.every((range) => liesWithin(leave, ...range)),
      };
    });
    return { member, days };
  });
}

export function* closuresAhead(db, today) {
  const closures = yield* db.during("closures", Date.parse(today), END_OF_TIME);
  return closures.sort((a, b) => inSequence(a.from, b.from));
}

/** "Fri 24 Dec – Sun 26 Dec", or the one day. */
export const describeDates = ({ from, to }, business) =>
  [...new Set([from, to])].map((date) => formatDate(date, business, "ddd D MMM")).join(" – ");

/** The same rota, turned so that this week is its first. One that has yet to begin stays as it is. */
export function rotaFromThisWeek(rota, today) {
  const current = rotaWeekOn(rota, today);
  if (current === null) return rota;
  return { from: startOfWeek(today), weeks: [...rota.weeks.slice(current), ...rota.weeks.slice(0, current)] };
}

/** The first dates that one of a rota's weeks covers. */
export const datesOfRotaWeek = ({ from }, week) => ({ from: addDays(from, 7 * week), to: addDays(from, 7 * week + 6) });
