import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Field from "../../../components/Field.js";
import OutOfSight from "../../../components/OutOfSight.js";
import Page from "../../../components/Page.js";
import { limits } from "../../../domain/core/limits.js";
import { proposeVisit } from "../../../domain/schedule/booking/drafts.js";
import { formatTime } from "../../../domain/time/format.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import NextFree from "../NextFree.js";
import ProposalFooter from "../ProposalFooter.js";
import SeriesDates from "../SeriesDates.js";
import { useReview } from "../useProposal.js";
import WhenCard from "../WhenCard.js";
import RepeatCard from "./RepeatCard.js";
import { useOtherWays } from "./useOtherWays.js";
import VisitSummary from "./VisitSummary.js";
import WeeksAhead from "./WeeksAhead.js";

/** The last step: everything is chosen, and any of it can still change. */
export default function VisitForm({ booking, leave, onAddService, onSaved }) {
  const { draft, change, changePart } = booking;
  const business = useBusiness();
  const { timeZone } = business;
  const money = useMoney();
  const proposal = proposeVisit(draft, timeZone);
  const review = useReview(proposal);
  const { findTime, waitlist } = useOtherWays(draft, leave);
  const only = draft.parts.length === 1 ? draft.parts[0] : null;
  const total = only ? "" : ` · ${money(review.totalCents ?? 0)} in all`;
  const timeNote = review.lead && `Until ${formatTime(review.visit.at(-1).end, business)}${total}`;
  const title = draft.repeat ? "Save series" : only ? "Save appointment" : "Save visit";

  return (
    <Page
      title="New appointment"
      footer={<ProposalFooter {...{ proposal, review, title, onSaved }} wayOut={waitlist} />}
    >
      <VisitSummary booking={booking} timeNote={timeNote} />
      <NextFree
        proposal={proposal}
        lead={proposal.data.items[0]}
        date={draft.when.date}
        anyoneFirst={draft.clientId === null}
        action={findTime}
        whenFull={waitlist}
        onMember={booking.chooseLead}
        onPick={booking.takeOpening}
      >
        {booking.habit && <WeeksAhead habit={booking.habit} draft={draft} onPick={booking.lookFrom} />}
      </NextFree>
      {draft.parts.length < limits.servicesPerVisit && (
        <Button compact variant="secondary" icon="add" title="Add another service" onPress={onAddService} />
      )}
      <WhenCard
        when={draft.when}
        onWhen={(when) => change({ when })}
        minutes={only?.minutes}
        onMinutes={only && ((minutes) => changePart(only.id, { minutes }))}
      />
      <OutOfSight>
        <Card>
          <Field
            label="Note for this visit"
            placeholder="Optional, hidden from the client"
            value={draft.note ?? ""}
            onChange={(note) => change({ note })}
          />
        </Card>
        <RepeatCard repeat={draft.repeat} onChange={(repeat) => change({ repeat })} />
        <SeriesDates dates={review.dates} />
      </OutOfSight>
    </Page>
  );
}
