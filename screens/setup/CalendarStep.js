import CalendarSwitch from "../../components/CalendarSwitch.js";

export default function CalendarStep({ form }) {
  return <CalendarSwitch {...form.field("calendarSync")} />;
}
