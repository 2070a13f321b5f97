import { randomUUID } from "node:crypto";

import axios from "axios";

import { createPhone } from "../createPhone.js";

/** A phone's disk and keychain, in memory. Set `full` to make writes fail. */
export function createDisk() {
  const rows = new Map();
  let secret = null;
  const disk = {
    rows,
    full: false,
    storage: {
      keys: async () => [...rows.keys()],
      getMany: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
      async setMany(entries) {
        if (disk.full) throw new Error("The disk is full.");
        for (const [key, value] of entries) rows.set(key, value);
      },
      removeMany: async (keys) => keys.forEach((key) => rows.delete(key)),
      claim: async () => true,
    },
    vault: {
      read: async () => secret,
      write: async (value) => void (secret = value),
      clear: async () => void (secret = null),
    },
  };
  return disk;
}

/**
 * The real store on a disk in memory, signed in as `session` and synced. It has no socket and never
 * retries by itself: call `sync()`. Set `link.down` to go offline, or `link.loseReplies` to have
 * requests arrive and their answers lost. `link.meddle(send, config)` may do anything else to a request.
 * Pass an earlier phone's `disk` and `link` to restart it.
 */
export async function createTestPhone({ url }, { session, disk = createDisk(), link = {}, now = Date.now } = {}) {
  const overHttp = axios.getAdapter("http");
  async function adapter(config) {
    if (link.down) throw new axios.AxiosError("The link is down.", "ERR_NETWORK", config);
    const send = () => overHttp({ ...config, proxy: false });
    const response = await (link.meddle ? link.meddle(send, config) : send());
    if (link.loseReplies) throw new axios.AxiosError("The reply was lost.", "ERR_NETWORK", config);
    return response;
  }

  const phone = createPhone({
    serverUrl: url,
    storage: disk.storage,
    vault: disk.vault,
    newId: randomUUID,
    now,
    adapter,
  });
  await phone.start();
  if (session) await phone.signIn({ token: session.token, user: session.user });
  await phone.refresh();
  return Object.assign(phone, {
    disk,
    link,
    all: (kind) => phone.read((db) => db.all(kind)),
    get: (kind, id) => phone.read((db) => db.get(kind, id)),
    refused: () => phone.state.getState().queue.filter((entry) => entry.error),
  });
}
