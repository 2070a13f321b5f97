import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";

import { minutesOfClock } from "../domain/time/dates.js";
import { formatTimeOfDay, formatDate } from "../domain/time/format.js";
import { colors } from "../theme/index.js";
import Button from "./Button.js";
import PickedField from "./PickedField.js";
import Sheet from "./Sheet.js";

// The picker is held in UTC, so that the phone's own zone never shifts what was picked.
const MODES = {
  date: {
    toDate: (date) => new Date(`${date}T12:00:00Z`),
    fromDate: (picked) => picked.toISOString().slice(0, 10),
    show: (date) => formatDate(date, "ddd D MMM YYYY"),
    iosDisplay: "inline",
  },
  time: {
    toDate: (clock) => new Date(`2027-01-01T${clock}:00Z`),
    fromDate: (picked) => picked.toISOString().slice(11, 16),
    show: (clock) => formatTimeOfDay(minutesOfClock(clock)),
    iosDisplay: "spinner",
  },
};

/** The system's picker. The value is "YYYY-MM-DD" in `date` mode and "HH:MM" in `time` mode. */
export default function DateTimeField({ mode, label, value, onChange, ...props }) {
  const [open, setOpen] = useState(false);
  const { toDate, fromDate, show, iosDisplay } = MODES[mode];
  const close = () => setOpen(false);
  const isDialog = Platform.OS === "android";

  const picker = (
    <DateTimePicker
      mode={mode}
      value={toDate(value)}
      timeZoneName="UTC"
      minuteInterval={5}
      display={isDialog ? "default" : iosDisplay}
      accentColor={colors.primary}
      onDismiss={close}
      onValueChange={(event, picked) => {
        if (isDialog) close();
        onChange(fromDate(picked));
      }}
    />
  );

  return (
    <>
      <PickedField label={label} shown={show(value)} icon={null} onPress={() => setOpen(true)} {...props} />
      {open && isDialog && picker}
      {open && !isDialog && (
        <Sheet title={label} onClose={close}>
          {picker}
          <Button title="Done" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
