import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";

import { useLatest } from "../../hooks/useLatest.js";
import { swallowClick } from "./gestureGuards";

const SLOP = 24;

/** A sideways swipe. `onSwipe` gets 1 for forwards and -1 for back. */
export function useSwipe(onSwipe) {
  const latest = useLatest(onSwipe);
  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onEnd(({ translationX }, completed) => {
          swallowClick();
          if (completed && Math.abs(translationX) >= SLOP) latest.current(-Math.sign(translationX));
        }),
    [latest],
  );
}
