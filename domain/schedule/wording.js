import { minutesOfClock } from "../time/dates.js";
import { formatTimeOfDay, formatDate, formatDay, formatDuration, formatTime, formatTimeRange } from "../time/format.js";
import { minutesBetween, MINUTES_PER_DAY, toMs } from "../time/units.js";
import { dateOf } from "../time/zone.js";

/** "1:00 pm" on `date`, and "Wed 13 Jan, 1:00 pm" on any other day. */
export function timeSeenFrom(date, instant, timeZone) {
  const time = formatTime(instant, timeZone);
  return dateOf(instant, timeZone) === date ? time : `${formatDay(instant, timeZone, "ddd D MMM")}, ${time}`;
}

function periodSeenFrom(date, { start, end }, timeZone) {
  const spansDays = dateOf(start, timeZone) !== dateOf(toMs(end) - 1, timeZone);
  if (spansDays) return `${timeSeenFrom(null, start, timeZone)} – ${timeSeenFrom(null, end, timeZone)}`;
  const times = minutesBetween(start, end) >= MINUTES_PER_DAY ? "All day" : formatTimeRange(start, end, timeZone);
  return dateOf(start, timeZone) === date ? times : `${formatDay(start, timeZone, "ddd D MMM")}, ${times}`;
}

/** "12:30 – 1:30 pm · overlaps by 30 min" */
export function describeOverlap({ record, overlapMin }, date, timeZone) {
  const cleanUp = record.bufferMin ? `, then ${formatDuration(record.bufferMin)} clean-up` : "";
  return `${periodSeenFrom(date, record, timeZone)}${cleanUp} · overlaps by ${formatDuration(overlapMin)}`;
}

/** "Tue 12 January, 1:00 pm" from a draft's `when`. */
export const describeWhen = ({ date, clock }) => `${formatDate(date)}, ${formatTimeOfDay(minutesOfClock(clock))}`;
