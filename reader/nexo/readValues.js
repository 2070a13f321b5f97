import { maskCardNumbers } from "../../domain/core/cardNumbers.js";

/** A reader's text, on one line and of a bounded length. Anything else is undefined. */
export function textOf(value, longest = 100) {
  if (typeof value !== "string") return undefined;
  const line = value.replace(/[^!-\uffff]+/g, " ").trim();
  return line.slice(0, longest) || undefined;
}

/** The same for words that are shown or kept, even from a reader that fails to mask a card's number. */
export const wordsOf = (value, longest = 100) => textOf(maskCardNumbers(textOf(value, 2 * longest) ?? ""), longest);

export const listOf = (value) => [value].flat().filter(Boolean);

export const isOff = (flag) => flag === false || flag === "false";

/** Adyen packs several fields into one text, as a query string. */
export const fieldsOf = (value) => new URLSearchParams(textOf(value, 2000));
