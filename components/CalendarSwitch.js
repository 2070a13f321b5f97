import { useAction } from "../hooks/useAction.js";
import { askForCalendar, hasCalendar } from "../utils/deviceCalendar";
import { missingFromExpoGo } from "../utils/expoGo.js";
import CalendarDeniedBanner from "./CalendarDeniedBanner.js";
import Notice from "./Notice.js";
import RowGroup from "./RowGroup.js";
import SwitchRow from "./SwitchRow.js";

/** Turns calendar sync on, asking for permission. The value is "on", "denied" (wanted, but not allowed) or null. */
export default function CalendarSwitch({ value, onChange }) {
  const [toggle] = useAction(async (wanted) => onChange(wanted ? ((await askForCalendar()) ? "on" : "denied") : null));

  const missing = hasCalendar
    ? missingFromExpoGo("calendar sync")
    : "Calendar sync needs the phone app. Turn it on there, under More.";
  if (missing) return <Notice icon="phone-portrait-outline" message={missing} />;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="calendar-outline"
          title="Sync my calendar"
          subtitle="Only busy times leave this phone, never titles."
          value={Boolean(value)}
          onChange={toggle}
        />
      </RowGroup>
      {value === "denied" && <CalendarDeniedBanner />}
    </>
  );
}
