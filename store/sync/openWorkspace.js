import { Refusal } from "../../domain/core/refusal.js";
import { connectionNeeded } from "../../utils/api.js";
import { createSyncer } from "./createSyncer.js";
import { LocalValues } from "./LocalValues.js";
import { Replica } from "./Replica.js";
import { eraseWorkspace } from "./eraseWorkspace.js";
import { waysOut } from "./waysOut.js";
import { warmUp } from "./warmUp.js";

const unconfirmed = () =>
  new Refusal(0, "unconfirmed", "The server has not answered yet. This will be sent when the connection is back.");

/** Everything that belongs to one signed-in member: their records, queue, sender and socket. */
export async function openWorkspace({ device, api, state, session, clock, emit, onSignedOut }) {
  const { storage, newId, openSocket, afterDrawing = (work) => work() } = device;
  const { user, token } = session;
  const prefix = `${user.id}/${user.businessId}/`;
  let open = false;
  let socket = null;
  let stopWarmUp = null;

  function publish() {
    if (!open) return;
    state.setState({
      ready: replica.cache.position.complete,
      loaded: replica.cache.isRead,
      role: replica.actor.role,
      queue: replica.queue.entries,
      unreadable: replica.queue.rows.unreadable,
      local: local.values,
    });
  }

  function warmUpSoon() {
    stopWarmUp?.();
    if (open) stopWarmUp = warmUp(replica.tables, () => (replica.damaged ? syncer.sync() : replica.dropHistory()));
  }

  const isLocalMode = () => Boolean(state.getState().config?.localMode);
  const replica = new Replica({ storage, prefix, user, now: clock.now, newId, isLocalMode, onChange: publish });
  const local = new LocalValues(storage, prefix, publish);
  const keys = await storage.keys();
  await Promise.all([replica.load(keys), local.load(keys)]);
  const stampedAt = Date.parse(replica.queue.entries.at(-1)?.change.updatedAt) || 0;
  clock.recall({ syncedAt: replica.cache.position.cursor, stampedAt });

  const syncer = createSyncer({
    api,
    replica,
    onSignedOut,
    async onMembershipEnded() {
      const name = replica.read((db) => db.get("businesses", user.businessId), [])?.name ?? "this business";
      await Promise.all([eraseWorkspace(storage, prefix, replica.queue), device.forgetPhotos?.()]);
      state.setState({
        farewell: `You are no longer on the team at ${name}, so its records were removed from this device.`,
      });
    },
    autoRetry: Boolean(openSocket),
    onServerTime: clock.adjust,
    onMismatch: (mismatch) => mismatch?.code !== state.getState().mismatch?.code && state.setState({ mismatch }),
    onProgress: ({ more, records }) => {
      const count = Object.values(records).reduce((total, list) => total + list.length, 0);
      state.setState(({ recordsFetched }) => ({ recordsFetched: more ? recordsFetched + count : 0 }));
      if (count && !more) warmUpSoon();
    },
  });

  const sync = () => replica.loadRest().then(syncer.sync);

  async function dispatchAll(drafts, options) {
    if (!replica.cache.isRead) await replica.loadRest();
    const entries = await replica.add(drafts, options);
    afterDrawing(syncer.sync);
    return entries;
  }

  return {
    replica,
    local,
    dispatchAll,
    sync,
    ...waysOut({ replica, dispatchAll, sync }),

    /** Shows what has been read so far, and resolves when the rest has been. */
    async start() {
      open = true;
      publish();
      if (!replica.cache.isRead) await new Promise(afterDrawing);
      await replica.loadRest();
      if (!open) return;
      warmUpSoon();
      socket = openSocket?.(token, {
        // Whether the link came or went, a sync finds out how things stand.
        onLinkChange: syncer.sync,
        onEvent(name, payload) {
          if (name === "sync" && payload.until > replica.cache.position.cursor) syncer.sync();
          emit(name, payload);
        },
      });
      syncer.sync();
    },

    async dispatchOnline(drafts) {
      if (!state.getState().online) throw connectionNeeded();
      if (state.getState().mismatch) throw state.getState().mismatch;
      await replica.loadRest();
      const entries = await replica.add(drafts, { serverDecides: true });
      await syncer.sync();
      const left = entries.flatMap(({ change }) => replica.queue.find(change.id) ?? []);
      const refused = left.find((entry) => entry.error) ?? left.find((entry) => !replica.queue.live().includes(entry));
      if (!refused && left.length) throw unconfirmed();
      if (!refused) return;
      for (const entry of left) await replica.discard(entry);
      if (!refused.error) throw new Refusal(409, "waiting", "This depends on a change that needs attention first.");
      throw new Refusal(409, refused.error.code, refused.error.message, refused.error);
    },

    async close() {
      open = false;
      stopWarmUp?.();
      socket?.close();
      await syncer.stop();
    },
  };
}
