import { useState } from "react";

import Button from "../../components/Button.js";
import ChipChoice from "../../components/ChipChoice.js";
import EmptyState from "../../components/EmptyState.js";
import ExportButton from "../../components/ExportButton.js";
import IconButton from "../../components/IconButton.js";
import Page from "../../components/Page.js";
import { clientListings } from "../../domain/clients/search.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import ClientResults from "./ClientResults.js";
import ClientSearchBar from "./ClientSearchBar.js";

const SHELVES = [
  { value: false, title: "Active" },
  { value: true, title: "Archived" },
];

function* anyArchived(db) {
  return (yield* clientListings.archived.count(db)) > 0;
}

export default function ClientsScreen({ navigation }) {
  const [search, setSearch] = useState("");
  const [wantsArchived, setWantsArchived] = useState(false);
  const hasArchive = useQuery(anyArchived);
  const archived = hasArchive && wantsArchived;
  const mayImport = useMay("moveData");
  const add = () => navigation.navigate("ClientForm");

  return (
    <Page
      root
      title="Clients"
      scroll={false}
      leading={<ExportButton kind="clients" />}
      action={<IconButton icon="add" label="New client" onPress={add} />}
    >
      <ClientSearchBar value={search} onChange={setSearch}>
        {hasArchive && <ChipChoice label="Show" options={SHELVES} value={archived} onChange={setWantsArchived} />}
      </ClientSearchBar>
      <ClientResults
        search={search}
        archived={archived}
        onPick={(id) => navigation.navigate("Client", { id })}
        empty={
          <EmptyState icon="people-outline" title="No clients yet" message="Anyone who books online is added here too.">
            <Button title="Add a client" onPress={add} />
            {mayImport && (
              <Button variant="secondary" title="Import from a file" onPress={() => navigation.navigate("Import")} />
            )}
          </EmptyState>
        }
      />
    </Page>
  );
}
