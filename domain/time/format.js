import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

import { usesClock24, writesMonthFirst } from "./customs.js";
import { dateOf, minutesOf } from "./zone.js";

dayjs.extend(utc);

// Each takes the business, for its `timeZone`, `country` and `clock24`.

const withMonthFirst = (pattern) => pattern.replace(/D (M+)/, "$1 D").replace("D Y", "D, Y");

/** "Tue 12 January" or "Tue January 12" from a plain date. Write any other dayjs pattern with the day first. */
export const formatDate = (date, business, pattern = "ddd D MMMM") =>
  dayjs.utc(date).format(writesMonthFirst(business) ? withMonthFirst(pattern) : pattern);

const twoDigits = (number) => String(number).padStart(2, "0");

/** "1:30 pm" or "13:30" from minutes after midnight. */
export function formatTimeOfDay(minutes, business) {
  const hour = Math.floor(minutes / 60) % 24;
  if (usesClock24(business)) return `${twoDigits(hour)}:${twoDigits(minutes % 60)}`;
  return `${hour % 12 || 12}:${twoDigits(minutes % 60)} ${hour < 12 ? "am" : "pm"}`;
}

/** "1 pm", "1:30 pm" or "13:00", where room is short. */
export const formatHour = (minutes, business) => formatTimeOfDay(minutes, business).replace(":00 ", " ");

/** "1:30" or "13:30", where the hours are drawn beside it. */
export const formatBareTime = (minutes, business) => formatTimeOfDay(minutes, business).split(" ")[0];

/** "9–5:30" or "9–17:30" */
export function formatHoursBriefly(from, to, business) {
  const [opens, closes] = [from, to].map((minutes) => formatBareTime(minutes, business).replace(/^0|:00$/g, ""));
  return `${opens}–${closes === "0" ? 24 : closes}`;
}

export const formatTime = (instant, business) => formatTimeOfDay(minutesOf(instant, business.timeZone), business);

export const formatDay = (instant, business, pattern) =>
  formatDate(dateOf(instant, business.timeZone), business, pattern);

/** "Tue 12 January, 1:00 pm" */
export const formatDayAndTime = (instant, business) =>
  `${formatDay(instant, business)}, ${formatTime(instant, business)}`;

/** "12:30 – 1:30 pm" or "12:30 – 13:30" */
export const formatTimeRange = (start, end, business) =>
  `${formatTime(start, business)} – ${formatTime(end, business)}`.replace(/ (am|pm)(?= – .* \1)/, "");

/** "45 min", "2 h", "1 h 30 min" */
export function formatDuration(minutes) {
  if (minutes <= 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 ? `${hours} ${minutes % 60} min` : hours;
}

/** "½ h", "2 h", "2½ h", rounded down. */
export const formatDurationBriefly = (minutes) => `${Math.floor(minutes / 60) || ""}${minutes % 60 >= 30 ? "½" : ""} h`;
