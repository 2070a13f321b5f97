import { kinds } from "../../domain/core/kinds.js";
import { isVersionMismatch, PROTOCOL, serverTooOld } from "../../domain/core/protocol.js";
import { Refusal } from "../../domain/core/refusal.js";
import { connectionNeeded } from "../../utils/api.js";
import { nextBatch } from "./nextBatch.js";
import { resumeReturns, returnWhatWasLost } from "./returnWhatWasLost.js";

const FIRST_RETRY = 1000;
const LONGEST_RETRY = 30_000;
const SAVE_EVERY = 10_000;

function* everythingHeld(db) {
  const records = {};
  for (const kind of Object.keys(kinds)) records[kind] = yield* db.all(kind);
  return records;
}

/** The one sender: pushes the queue in order, then pulls what is new. One round runs at a time. */
export function createSyncer({
  api,
  replica,
  onServerTime,
  onProgress,
  onMismatch,
  onSignedOut,
  onMembershipEnded,
  autoRetry,
}) {
  let running = Promise.resolve();
  let waiting = null;
  let retryTimer = null;
  let failures = 0;
  let stopped = false;

  // A first sync that resumes counts on from what it had fetched.
  if (!replica.cache.position.complete) onProgress({ more: true, records: replica.read(everythingHeld, []) });

  async function send(changes) {
    try {
      return await api.sendChanges(changes);
    } catch (error) {
      if (error.body?.refused) return error.body;
      if (error.status !== 413) throw error;
      return { applied: [], refused: changes[0].id, error: error.toJSON() };
    }
  }

  async function push() {
    try {
      while (!stopped) {
        const changes = nextBatch(replica.unsent());
        if (!changes.length) break;
        await replica.acknowledge(await send(changes));
      }
    } finally {
      replica.revertRefused();
    }
  }

  /** After an upgrade, fetches the kinds of record that the older app passed over. */
  async function pullSkipped() {
    const { skippedKinds, position } = replica.cache;
    const query = { kinds: skippedKinds.join(), epoch: position.epoch, trimTo: position.cursor };
    for (let page = { until: 0, more: skippedKinds.length > 0 }; page.more && !stopped;) {
      page = await api.get("/sync", { ...query, since: page.until });
      if (page.reset || stopped) break;
      await replica.acceptSkipped(page, skippedKinds);
    }
  }

  /** Gives false when the server asked for a fresh start. */
  async function pull(refusedBefore) {
    let unsavedSince = null;
    // The replica writes a sync at its end. A long one is also written on the way, so that it can resume.
    async function keepProgress() {
      unsavedSince = null;
      await replica.cache.save(replica.tables).catch(console.warn);
    }

    try {
      for (let more = true; more && !stopped;) {
        const { cursor, epoch, complete, trimTo } = replica.cache.position;
        const page = await api.get("/sync", {
          since: cursor,
          epoch,
          trimTo: complete ? undefined : (trimTo ?? Number.MAX_SAFE_INTEGER),
        });
        if (stopped) break;
        // Such as a guest network's sign-in page.
        if (!page.serverTime) throw connectionNeeded();
        if ((page.protocol ?? 1) < PROTOCOL) throw serverTooOld();
        onServerTime(page.serverTime);
        if (page.reset) {
          await returnWhatWasLost(api, replica, page.epoch, refusedBefore);
          unsavedSince = null;
          await replica.startAfresh();
          onProgress({ more: false, records: {} });
          return false;
        }
        await replica.accept(page);
        onProgress(page);
        more = page.more;
        unsavedSince = more ? (unsavedSince ?? replica.now()) : null;
        if (more && replica.now() - unsavedSince >= SAVE_EVERY) await keepProgress();
      }
      return true;
    } finally {
      if (unsavedSince !== null) await keepProgress();
    }
  }

  async function round() {
    waiting = null;
    clearTimeout(retryTimer);
    try {
      if (replica.damaged) await replica.startAfresh();
      const refusedBefore = replica.queue.entries.filter(({ error }) => error).map(({ change }) => change.id);
      do await push();
      while (!(await pull(refusedBefore)));
      if (await resumeReturns(replica)) await push();
      await pullSkipped();
      onMismatch(null);
      failures = 0;
      return true;
    } catch (error) {
      if (isVersionMismatch(error)) onMismatch(error);
      if (error.details?.membershipEnded) await onMembershipEnded().catch(console.warn);
      if (error.status === 401) onSignedOut();
      else if (!stopped && autoRetry) {
        retryTimer = setTimeout(
          sync,
          Math.min(FIRST_RETRY * 2 ** failures++, LONGEST_RETRY) * (0.5 + Math.random() / 2),
        );
      }
      if (!(error instanceof Refusal)) console.error(error);
      return false;
    }
  }

  /** Resolves after a round that began after the call: true when it reached the server. */
  function sync() {
    waiting ??= running = running.then(round);
    return waiting;
  }

  return {
    sync,
    stop() {
      stopped = true;
      clearTimeout(retryTimer);
      return running;
    },
  };
}
