import { StyleSheet } from "react-native";

import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { formatDate } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { colors, radii } from "../../theme/index.js";
import Swipeable from "./Swipeable.js";
import { MOST_TEXT_SCALE } from "./timeline/metrics.js";

function Day({ date, isSelected, isToday, onPick }) {
  const business = useBusiness();
  const color = isSelected ? colors.pressed : colors.onPrimary;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${formatDate(date, business)}${isToday ? ", today" : ""}`}
      onPress={() => onPick(date)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant="caption" color={color} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
        {formatDate(date, business, "ddd")}
      </Text>
      <Text variant="rowTitle" color={color} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
        {formatDate(date, business, "D")}
      </Text>
    </Touchable>
  );
}

/** The seven days of a week. Today is ringed, and the chosen day is filled. */
export default function WeekStrip({ dates, selected, today, onPick, onSwipe }) {
  return (
    <Swipeable role="radiogroup" aria-label="Day" onSwipe={onSwipe} style={styles.strip}>
      {dates.map((date, index) => (
        <Day key={index} date={date} isSelected={date === selected} isToday={date === today} onPick={onPick} />
      ))}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", justifyContent: "space-around" },
  day: {
    flex: 1,
    maxWidth: 50,
    alignItems: "center",
    paddingVertical: 3,
    borderRadius: radii.well,
    borderWidth: 1,
    borderColor: "transparent",
  },
  today: { borderColor: colors.onPrimary },
  selected: { backgroundColor: colors.card },
});
