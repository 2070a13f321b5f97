import { setImmediate } from "node:timers/promises";

import { sql } from "kysely";

import { limits } from "../../domain/core/limits.js";
import { DAY, HOUR } from "../../domain/time/units.js";
import { dropPreviews } from "../imports/importLog.js";

const ROWS_AT_A_TIME = 200;
const DELIVERY_DAYS = 90;
const FAMILIAR_NETWORK_DAYS = 400;

/** A condition for a few of a table's rows, named by their `key` columns. */
const someOf = (table, key, where) => (eb) =>
  eb(eb.refTuple(...key), "in", eb.selectFrom(table).select(key).where(where).limit(ROWS_AT_A_TIME));

const deleteSome = (db, table, key, where) =>
  db
    .deleteFrom(table)
    .where(someOf(table, key, where))
    .returningAll()
    .execute();

const oldDeliveries = (time, narrow) => (eb) =>
  eb.and([
    eb("queuedAt", "<", time - DELIVERY_DAYS * DAY),
    eb("state", "<>", sql.lit("forgotten")),
    eb("state", "not in", ["queued", "held"]),
    narrow(eb),
  ]);

const neverAskedAgain = (eb) => eb.or({ stopsRepeat: 0, bulk: 1 });

/** From here on, a change as old as these is refused, since it can no longer be told from a repeat. */
const forgetChanges = (db, time) =>
  db.transaction().execute(async (trx) => {
    const isOld = (eb) => eb("madeAt", "<", time - limits.changeAgeDays * DAY);
    const rows = await deleteSome(trx, "appliedChanges", ["businessId", "id"], isOld);
    const latest = new Map(rows.sort((a, b) => a.madeAt - b.madeAt).map((row) => [row.businessId, row.madeAt]));
    for (const [businessId, madeAt] of latest) {
      await trx
        .updateTable("businessClocks")
        .set({ forgottenUpTo: madeAt })
        .where("businessId", "=", businessId)
        .where(sql`coalesce("forgottenUpTo", 0)`, "<", madeAt)
        .execute();
    }
    return rows;
  });

// Each gives the rows that it dealt with.
const steps = [
  (db, time) => deleteSome(db, "deliveries", ["id"], oldDeliveries(time, neverAskedAgain)),
  // A phone may still repeat its request for one of these, so the id stays.
  (db, time) =>
    db
      .updateTable("deliveries")
      .set({ state: "forgotten", recipient: "", text: "", subject: null, headers: null, error: null, aboutId: null })
      .where(
        someOf(
          "deliveries",
          ["id"],
          oldDeliveries(time, (eb) => eb.not(neverAskedAgain(eb))),
        ),
      )
      .returning("id")
      .execute(),
  // A session that was ended stays, to tell its phone to erase itself.
  (db, time) =>
    deleteSome(db, "sessions", ["tokenHash"], (eb) => eb("expiresAt", "<", time).and("endedAt", "is", null)),
  (db, time) =>
    deleteSome(db, "signInCodes", ["email", "caller"], (eb) =>
      eb("expiresAt", "<", time).and(sql`coalesce("signedInAt", 0)`, "<", time - FAMILIAR_NETWORK_DAYS * DAY),
    ),
  (db, time) => deleteSome(db, "quotas", ["name"], (eb) => eb("endsAt", "<", time - DAY)),
  (db, time) => dropPreviews(db, "aliveAt", "<", time - HOUR),
  forgetChanges,
];

/** Drops a little of what can never be used or replayed again, and says whether there may be more. */
export async function pruneSome({ db, now }) {
  let more = false;
  for (const step of steps) {
    if ((await step(db, now())).length === ROWS_AT_A_TIME) more = true;
    await setImmediate();
  }
  return more;
}
