import { NavigationContext } from "@react-navigation/native";
import { useContext, useMemo, useSyncExternalStore } from "react";

const NO_SCREEN = { isCovered: () => false, subscribe: () => () => {} };

const coverOf = (navigation) => ({
  isCovered: () => !navigation.isFocused(),
  subscribe(onChange) {
    const stops = ["focus", "blur"].map((event) => navigation.addListener(event, onChange));
    return () => stops.forEach((stop) => stop());
  },
});

/** Tells whether another screen lies over this one, and when that changes. Outside any screen, none does. */
export function useCover() {
  const navigation = useContext(NavigationContext);
  return useMemo(() => (navigation ? coverOf(navigation) : NO_SCREEN), [navigation]);
}

export function useIsCovered() {
  const { subscribe, isCovered } = useCover();
  return useSyncExternalStore(subscribe, isCovered);
}
