import { takeCash } from "../sale/totals.js";
import { invalid } from "../../core/refusal.js";
import { soFar } from "../../core/soFar.js";
import { percentOf, spread, sum } from "../../money/arithmetic.js";
import { decimalsOf, formatMoney } from "../../money/currency.js";
import { parseAmount } from "../../money/typedNumbers.js";

const inUnitsOf = (currency, amounts) => amounts.map((cents) => (decimalsOf(currency) === 3 ? cents * 10 : cents));

export const giftAmounts = (currency) => inUnitsOf(currency, [2500, 5000, 7500, 10_000]);

const notesOf = (currency) => inUnitsOf(currency, [500, 1000, 2000, 5000, 10_000]);

/** Up to three round amounts above what is due, as a client would hand them over. */
export function likelyCash(dueCents, currency) {
  const rounded = notesOf(currency).map((note) => (Math.floor(dueCents / note) + 1) * note);
  return [...new Set(rounded)].sort((a, b) => a - b).slice(0, 3);
}

/** Whether cash looks mistyped: many times what is due, with more change than a large note would need. */
export const isAbsurdCash = ({ amountCents, changeCents }, currency) =>
  changeCents >= notesOf(currency).at(-1) && changeCents >= 3 * amountCents;

/** The usual deposits on a price. */
export const depositChoices = (fullCents) =>
  [25, 50, 100].map((percent) => ({ percent, cents: percentOf(fullCents, percent) }));

/** The first person's share when two, three or four split what is due. */
export const evenShares = (dueCents) =>
  [2, 3, 4].map((ways) => ({ ways, cents: spread(dueCents, Array(ways).fill(1))[0] }));

export function parseAboveZero(typed, currency) {
  const cents = parseAmount(typed, currency);
  if (cents === 0) throw invalid("Enter an amount above 0.");
  return cents;
}

/** A payment that gives no change, so it cannot be more than is due. */
export function parsePart(typed, currency, dueCents) {
  const cents = parseAboveZero(typed, currency);
  if (cents > dueCents) throw invalid(`Only ${formatMoney(dueCents, currency)} is due.`);
  return cents;
}

/** What a gift card pays of what is due. */
export const giftCardPart = ({ balanceCents }, dueCents) => Math.min(balanceCents, dueCents);

/** The tip and its split, from each staff member's share by id. */
export function tipFromShares(shares) {
  const tipSplit = Object.entries(shares).map(([staffId, cents]) => ({ staffId, cents }));
  return { tip: { cents: sum(tipSplit, ({ cents }) => cents) }, tipSplit };
}

/** The change, or what is short, while cash is being typed. What cannot be read counts as none. */
export function cashOutcome(typed, currency, dueCents) {
  const cash = takeCash(dueCents, soFar(parseAmount, typed, currency) ?? 0);
  return { ...cash, shortCents: dueCents - cash.amountCents };
}
