import { MINUTES_PER_DAY } from "../../time/units.js";
import { minutesOf, rangeOfDates } from "../../time/zone.js";

/**
 * Gives `onGrid(range)`: the part of a range that falls on a date, as `{ from, to }` in minutes on
 * the wall clock, or null when none of it does.
 */
export function gridOf(date, timeZone) {
  const [dayStart, dayEnd] = rangeOfDates(date, date, timeZone);
  return ([start, end]) => {
    if (start >= dayEnd || end <= dayStart || start >= end) return null;
    const from = start <= dayStart ? 0 : minutesOf(start, timeZone);
    const to = end >= dayEnd ? MINUTES_PER_DAY : minutesOf(end, timeZone);
    // When the clocks go back, an end can read earlier than its start.
    return { from, to: Math.max(to, from + 5) };
  };
}

export const overlap = (a, b) => a.from < b.to && b.from < a.to;
