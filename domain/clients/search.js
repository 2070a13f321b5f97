import { latestFirst, Listing } from "../core/Listing.js";
import { fold, wordsOf } from "../core/search.js";

const LOOKS_LIKE_NUMBER = /^[\d\s()+./-]+$/;

const listingOf = (archived) =>
  new Listing({
    kind: "clients",
    includes: (client) => Boolean(client.archived) === archived,
    rankOf: (client) => `${latestFirst(client.lastVisitAt)} ${fold(client.name)}`,
    textOf: ({ name, phone }) => `${fold(name)} ${phone ?? ""}`,
  });

export const clientListings = { active: listingOf(false), archived: listingOf(true) };

// A stored number has neither the 0 nor the 00 that people dial first.
const digitsOf = (text) => text.replace(/\D/g, "").replace(/^0{1,2}(?=\d)/, "");

/** The first `limit` clients whose name or phone matches `text`, latest visit first. Empty text matches everyone. */
export function* searchClients(db, text = "", { limit = 50, archived = false } = {}) {
  const words = LOOKS_LIKE_NUMBER.test(text) ? [digitsOf(text)] : wordsOf(text);
  return yield* clientListings[archived ? "archived" : "active"].first(db, words, limit);
}
