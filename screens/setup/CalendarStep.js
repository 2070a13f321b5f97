import CalendarDeniedBanner from "../../components/CalendarDeniedBanner.js";
import Notice from "../../components/Notice.js";
import RowGroup from "../../components/RowGroup.js";
import SwitchRow from "../../components/SwitchRow.js";
import { useAction } from "../../hooks/useAction.js";
import { askForCalendar, hasCalendar } from "../../utils/deviceCalendar";

export default function CalendarStep({ form }) {
  const { value, onChange } = form.field("calendarSync");
  const [toggle] = useAction(async (wanted) => onChange(wanted ? ((await askForCalendar()) ? "on" : "denied") : null));

  if (!hasCalendar) {
    return (
      <Notice
        icon="phone-portrait-outline"
        message="Calendar sync needs the phone app. Turn it on there, under More."
      />
    );
  }
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="calendar-outline"
          title="Sync my calendar"
          subtitle="Only busy times leave this phone, never titles."
          value={value === "on"}
          onChange={toggle}
        />
      </RowGroup>
      {value === "denied" && <CalendarDeniedBanner />}
    </>
  );
}
