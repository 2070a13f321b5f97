import { countOf } from "../../core/words.js";
import { sumOfAmounts, wentThrough } from "../../money/parts.js";
import { isDeposit } from "../sale/deposits.js";
import { codeEnding } from "../sale/giftCards.js";
import { clientPackageIdOf } from "../sale/packages.js";
import { describeReturn, paymentRows } from "./figures.js";

export const changeOf = ({ tenderedCents, amountCents }) => (tenderedCents ?? amountCents) - amountCents;

/** Every movement of a sale's money, in and then out, as `{ label, value, note? }`. */
export function moneyRows(details, money) {
  const paid = details.payments.filter(wentThrough).map((payment) => ({
    label: paymentRows([payment])[0].label,
    value: money(payment.amountCents),
    note: changeOf(payment) ? `${money(payment.tenderedCents)} handed over, ${money(changeOf(payment))} change` : null,
  }));
  const returned = details.refunds.flatMap(({ kind, returns }) =>
    returns.map((part) => ({
      label: `${kind === "items" ? "Refund" : "Overpayment back"} ${describeReturn(details, part)}`,
      value: money(-part.amountCents),
    })),
  );
  const { overpaidCents } = details.sale;
  return [...paid, ...returned, ...(overpaidCents ? [{ label: "Overpaid", value: money(overpaidCents) }] : [])];
}

/** The reader's own lines for each card payment and refund that went through. */
export const slipsOf = ({ payments, refunds }) =>
  [...payments, ...refunds.flatMap(({ returns }) => returns)]
    .filter((part) => wentThrough(part) && part.slip?.length)
    .map(({ slip }) => slip);

/** How a paid sale stands, as `{ state, title, amount, detail? }`. Only money that has gone back counts as refunded. */
export function outcomeOf({ sale, lines, refunds }, money) {
  const parts = refunds.flatMap(({ kind, returns }) => (kind === "items" ? returns : []));
  const owed = parts.filter((part) => !wentThrough(part));
  const back = sumOfAmounts(parts.filter(wentThrough));
  const total = money(sale.totalCents);
  if (owed.length) {
    const title = owed.some(({ status }) => status === "failed") ? "Refund declined" : "Refund due";
    return {
      state: "owed",
      title,
      amount: money(sumOfAmounts(owed)),
      detail: `Not back on the card yet, of ${total} paid`,
    };
  }
  if (sale.status === "refunded" && back >= sale.totalCents)
    return { state: "refunded", title: "Refunded", amount: money(back) };
  if (!back) return { state: "paid", title: lines.every(isDeposit) ? "Deposit paid" : "Paid in full", amount: total };
  const kept = money(Math.max(0, sale.totalCents - back));
  return { state: "part", title: "Part refunded", amount: kept, detail: `${total} paid, ${money(back)} refunded` };
}

/**
 * What is left on each gift card, credit and package that a sale moved: as the sale left it, or after a
 * refund as it is now.
 */
export function* balanceRows(db, { sale, lines, payments, refunds }, money) {
  const rows = new Map();
  function* note(label, format, leftBySale, [kind, id, field]) {
    const left = refunds.length ? (yield* db.get(kind, id))?.[field] : leftBySale;
    if (left !== undefined) rows.set(id, { label, value: format(left) });
  }
  const giftCard = (id, ending, left) =>
    note(`Left on gift card ${ending}`, money, left, ["giftCards", id, "balanceCents"]);
  const credit = (left) => note("Credit left", money, left, ["clients", sale.clientId, "creditCents"]);
  function* sessions(id, left) {
    const held = yield* db.get("clientPackages", id);
    const format = (count) => countOf(count, "session");
    if (held) yield* note(`Left on ${held.name}`, format, left(held), ["clientPackages", id, "remaining"]);
  }

  for (const { method, giftCardId, last4, leftCents } of payments) {
    if (method === "gift_card") yield* giftCard(giftCardId, last4, leftCents);
    if (method === "credit") yield* credit(leftCents);
  }
  for (const line of lines) {
    if (line.topUp) yield* giftCard(line.refId, codeEnding(line.code), line.leftCents);
    if (isDeposit(line)) yield* credit(line.leftCents);
    if (line.kind === "package") yield* sessions(clientPackageIdOf(line), (held) => held.sessions);
  }
  for (const line of lines) if (line.clientPackageId) yield* sessions(line.clientPackageId, () => line.sessionsLeft);
  return [...rows.values()];
}
