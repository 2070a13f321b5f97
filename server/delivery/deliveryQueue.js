import { randomUUID } from "node:crypto";

import { HOUR, MINUTE } from "../../domain/time/units.js";
import { markOutcome } from "./markOutcome.js";

const RETRY_DELAYS = [10_000, MINUTE, 5 * MINUTE, 30 * MINUTE, 2 * HOUR];
const LEASE = 2 * MINUTE;
const POLL_INTERVAL = 5000;
const BATCH = 10;

/**
 * Stores an email or text inside a transaction, to leave after the commit. A repeated `id` is
 * queued once. `about`, as `{ kind, id }`, names a record to mark with how it ended.
 */
export async function queueDelivery({ trx, afterCommit, services }, message) {
  const { id = randomUUID(), businessId, channel, to, subject = null, text, about } = message;
  await trx
    .insertInto("deliveries")
    .values({
      ...{ id, businessId, channel, recipient: to, subject, text },
      ...{ aboutKind: about?.kind ?? null, aboutId: about?.id ?? null, state: "queued", dueAt: services.now() },
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  afterCommit.push(services.delivery.wake);
}

/** Sends what is due. A row is claimed with a lease, so several processes can share the queue. */
export function createDeliveryWorker({ db, now, transport, records }) {
  let running = Promise.resolve();
  let waiting = null;
  let stopped = false;

  function claimDue() {
    const time = now();
    const due = db.selectFrom("deliveries").select("id").where("dueAt", "<=", time).orderBy("dueAt").limit(BATCH);
    return db
      .updateTable("deliveries")
      .set((eb) => ({ dueAt: time + LEASE, attempts: eb("attempts", "+", 1) }))
      .where("id", "in", due)
      .where("dueAt", "<=", time)
      .returningAll()
      .execute();
  }

  async function attempt(row) {
    const { id, businessId, channel, recipient, subject, text, attempts } = row;
    const { sample } = await db
      .selectFrom("businessClocks")
      .select("sample")
      .where("businessId", "=", businessId)
      .executeTakeFirstOrThrow();
    const outcome = await transport
      .send({ channel, to: recipient, subject, text }, { outboxOnly: Boolean(sample) })
      .then(
        (state) => ({ state, dueAt: null, error: null }),
        ({ message: error }) => {
          const delay = RETRY_DELAYS[attempts - 1];
          return delay ? { dueAt: now() + delay, error } : { state: "failed", dueAt: null, error };
        },
      );
    const store = (connection) => connection.updateTable("deliveries").set(outcome).where("id", "=", id).execute();
    if (!outcome.state || !row.aboutKind) return store(db);
    return records.transact(businessId, async (transaction) => {
      await store(transaction.trx);
      await markOutcome(transaction, row, { state: outcome.state, error: outcome.error });
    });
  }

  async function drain() {
    waiting = null;
    while (!stopped) {
      const claimed = await claimDue();
      if (!claimed.length) return;
      await Promise.all(claimed.map(attempt));
    }
  }

  /** Resolves once everything that is due now has been tried. */
  function wake() {
    waiting ??= running = running.then(drain).catch((error) => console.error("Delivery stopped:", error));
    return waiting;
  }

  const timer = setInterval(wake, POLL_INTERVAL).unref();
  return {
    wake,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await running;
    },
  };
}
