import { latestFirst, Listing } from "../core/Listing.js";
import { fold, wordsOf } from "../core/search.js";
import { soFar } from "../core/soFar.js";
import { parsePhone } from "./phoneNumber.js";

const LOOKS_LIKE_NUMBER = /^[\d\s()+./-]+$/;
const LONGEST_LOCAL_NUMBER = 10;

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

/** A long number may start with another international prefix, or end in an extension. */
function* wholeNumberIn(db, text) {
  return digitsOf(text).length > LONGEST_LOCAL_NUMBER ? soFar(parsePhone, text, yield* db.business())?.phone : null;
}

/** The first `limit` clients whose name or phone matches `text`, latest visit first. Empty text matches everyone. */
export function* searchClients(db, text = "", { limit = 50, archived = false } = {}) {
  const typed = (yield* wholeNumberIn(db, text)) ?? text;
  const words = LOOKS_LIKE_NUMBER.test(typed) ? [digitsOf(typed)] : wordsOf(typed);
  return yield* clientListings[archived ? "archived" : "active"].first(db, words, limit);
}
