import { randomUUID } from "node:crypto";

import { precompiled } from "../database/precompiled.js";

const ROWS_PER_STATEMENT = 200;

/** A message is "held" after a restore that cannot tell whether it left. */
export const UNSENT = ["queued", "held"];

function rowOf({ id, businessId, channel, to, subject = null, text, headers, about, purpose = null }, queuedAt) {
  return {
    id: id ?? randomUUID(),
    stopsRepeat: Number(Boolean(id)),
    businessId,
    channel,
    recipient: to,
    subject,
    text,
    headers: headers ? JSON.stringify(headers) : null,
    purpose,
    bulk: Number(purpose === "campaign"),
    queuedAt,
    aboutKind: about?.kind ?? null,
    aboutId: about?.id ?? null,
    state: "queued",
    dueAt: queuedAt,
  };
}

const insert = (db, rows) =>
  db
    .insertInto("deliveries")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing());

const insertOne = precompiled((db, slot) =>
  insert(db, Object.fromEntries(Object.keys(rowOf({})).map((column) => [column, slot[column]]))),
);

/**
 * Stores emails and texts inside a transaction, to leave after the commit. A repeated `id` is
 * queued once. `about`, as `{ kind, id }`, names a record to mark with how it ended. A `purpose`
 * of "campaign" or "invitation" has a quota of its own, and `headers` are for email.
 */
export async function queueDeliveries({ trx, afterCommit, services }, messages) {
  const rows = messages.map((message) => rowOf(message, services.now()));
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const some = rows.slice(start, start + ROWS_PER_STATEMENT);
    await (some.length > 1 ? insert(trx, some).execute() : insertOne(trx, some[0]));
  }
  afterCommit.push(() => services.delivery.wake(rows));
}

export const queueDelivery = (transaction, message) => queueDeliveries(transaction, [message]);

/** Takes back a message that has not left yet. */
export const withdrawDelivery = ({ trx }, id) =>
  trx.deleteFrom("deliveries").where("id", "=", id).where("state", "in", UNSENT).execute();
