import { useDeferredValue, useState } from "react";

import Avatar from "../../../components/Avatar.js";
import Button from "../../../components/Button.js";
import ListRow from "../../../components/ListRow.js";
import Row from "../../../components/Row.js";
import RowGroup from "../../../components/RowGroup.js";
import SearchField from "../../../components/SearchField.js";
import Text from "../../../components/Text.js";
import { searchClients } from "../../../domain/clients/search.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useQuery } from "../../../hooks/useRecords.js";
import { describeClient } from "./describeClient.js";
import QuickClientForm from "./QuickClientForm.js";

const SHOWN = { limit: 12 };

/** `onPick` gets a client's id, or null for a walk-in. */
export default function ClientStep({ onPick }) {
  const business = useBusiness();
  const [search, setSearch] = useState("");
  const [adding, setAdding] = useState(false);
  const searched = useDeferredValue(search.trim());
  const clients = useQuery(searchClients, searched, SHOWN);

  if (adding) return <QuickClientForm searched={searched} onAdded={onPick} onCancel={() => setAdding(false)} />;
  return (
    <>
      <SearchField label="Search by name or phone" value={search} onChange={setSearch} />
      <Row even>
        <Button
          compact
          variant="secondary"
          icon="person-add-outline"
          title="New client"
          onPress={() => setAdding(true)}
        />
        <Button compact variant="secondary" icon="walk-outline" title="Walk-in" onPress={() => onPick(null)} />
      </Row>
      <RowGroup title={searched ? "Matches" : "Recent clients"}>
        {clients.map((client) => (
          <ListRow
            key={client.id}
            label={client.name}
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={describeClient(client, business)}
            onPress={() => onPick(client.id)}
          />
        ))}
      </RowGroup>
      {clients.length === 0 && (
        <Text variant="caption" center>
          {searched ? "No client matches. Tap New client to add them." : "No clients yet. Add one, or book a walk-in."}
        </Text>
      )}
    </>
  );
}
