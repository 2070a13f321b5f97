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

/** A mouse ends a drag or swipe with a click on whatever it began on. */
export function swallowClick() {
  const swallow = (event) => event.stopPropagation();
  window.addEventListener("click", swallow, true);
  setTimeout(() => window.removeEventListener("click", swallow, true));
}
