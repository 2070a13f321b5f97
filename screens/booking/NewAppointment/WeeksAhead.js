import Chip from "../../../components/Chip.js";
import Text from "../../../components/Text.js";
import { weeksAfter } from "../../../domain/schedule/agenda/periods.js";
import { describeHabit } from "../../../domain/schedule/booking/nextVisit.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import ChipStrip from "../ChipStrip.js";

const USUAL_WEEKS = [2, 4, 6, 8];

/** The usual gaps between a client's visits, and whether the draft keeps their `habit`. `onPick` gets a date. */
export default function WeeksAhead({ habit, draft, onPick }) {
  const business = useBusiness();
  const choices = [...new Set([...USUAL_WEEKS, habit.weeks])].sort((a, b) => a - b);
  return (
    <>
      <ChipStrip label="Weeks ahead">
        {choices.map((weeks) => (
          <Chip
            key={weeks}
            title={`+${weeks} wk`}
            selected={weeksAfter(habit.from, weeks) === draft.when.date}
            onPress={() => onPick(weeksAfter(habit.from, weeks))}
          />
        ))}
      </ChipStrip>
      {habit.clock && <Text variant="caption">{describeHabit(habit, draft, business)}</Text>}
    </>
  );
}
