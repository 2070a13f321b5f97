import { z } from "zod";

import { bookSpans } from "../../domain/business/pastDetails.js";
import { METHOD_NAMES } from "../../domain/checkout/payment/paymentInput.js";
import { answersSearch, couldEndCard, searchWordsOf, tagsWanted } from "../../domain/checkout/sale/history.js";
import { may } from "../../domain/core/capabilities.js";
import { id, instant, localDate, optionalText } from "../../domain/core/fields.js";
import { redactFor } from "../../domain/core/kinds.js";
import { limits } from "../../domain/core/limits.js";
import { toMs } from "../../domain/time/units.js";
import { givingWay } from "../giveWay.js";
import { readRecords } from "../records/lookups.js";
import { hasWordStarting, readTags, SEARCH_COLUMN, spansWithWords } from "./saleWords.js";

export const salesQuery = z.object({
  q: optionalText("The search", limits.nameLength).default(""),
  from: localDate("The first day").default("1970-01-01"),
  to: localDate("The last day").default("2199-12-31"),
  staffId: id.optional(),
  method: z.enum(Object.keys(METHOD_NAMES), `The method is one of ${Object.keys(METHOD_NAMES).join(", ")}.`).optional(),
  before: instant("before").optional(),
  afterId: id.optional(),
});

const PAGE = limits.salesListed + 1;

const newestFirst = (query) => query.orderBy("startsAt", "desc").orderBy("id");

/** Up to a page of the sales in a span that `actor` may see and that have these words, after `last`. */
async function salesWith(db, actor, words, [from, to], last) {
  const sales = db.selectFrom("records").where("businessId", "=", actor.businessId).where("kind", "=", "sales");
  // Every closed sale has a search text. Saying so lets the database search one index, and read only the matches.
  let rows = sales
    .where(SEARCH_COLUMN, "is not", null)
    .where("startsAt", ">=", from)
    .where("startsAt", "<", last ? Math.min(to, toMs(last.closedAt) + 1) : to);
  if (last) rows = rows.where((row) => row.or([row("startsAt", "<", toMs(last.closedAt)), row("id", ">", last.id)]));
  if (!may(actor, "allSales")) rows = rows.where("viewers", "like", `%${actor.staffId}%`);
  for (const word of words) rows = rows.where(hasWordStarting(word));

  const page = newestFirst(rows.select("id")).limit(PAGE);
  const found = await newestFirst(sales.select("body").where("id", "in", page)).execute();
  return found.map(({ body }) => JSON.parse(body));
}

function overlap(a, b) {
  const [from, to] = [Math.max(a[0], b[0]), Math.min(a[1], b[1])];
  return from < to ? [[from, to]] : [];
}

const datedSpans = async (db, businessId, { from, to }) =>
  bookSpans(await readRecords(db, businessId, (reader) => reader.business()), from, to).reverse();

/** Where a match can be, latest first. */
async function spansToSearch(db, businessId, query) {
  const worded = await spansWithWords(db, businessId, [...searchWordsOf(query.q), ...tagsWanted(query)]);
  const dated = await datedSpans(db, businessId, query);
  return worded?.flatMap((period) => dated.flatMap((span) => overlap(period, span))) ?? dated;
}

/** The matches in these spans, newest first, some at a time. */
async function* matchingSales(db, actor, { q, before, afterId = "", ...narrowing }, spans) {
  const [words, wanted] = [searchWordsOf(q), tagsWanted(narrowing)];
  const inText = words.filter((word) => !couldEndCard(word));
  const needsTags = wanted.length > 0 || inText.length < words.length;
  const giveWay = givingWay();
  let last = before && { closedAt: before, id: afterId };
  for (const span of spans) {
    let sales;
    do {
      await giveWay();
      sales = await salesWith(db, actor, inText, span, last);
      last = sales.at(-1) ?? last;
      const tags = needsTags && (await readTags(db, actor.businessId, sales));
      yield sales.filter((sale, index) => !tags || answersSearch(sale, tags[index], words, wanted));
    } while (sales.length === PAGE);
  }
}

/** The sale whose number was typed, if it fits the rest of the search. */
async function numberedSale(db, actor, query) {
  const number = searchWordsOf(query.q).join(" ");
  if (!/^\d+$/.test(number)) return null;
  const [sale] = await readRecords(db, actor.businessId, (reader) => reader.find("sales", "number", number));
  if (!sale?.closedAt) return null;
  const moment = toMs(sale.closedAt);
  const spans = (await datedSpans(db, actor.businessId, query)).flatMap((span) => overlap(span, [moment, moment + 1]));
  for await (const sales of matchingSales(db, actor, query, spans))
    if (sales.some((match) => match.id === sale.id)) return sale;
  return null;
}

/**
 * One page of the closed sales that `actor` may see, newest first. `before` and `afterId` say where it starts.
 * A typed number puts its own sale at the top of the first page.
 */
export async function searchSales(db, actor, query) {
  const numbered = await numberedSale(db, actor, query);
  const found = numbered && !query.afterId ? [numbered] : [];
  for await (const sales of matchingSales(db, actor, query, await spansToSearch(db, actor.businessId, query))) {
    if (found.push(...sales.filter((sale) => sale.id !== numbered?.id)) >= PAGE) break;
  }
  return {
    sales: found.slice(0, limits.salesListed).map((sale) => redactFor(actor, "sales", sale)),
    more: found.length >= PAGE,
  };
}
