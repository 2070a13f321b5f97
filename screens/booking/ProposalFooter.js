import { useState } from "react";

import Button from "../../components/Button.js";
import Notice from "../../components/Notice.js";
import { telling } from "../../domain/schedule/booking/proposals.js";
import { formatDuration } from "../../domain/time/format.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import Cautions from "./Cautions.js";
import ConflictSheet from "./ConflictSheet.js";
import Pencil from "./Pencil.js";
import TellClient from "./TellClient.js";
import { useSaveProposal } from "./useProposal.js";

function summarise({ headline, clashes: [first], dates }) {
  if (dates.length > 1) return `${headline} on ${dates.filter(({ clash }) => clash).length} of ${dates.length} dates.`;
  return `${headline}: ${first.title}, overlaps by ${formatDuration(first.overlapMin)}.`;
}

/** Says how the chosen time stands and who will be told, and saves it. A clash opens the conflict sheet instead. */
export default function ProposalFooter({ proposal, review, title, disabled, wayOut, onSaved }) {
  const [asking, setAsking] = useState(false);
  const [tells, setTells] = useState(true);
  const [send, busy] = useSaveProposal(onSaved);
  // In large text the whole summary could push the button off the screen.
  const isCramped = useIsCramped();
  const clashes = review.clashes.length > 0;

  function save(settled) {
    setAsking(false);
    send(telling(settled, tells));
  }

  return (
    <>
      {clashes && (
        <Notice
          tone="warning"
          message={isCramped ? "This time clashes." : summarise(review)}
          action="Options"
          onPress={() => setAsking(true)}
        />
      )}
      <Pencil placements={review.visit} />
      <Cautions review={review} />
      <TellClient told={review.told} value={tells} onChange={setTells} />
      <Button
        title={title}
        busy={busy}
        disabled={disabled || Boolean(review.error)}
        onPress={() => (clashes ? setAsking(true) : save(proposal))}
      />
      {asking && clashes && (
        <ConflictSheet
          proposal={proposal}
          review={review}
          wayOut={wayOut}
          onSave={save}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
