import valid from "card-validator";

import { invalid } from "../domain/core/refusal.js";

/** Checks a typed card. What it gives goes to a CardReader and nowhere else. */
export function readTypedCard({ number, expiry, code }) {
  const digits = number.replace(/[\s-]/g, "");
  const { isValid, card } = valid.number(digits);
  if (!isValid) throw invalid("Check the card number.", "number");

  const date = valid.expirationDate(expiry);
  if (!date.isValid) throw invalid("Enter a date that has not passed, as MM/YY.", "expiry");
  if (!valid.cvv(code, card.code.size).isValid) throw invalid(`Enter its ${card.code.size} digits.`, "code");

  return { number: digits, month: date.month, year: date.year, code, brand: card.niceType, last4: digits.slice(-4) };
}
