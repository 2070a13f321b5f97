import { NavigationContext } from "@react-navigation/native";
import { createContext, useContext, useMemo, useSyncExternalStore } from "react";

import { stopAll } from "../utils/stopAll.js";

const NO_SCREEN = { isCovered: () => false, subscribe: () => () => {} };

const coverOf = (navigation) => ({
  isCovered: () => !navigation.isFocused(),
  subscribe: (onChange) => stopAll(["focus", "blur"].map((event) => navigation.addListener(event, onChange))),
});

/** Gives what is inside it a cover other than its screen's. */
export const CoverContext = createContext(null);

/** Tells whether something lies over this screen or view, and when that changes. Outside any screen, nothing does. */
export function useCover() {
  const given = useContext(CoverContext);
  const navigation = useContext(NavigationContext);
  return useMemo(() => given ?? (navigation ? coverOf(navigation) : NO_SCREEN), [given, navigation]);
}

export function useIsCovered() {
  const { subscribe, isCovered } = useCover();
  return useSyncExternalStore(subscribe, isCovered);
}
