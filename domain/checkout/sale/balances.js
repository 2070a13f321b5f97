/**
 * Adds `by` to a balance, which is null when its holder is missing, and gives `{ leftCents, overspentCents }`.
 * After a restore, spending may come back before what it spent, or find that spent again. The excess waits
 * as a debt, so no balance is below 0.
 */
export function* moveBalance(ctx, holderId, balanceCents, by) {
  const debt = yield* ctx.get("giftDebts", holderId);
  const net = (balanceCents ?? 0) - (debt?.cents ?? 0) + by;
  const leftCents = balanceCents === null ? 0 : Math.max(0, net);
  if (debt || net !== leftCents) ctx.put("giftDebts", { id: holderId, cents: leftCents - net });
  return { leftCents, overspentCents: leftCents - net };
}
