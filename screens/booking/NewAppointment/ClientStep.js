import { useDeferredValue, useState } from "react";

import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import SearchField from "../../../components/SearchField.js";
import Text from "../../../components/Text.js";
import { searchClients } from "../../../domain/clients/search.js";
import { useQuery } from "../../../hooks/useRecords.js";
import ClientChoices from "./ClientChoices.js";
import QuickClientForm from "./QuickClientForm.js";

const SHOWN = { limit: 12 };

/** `onPick` gets a client's id, or null for a walk-in. `onDirty` hears whether a new client is half typed. */
export default function ClientStep({ onPick, onDirty, walkIns = true }) {
  const [search, setSearch] = useState("");
  const [adding, setAdding] = useState(false);
  const searched = useDeferredValue(search.trim());
  const clients = useQuery(searchClients, searched, SHOWN);

  if (adding)
    return (
      <QuickClientForm searched={search.trim()} onAdded={onPick} onDirty={onDirty} onCancel={() => setAdding(false)} />
    );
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
        {walkIns && (
          <Button compact variant="secondary" icon="walk-outline" title="Walk-in" onPress={() => onPick(null)} />
        )}
      </Row>
      <ClientChoices title={searched ? "Matches" : "Recent clients"} clients={clients} onPick={onPick} />
      {clients.length === 0 && (
        <Text variant="caption" center>
          {searched
            ? "No client matches. Tap New client to add them."
            : `No clients yet. Add one${walkIns ? ", or book a walk-in" : ""}.`}
        </Text>
      )}
    </>
  );
}
