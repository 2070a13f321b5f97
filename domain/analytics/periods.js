import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { z } from "zod";

import { localDate } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { addDays, daysBetween, startOfWeek } from "../time/dates.js";
import { formatDate } from "../time/format.js";

dayjs.extend(utc);

const plain = (day) => day.format("YYYY-MM-DD");

/** Inclusive dates in the business's zone. */
export const reportRange = z
  .object({ from: localDate("The first day"), to: localDate("The last day") })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "The last day cannot be before the first." })
  .refine(({ from, to }) => daysBetween(from, to) < limits.analyticsDays, {
    path: ["to"],
    error: `A report can cover at most ${limits.analyticsDays} days.`,
  });

/** The "day", "week", "month" or "year" that holds `date`, or the one `steps` away from it. */
export function periodAround(unit, date, business, steps = 0) {
  const day = dayjs.utc(date).add(steps, unit);
  if (unit !== "week") return { from: plain(day.startOf(unit)), to: plain(day.endOf(unit)) };
  const from = startOfWeek(plain(day), business);
  return { from, to: addDays(from, 6) };
}

/** "January 2027", "2027" or "4 Jan – 10 Jan 2027" */
export function describePeriod({ from, to }, business) {
  const isWhole = (unit) =>
    periodAround(unit, from, business).from === from && periodAround(unit, from, business).to === to;
  if (from === to) return formatDate(from, business, "ddd D MMM YYYY");
  if (isWhole("month")) return formatDate(from, business, "MMMM YYYY");
  if (isWhole("year")) return formatDate(from, business, "YYYY");
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, business, sameYear ? "D MMM" : "D MMM YYYY")} – ${formatDate(to, business, "D MMM YYYY")}`;
}
