import equal from "fast-deep-equal/es6/index.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "../../../theme/index.js";
import AppointmentCard from "./AppointmentCard.js";
import BlockedTime from "./BlockedTime.js";
import EmptySlots from "./EmptySlots.js";
import { band, LINE, ROOMY_FROM } from "./metrics.js";
import SmallText from "./SmallText.js";

function Closed({ from, to }) {
  return <View style={[styles.closed, band({ from, to })]} />;
}

/** A processing gap or clean-up: the dotted tail of an appointment. */
function Interlude({ interlude, worded }) {
  const place = band(interlude);
  const lines = worded ? interlude.words.slice(0, Math.floor(place.height / (LINE + 4))) : [];
  return (
    <View style={[styles.interlude, place]}>
      {lines.map((line) => (
        <SmallText key={line} color={colors.pressed}>
          {line}
        </SmallText>
      ))}
    </View>
  );
}

/** One member's day. Cards are keyed by position, so a change of day reuses their views. */
function Column({ column, width, liftedId, actions }) {
  return (
    <View style={[styles.column, { width }]}>
      {column.closed.map((stretch, index) => (
        <Closed key={index} {...stretch} />
      ))}
      <EmptySlots column={column} onPick={actions.book} />
      {column.blocks.map((block, index) => (
        <BlockedTime key={index} block={block} columnWidth={width} onOpenTimeOff={actions.openTimeOff} />
      ))}
      {column.interludes.map((interlude, index) => (
        <Interlude key={index} interlude={interlude} worded={width >= ROOMY_FROM} />
      ))}
      {column.cards.map((card, index) => (
        <AppointmentCard
          key={index}
          card={card}
          columnWidth={width}
          lifted={card.entry.id === liftedId}
          onPress={actions.openAppointment}
        />
      ))}
    </View>
  );
}

export default memo(Column, equal);

const styles = StyleSheet.create({
  column: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
  closed: { position: "absolute", left: 0, right: 0, backgroundColor: colors.closed },
  interlude: {
    position: "absolute",
    left: 2,
    right: 2,
    paddingTop: 3,
    paddingLeft: 6,
    borderLeftWidth: 3,
    borderStyle: "dotted",
    borderColor: colors.pressed,
    pointerEvents: "none",
  },
});
