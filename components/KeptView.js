import { useLayoutEffect, useMemo, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { createStore } from "zustand/vanilla";

import { CoverContext, useCover } from "../hooks/useCover.js";
import { stopAll } from "../utils/stopAll.js";

function useCoverWhile(hidden) {
  const outer = useCover();
  const [hiding] = useState(() => createStore(() => hidden));
  useLayoutEffect(() => hiding.setState(hidden, true), [hiding, hidden]);
  return useMemo(
    () => ({
      isCovered: () => hiding.getState() || outer.isCovered(),
      subscribe: (onChange) => stopAll([hiding.subscribe(onChange), outer.subscribe(onChange)]),
    }),
    [hiding, outer],
  );
}

/**
 * One of several views that fill the same space. Without children it hides the last ones and pauses
 * their queries, so that coming back draws only what has changed, and keeps the place scrolled to.
 */
export default function KeptView({ children }) {
  const hidden = !children;
  const cover = useCoverWhile(hidden);
  const [kept, setKept] = useState(children);
  if (children && children !== kept) setKept(children);

  return (
    <View aria-hidden={hidden} collapsable={false} style={[StyleSheet.absoluteFill, hidden && styles.hidden]}>
      <CoverContext value={cover}>{kept}</CoverContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // With `display: "none"`, a phone would throw the views away.
  hidden: Platform.select({ web: { visibility: "hidden" }, default: { opacity: 0, pointerEvents: "none" } }),
});
