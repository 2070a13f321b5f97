import { StyleSheet, View } from "react-native";

import { useIsCramped } from "../hooks/useIsCramped.js";
import { fills, layout, radii, space, tones } from "../theme/index.js";
import Icon from "./Icon.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const ICONS = { danger: "alert-circle-outline", warning: "warning-outline", success: "checkmark-circle-outline" };

/** A coloured line of explanation. With `onPress` it is a button that ends in `action`. Empty, it draws nothing. */
export default function Notice({ message, tone = "brand", icon, action, onPress, style }) {
  const isCramped = useIsCramped();
  if (!message) return null;
  const { text, fill } = tones[tone];
  const Box = onPress ? Touchable : View;
  return (
    <Box
      {...(onPress ? { onPress } : { role: tone === "danger" ? "alert" : "status" })}
      style={[styles.notice, isCramped && styles.stacked, fills[fill], style]}
    >
      {!isCramped && <Icon name={icon ?? ICONS[tone] ?? "information-circle-outline"} size={18} color={text} />}
      <Text color={text} style={[styles.message, !isCramped && styles.fill]}>
        {message}
      </Text>
      {action && (
        <Text variant="label" color={text}>
          {action}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: layout.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.chip,
    paddingHorizontal: 14,
    paddingVertical: space.chip,
    borderRadius: radii.field,
  },
  stacked: { flexDirection: "column", alignItems: "stretch", gap: 0 },
  fill: { flex: 1 },
  message: { fontSize: 13, lineHeight: 19 },
});
