import { useState } from "react";

import EmptyState from "../../components/EmptyState.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import Text from "../../components/Text.js";
import { draftOfMove, proposeMove, whenOf } from "../../domain/schedule/booking/drafts.js";
import { isOpen } from "../../domain/schedule/heldTime.js";
import { titleOf } from "../../domain/schedule/booking/proposals.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import MemberChoice from "./MemberChoice.js";
import NextFree from "./NextFree.js";
import ProposalFooter from "./ProposalFooter.js";
import ScopeChoice from "./ScopeChoice.js";
import { useReview } from "./useProposal.js";
import WhenCard from "./WhenCard.js";

function MoveForm({ appointment, onMoved }) {
  const { id, clientId, serviceId, start, end, staffId } = appointment;
  const business = useBusiness();
  const { timeZone } = business;
  const member = useRecord("staff", staffId);
  const title = useQuery(titleOf, { clientId, serviceId });
  const [draft, setDraft] = useState(() => draftOfMove(appointment, timeZone));
  const change = (fields) => setDraft((current) => ({ ...current, ...fields }));
  const proposal = proposeMove(id, draft, timeZone);
  const review = useReview(proposal);
  const unchanged = Object.entries({ start, end, staffId }).every(([field, value]) => proposal.data[field] === value);

  const footer = (
    <>
      <ProposalFooter {...{ proposal, review }} title="Move appointment" disabled={unchanged} onSaved={onMoved} />
      {clientId && (
        <Text variant="caption" center>
          The client will be told of the new time.
        </Text>
      )}
    </>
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
      <ScopeChoice appointmentId={id} value={draft.scope} onChange={(scope) => change({ scope })} />
      <NextFree
        proposal={proposal}
        lead={{ ...proposal.data, serviceId }}
        date={draft.when.date}
        onPick={(opening) => change({ when: whenOf(opening.start, timeZone), staffId: opening.staffId })}
      />
      <WhenCard
        when={draft.when}
        onWhen={(when) => change({ when })}
        minutes={draft.minutes}
        onMinutes={(minutes) => change({ minutes })}
      >
        <MemberChoice serviceId={serviceId} value={draft.staffId} onChange={(chosen) => change({ staffId: chosen })} />
      </WhenCard>
    </Page>
  );
}

export default function RescheduleScreen({ route, navigation }) {
  const appointment = useRecord("appointments", route.params?.id);
  if (appointment && isOpen(appointment)) {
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
