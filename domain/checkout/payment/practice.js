import { clash } from "../../core/refusal.js";
import { wentThrough } from "../../money/parts.js";

const counted = (payments) => payments.filter(wentThrough);

/** Any real money makes a sale real, so that its tax, tip and commission are counted. */
export const isPracticeSale = (payments) => counted(payments).every(({ practice }) => practice);

/** Objects to a payment that would put practice and real money in one sale. */
export function checkNotMixed(scrutiny, payments, { practice }) {
  if (counted(payments).every((other) => Boolean(other.practice) === Boolean(practice))) return;
  const message = practice
    ? "Real money has been taken for this sale, so the rest cannot be a practice payment."
    : "This sale has a practice payment, so it cannot take real money. Void it to start again.";
  scrutiny.object(clash("practice_mixed", message), "Part of it was a practice payment, which moved no money.");
}
