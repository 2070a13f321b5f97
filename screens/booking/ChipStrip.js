import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../theme/index.js";

/** One line of chips that scrolls to the edges of its card. */
export default function ChipStrip({ label, ref, children }) {
  return (
    <ScrollView
      ref={ref}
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
