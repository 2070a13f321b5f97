import { notFound } from "../../domain/core/refusal.js";
import { fold } from "../../domain/core/search.js";
import { toIso } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";
import { givingWay } from "../giveWay.js";

// An import's `report` holds its counts, and each of its slices what it added and the reasons for its rows. Reasons
// quote no client's details. Only a preview's report does, and that is dropped soon.

export const SIGN_OF_LIFE_EVERY = 2000;
const GIVEN_UP_AFTER = 5 * SIGN_OF_LIFE_EVERY;
const MOST_LISTED = 30;

export const INTERRUPTED = {
  code: "interrupted",
  message: "The server stopped part of the way through. Import the same file again to finish: nothing is added twice.",
};

function summaryOf({ id, kind, name, preview, startedAt, aliveAt, report }, now) {
  const summary = { id, kind, name, preview: Boolean(preview), startedAt: toIso(startedAt), ...JSON.parse(report) };
  const isDead = summary.state === "running" && now - aliveAt > GIVEN_UP_AFTER;
  return isDead ? { ...summary, state: "failed", error: INTERRUPTED } : summary;
}

const importsOf = (db, businessId) => db.selectFrom("imports").selectAll().where("businessId", "=", businessId);

export async function findImport({ db, now }, businessId, id) {
  const row = await importsOf(db, businessId).where("id", "=", id).executeTakeFirst();
  if (!row) throw notFound("That import could not be found.");
  return summaryOf(row, now());
}

export async function latestImports({ db, now }, businessId) {
  const rows = await importsOf(db, businessId)
    .where("preview", "=", 0)
    .orderBy("startedAt", "desc")
    .limit(MOST_LISTED)
    .execute();
  return rows.map((row) => summaryOf(row, now()));
}

export const openImport = ({ db, now }, { preview, ...fields }, report) =>
  db
    .insertInto("imports")
    .values({ ...fields, preview: Number(preview), startedAt: now(), aliveAt: now(), report: JSON.stringify(report) })
    .execute();

const update = precompiled((db, { id, report, aliveAt }) =>
  db.updateTable("imports").set({ report, aliveAt }).where("id", "=", id).returning("id"),
);

/** Gives false if the import has been dropped. */
export const saveReport = async ({ db, now }, id, report) =>
  (await update(db, { id, report: JSON.stringify(report), aliveAt: now() })).length > 0;

const insertSlice = precompiled((db, { importId, position, added, reasons }) =>
  db.insertInto("importSlices").values({ importId, position, added, reasons }),
);

export const saveSlice = (db, importId, position, { added, reasons }) =>
  insertSlice(db, { importId, position, added: JSON.stringify(added), reasons: JSON.stringify(reasons) });

/** The "added" or the "reasons" of each slice, in order. */
export async function* slicesOf(db, importId, column) {
  const giveWay = givingWay();
  const slices = db.selectFrom("importSlices").select(["position", column]).where("importId", "=", importId);
  for (let after = -1; ;) {
    const rows = await slices.where("position", ">", after).orderBy("position").limit(50).execute();
    if (!rows.length) return;
    for (const row of rows) yield JSON.parse(row[column]);
    after = rows.at(-1).position;
    await giveWay();
  }
}

export async function reasonsOf(db, importId) {
  const slices = [];
  for await (const reasons of slicesOf(db, importId, "reasons")) slices.push(reasons);
  const inOrder = (list) => slices.flatMap((reasons) => reasons[list]).sort((a, b) => a.row - b.row);
  return { skipped: inOrder("skipped"), warnings: inOrder("warnings") };
}

/** Drops the previews that meet a condition, and gives them. */
export async function dropPreviews(db, ...condition) {
  const rows = await db
    .deleteFrom("imports")
    .where("preview", "=", 1)
    .where(...condition)
    .returning("id")
    .execute();
  for (const { id } of rows) await db.deleteFrom("importSlices").where("importId", "=", id).execute();
  return rows;
}

/** A reaction: an erased client may be in a preview, or be whom a contact card's file was named after. */
export async function forgetImported({ ctx, trx }) {
  const erased = ctx.writes
    .filter(({ kind, after }) => kind === "formerClients" && after?.erasedAt)
    .map(({ id }) => id);
  if (!erased.length) return;
  await dropPreviews(trx, "businessId", "=", ctx.businessId);
  const tight = (text) => fold(text).replaceAll(" ", "");
  const clients = ctx.writes.filter(({ kind, id, before }) => kind === "clients" && before && erased.includes(id));
  for (const { id, name } of await importsOf(trx, ctx.businessId).execute()) {
    if (!clients.some(({ before }) => tight(name).includes(tight(before.name)))) continue;
    await trx.updateTable("imports").set({ name: "" }).where("id", "=", id).execute();
  }
}
