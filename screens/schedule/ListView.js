import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { statusLooks } from "../../components/AppointmentStatus.js";
import Chip from "../../components/Chip.js";
import EmptyState from "../../components/EmptyState.js";
import ExportButton from "../../components/ExportButton.js";
import List from "../../components/List.js";
import ListRow from "../../components/ListRow.js";
import { dotted } from "../../domain/core/words.js";
import { dayList } from "../../domain/schedule/agenda/entries.js";
import { byStart } from "../../domain/schedule/heldTime.js";
import { useQuery } from "../../hooks/useRecords.js";
import { layout, space } from "../../theme/index.js";
import EntryCard from "./EntryCard.js";
import { NOTHING_BOOKED } from "./NothingBooked.js";
import RequestCard from "./RequestCard.js";
import Swipeable from "./Swipeable.js";
import { useStatusActions } from "./useStatusActions.js";

function BlockRow({ block }) {
  const navigation = useNavigation();
  const isTimeOff = block.kind === "timeOff";
  return (
    <ListRow
      card
      icon={isTimeOff ? "airplane-outline" : "calendar-outline"}
      tone="blocked"
      title={`${block.title} · ${block.staffName}`}
      subtitle={dotted(block.times, block.note)}
      onPress={isTimeOff ? () => navigation.navigate("TimeOff", { id: block.id }) : undefined}
    />
  );
}

function StatusChips({ entries, value, onChange }) {
  const counted = Object.entries(statusLooks)
    .map(([status, { title }]) => ({ status, title, count: entries.filter((entry) => entry.status === status).length }))
    .filter(({ count }) => count > 0);
  if (counted.length < 2) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Status"
      showsHorizontalScrollIndicator={false}
      style={styles.chipBar}
      contentContainerStyle={styles.chips}
    >
      {[{ status: null, title: "All", count: entries.length }, ...counted].map(({ status, ...chip }) => (
        <Chip key={chip.title} selected={status === value} onPress={() => onChange(status)} {...chip} />
      ))}
    </ScrollView>
  );
}

/** A day in time order, cancellations included. */
export default function ListView({ date, staffIds, onSwipe }) {
  const { entries, blocks } = useQuery(dayList, date, staffIds);
  const actions = useStatusActions();
  const [wanted, setWanted] = useState(null);
  const matching = entries.filter((entry) => entry.status === wanted);
  const empty = !entries.length && <EmptyState icon="calendar-outline" title={NOTHING_BOOKED} />;

  function renderItem(item) {
    if (item.kind) return <BlockRow block={item} />;
    return item.status === "requested" ? <RequestCard entry={item} actions={actions} /> : <EntryCard entry={item} />;
  }

  return (
    <>
      <StatusChips entries={entries} value={matching.length ? wanted : null} onChange={setWanted} />
      <Swipeable onSwipe={onSwipe} style={styles.list}>
        <List
          items={matching.length ? matching : [...blocks, ...entries].sort(byStart)}
          getItemType={(item) => item.kind ?? item.status}
          renderItem={renderItem}
          header={empty || null}
          ListFooterComponent={
            empty ? null : (
              <ExportButton
                kind="appointments"
                period={{ unit: "day", from: date, to: date }}
                title="Export appointments"
              />
            )
          }
        />
      </Swipeable>
      {actions.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  chipBar: { flexGrow: 0, flexShrink: 0, width: "100%", maxWidth: layout.contentWidth, alignSelf: "center" },
  chips: { gap: space.chip, paddingHorizontal: space.gutter, paddingVertical: space.tight },
  list: { flex: 1, width: "100%", maxWidth: layout.contentWidth, alignSelf: "center", paddingTop: space.tight },
});
