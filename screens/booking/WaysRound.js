import { useState } from "react";

import Button from "../../components/Button.js";
import ChipChoice from "../../components/ChipChoice.js";
import Text from "../../components/Text.js";
import { countOf } from "../../domain/core/words.js";
import { isMove, overridden, skipping, waysRound } from "../../domain/schedule/booking/proposals.js";
import { timeSeenFrom } from "../../domain/schedule/wording.js";
import { dateOf } from "../../domain/time/zone.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useNow } from "../../hooks/useNow.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import { useBookableStaffIds } from "./useProposal.js";

const keyOf = ({ start, staffId }) => `${start} ${staffId}`;

/** The ways out of a clash: a free time or colleague, the free dates of a series, or the owner's override. */
export default function WaysRound({ proposal, review, onSave, busy }) {
  const business = useBusiness();
  const { timeZone } = business;
  const mayDoubleBook = useMay("doubleBook");
  const ways = useQuery(waysRound, proposal, { staffIds: useBookableStaffIds(), now: useNow() });
  const [chosenKey, setChosenKey] = useState(null);

  const chosen = ways.find((way) => keyOf(way) === chosenKey) ?? ways[0];
  const timeOf = (way) => timeSeenFrom(dateOf(review.lead.start, timeZone), way.start, business);
  const clashing = review.dates.filter(({ clash }) => clash).map(({ occurrence }) => occurrence);
  const freeDates = proposal.data.repeat ? review.dates.length - clashing.length : 0;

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
        <Text variant="caption" center>
          No time nearby is free{review.dates.length > 1 && " on every date"}.
        </Text>
      )}
      {freeDates > 0 && (
        <Button
          variant={chosen ? "secondary" : "primary"}
          title={`Book only the ${countOf(freeDates, "free date")}`}
          onPress={() => onSave(skipping(proposal, clashing))}
        />
      )}
      {mayDoubleBook ? (
        <Button
          variant="secondary"
          title={`Override and double-book ${review.busyMember.name}`}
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
