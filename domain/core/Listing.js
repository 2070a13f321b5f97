import { inSequence } from "./order.js";

const FAR_FUTURE = 9e12;

/** A rank that puts the latest instant first, and a missing one last. */
export const latestFirst = (instant) => String(FAR_FUTURE - (instant ? Date.parse(instant) : 0));

const byRank = (a, b) => inSequence(a.rank, b.rank);

function insertInOrder(entries, entry) {
  let [low, high] = [0, entries.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (entry.rank < entries[middle].rank) high = middle;
    else low = middle + 1;
  }
  entries.splice(low, 0, entry);
}

/**
 * A kind's records in order, to be searched as one types. It holds those that `includes` picks, in the
 * order of their `rankOf` text, and finds them by their `textOf`, which is one line.
 *
 * Each part of the records is sorted once and joined into one text, which the engine searches far
 * faster than a loop could on a phone. A change redoes only its part.
 */
export class Listing {
  #pages = new WeakMap();

  constructor({ kind, includes, rankOf, textOf }) {
    Object.assign(this, { kind, includes, rankOf, textOf });
  }

  pageOf(records) {
    if (!this.#pages.has(records)) {
      const entries = records
        .filter(this.includes)
        .map((record) => ({ record, rank: `${this.rankOf(record)}\t${record.id}`, line: this.textOf(record) }))
        .sort(byRank);
      const page = { text: "", entryEndingAt: new Map() };
      for (const entry of entries) {
        page.text += `${entry.line}\n`;
        page.entryEndingAt.set(page.text.length - 1, entry);
      }
      this.#pages.set(records, page);
    }
    return this.#pages.get(records);
  }

  matches(record, words) {
    return this.includes(record) && words.every((word) => this.textOf(record).includes(word));
  }

  *count(db) {
    return (yield* db.parts(this.kind)).reduce((total, part) => total + this.pageOf(part).entryEndingAt.size, 0);
  }

  /** The first `limit` records whose text holds every one of `words`. */
  *first(db, words, limit) {
    const [longest = "", ...others] = [...words].sort((a, b) => b.length - a.length);
    const found = [];
    for (const part of yield* db.parts(this.kind)) {
      const { text, entryEndingAt } = this.pageOf(part);
      let at = text.indexOf(longest);
      while (at >= 0 && at < text.length) {
        const end = text.indexOf("\n", at);
        const entry = entryEndingAt.get(end);
        if (found.length === limit && entry.rank >= found[limit - 1].rank) break;
        if (others.every((word) => entry.line.includes(word))) insertInOrder(found, entry);
        if (found.length > limit) found.pop();
        at = text.indexOf(longest, end + 1);
      }
    }
    return found.map(({ record }) => record);
  }
}
