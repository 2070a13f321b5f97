import { useEffect } from "react";
import { useStore } from "zustand";

import { BLUETOOTH_DENIED, PAIRED_READER } from "../store/cards/cardReaderLink.js";
import { readerLink } from "../store/cards/cards.js";
import { useForeground } from "./useForeground.js";
import { useLocal, usePhoneState } from "./usePhoneState.js";

export const useCanPractise = () => usePhoneState((state) => Boolean(state.config?.localMode));

/** `{ offered, paired, connected, connecting, battery, denied }`. When not `offered`, cards are manual only. */
export function useReaderState() {
  const { connectedId, connectingId, battery } = useStore(readerLink.state);
  const paired = useLocal(PAIRED_READER);
  const denied = Boolean(useLocal(BLUETOOTH_DENIED));
  const canPractise = useCanPractise();
  return {
    paired,
    battery,
    denied,
    connectingId,
    offered: denied ? Boolean(paired?.practice) : readerLink.hasBluetooth || canPractise,
    connected: Boolean(paired) && connectedId === paired.id,
    connecting: Boolean(paired) && connectingId === paired.id,
  };
}

/** The reader's state, for a screen that reconnects to it on opening and on coming back to the app. */
export function useCardReader() {
  useEffect(() => void readerLink.reconnect(), []);
  useForeground(readerLink.reconnect);
  return useReaderState();
}
