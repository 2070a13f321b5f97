import { useState } from "react";
import { View } from "react-native";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ChipChoice from "../../components/ChipChoice.js";
import Text from "../../components/Text.js";
import { countOf } from "../../domain/core/words.js";
import { waysRoundDate } from "../../domain/schedule/booking/otherTimes.js";
import { choosing, isMove, overridden } from "../../domain/schedule/booking/proposals.js";
import { describeOverlap, timeSeenFrom } from "../../domain/schedule/wording.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { dateOf } from "../../domain/time/zone.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useNow } from "../../hooks/useNow.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import { useBookableStaffIds } from "./useProposal.js";

const SKIP = { key: "skip", own: { skip: true } };
const DOUBLE_BOOK = { key: "override", title: "Double-book" };

function DateChoice({ proposal, date: { occurrence, start, clash }, clashes, chosen, onChoose }) {
  const business = useBusiness();
  const day = dateOf(start, business.timeZone);
  const ways = useQuery(waysRoundDate, proposal, occurrence, { staffIds: useBookableStaffIds(), now: useNow() });
  const choices = [
    { ...SKIP, title: isMove(proposal) ? "Leave as it is" : "Skip" },
    ...ways.map(({ memberName, ...own }) => ({
      key: `${own.start} ${own.staffId}`,
      title: `${timeSeenFrom(day, own.start, business)} · ${memberName}`,
      own,
    })),
    ...(useMay("doubleBook") ? [DOUBLE_BOOK] : []),
  ];
  const when = formatDayAndTime(start, business);
  return (
    <Card>
      <View>
        <Text variant="rowTitle">{when}</Text>
        {clashes.map((found, index) => (
          <Text key={index} variant="caption">
            {found.title}: {describeOverlap(found, day, business)}
          </Text>
        ))}
      </View>
      <ChipChoice
        label={`${when}: ${clash}`}
        options={choices.map(({ key, title }) => ({ value: key, title }))}
        value={chosen.key}
        onChange={(key) => onChoose(choices.find((choice) => choice.key === key))}
      />
    </Card>
  );
}

/** Each clashing date of a series gets its own way out. The free dates stay as they were asked for. */
export default function SeriesChoices({ proposal, review, onSave, busy }) {
  const [choices, setChoices] = useState({});
  const choiceOn = ({ occurrence }) => choices[occurrence] ?? SKIP;
  const clashing = review.dates.filter(({ clash }) => clash);
  const count = review.dates.length - clashing.filter((date) => choiceOn(date).key === SKIP.key).length;

  function save() {
    const changed = clashing.filter((date) => choiceOn(date).own);
    const settled = choosing(
      proposal,
      changed.map((date) => ({ occurrence: date.occurrence, ...choiceOn(date).own })),
    );
    const clashes = review.clashes.filter((found) => choiceOn(found).key === DOUBLE_BOOK.key);
    onSave(clashes.length ? overridden(settled, { clashes }) : settled);
  }

  return (
    <>
      {clashing.map((date) => (
        <DateChoice
          key={date.occurrence}
          proposal={proposal}
          date={date}
          clashes={review.clashes.filter(({ occurrence }) => occurrence === date.occurrence)}
          chosen={choiceOn(date)}
          onChoose={(choice) => setChoices({ ...choices, [date.occurrence]: choice })}
        />
      ))}
      <Button
        title={`${isMove(proposal) ? "Change" : "Book"} ${count} of ${countOf(review.dates.length, "date")}`}
        busy={busy}
        disabled={count === 0}
        onPress={save}
      />
    </>
  );
}
