import { StyleSheet, View } from "react-native";

import { useIsCramped } from "../hooks/useIsCramped.js";
import { space } from "../theme/index.js";
import Text from "./Text.js";

/** A label on the left and its figure on the right, as in a block of totals. */
export default function AmountRow({ label, value, strong = false, color }) {
  const variant = strong ? "label" : "body";
  const isCramped = useIsCramped();
  return (
    <View style={[styles.row, isCramped && styles.wrap]}>
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={color} style={isCramped ? styles.pushed : styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", columnGap: space.between },
  wrap: { flexWrap: "wrap" },
  label: { flexShrink: 1 },
  pushed: { flexGrow: 1, textAlign: "right" },
  value: { maxWidth: "65%", textAlign: "right" },
});
