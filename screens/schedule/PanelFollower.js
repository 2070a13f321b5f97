import { useEffect } from "react";
import { useStore } from "zustand";

import { dateOf, minutesOf } from "../../domain/time/zone.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useLatest } from "../../hooks/useLatest.js";
import { useOpenedBeside } from "../../hooks/usePane.js";
import { usePhoneState } from "../../hooks/usePhoneState.js";
import { useRecord } from "../../hooks/useRecords.js";
import { pencilled } from "../../store/pencilled.js";

/** Turns a desk's diary to the time that the form beside it proposes, or to the day of the appointment open there. */
export default function PanelFollower({ date, byRoom, onLeap }) {
  const { timeZone } = useBusiness();
  const loaded = usePhoneState((state) => state.loaded);
  const openedId = useOpenedBeside("Appointment")?.id;
  const opened = useRecord("appointments", loaded ? openedId : null);
  const [proposed] = useStore(pencilled);
  const { start, staffId } = proposed ?? opened ?? {};

  const follow = useLatest(() => {
    if (!start || (!proposed && dateOf(start, timeZone) === date)) return;
    onLeap(dateOf(start, timeZone), { minute: minutesOf(start, timeZone), memberId: byRoom ? undefined : staffId });
  });
  useEffect(() => follow.current(), [start, staffId, follow]);
  return null;
}
