import { createStore } from "zustand/vanilla";

import { toIso } from "../domain/time/units.js";
import { createApi } from "../utils/api.js";
import { createClock } from "./sync/createClock.js";
import { openWorkspace } from "./sync/openWorkspace.js";
import { parseOrNull } from "./sync/parseOrNull.js";
import { watchQuery } from "./sync/watchQuery.js";

const CONFIG_KEY = "config";

const signedOutState = {
  user: null,
  role: null,
  ready: false,
  loaded: false,
  recordsFetched: 0,
  queue: [],
  unreadable: [],
  mismatch: null,
  local: {},
};

/**
 * The app without its screens. `device` supplies `{ serverUrl, storage, vault, newId, now }`, and
 * optionally `openSocket`, `afterDrawing` and an axios `adapter`, so that tests can run many phones in one process.
 */
export function createPhone(device) {
  const state = createStore(() => ({ started: false, online: true, slow: false, config: null, ...signedOutState }));
  const listeners = new Map();
  let session = null;
  let workspace = null;
  const clock = createClock(device);

  const api = createApi({
    baseURL: device.serverUrl,
    adapter: device.adapter,
    getToken: () => session?.token,
    onLink: (link) => state.setState(link),
    // A sync first hands over any money that a former member still holds, and then signs out.
    onUnauthorized: (route) => (workspace ? route !== "/sync" && route !== "/changes" && workspace.sync() : leave()),
  });

  const emit = (name, payload) => listeners.get(name)?.forEach((listener) => listener(payload));

  async function enter(next) {
    session = next;
    if (session.user.businessId) {
      workspace = await openWorkspace({ device, api, state, session, clock, emit, onSignedOut: leave });
    }
    state.setState({ user: session.user, role: session.user.role, farewell: null });
    const loading = workspace?.start();
    state.setState({ started: true });
    await loading;
  }

  /** Back to Sign-in. The queue stays on disk for this user's next sign-in. */
  async function leave() {
    const closing = workspace;
    [session, workspace] = [null, null];
    const closed = closing?.close();
    state.setState(signedOutState);
    await device.vault.clear();
    await closed;
    return closing;
  }

  async function loadConfig() {
    const config = await api.get("/config");
    state.setState({ config });
    await device.storage.setMany([[CONFIG_KEY, JSON.stringify(config)]]);
  }

  async function resume() {
    const [saved, [[, config]]] = await Promise.all([
      device.vault.read(),
      device.storage.getMany([CONFIG_KEY]),
      clock.load(),
    ]);
    state.setState({ config: parseOrNull(config) });
    if (saved) await enter(saved);
  }

  const phone = {
    state,
    api,
    now: clock.now,
    newId: device.newId,

    async start() {
      // Should the keychain or the disk fail, Sign-in shows. Nothing stored is touched.
      await resume().catch((error) => {
        console.error(error);
        session = null;
        state.setState(signedOutState);
      });
      state.setState({ started: true });
      phone.refresh();
    },

    /** Asks the server how things stand. Being offline is no error: `online` says so. */
    refresh: () => Promise.allSettled([loadConfig(), workspace?.sync()]),

    /** Takes the `{ token, user }` of any way of signing in. */
    async signIn(next) {
      await workspace?.close();
      await device.vault.write(next);
      await enter(next);
    },

    /** Sends the changes that make a business, the first being `business.setup`, and opens it. */
    async setUp(changes) {
      await api.sendChanges(changes);
      await phone.signIn({ token: session.token, user: (await api.get("/auth/me")).user });
    },

    async signOut({ leftBusiness = false } = {}) {
      // The records stay, for this user alone, unless the server is known to have them. It may need restoring.
      const mayErase = leftBusiness || (state.getState().online && (await workspace?.sync()));
      // Offline, the token is simply forgotten; the server's copy runs out by itself.
      const told = Promise.allSettled([api.post("/auth/sign-out")]);
      const closed = await leave();
      if (mayErase) await closed?.replica.cache.clear();
      await told;
    },

    /** Runs a query from domain/, `function* (db, ...args)`, on what the phone shows. */
    read: (query, ...args) => workspace.replica.read(query, args),

    watch: (query, args, isPaused) => watchQuery(workspace.replica, query, args, isPaused),

    /** Throws the Refusal that a change would meet now, and changes nothing. */
    preview(type, data) {
      workspace.replica.preview({ id: device.newId(), type, updatedAt: toIso(clock.now()), data });
    },

    /** Shows a change at once, and resolves when it is safe on the phone. Throws a Refusal. */
    dispatch: (type, data) => phone.dispatchAll([{ type, data }]),
    dispatchAll: (drafts) => workspace.dispatchAll(drafts),

    /**
     * For what only the server may decide: resolves once the changes are applied and synced. Throws
     * their Refusal, "connection_needed" with nothing queued, or "unconfirmed" with them still queued.
     */
    dispatchOnline: (drafts) => workspace.dispatchOnline(drafts),

    /** Queues such changes without waiting for a connection. Nothing shows until the server agrees. */
    dispatchWhenOnline: (drafts) => workspace.dispatchAll(drafts, { serverDecides: true }),

    /** Sends a refused change again in its old place, as it was or corrected. */
    retry: (changeId, corrected) => workspace.retry(changeId, corrected),
    /** Gives a deleted client's refused appointments to another. With `isSamePerson`, their edits and messages go too. */
    retryForClient: (goneId, clientId, options) => workspace.retryForClient(goneId, clientId, options),
    /** Resolves with the function that undoes it. */
    discard: (changeId) => workspace.discard(changeId),
    discardUnreadable: (key) => workspace.discardUnreadable(key),
    waitingOn: (entry) => workspace.replica.queue.waitingOn(entry),

    setLocal: (name, value) => workspace.local.set(name, value),
    getLocal: (name) => workspace.local.values[name],

    sync: () => workspace.sync(),

    /** Listens for a socket event, and gives the function that stops listening. */
    on(name, listener) {
      if (!listeners.has(name)) listeners.set(name, new Set());
      listeners.get(name).add(listener);
      return () => listeners.get(name).delete(listener);
    },

    /** Stops all background work, as closing the app would. */
    close: async () => workspace?.close(),
  };
  return phone;
}
