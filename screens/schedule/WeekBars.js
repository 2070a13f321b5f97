import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { statusLooks } from "../../components/AppointmentStatus.js";
import Text from "../../components/Text.js";
import { formatHour } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { colors, fills, space, tones } from "../../theme/index.js";

const PAINTS = [
  { kind: "open", title: "Free", fill: colors.outline },
  { kind: "blocked", title: "Blocked", fill: colors.fieldBorder },
  ...Object.entries(statusLooks).map(([kind, { title, tone }]) => ({ kind, title, fill: tones[tone].text })),
];
const MARGIN = 1.5;
const CORNER = 9;

function roundedBox(x, y, width, height) {
  const [across, down] = [width - 2 * CORNER, height - 2 * CORNER];
  const corner = (dx, dy) => `a${CORNER} ${CORNER} 0 0 1 ${dx * CORNER} ${dy * CORNER}`;
  return `M${x + CORNER} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

/** A tile for each working day, with the day in miniature along its foot. One path for each colour draws them all. */
export default function WeekBars({ rows, hours, sizes }) {
  const cells = rows.flatMap(({ days }, row) =>
    days.map((day, at) => ({ ...day, x: sizes.names + at * sizes.day, y: row * sizes.row })).filter(({ off }) => !off),
  );
  const [inset, thickness, between] = sizes.isWordy ? [10, 6, 1] : [6, 4, 0];
  const scale = (sizes.day - 2 * inset) / (hours.to - hours.from);
  const tiles = cells.map(({ x, y }) =>
    roundedBox(x + MARGIN, y + MARGIN, sizes.day - 2 * MARGIN, sizes.row - 2 * MARGIN),
  );
  const barsOf = (kind) =>
    cells.flatMap(({ bars, x, y }) =>
      (bars[kind] ?? []).map(({ from, to }) => {
        const [left, length] = [x + inset + (from - hours.from) * scale, Math.max(1, (to - from) * scale - between)];
        return `M${left.toFixed(1)} ${y + sizes.row - 2 * thickness}h${length.toFixed(1)}`;
      }),
    );

  return (
    <Svg aria-hidden width={sizes.names + 7 * sizes.day} height={rows.length * sizes.row} style={styles.picture}>
      <Path d={tiles.join("")} fill={colors.card} stroke={colors.outline} />
      {PAINTS.map(({ kind, fill }) => (
        <Path key={kind} d={barsOf(kind).join("")} stroke={fill} strokeWidth={thickness} />
      ))}
    </Svg>
  );
}

export function Legend({ kinds, hours }) {
  const business = useBusiness();
  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="caption" center>
        {`Bookings, free time, and the day from ${formatHour(hours.from, business)} to ${formatHour(hours.to, business)}`}
      </Text>
      {PAINTS.filter(({ kind }) => kinds.includes(kind)).map(({ kind, title, fill }) => (
        <View key={kind} style={styles.key}>
          <View style={[styles.swatch, fills[fill]]} />
          <Text variant="caption">{title}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: "absolute" },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: space.between,
    rowGap: space.tight,
    padding: space.between,
  },
  key: { flexDirection: "row", alignItems: "center", gap: space.tight },
  swatch: { width: 14, height: 6 },
});
