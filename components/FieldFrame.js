import { StyleSheet, View } from "react-native";

import { colors, layout, radii, space } from "../theme/index.js";
import Text from "./Text.js";

/** The label above a control, and its error or hint below. */
export default function FieldFrame({ label, error, hint, children }) {
  return (
    <View style={styles.frame}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="captionStrong" role="alert" color={colors.dangerText}>
          {error}
        </Text>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

/** The outline that typed and picked fields share. */
export const fieldBox = ({ focused, error }) => [styles.box, focused && styles.focused, error && styles.invalid];

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: layout.field,
    flexDirection: "row",
    alignItems: "center",
    gap: space.chip,
    paddingHorizontal: space.card,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
});
