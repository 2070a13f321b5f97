import { firstWeekday } from "./customs.js";
import { DAY } from "./units.js";

// Dates here are plain "YYYY-MM-DD" strings, with no zone.

export const WEEKDAY_NAMES = {
  mon: "Monday",
  tue: "Tuesday",
  wed: "Wednesday",
  thu: "Thursday",
  fri: "Friday",
  sat: "Saturday",
  sun: "Sunday",
};

export const WEEKDAYS = Object.keys(WEEKDAY_NAMES);

export const dateFromUtc = (ms) => new Date(ms).toISOString().slice(0, 10);

export const addDays = (date, days) => dateFromUtc(Date.parse(date) + days * DAY);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

const daysSinceMonday = (date) => (new Date(date).getUTCDay() + 6) % 7;

export const weekdayOf = (date) => WEEKDAYS[daysSinceMonday(date)];

/** The weekdays in the order of the business's country. */
export function weekdaysOf(business) {
  const first = WEEKDAYS.indexOf(firstWeekday(business));
  return [...WEEKDAYS.slice(first), ...WEEKDAYS.slice(0, first)];
}

/** The first day of a date's week for the business. Without one, it is the Monday. */
export const startOfWeek = (date, business = {}) => addDays(date, -weekdaysOf(business).indexOf(weekdayOf(date)));

export const datesFrom = (first, count) => Array.from({ length: count }, (_, index) => addDays(first, index));

/** Minutes after midnight from "HH:MM". */
export const minutesOfClock = (clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

export const clockOfMinutes = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, "0")).join(":");
