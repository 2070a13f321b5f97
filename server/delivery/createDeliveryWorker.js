import { setImmediate } from "node:timers/promises";

import { sql } from "kysely";

import { MINUTE } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";
import { createPoller } from "../jobs/createPoller.js";
import { markOutcome } from "./markOutcome.js";
import { trySending } from "./trySending.js";

const LEASE = 2 * MINUTE;
const BLOCKED_AT_A_TIME = 500;

// Each lane runs by itself, so a notice never waits for a campaign, nor a text for the mail server.
const LANES = [
  { channel: "email", bulk: 0, atOnce: 2 },
  { channel: "email", bulk: 1, atOnce: 1 },
  { channel: "sms", bulk: 0, atOnce: 4 },
  { channel: "sms", bulk: 1, atOnce: 2 },
];

// After an outage, "you are booked" must not arrive after "it is cancelled".
const isFirstInLine = (eb) =>
  eb.not(
    eb.exists(
      eb
        .selectFrom("deliveries as earlier")
        .select("earlier.id")
        .whereRef("earlier.recipient", "=", "next.recipient")
        .where("earlier.state", "=", "queued")
        .where("earlier.aboutKind", "=", "appointments")
        .where("next.aboutKind", "=", "appointments")
        .whereRef("earlier.queuedAt", "<", "next.queuedAt"),
    ),
  );

const dueIn = (db, { channel, bulk, time }) =>
  db
    .selectFrom("deliveries as next")
    .select("next.id")
    .where("next.channel", "=", channel)
    .where("next.bulk", "=", bulk)
    .where("next.dueAt", "<=", time);

const claimDue = precompiled((db, slot) => {
  const due = dueIn(db, slot).where("next.businessId", ">", slot.lastServed).where(isFirstInLine);
  const sample = db
    .selectFrom("businessClocks")
    .select("sample")
    .where("businessId", "=", sql.ref("deliveries.businessId"));
  return db
    .updateTable("deliveries")
    .set((eb) => ({ dueAt: slot.leaseEnd, attempts: eb("attempts", "+", 1) }))
    .where("id", "in", due.orderBy("next.businessId").orderBy("next.dueAt").limit(slot.atOnce))
    .where("dueAt", "<=", slot.time)
    .returningAll()
    .returning(sample.as("sample"));
});

const storeOutcome = precompiled((db, { id, state, dueAt, error, attempts }) =>
  db.updateTable("deliveries").set({ state, dueAt, error, attempts }).where("id", "=", id),
);

/** What blocks one message of a campaign blocks the rest, which need not each find that out. */
const blockOthers = (db, time, { businessId, channel, bulk }, { dueAt, error }) =>
  db
    .updateTable("deliveries")
    .set({ dueAt, error })
    .where(
      "id",
      "in",
      dueIn(db, { channel, bulk, time }).where("next.businessId", "=", businessId).limit(BLOCKED_AT_A_TIME),
    )
    .where("dueAt", "<=", time)
    .execute();

/** Sends what is due. A row is claimed with a lease, so several processes can share the queue. */
export function createDeliveryWorker(services) {
  const { db, log, now, records } = services;

  async function attempt(row) {
    const { isBlocked, ...outcome } = await trySending(services, row);
    const attempts = isBlocked ? 0 : row.attempts;
    const store = (connection) => storeOutcome(connection, { id: row.id, attempts, ...outcome });
    if (isBlocked && row.bulk) await blockOthers(db, now(), row, outcome);
    if (outcome.state === "queued" || !row.aboutKind) return store(db);
    return records.transact(row.businessId, async (transaction) => {
      await store(transaction.trx);
      await markOutcome(transaction, row, { state: outcome.state, error: outcome.error });
    });
  }

  /** Goes round the businesses in the order of their ids, a few messages from each. */
  function serve(lane) {
    let lastServed = "";
    return async () => {
      // A claim is a flush of its own, which the answer to the request that queued it must not wait for.
      await setImmediate();
      const wentRound = !lastServed;
      const claimed = await claimDue(db, { ...lane, lastServed, time: now(), leaseEnd: now() + LEASE });
      const served = claimed.map(({ businessId }) => businessId).sort();
      lastServed = claimed.length < lane.atOnce ? "" : served.at(-1);
      await Promise.all(claimed.map(attempt));
      return claimed.length > 0 || !wentRound;
    };
  }

  const lanes = LANES.map((lane) => ({ ...lane, ...createPoller("Delivery", serve(lane), log) }));
  return {
    /** Wakes the lanes of these rows, or all. Resolves once what is due in them has been tried. */
    wake(rows = LANES) {
      const needed = lanes.filter((lane) => rows.some((row) => row.channel === lane.channel && row.bulk === lane.bulk));
      return Promise.all(needed.map((lane) => lane.wake()));
    },
    /** New settings come with a start, so what they blocked is tried again then. */
    unblock: () =>
      db
        .updateTable("deliveries")
        .set({ dueAt: now() })
        .where("dueAt", ">", now())
        .where("attempts", "=", 0)
        .where("error", "is not", null)
        .execute(),
    async stop() {
      await Promise.all(lanes.map((lane) => lane.stop()));
      services.transport.close();
    },
  };
}
