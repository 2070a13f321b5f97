import { useMemo } from "react";

const ECHO = 150;

/** A browser ends a drag or swipe with a click. Call `expect` as it ends, and give `swallow` to `onClickCapture`. */
export function useClickEcho() {
  return useMemo(() => {
    let until = 0;
    return {
      expect: () => (until = Date.now() + ECHO),
      swallow: (event) => Date.now() < until && event.stopPropagation(),
    };
  }, []);
}
