import { useEffect } from "react";
import { useStore } from "zustand";

import { linkKindOf } from "../reader/readerIds.js";
import { BLUETOOTH_DENIED, PAIRED_READER } from "../store/cards/cardReaderLink.js";
import { readerLink } from "../store/cards/cards.js";
import { useForeground } from "./useForeground.js";
import { useLocal, usePhoneState } from "./usePhoneState.js";

export const useCanPractise = () => usePhoneState((state) => Boolean(state.config?.localMode));

/** `{ offered, paired, connected, connecting, loginWorked, battery, denied }`. When not `offered`, cards are manual only. */
export function useReaderState() {
  const { connectedId, connectingId, battery, lastLogin } = useStore(readerLink.state);
  const paired = useLocal(PAIRED_READER);
  const denied = Boolean(useLocal(BLUETOOTH_DENIED));
  const canPractise = useCanPractise();
  return {
    paired,
    battery,
    denied,
    connectingId,
    offered: denied
      ? Boolean(paired) && linkKindOf(paired.id) !== "bluetooth"
      : readerLink.hasBluetooth || readerLink.hasNetwork || canPractise,
    connected: Boolean(paired) && connectedId === paired.id,
    loginWorked: paired && lastLogin?.id === paired.id ? lastLogin.worked : null,
    connecting: Boolean(paired) && connectingId === paired.id,
  };
}

/** The reader's state, for a screen that reconnects to it on opening and on coming back to the app. */
export function useCardReader() {
  useEffect(() => void readerLink.reconnect(), []);
  useForeground(readerLink.reconnect);
  return useReaderState();
}
