import { clash, invalid, notFound } from "../../core/refusal.js";
import { fractionOf, sum } from "../../money/arithmetic.js";
import { sumOfAmounts, wentThrough } from "../../money/parts.js";
import { isCard } from "../payment/paymentInput.js";
import { clientPackageIdOf } from "../sale/packages.js";
import { sessionsIn } from "../sale/sessions.js";

// Stored value and cards go first, so that a refund does not turn them into cash.
const RETURN_ORDER = ["gift_card", "credit", "card_reader", "card_manual", "check", "cash"];

/** The ways that the owner can send money back, other than the way it came. */
export const OTHER_WAYS_BACK = ["cash", "check", "credit"];

const rankOf = (payment) => (payment.practice ? -1 : RETURN_ORDER.indexOf(payment.method));

/** The share of `cents` that falls to a line's first `count` units, when it is spread over all of them. */
const shareOfUnits = (cents, { qty }, count) => Math.floor(cents / qty) * count + Math.min(count, cents % qty);

/** How many of a line's units can still come back. A used-up gift card, deposit or package has none. */
export const refundableQty = (line) => (line.unused?.left === 0 ? 0 : line.qty - line.refundedQty);

export const canRefundTip = ({ tipCents, tipRefunded }) => tipCents > 0 && !tipRefunded;

export const canRefund = ({ sale, lines }) =>
  Boolean(sale.closedAt) && (canRefundTip(sale) || lines.some((line) => refundableQty(line) > 0));

/** What the next `qty` units of a line come to. A part-used gift card or package gives only what is left. */
export function planLine(line, { qty, damaged = false }) {
  const refundable = refundableQty(line);
  if (qty > refundable) {
    const why = line.refundedQty === line.qty ? "has already been refunded" : "has been used up";
    const message = refundable ? `Only ${refundable} of ${line.name} can be refunded.` : `${line.name} ${why}.`;
    throw clash("not_refundable", message);
  }
  const whole = line.unused ? line.unused.perUnit * qty : 1;
  const left = line.unused ? Math.min(line.unused.left, whole) : 1;
  const shareOf = (cents) => {
    const ofUnits = shareOfUnits(cents, line, line.refundedQty + qty) - shareOfUnits(cents, line, line.refundedQty);
    return fractionOf(ofUnits, left, whole);
  };
  const taxCents = shareOf(line.taxCents);
  const amountCents = shareOf(line.netCents + line.taxCents);
  return {
    lineId: line.id,
    name: line.name,
    qty,
    damaged,
    takenBack: line.unused ? left : 0,
    amountCents,
    taxCents,
    netCents: amountCents - taxCents,
  };
}

/** What a payment holds that no refund has taken. */
export function stillHeldBy({ refunds }, payment) {
  const returned = refunds.flatMap(({ returns }) => returns).filter(({ paymentId }) => paymentId === payment.id);
  return Math.max(0, payment.amountCents - sumOfAmounts(returned));
}

/**
 * Shares an amount over what the payments still hold. A card's share starts as "due", and turns
 * "pending", "succeeded" or "failed" through `refund.settle`. An overpayment goes back to the
 * latest payments, which are the ones that made it.
 */
export function planReturns(details, amountCents, { latestFirst = false } = {}) {
  const sources = details.payments.filter(wentThrough).sort((a, b) => b.turn - a.turn);
  if (!latestFirst) sources.sort((a, b) => rankOf(a) - rankOf(b));

  let left = amountCents;
  return sources.flatMap((payment) => {
    const share = Math.min(stillHeldBy(details, payment), left);
    if (share === 0) return [];
    left -= share;
    const { id: paymentId, method, practice } = payment;
    return [{ paymentId, method, practice, amountCents: share, status: isCard(payment) ? "due" : "succeeded" }];
  });
}

export function checkWayBack({ clientId }, method) {
  if (method === "credit" && !clientId) throw invalid("This sale has no client to hold the credit.", "method");
}

/** Plans each line against what the refund's other lines leave of the same package or credit. */
function planLines(details, asked) {
  const chosen = asked.map((request) => {
    const line = details.lines.find(({ id }) => id === request.lineId);
    if (!line) throw notFound("That line is not part of this sale.");
    return { ...request, line, clientPackageId: line.clientPackageId };
  });
  let sharedTaken = 0;
  return chosen.map(({ line, ...request }) => {
    if (!line.unused) return planLine(line, request);
    const { left, own = left } = line.unused;
    const sessionsBack = line.kind === "package" ? sessionsIn(chosen, clientPackageIdOf(line)) : 0;
    const unused = { ...line.unused, left: Math.max(own, left - sharedTaken) + sessionsBack };
    const planned = planLine({ ...line, unused }, request);
    if (line.kind === "deposit") sharedTaken += Math.max(0, planned.takenBack - own);
    return planned;
  });
}

/** A surcharge comes back in proportion to the rest, so all of it has when everything else has. */
function surchargeBack({ sale: { feeCents, totalCents }, refunds }, cents) {
  if (!feeCents) return 0;
  const whole = totalCents - feeCents;
  const back = cents + sum(refunds, (refund) => refund.netCents + refund.taxCents + refund.tipCents);
  const due = back >= whole ? feeCents : fractionOf(feeCents, back, whole);
  return Math.max(0, due - sum(refunds, (refund) => refund.feeCents ?? 0));
}

/** What a refund of these lines, and perhaps the tip, comes to and where it goes. `details` is from `saleDetails`. */
export function planRefund(details, { lines: asked, refundTip = false, method }) {
  const { sale } = details;
  if (!sale.closedAt) throw clash("not_paid", "Only a paid sale can be refunded.");
  if (refundTip && sale.tipRefunded) throw clash("not_refundable", "The tip has already been refunded.");
  const tipCents = refundTip ? sale.tipCents : 0;
  if (!asked.length && !tipCents) throw invalid("Choose what to refund.", "lines");

  const lines = planLines(details, asked);
  const taxCents = sum(lines, (line) => line.taxCents);
  const netCents = sum(lines, (line) => line.netCents);
  const feeCents = surchargeBack(details, netCents + taxCents + tipCents);
  const amountCents = netCents + taxCents + tipCents + feeCents;
  checkWayBack(sale, method);
  // A practice payment brought in no money, so none goes out for it.
  const returns = planReturns(details, amountCents).map((part) =>
    method && !part.practice ? { ...part, method, status: "succeeded" } : part,
  );
  return { lines, netCents, taxCents, tipCents, feeCents, amountCents, returns };
}

/** The card refunds that have not gone through, each with its `refundId` and its original `payment`. */
export const openCardReturns = ({ refunds, payments }) =>
  refunds.flatMap((refund) =>
    refund.returns
      .filter(({ status }) => status !== "succeeded")
      .map((part) => ({ ...part, refundId: refund.id, payment: payments.find(({ id }) => id === part.paymentId) })),
  );

/** Whether a reader can send one of `openCardReturns` back. A card from another terminal goes back on that one. */
export const returnsByReader = ({ method, practice }) => practice || method === "card_reader";
