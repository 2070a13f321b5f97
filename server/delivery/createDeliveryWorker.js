import { HOUR, MINUTE } from "../../domain/time/units.js";
import { createPoller } from "../jobs/createPoller.js";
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

/** Sends what is due. A row is claimed with a lease, so several processes can share the queue. */
export function createDeliveryWorker({ db, now, transport, records }) {
  function claimDue() {
    const time = now();
    const due = db.selectFrom("deliveries as next").select("next.id").where("next.dueAt", "<=", time);
    return db
      .updateTable("deliveries")
      .set((eb) => ({ dueAt: time + LEASE, attempts: eb("attempts", "+", 1) }))
      .where("id", "in", due.where(isFirstInLine).orderBy("next.dueAt").limit(BATCH))
      .where("dueAt", "<=", time)
      .returningAll()
      .execute();
  }

  async function send({ id, businessId, channel, recipient, subject, text, attempts }) {
    const { sample } = await db
      .selectFrom("businessClocks")
      .select("sample")
      .where("businessId", "=", businessId)
      .executeTakeFirstOrThrow();
    return transport.send({ id, channel, to: recipient, subject, text }, { outboxOnly: Boolean(sample) }).then(
      (state) => ({ state, dueAt: null, error: null }),
      ({ message, code, permanent }) => {
        const error = message || code;
        const delay = !permanent && RETRY_DELAYS[attempts - 1];
        return delay ? { dueAt: now() + delay, error } : { state: "failed", dueAt: null, error };
      },
    );
  }

  async function attempt(row) {
    const outcome = await send(row);
    const store = (connection) => connection.updateTable("deliveries").set(outcome).where("id", "=", row.id).execute();
    if (!outcome.state || !row.aboutKind) return store(db);
    return records.transact(row.businessId, async (transaction) => {
      await store(transaction.trx);
      await markOutcome(transaction, row, { state: outcome.state, error: outcome.error });
    });
  }

  return createPoller("Delivery", async () => {
    const claimed = await claimDue();
    await Promise.all(claimed.map(attempt));
    return claimed.length > 0;
  });
}
