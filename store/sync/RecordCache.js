import { kinds } from "../../domain/core/kinds.js";
import { parseOrNull } from "./parseOrNull.js";
import { cacheIndexFormat } from "./storedFormats.js";
import { shardOf } from "./Table.js";

// Few enough that a tap gets in between two reads.
const SHARDS_PER_READ = 128;

const SYNCED_KINDS = Object.keys(kinds).filter((kind) => !kinds[kind].serverOnly);

// `kinds` are those that the app knew while it moved the cursor.
const emptyPosition = { cursor: 0, epoch: null, complete: false, trimTo: null, settled: [], kinds: SYNCED_KINDS };

const kindOf = (shard) => shard.split("/")[0];

/**
 * The confirmed records on disk, in shards, with the `position` in the server's history that they
 * reflect. A shard has two places. It is written to the one not in use, and one write of the index
 * then switches to it, so a save that is cut short leaves the earlier cache whole.
 */
export class RecordCache {
  position = emptyPosition;
  #lengths = {};
  #inSpare = new Set();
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
    const { lengths, inSpare, ...position } = cacheIndexFormat.read(stored) ?? {};
    if (!lengths || !Object.keys(lengths).every((shard) => Object.hasOwn(kinds, kindOf(shard)))) return false;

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
    [this.position, this.#lengths, this.#inSpare] = [position, lengths, new Set(inSpare)];
    return true;
  }

  get isRead() {
    return this.#unread.size === 0;
  }

  /** The kinds that an older app passed over. */
  get skippedKinds() {
    return SYNCED_KINDS.filter((kind) => !this.position.kinds.includes(kind));
  }

  /** Reads the shards that `wanted(kind, shard)` picks, still packed. Gives false when one is damaged. */
  async read(wanted = () => true) {
    const shards = [...this.#unread].filter((shard) => wanted(kindOf(shard), shard));
    while (shards.length && this.#unread.size) {
      const batch = shards.splice(0, SHARDS_PER_READ);
      const rows = await this.storage.getMany(batch.map((shard) => this.#keyOf(shard)));
      const texts = new Map(rows);
      for (const shard of batch) this.#texts.set(shard, texts.get(this.#keyOf(shard)));
      if (batch.some((shard) => this.#texts.get(shard)?.length !== this.#lengths[shard])) return false;
      for (const shard of batch) this.#unread.delete(shard);
    }
    return true;
  }

  /** Puts a page from the server into `tables`, which must hold no unsent changes. */
  accept(tables, { records, removed }) {
    // A newer server may know kinds that this app does not. They are fetched after its upgrade.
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
    const [position, lengths, inSpare] = [this.position, { ...this.#lengths }, new Set(this.#inSpare)];
    const outdated = shards.filter((shard) => shard in lengths).map((shard) => this.#keyOf(shard));
    const rows = shards.map((shard) => {
      const text = JSON.stringify(tables.confirmedIn(kindOf(shard), shard));
      if (shard in lengths && !inSpare.delete(shard)) inSpare.add(shard);
      lengths[shard] = text.length;
      return [this.#keyOf(shard, inSpare), text];
    });
    const index = cacheIndexFormat.write({ ...position, lengths, inSpare: [...inSpare] });
    this.#dirty.clear();
    try {
      await this.storage.setMany(rows);
      await this.storage.setMany([[`${this.prefix}position`, index]]);
    } catch (error) {
      for (const shard of shards) this.#dirty.add(shard);
      throw error;
    }
    [this.#lengths, this.#inSpare] = [lengths, inSpare];
    await this.storage.removeMany(outdated);
  }

  async clear() {
    this.position = emptyPosition;
    this.#lengths = {};
    for (const held of [this.#unread, this.#texts, this.#dirty, this.#inSpare]) held.clear();
    if (!this.#writable) return;
    await this.storage.removeMany((await this.storage.keys()).filter((key) => key.startsWith(this.prefix)));
  }

  #keyOf(shard, inSpare = this.#inSpare) {
    return `${this.prefix}${shard}${inSpare.has(shard) ? "+" : ""}`;
  }
}
