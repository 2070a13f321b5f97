import { StyleSheet, View } from "react-native";

import { dateOf, minutesOf } from "../../../domain/time/zone.js";
import { useNow } from "../../../hooks/useNow.js";
import { colors, radii } from "../../../theme/index.js";
import { GUTTER, SCALE } from "./metrics.js";

/** A red line across those of the columns that show today. */
export default function NowLine({ columns, columnWidth, timeZone }) {
  const now = useNow();
  const isToday = ({ date }) => date === dateOf(now, timeZone);
  const count = columns.filter(isToday).length;
  if (!count) return null;
  const place = {
    top: minutesOf(now, timeZone) * SCALE - 1,
    left: GUTTER + columns.findIndex(isToday) * columnWidth,
    width: count * columnWidth,
  };
  return (
    <View style={[styles.line, place]}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: "absolute", height: 2, backgroundColor: colors.danger, pointerEvents: "none" },
  dot: { top: -3, left: -4, width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.danger },
});
