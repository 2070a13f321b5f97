import { invalid } from "../../core/refusal.js";
import { percentOf, spread, sum } from "../../money/arithmetic.js";

const TIP_PERCENTS = [15, 18, 20];

const isService = (line) => line.kind === "service";

/** A line's price before discounts. A package session costs nothing. */
export const lineValue = (line) => (line.clientPackageId ? 0 : line.qty * line.unitCents);

/** What a line's package sessions count as for tips and commission. */
const sessionValue = (line) => (line.clientPackageId ? line.qty * (line.sessionCents ?? 0) : 0);

const workValue = (line) => lineValue(line) + sessionValue(line);

const amountOff = (cents, type, value) => {
  if (type === "percent") return percentOf(cents, value);
  return type === "amount" ? value : 0;
};

/** Sums `valueOf` over the service lines of each staff member, in the order that they first appear. */
export function serviceValueByStaff(lines, saleStaffId, valueOf) {
  const values = new Map();
  for (const line of lines.filter(isService)) {
    const staffId = line.staffId ?? saleStaffId;
    values.set(staffId, (values.get(staffId) ?? 0) + valueOf(line));
  }
  return values;
}

function shareTip({ lines, staffId, tipCents = 0, tipSplit }) {
  if (tipSplit) return tipSplit.filter(({ cents }) => cents > 0);
  const values = serviceValueByStaff(lines, staffId, workValue);
  if (!values.size) values.set(staffId, 1);
  const shares = spread(tipCents, [...values.values()]);
  return [...values.keys()]
    .map((member, index) => ({ staffId: member, cents: shares[index] }))
    .filter(({ cents }) => cents > 0);
}

/**
 * Every figure of a sale, from the data of `sale.save`. `lines` come back in order with their
 * `netCents` (after discount and coupon) and `taxCents`. A discount above the subtotal is cut to
 * it, so that a cart can always be drawn; `checkFigures` is what refuses it.
 */
export function saleTotals(sale) {
  const { lines, discountType, discountValue, coupon, taxRatePct, tipCents = 0 } = sale;
  const values = lines.map(lineValue);
  const subtotalCents = sum(values);
  const discountCents = Math.min(subtotalCents, amountOff(subtotalCents, discountType, discountValue));
  const remaining = subtotalCents - discountCents;
  const couponCents = Math.min(remaining, amountOff(remaining, coupon?.type, coupon?.value));

  const reductions = spread(discountCents + couponCents, values);
  const nets = values.map((value, index) => value - reductions[index]);
  const taxableNets = nets.map((net, index) =>
    lines[index].kind === "giftcard" || lines[index].taxable === false ? 0 : net,
  );
  const taxCents = percentOf(sum(taxableNets), taxRatePct);
  const taxes = spread(taxCents, taxableNets);

  const tipped = lines.some(isService) ? lines.filter(isService) : lines.filter(({ kind }) => kind !== "giftcard");
  return {
    subtotalCents,
    discountCents,
    couponCents,
    taxCents,
    tipCents,
    totalCents: remaining - couponCents + taxCents + tipCents,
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
  if (discountType === "amount" && discountValue > sum(lines, lineValue)) {
    throw invalid("The discount cannot be more than the subtotal.", "discountValue");
  }
  if (tipSplit && sum(tipSplit, ({ cents }) => cents) !== tipCents) {
    throw invalid("The shares of the tip must add up to the tip.", "tipSplit");
  }
}

/** What each staff member earns commission on, from lines that have their `netCents`. */
export const commissionBases = (lines, saleStaffId) =>
  serviceValueByStaff(lines, saleStaffId, (line) => line.netCents + sessionValue(line));

/** What is still to pay on an open sale, from its payments. */
export function balanceOf(totalCents, payments) {
  const succeeded = payments.filter(({ status }) => status === "succeeded");
  const paidCents = sum(succeeded, ({ amountCents }) => amountCents);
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
