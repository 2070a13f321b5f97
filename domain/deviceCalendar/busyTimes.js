import { withPlainDigits } from "../core/digits.js";
import { inSequence } from "../core/order.js";
import { countOf } from "../core/words.js";
import { addDays, dateFromUtc } from "../time/dates.js";
import { DAY, toIso } from "../time/units.js";
import { dateOf, rangeOfDates } from "../time/zone.js";

export const SYNCED_DAYS = 180;

/** The stretch of a personal calendar that is kept in step, as [from, to) in milliseconds. */
export const syncedRange = (today, timeZone) => rangeOfDates(today, addDays(today, SYNCED_DAYS - 1), timeZone);

// The two platforms spell "cancelled" differently.
const takesTime = ({ availability, status, declined }) =>
  availability !== "free" && status !== "cancelled" && status !== "canceled" && !declined;

/** Android reports an all-day event between UTC midnights, and iOS from the phone's own midnight to 23:59:59. */
function datesOfAllDay(start, end, phoneZone) {
  const dateAt = start % DAY === 0 && end % DAY === 0 ? dateFromUtc : (ms) => dateOf(ms, phoneZone);
  return [dateAt(start), dateAt(Math.max(start, end - 1))];
}

// Android writes these dates in the digits of the phone's language.
const timesOf = ({ startDate, endDate }) =>
  [startDate, endDate].map((instant) => Date.parse(withPlainDigits(String(instant))));

const isReadable = (event) => !timesOf(event).some(Number.isNaN);

/** How many events should block time, but have dates that cannot be read. */
export const countUnreadable = (events) => events.filter((event) => takesTime(event) && !isReadable(event)).length;

/** A phone's events as calendar blocks inside `range`. Nothing but an id and two times is kept. */
export function blocksFromEvents(events, { range: [from, to], timeZone, phoneZone }) {
  const blocks = new Map();
  for (const event of events.filter(takesTime).filter(isReadable)) {
    const reported = timesOf(event);
    const [begins, ends] = event.allDay ? rangeOfDates(...datesOfAllDay(...reported, phoneZone), timeZone) : reported;
    const [start, end] = [Math.max(begins, from), Math.min(ends, to)];
    if (start >= end) continue;
    // The occurrences of a recurring event share an id.
    blocks.set(`${event.id}/${start}`, { deviceEventId: event.id, start: toIso(start), end: toIso(end) });
  }
  return [...blocks.values()].sort((a, b) => inSequence(a.start, b.start));
}

export function* storedBlocks(db, staffId, [from, to]) {
  return (yield* db.during("calendarBlocks", from, to)).filter((block) => block.staffId === staffId);
}

const fingerprint = (blocks) =>
  blocks
    .map(({ start, end }) => `${start}/${end}`)
    .sort()
    .join();

export const sameTimes = (some, others) => fingerprint(some) === fingerprint(others);

export const describeUnreadable = (count) =>
  `${countOf(count, "event")} in your calendar could not be read, so that time is not blocked. Add it as time off.`;
