import { StyleSheet, View } from "react-native";

import Text from "../../../components/Text.js";
import { formatHour } from "../../../domain/time/format.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { colors } from "../../../theme/index.js";
import { GUTTER, SCALE } from "./metrics.js";

const HOURS = Array.from({ length: 23 }, (_, index) => (index + 1) * 60);
const HOUR_HEIGHT = 60 * SCALE;

/** The hours are one text with a line to each, which is quicker to draw than a text for each. */
export default function HourLines() {
  const business = useBusiness();
  return (
    <View aria-hidden style={styles.layer}>
      {HOURS.map((hour) => (
        <View key={hour} style={styles.hour} />
      ))}
      <Text variant="caption" allowFontScaling={false} style={styles.names}>
        {HOURS.map((minutes) => formatHour(minutes, business)).join("\n")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, paddingTop: 1, pointerEvents: "none" },
  hour: { height: HOUR_HEIGHT, marginLeft: GUTTER, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  names: {
    position: "absolute",
    top: HOUR_HEIGHT / 2,
    width: GUTTER - 5,
    fontSize: 11,
    lineHeight: HOUR_HEIGHT,
    textAlign: "right",
  },
});
