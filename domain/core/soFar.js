import { Refusal } from "./refusal.js";

/** What `parse` makes of half-typed text, or null while it is unclear. */
export function soFar(parse, ...args) {
  try {
    return parse(...args);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}
