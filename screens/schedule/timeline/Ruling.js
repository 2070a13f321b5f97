import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import Text from "../../../components/Text.js";
import { hoursInUse } from "../../../domain/schedule/agenda/gridPositions.js";
import { formatHour } from "../../../domain/time/format.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { colors } from "../../../theme/index.js";
import { band, GUTTER, SCALE } from "./metrics.js";

const HOURS = Array.from({ length: 23 }, (_, index) => (index + 1) * 60);
const HOUR_HEIGHT = 60 * SCALE;

/** The hours are one text with a line to each, which is quicker to draw than a text for each. */
export function HourNames() {
  const business = useBusiness();
  return (
    <Text aria-hidden variant="caption" allowFontScaling={false} style={styles.names}>
      {HOURS.map((minutes) => formatHour(minutes, business)).join("\n")}
    </Text>
  );
}

/**
 * All that lies under the cards, as one picture: working time in white, the lines, and the dots of gaps and
 * clean-up. It leaves out the night, since Android keeps a picture as a bitmap.
 */
export default function Ruling({ columns, columnWidth }) {
  const hours = hoursInUse(columns);
  const { top, height } = band(hours);
  const width = columns.length * columnWidth;
  const y = (minute) => Math.round(minute * SCALE - top);
  const inEach = (draw) => columns.flatMap((column, index) => draw(column, Math.round(index * columnWidth))).join("");
  const across = (offset) => HOURS.map((minute) => `M0 ${y(minute + offset) + 0.5}H${width}`).join("");

  const working = inEach((column, x) =>
    column.working.map(([from, to]) => `M${x} ${y(from)}h${Math.ceil(columnWidth)}V${y(to)}H${x}z`),
  );
  const interludes = inEach((column, x) =>
    column.interludes.map(({ from, to }) => `M${x + 3.5} ${y(from) + 2}V${y(to)}`),
  );

  return (
    <View aria-hidden style={[styles.picture, { top }]}>
      <Svg width={width} height={height + 1}>
        <Path d={working} fill={colors.card} />
        <Path d={across(30)} stroke={colors.hairline} strokeDasharray="3 3" />
        <Path d={across(0) + inEach((_, x) => `M${x + 0.5} 0V${height}`)} stroke={colors.outline} strokeOpacity={0.7} />
        <Path d={interludes} stroke={colors.pressed} strokeWidth={2.5} strokeLinecap="round" strokeDasharray="0.1 5" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: "absolute", left: GUTTER, pointerEvents: "none" },
  names: {
    width: GUTTER,
    paddingTop: HOUR_HEIGHT / 2,
    paddingRight: 5,
    fontSize: 11,
    lineHeight: HOUR_HEIGHT,
    textAlign: "right",
    backgroundColor: colors.card,
  },
});
