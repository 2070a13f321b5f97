import { hash } from "node:crypto";

import { v4 } from "uuid";

import { fold } from "../../domain/core/search.js";
import { pagesOf } from "../records/pagesOf.js";

/** What one import remembers from row to row. */
export class ImportRun {
  #idsByName = new Map();
  #repeats = new Map();
  /** The row that each record was added or found by. */
  rowOf = new Map();
  addedIds = new Set();
  /** The names of members and services that the business does not have, by their key. */
  unknown = new Map();
  /** Which of "staff" and "services" some row does not name. */
  unnamed = new Set();
  samples = [];

  /** `choices` are the request's `{ staffId, serviceId, matches }`. */
  constructor(business, choices) {
    Object.assign(this, { business, choices });
  }

  /** Records have no index by name, so an import reads the names once. */
  async learnNames(db, kinds) {
    for (const kind of kinds) {
      for await (const page of pagesOf(db, this.business.id, kind)) for (const record of page) this.learn(kind, record);
    }
  }

  learn(kind, { id, name }) {
    const key = `${kind} ${fold(name)}`;
    const ids = this.#idsByName.get(key) ?? [];
    // A few are enough to know that a name is shared.
    if (ids.length < 20 && !ids.includes(id)) this.#idsByName.set(key, [...ids, id]);
  }

  *named(db, kind, name) {
    const records = [];
    for (const id of this.#idsByName.get(`${kind} ${fold(name)}`) ?? []) records.push(yield* db.get(kind, id));
    return records.filter(Boolean);
  }

  /** How many rows have now had this key. */
  countRepeat(key) {
    return this.#repeats.set(key, (this.#repeats.get(key) ?? 0) + 1).get(key);
  }

  /** A record's id follows from its row, so the same row finds it again, even after it is renamed, moved or merged. */
  idFor(kind, ...parts) {
    // No phone derives these, so they can use Node's own hash, which is much cheaper than `deriveId`.
    return v4({ random: hash("sha256", JSON.stringify([this.business.id, kind, parts]), "buffer") });
  }
}
