import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";
import { needsAttention } from "../../store/sync/ChangeQueue.js";
import RefusedChangeCard from "./RefusedChangeCard.js";
import UnreadableCard from "./UnreadableCard.js";

export default function NeedsAttentionScreen() {
  const refused = usePhoneState((state) => state.queue).filter(needsAttention);
  const unreadable = usePhoneState((state) => state.unreadable);
  return (
    <Page title="Needs attention">
      {refused.map((entry) => (
        <RefusedChangeCard key={entry.change.id} entry={entry} />
      ))}
      {unreadable.map((row) => (
        <UnreadableCard key={row.key} row={row} />
      ))}
      {refused.length + unreadable.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title="Nothing needs attention"
          message="A change that the server turns down appears here."
        />
      )}
    </Page>
  );
}
