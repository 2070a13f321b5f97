import { ANY_ID } from "../../domain/core/ids.js";

const known = new WeakMap();

/** The ids of the records that a change names. */
export function idsIn(change) {
  if (!known.has(change)) known.set(change, JSON.stringify(change.data).match(ANY_ID) ?? []);
  return known.get(change);
}
