import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";

import Button from "../../components/Button.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import { colleaguesFor } from "../../domain/schedule/agenda/colleagues.js";
import { countOf } from "../../domain/core/words.js";
import { useNow } from "../../hooks/useNow.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import MoveSheet from "../booking/MoveSheet.js";
import EntryCard from "./EntryCard.js";
import { useStatusActions } from "./useStatusActions.js";

const AT_ONCE = 20;

function ReassignSheet({ entry, onPick, onClose }) {
  const colleagues = useQuery(colleaguesFor, entry.id, useNow());
  return (
    <Sheet title={`Who takes ${entry.firstName}?`} message={`${entry.serviceName}, ${entry.times}`} onClose={onClose}>
      <RowGroup>
        {colleagues.map(({ member, free, words }) => (
          <ListRow
            key={member.id}
            icon={free ? "checkmark" : "warning-outline"}
            tone={free ? "success" : "warning"}
            title={member.name}
            subtitle={words}
            onPress={() => onPick(member.id)}
          />
        ))}
      </RowGroup>
      {!colleagues.length && <Notice message="Nobody else performs this service. Move or cancel it instead." />}
    </Sheet>
  );
}

/** Appointments that have lost their member or room. Each leaves the list as it is reassigned, moved or cancelled. */
export default function AffectedAppointments({ entries, explains = false }) {
  const navigation = useNavigation();
  const mayReassign = useMay("allSchedules");
  const { cancel, sheet } = useStatusActions();
  const [move, setMove] = useState(null);
  const [reassigning, setReassigning] = useState(null);
  const [shown, setShown] = useState(AT_ONCE);

  function reassign(staffId) {
    setReassigning(null);
    setMove({ id: reassigning.id, start: reassigning.start, end: reassigning.end, staffId });
  }

  const action = (title, entry, onPress, variant = "secondary") => (
    <Button
      compact
      variant={variant}
      title={title}
      label={`${title} ${entry.clientName}`}
      onPress={onPress}
      style={styles.action}
    />
  );

  return (
    <>
      {entries.length > 0 && (
        <Notice tone="warning" message={`${countOf(entries.length, "appointment")} to sort out`} />
      )}
      {entries.slice(0, shown).map((entry) => (
        <EntryCard key={entry.id} dated entry={entry}>
          {explains && <Text variant="caption">{entry.whyBlocked}</Text>}
          <Row wrap>
            {mayReassign && action("Reassign", entry, () => setReassigning(entry))}
            {action("Move", entry, () => navigation.navigate("Reschedule", { id: entry.id }))}
            {action("Cancel", entry, () => cancel(entry), "dangerPlain")}
          </Row>
        </EntryCard>
      ))}
      {entries.length > shown && <Button variant="plain" title="Show more" onPress={() => setShown(shown + AT_ONCE)} />}
      {reassigning && <ReassignSheet entry={reassigning} onPick={reassign} onClose={() => setReassigning(null)} />}
      {sheet}
      {move && <MoveSheet move={move} onClose={() => setMove(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
