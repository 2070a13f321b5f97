import { freeSlots } from "../schedule/availability.js";
import { addDays, datesFrom, daysBetween } from "../time/dates.js";
import { dateOf } from "../time/zone.js";

const WEEKS_AHEAD = 52;

/**
 * The week that holds `date`, counted from today: `{ days: [{ date, starts }], chosen, earlier, later }`.
 * When `date` is full, `chosen` is the nearest day of that week that is not, if there is one.
 */
export function* bookingWeek(db, { serviceId, staffId, date, now }) {
  const { timeZone } = yield* db.business();
  const today = dateOf(now, timeZone);
  const week = Math.min(Math.max(Math.floor(daysBetween(today, date ?? today) / 7), 0), WEEKS_AHEAD);
  const from = addDays(today, week * 7);
  const slots = yield* freeSlots(db, { serviceId, staffId, from, to: addDays(from, 6), now });
  const starts = [...new Set(slots.map(({ start }) => start))];

  const days = datesFrom(from, 7).map((day) => ({
    date: day,
    starts: starts.filter((start) => dateOf(start, timeZone) === day),
  }));
  const open = days.filter((day) => day.starts.length);
  return {
    days,
    chosen: open.find((day) => day.date >= (date ?? from)) ?? open.at(-1),
    earlier: week > 0 ? addDays(from, -7) : null,
    later: week < WEEKS_AHEAD ? addDays(from, 7) : null,
  };
}
