import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { statusLooks } from "../../components/AppointmentStatus.js";
import Icon from "../../components/Icon.js";
import OutOfSight from "../../components/OutOfSight.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { teamWeek } from "../../domain/schedule/agenda/teamWeek.js";
import { countOf } from "../../domain/core/words.js";
import { formatHour, formatDate } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { colors, layout, space, tones } from "../../theme/index.js";
import NothingBooked from "./NothingBooked.js";
import Swipeable from "./Swipeable.js";
import { GUTTER, LINE, MOST_TEXT_SCALE } from "./timeline/metrics.js";
import SmallText from "./timeline/SmallText.js";
import WeekdayHeadings from "./WeekdayHeadings.js";

const HEIGHT = 96;
const INSET = 3;
// The least that the header and the bars take.
const ABOVE_AND_BELOW = 280;

const solid = (kind, { text }) => ({ kind, fill: text, fillOpacity: 0.36 });
// A request is only pencilled in.
const outlined = (kind, { fill, text }) => ({ kind, fill, stroke: text });
const PAINTS = [
  { kind: "open", fill: colors.card, stroke: colors.outline },
  solid("blocked", tones.blocked),
  ...Object.entries(statusLooks).map(([status, { tone }]) =>
    (status === "requested" ? outlined : solid)(status, tones[tone]),
  ),
];

function roundedBox(x, y, width, height) {
  const r = Math.min(3, height / 2);
  const [across, down] = [width - 2 * r, height - 2 * r];
  const corner = (dx, dy) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  return `M${x + r} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

/** A member's seven days in miniature. One path for each colour keeps a full week quick to draw. */
function Bars({ days, hours, width }) {
  const dayWidth = width / days.length;
  const y = (minute) => ((minute - hours.from) / (hours.to - hours.from)) * HEIGHT + 0.5;
  const outline = (kind) => {
    const inset = kind === "open" ? INSET : INSET + 2;
    const boxes = days.flatMap(({ bars }, index) =>
      (bars[kind] ?? []).map(({ from, to }) =>
        roundedBox(index * dayWidth + inset, y(from), dayWidth - 2 * inset, Math.max(1, y(to) - y(from) - 1.5)),
      ),
    );
    return boxes.join("");
  };
  return (
    <Svg aria-hidden width={width} height={HEIGHT} style={styles.bars}>
      {PAINTS.map(({ kind, ...paint }) => {
        const path = outline(kind);
        return path ? <Path key={kind} d={path} {...paint} /> : null;
      })}
    </Svg>
  );
}

const whenEmpty = ({ bars }) => (bars.open.length ? (bars.blocked ? "None" : "Free") : "Off");

function MemberRow({ row: { member, days, count }, hours, dayNames, width, onOpenMember, onOpenDay }) {
  const business = useBusiness();
  return (
    <View style={styles.row}>
      <Touchable
        label={`${member.name}, ${countOf(count, "appointment")}, open their week`}
        onPress={() => onOpenMember(member.id)}
        style={styles.member}
      >
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.name}>
          {member.name}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {countOf(count, "appointment")}
        </Text>
        <Icon name="chevron-forward" size={16} color={colors.fieldBorder} />
      </Touchable>
      <View style={styles.days}>
        <View aria-hidden style={styles.hours}>
          <SmallText>{formatHour(hours.from, business)}</SmallText>
          <SmallText>{formatHour(hours.to, business)}</SmallText>
        </View>
        <Bars days={days} hours={hours} width={width - GUTTER} />
        {days.map((day, index) => (
          <Touchable
            key={index}
            label={`${member.name}, ${dayNames[index]}, ${day.count ? countOf(day.count, "appointment") : whenEmpty(day)}`}
            onPress={() => onOpenDay(day.date, member.id)}
            style={styles.day}
          >
            <SmallText center>{day.count || whenEmpty(day)}</SmallText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function Legend({ statuses }) {
  const swatches = PAINTS.filter(({ kind }) => statuses.includes(kind));
  return (
    <View aria-hidden style={styles.legend}>
      {swatches.map(({ kind, fill, stroke = fill, fillOpacity = 1 }) => (
        <View key={kind} style={styles.key}>
          <View style={[styles.swatch, { backgroundColor: fill, borderColor: stroke, opacity: fillOpacity }]} />
          <Text variant="caption">{statusLooks[kind]?.title ?? "Blocked"}</Text>
        </View>
      ))}
    </View>
  );
}

/** The whole team's week at a glance: who is full, and where the gaps are. */
export default function TeamWeek({ dates, today, onSwipe, onOpenMember, onOpenDay }) {
  const business = useBusiness();
  const { width, height } = useWindowDimensions();
  const { rows, hours, shown } = useQuery(teamWeek, dates);
  const dayNames = dates.map((date) => formatDate(date, business));
  const members = rows.map((row) => (
    <MemberRow key={row.member.id} row={row} {...{ hours, dayNames, width, onOpenMember, onOpenDay }} />
  ));
  const inSight = Math.ceil((height - ABOVE_AND_BELOW) / (HEIGHT + layout.touch + LINE));
  return (
    <>
      <WeekdayHeadings dates={dates} today={today} onOpenDay={onOpenDay} />
      <ScrollView showsVerticalScrollIndicator={false}>
        <Swipeable onSwipe={onSwipe} style={styles.team}>
          {members.slice(0, inSight)}
          <OutOfSight>
            {members.slice(inSight)}
            <Legend statuses={shown} />
          </OutOfSight>
        </Swipeable>
      </ScrollView>
      {rows.every(({ count }) => !count) && <NothingBooked />}
    </>
  );
}

const styles = StyleSheet.create({
  team: { paddingBottom: 40 },
  row: { borderTopWidth: 1, borderTopColor: colors.outline, paddingBottom: space.tight },
  member: {
    minHeight: layout.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.tight,
    paddingHorizontal: space.between,
  },
  name: { flex: 1 },
  days: { flexDirection: "row" },
  hours: { width: GUTTER, height: HEIGHT, alignItems: "flex-end", justifyContent: "space-between", paddingRight: 3 },
  bars: { position: "absolute", left: GUTTER },
  day: { flex: 1, paddingTop: HEIGHT + 2 },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: space.between,
    padding: space.between,
  },
  key: { flexDirection: "row", alignItems: "center", gap: space.tight },
  swatch: { width: 14, height: 10, borderRadius: 3, borderWidth: 1 },
});
