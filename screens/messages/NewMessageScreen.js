import { useState } from "react";

import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";
import ClientResults from "../clients/ClientResults.js";
import ClientSearchBar from "../clients/ClientSearchBar.js";

export default function NewMessageScreen({ navigation }) {
  const [search, setSearch] = useState("");
  return (
    <Page title="New message" scroll={false}>
      <ClientSearchBar value={search} onChange={setSearch} />
      <ClientResults
        search={search}
        onPick={(clientId) => navigation.replace("Thread", { clientId })}
        empty={<EmptyState icon="people-outline" title="No clients yet" message="Add one under Clients first." />}
      />
    </Page>
  );
}
