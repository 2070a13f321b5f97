import { invalid } from "../../../domain/core/refusal.js";
import { addMinutes, MINUTE, MINUTES_PER_DAY, toIso } from "../../../domain/time/units.js";
import { instantAt } from "../../../domain/time/zone.js";

const LONGEST_OVERNIGHT = 8 * 60;

/** A time with no zone is the business's. */
export const instantOf = ({ date, minutes, offsetMin }, { timeZone }) =>
  toIso(
    offsetMin === undefined ? instantAt(date, minutes, timeZone) : Date.parse(date) + (minutes - offsetMin) * MINUTE,
  );

/** A row's `{ start, end }`, however its columns share them out. It has no end if the file gives no length. */
export function timesIn({ values, run: { business } }) {
  const { date, start, endDate, durationMin } = values;
  if (values.isAllDay) throw invalid("All-day events are not appointments.");
  const [from, end] = [Object.assign({}, date, start), Object.assign({}, endDate, values.end)];
  if (!from.date) throw invalid("It has no date.");
  if (from.minutes === undefined) throw invalid("It has no time of day. All-day events are not appointments.");
  const begins = instantOf(from, business);
  const offsetMin = values.end?.date || endDate?.minutes !== undefined ? undefined : from.offsetMin;
  const until = { date: from.date, minutes: from.untilMinutes, offsetMin, ...end };
  if (until.minutes === undefined)
    return {
      start: begins,
      end: durationMin ? addMinutes(begins, Math.min(durationMin, 2 * MINUTES_PER_DAY)) : undefined,
    };
  const isNextDay = !end.date && until.minutes + MINUTES_PER_DAY - from.minutes <= LONGEST_OVERNIGHT;
  return {
    start: begins,
    end: instantOf({ ...until, minutes: until.minutes + (isNextDay ? MINUTES_PER_DAY : 0) }, business),
  };
}
