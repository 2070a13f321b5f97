import { StyleSheet, View } from "react-native";

import { colors, radii } from "../theme/index.js";
import IconButton from "./IconButton.js";
import Text from "./Text.js";

/** A whole number between minus and plus. `label` names what is counted. */
export default function Stepper({ label, value, onChange, min = 0, max = Infinity, step = 1, format = String }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        plain
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value - step < min}
        onPress={() => onChange(value - step)}
      />
      <Text variant="label" aria-live="polite">
        {format(value)}
      </Text>
      <IconButton
        plain
        icon="add"
        label={`Increase ${label}`}
        disabled={value + step > max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
