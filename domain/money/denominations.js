import { sum } from "./arithmetic.js";
import { decimalsOf } from "./currency.js";

// The notes and coins that a drawer is likely to hold, in minor units.
const KNOWN = {
  USD: [10000, 5000, 2000, 1000, 500, 200, 100, 25, 10, 5, 1],
  EUR: [20000, 10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1],
  GBP: [5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1],
  CAD: [10000, 5000, 2000, 1000, 500, 200, 100, 25, 10, 5],
  AUD: [10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5],
  NZD: [10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10],
  CHF: [20000, 10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5],
  JPY: [10000, 5000, 2000, 1000, 500, 100, 50, 10, 5, 1],
  KWD: [20000, 10000, 5000, 1000, 500, 250, 100, 50, 20, 10, 5],
};

const USUAL_STEPS = [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1];

/** Largest first. For a currency not listed they are the usual steps, so a count also needs room for other cash. */
export const denominationsOf = (currency) =>
  KNOWN[currency] ?? USUAL_STEPS.map((step) => step * 10 ** (decimalsOf(currency) || 2));

/** What a count comes to, from how many there are of each denomination, by its worth, and any `otherCents`. */
export const countedTotal = ({ otherCents, ...counts }) =>
  otherCents + sum(Object.entries(counts), ([cents, count]) => Number(cents) * count);
