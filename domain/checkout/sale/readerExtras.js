import { spread, sum } from "../../money/arithmetic.js";
import { shareTip } from "./totals.js";

/*
 * A reader may add a tip and a surcharge to the amount that it was asked for. Both are parts of the payment's
 * `amountCents`, and join the sale's total with it, so what is due moves only by what was asked.
 */

/** What a payment, or a reader's outcome, pays towards the sale as it was rung up. */
export const withoutExtras = ({ amountCents, tipCents = 0, feeCents = 0 }) => amountCents - tipCents - feeCents;

/** The reader's tip follows a split that the cashier set, and otherwise the services. */
function shareReaderTip({ staffId, tipSplit }, lines, tipCents) {
  const weights = (tipSplit ?? []).map(({ cents }) => cents);
  if (!sum(weights)) return shareTip({ lines, staffId, tipCents });
  const shares = spread(tipCents, weights);
  return shareTip({ tipSplit: tipSplit.map((share, index) => ({ ...share, cents: shares[index] })) });
}

/** An open sale, with what the reader added to one of its payments. */
export function withExtras(sale, lines, { tipCents = 0, feeCents = 0 }) {
  const tips = new Map();
  for (const { staffId, cents } of [...sale.tips, ...shareReaderTip(sale, lines, tipCents)]) {
    tips.set(staffId, (tips.get(staffId) ?? 0) + cents);
  }
  return {
    ...sale,
    tips: [...tips].map(([staffId, cents]) => ({ staffId, cents })),
    tipCents: sale.tipCents + tipCents,
    readerTipCents: (sale.readerTipCents ?? 0) + tipCents,
    feeCents: (sale.feeCents ?? 0) + feeCents,
    totalCents: sale.totalCents + tipCents + feeCents,
  };
}

/** A stored sale without what readers have added. */
export const asRungUp = ({ readerTipCents = 0, feeCents = 0, ...sale }) => ({
  ...sale,
  tipCents: sale.tipCents - readerTipCents,
  totalCents: sale.totalCents - readerTipCents - feeCents,
});

/** Nobody is asked who has tipped at the counter, or who is only paying ahead. */
export function* asksForTip(db, saleId) {
  const sale = yield* db.get("sales", saleId);
  return Boolean((yield* db.business()).tipOnReader) && sale?.tipBaseCents > 0 && asRungUp(sale).tipCents === 0;
}
