import { useState } from "react";
import { toast } from "sonner-native";

import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import { entriesUnder } from "../../domain/schedule/agenda/entries.js";
import { describePeriod } from "../../domain/schedule/agenda/timeOffTimes.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import AffectedAppointments from "./AffectedAppointments.js";
import TimeOffForm from "./TimeOffForm.js";

function SavedTimeOff({ timeOff: { id, staffId, start, end, note }, onEdit, onDone }) {
  const business = useBusiness();
  const { name } = useRecord("staff", staffId);
  const affected = useQuery(entriesUnder, { staffId, start, end });
  const [remove] = useAction(async () => {
    const question = { title: "Remove this time off?", message: `${name} can be booked then again.` };
    if (!(await confirm({ ...question, confirmLabel: "Remove", danger: true }))) return;
    await phone.dispatch("timeOff.delete", { id });
    onDone();
  });

  return (
    <Page
      title="Time off"
      action={<IconButton icon="trash-outline" label="Remove time off" onPress={remove} />}
      footer={<Button title="Done" variant={affected.length ? "secondary" : "primary"} onPress={onDone} />}
    >
      <ListRow
        card
        icon="airplane-outline"
        tone="blocked"
        title={note ? `${name} · ${note}` : name}
        subtitle={describePeriod({ start, end }, business)}
        value="Edit"
        onPress={onEdit}
      />
      <AffectedAppointments entries={affected} />
      {!affected.length && (
        <EmptyState icon="checkmark-done-outline" tone="success" title="No appointments in the way" />
      )}
    </Page>
  );
}

export default function TimeOffScreen({ route, navigation }) {
  const [id] = useState(() => route.params?.id ?? phone.newId());
  const [editing, setEditing] = useState(!route.params?.id);
  const saved = useRecord("timeOff", id);

  function afterSaving(leave, coversAppointments) {
    if (coversAppointments) return setEditing(false);
    toast.success("Time off saved");
    return leave();
  }

  if (editing) return <TimeOffForm id={id} saved={saved} date={route.params?.date} onSaved={afterSaving} />;
  if (saved) return <SavedTimeOff timeOff={saved} onEdit={() => setEditing(true)} onDone={navigation.goBack} />;
  return (
    <Page title="Time off">
      <EmptyState icon="airplane-outline" title="This time off has been removed" />
    </Page>
  );
}
