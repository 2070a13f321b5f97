import Avatar from "../../../components/Avatar.js";
import ListRow from "../../../components/ListRow.js";
import RowGroup from "../../../components/RowGroup.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { describeClient } from "./describeClient.js";

/** `onPick` gets a client's id. */
export default function ClientChoices({ title, clients, onPick }) {
  const business = useBusiness();
  return (
    <RowGroup title={title}>
      {clients.map((client) => (
        <ListRow
          key={client.id}
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={describeClient(client, business)}
          onPress={() => onPick(client.id)}
        />
      ))}
    </RowGroup>
  );
}
