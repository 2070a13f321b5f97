import { PRACTICE_READER } from "./createLocalReader.js";
import { PRACTICE_TERMINAL, terminalOf } from "./network/address.js";

/** How a reader is reached: "local", "network" or "bluetooth". */
export function linkKindOf(id) {
  if (id === PRACTICE_READER.id) return "local";
  return terminalOf(id) ? "network" : "bluetooth";
}

export const isPracticeReader = (id) => id === PRACTICE_READER.id || terminalOf(id)?.poiId === PRACTICE_TERMINAL.poiId;

const identityOf = (id) => terminalOf(id)?.poiId.toUpperCase() ?? id;

/** A terminal stays the same one when the router gives it another address. */
export const isSameReader = (one, other) => identityOf(one) === identityOf(other);
