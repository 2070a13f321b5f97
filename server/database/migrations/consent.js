import { deriveId } from "../../../domain/core/ids.js";
import { nextClock, rewriteRecord, storedRecords } from "./storedRecords.js";

export async function addEndings({ schema }) {
  await schema.alterTable("sessions").addColumn("endedAt", "bigint").execute();
  await schema.alterTable("businessClocks").addColumn("closedAt", "bigint").execute();
}

const addressesOf = ({ businessId, email, phone }) =>
  Object.entries({ email, sms: phone })
    .filter(([, address]) => address)
    .map(([channel, address]) => ({ channel, id: deriveId(businessId, "unsubscribe", address) }));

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
    const addresses = addressesOf(client);
    const unsubscribedFrom = addresses.filter((address) => unsubscribed.has(address.id)).map(({ channel }) => channel);
    if (!unsubscribedFrom.length) continue;
    const marketingOptIn = client.marketingOptIn && unsubscribedFrom.length < addresses.length;
    await rewriteRecord(db, "clients", { ...client, marketingOptIn, unsubscribedFrom });
  }
}
