import { policyOf } from "../../domain/business/policy.js";
import { kinds } from "../../domain/core/kinds.js";
import { STANDING_KINDS } from "../../domain/schedule/freeTime.js";
import { DAY } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";

// A row of `days` holds the clock at which a UTC day's appointments or money last changed, so whatever
// was worked out from that day can be reused, by any process, until its clock moves. No row means 0.
// Read the rows before the records, so that a clock is never newer than what was worked out.

const DATED_KINDS = ["appointments", "sales", "payments", "refunds", "tillMoves"];

/** The row for whatever else bears on free times. */
export const EVERY_DAY = -1_000_000;

const openingOf = (business) => business && JSON.stringify([business.hours, business.timeZone, policyOf(business)]);

const bearsOnEveryDay = ({ kind, before, after }) =>
  STANDING_KINDS.includes(kind) || (kind === "businesses" && openingOf(before) !== openingOf(after));

export const dayNumberOf = (time) => Math.floor(time / DAY);

const stamp = precompiled((db, { businessId, day, clock }) =>
  db
    .insertInto("days")
    .values({ businessId, day, clock })
    .onConflict((conflict) => conflict.columns(["businessId", "day"]).doUpdateSet({ clock, tally: null, books: null })),
);

function timesOf(kind, record) {
  if (kind !== "refunds") return kinds[kind].span(record)?.[0] ?? [];
  return [record.createdAt, ...record.returns.flatMap(({ settledAt }) => settledAt ?? [])].map(Date.parse);
}

/** A refund counts against its sale's client, on some later day. */
const movesRefunds = ({ kind, before, after }) =>
  kind === "sales" && before?.refundedCents > 0 && before.clientId !== after?.clientId;

/** Marks the days that writes take a record from or put one on. */
export async function stampDays(trx, businessId, clock, writes) {
  const days = writes
    .filter(({ kind }) => DATED_KINDS.includes(kind))
    .flatMap(({ kind, before, after }) => [before, after].filter(Boolean).flatMap((record) => timesOf(kind, record)))
    .map(dayNumberOf);
  if (writes.some(movesRefunds)) {
    await trx.updateTable("days").set({ clock, tally: null }).where("businessId", "=", businessId).execute();
  }
  if (writes.some(bearsOnEveryDay)) days.push(EVERY_DAY);
  for (const day of new Set(days)) await stamp(trx, { businessId, day, clock });
}
