import { useRef, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { slotAround } from "../../../domain/schedule/agenda/gridPositions.js";
import { formatTimeOfDay, formatDate } from "../../../domain/time/format.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { colors } from "../../../theme/index.js";
import { band, SCALE } from "./metrics.js";
import SmallText from "./SmallText.js";

/**
 * A column's free time. It is one control that works out the slot from the touch, since a control
 * for each slot would make a day slow to draw. A keyboard or screen reader picks no slot.
 */
export default function EmptySlots({ column, onPick }) {
  const business = useBusiness();
  const [pressed, setPressed] = useState(null);
  const slot = useRef(null);

  function pressIn({ nativeEvent: { locationY } }) {
    slot.current = locationY >= 0 ? slotAround(locationY / SCALE) : null;
    setPressed(slot.current);
  }

  function press() {
    onPick(column, slot.current);
    slot.current = null;
  }

  return (
    <Pressable
      role="button"
      aria-label={`Book with ${column.member.name}, ${formatDate(column.date, business)}`}
      onPressIn={pressIn}
      onPressOut={() => setPressed(null)}
      onPress={press}
      style={StyleSheet.absoluteFill}
    >
      {pressed && (
        <View style={[styles.slot, band(pressed)]}>
          <SmallText strong color={colors.onPrimary}>
            {formatTimeOfDay(pressed.from, business)}
          </SmallText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: "absolute",
    left: 2,
    right: 2,
    justifyContent: "center",
    paddingLeft: 6,
    borderRadius: 10,
    backgroundColor: colors.primary,
    pointerEvents: "none",
  },
});
