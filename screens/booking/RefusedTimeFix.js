import ListRow from "../../components/ListRow.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { phone } from "../../store/phone.js";
import { useReview, useSaveProposal } from "./useProposal.js";
import WaysRound from "./WaysRound.js";

/** In Needs attention: whose booking or move lost its time, and the next free ones. */
export default function RefusedTimeFix({ entry: { change } }) {
  const business = useBusiness();
  const proposal = { type: change.type, data: change.data };
  const review = useReview(proposal);
  const [save, busy] = useSaveProposal(null, (corrected) => phone.retry(change.id, corrected));
  if (!review.lead) return null;

  const untold = review.lead.clientId ? " · the client has not been told" : "";
  return (
    <>
      <ListRow
        icon="person-outline"
        title={review.title}
        subtitle={`${formatDayAndTime(review.lead.start, business)}${untold}`}
      />
      {review.clashes.length > 0 && <WaysRound proposal={proposal} review={review} onSave={save} busy={busy} />}
    </>
  );
}
