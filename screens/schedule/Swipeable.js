import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useClickEcho } from "./useClickEcho.js";
import { useSwipe } from "./useSwipe.js";

/** A view that answers to a sideways swipe. */
export default function Swipeable({ onSwipe, ...props }) {
  const echo = useClickEcho();
  return (
    <GestureDetector gesture={useSwipe(onSwipe, echo.expect)} touchAction="pan-y">
      <View collapsable={false} onClickCapture={echo.swallow} {...props} />
    </GestureDetector>
  );
}
