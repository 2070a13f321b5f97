import { useLayoutEffect, useRef } from "react";

/** A ref to the latest `value`, for gestures and handlers, which outlive a render. */
export function useLatest(value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
