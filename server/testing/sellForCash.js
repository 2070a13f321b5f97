import { saleTotals } from "../../domain/checkout/sale/totals.js";
import { newId } from "./testClient.js";

/** Rings up `lines` as a test client's user and takes cash for them, at the instant `at` if given. Gives the sale's data. */
export async function sellForCash(seller, lines, { at, ...fields } = {}) {
  const sale = {
    id: newId(),
    staffId: seller.user.staffId,
    taxRatePct: 8,
    discountType: "none",
    discountValue: 0,
    tipCents: 0,
    lines: lines.map((line) => ({ id: newId(), kind: "service", qty: 1, taxable: true, ...line })),
    ...fields,
  };
  await seller.change("sale.save", sale, at);
  const amountCents = saleTotals(sale).totalCents;
  await seller.change(
    "payment.record",
    { id: newId(), saleId: sale.id, method: "cash", amountCents, status: "succeeded" },
    at,
  );
  return sale;
}
