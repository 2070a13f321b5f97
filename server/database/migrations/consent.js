import { sql } from "kysely";

import { deriveId } from "../../../domain/core/ids.js";
import { storedRecords } from "./storedRecords.js";

export async function addEndings({ schema }) {
  await schema.alterTable("sessions").addColumn("endedAt", "bigint").execute();
  await schema.alterTable("businessClocks").addColumn("closedAt", "bigint").execute();
}

const addressesOf = ({ businessId, email, phone }) =>
  Object.entries({ email, sms: phone })
    .filter(([, address]) => address)
    .map(([channel, address]) => ({ channel, id: deriveId(businessId, "unsubscribe", address) }));

async function nextClock(db, businessId) {
  const business = db.updateTable("businessClocks").where("businessId", "=", businessId);
  const { clock } = await business
    .set({ clock: sql`"clock" + 1` })
    .returning("clock")
    .executeTakeFirstOrThrow();
  return clock;
}

/** Passes each client's unsubscribe to their addresses, and so to every client who shares one. */
export async function unsubscribeAddresses(db) {
  const unsubscribed = new Set();
  for await (const client of storedRecords(db, "clients")) {
    const { businessId, unsubscribedAt, marketingOptIn } = client;
    if (!unsubscribedAt || marketingOptIn) continue;
    for (const { id } of addressesOf(client).filter((address) => !unsubscribed.has(address.id))) {
      unsubscribed.add(id);
      const body = JSON.stringify({ id, businessId, unsubscribedAt, updatedAt: unsubscribedAt });
      const row = { businessId, kind: "unsubscribes", id, viewers: "", pastViewers: "", body };
      await db
        .insertInto("records")
        .values({ ...row, clock: await nextClock(db, businessId) })
        .execute();
    }
  }
  if (!unsubscribed.size) return;

  for await (const client of storedRecords(db, "clients")) {
    const { businessId, id } = client;
    const addresses = addressesOf(client);
    const unsubscribedFrom = addresses.filter((address) => unsubscribed.has(address.id)).map(({ channel }) => channel);
    if (!unsubscribedFrom.length) continue;
    const marketingOptIn = client.marketingOptIn && unsubscribedFrom.length < addresses.length;
    const body = JSON.stringify({ ...client, marketingOptIn, unsubscribedFrom });
    await db
      .updateTable("records")
      .set({ body, clock: await nextClock(db, businessId) })
      .where((eb) => eb.and({ businessId, kind: "clients", id }))
      .execute();
  }
}
