import { invalid } from "../../core/refusal.js";
import { fractionOf, percentOf, percentWithin, spread, sum } from "../../money/arithmetic.js";
import { sumOfAmounts, wentThrough } from "../../money/parts.js";

const TIP_PERCENTS = [15, 18, 20];

const isService = (line) => line.kind === "service";

/** Gift cards and deposits are money held for later: never taxed, and never revenue. */
export const isPrepaid = ({ kind }) => kind === "giftcard" || kind === "deposit";

/** The rate that a line is taxed at, or null when it is not taxed. */
export const taxRateOf = (sale, line) =>
  isPrepaid(line) || line.taxable === false ? null : (line.taxRatePct ?? sale.taxRatePct);

/** A line's price before discounts. A package session costs nothing. */
export const lineValue = (line) => (line.clientPackageId ? 0 : line.qty * line.unitCents);

const discountableValue = (line) => (line.kind === "deposit" ? 0 : lineValue(line));

/** What one of the `sessions` that a package line buys is worth: its share of what was paid, without tax. */
export const sessionWorth = ({ netCents }, sessions) => fractionOf(netCents, 1, sessions);

/** What a line's package sessions count as for tips and commission. */
export const sessionValue = (line) => (line.clientPackageId ? line.qty * (line.sessionCents ?? 0) : 0);

const workValue = (line) => lineValue(line) + sessionValue(line);

const amountOff = (cents, type, value) => {
  if (type === "percent") return percentOf(cents, value);
  return type === "amount" ? value : 0;
};

/** Sums `valueOf` over the service lines of each staff member, in the order that they first appear. */
function serviceValueByStaff(lines, saleStaffId, valueOf) {
  const values = new Map();
  for (const line of lines.filter(isService)) {
    const staffId = line.staffId ?? saleStaffId;
    values.set(staffId, (values.get(staffId) ?? 0) + valueOf(line));
  }
  return values;
}

export function shareTip({ lines, staffId, tipCents = 0, tipSplit }) {
  if (tipSplit) return tipSplit.filter(({ cents }) => cents > 0);
  const values = serviceValueByStaff(lines, staffId, workValue);
  if (!values.size) values.set(staffId, 1);
  const shares = spread(tipCents, [...values.values()]);
  return [...values.keys()]
    .map((member, index) => ({ staffId: member, cents: shares[index] }))
    .filter(({ cents }) => cents > 0);
}

function ratesOf(sale, lines) {
  const rates = new Set(lines.map((line) => taxRateOf(sale, line)));
  return [...rates].filter((rate) => rate !== null).sort((a, b) => b - a);
}

/** Each line's tax. It is rounded once for each rate, then spread over that rate's lines. */
function taxLines(sale, charges) {
  const taxOn = sale.pricesIncludeTax ? percentWithin : percentOf;
  const byRate = ratesOf(sale, sale.lines).map((rate) => {
    const taxed = charges.map((cents, index) => (taxRateOf(sale, sale.lines[index]) === rate ? cents : 0));
    return spread(taxOn(sum(taxed), rate), taxed);
  });
  return charges.map((_, index) => sum(byRate, (shares) => shares[index]));
}

/** `{ ratePct, netCents, taxCents }` for each rate, highest first, from lines that have their figures. */
export const taxesOf = (sale, lines) =>
  ratesOf(sale, lines).map((ratePct) => {
    const taxed = lines.filter((line) => taxRateOf(sale, line) === ratePct);
    return { ratePct, netCents: sum(taxed, (line) => line.netCents), taxCents: sum(taxed, (line) => line.taxCents) };
  });

/**
 * Every figure of a sale, from the data of `sale.save`. `lines` come back in order with their
 * `netCents` (after discount and coupon, and always without tax) and `taxCents`. A discount above
 * the subtotal is cut to it, so that a cart can always be drawn; `checkFigures` is what refuses it.
 */
export function saleTotals(sale) {
  const { lines, discountType, discountValue, coupon, pricesIncludeTax, tipCents = 0 } = sale;
  const discountable = lines.map(discountableValue);
  const base = sum(discountable);
  const discountCents = Math.min(base, amountOff(base, discountType, discountValue));
  const remaining = base - discountCents;
  const couponCents = Math.min(remaining, amountOff(remaining, coupon?.type, coupon?.value));

  const reductions = spread(discountCents + couponCents, discountable);
  const charges = lines.map((line, index) => lineValue(line) - reductions[index]);
  const taxes = taxLines(sale, charges);
  const nets = pricesIncludeTax ? charges.map((cents, index) => cents - taxes[index]) : charges;

  const tipped = lines.some(isService) ? lines.filter(isService) : lines.filter((line) => !isPrepaid(line));
  return {
    subtotalCents: sum(lines, lineValue),
    discountCents,
    couponCents,
    taxCents: sum(taxes),
    tipCents,
    totalCents: sum(nets) + sum(taxes) + tipCents,
    lines: lines.map((line, index) => ({ ...line, netCents: nets[index], taxCents: taxes[index] })),
    tipBaseCents: sum(tipped, workValue),
    tips: shareTip(sale),
  };
}

/** The tip buttons, as `{ percent, cents }`. */
export const tipChoices = ({ tipBaseCents }) =>
  TIP_PERCENTS.map((percent) => ({ percent, cents: percentOf(tipBaseCents, percent) }));

/** Refuses a discount or a tip split that the sale's own figures rule out. */
export function checkFigures({ lines, discountType, discountValue, tipCents = 0, tipSplit }) {
  if (discountType === "percent" && discountValue > 100) {
    throw invalid("A percent discount must be between 0 and 100.", "discountValue");
  }
  if (discountType === "amount" && discountValue > sum(lines, discountableValue)) {
    throw invalid("The discount cannot be more than the subtotal.", "discountValue");
  }
  if (tipSplit && sum(tipSplit, ({ cents }) => cents) !== tipCents) {
    throw invalid("The shares of the tip must add up to the tip.", "tipSplit");
  }
}

/** What is still to pay on an open sale, from its payments. */
export function balanceOf(totalCents, payments) {
  const succeeded = payments.filter(wentThrough);
  const paidCents = sumOfAmounts(succeeded);
  const pending = payments.find(({ status }) => status === "pending") ?? null;
  return {
    paidCents,
    dueCents: Math.max(0, totalCents - paidCents),
    pending,
    frozen: Boolean(pending) || succeeded.length > 0,
  };
}

/** What is kept of the cash handed over, and what goes back. */
export function takeCash(dueCents, tenderedCents) {
  const amountCents = Math.min(dueCents, tenderedCents);
  return { amountCents, tenderedCents, changeCents: tenderedCents - amountCents };
}
