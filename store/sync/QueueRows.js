import { queueRowFormat } from "./storedFormats.js";

const isEntry = (entry) =>
  typeof entry?.change?.id === "string" &&
  typeof entry.change.type === "string" &&
  Boolean(entry.change.data) &&
  Number.isFinite(entry.order) &&
  Array.isArray(entry.creates);

/**
 * The queue on disk. What one act queues, such as a sale and its payment, shares a row, since only
 * a row is written whole or not at all. Acts have rows of their own, so two browser tabs never clash.
 */
export class QueueRows {
  /** The rows that make no sense, as `{ key, text }`. They stay on disk until someone lets them go. */
  unreadable = [];
  #rowOf = new Map();

  constructor(storage, prefix, newId) {
    Object.assign(this, { storage, newId });
    this.prefix = `${prefix}queue/`;
  }

  async load(keys) {
    const entries = [];
    for (const [key, text] of await this.storage.getMany(keys.filter((name) => name.startsWith(this.prefix)))) {
      // Another tab may have removed the row since the keys were listed.
      if (text === null) continue;
      const held = queueRowFormat.read(text)?.entries;
      if (held?.every?.(isEntry)) entries.push(...this.#note({ key, entries: held }));
      else this.unreadable.push({ key, text });
    }
    return entries;
  }

  async add(entries) {
    const row = { key: this.prefix + this.newId(), entries };
    await this.#write([row]);
    this.#note(row);
  }

  update(entries) {
    const latest = new Map(entries.map((entry) => [entry.change.id, entry]));
    return this.#rewrite([...latest.keys()], (entry) => latest.get(entry.change.id) ?? entry);
  }

  async erase(changeIds) {
    const gone = new Set(changeIds);
    await this.#rewrite(changeIds, (entry) => (gone.has(entry.change.id) ? [] : entry));
    for (const id of changeIds) this.#rowOf.delete(id);
  }

  async eraseUnreadable(key) {
    await this.storage.removeMany([key]);
    this.unreadable = this.unreadable.filter((row) => row.key !== key);
  }

  #note(row) {
    for (const { change } of row.entries) this.#rowOf.set(change.id, row);
    return row.entries;
  }

  #rewrite(changeIds, replace) {
    const rows = [...new Set(changeIds.flatMap((id) => this.#rowOf.get(id) ?? []))];
    for (const row of rows) row.entries = row.entries.flatMap(replace);
    return this.#write(rows);
  }

  async #write(rows) {
    const kept = rows.filter(({ entries }) => entries.length);
    const empty = rows.filter(({ entries }) => !entries.length);
    if (kept.length)
      await this.storage.setMany(kept.map(({ key, entries }) => [key, queueRowFormat.write({ entries })]));
    if (empty.length) await this.storage.removeMany(empty.map(({ key }) => key));
  }
}
