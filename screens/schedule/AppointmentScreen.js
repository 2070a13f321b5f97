import AppointmentStatus from "../../components/AppointmentStatus.js";
import ClientAlert from "../../components/ClientAlert.js";
import EmptyState from "../../components/EmptyState.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import { entryWithVisit } from "../../domain/schedule/agenda/entries.js";
import { holdsTime, isOpen } from "../../domain/schedule/heldTime.js";
import { clientWithVisits, describeVisits } from "../../domain/schedule/visits.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import DepositOutcome from "../checkout/deposit/DepositOutcome.js";
import DepositRow, { hasDepositRow } from "../checkout/deposit/DepositRow.js";
import TakeDeposit from "../checkout/deposit/TakeDeposit.js";
import TypedContactNotice from "../clients/TypedContactNotice.js";
import FailedNotice from "../marketing/FailedNotice.js";
import RoomRow from "../rooms/RoomRow.js";
import Actions from "./detail/Actions.js";
import ClientRow from "./detail/ClientRow.js";
import Facts from "./detail/Facts.js";
import MainAction from "./detail/MainAction.js";
import Notes from "./detail/Notes.js";
import { useStatusActions } from "./useStatusActions.js";

/** A page on a phone, and a panel beside the diary at a desk. */
function AppointmentDetail({ entry, navigation }) {
  const business = useBusiness();
  const client = useQuery(clientWithVisits, entry.clientId);
  const usesRoom = useRecord("services", entry.serviceId)?.resourceIds?.length > 0 && holdsTime(entry);
  const actions = useStatusActions();
  return (
    <Page
      title={entry.clientName}
      subtitle={client && describeVisits(client, business)}
      footer={<MainAction entry={entry} client={client} actions={actions} />}
    >
      <ClientAlert client={client} />
      <Notice
        tone="warning"
        message={entry.whyBlocked}
        action="Move"
        onPress={() => navigation.navigate("Reschedule", { id: entry.id })}
      />
      {entry.doubleBooked && <Notice tone="warning" message="The owner chose to double-book this." />}
      <FailedNotice appointmentId={entry.id} />
      {entry.typedContact && <TypedContactNotice clientId={entry.clientId} />}
      <Facts entry={entry} actions={actions}>
        {usesRoom && <RoomRow appointment={entry} />}
        {hasDepositRow(entry) && <DepositRow appointment={entry} />}
      </Facts>
      <DepositOutcome appointment={entry} />
      <Notes entry={entry} client={client} />
      <Actions entry={entry} client={client} actions={actions} />
      {isOpen(entry) && !entry.arrivedAt && <TakeDeposit appointment={entry} />}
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
        {entry.withColleagues.map(({ times, staffName }) => (
          <ListRow key={`${times} ${staffName}`} title={`With ${staffName}`} subtitle={times} />
        ))}
      </RowGroup>
      {client && <ClientRow client={client} />}
      {actions.sheet}
    </Page>
  );
}

export default function AppointmentScreen({ route, navigation }) {
  const entry = useQuery(entryWithVisit, route.params?.id);
  if (entry) return <AppointmentDetail key={entry.id} entry={entry} navigation={navigation} />;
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
