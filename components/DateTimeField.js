import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";

import { firstWeekday, usesClock24 } from "../domain/time/customs.js";
import { minutesOfClock, WEEKDAYS } from "../domain/time/dates.js";
import { formatTimeOfDay, formatDate } from "../domain/time/format.js";
import { useRegion } from "../hooks/useBusiness.js";
import { colors } from "../theme/index.js";
import Button from "./Button.js";
import PickedField from "./PickedField.js";
import Sheet from "./Sheet.js";

// The picker is held in UTC, so that the phone's own zone never shifts what was picked.
const MODES = {
  date: {
    toDate: (date) => new Date(`${date}T12:00:00Z`),
    fromDate: (picked) => picked.toISOString().slice(0, 10),
    show: (date, region) => formatDate(date, region, "ddd D MMM YYYY"),
    iosDisplay: "inline",
  },
  time: {
    toDate: (clock) => new Date(`2027-01-01T${clock}:00Z`),
    fromDate: (picked) => picked.toISOString().slice(11, 16),
    show: (clock, region) => formatTimeOfDay(minutesOfClock(clock), region),
    iosDisplay: "spinner",
  },
};

// Android's picker is told each custom, and the iPhone's takes them from a locale.
function customsOf(region, isDialog) {
  const is24Hour = usesClock24(region);
  if (isDialog) return { is24Hour, firstDayOfWeek: (WEEKDAYS.indexOf(firstWeekday(region)) + 1) % 7 };
  return { locale: `en_${region.country ?? "001"}@hours=${is24Hour ? "h23" : "h12"}` };
}

/** The system's picker. The value is "YYYY-MM-DD" in `date` mode and "HH:MM" in `time` mode. */
export default function DateTimeField({ mode, label, value, onChange, ...props }) {
  const region = useRegion();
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
      {...customsOf(region, isDialog)}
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
      <PickedField label={label} shown={show(value, region)} icon={null} onPress={() => setOpen(true)} {...props} />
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
