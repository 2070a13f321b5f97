import { StyleSheet, View } from "react-native";

import Icon from "../../../components/Icon.js";
import Text from "../../../components/Text.js";
import { colors, radii, space } from "../../../theme/index.js";

const STEPS = ["Booked", "Confirmed", "Completed", "Paid"];
const DONE_BY_STATUS = { requested: 1, confirmed: 2, completed: 3 };
const DOT = 24;

/** How far an appointment has come. One that was cancelled or missed has no steps. */
export default function Progress({ entry: { status, saleId } }) {
  if (!DONE_BY_STATUS[status]) return null;
  const done = saleId ? STEPS.length : DONE_BY_STATUS[status];
  return (
    <View accessible role="img" aria-label={`Step ${done} of ${STEPS.length}: ${STEPS[done - 1]}`} style={styles.steps}>
      {STEPS.slice(1).map((step, index) => (
        <View key={step} style={[styles.track, { left: `${12.5 + 25 * index}%` }, index + 1 < done && styles.done]} />
      ))}
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.dot, index < done && styles.done]}>
            {index < done && <Icon name="checkmark" size={14} color={colors.onPrimary} />}
          </View>
          <Text
            variant={index === done - 1 ? "captionStrong" : "caption"}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.name}
          >
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row" },
  step: { flex: 1, alignItems: "center", gap: space.tight },
  track: { position: "absolute", top: DOT / 2 - 2, width: "25%", height: 4, backgroundColor: colors.outline },
  dot: {
    width: DOT,
    height: DOT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  done: { borderColor: colors.primary, backgroundColor: colors.primary },
  name: { fontSize: 11 },
});
