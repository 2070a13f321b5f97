import { fold } from "../core/search.js";

const LOOKS_LIKE_NUMBER = /^[\d\s()+./-]+$/;

// Records never change in place, so a folded name is good for as long as its record lives.
const foldedNames = new WeakMap();

function foldedName(client) {
  if (!foldedNames.has(client)) foldedNames.set(client, fold(client.name));
  return foldedNames.get(client);
}

function matcherFor(text) {
  const words = fold(text.replace(/[-\u2010-\u2015]/g, " "))
    .split(" ")
    .filter(Boolean);
  // A stored number has neither the 0 nor the 00 that people dial first.
  const digits = LOOKS_LIKE_NUMBER.test(text) && text.replace(/\D/g, "").replace(/^0{1,2}(?=\d)/, "");
  return (client) =>
    (digits && client.phone?.includes(digits)) || words.every((word) => foldedName(client).includes(word));
}

function comesBefore(a, b) {
  const [visitA, visitB] = [a.lastVisitAt ?? "", b.lastVisitAt ?? ""];
  return visitA === visitB ? foldedName(a) < foldedName(b) : visitA > visitB;
}

function insertInOrder(clients, client) {
  let [low, high] = [0, clients.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (comesBefore(client, clients[middle])) high = middle;
    else low = middle + 1;
  }
  clients.splice(low, 0, client);
}

/**
 * The first `limit` clients whose name or phone matches `text`, latest visit first. Empty text
 * matches everyone. It makes one pass and sorts only what it keeps.
 */
export function* searchClients(db, text = "", { limit = 50, archived = false } = {}) {
  const matches = matcherFor(text);
  const found = [];
  for (const client of yield* db.all("clients")) {
    if (Boolean(client.archived) !== archived) continue;
    if (found.length === limit && !comesBefore(client, found.at(-1))) continue;
    if (!matches(client)) continue;
    insertInOrder(found, client);
    if (found.length > limit) found.pop();
  }
  return found;
}
