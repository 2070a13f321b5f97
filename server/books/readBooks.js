import { addFigures, booksFrom, hasRowsBehind, rowsBehind } from "../../domain/checkout/books/books.js";
import { entriesIn, FIGURES_VERSION, figuresOf } from "../../domain/checkout/books/entries.js";
import { limits } from "../../domain/core/limits.js";
import { toIso, toMs } from "../../domain/time/units.js";
import { readSpan, tallyDays } from "../records/tallyDays.js";

const figuresByDay = tallyDays({
  column: "books",
  version: FIGURES_VERSION,
  count: async (db, businessId, span) => figuresOf(await readSpan(db, businessId, entriesIn, span)),
});

const totalOf = (days) => addFigures(days.map(({ totals }) => totals));

export const readBooks = async (services, businessId, range) =>
  booksFrom(totalOf(await figuresByDay(services, businessId, range)));

/** A figure's total, and a page of the entries behind it, latest first. The next page is `before` `next`. */
export async function readEntries(services, businessId, { figure, before, ...range }) {
  const days = await figuresByDay(services, businessId, range);
  const left = days.filter(({ span, totals }) => hasRowsBehind(totals, figure) && (!before || span[0] < toMs(before)));
  let entries = [];
  while (left.length && entries.length < limits.salesListed) {
    entries = entries.concat(await readSpan(services.db, businessId, rowsBehind, left.pop().span, figure));
  }
  const more = left.length > 0;
  return { cents: totalOf(days)[figure] ?? 0, entries, more, next: more ? toIso(left.at(-1).span[1]) : null };
}
