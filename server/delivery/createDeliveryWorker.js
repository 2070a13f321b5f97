import { sql } from "kysely";

import { HOUR, MINUTE } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";
import { createPoller } from "../jobs/createPoller.js";
import { isUnwanted } from "./isUnwanted.js";
import { markOutcome } from "./markOutcome.js";

const RETRY_DELAYS = [10_000, MINUTE, 5 * MINUTE, 30 * MINUTE, 2 * HOUR];
const LEASE = 2 * MINUTE;
const BATCH = 10;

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

const claimDue = precompiled((db, { time, leaseEnd }) => {
  const due = db.selectFrom("deliveries as next").select("next.id").where("next.dueAt", "<=", time);
  const sample = db
    .selectFrom("businessClocks")
    .select("sample")
    .where("businessId", "=", sql.ref("deliveries.businessId"));
  return db
    .updateTable("deliveries")
    .set((eb) => ({ dueAt: leaseEnd, attempts: eb("attempts", "+", 1) }))
    .where("id", "in", due.where(isFirstInLine).orderBy("next.dueAt").limit(BATCH))
    .where("dueAt", "<=", time)
    .returningAll()
    .returning(sample.as("sample"));
});

const storeOutcome = precompiled((db, { id, state, dueAt, error }) =>
  db.updateTable("deliveries").set({ state, dueAt, error }).where("id", "=", id),
);

/** Sends what is due. A row is claimed with a lease, so several processes can share the queue. */
export function createDeliveryWorker({ db, now, transport, records }) {
  function send({ id, channel, recipient, subject, text, attempts, sample }) {
    return transport.send({ id, channel, to: recipient, subject, text }, { outboxOnly: Boolean(sample) }).then(
      (state) => ({ state, dueAt: null, error: null }),
      ({ message, code, permanent }) => {
        const error = message || code;
        const delay = !permanent && RETRY_DELAYS[attempts - 1];
        return delay ? { state: "queued", dueAt: now() + delay, error } : { state: "failed", dueAt: null, error };
      },
    );
  }

  async function attempt(row) {
    const outcome = (await isUnwanted(records, row)) ? { state: "skipped", dueAt: null, error: null } : await send(row);
    const store = (connection) => storeOutcome(connection, { id: row.id, ...outcome });
    if (outcome.state === "queued" || !row.aboutKind) return store(db);
    return records.transact(row.businessId, async (transaction) => {
      await store(transaction.trx);
      await markOutcome(transaction, row, { state: outcome.state, error: outcome.error });
    });
  }

  return createPoller("Delivery", async () => {
    const claimed = await claimDue(db, { time: now(), leaseEnd: now() + LEASE });
    await Promise.all(claimed.map(attempt));
    return claimed.length > 0;
  });
}
