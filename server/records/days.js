import { policyOf } from "../../domain/business/policy.js";
import { kinds } from "../../domain/core/kinds.js";
import { DAY } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";

// A row of `days` holds the clock at which a UTC day's appointments or sales last changed, so whatever
// was worked out from that day can be reused, by any process, until its clock moves. No row means 0.
// Read the rows before the records, so that a clock is never newer than what was worked out.

const DATED_KINDS = ["appointments", "sales"];

/** The row for whatever else bears on free times. */
export const EVERY_DAY = -1_000_000;

const openingOf = (business) => business && JSON.stringify([business.hours, business.timeZone, policyOf(business)]);

const bearsOnEveryDay = ({ kind, before, after }) =>
  ["staff", "services", "timeOff", "calendarBlocks", "shifts", "closures", "resources"].includes(kind) ||
  (kind === "businesses" && openingOf(before) !== openingOf(after));

export const dayNumberOf = (time) => Math.floor(time / DAY);

const stamp = precompiled((db, { businessId, day, clock }) =>
  db
    .insertInto("days")
    .values({ businessId, day, clock })
    .onConflict((conflict) => conflict.columns(["businessId", "day"]).doUpdateSet({ clock, tally: null })),
);

/** Marks the days that writes take a record from or put one on. */
export async function stampDays(trx, businessId, clock, writes) {
  const days = writes
    .filter(({ kind }) => DATED_KINDS.includes(kind))
    .flatMap(({ kind, before, after }) => [before, after].map((record) => record && kinds[kind].span(record)))
    .filter(Boolean)
    .map(([start]) => dayNumberOf(start));
  if (writes.some(bearsOnEveryDay)) days.push(EVERY_DAY);
  for (const day of new Set(days)) await stamp(trx, { businessId, day, clock });
}
