import { useState } from "react";

import GroupTitle from "../../components/GroupTitle.js";
import ListRow from "../../components/ListRow.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import { dotted } from "../../domain/core/words.js";
import { reviewProposal } from "../../domain/schedule/booking/proposals.js";
import { clientWithVisits } from "../../domain/schedule/visits.js";
import { formatDay, formatTimeRange } from "../../domain/time/format.js";
import { useBackButton } from "../../hooks/useBackButton.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useRecord } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import ClientStep from "../booking/NewAppointment/ClientStep.js";
import ProposalFooter from "../booking/ProposalFooter.js";
import { useReview, useSaveProposal } from "../booking/useProposal.js";
import ChosenClient from "./ChosenClient.js";

function PlannedPart({ part: { serviceId, staffId, resourceId, start, end, priceCents } }) {
  const business = useBusiness();
  const money = useMoney();
  const notes = [
    formatTimeRange(start, end, business),
    useRecord("staff", staffId).name,
    useRecord("resources", resourceId)?.name,
  ];
  const { name } = useRecord("services", serviceId);
  return <ListRow icon="cut-outline" title={name} subtitle={dotted(...notes)} value={money(priceCents)} />;
}

/** Choosing the client books the time, unless there is something to read first. */
export default function BookFoundTime({ time, initialClientId, onBack, onSaved }) {
  const business = useBusiness();
  const [clientId, setClientId] = useState(initialClientId);
  const [typingClient, setTypingClient] = useState(false);
  const [visit] = useState(() => ({
    id: phone.newId(),
    items: time.parts.map((part) => ({ ...part, id: phone.newId() })),
  }));
  const proposalFor = (id) => ({ type: "visit.book", data: { ...visit, clientId: id } });
  const review = useReview(proposalFor(clientId));
  const leave = useLeaveGuard(typingClient);
  const finish = (lead) => leave(() => onSaved(lead));
  const [save] = useSaveProposal(finish);
  useBackButton(typingClient ? null : onBack);

  function pick(id) {
    const { error, clashes, cautions } = phone.read(reviewProposal, proposalFor(id), phone.now());
    const client = phone.read(clientWithVisits, id);
    if (error || clashes.length || cautions.length || client?.alert || client?.noShowCount) setClientId(id);
    else save(proposalFor(id));
  }

  const isChosen = clientId !== undefined;
  return (
    <Page
      title="Book this time"
      onBack={typingClient ? null : onBack}
      footer={
        isChosen && <ProposalFooter proposal={proposalFor(clientId)} review={review} title="Book" onSaved={finish} />
      }
    >
      <RowGroup title={formatDay(time.start, business, "dddd D MMMM")}>
        {review.visit.map((part) => (
          <PlannedPart key={part.id} part={part} />
        ))}
      </RowGroup>
      {isChosen ? (
        <ChosenClient clientId={clientId} onChange={() => setClientId(undefined)} />
      ) : (
        <>
          <GroupTitle>Tap a client to book it for them</GroupTitle>
          <ClientStep onPick={pick} onDirty={setTypingClient} />
        </>
      )}
    </Page>
  );
}
