import { createContext, useContext, useEffect, useState, useSyncExternalStore } from "react";
import { createStore } from "zustand/vanilla";

/** Each screen gives a cover to what is inside it, and a view may give another. Outside any screen, nothing covers. */
export const CoverContext = createContext({ isCovered: () => false, subscribe: () => () => {} });

/** Tells whether something lies over this screen or view, and when that changes. */
export const useCover = () => useContext(CoverContext);

export function useIsCovered() {
  const { subscribe, isCovered } = useCover();
  return useSyncExternalStore(subscribe, isCovered);
}

/** A store that follows `value`, so that a cover built on it keeps its identity. */
export function useFollowingStore(value) {
  const [store] = useState(() => createStore(() => value));
  // Not a layout effect: the queries beneath must have their new arguments first, or they would also run with the old.
  useEffect(() => store.setState(value, true), [store, value]);
  return store;
}
