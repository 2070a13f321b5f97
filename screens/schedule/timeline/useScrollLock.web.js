import { useEffect } from "react";

/** Stops a finger from scrolling `scroller` while `held.current` is set. */
export function useScrollLock(scroller, held) {
  useEffect(() => {
    const node = scroller.current.getScrollableNode();
    const hold = (event) => held.current && event.cancelable && event.preventDefault();
    node.addEventListener("touchmove", hold, { passive: false });
    node.addEventListener("contextmenu", hold);
    return () => {
      node.removeEventListener("touchmove", hold);
      node.removeEventListener("contextmenu", hold);
    };
  }, [scroller, held]);
}
