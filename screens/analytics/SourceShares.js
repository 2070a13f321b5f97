import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import AmountRow from "../../components/AmountRow.js";
import Row from "../../components/Row.js";
import { SOURCE_NAMES } from "../../domain/schedule/agenda/entries.js";
import { sum } from "../../domain/money/arithmetic.js";
import { colors, radii, space, tones } from "../../theme/index.js";

const SOURCE_COLORS = {
  manual: colors.primary,
  marketplace: colors.pink,
  search: tones.success.text,
  social: tones.pink.text,
  web: colors.deep,
};

// A circle of this radius is 100 round, so a percentage is a length of its edge.
const RADIUS = 50 / Math.PI;
const TWELVE_OCLOCK = 25;

/** A ring of each source's share of the bookings, with its figures. */
export default function SourceShares({ sources }) {
  return (
    <Row wrap style={styles.shares}>
      <Svg aria-hidden width={120} height={120} viewBox="0 0 40 40">
        {sources.map(({ source, percent }, index) => (
          <Circle
            key={source}
            cx={20}
            cy={20}
            r={RADIUS}
            fill="none"
            stroke={SOURCE_COLORS[source]}
            strokeWidth={7}
            strokeDasharray={[percent, 100 - percent]}
            strokeDashoffset={100 + TWELVE_OCLOCK - sum(sources.slice(0, index), (earlier) => earlier.percent)}
          />
        ))}
      </Svg>
      <View style={styles.legend}>
        {sources.map(({ source, count, percent }) => (
          <Row key={source}>
            <View style={[styles.dot, { backgroundColor: SOURCE_COLORS[source] }]} />
            <View style={styles.fill}>
              <AmountRow label={SOURCE_NAMES[source]} value={`${count} · ${percent}%`} />
            </View>
          </Row>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  shares: { justifyContent: "center", gap: space.card },
  legend: { flexGrow: 1, flexBasis: 240, gap: space.tight },
  fill: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: radii.round },
});
