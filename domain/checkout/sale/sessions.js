import { sum } from "../../money/arithmetic.js";
import { packageOfLine } from "./packages.js";
import { balanceOf, saleTotals } from "./totals.js";

export const sessionsIn = (lines, clientPackageId) =>
  sum(lines, (line) => (line.clientPackageId === clientPackageId ? line.qty : 0));

/** The open sales that have a payment, or a card in progress. */
export function* partPaidSales(db) {
  const found = [];
  for (const attention of ["open", "review", "refund"]) {
    for (const sale of yield* db.find("sales", "attention", attention)) {
      if (sale.status !== "open") continue;
      if (balanceOf(sale.totalCents, yield* db.find("payments", "saleId", sale.id)).frozen) found.push(sale);
    }
  }
  return found;
}

/** How many of a client's package's sessions the sale `saleId` can use. Other part-paid sales hold theirs. */
export function* sessionsFreeFor(db, held, saleId) {
  let free = held.remaining;
  for (const { id } of yield* partPaidSales(db)) {
    if (id !== saleId) free -= sessionsIn(yield* db.find("saleLines", "saleId", id), held.id);
  }
  return Math.max(0, free);
}

/** The packages that a sale buys, as its client will hold them. Their sessions can pay in that same sale. */
export function* packagesBought(db, sale) {
  if (!sale.lines.some(({ kind }) => kind === "package")) return [];
  const bought = [];
  for (const line of saleTotals(sale).lines) {
    if (line.kind === "package") bought.push(yield* packageOfLine(db, sale, line));
  }
  return bought.filter(Boolean);
}
