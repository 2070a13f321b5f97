import { StyleSheet, View } from "react-native";

import Touchable from "../../components/Touchable.js";
import { formatDate } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { colors, layout, radii } from "../../theme/index.js";
import { GUTTER } from "./timeline/metrics.js";
import SmallText from "./timeline/SmallText.js";

/** The heads of a week's columns. Each opens its day. */
export default function WeekdayHeadings({ dates, today, onOpenDay, style }) {
  const business = useBusiness();
  return (
    <View style={[styles.headings, style]}>
      {dates.map((date, index) => (
        <Touchable
          key={index}
          label={`${formatDate(date, business, "ddd D")} ${formatDate(date, business, "MMMM")}`}
          onPress={() => onOpenDay(date)}
          style={styles.day}
        >
          <SmallText>{formatDate(date, business, "ddd")}</SmallText>
          <SmallText
            strong
            center
            color={date === today ? colors.onPrimary : colors.text}
            style={[styles.number, date === today && styles.today]}
          >
            {formatDate(date, business, "D")}
          </SmallText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: "row", paddingLeft: GUTTER },
  day: { flex: 1, minHeight: layout.touch, alignItems: "center", justifyContent: "center" },
  number: { minWidth: 28, overflow: "hidden", fontSize: 14, lineHeight: 21, borderRadius: radii.round },
  today: { backgroundColor: colors.primary },
});
