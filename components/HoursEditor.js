import { useState } from "react";

import { describeDay } from "../domain/business/hours.js";
import { WEEKDAY_NAMES, weekdaysOf } from "../domain/time/dates.js";
import { useRegion } from "../hooks/useBusiness.js";
import Button from "./Button.js";
import DayHours from "./DayHours.js";
import ListRow from "./ListRow.js";
import Notice from "./Notice.js";
import RowGroup from "./RowGroup.js";
import Sheet from "./Sheet.js";

function DayEditor({ title, initial, onDone, onCopy }) {
  const [ranges, setRanges] = useState(initial);
  return (
    <>
      <DayHours title={title} value={ranges} onChange={setRanges} />
      <Button title="Done" onPress={() => onDone(ranges)} />
      {ranges.length > 0 && (
        <Button variant="secondary" title={`Use for every ${title.toLowerCase()} day`} onPress={() => onCopy(ranges)} />
      )}
    </>
  );
}

/** A week's hours with their breaks, the business's or `ofMember`. `days` gives their order. */
export default function HoursEditor({ value: hours, onChange, error, days, ofMember = false }) {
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
        {(days ?? weekdaysOf(region)).map((day) => (
          <ListRow
            key={day}
            title={WEEKDAY_NAMES[day]}
            subtitle={ofMember && !hours[day]?.length ? "Off" : describeDay(hours[day], region)}
            onPress={() => setEditing(day)}
          />
        ))}
      </RowGroup>
      <Notice tone="danger" message={error} />
      {editing && (
        <Sheet title={WEEKDAY_NAMES[editing]} onClose={() => setEditing(null)}>
          <DayEditor
            title={ofMember ? "Working" : "Open"}
            initial={hours[editing] ?? []}
            onDone={(ranges) => apply([editing], ranges)}
            onCopy={(ranges) => apply([editing, ...Object.keys(hours)], ranges)}
          />
        </Sheet>
      )}
    </>
  );
}
