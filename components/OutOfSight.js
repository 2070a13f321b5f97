import { useDeferredValue } from "react";

/** For what starts beyond the screen's edge: it is drawn a moment after the rest, so that the tap is answered first. */
export default function OutOfSight({ children }) {
  return useDeferredValue(true, false) && children;
}
