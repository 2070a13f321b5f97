import { alphabetically, inSequence } from "../core/order.js";
import { fold, wordsOf } from "../core/search.js";
import { soFar } from "../core/soFar.js";
import { clientsReachedAt } from "./addresses.js";
import { isSameName, isShortFor } from "./names.js";
import { parsePhone } from "./phoneNumber.js";
import { searchClients } from "./search.js";

// A contact that more clients share is a stand-in, such as the salon's own number.
const LARGEST_FAMILY = 6;
const MOST_SUGGESTED = 3;

const shares = (field, a, b) => Boolean(a[field]) && a[field] === b[field];
const differs = (field, a, b) => Boolean(a[field] && b[field]) && a[field] !== b[field];
const namedAlike = (a, b) => isShortFor(a.name, b.name) || isShortFor(b.name, a.name);

/** Why two records may be one person, or null. */
export function likeness(a, b) {
  if (a.id === b.id || a.distinctFrom?.includes(b.id) || b.distinctFrom?.includes(a.id)) return null;
  const shared = ["phone", "email"].filter((field) => shares(field, a, b));
  const sameName = isSameName(a.name, b.name);
  if (!shared.length && (!sameName || differs("phone", a, b) || differs("email", a, b))) return null;
  return `Same ${[...(sameName ? ["name"] : []), ...shared].join(", ").replace(/, (?=\w+$)/, " and ")}`;
}

/** Puts first the record that is the better one to keep: in use, with sales, with the fuller name, and the older. */
export const keeperFirst = (a, b) =>
  Number(a.archived) - Number(b.archived) ||
  Number(b.hasSales) - Number(a.hasSales) ||
  wordsOf(b.name).length - wordsOf(a.name).length ||
  inSequence(a.createdAt, b.createdAt);

function groupsOf(clients, keyOf) {
  const groups = new Map();
  for (const client of clients) {
    const key = keyOf(client);
    if (groups.has(key)) groups.get(key).push(client);
    else if (key) groups.set(key, [client]);
  }
  return [...groups.values()].filter((group) => group.length > 1);
}

// A stored record never changes, and the list is worked out again after each merge.
const foldedNames = new WeakMap();
const nameKeyOf = (client) => foldedNames.get(client) ?? foldedNames.set(client, fold(client.name)).get(client);

/** The pairs that may be one person, as `{ id, clients, reason }`. Those who may just be relatives come last. */
export function* likelyDuplicates(db) {
  const clients = yield* db.all("clients");
  const families = ["phone", "email"]
    .flatMap((field) => groupsOf(clients, (client) => client[field]))
    .filter((group) => group.length <= LARGEST_FAMILY);
  const pairs = new Map();
  for (const group of [...families, ...groupsOf(clients, nameKeyOf)]) {
    for (const [index, client] of group.entries()) {
      for (const other of group.slice(index + 1, index + LARGEST_FAMILY)) {
        const [id, reason] = [[client.id, other.id].sort().join(), likeness(client, other)];
        if (reason)
          pairs.set(id, { id, reason, clients: [client, other].sort(keeperFirst), alike: namedAlike(client, other) });
      }
    }
  }
  return [...pairs.values()].sort((a, b) => b.alike - a.alike || alphabetically(a.clients[0].name, b.clients[0].name));
}

/** The client who shares a contact with this one and is likeliest to be the same person, as `{ other, reason }`. */
export function* possibleDuplicateOf(db, clientId) {
  const client = yield* db.get("clients", clientId);
  const reached = client ? yield* clientsReachedAt(db, client) : [];
  const others = reached.filter((other) => likeness(client, other));
  const other = others.find((one) => namedAlike(client, one)) ?? (reached.length <= LARGEST_FAMILY && others[0]);
  return other ? { other, reason: likeness(client, other) } : null;
}

/** The clients who already have the number, email or full name that is being typed into a form. */
export function* clientsLike(db, { name = "", phone = "", email = "" }) {
  const contact = { ...soFar(parsePhone, phone, yield* db.business()), email: email.trim().toLowerCase() };
  const named = wordsOf(name).length > 1 ? yield* searchClients(db, name) : [];
  const found = [...(yield* clientsReachedAt(db, contact)), ...named.filter((client) => isSameName(client.name, name))];
  return [...new Map(found.map((client) => [client.id, client])).values()].slice(0, MOST_SUGGESTED);
}
