import Button from "../../components/Button.js";
import Sheet from "../../components/Sheet.js";
import { isSeries } from "../../domain/schedule/booking/proposals.js";
import ClashList from "./ClashList.js";
import WaysRound from "./WaysRound.js";

/** For a proposal whose review has clashes. `onSave` gets the proposal that was settled on. */
export default function ConflictSheet({ proposal, review, onSave, busy, wayOut, onClose, children }) {
  const byDate = isSeries(proposal, review);
  return (
    <Sheet
      title={review.headline}
      message={byDate && "Choose what happens on each date that clashes."}
      icon="warning-outline"
      tone="warning"
      onClose={onClose}
    >
      {!byDate && <ClashList review={review} />}
      {children}
      <WaysRound proposal={proposal} review={review} onSave={onSave} busy={busy} />
      {wayOut}
      <Button title="Go back" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
