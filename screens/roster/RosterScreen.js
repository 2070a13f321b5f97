import { useState } from "react";
import { StyleSheet } from "react-native";

import Button from "../../components/Button.js";
import IconButton from "../../components/IconButton.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import Text from "../../components/Text.js";
import { describeWeek, isDate, weekAround, weeksAfter } from "../../domain/schedule/agenda/periods.js";
import { closuresAhead, describeDates, rosterWeek } from "../../domain/schedule/rosterWeek.js";
import { useBusiness, useHasTeam } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import ToMoveNotice from "../schedule/ToMoveNotice.js";
import { rosterLink } from "../settings/destinations.js";
import RosterGrid from "./RosterGrid.js";
import ShiftSheet from "./ShiftSheet.js";

export default function RosterScreen({ route: { params = {} }, navigation }) {
  const business = useBusiness();
  const { title } = rosterLink(useHasTeam());
  const today = useToday();
  const mayEdit = useMay("manageBusiness");
  const [date, setDate] = useState(isDate(params.date) ? params.date : today);
  const [editing, setEditing] = useState(null);
  const dates = weekAround(date, business);
  const rows = useQuery(rosterWeek, dates);
  const closures = useQuery(closuresAhead, today);

  function editUsualHours({ id }) {
    setEditing(null);
    navigation.navigate("StaffForm", { id });
  }

  return (
    <Page
      wide
      title={title}
      footer={
        mayEdit && (
          <Button
            variant="secondary"
            icon="moon-outline"
            title="Close for some days"
            onPress={() => navigation.navigate("ClosureForm", { date })}
          />
        )
      }
    >
      <Row>
        <IconButton icon="chevron-back" label="Previous week" onPress={() => setDate(weeksAfter(date, -1))} />
        <Text variant="rowTitle" center aria-live="polite" style={styles.week}>
          {describeWeek(dates, business)}
        </Text>
        <IconButton icon="chevron-forward" label="Next week" onPress={() => setDate(weeksAfter(date, 1))} />
      </Row>
      <ToMoveNotice />
      <RosterGrid rows={rows} dates={dates} today={today} onPick={mayEdit ? setEditing : null} />
      <Text variant="caption" center>
        {mayEdit ? "Tap a day to change it. " : ""}A star marks one-off hours.
      </Text>
      <RowGroup title="Closed">
        {closures.map((closure) => (
          <ListRow
            key={closure.id}
            icon="moon-outline"
            title={describeDates(closure, business)}
            subtitle={closure.note}
            onPress={mayEdit ? () => navigation.navigate("ClosureForm", { id: closure.id }) : null}
          />
        ))}
      </RowGroup>
      {editing && <ShiftSheet {...editing} onEditUsual={editUsualHours} onClose={() => setEditing(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1 },
});
