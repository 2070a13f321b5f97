import { kinds } from "../../core/kinds.js";
import { limits } from "../../core/limits.js";
import { latestFirst, Listing } from "../../core/Listing.js";
import { fold } from "../../core/search.js";
import { addDays } from "../../time/dates.js";

/** The first day of which a phone is sure to hold every sale. */
export const firstDayOnPhone = (today) => addDays(today, 2 - limits.historyDaysOnPhone);

export const datedAt = (sale) => sale.closedAt ?? sale.createdAt;

/** A sale matches when each of these starts a word of its number, total, client or items. */
export const searchWordsOf = (text) => fold(text).split(" ").filter(Boolean);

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
  open: needing("open"),
  review: needing("review", "refund"),
  unnumbered: listingOf(({ number }) => !number),
};

/**
 * The first `limit` sales on this phone under a `filter` of "all", "open" or "review", newest first,
 * with each filter's count. A typed receipt number puts its sale on top.
 */
export function* saleHistory(db, filter, text, limit) {
  const listing = saleListings[filter];
  const words = searchWordsOf(text);
  const numbered = (yield* db.find("sales", "number", words.join(" "))).filter(listing.includes);
  const found = yield* listing.first(
    db,
    words.map((word) => ` ${word}`),
    limit,
  );
  return {
    sales: [...new Set([...numbered, ...found])].slice(0, limit),
    numberedCount: (yield* saleListings.all.count(db)) - (yield* saleListings.unnumbered.count(db)),
    openCount: yield* saleListings.open.count(db),
    reviewCount: yield* saleListings.review.count(db),
  };
}
