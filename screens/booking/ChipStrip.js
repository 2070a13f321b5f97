import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../theme/index.js";

/** Scrolls a strip with these `props` to the chip that has `onChosenLayout`, until a person picks one for themselves. */
export function useInSight() {
  const ref = useRef(null);
  const target = useRef(0);
  const scroll = () => target.current !== null && ref.current?.scrollTo({ x: target.current, animated: false });
  return {
    // The chips that start out of sight come later, and only then is there room to scroll.
    props: { ref, onContentSizeChange: scroll },
    onChosenLayout({ nativeEvent: { layout } }) {
      if (target.current !== null) target.current = Math.max(0, layout.x - layout.width - space.section);
      scroll();
    },
    leaveToFinger() {
      target.current = null;
    },
  };
}

/** One line of chips that scrolls to the edges of its card. */
export default function ChipStrip({ label, children, ...props }) {
  return (
    <ScrollView
      {...props}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.card },
  chips: { gap: space.chip, paddingHorizontal: space.card },
});
