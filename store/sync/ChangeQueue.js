import { carriesMoney, definitionOf } from "../../domain/applyChange.js";
import { idsIn } from "./idsIn.js";
import { QueueRows } from "./QueueRows.js";

const byOrder = (a, b) => a.order - b.order;

export const needsAttention = ({ error, unshown, clock }) => Boolean(error || (unshown && !clock));

export const idsOf = (entries) => entries.map(({ change }) => change.id);

/**
 * The changes that the cache does not reflect yet, in order. An entry is `{ change, order, creates }`, plus:
 *
 *   clock          once the server has applied it
 *   error          once the server has refused it
 *   unshown        while its rule fails on this phone
 *   serverDecides  when it must not show before the server agrees
 *   about          what it concerns, in words that outlive those records
 *   replaces       the ids of the changes that it made pointless
 */
export class ChangeQueue {
  entries = [];

  constructor(storage, prefix, newId) {
    this.rows = new QueueRows(storage, prefix, newId);
  }

  async load(keys, settledIds) {
    const stored = await this.rows.load(keys);
    // The app may have been closed before these were erased.
    const gone = new Set([...settledIds, ...stored.flatMap(({ replaces = [] }) => replaces)]);
    this.entries = stored
      .filter(({ change }) => !gone.has(change.id))
      // Money is offered again at each opening, since an upgrade may have mended what held it up.
      .map((entry) => (entry.error && carriesMoney(entry.change) ? { ...entry, error: undefined } : entry))
      .sort(byOrder);
    await this.rows.erase([...gone]).catch(console.warn);
  }

  // The rest work in memory. `rows` is the disk.

  insert(entries) {
    const goLast = entries.every(({ order }, index) => order > (entries[index - 1] ?? this.entries.at(-1))?.order);
    this.entries = this.entries.concat(entries);
    if (!goLast) this.entries.sort(byOrder);
  }

  /** Adds to entries the fields that `marks` maps their change ids to, and gives those entries. */
  mark(marks) {
    const marked = [];
    const entries = (this.entries = this.entries.slice());
    for (let index = 0; index < entries.length && marked.length < marks.size; index += 1) {
      const mark = marks.get(entries[index].change.id);
      if (mark) marked.push((entries[index] = { ...entries[index], ...mark }));
    }
    return marked;
  }

  /** Marks entries as the server answered for them, and gives those. */
  noteAnswer({ applied, clocks, refused, error }) {
    const marks = new Map(applied.map((id, index) => [id, { clock: clocks[index] }]));
    const entry = refused && this.find(refused);
    if (entry) marks.set(refused, { error });
    // A move may have been refused before its booking was. It now waits with it.
    const isOvertaken = entry && this.entries.findLast((other) => other.error)?.order > entry.order;
    if (isOvertaken) for (const id of idsOf(this.waitingOn(entry))) marks.set(id, { error: undefined });
    return this.mark(marks);
  }

  drop(entries) {
    const ids = new Set(idsOf(entries));
    if (ids.size) this.entries = this.entries.filter(({ change }) => !ids.has(change.id));
  }

  find(changeId) {
    return this.entries.find(({ change }) => change.id === changeId);
  }

  /** The entries that these new ones make pointless. */
  supersededBy(entries) {
    if (!entries.some(({ change }) => definitionOf(change.type).supersedes)) return [];
    return this.entries.filter(
      (earlier) =>
        !earlier.clock &&
        (earlier.error || !carriesMoney(earlier.change)) &&
        entries.some(({ change }) => definitionOf(change.type).supersedes?.(change.data, earlier.change)),
    );
  }

  /** The later entries that name a record which `refused` would have made. Money never waits. */
  waitingOn(refused) {
    const missing = new Set(refused.creates);
    return this.entries.filter((entry) => entry.order > refused.order && isHeld({ ...entry, error: null }, missing));
  }

  /** The entries that are neither refused nor waiting on one that is. */
  live() {
    const missing = new Set();
    return this.entries.filter((entry) => !isHeld(entry, missing));
  }

  /** Those of them that the server does not have yet, one at a time. */
  *unsent() {
    const missing = new Set();
    for (const entry of this.entries) if (!entry.clock && !isHeld(entry, missing)) yield entry;
  }

  /** What the phone shows on top of the confirmed records. Money shows even when refused, so it is not asked for twice. */
  shown() {
    const live = new Set(this.live());
    return this.entries.filter((entry) => !entry.serverDecides && (live.has(entry) || carriesMoney(entry.change)));
  }
}

/** Whether an entry is refused or names a `missing` record. If so, the records that it makes go missing too. */
function isHeld({ change, error, clock, creates }, missing) {
  const held =
    error || (!clock && missing.size && idsIn(change).some((id) => missing.has(id)) && !carriesMoney(change));
  if (held) for (const id of creates) missing.add(id);
  return Boolean(held);
}
