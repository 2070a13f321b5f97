import { useStore } from "zustand";

import { phone } from "../store/phone.js";

/** A slice of `{ started, user, role, ready, loaded, online, slow, config, queue, local, recordsFetched }`. */
export const usePhoneState = (select) => useStore(phone.state, select);

export const useIsOwner = () => usePhoneState((state) => state.role === "owner");

export const useOnline = () => usePhoneState((state) => state.online);

/** A value kept on this phone with `phone.setLocal(name, value)`. */
export const useLocal = (name) => usePhoneState((state) => state.local[name]);
