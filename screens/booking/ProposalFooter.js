import { useState } from "react";

import Button from "../../components/Button.js";
import Notice from "../../components/Notice.js";
import { formatDuration } from "../../domain/time/format.js";
import Cautions from "./Cautions.js";
import ConflictSheet from "./ConflictSheet.js";
import { useSaveProposal } from "./useProposal.js";

function summarise({ headline, clashes: [first], dates }) {
  if (dates.length > 1) return `${headline} on ${dates.filter(({ clash }) => clash).length} of ${dates.length} dates.`;
  return `${headline}: ${first.title}, overlaps by ${formatDuration(first.overlapMin)}.`;
}

/** Says how the chosen time stands, and saves it. A clash opens the conflict sheet instead. */
export default function ProposalFooter({ proposal, review, title, disabled, onSaved }) {
  const [asking, setAsking] = useState(false);
  const [save, busy] = useSaveProposal(onSaved);
  const clashes = review.clashes.length > 0;

  function settle(settled) {
    setAsking(false);
    save(settled);
  }

  return (
    <>
      {clashes && (
        <Notice tone="warning" message={summarise(review)} action="Options" onPress={() => setAsking(true)} />
      )}
      <Cautions review={review} />
      <Button
        title={title}
        busy={busy}
        disabled={disabled || Boolean(review.error)}
        onPress={() => (clashes ? setAsking(true) : save(proposal))}
      />
      {asking && clashes && (
        <ConflictSheet proposal={proposal} review={review} onSave={settle} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
