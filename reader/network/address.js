import { withPlainDigits } from "../../domain/core/digits.js";
import { invalid } from "../../domain/core/refusal.js";
import { PRIVATE_RANGES } from "../../utils/privateRanges.js";

export const USUAL_PORT = 7777;
export const THIS_DEVICE = "127.0.0.1";
export const PRACTICE_TERMINAL = { poiId: "PRACTICE", software: "Chairside practice terminal" };

const HIGHEST_PORT = 65_535;
const LONGEST_ID = 60;

/**
 * `{ host, port }` from "192.168.1.40" or "192.168.001.040:7778". The link is not encrypted, so it must stay on the
 * local network. A name could lead anywhere, so only numbers are taken.
 */
export function parseAddress(typed) {
  const plain = withPlainDigits(typed.normalize("NFKC")).replace(/\s|^\s*tcp:\/\//gi, "");
  const [, numbers, port = USUAL_PORT] = plain.match(/^(\d{1,3}(?:[.,]\d{1,3}){3})(?::(\d+))?$/) ?? [];
  const parts = numbers?.split(/\D/).map(Number);
  if (!parts?.every((part) => part <= 255)) throw invalid("Enter the terminal's IP address, such as 192.168.1.40.");
  if (port < 1 || port > HIGHEST_PORT) throw invalid(`The port after the colon is from 1 to ${HIGHEST_PORT}.`);
  const host = parts.join(".");
  if (host !== THIS_DEVICE && !PRIVATE_RANGES.some((range) => range.test(host))) {
    throw invalid("That address is outside your own network. It should start with 192.168, 10, or 172.16 to 172.31.");
  }
  return { host, port: Number(port) };
}

export function parseTerminalId(typed) {
  const poiId = typed.trim();
  if (!/^[ -~]+$/.test(poiId)) throw invalid("Enter the terminal's ID, from its settings screen.");
  if (poiId.length > LONGEST_ID) throw invalid(`A terminal's ID has at most ${LONGEST_ID} characters.`);
  return poiId.toUpperCase() === PRACTICE_TERMINAL.poiId ? PRACTICE_TERMINAL.poiId : poiId;
}

/** A terminal as a reader to pair. Its id holds all that is needed to reach it again after a restart. */
export const terminalAt = ({ host, port }, poiId) => ({
  id: `tcp://${host}:${port}/${poiId}`,
  name: poiId === PRACTICE_TERMINAL.poiId ? "Practice terminal: no money moves" : `Terminal ${poiId}`,
});

/** `{ address, poiId }` from a terminal's reader id, or null for any other reader's. */
export function terminalOf(readerId) {
  const [, address, poiId] = readerId?.match(/^tcp:\/\/([^/]+)\/(.+)$/) ?? [];
  return address ? { address, poiId } : null;
}
