import { useState } from "react";
import { StyleSheet } from "react-native";

import { describeDay, usualDay, withBreak } from "../domain/business/hours.js";
import { WEEKDAY_NAMES, weekdaysOf } from "../domain/time/dates.js";
import { useRegion } from "../hooks/useBusiness.js";
import { space } from "../theme/index.js";
import Button from "./Button.js";
import DateTimeField from "./DateTimeField";
import IconButton from "./IconButton.js";
import ListRow from "./ListRow.js";
import Notice from "./Notice.js";
import Row from "./Row.js";
import RowGroup from "./RowGroup.js";
import Sheet from "./Sheet.js";
import SwitchRow from "./SwitchRow.js";

function Period({ range: [from, until], onChange, onRemove }) {
  // A picker has no 24:00, so closing at midnight is shown as 00:00.
  const changeUntil = (clock) => onChange([from, clock === "00:00" ? "24:00" : clock]);
  return (
    <Row style={styles.period}>
      <Row even style={styles.times}>
        <DateTimeField mode="time" label="From" value={from} onChange={(clock) => onChange([clock, until])} />
        <DateTimeField mode="time" label="Until" value={until.replace("24:", "00:")} onChange={changeUntil} />
      </Row>
      {onRemove && <IconButton plain icon="close" label="Remove these hours" onPress={onRemove} />}
    </Row>
  );
}

function DayEditor({ initial, onDone, onCopy }) {
  const [ranges, setRanges] = useState(initial);
  const split = withBreak(ranges);
  return (
    <>
      <SwitchRow title="Open" value={ranges.length > 0} onChange={(open) => setRanges(open ? [usualDay] : [])} />
      {ranges.map((range, index) => (
        <Period
          key={index}
          range={range}
          onChange={(changed) => setRanges(ranges.map((other) => (other === range ? changed : other)))}
          onRemove={ranges.length > 1 ? () => setRanges(ranges.filter((_, at) => at !== index)) : null}
        />
      ))}
      {split && <Button variant="plain" icon="cafe-outline" title="Add a break" onPress={() => setRanges(split)} />}
      <Button title="Done" onPress={() => onDone(ranges)} />
      {ranges.length > 0 && (
        <Button variant="secondary" title="Use for every open day" onPress={() => onCopy(ranges)} />
      )}
    </>
  );
}

/** A week's working hours, with breaks. */
export default function HoursEditor({ value: hours, onChange, error }) {
  const region = useRegion();
  const [editing, setEditing] = useState(null);

  function apply(days, ranges) {
    const next = { ...hours, ...Object.fromEntries(days.map((day) => [day, ranges])) };
    onChange(Object.fromEntries(Object.entries(next).filter(([, open]) => open.length)));
    setEditing(null);
  }

  return (
    <>
      <RowGroup>
        {weekdaysOf(region).map((day) => (
          <ListRow
            key={day}
            title={WEEKDAY_NAMES[day]}
            subtitle={describeDay(hours[day], region)}
            onPress={() => setEditing(day)}
          />
        ))}
      </RowGroup>
      <Notice tone="danger" message={error} />
      {editing && (
        <Sheet title={WEEKDAY_NAMES[editing]} onClose={() => setEditing(null)}>
          <DayEditor
            initial={hours[editing] ?? []}
            onDone={(ranges) => apply([editing], ranges)}
            onCopy={(ranges) => apply([editing, ...Object.keys(hours)], ranges)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  period: { alignItems: "flex-end", gap: space.chip },
  times: { flex: 1 },
});
