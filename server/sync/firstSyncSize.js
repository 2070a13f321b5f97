import { sql } from "kysely";

import { kinds, seesAll } from "../../domain/core/kinds.js";
import { limits } from "../../domain/core/limits.js";
import { DAY } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";

// Counting would read all of a business's history. Ids are random, so the rows at each end of their
// order are a fair sample, and how far they reach into the range of ids says what share of all they are.

const ROWS_FROM_EACH_END = 100;

const sampleFrom = (direction, furthest) =>
  precompiled((db, { businessId, kind, oldest, viewer }) => {
    const rows = db
      .selectFrom("records")
      .select(["id", "agesAt", "viewers"])
      .where((eb) => eb.and({ businessId, kind }))
      .orderBy("id", direction)
      .limit(ROWS_FROM_EACH_END);
    const isSent = sql`coalesce("agesAt" >= ${oldest}, true) and coalesce("viewers" like ${viewer}, true)`;
    return db
      .selectFrom(rows.as("sample"))
      .select(({ fn }) => [
        fn.countAll().as("read"),
        fn.countAll().filterWhere(isSent).as("sent"),
        fn[furthest]("id").as("lastId"),
      ]);
  });

const [lowest, highest] = [sampleFrom("asc", "max"), sampleFrom("desc", "min")];

const placeOf = (id) => parseInt(id.slice(0, 8), 16) / 2 ** 32;

async function estimate(db, values) {
  const [low] = await lowest(db, values);
  if (low.read < ROWS_FROM_EACH_END) return low.sent;
  const [high] = await highest(db, values);
  return (low.sent + high.sent) / (placeOf(low.lastId) + 1 - placeOf(high.lastId) || 1);
}

/** About how many records a phone's first sync brings. */
export async function firstSyncSize({ db, now }, actor) {
  const [{ businessId, staffId }, oldest] = [actor, now() - limits.historyDaysOnPhone * DAY];
  let records = 0;
  for (const [kind, { serverOnly }] of Object.entries(kinds)) {
    const viewer = seesAll(actor, kind) ? "%" : `%${staffId}%`;
    if (!serverOnly) records += await estimate(db, { businessId, kind, oldest, viewer });
  }
  return { records: Math.round(records) };
}
