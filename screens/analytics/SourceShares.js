import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import AmountRow from "../../components/AmountRow.js";
import Row from "../../components/Row.js";
import { sum } from "../../domain/money/arithmetic.js";
import { colors, radii, space, tones } from "../../theme/index.js";

const SOURCES = {
  manual: { name: "In the app", color: colors.primary },
  marketplace: { name: "Marketplace", color: colors.pink },
  search: { name: "Search", color: tones.success.text },
  social: { name: "Social", color: tones.pink.text },
  web: { name: "Web", color: colors.deep },
};

// A circle of this radius is 100 round, so a percentage is a length of its edge.
const RADIUS = 50 / Math.PI;
const TWELVE_OCLOCK = 25;

/** A ring of each source's share of the bookings, beside its figures. */
export default function SourceShares({ sources }) {
  return (
    <Row style={styles.shares}>
      <Svg aria-hidden width={96} height={96} viewBox="0 0 40 40">
        {sources.map(({ source, percent }, index) => (
          <Circle
            key={source}
            cx={20}
            cy={20}
            r={RADIUS}
            fill="none"
            stroke={SOURCES[source].color}
            strokeWidth={7}
            strokeDasharray={[percent, 100 - percent]}
            strokeDashoffset={100 + TWELVE_OCLOCK - sum(sources.slice(0, index), (earlier) => earlier.percent)}
          />
        ))}
      </Svg>
      <View style={styles.fill}>
        {sources.map(({ source, count, percent }) => (
          <Row key={source}>
            <View style={[styles.dot, { backgroundColor: SOURCES[source].color }]} />
            <View style={styles.fill}>
              <AmountRow label={SOURCES[source].name} value={`${count} · ${percent}%`} />
            </View>
          </Row>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  shares: { gap: space.card },
  fill: { flex: 1, gap: space.tight },
  dot: { width: 10, height: 10, borderRadius: radii.round },
});
