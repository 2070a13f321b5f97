import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Chip from "../../components/Chip.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { monthAfter, weeksAheadOption, weeksOfMonth } from "../../domain/schedule/agenda/periods.js";
import { formatDate } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { colors, layout, radii } from "../../theme/index.js";

// The usual gaps between a client's visits.
const WEEKS_AHEAD = [4, 6, 8];

function MonthDay({ date, selected, isToday, onPick }) {
  const business = useBusiness();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={formatDate(date, business, "D MMMM YYYY")}
      onPress={() => onPick(date)}
      style={[styles.day, isToday && styles.today, selected && styles.selected]}
    >
      <Text variant={selected || isToday ? "label" : "body"} color={selected ? colors.onPrimary : colors.text}>
        {formatDate(date, business, "D")}
      </Text>
    </Touchable>
  );
}

function Month({ date, today, onPick }) {
  const business = useBusiness();
  const [month, setMonth] = useState(date);
  const weeks = weeksOfMonth(month, business);
  return (
    <View>
      <Row>
        <IconButton plain icon="chevron-back" label="Previous month" onPress={() => setMonth(monthAfter(month, -1))} />
        <Text variant="rowTitle" center aria-live="polite" style={styles.fill}>
          {formatDate(month, business, "MMMM YYYY")}
        </Text>
        <IconButton plain icon="chevron-forward" label="Next month" onPress={() => setMonth(monthAfter(month, 1))} />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[1].map((day) => (
          <Text key={day} variant="caption" center style={styles.fill}>
            {formatDate(day, business, "dd")}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, index) => (
            <View key={index} style={styles.cell}>
              {day && <MonthDay date={day} selected={day === date} isToday={day === today} onPick={onPick} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export default function JumpSheet({ date, today, onPick, onClose }) {
  const shortcuts = WEEKS_AHEAD.map((weeks) => weeksAheadOption(today, weeks));
  return (
    <Sheet title="Jump to a date" onClose={onClose}>
      <Month date={date} today={today} onPick={onPick} />
      <Row wrap style={styles.shortcuts}>
        <Chip title="Today" onPress={() => onPick(today)} />
        {shortcuts.map(({ value, ...words }) => (
          <Chip key={value} {...words} onPress={() => onPick(value)} />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  week: { flexDirection: "row" },
  cell: { flex: 1, height: layout.touch, alignItems: "center" },
  day: {
    width: layout.touch,
    height: layout.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.well,
  },
  today: { backgroundColor: colors.tint },
  selected: { backgroundColor: colors.primary },
  shortcuts: { justifyContent: "center" },
});
