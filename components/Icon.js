import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, Text } from "react-native";

import { colors, inks } from "../theme/index.js";

export const glyphFont = { fontFamily: Ionicons.getFontFamily(), userSelect: "none" };

/** The character that draws an icon in `glyphFont`. */
export const glyphOf = (name) => String.fromCharCode(Ionicons.glyphMap[name]);

/**
 * An Ionicon. It is decoration: the control around it carries the name. The font is loaded before
 * any screen, so the glyph is plain text, without the library's two components around it.
 */
export default function Icon({ name, size = 20, color = colors.pressed, style }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, inks[color], { fontSize: size }, style]}>
      {glyphOf(name)}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: glyphFont,
});
