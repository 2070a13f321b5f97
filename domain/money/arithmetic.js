// Whole numbers only: 7.25% of 30.00 is 2.18, which floating point gets wrong.

export const sum = (items, valueOf = (item) => item) => items.reduce((total, item) => total + valueOf(item), 0);

/** A percentage, with up to four decimals, of an amount. Halves round up. */
export const percentOf = (cents, percent) =>
  Number((BigInt(cents) * BigInt(Math.round(percent * 10_000)) + 500_000n) / 1_000_000n);

/** The tax within an amount that includes it at this rate. Halves round up. */
export function percentWithin(cents, percent) {
  const rate = Math.round(percent * 10_000);
  return fractionOf(cents, rate, 1_000_000 + rate);
}

/**
 * Shares an amount out by weight. Each share is rounded down, and the leftover units go by largest
 * remainder, the earlier share first on a tie. With no weight at all, the shares are equal.
 */
export function spread(cents, weights) {
  const total = BigInt(sum(weights));
  if (total === 0n)
    return weights.length
      ? spread(
          cents,
          weights.map(() => 1),
        )
      : [];
  const exact = weights.map((weight) => BigInt(cents) * BigInt(weight));
  const shares = exact.map((value) => Number(value / total));
  const byRemainder = exact
    .map((value, index) => ({ index, remainder: value % total }))
    .sort((a, b) => Number(b.remainder - a.remainder) || a.index - b.index);
  for (const { index } of byRemainder.slice(0, cents - sum(shares))) shares[index] += 1;
  return shares;
}

/** An amount times `part` over `whole`. Halves round up. */
export const fractionOf = (cents, part, whole) =>
  Number((2n * BigInt(cents) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
