import { dateFromUtc } from "./dates.js";
import { DAY, MINUTE, MINUTES_PER_DAY, toMs } from "./units.js";

// Intl is slow, and slower on phones, so each zone is asked about each day once.
const zones = new Map();

function zoneNamed(timeZone) {
  if (!zones.has(timeZone)) {
    // Intl would quietly use the zone of the machine.
    if (!timeZone) throw new TypeError("A time zone is needed. Formatters take the business, not its zone.");
    const numeric = "numeric";
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: numeric,
      month: numeric,
      day: numeric,
      hour: numeric,
      minute: numeric,
    });
    zones.set(timeZone, { formatter, days: new Map() });
  }
  return zones.get(timeZone);
}

function askOffset(formatter, ms) {
  const [month, day, year, hour, minute] = formatter.format(ms).match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - ms;
}

function studyDay(formatter, dayStart) {
  let [low, high] = [dayStart, dayStart + DAY];
  const [before, after] = [askOffset(formatter, low), askOffset(formatter, high)];
  while (before !== after && high - low > MINUTE) {
    const middle = low + Math.floor((high - low) / MINUTE / 2) * MINUTE;
    if (askOffset(formatter, middle) === before) low = middle;
    else high = middle;
  }
  return { before, after, changesAt: high };
}

function offsetAt(ms, timeZone) {
  const { formatter, days } = zoneNamed(timeZone);
  const dayNumber = Math.floor(ms / DAY);
  let day = days.get(dayNumber);
  if (!day) days.set(dayNumber, (day = studyDay(formatter, dayNumber * DAY)));
  return ms < day.changesAt ? day.before : day.after;
}

export function isTimeZone(name) {
  try {
    zoneNamed(name);
    return true;
  } catch {
    return false;
  }
}

/** The zone's wall clock at an instant, as if it were UTC. */
function wallClockOf(instant, timeZone) {
  const ms = toMs(instant);
  return ms + offsetAt(ms, timeZone);
}

export const dateOf = (instant, timeZone) => dateFromUtc(wallClockOf(instant, timeZone));

/** Minutes after local midnight, as the wall clock shows them. */
export const minutesOf = (instant, timeZone) => Math.floor((wallClockOf(instant, timeZone) % DAY) / MINUTE);

/**
 * When the wall clock shows `minutes` on `date`, in milliseconds. A time that a clock change skips
 * moves forward, and one that it repeats is taken the first time.
 */
export function instantAt(date, minutes, timeZone) {
  const wall = Date.parse(date) + minutes * MINUTE;
  const withEarlierOffset = wall - offsetAt(wall - DAY, timeZone);
  if (wallClockOf(withEarlierOffset, timeZone) === wall) return withEarlierOffset;
  const withLaterOffset = wall - offsetAt(wall + DAY, timeZone);
  return wallClockOf(withLaterOffset, timeZone) === wall ? withLaterOffset : withEarlierOffset;
}

/** [from, to) in milliseconds, covering the local dates from `first` to `last` inclusive. */
export const rangeOfDates = (first, last, timeZone) => [
  instantAt(first, 0, timeZone),
  instantAt(last, MINUTES_PER_DAY, timeZone),
];
