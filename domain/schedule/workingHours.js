import { datesFrom, daysBetween, minutesOfClock, weekdayOf } from "../time/dates.js";
import { dateOf, instantAt } from "../time/zone.js";
import { liesWithin, mergeRanges, rangeOf } from "./ranges.js";

export const performs = (member, serviceId) => !member.serviceIds || member.serviceIds.includes(serviceId);

/** A member's working periods on a date, as [from, to) in minutes on the wall clock. */
export const workingMinutes = (business, member, date) =>
  mergeRanges(((member.hours ?? business.hours)[weekdayOf(date)] ?? []).map((period) => period.map(minutesOfClock)));

/** The same periods in milliseconds. */
export const workingRanges = (business, member, date) =>
  workingMinutes(business, member, date).map((period) =>
    period.map((minutes) => instantAt(date, minutes, business.timeZone)),
  );

/** Whether a member works for the whole of `{ start, end }`. Clean-up may run past closing. */
export function isWorkingTime(business, member, placement) {
  const [from, to] = rangeOf(placement);
  const [first, last] = [from, to].map((time) => dateOf(time, business.timeZone));
  const dates = datesFrom(first, daysBetween(first, last) + 1);
  return liesWithin(mergeRanges(dates.flatMap((date) => workingRanges(business, member, date))), from, to);
}
