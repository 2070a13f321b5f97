import { localDate } from "../../core/fields.js";
import { addDays, dateFromUtc, datesFrom, startOfWeek } from "../../time/dates.js";
import { formatDate } from "../../time/format.js";

const anyDate = localDate("The date");

export const isDate = (value) => anyDate.safeParse(value).success;

export const weekAround = (date, business) => datesFrom(startOfWeek(date, business), 7);

export const weeksAfter = (date, weeks) => addDays(date, 7 * weeks);

/** A shortcut to the date some weeks from today. Its spoken `label` starts with what is written, for voice control. */
export const weeksAheadOption = (today, weeks) => ({
  value: weeksAfter(today, weeks),
  title: `+${weeks} wk`,
  label: `+${weeks} wk from today`,
});

/** The first day of the month that is `months` after this date's. */
export function monthAfter(date, months) {
  const day = new Date(date);
  return dateFromUtc(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + months));
}

/** A month as six weeks, with null for the days of other months. */
export function weeksOfMonth(date, business) {
  const first = monthAfter(date, 0);
  const inMonth = (day) => (day.slice(0, 7) === first.slice(0, 7) ? day : null);
  return Array.from({ length: 6 }, (_, week) => weekAround(weeksAfter(first, week), business).map(inMonth));
}

/** "Tue 12 January", with the year when it is not today's. */
export const describeDate = (date, today, business) =>
  formatDate(date, business, date.slice(0, 4) === today.slice(0, 4) ? undefined : "ddd D MMM YYYY");

/** "11 Jan – 17 Jan" */
export const describeWeek = (dates, business) =>
  `${formatDate(dates[0], business, "D MMM")} – ${formatDate(dates[6], business, "D MMM")}`;
