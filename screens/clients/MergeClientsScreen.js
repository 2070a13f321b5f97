import { useState } from "react";

import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";
import { useRecord } from "../../hooks/useRecords.js";
import ClientResults from "./ClientResults.js";
import ClientSearchBar from "./ClientSearchBar.js";
import MergeComparison from "./MergeComparison.js";
import WithClient from "./WithClient.js";

function OtherClientPicker({ client, onPick }) {
  const [search, setSearch] = useState("");
  return (
    <Page title="Merge with" scroll={false}>
      <ClientSearchBar value={search} onChange={setSearch} />
      <ClientResults
        search={search}
        exceptId={client.id}
        onPick={onPick}
        empty={<EmptyState icon="people-outline" title="There is no other client" />}
      />
    </Page>
  );
}

export default function MergeClientsScreen({ route: { params }, navigation }) {
  const other = useRecord("clients", params?.otherId);
  return (
    <WithClient id={params?.id}>
      {(client) =>
        other && other.id !== client.id ? (
          <MergeComparison pair={[client, other]} onDone={navigation.goBack} />
        ) : (
          <OtherClientPicker client={client} onPick={(otherId) => navigation.setParams({ otherId })} />
        )
      }
    </WithClient>
  );
}
