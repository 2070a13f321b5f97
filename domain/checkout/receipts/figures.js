import { METHOD_NAMES } from "../payment/paymentInput.js";

// A row is `{ label, cents }`. The cart and every form of receipt list the same ones.

/** From the subtotal to the tips, for a sale that has its totals. */
export function* figureRows(db, sale) {
  const rows = [{ label: "Subtotal", cents: sale.subtotalCents }];
  if (sale.discountCents) {
    const label = sale.discountType === "percent" ? `Discount ${sale.discountValue}%` : "Discount";
    rows.push({ label, cents: -sale.discountCents });
  }
  if (sale.couponCents) rows.push({ label: `Coupon ${sale.coupon.code ?? ""}`.trim(), cents: -sale.couponCents });
  rows.push({ label: `Tax ${sale.taxRatePct}%`, cents: sale.taxCents });

  // A staff member is not told their colleagues' shares.
  let unnamed = sale.tipCents;
  for (const { staffId, cents } of sale.tips) {
    const member = yield* db.get("staff", staffId);
    if (!member) continue;
    rows.push({ label: `Tip for ${member.name}`, cents });
    unnamed -= cents;
  }
  return unnamed ? [...rows, { label: "Tip", cents: unnamed }] : rows;
}

/** "Cash", "Check 1042" or "Visa ending 4242" */
export function paymentTitle({ method, brand, last4, checkNumber }) {
  if (last4) return `${brand || (method === "gift_card" ? "Gift card" : "Card")} ending ${last4}`;
  return checkNumber ? `${METHOD_NAMES[method]} ${checkNumber}` : METHOD_NAMES[method];
}

export const paymentRows = (payments) =>
  payments
    .filter(({ status }) => status === "succeeded")
    .map((payment) => ({
      label: paymentTitle(payment) + (payment.practice ? " (practice)" : ""),
      cents: payment.amountCents,
    }));
