import { usePaneWidth } from "./usePane.js";
import { useWindow } from "./useWindow.js";

// The narrowest screen, at the usual text size, on which words still fit side by side.
const LEAST_ROOM = 290;

/** Whether the phone's text is so large that what sits side by side should be stacked. */
export function useIsCramped() {
  const { fontScale } = useWindow();
  return usePaneWidth() / fontScale < LEAST_ROOM;
}
