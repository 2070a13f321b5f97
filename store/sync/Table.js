import { kinds } from "../../domain/core/kinds.js";
import { isDuring } from "../../domain/core/RecordReader.js";
import { DAY } from "../../domain/time/units.js";

const BY_DAY = Symbol("by day");

/** Android caps a stored row at about 2 MB, and an edit should rewrite little. */
export const shardOf = (kind, id) => (kinds[kind].large ? `${kind}/${id.slice(-2).toLowerCase()}` : `${kind}/all`);

/** Some of a kind's records. `unpack` gives the stored ones, and is called when they are first needed. */
class Shard {
  #records = null;
  #list = null;

  constructor(unpack = () => []) {
    this.unpack = unpack;
  }

  get records() {
    return (this.#records ??= new Map(this.unpack().map((record) => [record.id, record])));
  }

  /** The same array until a record changes. */
  get list() {
    return (this.#list ??= [...this.records.values()]);
  }

  set(id, record) {
    if (record) this.records.set(id, record);
    else this.records.delete(id);
    this.#list = null;
  }
}

/** One kind's records in memory. An index is built when first asked for. */
export class Table {
  version = 0;
  shards = new Map();
  #indexes = new Map();
  #spans = new WeakMap();
  #list = null;

  constructor(kind) {
    this.name = kind;
    this.kind = kinds[kind];
  }

  addStored(shard, unpack) {
    this.shards.set(shard, new Shard(unpack));
  }

  get(id) {
    return this.shards.get(shardOf(this.name, id))?.records.get(id);
  }

  set(id, record) {
    const previous = this.get(id);
    const shard = shardOf(this.name, id);
    if (!this.shards.has(shard)) this.shards.set(shard, new Shard());
    this.shards.get(shard).set(id, record);
    for (const [name, index] of this.#indexes) {
      if (previous) index.get(this.#keyOf(name, previous))?.delete(id);
      if (record) this.#addTo(index, name, record);
    }
    this.#list = null;
    this.version += 1;
  }

  parts() {
    return [...this.shards.values()].map(({ list }) => list);
  }

  all() {
    return (this.#list ??= [].concat(...this.parts()));
  }

  find(name, value) {
    if (!this.#indexes.has(name)) {
      const index = new Map();
      for (const record of this.all()) this.#addTo(index, name, record);
      this.#indexes.set(name, index);
    }
    return [...(this.#indexes.get(name).get(value)?.values() ?? [])];
  }

  during(lookup) {
    const firstDay = Math.floor((lookup.from - this.kind.longest) / DAY);
    const days = Math.floor(lookup.to / DAY) - firstDay + 1;
    const nearby =
      days < this.all().length
        ? Array.from({ length: days }, (_, offset) => this.find(BY_DAY, firstDay + offset)).flat()
        : this.all();
    return nearby.filter((record) => isDuring(lookup, this.#spanOf(record)));
  }

  /** Remembered, since reading the dates is most of a look-up's cost and a record never changes. */
  #spanOf(record) {
    if (!this.#spans.has(record)) this.#spans.set(record, this.kind.span(record));
    return this.#spans.get(record);
  }

  #keyOf(name, record) {
    if (name !== BY_DAY) return this.kind.keys[name](record);
    const span = this.#spanOf(record);
    return span && Math.floor(span[0] / DAY);
  }

  #addTo(index, name, record) {
    const key = this.#keyOf(name, record);
    if (key === null || key === undefined) return;
    if (!index.has(key)) index.set(key, new Map());
    index.get(key).set(record.id, record);
  }
}
