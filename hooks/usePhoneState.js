import { useStore } from "zustand";

import { may } from "../domain/core/capabilities.js";
import { phone } from "../store/phone.js";

/** A slice of `{ started, user, role, ready, loaded, online, slow, config, queue, local, recordsFetched }`. */
export const usePhoneState = (select) => useStore(phone.state, select);

/** Whether the signed-in member has a capability. */
export const useMay = (capability) => usePhoneState((state) => may(state, capability));

export const useOnline = () => usePhoneState((state) => state.online);

/** A value kept on this phone with `phone.setLocal(name, value)`. */
export const useLocal = (name) => usePhoneState((state) => state.local[name]);
