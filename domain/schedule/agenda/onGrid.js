import { activeStaff } from "../../business/queries.js";
import { MINUTES_PER_DAY } from "../../time/units.js";
import { minutesOf, rangeOfDates } from "../../time/zone.js";
import { blocksDuring } from "../stranded.js";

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

/**
 * Each member's `appointments` and `blocks` on some dates in a row. Without `staffId` that is the
 * whole team, and any former member who still has something then.
 */
export function* diariesOn(db, dates, staffId) {
  const range = rangeOfDates(dates[0], dates.at(-1), (yield* db.business()).timeZone);
  const members = staffId ? [yield* db.need("staff", staffId)] : yield* activeStaff(db);
  const diaryOf = (member) => ({ member, appointments: [], blocks: [] });
  const diaries = new Map(members.map((member) => [member.id, diaryOf(member)]));
  for (const appointment of yield* db.during("appointments", ...range)) {
    if (!staffId && !diaries.has(appointment.staffId) && appointment.status !== "cancelled") {
      diaries.set(appointment.staffId, diaryOf(yield* db.need("staff", appointment.staffId)));
    }
    diaries.get(appointment.staffId)?.appointments.push(appointment);
  }
  for (const block of yield* blocksDuring(db, ...range)) diaries.get(block.staffId)?.blocks.push(block);
  return [...diaries.values()];
}
