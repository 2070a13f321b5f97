/** What to ask of a card: the amount in a screen's address, when it is a sound one, and never more than is due. */
export function amountForCard(wanted, dueCents) {
  const cents = Number(wanted);
  return Number.isInteger(cents) && cents > 0 ? Math.min(cents, dueCents) : dueCents;
}

/** How an approved amount differs from the one asked. */
export const compareApproval = (askedCents, approvedCents) => ({
  isPartial: approvedCents < askedCents,
  extraCents: Math.max(0, approvedCents - askedCents),
});
