import { z } from "zod";

import { holdsCardNumber, maskCardNumbers } from "./cardNumbers.js";
import { limits } from "./limits.js";
import { invalid } from "./refusal.js";

/** Checks `input` against a schema, and refuses with the first fault and its field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalid(issue.message, issue.path.join(".") || undefined);
}

function describeIssue({ path, input }) {
  const subject = path?.length ? `"${path.join(".")}"` : "The request's data";
  return `${subject} is ${input === undefined ? "missing" : "not valid"}.`;
}

export const id = z.guid();

/** Text that is only looked up. What is stored is `optionalText`, `text` or `maskedText`. */
export const plainText = (label, max = limits.noteLength) =>
  z
    .string(`${label} must be text.`)
    .trim()
    .max(max, { error: `${label} can have at most ${max} characters.`, abort: true })
    .refine((value) => !value.includes("\0"), `${label} has a character that cannot be stored.`);

export const cardNumberFault = (label) => `${label} cannot hold a card's number. Its last four digits are enough.`;

export const optionalText = (label, max) =>
  plainText(label, max).refine((value) => !holdsCardNumber(value), cardNumberFault(label));

/** A barcode or a tax number has up to 14 digits, which may pass for a card's by chance. */
export const issuedNumber = (label, max) =>
  plainText(label, max).refine(
    (value) => value.replace(/\D/g, "").length <= 14 || !holdsCardNumber(value),
    cardNumberFault(label),
  );

/** For what comes with money that has moved, and so must land even with a card's number in it. */
export const maskedText = (label, max) => plainText(label, max).overwrite(maskCardNumbers);

export const text = (label, max = limits.nameLength) => optionalText(label, max).min(1, `${label} is required.`);

export const wholeNumber = (label, min, max) => {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

export const cents = (label) =>
  z
    .int(`${label} must be a whole number of the currency's smallest unit.`)
    .min(0, `${label} cannot be negative.`)
    .max(limits.amountCents, `${label} is too large.`);

export const percent = (label) => {
  const message = `${label} must be between 0 and 100.`;
  return z
    .number(message)
    .min(0, message)
    .max(100, message)
    .refine((value) => Number(value.toFixed(4)) === value, `${label} can have at most four decimals.`);
};

/** Refuses a year that is out of range, also one typed as 0002 or 20277, before it speaks of the format. */
function dateErrors(label, format) {
  const outOfRange = (value) => {
    const year = Number(/^([+-]?\d+)-\d\d-\d\d/.exec(typeof value === "string" ? value : "")?.[1]);
    return year < 1970 || year > 2199;
  };
  const error = ({ input }) => `${label} must be ${outOfRange(input) ? "between 1970 and 2199" : format}.`;
  return { error, inRange: z.refine((value) => !outOfRange(value), { error }) };
}

/** Any ISO 8601 instant, stored as UTC with milliseconds so that instants compare as text. */
export function instant(label) {
  const { error, inRange } = dateErrors(label, "a date and time, such as 2027-01-12T15:00:00Z");
  return z.iso
    .datetime({ offset: true, error })
    .check(inRange)
    .transform((value) => new Date(value).toISOString());
}

export function localDate(label) {
  const { error, inRange } = dateErrors(label, "a date, such as 2027-01-12");
  return z.iso.date({ error }).check(inRange);
}

export const email = z
  .string("Enter an email address.")
  .trim()
  .toLowerCase()
  .max(254, "That email address is too long.")
  .regex(z.regexes.html5Email, "Enter an email address, such as name@example.com.")
  .regex(/@.+\./, "Enter an email address, such as name@example.com.");

/** Lets a field be cleared with null or an empty string. */
export const clearable = (schema) =>
  z.preprocess((value) => (typeof value === "string" && !value.trim() ? null : value), schema.nullable());
