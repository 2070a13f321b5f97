import { sql } from "kysely";

import { couldEndCard, tagsOf } from "../../domain/checkout/sale/history.js";
import { kinds } from "../../domain/core/kinds.js";
import { DAY, toMs } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";
import { answerFrom, keyColumn } from "../records/lookups.js";

// The table `saleWords` says in which periods a closed sale has a word or a tag, so that a search reads only those.

const PERIOD = 30 * DAY;
const LONGEST_WORD = 40;
// A start that more rows share than this, such as "1", is too common to be worth narrowing by.
const TOO_COMMON = 500;
const AT_A_TIME = 500;

export const SEARCH_COLUMN = keyColumn("sales", "search");

/** Folding has removed from a word every character that LIKE treats specially. */
export const hasWordStarting = (word) => sql`' ' || ${sql.ref(SEARCH_COLUMN)} like ${`% ${word}%`}`;

const periodOf = (sale) => Math.floor(toMs(sale.closedAt) / PERIOD);
const spanOf = (period) => [period * PERIOD, (period + 1) * PERIOD];
const clipped = (word) => [...word].slice(0, LONGEST_WORD).join("");
const textOf = kinds.sales.keys.search;

const inBatches = (items) =>
  Array.from({ length: Math.ceil(items.length / AT_A_TIME) }, (_, n) =>
    items.slice(n * AT_A_TIME, (n + 1) * AT_A_TIME),
  );

/** Each sale's `tagsOf`, in order. */
export async function readTags(db, businessId, sales) {
  const children = new Map(sales.map(({ id }) => [id, { saleLines: [], payments: [] }]));
  for (const ids of inBatches([...children.keys()])) {
    // Lines and payments keep their sale's id in the same column.
    const rows = await db
      .selectFrom("records")
      .select(["kind", "body"])
      .where(keyColumn("payments", "saleId"), "in", ids)
      .where("kind", "in", ["saleLines", "payments"])
      .where("businessId", "=", businessId)
      .execute();
    for (const { kind, body } of rows) {
      const child = JSON.parse(body);
      children.get(child.saleId)[kind].push(child);
    }
  }
  return sales.map((sale) => tagsOf(sale, children.get(sale.id).saleLines, children.get(sale.id).payments));
}

/** Notes the words of closed sales. */
export async function addSaleWords(db, businessId, sales) {
  const rows = new Map();
  for (const [index, tags] of (await readTags(db, businessId, sales)).entries()) {
    const period = periodOf(sales[index]);
    for (const word of [...textOf(sales[index]).split(" "), ...tags].map(clipped)) {
      rows.set(`${period} ${word}`, { businessId, word, period });
    }
  }
  for (const batch of inBatches([...rows.values()])) {
    await db
      .insertInto("saleWords")
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Forgets the words that a sale has lost and no other in its period has, so that an erased name is gone here too. */
async function dropLostWords(trx, businessId, before, after) {
  const kept = after ? textOf(after).split(" ") : [];
  const period = periodOf(before);
  const [from, to] = spanOf(period);
  for (const word of textOf(before).split(" ")) {
    if (kept.includes(word) || couldEndCard(word)) continue;
    const holders = trx
      .selectFrom("records")
      .select("id")
      .where((row) => row.and({ businessId, kind: "sales" }))
      .where(SEARCH_COLUMN, "is not", null)
      .where("startsAt", ">=", from)
      .where("startsAt", "<", to)
      .where(hasWordStarting(clipped(word)));
    await trx
      .deleteFrom("saleWords")
      .where((row) => row.and({ businessId, word: clipped(word), period }))
      .where((row) => row.not(row.exists(holders)))
      .execute();
  }
}

/** Keeps the table true, once these writes are stored. */
export async function followSaleWords(trx, businessId, writes) {
  const touched = [];
  for (const { kind, before, after } of writes) {
    if (kind === "sales" && after?.closedAt) touched.push(after);
    if (kind === "sales" && before?.closedAt) await dropLostWords(trx, businessId, before, after);
    // Every other change to what has been paid writes the sale too.
    if (kind === "payments" && before && after && before.method !== after.method) {
      const sale = await answerFrom(trx, businessId)({ op: "get", kind: "sales", id: after.saleId });
      if (sale.closedAt) touched.push(sale);
    }
  }
  if (touched.length) await addSaleWords(trx, businessId, touched);
}

const periodsWith = precompiled((db, { businessId, first, last }) =>
  db
    .selectFrom("saleWords")
    .select("period")
    .where("businessId", "=", businessId)
    .where("word", ">=", first)
    .where("word", "<=", last)
    .limit(TOO_COMMON),
);

/** The spans of time, latest first, in which some word begins with each of `starts`. Null for any time at all. */
export async function spansWithWords(db, businessId, starts) {
  let periods = null;
  for (const start of starts.map(clipped)) {
    const rows = await periodsWith(db, { businessId, first: start, last: `${start}\u{10FFFF}` });
    if (rows.length === TOO_COMMON) continue;
    const earlier = periods;
    periods = new Set(rows.map(({ period }) => period).filter((period) => !earlier || earlier.has(period)));
  }
  return periods && [...periods].sort((a, b) => b - a).map(spanOf);
}
