import EmptyState from "../../components/EmptyState.js";
import List from "../../components/List.js";
import Page from "../../components/Page.js";
import { pendingEntries } from "../../domain/schedule/agenda/entries.js";
import { useQuery } from "../../hooks/useRecords.js";
import RequestCard from "./RequestCard.js";
import { useStatusActions } from "./useStatusActions.js";

export default function RequestsScreen() {
  const actions = useStatusActions();
  return (
    <Page title="Pending requests" scroll={false}>
      <List
        items={useQuery(pendingEntries)}
        renderItem={(entry) => <RequestCard dated entry={entry} actions={actions} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title="No requests waiting"
            message="When a client books online, accept or decline it here."
          />
        }
      />
      {actions.sheet}
    </Page>
  );
}
