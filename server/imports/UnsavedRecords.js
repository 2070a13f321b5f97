import { kinds } from "../../domain/core/kinds.js";
import { answers } from "../../domain/core/RecordReader.js";
import { dayNumberOf } from "../records/days.js";

const PAGE_BYTES = 2 ** 20;

const daysOf = ([from, to]) =>
  Array.from({ length: dayNumberOf(to) - dayNumberOf(from) + 1 }, (_, at) => dayNumberOf(from) + at);

/**
 * The records of one kind that a preview has written. They are lines of JSON in buffers, since the heap grows to
 * several times what it holds, and every request waits while it is swept.
 */
export class UnsavedRecords {
  #pages = [];
  #used = PAGE_BYTES;
  #places = new Map();
  /** For each key, and for "day", the ids by value. Most values have one, which is kept without a set. */
  #indexes = {};

  constructor(kind) {
    this.kind = kind;
  }

  has(id) {
    return this.#places.has(id);
  }

  get(id) {
    const place = this.#places.get(id);
    if (place === undefined) return null;
    const [page, start] = [this.#pages[Math.floor(place / PAGE_BYTES)], place % PAGE_BYTES];
    return JSON.parse(page.toString("utf8", start, page.indexOf("\n", start)));
  }

  put(record) {
    const line = `${JSON.stringify(record)}\n`;
    const size = Buffer.byteLength(line);
    if (this.#used + size > PAGE_BYTES) {
      this.#pages.push(Buffer.alloc(Math.max(size, PAGE_BYTES)));
      this.#used = 0;
    }
    this.#places.set(record.id, (this.#pages.length - 1) * PAGE_BYTES + this.#used);
    this.#used += this.#pages.at(-1).write(line, this.#used);

    const { keys = {}, span } = kinds[this.kind];
    for (const [key, keyOf] of Object.entries(keys)) if (keyOf(record)) this.#index(key, keyOf(record), record.id);
    for (const day of span ? daysOf(span(record)) : []) this.#index("day", day, record.id);
  }

  /** Those that answer an "all", a "find" or a "during". */
  matching(lookup) {
    const { op, key, value, from, to } = lookup;
    const ids =
      op === "all"
        ? this.#places.keys()
        : op === "find"
          ? this.#idsAt(key, value)
          : new Set(daysOf([from, to]).flatMap((day) => this.#idsAt("day", day)));
    return [...ids].map((id) => this.get(id)).filter((record) => answers(lookup, record));
  }

  #index(key, value, id) {
    const index = (this.#indexes[key] ??= new Map());
    const held = index.get(value) ?? id;
    index.set(value, held === id ? id : held instanceof Set ? held.add(id) : new Set([held, id]));
  }

  #idsAt(key, value) {
    const held = this.#indexes[key]?.get(value) ?? [];
    return typeof held === "string" ? [held] : [...held];
  }
}
