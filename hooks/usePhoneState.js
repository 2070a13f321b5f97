import { useStore } from "zustand";

import { may } from "../domain/core/capabilities.js";
import { phone } from "../store/phone.js";
import { needsAttention } from "../store/sync/ChangeQueue.js";

/** A slice of `{ started, user, role, ready, loaded, online, slow, mismatch, config, queue, unreadable, local, … }`. */
export const usePhoneState = (select) => useStore(phone.state, select);

/** Whether the signed-in member has a capability. */
export const useMay = (capability) => usePhoneState((state) => may(state, capability));

export const useOnline = () => usePhoneState((state) => state.online);

export const useAttentionCount = () =>
  usePhoneState(({ queue, unreadable }) => queue.filter(needsAttention).length + unreadable.length);

/** A value kept on this phone with `phone.setLocal(name, value)`. */
export const useLocal = (name) => usePhoneState((state) => state.local[name]);
