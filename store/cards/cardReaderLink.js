import { createStore } from "zustand/vanilla";

import { readerProblem } from "../../reader/problems.js";
import { isPracticeReader, linkKindOf } from "../../reader/readerIds.js";
import { CARD_ATTEMPTS } from "./cardAttempts.js";

export const PAIRED_READER = "cardReader";
export const BLUETOOTH_DENIED = "bluetoothDenied";
export const PRACTICE_SWITCHES = "practiceSwitches";

const DOWN = { connectedId: null, battery: null };

/**
 * Which reader this phone uses, and whether it is connected. Of the drivers `local`, `bluetooth` and `network`, one
 * that this device lacks is null. `state` holds `{ connectedId, connectingId, battery, lastLogin: { id, worked } }`.
 */
export function createReaderLink({ phone, ...drivers }) {
  const { bluetooth, network } = drivers;
  const state = createStore(() => ({ ...DOWN, connectingId: null, lastLogin: null }));
  const lateReplyListeners = new Set();
  const driverFor = (id) => drivers[linkKindOf(id)];

  for (const driver of Object.values(drivers)) {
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
      if (!driver) throw readerProblem(`${linkKindOf(id)}_missing`);
      if (connectedId !== id) state.setState({ connectingId: id });
      try {
        if (connectedId && connectedId !== id) await driverFor(connectedId).disconnect();
        await driver.connect(id);
        state.setState({ connectedId: id });
      } finally {
        state.setState({ connectingId: null, lastLogin: { id, worked: state.getState().connectedId === id } });
      }
      driver.battery().then((battery) => state.getState().connectedId === id && state.setState({ battery }));
      return driver;
    });

  async function disconnect() {
    const { connectedId } = state.getState();
    if (connectedId) await driverFor(connectedId).disconnect();
  }

  /** The practice switches belong to one pairing. */
  async function setPaired(reader) {
    if (reader?.id !== phone.getLocal(PAIRED_READER)?.id) await phone.setLocal(PRACTICE_SWITCHES, null);
    await phone.setLocal(PAIRED_READER, reader);
  }

  return {
    state,
    connect,
    disconnect,
    driverFor,
    hasBluetooth: Boolean(bluetooth),
    hasNetwork: Boolean(network),

    scan: (onFound) =>
      noting(async () => {
        if (!bluetooth) throw readerProblem("bluetooth_missing");
        const found = await bluetooth.scan({ onFound });
        await phone.setLocal(BLUETOOTH_DENIED, null);
        return found;
      }),

    async pair({ id, name }) {
      const practice = isPracticeReader(id);
      if (practice && !phone.state.getState().config?.localMode) throw readerProblem("no_practice");
      await connect(id);
      await setPaired({ id, name, practice });
    },

    async forget() {
      await disconnect();
      await setPaired(null);
    },

    /** Reconnects without asking for anything. A failure leaves it disconnected. */
    async reconnect() {
      const paired = phone.getLocal(PAIRED_READER);
      if (phone.getLocal(BLUETOOTH_DENIED) && (await bluetooth?.isPermitted())) {
        await phone.setLocal(BLUETOOTH_DENIED, null);
      }
      const isWanted = {
        local: true,
        bluetooth: !phone.getLocal(BLUETOOTH_DENIED),
        // Another phone may be using the terminal, so it is left alone unless it owes this one an answer.
        network: phone.getLocal(CARD_ATTEMPTS)?.length > 0,
      };
      if (paired && isWanted[linkKindOf(paired.id)]) await Promise.allSettled([connect(paired.id)]);
    },

    onLateReply(listener) {
      lateReplyListeners.add(listener);
      return () => lateReplyListeners.delete(listener);
    },
  };
}
