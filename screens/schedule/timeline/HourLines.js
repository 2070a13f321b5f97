import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { formatTimeOfDay } from "../../../domain/time/format.js";
import { colors } from "../../../theme/index.js";
import { GUTTER, LINE, SCALE } from "./metrics.js";
import SmallText from "./SmallText.js";

const HOURS = Array.from({ length: 23 }, (_, index) => (index + 1) * 60);

export default memo(function HourLines() {
  return (
    <View aria-hidden style={styles.layer}>
      {HOURS.map((minutes) => (
        <View key={minutes} style={[styles.line, { top: minutes * SCALE }]}>
          <SmallText maxFontSizeMultiplier={1.1} style={styles.hour}>
            {formatTimeOfDay(minutes).replace(":00", "")}
          </SmallText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  line: { position: "absolute", left: GUTTER, right: 0, height: 1, backgroundColor: colors.hairline },
  hour: { position: "absolute", top: -LINE / 2, left: -GUTTER, width: GUTTER - 5, textAlign: "right" },
});
