import { readdir, readFile, rm } from "node:fs/promises";
import path from "node:path";

import { addressOn, channelsOf, clientsAt } from "../../domain/clients/addresses.js";
import { RecordReader } from "../../domain/core/RecordReader.js";

// The row stays, since its id stops a repeat and campaigns count it. With no recipient it is never sent.
const BLANK = { recipient: "", subject: null, text: "", headers: null, error: null };

const WRITTEN_ABOUT = ["appointments", "sales", "messages", "notifications"];

/** The client's addresses that are nobody else's. */
function* ownAddresses(db, client) {
  const addresses = [];
  for (const channel of channelsOf(client)) {
    const address = addressOn(channel, client);
    const others = [...(yield* clientsAt(db, channel, address)), ...(yield* db.find("staff", "email", address))];
    if (!others.length) addresses.push(address);
  }
  return addresses;
}

/** The conditions that find a removed client's emails and texts. Only an erasure is worth reading them all. */
function* tracesOf(ctx, client, isErased) {
  const merged = yield* ctx.find("formerClients", "mergedInto", client.id);
  const clientIds = [client, ...merged].map(({ id }) => id);
  const recordIds = ctx.writes.filter(({ kind, before }) => before && WRITTEN_ABOUT.includes(kind)).map(({ id }) => id);
  const holdsTheirLink = (eb) => eb.or(clientIds.map((id) => eb("text", "like", `%${id}%`)));
  const own = yield* ownAddresses(ctx, client);
  const sentTo = channelsOf(client)
    .map((channel) => addressOn(channel, client))
    .map((to) => (eb) => eb.and([eb("recipient", "=", to), ...(own.includes(to) ? [] : [holdsTheirLink(eb)])]));
  // 0.1.0 did not record what an email to the team was about.
  const namesThem = (eb) => eb("aboutId", "is", null).and("text", "like", `${client.name} requested %`);
  return [
    (eb) => eb("aboutId", "in", [...clientIds, ...recordIds]),
    ...sentTo,
    ...(isErased ? [holdsTheirLink, namesThem] : []),
  ];
}

const isParting = (eb) => eb.and({ state: "queued", aboutKind: "appointments" }).and("aboutKind", "is not", null);

// Another erasure may be removing files at the same time.
const unlessGone = (reading) => reading.catch((error) => (error.code === "ENOENT" ? null : Promise.reject(error)));

async function removeFromOutbox({ dataDir }, texts) {
  const folder = path.join(dataDir, "outbox");
  for (const name of (await unlessGone(readdir(folder))) ?? []) {
    const file = path.join(folder, name);
    const saved = name.endsWith(".json") && (await unlessGone(readFile(file, "utf8")));
    if (saved && texts.has(JSON.parse(saved).text)) await rm(file, { force: true });
  }
}

/** A reaction: blanks what was sent to or about a deleted or erased client. A deleted one still hears of their cancellations. */
export async function forgetDeliveries({ ctx, run, trx, afterCommit, services }) {
  for (const { kind, id, before, after } of ctx.writes) {
    if (kind !== "clients" || after || !before) continue;
    const former = await run(ctx.get("formerClients", id));
    if (former?.mergedInto) continue;
    const texts = new Set();
    for (const trace of await run(tracesOf(ctx, before, Boolean(former)))) {
      const found = (eb) =>
        eb.and([eb("businessId", "=", ctx.businessId), trace(eb), ...(former ? [] : [eb.not(isParting(eb))])]);
      for (const { text } of await trx.selectFrom("deliveries").select("text").where(found).execute()) texts.add(text);
      await trx.updateTable("deliveries").set(BLANK).where(found).execute();
    }
    const report = (err) => services.log.error({ err }, "An erased client's mail is still in the outbox.");
    if (former) afterCommit.push(() => removeFromOutbox(services.settings, texts).catch(report));
  }
}

/** Blanks a notice that has just left, if its client was deleted meanwhile. */
export async function forgetPartingNotice({ trx, run }, { id, businessId, aboutId }) {
  const db = new RecordReader(businessId);
  const { clientId } = (await run(db.get("appointments", aboutId))) ?? {};
  if (clientId && !(await run(db.get("clients", clientId)))) {
    await trx.updateTable("deliveries").set(BLANK).where("id", "=", id).execute();
  }
}
