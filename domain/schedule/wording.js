import { minutesOfClock } from "../time/dates.js";
import { formatTimeOfDay, formatDate, formatDay, formatDuration, formatTime, formatTimeRange } from "../time/format.js";
import { minutesBetween, MINUTES_PER_DAY, toMs } from "../time/units.js";
import { dateOf } from "../time/zone.js";

/** "1:00 pm" on `date`, and "Wed 13 Jan, 1:00 pm" on any other day. */
export function timeSeenFrom(date, instant, business) {
  const time = formatTime(instant, business);
  return dateOf(instant, business.timeZone) === date ? time : `${formatDay(instant, business, "ddd D MMM")}, ${time}`;
}

function periodSeenFrom(date, { start, end }, business) {
  const spansDays = dateOf(start, business.timeZone) !== dateOf(toMs(end) - 1, business.timeZone);
  if (spansDays) return `${timeSeenFrom(null, start, business)} – ${timeSeenFrom(null, end, business)}`;
  const times = minutesBetween(start, end) >= MINUTES_PER_DAY ? "All day" : formatTimeRange(start, end, business);
  return dateOf(start, business.timeZone) === date ? times : `${formatDay(start, business, "ddd D MMM")}, ${times}`;
}

/** "12:30 – 1:30 pm · overlaps by 30 min" */
export function describeOverlap({ record, overlapMin }, date, business) {
  const cleanUp = record.bufferMin ? `, then ${formatDuration(record.bufferMin)} clean-up` : "";
  return `${periodSeenFrom(date, record, business)}${cleanUp} · overlaps by ${formatDuration(overlapMin)}`;
}

/** "Tue 12 January, 1:00 pm" from a draft's `when`. */
export const describeWhen = ({ date, clock }, business) =>
  `${formatDate(date, business)}, ${formatTimeOfDay(minutesOfClock(clock), business)}`;
