import { StyleSheet, Text } from "react-native";

import { colors, fonts, inks } from "../../../theme/index.js";
import { LINE, MOST_TEXT_SCALE } from "./metrics.js";

/** A line of text inside the grid, where height stands for time and cannot grow. Touches pass through it. */
export default function SmallText({ strong = false, center = false, color, style, ...props }) {
  const ink = inks[color ?? (strong ? colors.text : colors.secondary)];
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      style={[styles.plain, strong && styles.strong, center && styles.center, ink, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  plain: { fontFamily: fonts.regular, fontSize: 11, lineHeight: LINE, textAlign: "left", pointerEvents: "none" },
  strong: { fontFamily: fonts.semibold, fontSize: 12 },
  center: { textAlign: "center" },
});
