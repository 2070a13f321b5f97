import valid from "card-validator";

import { ANY_ID } from "./ids.js";

// Ids and these are matched whole and passed over, since a stretch of their digits can pass for a card's.
const IBAN = /\b[A-Z]{2}\d\d ?[A-Z\d]{4}(?: ?\d{4}){2,}/;
const PHONE = /\+\d{8,15}\b|\b0\d{3}(?:[ -]\d{4}){2}(?![ -]?[1-9])/;
const DIGIT_RUN = new RegExp(`(${ANY_ID.source}|${IBAN.source}|${PHONE.source})|\\d+(?:[\\s.-]{1,3}\\d+)*`, "gi");
const AS_ON_A_CARD = /^(1[4569]|4,4,4,4(,3)?|4,4,4,3|4,6,[45])$/;
const MOST_GROUPS = 5;
// The library gives Maestro most numbers from 50 to 69, where shops number their own gift cards.
const MAESTRO = /^(5018|5020|5038|5893|6304|67)/;

function isCardNumber(groups, gaps) {
  const shape = groups.map(({ length }) => length).join();
  // "4123-4567 9123-4567" is two numbers.
  if (!AS_ON_A_CARD.test(shape) || new Set(gaps.map((gap) => gap.trim())).size > 1) return false;
  const digits = groups.join("");
  // Barcodes and tax numbers have 14 digits too, so only Diners Club's own range counts.
  if (shape === "14" && !digits.startsWith("36")) return false;
  const { isValid, card } = valid.number(digits, { luhnValidateUnionPay: true });
  return isValid && (card.type !== "maestro" || MAESTRO.test(digits));
}

function maskRun(run, passedOver) {
  if (passedOver || run.length < 14) return run;
  const pieces = run.split(/(\D+)/);
  for (let first = 0; first < pieces.length; first += 2) {
    const [groups, gaps] = [[], []];
    for (let last = first; last < pieces.length && groups.length < MOST_GROUPS; last += 2) {
      groups.push(pieces[last]);
      if (last > first) gaps.push(pieces[last - 1]);
      if (pieces[last].length < 3) break;
      if (!isCardNumber(groups, gaps)) continue;
      pieces.fill("", first, last)[last] = `•••• ${groups.join("").slice(-4)}`;
      first = last;
      break;
    }
  }
  return pieces.join("");
}

/** The text with each payment card's number cut to its last four digits. */
export const maskCardNumbers = (text) => text.replace(DIGIT_RUN, maskRun);

export const holdsCardNumber = (text) => maskCardNumbers(text) !== text;

/** Nobody typed a reference that comes with its reader's timestamp, and a reversal needs it whole. */
export const maskTypedReference = (outcome) =>
  outcome.processorRef && !outcome.reader?.timestamp
    ? { ...outcome, processorRef: maskCardNumbers(outcome.processorRef) }
    : outcome;

/** A record with them masked in all of its text. */
export const withoutCardNumbers = (record) =>
  JSON.parse(JSON.stringify(record), function (key, value) {
    if (key === "processorRef") return maskTypedReference(this).processorRef;
    return typeof value === "string" ? maskCardNumbers(value) : value;
  });
