import { Fragment } from "react";
import { PixelRatio, ScrollView, StyleSheet, View } from "react-native";

import Card from "../../components/Card.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { minutesOfClock } from "../../domain/time/dates.js";
import { formatDate, formatHour } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { colors, fills, layout, space, tones } from "../../theme/index.js";

const CELL_GAP = 3;
// The weekdays come again this often, so that one row of them is always in view.
const ROWS_PER_HEADING = { narrow: 4, wide: 8 };
const RESTING = { text: colors.secondary, fill: colors.page };

/** Why a member is not in, if they are not. */
function absenceOf({ ranges, source, onLeave }) {
  if (onLeave) return "Time off";
  if (ranges.length) return null;
  return source === "closure" ? "Closed" : "Off";
}

function toneOf({ ranges, source, onLeave }) {
  if (onLeave || source === "closure") return tones.blocked;
  if (source === "shift") return tones.warning;
  return ranges.length ? tones.brand : RESTING;
}

/** Each period on a line, or on a phone the first and last time. */
function hoursOf({ ranges }, business, isWide) {
  const hour = (clock) => formatHour(minutesOfClock(clock), business).replace(" ", "");
  if (isWide) return ranges.map((range) => range.map(hour).join(" – ")).join("\n");
  return [ranges[0][0], ranges.at(-1)[1]].map((clock) => hour(clock).replace(/(:\d\d)[ap]m/, "$1")).join("\n");
}

function Cell({ member, day, business, isWide, onPick }) {
  const { text, fill } = toneOf(day);
  const isShift = day.source === "shift";
  const words = absenceOf(day) ?? hoursOf(day, business, isWide);
  const spoken = `${member.name}, ${formatDate(day.date, business)}, ${words.replaceAll("\n", isWide ? ", " : " – ")}`;
  const label = isShift ? `${spoken}, this day only` : spoken;
  const Box = onPick ? Touchable : View;
  return (
    <Box
      {...(onPick
        ? { label, onPress: () => onPick({ member, day }) }
        : { role: "img", accessible: true, "aria-label": label })}
      style={[styles.cell, styles.filled, fills[fill]]}
    >
      <Text aria-hidden variant="captionStrong" color={text} center style={!isWide && styles.small}>
        {words}
        {isShift && "*"}
      </Text>
    </Box>
  );
}

/** The team's week. A phone puts each name above its row. `onPick` gets `{ member, day }`. */
export default function RosterGrid({ rows, dates, today, onPick }) {
  const business = useBusiness();
  const isWide = useIsWide();
  const minWidth = dates.length * (layout.touch * PixelRatio.getFontScale() + CELL_GAP);
  const heading = (
    <View style={[styles.cells, isWide && styles.pastNames]}>
      {dates.map((date) => (
        <Text
          key={date}
          variant="captionStrong"
          color={date === today ? colors.pressed : colors.secondary}
          center
          style={styles.cell}
        >
          {formatDate(date, business, isWide ? "ddd D" : "ddd\nD")}
        </Text>
      ))}
    </View>
  );
  return (
    <Card style={!isWide && styles.narrow}>
      <ScrollView horizontal focusable contentContainerStyle={[styles.grid, { minWidth }]}>
        {rows.map(({ member, days }, index) => (
          <Fragment key={member.id}>
            {index % ROWS_PER_HEADING[isWide ? "wide" : "narrow"] === 0 && heading}
            <View style={isWide && styles.beside}>
              <Text variant="label" numberOfLines={2} style={isWide ? styles.nameBeside : styles.nameAbove}>
                {member.name}
              </Text>
              <View style={[styles.cells, isWide && styles.cell]}>
                {days.map((day) => (
                  <Cell key={day.date} member={member} day={day} business={business} isWide={isWide} onPick={onPick} />
                ))}
              </View>
            </View>
          </Fragment>
        ))}
      </ScrollView>
    </Card>
  );
}

const NAME_WIDTH = 120;

const styles = StyleSheet.create({
  narrow: { paddingHorizontal: space.chip },
  grid: { width: "100%", flexDirection: "column", gap: space.chip },
  beside: { flexDirection: "row", alignItems: "center" },
  nameBeside: { width: NAME_WIDTH, paddingRight: space.chip },
  nameAbove: { paddingHorizontal: space.tight, paddingBottom: 2 },
  pastNames: { marginLeft: NAME_WIDTH },
  cells: { flexDirection: "row", gap: CELL_GAP },
  cell: { flexGrow: 1, flexBasis: 0 },
  filled: { minHeight: 48, justifyContent: "center", borderRadius: 12 },
  small: { paddingHorizontal: 2, fontSize: 11, lineHeight: 16 },
});
