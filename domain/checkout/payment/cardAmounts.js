import { withoutExtras } from "../sale/readerExtras.js";

/** What to ask of a card: the amount in a screen's address, when it is a sound one, and never more than is due. */
export function amountForCard(wanted, dueCents) {
  const cents = Number(wanted);
  return Number.isInteger(cents) && cents > 0 ? Math.min(cents, dueCents) : dueCents;
}

/**
 * The `amountCents` that a card is charged, and the `balance` to show with it. Practice spends no credit,
 * so a practice card that was to settle the sale pays the credit's part too.
 */
export function cardCharge(details, askedCents, isPractice) {
  if (!isPractice || !details.credit?.cents) return { amountCents: askedCents, balance: details };
  const dueCents = details.dueCents + details.credit.cents;
  return {
    amountCents: askedCents === details.dueCents ? dueCents : askedCents,
    balance: { ...details, credit: null, dueCents },
  };
}

/** How an approval differs from the amount asked, apart from a tip or surcharge. */
export function compareApproval(askedCents, approval) {
  const difference = withoutExtras(approval) - askedCents;
  return { isAsAsked: difference === 0, isPartial: difference < 0, extraCents: Math.max(0, difference) };
}
