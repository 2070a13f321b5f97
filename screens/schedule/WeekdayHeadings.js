import { StyleSheet, View } from "react-native";

import { formatDate } from "../../domain/time/format.js";
import { colors, space } from "../../theme/index.js";
import { GUTTER } from "./timeline/metrics.js";
import SmallText from "./timeline/SmallText.js";

export default function WeekdayHeadings({ dates, today }) {
  return (
    <View aria-hidden style={styles.headings}>
      {dates.map((date, index) => (
        <SmallText key={index} strong center color={date === today ? colors.primary : colors.text} style={styles.day}>
          {formatDate(date, "dd D")}
        </SmallText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: "row", paddingLeft: GUTTER, paddingVertical: space.chip },
  day: { flex: 1 },
});
