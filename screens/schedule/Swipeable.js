import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useSwipe } from "./useSwipe.js";

/** A view that answers to a sideways swipe. */
export default function Swipeable({ onSwipe, ...props }) {
  return (
    <GestureDetector gesture={useSwipe(onSwipe)} touchAction="pan-y">
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
