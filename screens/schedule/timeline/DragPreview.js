import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import Icon from "../../../components/Icon.js";
import Text from "../../../components/Text.js";
import { formatTimeOfDay, formatDuration } from "../../../domain/time/format.js";
import { minutesBetween } from "../../../domain/time/units.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { colors, radii, shadows, space, tones } from "../../../theme/index.js";
import { band, GUTTER, LINE } from "./metrics.js";
import SmallText from "./SmallText.js";

const VERDICTS = {
  free: { ...tones.success, icon: "checkmark-circle" },
  caution: { ...tones.warning, icon: "alert-circle" },
  conflict: { ...tones.danger, icon: "warning" },
  impossible: { ...tones.danger, icon: "ban" },
};

/** Where a dragged appointment would land. */
export function DragGhost({ drags, columnWidth }) {
  const business = useBusiness();
  const drag = useStore(drags);
  if (!drag) return null;
  const { text, fill } = VERDICTS[drag.verdict.level];
  const { start, end } = drag.target.move;
  const place = { ...band(drag.target), left: GUTTER + drag.columnIndex * columnWidth, width: columnWidth };
  return (
    <View style={[styles.ghost, place, { backgroundColor: fill, borderColor: text }]}>
      <SmallText strong color={text}>
        {drag.entry.shortName}
      </SmallText>
      {place.height > 2.5 * LINE && <SmallText color={text}>{formatTimeOfDay(drag.target.from, business)}</SmallText>}
      {place.height > 3.5 * LINE && <SmallText color={text}>{formatDuration(minutesBetween(start, end))}</SmallText>}
    </View>
  );
}

/** The same in words, above the grid, where the finger does not hide it. */
export function DragVerdict({ drags }) {
  const verdict = useStore(drags, (drag) => drag?.verdict);
  if (!verdict) return null;
  const { text, fill, icon } = VERDICTS[verdict.level];
  return (
    <View role="status" style={[styles.verdict, { backgroundColor: fill, borderColor: text }]}>
      <Icon name={icon} size={18} color={text} />
      <View style={styles.words}>
        <Text variant="label" color={text}>
          {verdict.times}
        </Text>
        <Text variant="caption" color={text} numberOfLines={2}>
          {verdict.words}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ghost: {
    position: "absolute",
    overflow: "hidden",
    paddingTop: 2,
    paddingHorizontal: 6,
    borderRadius: 12,
    borderWidth: 2,
    pointerEvents: "none",
    boxShadow: `0 6px 16px ${colors.scrim}`,
  },
  verdict: {
    position: "absolute",
    top: space.chip,
    maxWidth: "94%",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: space.chip,
    paddingHorizontal: space.between,
    paddingVertical: space.chip,
    borderRadius: radii.field,
    borderWidth: 1,
    pointerEvents: "none",
    ...shadows.soft,
  },
  words: { flexShrink: 1 },
});
