import { randomUUID } from "node:crypto";

const ROWS_PER_STATEMENT = 200;

function rowOf({ id = randomUUID(), businessId, channel, to, subject = null, text, about, delay = 0 }, queuedAt) {
  return {
    id,
    businessId,
    channel,
    recipient: to,
    subject,
    text,
    queuedAt,
    aboutKind: about?.kind ?? null,
    aboutId: about?.id ?? null,
    state: "queued",
    dueAt: queuedAt + delay,
  };
}

/**
 * Stores emails and texts inside a transaction, to leave after the commit. A repeated `id` is
 * queued once. `about`, as `{ kind, id }`, names a record to mark with how it ended.
 */
export async function queueDeliveries({ trx, afterCommit, services }, messages) {
  const rows = messages.map((message) => rowOf(message, services.now()));
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await trx
      .insertInto("deliveries")
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  afterCommit.push(services.delivery.wake);
}

export const queueDelivery = (transaction, message) => queueDeliveries(transaction, [message]);

/** Takes back a message that has not left yet. */
export const withdrawDelivery = ({ trx }, id) =>
  trx.deleteFrom("deliveries").where("id", "=", id).where("state", "=", "queued").execute();
