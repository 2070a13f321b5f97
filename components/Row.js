import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { useIsCramped } from "../hooks/useIsCramped.js";
import { space } from "../theme/index.js";

/** Under large text, two shares are stacked and more go two to a line. */
function EvenRow({ style, children, ...props }) {
  const isCramped = useIsCramped();
  const reflowed = Children.toArray(children).filter(Boolean).length > 2 ? styles.half : styles.whole;
  return (
    <View style={[styles.row, styles.even, isCramped && styles.wrap, style]} {...props}>
      {Children.map(children, (child) => child && <View style={isCramped ? reflowed : styles.share}>{child}</View>)}
    </View>
  );
}

/** Children side by side. `wrap` lets chips flow onto more lines; `even` gives each the same width. */
export default function Row({ wrap = false, even = false, style, ...props }) {
  if (even) return <EvenRow style={style} {...props} />;
  return <View style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.chip },
  wrap: { flexWrap: "wrap", maxWidth: "100%" },
  even: { alignItems: "stretch" },
  share: { flex: 1 },
  half: { flexGrow: 1, flexBasis: "40%" },
  whole: { width: "100%" },
});
