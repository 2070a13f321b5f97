import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";
import { entriesToMove } from "../../domain/schedule/agenda/entries.js";
import { useNow } from "../../hooks/useNow.js";
import { useQuery } from "../../hooks/useRecords.js";
import AffectedAppointments from "./AffectedAppointments.js";

export default function ToMoveScreen() {
  const entries = useQuery(entriesToMove, useNow());
  return (
    <Page title="To be moved">
      <AffectedAppointments explains entries={entries} />
      {!entries.length && (
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title="Nothing needs moving"
          message="An appointment is listed here when it loses its member or its room."
        />
      )}
    </Page>
  );
}
