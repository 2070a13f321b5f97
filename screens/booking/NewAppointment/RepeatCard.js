import ListRow from "../../../components/ListRow.js";
import RowGroup from "../../../components/RowGroup.js";
import Stepper from "../../../components/Stepper.js";
import SwitchRow from "../../../components/SwitchRow.js";
import { limits } from "../../../domain/core/limits.js";
import { countOf } from "../../../domain/core/words.js";

const USUAL = { everyWeeks: 4, count: 6 };

/** Makes the visit a series. */
export default function RepeatCard({ repeat, onChange }) {
  const stepperFor = (field, props) => (
    <Stepper value={repeat[field]} onChange={(value) => onChange({ ...repeat, [field]: value })} {...props} />
  );

  return (
    <RowGroup>
      <SwitchRow icon="repeat" title="Repeat" value={Boolean(repeat)} onChange={(on) => onChange(on ? USUAL : null)} />
      {repeat && (
        <ListRow
          title="Every"
          trailing={stepperFor("everyWeeks", {
            label: "weeks",
            min: 1,
            max: limits.weeksBetweenRepeats,
            format: (weeks) => countOf(weeks, "week"),
          })}
        />
      )}
      {repeat && (
        <ListRow
          title="In all"
          trailing={stepperFor("count", {
            label: "times",
            min: 2,
            max: limits.timesInSeries,
            format: (count) => countOf(count, "time"),
          })}
        />
      )}
    </RowGroup>
  );
}
