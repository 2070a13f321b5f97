import Button from "../../../components/Button.js";
import OutOfSight from "../../../components/OutOfSight.js";
import Page from "../../../components/Page.js";
import { limits } from "../../../domain/core/limits.js";
import { proposeVisit } from "../../../domain/schedule/booking/drafts.js";
import { formatTime } from "../../../domain/time/format.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import MemberChoice from "../MemberChoice.js";
import NextFree from "../NextFree.js";
import ProposalFooter from "../ProposalFooter.js";
import { useReview } from "../useProposal.js";
import WhenCard from "../WhenCard.js";
import RepeatCard from "./RepeatCard.js";
import VisitSummary from "./VisitSummary.js";
import WeeksAhead from "./WeeksAhead.js";

/** The last step: everything is chosen, and any of it can still change. */
export default function VisitForm({ booking, onAddService, onSaved }) {
  const { draft, change, changePart } = booking;
  const business = useBusiness();
  const { timeZone } = business;
  const money = useMoney();
  const proposal = proposeVisit(draft, timeZone);
  const review = useReview(proposal);
  const only = draft.parts.length === 1 ? draft.parts[0] : null;
  const total = only ? "" : ` · ${money(review.totalCents ?? 0)} in all`;
  const timeNote = review.lead && `Until ${formatTime(review.visit.at(-1).end, business)}${total}`;
  const title = draft.repeat ? "Save series" : only ? "Save appointment" : "Save visit";

  return (
    <Page title="New appointment" footer={<ProposalFooter {...{ proposal, review, title, onSaved }} />}>
      <VisitSummary booking={booking} timeNote={timeNote} />
      {draft.parts.length < limits.servicesPerVisit && (
        <Button compact variant="secondary" icon="add" title="Add another service" onPress={onAddService} />
      )}
      <NextFree
        proposal={proposal}
        lead={proposal.data.items[0]}
        date={draft.when.date}
        anyoneFirst={draft.clientId === null}
        onPick={booking.takeOpening}
      >
        {booking.isNextVisit && <WeeksAhead date={draft.when.date} onPick={booking.lookFrom} />}
      </NextFree>
      <WhenCard
        when={draft.when}
        onWhen={(when) => change({ when })}
        minutes={only?.minutes}
        onMinutes={only && ((minutes) => changePart(only.id, { minutes }))}
      >
        {only && (
          <MemberChoice
            serviceId={only.service.id}
            value={only.staffId}
            onChange={(staffId) => changePart(only.id, { staffId })}
          />
        )}
      </WhenCard>
      <OutOfSight>
        <RepeatCard repeat={draft.repeat} onChange={(repeat) => change({ repeat })} dates={review.dates} />
      </OutOfSight>
    </Page>
  );
}
