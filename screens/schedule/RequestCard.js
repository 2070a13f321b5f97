import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import EntryCard from "./EntryCard.js";

/** A requested appointment, with Accept and Decline in place. `actions` come from `useStatusActions`. */
export default function RequestCard({ entry, actions, dated }) {
  return (
    <EntryCard entry={entry} dated={dated}>
      <Row even>
        <Button
          compact
          variant="secondary"
          title="Decline"
          label={`Decline ${entry.clientName}`}
          onPress={() => actions.cancel(entry)}
        />
        <Button
          compact
          title="Accept"
          label={`Accept ${entry.clientName}`}
          disabled={actions.busy}
          onPress={() => actions.accept(entry)}
        />
      </Row>
    </EntryCard>
  );
}
