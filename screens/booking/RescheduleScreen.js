import { useState } from "react";

import EmptyState from "../../components/EmptyState.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import { actOf } from "../../domain/schedule/booking/acts.js";
import { draftOfMove, proposeMove, whenOf } from "../../domain/schedule/booking/drafts.js";
import { isExpected } from "../../domain/schedule/heldTime.js";
import { titleOf } from "../../domain/schedule/booking/proposals.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useNow } from "../../hooks/useNow.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import NextFree from "./NextFree.js";
import ProposalFooter from "./ProposalFooter.js";
import ScopeChoice, { ONLY_THIS_ONE } from "./ScopeChoice.js";
import SeriesDates from "./SeriesDates.js";
import { useReview } from "./useProposal.js";
import WhenCard from "./WhenCard.js";

/** It holds only what was edited, so whatever a colleague changes meanwhile shows through and stays. */
function MoveForm({ appointment, onMoved }) {
  const { id, clientId, serviceId, start, staffId } = appointment;
  const business = useBusiness();
  const { timeZone } = business;
  const member = useRecord("staff", staffId);
  const title = useQuery(titleOf, { clientId, serviceId });
  const [edits, setEdits] = useState(ONLY_THIS_ONE);
  const change = (fields) => setEdits((current) => ({ ...current, ...fields }));
  const draft = { ...draftOfMove(appointment, timeZone), ...edits };
  const proposal = proposeMove(appointment, edits, timeZone);
  const review = useReview(proposal);
  const takeOpening = (opening) =>
    change({
      when: whenOf(opening.start, timeZone),
      ...(opening.staffId !== draft.staffId && { staffId: opening.staffId }),
    });

  const footer = (
    <ProposalFooter
      proposal={proposal}
      review={review}
      title={actOf(proposal, review).action}
      disabled={!review.changes.length}
      onSaved={onMoved}
    />
  );

  return (
    <Page title="Reschedule" footer={footer}>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={title}
          subtitle={`Now ${formatDayAndTime(start, business)} with ${member.name}`}
        />
      </RowGroup>
      <ScopeChoice appointmentId={id} value={edits} onChange={change} />
      <NextFree
        proposal={proposal}
        lead={{ start: proposal.data.start ?? start, staffId: draft.staffId, serviceId }}
        date={draft.when.date}
        onMember={(chosen) => change({ staffId: chosen })}
        onPick={takeOpening}
      />
      <WhenCard
        when={draft.when}
        onWhen={(when) => change({ when })}
        minutes={draft.minutes}
        onMinutes={(minutes) => change({ minutes })}
      />
      <SeriesDates dates={review.dates} />
    </Page>
  );
}

export default function RescheduleScreen({ route, navigation }) {
  const appointment = useRecord("appointments", route.params?.id);
  const now = useNow();
  if (appointment && isExpected(appointment, now)) {
    return <MoveForm key={appointment.id} appointment={appointment} onMoved={() => navigation.goBack()} />;
  }
  return (
    <Page title="Reschedule">
      <EmptyState
        icon="calendar-outline"
        title="This appointment cannot be moved"
        message="It is finished, cancelled or no longer on your schedule."
      />
    </Page>
  );
}
