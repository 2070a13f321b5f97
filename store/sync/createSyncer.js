import { kinds } from "../../domain/core/kinds.js";
import { limits } from "../../domain/core/limits.js";
import { Refusal } from "../../domain/core/refusal.js";
import { rescueSales } from "./rescueSales.js";

const FIRST_RETRY = 1000;
const LONGEST_RETRY = 30_000;
const SAVE_EVERY = 10_000;
// Keeps a batch of large changes well under the server's body limit.
const BATCH_CHARACTERS = limits.bodyBytes / 4;

function nextBatch(entries) {
  let characters = 0;
  return entries
    .slice(0, limits.changesPerBatch)
    .map(({ change }) => change)
    .filter((change, index) => (characters += JSON.stringify(change).length) < BATCH_CHARACTERS || index === 0);
}

function* everythingHeld(db) {
  const records = {};
  for (const kind of Object.keys(kinds)) records[kind] = yield* db.all(kind);
  return records;
}

/** The one sender: pushes the queue in order, then pulls what is new. One round runs at a time. */
export function createSyncer({ api, replica, onServerTime, onProgress, onSignedOut, autoRetry }) {
  let running = Promise.resolve();
  let waiting = null;
  let retryTimer = null;
  let failures = 0;
  let stopped = false;

  // A first sync that resumes counts on from what it had fetched.
  if (!replica.cache.position.complete) onProgress({ more: true, records: replica.read(everythingHeld, []) });

  async function send(changes) {
    try {
      return await api.post("/changes", { changes });
    } catch (error) {
      if (error.body?.refused) return error.body;
      if (error.status !== 413) throw error;
      return { applied: [], refused: changes[0].id, error: error.toJSON() };
    }
  }

  async function push() {
    while (!stopped && replica.unsent().length) await replica.acknowledge(await send(nextBatch(replica.unsent())));
  }

  /** Gives false when the server asked for a fresh start. */
  async function pull() {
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
        onServerTime(page.serverTime);
        if (page.reset) {
          await rescueSales(api, replica, page.epoch);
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
      do await push();
      while (!(await pull()));
      failures = 0;
      return true;
    } catch (error) {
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
