import { bookDateOf } from "../../business/pastDetails.js";
import { kinds } from "../../core/kinds.js";
import { limits } from "../../core/limits.js";
import { latestFirst, Listing } from "../../core/Listing.js";
import { inSequence } from "../../core/order.js";
import { fold } from "../../core/search.js";
import { addDays } from "../../time/dates.js";

/** The first day of which a phone is sure to hold every sale. */
export const firstDayOnPhone = (today) => addDays(today, 2 - limits.historyDaysOnPhone);

export const datedAt = (sale) => sale.closedAt ?? sale.createdAt;

/** A sale matches when each of these starts a word of its number, total, client or items, or is its card's last four. */
export const searchWordsOf = (text) =>
  fold(text)
    .replace(/^(sale|receipt) (?=\d+$)/, "")
    .split(" ")
    .filter(Boolean);

export const couldEndCard = (word) => /^\d{4}$/.test(word);

/** What else a sale is found by, from its lines and payments. No typed word can look like a member's or a method's. */
export const tagsOf = ({ staffId }, lines, payments) => [
  ...[staffId, ...lines.map((line) => line.staffId)].map((member) => `#${member}`),
  ...payments
    .filter(({ status, amountCents }) => status === "succeeded" && amountCents)
    .flatMap(({ method, last4 }) => [`#${method}`, ...(couldEndCard(last4) ? [last4] : [])]),
];

export const tagsWanted = ({ staffId, method }) => [staffId, method].filter(Boolean).map((tag) => `#${tag}`);

/** Whether a sale with these `tags` has every typed word and every wanted tag. */
export function answersSearch(sale, tags, words, wanted) {
  const text = ` ${kinds.sales.keys.search(sale)}`;
  return (
    wanted.every((tag) => tags.includes(tag)) && words.every((word) => text.includes(` ${word}`) || tags.includes(word))
  );
}

const MOST_SALES = 9e9;

const listingOf = (includes) =>
  new Listing({
    kind: "sales",
    includes,
    rankOf: (sale) => `${latestFirst(datedAt(sale))} ${MOST_SALES - (sale.number ?? 0)}`,
    textOf: (sale) => ` ${kinds.sales.keys.search(sale)}`,
  });

const needing = (...attentions) => listingOf((sale) => attentions.includes(kinds.sales.keys.attention(sale)));

export const saleListings = {
  all: listingOf(() => true),
  open: listingOf(({ status }) => status === "open"),
  review: needing("review", "refund"),
  unnumbered: listingOf(({ number }) => !number),
};

/** The first `limit` of `sales` that fit the words, and `from`, `to`, `staffId` and `method` where given. */
function* narrowed(db, sales, words, { from, to, ...wants }, limit) {
  const business = yield* db.business();
  const wanted = tagsWanted(wants);
  const needsTags = wanted.length > 0 || words.some(couldEndCard);
  const found = [];
  for (const sale of sales) {
    const date = from && bookDateOf(business, datedAt(sale));
    if (date && (date < from || date > to)) continue;
    const lines = wants.staffId ? yield* db.find("saleLines", "saleId", sale.id) : [];
    const tags = needsTags ? tagsOf(sale, lines, yield* db.find("payments", "saleId", sale.id)) : [];
    if (answersSearch(sale, tags, words, wanted) && found.push(sale) === limit) break;
  }
  return found;
}

function* paidByCards(db, endings) {
  const sales = [];
  for (const { last4, saleId } of endings.length ? yield* db.all("payments") : []) {
    if (endings.includes(last4)) sales.push(yield* db.get("sales", saleId));
  }
  return sales.filter(Boolean).sort((a, b) => inSequence(datedAt(b), datedAt(a)));
}

export const openSaleCount = (db) => saleListings.open.count(db);

/**
 * The first `limit` sales on this phone under a `filter` of "all", "open" or "review", newest first, with
 * each filter's count. `narrowing` is as for `narrowed`. A typed number puts its receipt, then its card's sales, on top.
 */
export function* saleHistory(db, filter, text, limit, narrowing = {}) {
  const listing = saleListings[filter];
  const words = searchWordsOf(text);
  const numbered = yield* db.find("sales", "number", words.join(" "));
  const exact = [...numbered, ...(yield* paidByCards(db, words.filter(couldEndCard)))].filter(listing.includes);
  const found = yield* listing.first(
    db,
    words.map((word) => ` ${word}`),
    Object.values(narrowing).some(Boolean) ? Infinity : limit,
  );
  return {
    sales: yield* narrowed(db, new Set([...exact, ...found]), words, narrowing, limit),
    numberedCount: (yield* saleListings.all.count(db)) - (yield* saleListings.unnumbered.count(db)),
    openCount: yield* saleListings.open.count(db),
    reviewCount: yield* saleListings.review.count(db),
  };
}
