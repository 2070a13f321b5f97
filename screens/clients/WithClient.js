import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";
import { currentClient } from "../../domain/clients/formerClients.js";
import { useQuery } from "../../hooks/useRecords.js";

/** Draws `children(client)`, following a merge, or a page that says the client is gone. */
export default function WithClient({ id, children }) {
  const client = useQuery(currentClient, id);
  if (client) return children(client);
  return (
    <Page title="Client">
      <EmptyState icon="person-outline" title="This client is no longer here" message="They may have been deleted." />
    </Page>
  );
}
