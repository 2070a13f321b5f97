import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { placesOnGrid } from "../../../domain/schedule/agenda/gridPositions.js";
import { formatBareTime, formatTimeOfDay } from "../../../domain/time/format.js";
import { useOpenedBeside } from "../../../hooks/usePane.js";
import { pencilled } from "../../../store/pencilled.js";
import { colors, radii } from "../../../theme/index.js";
import { CORNER, frameOnGrid } from "./metrics.js";
import SmallText from "./SmallText.js";

// These lie over the cards, so that no card is drawn again to show its state.

/** What a finger is on. */
export function Pressed({ target: { columnIndex, card, block, slot }, columnWidth, business }) {
  const place = card ?? block ?? slot;
  if (!place) return null;
  return (
    <View style={[styles.over, slot ? styles.slot : styles.veil, frameOnGrid(place, columnIndex, columnWidth)]}>
      {slot && (
        <SmallText strong color={colors.onPrimary}>
          {formatTimeOfDay(slot.from, business)}
        </SmallText>
      )}
      {card?.resizable && <View style={styles.grip} />}
    </View>
  );
}

const OverCardsOf = ({ id, columns, columnWidth, style }) =>
  columns.flatMap(({ cards }, index) =>
    cards
      .filter(({ entry }) => entry.id === id)
      .map((card) => (
        <View key={`${index} ${card.serial}`} style={[styles.over, style, frameOnGrid(card, index, columnWidth)]} />
      )),
  );

/** Fades the appointment that is being dragged. */
export function Lifted({ drags, ...grid }) {
  const id = useStore(drags, (drag) => drag?.entry.id);
  return id ? <OverCardsOf id={id} style={styles.veil} {...grid} /> : null;
}

/** Rings the appointment that is open beside the diary. */
export function Opened(grid) {
  const id = useOpenedBeside("Appointment")?.id;
  return id ? <OverCardsOf id={id} style={styles.ring} {...grid} /> : null;
}

/** Outlines where the form beside the diary would put its appointment. */
export function Pencilled({ columns, columnWidth, business }) {
  return placesOnGrid(columns, useStore(pencilled)).map((place, key) => (
    <View key={key} style={[styles.over, styles.draft, frameOnGrid(place, place.columnIndex, columnWidth)]}>
      <SmallText strong color={colors.onPrimary} style={styles.draftTime}>
        {formatBareTime(place.from, business)}
      </SmallText>
    </View>
  ));
}

const styles = StyleSheet.create({
  over: { position: "absolute", borderRadius: CORNER, pointerEvents: "none" },
  slot: { justifyContent: "center", paddingLeft: 6, backgroundColor: colors.primary },
  veil: { alignItems: "center", justifyContent: "flex-end", opacity: 0.5, backgroundColor: colors.card },
  grip: { width: 20, height: 3, marginBottom: 3, borderRadius: radii.round, backgroundColor: colors.deep },
  ring: { borderWidth: 2, borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.pink}` },
  draft: { overflow: "hidden", borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.shadow },
  draftTime: { paddingLeft: 4, paddingVertical: 3, backgroundColor: colors.primary },
});
