import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { CoverContext, useCover, useFollowingStore } from "../hooks/useCover.js";
import { unseen } from "../theme/index.js";
import { stopAll } from "../utils/stopAll.js";
import KeptPane from "./KeptPane.js";

function useCoverWhile(hidden) {
  const outer = useCover();
  const hiding = useFollowingStore(hidden);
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
    <KeptPane
      hidden={hidden}
      aria-hidden={hidden}
      collapsable={false}
      style={[StyleSheet.absoluteFill, hidden && styles.hidden]}
    >
      <CoverContext value={cover}>{kept}</CoverContext>
    </KeptPane>
  );
}

const styles = StyleSheet.create({
  hidden: unseen,
});
