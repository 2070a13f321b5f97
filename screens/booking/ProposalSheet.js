import { useState } from "react";

import Button from "../../components/Button.js";
import ListRow from "../../components/ListRow.js";
import RowGroup from "../../components/RowGroup.js";
import Sheet from "../../components/Sheet.js";
import { actOf } from "../../domain/schedule/booking/acts.js";
import { telling } from "../../domain/schedule/booking/proposals.js";
import { formatDay, formatTimeRange } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useRecord } from "../../hooks/useRecords.js";
import Cautions from "./Cautions.js";
import ConflictSheet from "./ConflictSheet.js";
import SeriesDates from "./SeriesDates.js";
import TellClient from "./TellClient.js";
import { useReview, useSaveProposal } from "./useProposal.js";

/** Asks before a proposal is saved. When it clashes, it is the conflict sheet. `wayOut` shows while it cannot go ahead. */
export default function ProposalSheet({ proposal, icon, tellsFirst = true, wayOut, onClose, children }) {
  const business = useBusiness();
  const review = useReview(proposal);
  const { lead } = review;
  const member = useRecord("staff", lead?.staffId);
  const [tells, setTells] = useState(tellsFirst);
  const [send, busy] = useSaveProposal(() => onClose());
  const save = (settled) => send(telling(settled, tells));
  const tellClient = <TellClient told={review.told} value={tells} onChange={setTells} />;

  if (review.clashes.length) {
    return (
      <ConflictSheet proposal={proposal} review={review} busy={busy} onClose={onClose} onSave={save}>
        {children}
        {tellClient}
        {wayOut}
      </ConflictSheet>
    );
  }
  const { question, action } = actOf(proposal, review);
  return (
    <Sheet title={question} icon={icon} onClose={onClose}>
      {lead && (
        <RowGroup>
          <ListRow
            icon="time-outline"
            title={review.title}
            subtitle={`${formatDay(lead.start, business)}, ${formatTimeRange(lead.start, lead.end, business)} · with ${member.name}`}
          />
        </RowGroup>
      )}
      {children}
      <SeriesDates dates={review.dates} />
      <Cautions review={review} />
      {tellClient}
      {lead ? <Button title={action} busy={busy} onPress={() => save(proposal)} /> : wayOut}
      <Button title="Keep as it was" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
