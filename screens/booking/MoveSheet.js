import { useState } from "react";

import Button from "../../components/Button.js";
import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import Sheet from "../../components/Sheet.js";
import { formatDay, formatTimeRange } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useRecord } from "../../hooks/useRecords.js";
import Cautions from "./Cautions.js";
import ConflictSheet from "./ConflictSheet.js";
import ScopeChoice from "./ScopeChoice.js";
import { useReview, useSaveProposal } from "./useProposal.js";

/**
 * Asks before a move, `{ id, start, end?, staffId? }`, is saved and the client is told.
 * When the new time clashes, it is the conflict sheet.
 */
export default function MoveSheet({ move, onClose }) {
  const business = useBusiness();
  const [scope, setScope] = useState("one");
  const proposal = { type: "appointment.move", data: { ...move, scope } };
  const review = useReview(proposal);
  const { lead } = review;
  const member = useRecord("staff", lead?.staffId);
  const [save, busy] = useSaveProposal(() => onClose());
  const scopeChoice = <ScopeChoice appointmentId={move.id} value={scope} onChange={setScope} />;

  if (review.clashes.length) {
    return (
      <ConflictSheet {...{ proposal, review, busy, onClose }} onSave={save}>
        {scopeChoice}
      </ConflictSheet>
    );
  }
  return (
    <Sheet
      title="Move this appointment?"
      message={lead?.clientId ? "The client will be told of the new time." : null}
      icon="swap-horizontal-outline"
      onClose={onClose}
    >
      {lead && (
        <RowGroup>
          <ListRow
            icon="time-outline"
            title={review.title}
            subtitle={`${formatDay(lead.start, business)}, ${formatTimeRange(lead.start, lead.end, business)} · with ${member.name}`}
          />
        </RowGroup>
      )}
      {scopeChoice}
      <Cautions review={review} />
      {lead && <Button title="Move appointment" busy={busy} onPress={() => save(proposal)} />}
      <Button title="Keep as it was" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
