import { StyleSheet, View } from "react-native";

import Icon from "../../components/Icon.js";
import Text from "../../components/Text.js";
import { colors, radii, shadows, space } from "../../theme/index.js";

export const NOTHING_BOOKED = "No appointments — tap + to add one";

/** Floats over an empty grid, whose slots can still be tapped. */
export default function NothingBooked() {
  return (
    <View style={styles.note}>
      <Icon name="calendar-outline" size={18} />
      <Text variant="label" style={styles.words}>
        {NOTHING_BOOKED}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    position: "absolute",
    bottom: 32,
    maxWidth: "94%",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: space.chip,
    paddingHorizontal: space.card,
    paddingVertical: space.between,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    pointerEvents: "none",
    ...shadows.soft,
  },
  words: { flexShrink: 1 },
});
