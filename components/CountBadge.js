import { StyleSheet, View } from "react-native";

import { colors, radii } from "../theme/index.js";
import Text from "./Text.js";

/** A red count over an icon's corner. Its control's name should say the count too. */
export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="captionStrong" color={colors.onPrimary} allowFontScaling={false} style={styles.count}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
  count: { fontSize: 11 },
});
