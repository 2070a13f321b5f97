import { withoutExtras } from "../sale/readerExtras.js";

/** What to ask of a card: the amount in a screen's address, when it is a sound one, and never more than is due. */
export function amountForCard(wanted, dueCents) {
  const cents = Number(wanted);
  return Number.isInteger(cents) && cents > 0 ? Math.min(cents, dueCents) : dueCents;
}

/** How an approval differs from the amount asked, apart from a tip or surcharge. */
export function compareApproval(askedCents, approval) {
  const difference = withoutExtras(approval) - askedCents;
  return { isAsAsked: difference === 0, isPartial: difference < 0, extraCents: Math.max(0, difference) };
}
