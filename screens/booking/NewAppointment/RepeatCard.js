import ListRow from "../../../components/ListRow.js";
import Pill from "../../../components/Pill.js";
import RowGroup from "../../../components/RowGroup.js";
import Stepper from "../../../components/Stepper.js";
import SwitchRow from "../../../components/SwitchRow.js";
import { limits } from "../../../domain/core/limits.js";
import { countOf } from "../../../domain/core/words.js";
import { formatDay } from "../../../domain/time/format.js";
import { useBusiness } from "../../../hooks/useBusiness.js";

const USUAL = { everyWeeks: 4, count: 6 };

function DatePill({ clash, caution }) {
  if (clash) return <Pill tone="warning" icon="warning-outline" title="Clash" />;
  return caution ? (
    <Pill title="Check" icon="alert-circle-outline" />
  ) : (
    <Pill tone="success" icon="checkmark" title="Free" />
  );
}

/** Makes the visit a series, and lists how each of its `dates` stands. */
export default function RepeatCard({ repeat, onChange, dates }) {
  const business = useBusiness();
  const stepperFor = (field, props) => (
    <Stepper value={repeat[field]} onChange={(value) => onChange({ ...repeat, [field]: value })} {...props} />
  );

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="repeat"
          title="Repeat"
          value={Boolean(repeat)}
          onChange={(on) => onChange(on ? USUAL : null)}
        />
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
      {repeat && (
        <RowGroup title="Dates">
          {dates.map(({ occurrence, start, clash, caution }) => (
            <ListRow
              key={occurrence}
              title={formatDay(start, business, "ddd D MMM YYYY")}
              subtitle={clash ?? caution?.message}
              trailing={<DatePill clash={clash} caution={caution} />}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
