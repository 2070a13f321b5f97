import { kinds } from "../domain/core/kinds.js";
import { parseOrNull } from "./parseOrNull.js";
import { shardOf } from "./Tables.js";

export const CACHE_FORMAT = 1;

const emptyPosition = { cursor: 0, epoch: null, complete: false, trimTo: null, settled: [] };

const kindOf = (shard) => shard.split("/")[0];

/**
 * The confirmed records on disk, in shards, with the `position` in the server's history that they
 * reflect. Shards and position are always written together.
 */
export class RecordCache {
  position = emptyPosition;
  #idsByShard = new Map();
  #lengths = {};
  #dirty = new Set();
  #writable = false;

  constructor(storage, prefix) {
    this.storage = storage;
    this.prefix = `${prefix}cache/`;
  }

  /**
   * Hands `tables` the shards, still packed. Gives false when the cache is damaged, and must be
   * cleared and fetched again; `onDamage` is for damage that shows only on unpacking.
   */
  async load(tables, keys, onDamage) {
    this.#writable = await this.storage.claim(this.prefix);
    const rows = await this.storage.getMany(keys.filter((key) => key.startsWith(this.prefix)));
    if (!rows.length) return true;
    const stored = new Map(rows.map(([key, value]) => [key.slice(this.prefix.length), value]));
    const { format, lengths, ...position } = parseOrNull(stored.get("position")) ?? {};
    if (format !== CACHE_FORMAT) return false;
    if (Object.entries(lengths).some(([shard, length]) => stored.get(shard)?.length !== length)) return false;

    for (const shard of Object.keys(lengths)) {
      tables.of(kindOf(shard)).packed.set(shard, () => {
        const records = parseOrNull(stored.get(shard));
        stored.delete(shard);
        if (!records) onDamage();
        this.#idsByShard.set(shard, new Set(records?.map(({ id }) => id)));
        return records;
      });
    }
    [this.position, this.#lengths] = [position, lengths];
    return true;
  }

  /** Puts a page from the server into `tables`, which must hold no unsent changes. */
  accept(tables, { records, removed }) {
    // A newer server may know kinds that this app does not.
    const known = (byKind) => Object.entries(byKind).filter(([kind]) => Object.hasOwn(kinds, kind));
    for (const [kind, list] of known(records)) {
      for (const record of list) this.#dirty.add(this.#place(tables, kind, record.id, record));
    }
    for (const [kind, ids] of known(removed)) {
      for (const id of ids) this.#dirty.add(this.#place(tables, kind, id, null));
    }
  }

  async save(tables) {
    if (!this.#writable) return;
    const shards = [...this.#dirty];
    const recordsIn = (shard) => [...this.#idsByShard.get(shard)].map((id) => tables.confirmed(kindOf(shard), id));
    const rows = shards.map((shard) => [shard, JSON.stringify(recordsIn(shard))]);
    for (const [shard, text] of rows) this.#lengths[shard] = text.length;
    rows.push(["position", JSON.stringify({ format: CACHE_FORMAT, lengths: this.#lengths, ...this.position })]);
    await this.storage.setMany(rows.map(([key, text]) => [this.prefix + key, text]));
    for (const shard of shards) this.#dirty.delete(shard);
  }

  async clear() {
    this.position = emptyPosition;
    this.#lengths = {};
    this.#idsByShard.clear();
    this.#dirty.clear();
    if (!this.#writable) return;
    await this.storage.removeMany((await this.storage.keys()).filter((key) => key.startsWith(this.prefix)));
  }

  #place(tables, kind, id, record) {
    tables.of(kind).set(id, record);
    const shard = shardOf(kind, id);
    if (!this.#idsByShard.has(shard)) this.#idsByShard.set(shard, new Set());
    this.#idsByShard.get(shard)[record ? "add" : "delete"](id);
    return shard;
  }
}
