import { useNavigation } from "@react-navigation/native";

import Button from "../../components/Button.js";
import Text from "../../components/Text.js";
import { isMove } from "../../domain/schedule/booking/proposals.js";
import { standInsFor } from "../../domain/schedule/booking/standIns.js";
import { timeSeenFrom } from "../../domain/schedule/wording.js";
import { dateOf } from "../../domain/time/zone.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useNow } from "../../hooks/useNow.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import { useBookableStaffIds, useReview, useSaveProposal } from "./useProposal.js";
import WaysRound from "./WaysRound.js";

function StandIns({ proposal, wanted, onSave }) {
  const business = useBusiness();
  const now = useNow();
  const ways = useQuery(standInsFor, proposal, { staffIds: useBookableStaffIds(), now });
  const timeOf = ({ start }) => timeSeenFrom(dateOf(wanted ?? now, business.timeZone), start, business);
  return ways.map((way, index) => (
    <Button
      key={`${way.start} ${way.staffId}`}
      variant={index ? "secondary" : "primary"}
      title={`${isMove(proposal) ? "Move to" : "Book"} ${timeOf(way)} with ${way.memberName}`}
      onPress={() => onSave(way.proposal)}
    />
  ));
}

/** In Needs attention: the free times and members for a change that lost its own, and the appointment as it stands. */
export default function RefusedTimeFix({ entry: { change, about } }) {
  const navigation = useNavigation();
  const proposal = { type: change.type, data: change.data };
  const review = useReview(proposal);
  const appointment = useRecord("appointments", change.data.id);
  const [save, busy] = useSaveProposal(null, (corrected) => phone.retry(change.id, corrected));

  return (
    <>
      {Boolean(about?.client ?? review.lead?.clientId) && <Text variant="caption">The client has not been told.</Text>}
      {review.clashes.length > 0 && <WaysRound proposal={proposal} review={review} onSave={save} busy={busy} />}
      {Boolean(review.error) && <StandIns proposal={proposal} wanted={about?.start} onSave={save} />}
      {appointment && (
        <Button
          variant="plain"
          title="Open the appointment"
          onPress={() => navigation.navigate("Appointment", { id: appointment.id })}
        />
      )}
    </>
  );
}
