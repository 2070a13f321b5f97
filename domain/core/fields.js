import { z } from "zod";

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

export const optionalText = (label, max = limits.noteLength) =>
  z
    .string(`${label} must be text.`)
    .trim()
    .max(max, `${label} can have at most ${max} characters.`)
    .refine((value) => !value.includes("\0"), `${label} has a character that cannot be stored.`);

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

const inSupportedYears = (value) => value >= "1970" && value < "2200";

/** Any ISO 8601 instant, stored as UTC with milliseconds so that instants compare as text. */
export const instant = (label) =>
  z.iso
    .datetime({ offset: true, error: `${label} must be a date and time, such as 2027-01-12T15:00:00Z.` })
    .refine(inSupportedYears, `${label} must be between 1970 and 2199.`)
    .transform((value) => new Date(value).toISOString());

export const localDate = (label) =>
  z.iso
    .date(`${label} must be a date, such as 2027-01-12.`)
    .refine(inSupportedYears, `${label} must be between 1970 and 2199.`);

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
