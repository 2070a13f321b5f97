import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import { activeServices, byName } from "../../domain/business/queries.js";
import { servicesIn } from "../../domain/schedule/rooms.js";
import { useQuery, useRecords } from "../../hooks/useRecords.js";
import ToMoveNotice from "../schedule/ToMoveNotice.js";

export default function RoomsScreen({ navigation }) {
  const rooms = [...useRecords("resources")].sort(byName);
  const services = useQuery(activeServices);

  const rowOf = ({ id, name }) => (
    <ListRow
      key={id}
      icon="bed-outline"
      title={name}
      subtitle={
        servicesIn(id, services)
          .map((service) => service.name)
          .join(", ") || "No service uses it"
      }
      onPress={() => navigation.navigate("RoomForm", { id })}
    />
  );

  return (
    <Page
      title="Rooms and equipment"
      footer={<Button icon="add" title="New room" onPress={() => navigation.navigate("RoomForm")} />}
    >
      <ToMoveNotice />
      <RowGroup>{rooms.filter(({ active }) => active).map(rowOf)}</RowGroup>
      <RowGroup title="Out of use">{rooms.filter(({ active }) => !active).map(rowOf)}</RowGroup>
      {rooms.length === 0 && (
        <EmptyState
          icon="bed-outline"
          title="No rooms yet"
          message="Add a room or a machine that the team shares. Its services can then be booked only while it is free."
        />
      )}
    </Page>
  );
}
