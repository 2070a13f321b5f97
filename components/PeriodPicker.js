import { useState } from "react";
import { StyleSheet } from "react-native";

import { useBusiness } from "../hooks/useBusiness.js";
import Button from "./Button.js";
import Chip from "./Chip.js";
import ChipChoice from "./ChipChoice.js";
import DateTimeField from "./DateTimeField";
import IconButton from "./IconButton.js";
import Row from "./Row.js";
import Sheet from "./Sheet.js";
import { describePeriod, periodAround, reportRange } from "../domain/analytics/periods.js";
import { parseInput } from "../domain/core/fields.js";
import { useForm } from "../hooks/useForm.js";

const UNITS = ["Day", "Week", "Month", "Year"].map((title) => ({ title, value: title.toLowerCase() }));

function DatesForm({ from, to, onDone }) {
  const form = useForm({ from, to }, { onSubmit: (values) => onDone(parseInput(reportRange, values)) });
  return (
    <>
      <DateTimeField mode="date" label="First day" {...form.field("from")} />
      <DateTimeField mode="date" label="Last day" {...form.field("to")} />
      <Button title="Show" onPress={form.submit} />
    </>
  );
}

/** Picks `{ unit, from, to }`. Dates chosen by hand have no unit. */
export default function PeriodPicker({ period, today, onChange }) {
  const business = useBusiness();
  const [choosing, setChoosing] = useState(false);
  const { unit, from, to } = period;
  const step = (steps) => onChange({ unit, ...periodAround(unit, from, business, steps) });

  function choose(range) {
    setChoosing(false);
    onChange({ unit: null, ...range });
  }

  return (
    <>
      <ChipChoice
        label="Period"
        options={UNITS}
        value={unit}
        onChange={(chosen) => onChange({ unit: chosen, ...periodAround(chosen, today, business) })}
      />
      <Row>
        {unit && <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => step(-1)} />}
        <Chip
          icon="calendar-outline"
          title={describePeriod(period, business)}
          label={`Choose dates, now ${describePeriod(period, business)}`}
          style={styles.dates}
          onPress={() => setChoosing(true)}
        />
        {unit && <IconButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => step(1)} />}
      </Row>
      {choosing && (
        <Sheet title="Choose dates" onClose={() => setChoosing(false)}>
          <DatesForm from={from} to={to} onDone={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flex: 1 },
});
