import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";

import { useLatest } from "./useLatest.js";

const STARTS_AT = 24;
const COUNTS_FROM = 48;

/** A sideways swipe. `onSwipe` gets 1 for forwards and -1 for back; `onEnd` is called even if it fell short. */
export function useSwipe(onSwipe, onEnd) {
  const latest = useLatest({ onSwipe, onEnd });
  return useMemo(() => {
    let startX = 0;
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-STARTS_AT, STARTS_AT])
      .failOffsetY([-STARTS_AT, STARTS_AT])
      .onBegin(({ absoluteX }) => (startX = absoluteX))
      .onEnd(({ absoluteX }, completed) => {
        latest.current.onEnd();
        if (completed && Math.abs(startX - absoluteX) >= COUNTS_FROM)
          latest.current.onSwipe(Math.sign(startX - absoluteX));
      });
  }, [latest]);
}
