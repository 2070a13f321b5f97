import AppointmentStatus from "../../components/AppointmentStatus.js";
import EmptyState from "../../components/EmptyState.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import { entryWithVisit } from "../../domain/schedule/agenda/entries.js";
import { isOpen } from "../../domain/schedule/heldTime.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import FailedNotice from "../marketing/FailedNotice.js";
import { ActionTiles, NextStep } from "./detail/Actions.js";
import ClientCard from "./detail/ClientCard.js";
import Facts from "./detail/Facts.js";
import { useStatusActions } from "./useStatusActions.js";

export default function AppointmentScreen({ route, navigation }) {
  const entry = useQuery(entryWithVisit, route.params?.id);
  const client = useRecord("clients", entry?.clientId);
  const actions = useStatusActions();
  if (!entry) {
    return (
      <Page title="Appointment">
        <EmptyState
          icon="calendar-outline"
          title="This appointment is not on this phone"
          message="It may have moved to a colleague, or be more than 90 days old."
        />
      </Page>
    );
  }

  return (
    <Page
      title="Appointment"

      footer={<NextStep entry={entry} client={client} actions={actions} />}
    >
      {entry.blocked && (
        <Notice
          tone="danger"
          message={`${entry.staffName} is no longer free then.`}
          action="Move"
          onPress={() => navigation.navigate("Reschedule", { id: entry.id })}
        />
      )}
      {entry.override && isOpen(entry) && <Notice tone="warning" message="The owner chose to double-book this." />}
      <FailedNotice appointmentId={entry.id} />
      <ClientCard entry={entry} client={client} />
      <Facts entry={entry} />
      <ActionTiles entry={entry} actions={actions} />
      <RowGroup title="Also in this visit">
        {entry.restOfVisit.map(({ id, serviceName, times, staffName, status }) => (
          <ListRow
            key={id}
            title={serviceName}
            subtitle={`${times} with ${staffName}`}
            trailing={<AppointmentStatus status={status} />}
            onPress={() => navigation.setParams({ id })}
          />
        ))}
      </RowGroup>
      {actions.sheet}
    </Page>
  );
}
