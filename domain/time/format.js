import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

import { dateOf, minutesOf } from "./zone.js";

dayjs.extend(utc);

/** "Tue 12 January" from a plain date, or any dayjs pattern. */
export const formatDate = (date, pattern = "ddd D MMMM") => dayjs.utc(date).format(pattern);

/** "1:30 pm" from minutes after midnight. */
export function formatTimeOfDay(minutes) {
  const hour = Math.floor(minutes / 60) % 24;
  return `${hour % 12 || 12}:${String(minutes % 60).padStart(2, "0")} ${hour < 12 ? "am" : "pm"}`;
}

export const formatTime = (instant, timeZone) => formatTimeOfDay(minutesOf(instant, timeZone));

export const formatDay = (instant, timeZone, pattern) => formatDate(dateOf(instant, timeZone), pattern);

/** "Tue 12 January, 1:00 pm" */
export const formatDayAndTime = (instant, timeZone) =>
  `${formatDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`;

/** "12:30 – 1:30 pm" */
export function formatTimeRange(start, end, timeZone) {
  const [from, to] = [formatTime(start, timeZone), formatTime(end, timeZone)];
  return `${from.slice(-2) === to.slice(-2) ? from.slice(0, -3) : from} – ${to}`;
}

/** "45 min", "2 h", "1 h 30 min" */
export function formatDuration(minutes) {
  if (minutes <= 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 ? `${hours} ${minutes % 60} min` : hours;
}
