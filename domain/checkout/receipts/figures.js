import { issuerOf } from "../../business/pastDetails.js";
import { wentThrough } from "../../money/parts.js";
import { METHOD_NAMES } from "../payment/paymentInput.js";
import { taxesOf } from "../sale/totals.js";

// A row is `{ label, cents }`. The cart and every form of receipt list the same ones.

function taxTitle(business, sale) {
  const { taxName } = issuerOf(business, sale);
  return sale.pricesIncludeTax ? `Includes ${taxName ?? "tax"}` : (taxName ?? "Tax");
}

/** One row for each rate. `baseCents`, what it was charged on, is given where the other rows do not show that. */
function taxRows(business, sale, lines) {
  const taxes = taxesOf(sale, lines);
  return taxes.map(({ ratePct, netCents, taxCents }) => ({
    label: `${taxTitle(business, sale)} ${ratePct}%`,
    cents: taxCents,
    ...(netCents !== sale.subtotalCents - sale.discountCents - sale.couponCents && { baseCents: netCents }),
  }));
}

/** The same figures in a few short rows. */
export const briefRows = (business, sale) =>
  [
    { label: "Subtotal", cents: sale.subtotalCents, always: true },
    { label: "Discount", cents: -sale.discountCents - sale.couponCents },
    { label: taxTitle(business, sale), cents: sale.taxCents, always: true },
    { label: "Tip", cents: sale.tipCents },
    { label: "Surcharge", cents: sale.feeCents },
  ].flatMap(({ always, ...row }) => (always || row.cents ? row : []));

/** From the subtotal to the tips and any surcharge, for a sale and lines that have their totals. */
export function* figureRows(db, sale, lines) {
  const rows = [{ label: "Subtotal", cents: sale.subtotalCents }];
  if (sale.discountCents) {
    const label = sale.discountType === "percent" ? `Discount ${sale.discountValue}%` : "Discount";
    rows.push({ label, cents: -sale.discountCents });
  }
  if (sale.couponCents) rows.push({ label: `Coupon ${sale.coupon.code ?? ""}`.trim(), cents: -sale.couponCents });
  rows.push(...taxRows(yield* db.business(), sale, lines));

  // A staff member is not told their colleagues' shares.
  let unnamed = sale.tipCents;
  for (const { staffId, cents } of sale.tips) {
    const member = yield* db.get("staff", staffId);
    if (!member) continue;
    rows.push({ label: `Tip for ${member.name}`, cents });
    unnamed -= cents;
  }
  if (unnamed) rows.push({ label: "Tip", cents: unnamed });
  if (sale.feeCents) rows.push({ label: "Card surcharge", cents: sale.feeCents });
  return rows;
}

/** "Cash", "Check 1042" or "Visa ending 4242" */
export function paymentTitle({ method, brand, last4, checkNumber }) {
  if (last4) return `${brand || (method === "gift_card" ? "Gift card" : "Card")} ending ${last4}`;
  return checkNumber ? `${METHOD_NAMES[method]} ${checkNumber}` : METHOD_NAMES[method];
}

export const paymentRows = (payments) =>
  payments.filter(wentThrough).map((payment) => ({
    label: paymentTitle(payment) + (payment.practice ? " (practice)" : ""),
    cents: payment.amountCents,
  }));

/** Where one part of a refund goes: "in cash", "as credit" or "to Visa ending 4242". */
function wayBack({ payments }, { paymentId, method }) {
  const plain = { cash: "in cash", check: "by check", credit: "as credit" }[method];
  if (plain) return plain;
  const payment = payments.find(({ id }) => id === paymentId);
  return `to ${payment.last4 ? paymentTitle(payment) : "the card"}`;
}

const RETURN_STATES = {
  succeeded: "",
  due: ", not sent yet",
  pending: ", in progress",
  failed: ", declined and still owed",
};

/** The same, with how far a card's part has got. */
export const describeReturn = (details, part) => wayBack(details, part) + RETURN_STATES[part.status];
