import { limits } from "../../../domain/core/limits.js";

/** A row's notes, then `more` lines, then what could not be read. */
export function notesOf({ values, asides, warn }, more = []) {
  const text = [...(values.notes ?? []), ...more, ...asides].join("\n");
  if (text.length > limits.noteLength) warn(`The notes were cut to ${limits.noteLength} characters.`);
  return text.slice(0, limits.noteLength).toWellFormed().trim();
}
