import { kinds } from "../core/kinds.js";
import { limits } from "../core/limits.js";
import { fold } from "../core/search.js";
import { addDays } from "../time/dates.js";

/** The first day of which a phone is sure to hold every sale. */
export const firstDayOnPhone = (today) => addDays(today, 2 - limits.historyDaysOnPhone);

export const datedAt = (sale) => sale.closedAt ?? sale.createdAt;

/** A sale matches when each of these starts a word of its number, total, client or items. */
export const searchWordsOf = (text) => fold(text).split(" ").filter(Boolean);

const searchTexts = new WeakMap();

function matches(sale, words) {
  if (!searchTexts.has(sale)) searchTexts.set(sale, ` ${kinds.sales.keys.search(sale)}`);
  return words.every((word) => searchTexts.get(sale).includes(` ${word}`));
}

const newestFirst = (a, b) =>
  Number(datedAt(a) < datedAt(b)) - Number(datedAt(a) > datedAt(b)) || (b.number ?? 0) - (a.number ?? 0);

/** The sales on this phone under a `filter` of "all", "open" or "review", newest first, with each filter's count. */
export function* saleHistory(db, filter, text) {
  const needing = (attention) => db.find("sales", "attention", attention);
  const lists = {
    open: yield* needing("open"),
    review: [...(yield* needing("review")), ...(yield* needing("refund"))],
  };
  const words = searchWordsOf(text);
  const hasThatNumber = (sale) => Number(words.length === 1 && String(sale.number) === words[0]);
  const held = yield* db.all("sales");
  const sales = (lists[filter] ?? held)
    .filter((sale) => !words.length || matches(sale, words))
    .sort((a, b) => hasThatNumber(b) - hasThatNumber(a) || newestFirst(a, b));
  const numberedCount = held.filter(({ number }) => number).length;
  return { sales, numberedCount, openCount: lists.open.length, reviewCount: lists.review.length };
}
