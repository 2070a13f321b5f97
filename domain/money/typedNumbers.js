import { withPlainDigits } from "../core/digits.js";
import { limits } from "../core/limits.js";
import { invalid } from "../core/refusal.js";
import { amountText, decimalsOf, symbolOf } from "./currency.js";

const GROUPED = /^[1-9]\d{0,2}(?:([., '’])\d{2,3}(?:\1\d{2,3})*)$/;
const isGrouped = (digits) => GROUPED.test(digits) && /\D\d{3}$/.test(digits);

const ARABIC_POINT = "\u066b";
const plain = (input) => withPlainDigits(input.normalize("NFKC")).replace(ARABIC_POINT, ".");

/** Splits a typed number into whole and fraction digits, or gives null when it is unclear. */
function splitNumber(typed, decimals) {
  if (/^\d+$/.test(typed)) return [typed, ""];
  // "1,234" is a thousand and more, unless the currency has three decimals; "1.234" could be either.
  const lone = typed.match(/^[1-9]\d{0,2}([.,])\d{3}$/)?.[1];
  if (lone === "," && decimals === 3) return null;
  if (lone !== "." && isGrouped(typed)) return [typed.replace(/\D/g, ""), ""];

  const [, whole, mark, fraction] = typed.match(/^(.*)([.,])(\d*)$/) ?? [];
  if (!mark || !(whole || fraction) || whole.includes(mark) || (lone && decimals < 3)) return null;
  if (!/^\d*$/.test(whole) && !isGrouped(whole)) return null;
  const significant = fraction.replace(/0+$/, "");
  return significant.length > decimals ? null : [whole.replace(/\D/g, ""), significant];
}

/** Minor units from "12", "12.5", "12,50" or "$1,234.50". Anything unclear is refused. */
export function parseAmount(input, currency) {
  const decimals = decimalsOf(currency);
  const typed = plain(input)
    .toUpperCase()
    .replace(currency, "")
    .trim()
    .replace(symbolOf(currency).toUpperCase(), "")
    .replace(/^[$€£¥₹]|[$€£¥₹]$/, "")
    .trim();
  if (/^[-−]/.test(typed)) throw invalid("An amount cannot be negative.");
  const parts = splitNumber(typed, decimals);
  if (!parts) throw invalid(`Enter an amount such as ${amountText(1250, currency)}.`);
  const cents = Number(parts[0] + parts[1].padEnd(decimals, "0"));
  if (cents > limits.amountCents) throw invalid("That amount is too large.");
  return cents;
}

/** A number from "8.875", "8,875" or "10 %". */
export function parsePercent(input) {
  const typed = plain(input).replace("%", "").replace(",", ".").trim();
  if (!/^(\d+\.?\d*|\.\d+)$/.test(typed)) throw invalid("Enter a percentage such as 8.5.");
  if (Number(typed) > 100) throw invalid("A percentage must be between 0 and 100.");
  return Number(typed);
}

export function parseWholeNumber(input) {
  const typed = plain(input).trim().replace("−", "-");
  if (!/^[-+]?(\d+|\d{1,3}(,\d{3})+)$/.test(typed)) throw invalid("Enter a whole number, such as 30.");
  return Number(typed.replaceAll(",", ""));
}
