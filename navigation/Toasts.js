import { useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { useStore } from "zustand";

import { shownDate } from "../store/shownDate.js";
import { colors, layout, space, type } from "../theme/index.js";

const HEADER_HEIGHT = 64;
const BOTTOM_BAR_HEIGHT = 84;
const WIDEST = 460;

const toastOptions = {
  titleStyle: type.label,
  actionButtonStyle: {
    minHeight: layout.touch,
    justifyContent: "center",
    paddingHorizontal: space.gutter,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  actionButtonTextStyle: { ...type.label, color: colors.pressed },
};

/** One at a time: under a page's header, so that Back is never covered, and at the foot of the schedule. */
export default function Toasts() {
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // A toast that changes place is mounted afresh, which can wait for the new screen.
  const overSchedule = useDeferredValue(useStore(shownDate, (shown) => shown.inView));
  const foot = bottom + (width >= layout.deskFrom ? space.section : BOTTOM_BAR_HEIGHT);
  return (
    <Toaster
      theme="light"
      visibleToasts={1}
      duration={3000}
      position={overSchedule ? "bottom-center" : "top-center"}
      offset={overSchedule ? foot : top + HEADER_HEIGHT}
      positionerStyle={{ maxWidth: WIDEST, left: Math.max(0, (width - WIDEST) / 2) }}
      toastOptions={toastOptions}
    />
  );
}
