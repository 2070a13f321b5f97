import { carriesMoney } from "../../domain/applyChange.js";
import { parseOrNull } from "./parseOrNull.js";

const QUEUE_FORMAT = 1;

const names = (entry, ids) => ids.length > 0 && ids.some((id) => JSON.stringify(entry.change.data).includes(id));

/**
 * The changes that the cache does not reflect yet, in order. Each has a row of its own, so two
 * browser tabs never overwrite each other. An entry is `{ change, order, creates }`, plus `clock`
 * once the server has applied it, `error` once it has refused it, and `serverDecides` when it
 * must not show before the server agrees.
 */
export class ChangeQueue {
  entries = [];

  constructor(storage, prefix) {
    this.storage = storage;
    this.prefix = `${prefix}queue/`;
  }

  async load(keys, settledIds) {
    const rows = await this.storage.getMany(keys.filter((key) => key.startsWith(this.prefix)));
    // Another tab may have removed a row since the keys were listed.
    this.entries = rows.flatMap(([, value]) => parseOrNull(value) ?? []).sort((a, b) => a.order - b.order);
    const settled = this.entries.filter(({ change }) => settledIds.includes(change.id));
    this.drop(settled);
    await this.erase(settled);
  }

  /** Adds entries or updates them, in memory. */
  put(entries) {
    const ids = new Set(entries.map(({ change }) => change.id));
    const others = this.entries.filter(({ change }) => !ids.has(change.id));
    this.entries = [...others, ...entries].sort((a, b) => a.order - b.order);
  }

  drop(entries) {
    const ids = new Set(entries.map(({ change }) => change.id));
    this.entries = this.entries.filter(({ change }) => !ids.has(change.id));
  }

  store(entries) {
    const rowOf = (entry) => [this.prefix + entry.change.id, JSON.stringify({ ...entry, format: QUEUE_FORMAT })];
    return this.storage.setMany(entries.map(rowOf));
  }

  async erase(entries) {
    if (entries.length) await this.storage.removeMany(entries.map(({ change }) => this.prefix + change.id));
  }

  find(changeId) {
    return this.entries.find(({ change }) => change.id === changeId);
  }

  /** The later entries that name a record which `refused` would have made. Money never waits. */
  waitingOn(refused) {
    const missing = [...refused.creates];
    return this.entries.filter((entry) => {
      if (entry.order <= refused.order || entry.error || entry.clock || carriesMoney(entry.change)) return false;
      if (!names(entry, missing)) return false;
      missing.push(...entry.creates);
      return true;
    });
  }

  /** The entries that are neither refused nor waiting on one that is. */
  live() {
    const refused = this.entries.filter((entry) => entry.error);
    const held = new Set([...refused, ...refused.flatMap((entry) => this.waitingOn(entry))]);
    return this.entries.filter((entry) => !held.has(entry));
  }
}
