import { useEffect } from "react";
import { AppState } from "react-native";

/** Calls `onReturn` each time the app comes to the foreground. */
export function useForeground(onReturn) {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => state === "active" && onReturn());
    return () => subscription.remove();
  }, [onReturn]);
}
