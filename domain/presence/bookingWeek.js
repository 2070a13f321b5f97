import { policyOf } from "../business/policy.js";
import { addDays, datesFrom, daysBetween } from "../time/dates.js";
import { dateOf } from "../time/zone.js";

/**
 * The week that holds `date`, counted from today: `{ days: [{ date, slots }], chosen, earlier, later }`, with the slots
 * that the query `findSlots` gives. When `date` is full, `chosen` is the nearest day of that week that is not, if any.
 */
export function* bookingWeek(db, findSlots, { date, ...search }) {
  const business = yield* db.business();
  const today = dateOf(search.now, business.timeZone);
  const lastWeek = Math.floor(policyOf(business).maxAdvanceDays / 7);
  const week = Math.min(Math.max(Math.floor(daysBetween(today, date ?? today) / 7), 0), lastWeek);
  const from = addDays(today, week * 7);
  const slots = yield* findSlots(db, { ...search, from, to: addDays(from, 6) });

  const days = datesFrom(from, 7).map((day) => ({ date: day, slots: [] }));
  for (const slot of slots) days[daysBetween(from, dateOf(slot.start, business.timeZone))].slots.push(slot);
  const open = days.filter((day) => day.slots.length);
  return {
    days,
    chosen: open.find((day) => day.date >= (date ?? from)) ?? open.at(-1),
    earlier: week > 0 ? addDays(from, -7) : null,
    later: week < lastWeek ? addDays(from, 7) : null,
  };
}
