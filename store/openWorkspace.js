import { carriesMoney } from "../domain/core/applyChange.js";
import { Refusal } from "../domain/core/refusal.js";
import { connectionNeeded } from "../utils/api.js";
import { createSyncer } from "./createSyncer.js";
import { LocalValues } from "./LocalValues.js";
import { Replica } from "./Replica.js";

const WARM_UP_AFTER = 1000;
const SHARDS_PER_SLICE = 8;

const unconfirmed = () =>
  new Refusal(0, "unconfirmed", "The server has not answered yet. This will be sent when the connection is back.");

/** Everything that belongs to one signed-in member: their records, queue, sender and socket. */
export async function openWorkspace({ device, api, state, session, clock, emit, onSignedOut }) {
  const { storage, newId, openSocket } = device;
  const { user, token } = session;
  const prefix = `${user.id}/${user.businessId}/`;
  let open = false;

  function publish() {
    if (!open) return;
    state.setState({
      ready: replica.cache.position.complete,
      role: replica.actor.role,
      queue: replica.queue.entries,
      local: local.values,
    });
  }

  const isLocalMode = () => Boolean(state.getState().config?.localMode);
  const replica = new Replica({ storage, prefix, user, now: clock.now, newId, isLocalMode, onChange: publish });
  const local = new LocalValues(storage, prefix, publish);
  const keys = await storage.keys();
  await Promise.all([replica.load(keys), local.load(keys)]);

  const syncer = createSyncer({
    ...{ api, replica, onSignedOut, autoRetry: Boolean(openSocket), onServerTime: clock.adjust },
    onProgress: ({ more, records }) => {
      const count = Object.values(records).reduce((total, list) => total + list.length, 0);
      state.setState(({ recordsFetched }) => ({ recordsFetched: more ? recordsFetched + count : 0 }));
    },
  });
  let socket = null;
  let warmUpTimer = null;

  /** Unpacks the rest of the cache in slices, so that neither opening nor a later tap waits for it. */
  function warmUp() {
    if (replica.tables.unpackSome(SHARDS_PER_SLICE)) warmUpTimer = setTimeout(warmUp);
    else if (replica.damaged) syncer.sync();
  }

  async function dispatchAll(drafts, options) {
    const entries = await replica.add(drafts, options);
    syncer.sync();
    return entries;
  }

  return {
    ...{ replica, local, dispatchAll, sync: syncer.sync },

    start() {
      open = true;
      publish();
      warmUpTimer = setTimeout(warmUp, WARM_UP_AFTER);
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

    async discard(changeId) {
      const entry = replica.queue.find(changeId);
      if (carriesMoney(entry.change))
        throw new Refusal(409, "money_taken", "Money that was taken cannot be discarded.");
      await replica.discard(entry);
    },

    async close() {
      open = false;
      clearTimeout(warmUpTimer);
      socket?.close();
      await syncer.stop();
    },
  };
}
