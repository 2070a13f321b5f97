import { StyleSheet, View } from "react-native";

import { colors, space } from "../theme/index.js";
import Text from "./Text.js";

/** The big title that opens a step of signing in or setting up. */
export default function Intro({ eyebrow, title, message }) {
  return (
    <View style={styles.intro}>
      {eyebrow && (
        <Text variant="captionStrong" color={colors.pressed} style={styles.eyebrow}>
          {eyebrow}
        </Text>
      )}
      <Text variant="display">{title}</Text>
      <Text color={colors.secondary}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.chip, paddingVertical: space.between },
  eyebrow: { letterSpacing: 1.5, textTransform: "uppercase" },
});
