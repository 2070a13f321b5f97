import { useCallback, useEffect } from "react";
import { toast } from "sonner-native";

import { describeUnreadable } from "../../domain/deviceCalendar/busyTimes.js";
import { useForeground } from "../../hooks/useForeground.js";
import { useLocal } from "../../hooks/usePhoneState.js";
import { refreshCalendar } from "../../store/calendarSync.js";

const warn = (count) => toast.warning(describeUnreadable(count));

function report(error) {
  console.warn(error);
  toast.error("Your calendar could not be read, so its busy times may be out of date.");
}

/** A calendar announces no changes, so it is read at the start and on each return to the app. */
export default function CalendarWatcher() {
  const wanted = Boolean(useLocal("calendarSync"));
  const refresh = useCallback(() => void (wanted && refreshCalendar(warn).catch(report)), [wanted]);
  useEffect(refresh, [refresh]);
  useForeground(refresh);
  return null;
}
