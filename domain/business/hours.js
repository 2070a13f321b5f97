import { z } from "zod";

import { limits } from "../core/limits.js";
import { clockOfMinutes, minutesOfClock, WEEKDAY_NAMES, WEEKDAYS } from "../time/dates.js";
import { formatTimeOfDay } from "../time/format.js";

const clock = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, "Times must look like 09:00.");

const dayRanges = z
  .array(z.tuple([clock, clock]).refine(([opens, closes]) => opens < closes, "Closing must be after opening."))
  .max(limits.rangesPerDay, `A day can have at most ${limits.rangesPerDay} working periods.`)
  .transform((ranges) => [...ranges].sort(([a], [b]) => a.localeCompare(b)))
  .refine(
    (ranges) => ranges.every(([opens], index) => index === 0 || ranges[index - 1][1] <= opens),
    "Working periods on one day cannot overlap.",
  );

/** `{ mon: [["09:00", "17:00"]] }`. A missing day is closed, and a gap between ranges is a break. */
export const weeklyHours = z.partialRecord(z.enum(WEEKDAYS), dayRanges);

export const usualDay = ["09:00", "17:00"];

export const usualHours = Object.fromEntries(WEEKDAYS.slice(0, 6).map((day) => [day, [usualDay]]));

/** "9:00 am – 5:00 pm", or "Closed". */
export function describeDay(ranges = []) {
  const periods = ranges.map((range) => range.map((time) => formatTimeOfDay(minutesOfClock(time))).join(" – "));
  return periods.join(", ") || "Closed";
}

/** "Mon, Tue, Fri", "Every day" or "Closed". */
export function describeWeek(hours) {
  const open = WEEKDAYS.filter((day) => hours[day]?.length);
  if (open.length === WEEKDAYS.length) return "Every day";
  return open.map((day) => WEEKDAY_NAMES[day].slice(0, 3)).join(", ") || "Closed";
}

/** The day with an hour's break in the middle of its last period, or null when there is no room. */
export function withBreak(ranges) {
  if (!ranges.length || ranges.length >= limits.rangesPerDay) return null;
  const [from, until] = ranges.at(-1);
  const [start, end] = [from, until].map(minutesOfClock);
  if (end - start < 180) return null;
  const middle = Math.floor((start + end - 1) / 120) * 60;
  return [...ranges.slice(0, -1), [from, clockOfMinutes(middle)], [clockOfMinutes(middle + 60), until]];
}
