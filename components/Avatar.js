import { StyleSheet, View } from "react-native";

import { colors, radii } from "../theme/index.js";
import Text from "./Text.js";

const initialsOf = (name, count) =>
  name
    .split(/\s+/)
    .slice(0, count)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();

export default function Avatar({ name, size = 40 }) {
  const lettering = { fontSize: Math.max(12, size * 0.36), lineHeight: size };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text variant="label" color={colors.pressed} allowFontScaling={false} style={lettering}>
        {initialsOf(name, size < 32 ? 1 : 2)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.round, backgroundColor: colors.tint },
});
