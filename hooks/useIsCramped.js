import { useWindowDimensions } from "react-native";

import { usePaneWidth } from "./usePane.js";

// The narrowest screen, at the usual text size, on which words still fit side by side.
const LEAST_ROOM = 290;

/** Whether the phone's text is so large that what sits side by side should be stacked. */
export function useIsCramped() {
  const { fontScale } = useWindowDimensions();
  return usePaneWidth() / fontScale < LEAST_ROOM;
}
