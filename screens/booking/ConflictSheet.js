import Button from "../../components/Button.js";
import Sheet from "../../components/Sheet.js";
import ClashList from "./ClashList.js";
import WaysRound from "./WaysRound.js";

/** For a proposal whose review has clashes. `onSave` gets the proposal that was settled on. */
export default function ConflictSheet({ proposal, review, onSave, busy, onClose, children }) {
  return (
    <Sheet title={review.headline} icon="warning-outline" tone="warning" onClose={onClose}>
      <ClashList review={review} />
      {children}
      <WaysRound proposal={proposal} review={review} onSave={onSave} busy={busy} />
      <Button title="Go back" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
