import EmptyState from "../../components/EmptyState.js";
import Page from "../../components/Page.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";
import RefusedChangeCard from "./RefusedChangeCard.js";

export default function NeedsAttentionScreen() {
  const refused = usePhoneState((state) => state.queue).filter((entry) => entry.error);
  return (
    <Page title="Needs attention">
      {refused.map((entry) => (
        <RefusedChangeCard key={entry.change.id} entry={entry} />
      ))}
      {refused.length === 0 && (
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
