import { may } from "./capabilities.js";
import { answers, RecordReader } from "./RecordReader.js";
import { forbidden } from "./refusal.js";

/**
 * What a rule works with: reads that see its own writes, and writes held until it has finished.
 * `actor` is `{ userId, staffId, role, active }`; its role is a member's or, for what the
 * server does on its own or for a client, "system". `at` is when the change was made and `now`
 * when it is applied, both ISO instants.
 */
export class ChangeContext extends RecordReader {
  #writes = new Map();
  #seen = new Map();

  constructor({ businessId, actor, changeId, at, now, onServer, localMode }) {
    super(businessId);
    Object.assign(this, { actor, changeId, at, now, onServer, localMode });
  }

  may(capability) {
    return may(this.actor, capability);
  }

  require(capability, message) {
    if (!this.may(capability)) throw forbidden(message);
  }

  /** Each write as `{ kind, id, before, after }`; null stands for no record. */
  get writes() {
    return [...this.#writes.values()];
  }

  /** Stores a whole record. Read an existing one first, so that `before` is known. */
  put(kind, record) {
    // V8 is slow to add fields to an object that starts with a spread.
    const after = Object.assign({}, record, { businessId: this.businessId, updatedAt: this.#latest(record.updatedAt) });
    this.#write(kind, record.id, after);
    return after;
  }

  remove(kind, id) {
    this.#write(kind, id, null);
  }

  *get(kind, id) {
    const key = `${kind}/${id}`;
    if (this.#writes.has(key)) return this.#writes.get(key).after;
    if (!this.#seen.has(key)) this.#seen.set(key, yield* super.get(kind, id));
    return this.#seen.get(key);
  }

  *all(kind) {
    return this.#withWrites({ op: "all", kind }, yield* super.all(kind));
  }

  *find(kind, key, value) {
    if (!value) return [];
    return this.#withWrites({ op: "find", kind, key, value }, yield* super.find(kind, key, value));
  }

  *during(kind, from, to) {
    return this.#withWrites({ op: "during", kind, from, to }, yield* super.during(kind, from, to));
  }

  #latest(updatedAt) {
    return updatedAt > this.at ? updatedAt : this.at;
  }

  #write(kind, id, after) {
    const key = `${kind}/${id}`;
    this.#writes.set(key, { kind, id, before: this.#seen.get(key) ?? null, after });
  }

  #withWrites(lookup, stored) {
    const records = [];
    for (const record of stored) {
      const key = `${lookup.kind}/${record.id}`;
      this.#seen.set(key, record);
      if (!this.#writes.has(key)) records.push(record);
    }
    for (const { kind, after } of this.#writes.values()) {
      if (kind === lookup.kind && after && answers(lookup, after)) records.push(after);
    }
    return records;
  }
}
