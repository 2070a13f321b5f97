import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While `onBack` is given, Android's back button calls it instead of leaving the screen. */
export function useBackButton(onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
