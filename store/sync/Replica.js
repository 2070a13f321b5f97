import { RecordReader, runSync } from "../../domain/core/RecordReader.js";
import { Refusal } from "../../domain/core/refusal.js";
import { subjectOf } from "../../domain/describeChange.js";
import { DAY, toIso } from "../../domain/time/units.js";
import { agedRecords } from "./agedRecords.js";
import { ChangeQueue, idsOf } from "./ChangeQueue.js";
import { dryRun } from "./dryRun.js";
import { readForSchedule } from "./readForSchedule.js";
import { RecordCache } from "./RecordCache.js";
import { Tables } from "./Tables.js";

const storageFull = () =>
  new Refusal(507, "storage_full", "This could not be saved on the phone. Free some space and try again.");

/** One member's copy of their business: the confirmed records, with their queued changes replayed on top. */
export class Replica {
  tables = new Tables();
  /** Set when a shard turns out to be unreadable; the next sync starts afresh. */
  damaged = false;
  #saving = new Set();
  #rest = null;
  #droppedAt = 0;
  #showsRefused = false;

  constructor({ storage, prefix, user, now, newId, isLocalMode, onChange }) {
    Object.assign(this, { user, now, newId, isLocalMode, onChange });
    this.cache = new RecordCache(storage, prefix);
    this.queue = new ChangeQueue(storage, prefix, newId);
    this.reader = new RecordReader(user.businessId);
  }

  /** Reads enough for today's schedule, or everything when there is a queue to replay. `loadRest` must follow. */
  async load(keys) {
    const { tables } = this;
    const opened = await this.cache.open(tables, keys, {
      // After a fresh start, the warm-up may still be unpacking the old tables, whose text is gone.
      onDamage: () => (this.damaged ||= tables === this.tables),
      // React waits for a thrown promise, and then draws the screen again.
      onUnread: () => {
        throw this.loadRest();
      },
    });
    await this.queue.load(keys, this.cache.position.settled);
    const inPart = this.cache.position.complete && !this.queue.entries.length;
    if (!opened || !(await (inPart ? readForSchedule(this) : this.cache.read()))) await this.startAfresh();
    this.#replay();
  }

