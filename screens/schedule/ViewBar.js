import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import Chip from "../../components/Chip.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useRecordsBy } from "../../hooks/useRecords.js";
import { space } from "../../theme/index.js";

const VIEW_NAMES = { day: "Day", rooms: "Rooms", week: "Week", list: "List" };

export function ViewChips({ views, view, onView, tight }) {
  return (
    <Row wrap role="radiogroup" aria-label="View" style={tight && styles.close}>
      {views.map((name) => (
        <Chip
          key={name}
          title={VIEW_NAMES[name]}
          selected={name === view}
          onPress={() => onView(name)}
          style={tight && styles.tight}
        />
      ))}
    </Row>
  );
}

/** The count of requests that wait for an answer. Short of room, it is `tight`, or `brief` with no word. */
export function PendingChip({ tight, brief }) {
  const navigation = useNavigation();
  const pending = useRecordsBy("appointments", "pending", "yes").length;
  return (
    <Chip
      title={brief ? String(pending) : `Pending ${pending}`}
      label={`Pending ${pending}`}
      tone={pending > 0 ? "warning" : undefined}
      icon={brief || (pending > 0 && !tight) ? "hourglass-outline" : undefined}
      onPress={() => navigation.navigate("Requests")}
      style={(tight || brief) && styles.tight}
    />
  );
}

/** Under a phone's header: the choice of view, and the requests. */
export default function ViewBar({ onStepWeek, ...choice }) {
  const isWide = useIsWide();
  const tight = !isWide && choice.views.includes("rooms");
  return (
    <Row wrap style={[styles.bar, tight && styles.tightBar]}>
      <ViewChips tight={tight} {...choice} />
      {isWide && onStepWeek && (
        <Row>
          <IconButton icon="chevron-back" label="Previous week" onPress={() => onStepWeek(-1)} />
          <IconButton icon="chevron-forward" label="Next week" onPress={() => onStepWeek(1)} />
        </Row>
      )}
      <PendingChip tight={tight} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: "space-between", paddingHorizontal: space.gutter, paddingTop: 10, paddingBottom: 6 },
  tightBar: { paddingHorizontal: space.between },
  close: { gap: space.tight },
  tight: { paddingHorizontal: 10 },
});
