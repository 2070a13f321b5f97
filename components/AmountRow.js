import { StyleSheet, View } from "react-native";

import { space } from "../theme/index.js";
import Text from "./Text.js";

/** A label on the left and its figure on the right, as in a block of totals. */
export default function AmountRow({ label, value, strong = false, color }) {
  const variant = strong ? "label" : "body";
  return (
    <View style={styles.row}>
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", gap: space.between },
  label: { flexShrink: 1 },
  value: { maxWidth: "65%", textAlign: "right" },
});
