import { useContext, useMemo } from "react";

import { CoverContext, useFollowingStore } from "../hooks/useCover.js";
import { BesideContext } from "../hooks/usePane.js";
import { stopAll } from "../utils/stopAll.js";

/** A screen is covered unless it is in front, or beside the one that is. */
export default function ScreenCover({ name, navigation, children }) {
  const hosting = useFollowingStore(useContext(BesideContext)?.host === name);
  const cover = useMemo(
    () => ({
      isCovered: () => !hosting.getState() && !navigation.isFocused(),
      subscribe: (onChange) =>
        stopAll([
          hosting.subscribe(onChange),
          ...["focus", "blur"].map((event) => navigation.addListener(event, onChange)),
        ]),
    }),
    [hosting, navigation],
  );
  return <CoverContext value={cover}>{children}</CoverContext>;
}
