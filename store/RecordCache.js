import { kinds } from "../domain/core/kinds.js";

export const CACHE_FORMAT = 1;

const emptyPosition = { cursor: 0, epoch: null, complete: false, trimTo: null, settled: [] };

// Android caps a stored row at about 2 MB, and an edit should rewrite little.
const shardOf = (kind, id) => (kinds[kind].large ? `${kind}/${id.slice(-2).toLowerCase()}` : `${kind}/all`);

/**
 * The confirmed records on disk, in shards, with the `position` in the server's history that they
 * reflect. Shards and position are always written together.
 */
export class RecordCache {
  position = emptyPosition;
  #idsByShard = new Map();
  #dirty = new Set();
  #writable = false;

  constructor(storage, prefix) {
    this.storage = storage;
    this.prefix = `${prefix}cache/`;
  }

  /** Fills `tables`. Gives false when the cache is damaged, and must be cleared and fetched again. */
  async load(tables, keys) {
    this.#writable = await this.storage.claim(this.prefix);
    const rows = await this.storage.getMany(keys.filter((key) => key.startsWith(this.prefix)));
    if (!rows.length) return true;
    try {
      const stored = new Map(rows.map(([key, value]) => [key.slice(this.prefix.length), JSON.parse(value)]));
      const { format, shards, ...position } = stored.get("position");
      if (format !== CACHE_FORMAT) return false;
      for (const shard of shards) {
        const [kind] = shard.split("/");
        for (const record of stored.get(shard)) this.#place(tables, kind, record.id, record);
      }
      this.position = position;
      return true;
    } catch {
      return false;
    }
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
    const rows = shards.map((shard) => {
      const [kind] = shard.split("/");
      return [shard, [...this.#idsByShard.get(shard)].map((id) => tables.confirmed(kind, id))];
    });
    rows.push(["position", { format: CACHE_FORMAT, shards: [...this.#idsByShard.keys()], ...this.position }]);
    await this.storage.setMany(rows.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]));
    for (const shard of shards) this.#dirty.delete(shard);
  }

  async clear() {
    this.position = emptyPosition;
    this.#idsByShard.clear();
    this.#dirty.clear();
    if (!this.#writable) return;
    await this.storage.removeMany((await this.storage.keys()).filter((key) => key.startsWith(this.prefix)));
  }

  #place(tables, kind, id, record) {
    const shard = shardOf(kind, id);
    if (!this.#idsByShard.has(shard)) this.#idsByShard.set(shard, new Set());
    this.#idsByShard.get(shard)[record ? "add" : "delete"](id);
    tables.of(kind).set(id, record);
    return shard;
  }
}
