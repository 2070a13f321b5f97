import { Children, useDeferredValue } from "react";

/**
 * For what starts beyond the screen's edge: it is drawn a moment after the rest, so that the tap is answered first.
 * With `from`, the children before that one are in sight.
 */
export default function OutOfSight({ from = 0, children }) {
  return Children.toArray(children).slice(0, useDeferredValue(Infinity, from));
}
