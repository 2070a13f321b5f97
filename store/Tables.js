import { kinds } from "../domain/core/kinds.js";
import { answers } from "../domain/core/RecordReader.js";
import { DAY } from "../domain/time/units.js";

const BY_DAY = Symbol("by day");

/** Android caps a stored row at about 2 MB, and an edit should rewrite little. */
export const shardOf = (kind, id) => (kinds[kind].large ? `${kind}/${id.slice(-2).toLowerCase()}` : `${kind}/all`);

/** One kind's records in memory. A stored shard is unpacked, and an index built, when first asked for. */
class Table {
  version = 0;
  /** By shard name, a function that gives the shard's records. */
  packed = new Map();
  #records = new Map();
  #indexes = new Map();
  #list = null;

  constructor(kind) {
    this.name = kind;
    this.kind = kinds[kind];
  }

  unpack(shard) {
    const read = this.packed.get(shard);
    this.packed.delete(shard);
    for (const record of read?.() ?? []) this.#records.set(record.id, record);
  }

  get(id) {
    if (this.packed.size) this.unpack(shardOf(this.name, id));
    return this.#records.get(id);
  }

  get records() {
    for (const shard of this.packed.keys()) this.unpack(shard);
    return this.#records;
  }

  set(id, record) {
    const previous = this.get(id);
    if (record) this.#records.set(id, record);
    else this.#records.delete(id);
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
    if (lookup.op === "get") return table.get(lookup.id) ?? null;
    if (lookup.op === "find") return table.find(lookup.key, lookup.value);
    return lookup.op === "all" ? table.all() : table.during(lookup);
  };

  /** Lays a change's writes on top, remembering the confirmed records beneath. */
  cover(writes) {
    for (const { kind, id, after } of writes) {
      const key = `${kind}/${id}`;
      if (!this.#covered.has(key)) this.#covered.set(key, { kind, id, record: this.of(kind).get(id) });
      this.of(kind).set(id, after);
    }
  }

  /** Takes every unsent change off again. */
  uncover() {
    for (const { kind, id, record } of this.#covered.values()) this.of(kind).set(id, record);
    this.#covered.clear();
  }

  /** Unpacks a few shards ahead of need. Gives false when none are left. */
  unpackSome(count) {
    const table = [...this.#tables.values()].find(({ packed }) => packed.size);
    for (const shard of [...(table?.packed.keys() ?? [])].slice(0, count)) table.unpack(shard);
    return Boolean(table);
  }

  confirmed(kind, id) {
    const covered = this.#covered.get(`${kind}/${id}`);
    return covered ? covered.record : this.of(kind).get(id);
  }
}
