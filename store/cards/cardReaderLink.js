import { createStore } from "zustand/vanilla";

import { PRACTICE_READER } from "../../reader/createLocalReader.js";
import { readerProblem } from "../../reader/problems.js";

export const PAIRED_READER = "cardReader";
export const BLUETOOTH_DENIED = "bluetoothDenied";
export const PRACTICE_SWITCHES = "practiceSwitches";

const DOWN = { connectedId: null, battery: null };

/**
 * Which reader this phone uses, and whether it is connected. `bluetooth` is null where there is
 * none. `state` holds `{ connectedId, connectingId, battery }`.
 */
export function createReaderLink({ phone, bluetooth, local }) {
  const state = createStore(() => ({ ...DOWN, connectingId: null }));
  const lateReplyListeners = new Set();
  const driverFor = (id) => (id === PRACTICE_READER.id ? local : bluetooth);

  for (const driver of [local, bluetooth]) {
    driver?.listen({
      onDisconnect: () => driverFor(state.getState().connectedId) === driver && state.setState(DOWN),
      onLateReply: () => lateReplyListeners.forEach((listener) => listener()),
    });
  }

  /** Runs `work`, and remembers a denied permission. */
  async function noting(work) {
    try {
      return await work();
    } catch (error) {
      if (error.code === "bluetooth_denied") await phone.setLocal(BLUETOOTH_DENIED, true);
      throw error;
    }
  }

  /** Gives the connected CardReader, or throws a problem. */
  const connect = (id) =>
    noting(async () => {
      const driver = driverFor(id);
      const { connectedId } = state.getState();
      if (!driver) throw readerProblem("bluetooth_missing");
      if (connectedId !== id) state.setState({ connectingId: id });
      try {
        if (connectedId && connectedId !== id) await driverFor(connectedId).disconnect();
        await driver.connect(id);
        state.setState({ connectedId: id });
      } finally {
        state.setState({ connectingId: null });
      }
      driver.battery().then((battery) => state.getState().connectedId === id && state.setState({ battery }));
      return driver;
    });

  async function disconnect() {
    const { connectedId } = state.getState();
    if (connectedId) await driverFor(connectedId).disconnect();
  }

  return {
    state,
    connect,
    disconnect,
    driverFor,
    hasBluetooth: Boolean(bluetooth),

    scan: (onFound) =>
      noting(async () => {
        if (!bluetooth) throw readerProblem("bluetooth_missing");
        const found = await bluetooth.scan({ onFound });
        await phone.setLocal(BLUETOOTH_DENIED, null);
        return found;
      }),

    async pair({ id, name }) {
      await connect(id);
      await phone.setLocal(PAIRED_READER, { id, name, practice: id === PRACTICE_READER.id });
    },

    async forget() {
      await disconnect();
      await phone.setLocal(PAIRED_READER, null);
    },

    /** Reconnects without asking for anything. A failure leaves it disconnected. */
    async reconnect() {
      const paired = phone.getLocal(PAIRED_READER);
      if (phone.getLocal(BLUETOOTH_DENIED) && (await bluetooth.isPermitted())) {
        await phone.setLocal(BLUETOOTH_DENIED, null);
      }
      if (paired?.practice || (paired && !phone.getLocal(BLUETOOTH_DENIED)))
        await Promise.allSettled([connect(paired.id)]);
    },

    onLateReply(listener) {
      lateReplyListeners.add(listener);
      return () => lateReplyListeners.delete(listener);
    },
  };
}
