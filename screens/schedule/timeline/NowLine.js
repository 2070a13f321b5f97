import { StyleSheet, View } from "react-native";

import { formatBareTime } from "../../../domain/time/format.js";
import { dateOf, minutesOf } from "../../../domain/time/zone.js";
import { useNow } from "../../../hooks/useNow.js";
import { colors, radii } from "../../../theme/index.js";
import { GUTTER, SCALE } from "./metrics.js";
import SmallText from "./SmallText.js";

const BADGE = 19;

/** A red line across those of the columns that show today, with the time beside the hours. */
export default function NowLine({ columns, columnWidth, business }) {
  const now = useNow();
  const isToday = ({ date }) => date === dateOf(now, business.timeZone);
  const count = columns.filter(isToday).length;
  if (!count) return null;
  const minute = minutesOf(now, business.timeZone);
  const top = minute * SCALE;
  return (
    <>
      <View
        style={[
          styles.line,
          { top, left: GUTTER + columns.findIndex(isToday) * columnWidth, width: count * columnWidth },
        ]}
      />
      <SmallText aria-hidden center allowFontScaling={false} color={colors.onPrimary} style={[styles.time, { top }]}>
        {formatBareTime(minute, business)}
      </SmallText>
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: "absolute", height: 1, backgroundColor: colors.danger, pointerEvents: "none" },
  time: {
    position: "absolute",
    left: 3,
    width: GUTTER - 3,
    marginTop: (1 - BADGE) / 2,
    overflow: "hidden",
    lineHeight: BADGE,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
});
