import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";
import { useRecord } from "../../hooks/useRecords.js";

/** Draws `children(client)`, or a page that says the client is gone. */
export default function WithClient({ id, children }) {
  const client = useRecord("clients", id);
  if (client) return children(client);
  return (
    <Page title="Client">
      <EmptyState icon="person-outline" title="This client is no longer here" message="They may have been deleted." />
    </Page>
  );
}
