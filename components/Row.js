import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../theme/index.js";

/** Children side by side. `wrap` lets chips flow onto more lines; `even` gives each the same width. */
export default function Row({ wrap = false, even = false, style, children, ...props }) {
  return (
    <View style={[styles.row, wrap && styles.wrap, even && styles.even, style]} {...props}>
      {even ? Children.map(children, (child) => child && <View style={styles.share}>{child}</View>) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.chip },
  wrap: { flexWrap: "wrap", maxWidth: "100%" },
  even: { alignItems: "stretch" },
  share: { flex: 1 },
});
