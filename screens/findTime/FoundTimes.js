import { useState } from "react";

import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import Icon from "../../components/Icon.js";
import OutOfSight from "../../components/OutOfSight.js";
import Text from "../../components/Text.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { tones } from "../../theme/index.js";
import DayTimes, { SNUG_ICON } from "./DayTimes.js";
import { useFoundDays } from "./useFoundDays.js";

const DAYS_AT_ONCE = 4;
const DAYS_ON_A_PHONE = 2;

export default function FoundTimes({ wish, onPick, onWait }) {
  const [wanted, setWanted] = useState(DAYS_AT_ONCE);
  const { days, done, more } = useFoundDays(wish, wanted);
  const inSight = useIsWide() ? DAYS_AT_ONCE : DAYS_ON_A_PHONE;
  const waitlist = onWait && { icon: "hourglass-outline", title: "Add to waitlist", onPress: onWait };

  if (done && !days.length) {
    const title = wish.to ? "Nothing is free on these dates" : "Nothing is free for six months";
    return (
      <EmptyState icon="calendar-clear-outline" title={title} message="Try other days, or someone else.">
        {waitlist && <Button {...waitlist} />}
      </EmptyState>
    );
  }
  return (
    <>
      {days.length > 0 && (
        <Text variant="caption" center>
          <Icon name={SNUG_ICON} size={12} color={tones.success.text} /> leaves no dead gap in the schedule
        </Text>
      )}
      <OutOfSight from={inSight}>
        {days.map((day) => (
          <DayTimes key={day.date} {...day} onPick={onPick} />
        ))}
      </OutOfSight>
      {!done && (
        <Text variant="caption" center role="status">
          Looking…
        </Text>
      )}
      {done && more && <Button variant="secondary" title="Later dates" onPress={() => setWanted(wanted * 2)} />}
      {done && waitlist && <Button variant="plain" {...waitlist} />}
    </>
  );
}
