import { addDays, clockOfMinutes, minutesOfClock } from "../../time/dates.js";
import { formatDate, formatDayAndTime, formatTimeRange } from "../../time/format.js";
import { MINUTES_PER_DAY, toIso } from "../../time/units.js";
import { dateOf, instantAt, minutesOf } from "../../time/zone.js";
import { isDate } from "./periods.js";

// A form holds time off as { allDay, firstDate, lastDate, from, until }, with the last date inclusive.

export const wholeDay = (date) => ({ allDay: true, firstDate: date, lastDate: date, from: "12:00", until: "13:00" });

export function timesOfPeriod({ start, end }, timeZone) {
  const [from, until] = [start, end].map((instant) => minutesOf(instant, timeZone));
  const [firstDate, lastDate] = [start, end].map((instant) => dateOf(instant, timeZone));
  if (from === 0 && until === 0) return { ...wholeDay(firstDate), lastDate: addDays(lastDate, -1) };
  return { allDay: false, firstDate, lastDate, from: clockOfMinutes(from), until: clockOfMinutes(until) };
}

/** `{ start, end }`. One is null while its date is half typed. */
export function periodOfTimes({ allDay, firstDate, lastDate, from, until }, timeZone) {
  const at = (date, minutes) => (isDate(date) ? toIso(instantAt(date, minutes, timeZone)) : null);
  return {
    start: at(firstDate, allDay ? 0 : minutesOfClock(from)),
    end: at(lastDate, allDay ? MINUTES_PER_DAY : minutesOfClock(until)),
  };
}

/** "Tue 12 January, all day", or with both ends when it runs over several days. */
export function describePeriod(period, business) {
  const { allDay, firstDate, lastDate } = timesOfPeriod(period, business.timeZone);
  const { start, end } = period;
  if (firstDate === lastDate) {
    return `${formatDate(firstDate, business)}, ${allDay ? "all day" : formatTimeRange(start, end, business)}`;
  }
  if (allDay) return `${formatDate(firstDate, business)} – ${formatDate(lastDate, business)}`;
  return `${formatDayAndTime(start, business)} – ${formatDayAndTime(end, business)}`;
}
