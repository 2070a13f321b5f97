import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import Chip from "../../components/Chip.js";
import ChipChoice from "../../components/ChipChoice.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useRecordsBy } from "../../hooks/useRecords.js";
import { space } from "../../theme/index.js";

const VIEWS = [
  { value: "day", title: "Day" },
  { value: "week", title: "Week" },
  { value: "list", title: "List" },
];

/** The choice of view, and the count of requests that wait for an answer. */
export default function ViewBar({ view, onChange, onStepWeek }) {
  const navigation = useNavigation();
  const pending = useRecordsBy("appointments", "pending", "yes").length;
  return (
    <Row wrap style={styles.bar}>
      <ChipChoice label="View" options={VIEWS} value={view} onChange={onChange} />
      {useIsWide() && onStepWeek && (
        <Row>
          <IconButton icon="chevron-back" label="Previous week" onPress={() => onStepWeek(-1)} />
          <IconButton icon="chevron-forward" label="Next week" onPress={() => onStepWeek(1)} />
        </Row>
      )}
      <Chip
        title="Pending"
        count={pending}
        {...(pending > 0 && { tone: "warning", icon: "hourglass-outline" })}
        onPress={() => navigation.navigate("Requests")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: "space-between", paddingHorizontal: space.gutter, paddingTop: 10, paddingBottom: 6 },
});
