import ChipChoice from "../../../components/ChipChoice.js";
import { weeksAfter } from "../../../domain/agenda/periods.js";
import { useToday } from "../../../hooks/useNow.js";

const USUAL_WEEKS = [2, 4, 6, 8];

/** The usual gaps between a client's visits. `onPick` gets a date. */
export default function WeeksAhead({ date, onPick }) {
  const today = useToday();
  const options = USUAL_WEEKS.map((weeks) => ({
    value: weeksAfter(today, weeks),
    title: `+${weeks} wk`,
    label: `In ${weeks} weeks`,
  }));
  return <ChipChoice label="Weeks from today" options={options} value={date} onChange={onPick} />;
}
