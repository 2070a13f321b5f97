import CalendarSwitch from "../../components/CalendarSwitch.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Text from "../../components/Text.js";
import { calendarSummary } from "../../domain/schedule/agenda/entries.js";
import { describeUnreadable, SYNCED_DAYS, syncedRange } from "../../domain/deviceCalendar/busyTimes.js";
import { countOf } from "../../domain/core/words.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useMe } from "../../hooks/useBusiness.js";
import { useToday } from "../../hooks/useNow.js";
import { useLocal } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import { stopCalendarSync, UNREADABLE_EVENTS } from "../../store/calendarSync.js";
import { phone } from "../../store/phone.js";
import AffectedAppointments from "./AffectedAppointments.js";

export default function CalendarSyncScreen() {
  const state = useLocal("calendarSync");
  const unreadable = useLocal(UNREADABLE_EVENTS);
  const range = syncedRange(useToday(), useBusiness().timeZone);
  const { count, entries } = useQuery(calendarSummary, useMe().id, range);
  const [change] = useAction((next) => (next ? phone.setLocal("calendarSync", next) : stopCalendarSync()));

  return (
    <Page title="Calendar sync">
      <CalendarSwitch value={state} onChange={change} />
      <Text variant="caption">
        Your own plans show as grey blocks on the schedule, and clients cannot book over them. Events marked free,
        cancelled or declined are left out.
      </Text>
      {(state === "on" || count > 0) && (
        <Notice tone="success" message={`${countOf(count, "busy time")} in the next ${SYNCED_DAYS} days`} />
      )}
      {unreadable > 0 && <Notice tone="warning" message={describeUnreadable(unreadable)} />}
      <AffectedAppointments entries={entries} />
    </Page>
  );
}