  loadRest() {
    return (this.#rest ??= this.cache.read().then((whole) => (whole ? this.onChange() : this.startAfresh())));
  }

  get actor() {
    const { id: userId, email, staffId, role } = this.user;
    return { userId, email, staffId, role: this.tables.confirmed("staff", staffId)?.role ?? role, active: true };
  }

  read(query, args, answer = this.tables.answer) {
    return runSync(query(this.reader, ...args), answer);
  }

  /** Runs a query on what the server has confirmed, without the queue. */
  readConfirmed(query, args) {
    this.tables.uncover();
    const result = this.read(query, args);
    this.#replay();
    return result;
  }

  /** Puts finished changes at the head of the queue, in order. */
  async queueFirst(changes) {
    const entries = changes.flatMap((change, order) =>
      this.queue.find(change.id) ? [] : { change, order, creates: [] },
    );
    for (const entry of entries) {
      await this.queue.rows.add([entry]);
      this.queue.insert([entry]);
    }
  }

  /** The writes that a change would make now. Throws its Refusal, and changes nothing. */
  preview(change) {
    const { actor, user } = this;
    return dryRun(this.tables, change, {
      businessId: user.businessId,
      actor,
      localMode: this.isLocalMode(),
      now: toIso(this.now()),
    });
  }

  /**
   * Shows changes at once and resolves when they are on disk, all or none. With `replacing`, they
   * take that refused entry's place in the queue, and the `overruled` entries leave with it.
   */
  async add(drafts, { serverDecides = false, replacing, overruled = [] } = {}) {
    const entries = this.#enter(drafts, { serverDecides, replacing });
    if (!entries.length) return entries;
    const obsolete = [...(replacing ? [replacing] : []), ...overruled, ...this.queue.supersededBy(entries)];
    if (obsolete.length) entries[0].replaces = idsOf(obsolete);
    this.queue.drop(obsolete);
    this.queue.insert(entries);
    for (const entry of entries) this.#saving.add(entry.change);
    if (obsolete.length || serverDecides) this.#replay();
    else this.onChange();

    try {
      await this.queue.rows.add(entries);
    } catch {
      this.queue.drop(entries);
      this.queue.insert(obsolete);
      this.#replay();
      throw storageFull();
    } finally {
      for (const entry of entries) this.#saving.delete(entry.change);
    }
    await this.queue.rows.erase(idsOf(obsolete)).catch(console.warn);
    return entries;
  }

  /** What to send next: the live entries in order, up to the first that is not on disk yet. */
  *unsent() {
    for (const entry of this.queue.unsent()) {
      if (this.#saving.has(entry.change)) return;
      yield entry;
    }
  }

  /**
   * Takes the server's answer to a batch. An applied change stays on top until a sync reflects it,
   * and a refused one until `revertRefused`, so that many refusals cost one replay.
   */
  async acknowledge(answer) {
    const marked = this.queue.noteAnswer(answer);
    if (answer.refused) this.#showsRefused = true;
    else this.onChange();
    // Should this write fail, the changes are sent again and get the same answer.
    await this.queue.rows.update(marked).catch(console.warn);
  }

  revertRefused() {
    if (this.#showsRefused) this.#replay();
  }

  /** Lets refused entries be sent again, with any edits. */
  async resend(entries) {
    const marked = entries.map((entry) => ({ ...entry, error: undefined }));
    this.queue.drop(marked);
    this.queue.insert(marked);
    this.#replay();
    await this.queue.rows.update(marked).catch(console.warn);
  }

  /** Drops a refused change, and those that were waiting on it. Gives the function that brings them back. */
  async discard(entry) {
    const entries = [entry, ...this.queue.waitingOn(entry)];
    await this.queue.rows.erase(idsOf(entries));
    this.queue.drop(entries);
    this.#replay();
    return async () => {
      await this.queue.rows.add(entries);
      this.queue.insert(entries);
      this.#replay();
    };
  }

  /** Takes a page from /sync, and drops from the queue what the records now reflect. */
  async accept(page) {
    const { position } = this.cache;
    if (position.complete && page.until === position.cursor) return;
    const reflected = new Set(page.appliedChanges);
    const settled = this.queue.entries.filter(({ change, clock }) => reflected.has(change.id) || clock <= page.until);

    this.tables.uncover();
    this.cache.accept(this.tables, page);
    this.queue.drop(settled);
    this.cache.position = {
      ...position,
      cursor: page.until,
      epoch: page.epoch,
      trimTo: position.trimTo ?? page.clock,
      complete: position.complete || !page.more,
      settled: [...position.settled, ...settled.map(({ change }) => change.id)],
    };
    this.#replay();
    // Each page touches most shards, so a long sync is written once, at its end.
    if (!page.more) await this.#saveCache().catch(console.warn);
  }

  /** Takes a page of the `skipped` kinds, which leaves the cursor where it is. */
  async acceptSkipped(page, skipped) {
    const { position } = this.cache;
    this.tables.uncover();
    this.cache.accept(this.tables, page);
    this.#replay();
    if (page.more) return;
    this.cache.position = { ...position, kinds: [...position.kinds, ...skipped] };
    await this.#saveCache().catch(console.warn);
  }

  /**
   * Once a day, drops what has become history; the next sync writes that to disk. It goes by the
   * server's clock, since the phone's may be years out, and waits until nothing is queued.
   */
  dropHistory() {
    const { cursor, complete } = this.cache.position;
    if (!complete || this.queue.entries.length || cursor < this.#droppedAt + DAY) return;
    this.#droppedAt = cursor;
    this.cache.accept(this.tables, { records: {}, removed: this.read(agedRecords, [cursor]) });
    this.onChange();
  }

  /** Forgets the confirmed records. The queue stays, and what the server had applied is sent again. */
  async startAfresh() {
    this.tables = new Tables();
    this.damaged = false;
    await this.cache.clear();
    this.queue.mark(new Map(idsOf(this.queue.entries).map((id) => [id, { clock: undefined }])));
    this.onChange();
  }

  async #saveCache() {
    const { settled } = this.cache.position;
    await this.cache.save(this.tables);
    await this.queue.rows.erase(settled);
    this.cache.position = { ...this.cache.position, settled: [] };
  }

  #enter(drafts, { serverDecides, replacing }) {
    const last = this.queue.entries.at(-1)?.order ?? 0;
    try {
      return drafts.map(({ type, data, updatedAt = toIso(this.now()) }, index) => {
        const change = JSON.parse(JSON.stringify({ id: this.newId(), type, updatedAt, data }));
        const writes = this.preview(change);
        const about = this.read(subjectOf, [change]);
        this.tables.cover(writes);
        const creates = writes.filter(({ before }) => !before).map(({ id }) => id);
        const order = replacing ? replacing.order + index / 1000 : Math.max(last + 1, this.now()) + index;
        return { change, order, creates, about, serverDecides };
      });
    } catch (error) {
      if (drafts.length > 1) this.#replay();
      throw error;
    }
  }

  #replay() {
    this.tables.uncover();
    this.#showsRefused = false;
    const marks = new Map();
    for (const { change, unshown = false } of this.queue.shown()) {
      const fault = this.#show(change);
      if (fault && !unshown) console.error(fault);
      if (Boolean(fault) !== unshown) marks.set(change.id, { unshown: Boolean(fault) });
    }
    if (marks.size) this.queue.mark(marks);
    this.onChange();
  }

  /** Lays a change on top, or gives the bug that prevents it. Either way the server has the last word. */
  #show(change) {
    try {
      this.tables.cover(this.preview(change));
    } catch (error) {
      if (!(error instanceof Refusal)) return error;
    }
    return null;
  }
}
