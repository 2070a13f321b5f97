import { StyleSheet } from "react-native";

import { passesMidnight, usualDay, withBreak } from "../domain/business/hours.js";
import { space } from "../theme/index.js";
import Button from "./Button.js";
import DateTimeField from "./DateTimeField";
import IconButton from "./IconButton.js";
import Row from "./Row.js";
import SwitchRow from "./SwitchRow.js";

function Period({ range: [from, until], onChange, onRemove }) {
  // A picker has no 24:00, so closing at midnight is shown as 00:00.
  const changeUntil = (clock) => onChange([from, clock === "00:00" ? "24:00" : clock]);
  const untilLabel = passesMidnight([from, until]) ? "Until, next day" : "Until";
  return (
    <Row style={styles.period}>
      <Row even style={styles.times}>
        <DateTimeField mode="time" label="From" value={from} onChange={(clock) => onChange([clock, until])} />
        <DateTimeField mode="time" label={untilLabel} value={until.replace("24:", "00:")} onChange={changeUntil} />
      </Row>
      {onRemove && <IconButton plain icon="close" label="Remove these hours" onPress={onRemove} />}
    </Row>
  );
}

/** One day's working periods, under a switch with this `title`. Turning it on starts from `usual`. */
export default function DayHours({ title, value: ranges, usual = [], onChange }) {
  const split = withBreak(ranges);
  const whenOn = usual.length ? usual : [usualDay];
  return (
    <>
      <SwitchRow title={title} value={ranges.length > 0} onChange={(on) => onChange(on ? whenOn : [])} />
      {ranges.map((range, index) => (
        <Period
          key={index}
          range={range}
          onChange={(changed) => onChange(ranges.map((other) => (other === range ? changed : other)))}
          onRemove={ranges.length > 1 ? () => onChange(ranges.filter((_, at) => at !== index)) : null}
        />
      ))}
      {split && <Button variant="plain" icon="cafe-outline" title="Add a break" onPress={() => onChange(split)} />}
    </>
  );
}

const styles = StyleSheet.create({
  period: { alignItems: "flex-end", gap: space.chip },
  times: { flex: 1 },
});
