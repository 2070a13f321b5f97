import ChipChoice from "../../../components/ChipChoice.js";
import { weeksAheadOption } from "../../../domain/schedule/agenda/periods.js";
import { useToday } from "../../../hooks/useNow.js";

const USUAL_WEEKS = [2, 4, 6, 8];

/** The usual gaps between a client's visits. `onPick` gets a date. */
export default function WeeksAhead({ date, onPick }) {
  const today = useToday();
  const options = USUAL_WEEKS.map((weeks) => weeksAheadOption(today, weeks));
  return <ChipChoice label="Weeks from today" options={options} value={date} onChange={onPick} />;
}
