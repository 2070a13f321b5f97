import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { minutesOfClock } from "../domain/time/dates.js";
import { formatDate, formatTimeOfDay } from "../domain/time/format.js";
import { useRegion } from "../hooks/useBusiness.js";
import { colors, fonts } from "../theme/index.js";
import FieldFrame, { fieldBox } from "./FieldFrame.js";
import Text from "./Text.js";

const inputStyle = {
  flex: 1,
  minWidth: 0,
  alignSelf: "stretch",
  padding: 0,
  border: 0,
  outline: "none",
  background: "none",
  fontFamily: fonts.regular,
  fontSize: 15,
  color: colors.text,
};
const coveredStyle = { ...inputStyle, color: "transparent" };

const SHOWN = {
  date: (date, region) => formatDate(date, region, "D MMM YYYY"),
  time: (clock, region) => formatTimeOfDay(minutesOfClock(clock), region),
};

/** The browser's own date or time input. That follows the browser's language, so at rest it shows the business's way. */
export default function DateTimeField({ mode, label, hideLabel, value, onChange, error, hint }) {
  const [focused, setFocused] = useState(false);
  const region = useRegion();
  const isCovered = !focused && Boolean(value);
  return (
    <FieldFrame label={hideLabel ? null : label} error={error} hint={hint}>
      <View style={[fieldBox({ focused, error }), { paddingHorizontal: 10 }]}>
        <input
          type={mode}
          aria-label={label}
          value={value}
          max={mode === "date" ? "2199-12-31" : undefined}
          onChange={({ target }) => target.value && onChange(target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={isCovered ? coveredStyle : inputStyle}
        />
        {isCovered && (
          <Text aria-hidden numberOfLines={1} style={styles.shown}>
            {SHOWN[mode](value, region)}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  shown: { position: "absolute", left: 12, right: 28, fontSize: 15, pointerEvents: "none" },
});
