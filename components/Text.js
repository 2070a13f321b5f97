import { Text as NativeText, StyleSheet } from "react-native";

import { colors, inks, type } from "../theme/index.js";

const HEADINGS = ["display", "title", "heading"];
// Large type grows less, or its words would break.
const MOST_SCALE = { display: 1.3, hero: 1.3, title: 1.4, amount: 1.4, heading: 1.5 };

/** `variant` names an entry of the theme's type scale. Captions are secondary unless given a theme colour. */
export default function Text({ variant = "body", color, center = false, style, ...props }) {
  const ink = color ?? (variant === "caption" ? colors.secondary : colors.text);
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? "heading" : undefined}
      maxFontSizeMultiplier={MOST_SCALE[variant] ?? 2}
      style={[styles.text, faces[variant], inks[ink], center && styles.center, style]}
      {...props}
    />
  );
}

const faces = StyleSheet.create({ ...type });

const styles = StyleSheet.create({
  // What a phone does anyway. A browser would squeeze text in a row, but never below its longest word.
  text: { flexShrink: 0, minWidth: 0, maxWidth: "100%" },
  center: { textAlign: "center" },
});
