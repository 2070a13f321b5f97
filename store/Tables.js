import { kinds } from "../domain/core/kinds.js";
import { answers } from "../domain/core/RecordReader.js";
import { DAY } from "../domain/time/units.js";

const BY_DAY = Symbol("by day");

/** One kind's records in memory. An index is built when it is first asked for. */
class Table {
  records = new Map();
  version = 0;
  #indexes = new Map();
  #list = null;

  constructor(kind) {
    this.kind = kinds[kind];
  }

  set(id, record) {
    const previous = this.records.get(id);
    if (record) this.records.set(id, record);
    else this.records.delete(id);
    for (const [name, index] of this.#indexes) {
      if (previous) index.get(this.#keyOf(name, previous))?.delete(id);
      if (record) this.#addTo(index, name, record);
    }
    this.#list = null;
    this.version += 1;
  }

  all() {
    return (this.#list ??= [...this.records.values()]);
  }

  find(name, value) {
    if (!this.#indexes.has(name)) {
      const index = new Map();
      for (const record of this.records.values()) this.#addTo(index, name, record);
      this.#indexes.set(name, index);
    }
    return [...(this.#indexes.get(name).get(value)?.values() ?? [])];
  }

  during(lookup) {
    const firstDay = Math.floor((lookup.from - this.kind.longest) / DAY);
    const days = Math.floor(lookup.to / DAY) - firstDay + 1;
    const nearby =
      days < this.records.size
        ? Array.from({ length: days }, (_, offset) => this.find(BY_DAY, firstDay + offset)).flat()
        : this.all();
    return nearby.filter((record) => answers(lookup, record));
  }

  #keyOf(name, record) {
    if (name !== BY_DAY) return this.kind.keys[name](record);
    const span = this.kind.span(record);
    return span && Math.floor(span[0] / DAY);
  }

  #addTo(index, name, record) {
    const key = this.#keyOf(name, record);
    if (key === null || key === undefined) return;
    if (!index.has(key)) index.set(key, new Map());
    index.get(key).set(record.id, record);
  }
}

/** The records that the phone shows: what the server has confirmed, with unsent changes laid on top. */
export class Tables {
  #tables = new Map();
  #covered = new Map();

  of(kind) {
    if (!this.#tables.has(kind)) this.#tables.set(kind, new Table(kind));
    return this.#tables.get(kind);
  }

  answer = (lookup) => {
    const table = this.of(lookup.kind);
    if (lookup.op === "get") return table.records.get(lookup.id) ?? null;
    if (lookup.op === "find") return table.find(lookup.key, lookup.value);
    return lookup.op === "all" ? table.all() : table.during(lookup);
  };

  /** Lays a change's writes on top, remembering the confirmed records beneath. */
  cover(writes) {
    for (const { kind, id, after } of writes) {
      const key = `${kind}/${id}`;
      if (!this.#covered.has(key)) this.#covered.set(key, { kind, id, record: this.of(kind).records.get(id) });
      this.of(kind).set(id, after);
    }
  }

  /** Takes every unsent change off again. */
  uncover() {
    for (const { kind, id, record } of this.#covered.values()) this.of(kind).set(id, record);
    this.#covered.clear();
  }

  confirmed(kind, id) {
    const covered = this.#covered.get(`${kind}/${id}`);
    return covered ? covered.record : this.of(kind).records.get(id);
  }
}
