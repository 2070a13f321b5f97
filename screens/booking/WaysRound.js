import { useState } from "react";

import Button from "../../components/Button.js";
import ChipChoice from "../../components/ChipChoice.js";
import Text from "../../components/Text.js";
import { waysRound } from "../../domain/schedule/booking/otherTimes.js";
import { choosesTime, isMove, isSeries, overridden } from "../../domain/schedule/booking/proposals.js";
import { timeSeenFrom } from "../../domain/schedule/wording.js";
import { dateOf } from "../../domain/time/zone.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useNow } from "../../hooks/useNow.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import SeriesChoices from "./SeriesChoices.js";
import { useBookableStaffIds } from "./useProposal.js";

const keyOf = ({ start, staffId }) => `${start} ${staffId}`;

function OneDateWays({ proposal, review, onSave, busy }) {
  const business = useBusiness();
  const { timeZone } = business;
  const mayDoubleBook = useMay("doubleBook");
  const ways = useQuery(waysRound, proposal, { staffIds: useBookableStaffIds(), now: useNow() });
  const [chosenKey, setChosenKey] = useState(null);

  const chosen = ways.find((way) => keyOf(way) === chosenKey) ?? ways[0];
  const timeOf = (way) => timeSeenFrom(dateOf(review.lead.start, timeZone), way.start, business);
  const isRoomOnly = review.clashes.every(({ resource }) => resource);

  return (
    <>
      {chosen ? (
        <>
          <Text variant="label">Next free</Text>
          <ChipChoice
            label="Next free"
            options={ways.map((way) => ({ value: keyOf(way), title: `${timeOf(way)} · ${way.memberName}` }))}
            value={keyOf(chosen)}
            onChange={setChosenKey}
          />
          <Button
            title={`${isMove(proposal) ? "Move to" : "Book"} ${timeOf(chosen)} with ${chosen.memberName}`}
            busy={busy}
            onPress={() => onSave(chosen.proposal)}
          />
        </>
      ) : (
        choosesTime(proposal) && (
          <Text variant="caption" center>
            No time nearby is free.
          </Text>
        )
      )}
      {mayDoubleBook ? (
        <Button
          variant="secondary"
          title={`Override and double-book ${isRoomOnly ? "the room" : review.busyMember.name}`}
          onPress={() => onSave(overridden(proposal, review))}
        />
      ) : (
        <Text variant="caption" center>
          Only the owner can double-book.
        </Text>
      )}
    </>
  );
}

/** The ways out of a clash: a free time or colleague, or the owner's override. A series has them for each date. */
export default function WaysRound(props) {
  return isSeries(props.proposal, props.review) ? <SeriesChoices {...props} /> : <OneDateWays {...props} />;
}
