import { Text as NativeText } from "react-native";

import { colors, type } from "../theme/index.js";

const HEADINGS = ["display", "title", "heading"];

/** `variant` names an entry of the theme's type scale. Captions are secondary unless given a colour. */
export default function Text({ variant = "body", color, center = false, style, ...props }) {
  const ink = color ?? (variant === "caption" ? colors.secondary : colors.text);
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? "heading" : undefined}
      maxFontSizeMultiplier={2}
      style={[type[variant], { color: ink }, center && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
