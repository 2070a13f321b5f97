import { useState } from "react";

import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import List from "../../components/List.js";
import Page from "../../components/Page.js";
import { pendingEntries } from "../../domain/schedule/agenda/entries.js";
import { useQuery } from "../../hooks/useRecords.js";
import DeclineAllSheet from "./DeclineAllSheet.js";
import RequestCard from "./RequestCard.js";
import { useStatusActions } from "./useStatusActions.js";

export default function RequestsScreen() {
  const actions = useStatusActions();
  const entries = useQuery(pendingEntries);
  const [declining, setDeclining] = useState(false);
  const footer =
    entries.length > 1 ? <Button variant="dangerPlain" title="Decline all" onPress={() => setDeclining(true)} /> : null;
  return (
    <Page title="Pending requests" scroll={false} footer={footer}>
      <List
        items={entries}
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
      {declining && <DeclineAllSheet entries={entries} onClose={() => setDeclining(false)} />}
    </Page>
  );
}
