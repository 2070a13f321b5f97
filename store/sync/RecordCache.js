import { kinds } from "../../domain/core/kinds.js";
import { parseOrNull } from "./parseOrNull.js";
import { shardOf } from "./Table.js";

const CACHE_FORMAT = 1;
// Few enough that a tap gets in between two reads.
const SHARDS_PER_READ = 128;

const emptyPosition = { cursor: 0, epoch: null, complete: false, trimTo: null, settled: [] };

const kindOf = (shard) => shard.split("/")[0];

/**
 * The confirmed records on disk, in shards, with the `position` in the server's history that they
 * reflect. Shards and position are always written together.
 */
export class RecordCache {
  position = emptyPosition;
  #lengths = {};
  #unread = new Set();
  #texts = new Map();
  #dirty = new Set();
  #writable = false;

  constructor(storage, prefix) {
    this.storage = storage;
    this.prefix = `${prefix}cache/`;
  }

  /**
   * Tells `tables` which shards there are, and reads none. Gives false when the cache is damaged, and
   * must be cleared and fetched again. `onDamage` is for damage that shows only on unpacking, and
   * `onUnread` is called, and must throw, when a shard is needed before it has been read.
   */
  async open(tables, keys, { onDamage, onUnread }) {
    this.#writable = await this.storage.claim(this.prefix);
    if (!keys.some((key) => key.startsWith(this.prefix))) return true;
    const [[, stored]] = await this.storage.getMany([`${this.prefix}position`]);
    const { format, lengths, ...position } = parseOrNull(stored) ?? {};
    if (format !== CACHE_FORMAT) return false;

    for (const shard of Object.keys(lengths)) {
      this.#unread.add(shard);
      tables.of(kindOf(shard)).addStored(shard, () => {
        if (this.#unread.has(shard)) onUnread();
        const records = parseOrNull(this.#texts.get(shard));
        this.#texts.delete(shard);
        if (!records) onDamage();
        return records ?? [];
      });
    }
    [this.position, this.#lengths] = [position, lengths];
    return true;
  }

  get isRead() {
    return this.#unread.size === 0;
  }

  /** Reads the shards that `wanted(kind, shard)` picks, still packed. Gives false when one is damaged. */
  async read(wanted = () => true) {
    const shards = [...this.#unread].filter((shard) => wanted(kindOf(shard), shard));
    while (shards.length && this.#unread.size) {
      const batch = shards.splice(0, SHARDS_PER_READ);
      const rows = await this.storage.getMany(batch.map((shard) => this.prefix + shard));
      for (const [key, text] of rows) this.#texts.set(key.slice(this.prefix.length), text);
      if (batch.some((shard) => this.#texts.get(shard)?.length !== this.#lengths[shard])) return false;
      for (const shard of batch) this.#unread.delete(shard);
    }
    return true;
  }

  /** Puts a page from the server into `tables`, which must hold no unsent changes. */
  accept(tables, { records, removed }) {
    // A newer server may know kinds that this app does not.
    const known = (byKind) => Object.entries(byKind).filter(([kind]) => Object.hasOwn(kinds, kind));
    const place = (kind, id, record) => {
      tables.of(kind).set(id, record);
      this.#dirty.add(shardOf(kind, id));
    };
    for (const [kind, list] of known(records)) for (const record of list) place(kind, record.id, record);
    for (const [kind, ids] of known(removed)) for (const id of ids) place(kind, id, null);
  }

  async save(tables) {
    if (!this.#writable) return;
    const shards = [...this.#dirty];
    const rows = shards.map((shard) => [shard, JSON.stringify(tables.confirmedIn(kindOf(shard), shard))]);
    for (const [shard, text] of rows) this.#lengths[shard] = text.length;
    rows.push(["position", JSON.stringify({ format: CACHE_FORMAT, lengths: this.#lengths, ...this.position })]);
    this.#dirty.clear();
    try {
      await this.storage.setMany(rows.map(([key, text]) => [this.prefix + key, text]));
    } catch (error) {
      for (const shard of shards) this.#dirty.add(shard);
      throw error;
    }
  }

  async clear() {
    this.position = emptyPosition;
    this.#lengths = {};
    for (const held of [this.#unread, this.#texts, this.#dirty]) held.clear();
    if (!this.#writable) return;
    await this.storage.removeMany((await this.storage.keys()).filter((key) => key.startsWith(this.prefix)));
  }
}
