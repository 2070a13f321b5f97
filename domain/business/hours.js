import { z } from "zod";

import { localDate } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { inSequence } from "../core/order.js";
import { clockOfMinutes, minutesOfClock, WEEKDAY_NAMES, weekdayOf, weekdaysOf, WEEKDAYS } from "../time/dates.js";
import { formatTimeOfDay } from "../time/format.js";
import { MINUTES_PER_DAY } from "../time/units.js";

const clock = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, "Times must look like 09:00.");

// Past these, a closing time before the opening is more likely a slip between am and pm than a night's work.
const LATEST_NIGHT_END = "08:00";
const LONGEST_NIGHT = 16 * 60;

/** A period as minutes after its day's midnight. One that closes before it opens runs into the next day. */
export function minutesOfPeriod([opens, closes]) {
  return [minutesOfClock(opens), minutesOfClock(closes) + (closes < opens ? MINUTES_PER_DAY : 0)];
}

export const passesMidnight = (period) => minutesOfPeriod(period)[1] > MINUTES_PER_DAY;

export function isPeriod([opens, closes]) {
  const [from, to] = minutesOfPeriod([opens, closes]);
  return (
    from < to &&
    from < MINUTES_PER_DAY &&
    (to <= MINUTES_PER_DAY || (closes <= LATEST_NIGHT_END && to - from <= LONGEST_NIGHT))
  );
}

function periodsOf(day) {
  return z
    .array(
      z.tuple([clock, clock]).refine(isPeriod, `Closing on ${day} must be after opening, or early the next morning.`),
    )
    .max(limits.rangesPerDay, `There can be at most ${limits.rangesPerDay} working periods on ${day}.`)
    .transform((ranges) => [...ranges].sort(([a], [b]) => inSequence(a, b)))
    .refine(
      (ranges) => ranges.map(minutesOfPeriod).every(([opens], index, all) => index === 0 || all[index - 1][1] <= opens),
      `Working periods on ${day} cannot overlap.`,
    );
}

export const dayRanges = periodsOf("this day");

/** `{ mon: [["09:00", "17:00"]] }`. A missing day is closed, and a gap between ranges is a break. */
export const weeklyHours = z.strictObject(
  Object.fromEntries(WEEKDAYS.map((day) => [day, periodsOf(WEEKDAY_NAMES[day]).optional()])),
);

const rotaLength = `A rota has from 1 to ${limits.rotaWeeks} weeks.`;

/** Weeks that take turns, the first of them beginning on the Monday `from`. */
export const rota = z.object({
  from: localDate("The rota's first day").refine((date) => weekdayOf(date) === "mon", "A rota must begin on a Monday."),
  weeks: z.array(weeklyHours).min(1, rotaLength).max(limits.rotaWeeks, rotaLength),
});

export const usualDay = ["09:00", "17:00"];

export const usualHours = Object.fromEntries(WEEKDAYS.slice(0, 6).map((day) => [day, [usualDay]]));

/** "9:00 am – 5:00 pm", or "Closed". */
export function describeDay(ranges = [], business) {
  const periods = ranges.map((range) =>
    range.map((time) => formatTimeOfDay(minutesOfClock(time), business)).join(" – "),
  );
  return periods.join(", ") || "Closed";
}

/** "Mon, Tue, Fri", "Every day" or "Closed". */
export function describeWeek(hours, business) {
  const open = weekdaysOf(business).filter((day) => hours[day]?.length);
  if (open.length === WEEKDAYS.length) return "Every day";
  return open.map((day) => WEEKDAY_NAMES[day].slice(0, 3)).join(", ") || "Closed";
}

/** The day with an hour's break in the middle of its last period, or null when there is no room. */
export function withBreak(ranges) {
  if (!ranges.length || ranges.length >= limits.rangesPerDay) return null;
  const [from, until] = ranges.at(-1);
  const [start, closes] = minutesOfPeriod([from, until]);
  // Every period opens on its own day.
  const end = Math.min(closes, MINUTES_PER_DAY);
  if (end - start < 180) return null;
  const middle = Math.floor((start + end - 1) / 120) * 60;
  return [...ranges.slice(0, -1), [from, clockOfMinutes(middle)], [clockOfMinutes(middle + 60), until]];
}
