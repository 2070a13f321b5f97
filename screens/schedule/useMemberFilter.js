import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { takesAppointments } from "../../domain/business/queries.js";
import { may } from "../../domain/core/capabilities.js";
import { visibleTeam } from "../../domain/schedule/agenda/entries.js";
import { itemsOf } from "../../domain/schedule/booking/proposals.js";
import { useMe } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { pencilled } from "../../store/pencilled.js";
import { phone } from "../../store/phone.js";

const PLACING = ["appointment.book", "visit.book", "appointment.move"];

/** The members that this phone has just given an appointment. */
function newlyBooked({ queue }, before) {
  const known = new Set(before.queue.map(({ change }) => change.id));
  return queue
    .filter(({ change }) => PLACING.includes(change.type) && !known.has(change.id))
    .flatMap(({ change }) => itemsOf(change).map(({ staffId }) => staffId));
}

/**
 * Whose schedules are on show. `team` are those to choose from, `chosen` those of them in the filter, and `staffIds`
 * is null for everyone. Whoever this phone books joins the filter, so that it never hides the booking,
 * and whoever the form beside the diary proposes is shown meanwhile.
 */
export function useMemberFilter() {
  const me = useMe();
  const team = useQuery(visibleTeam, me?.id).filter(takesAppointments);
  const [wanted, choose] = useState([]);
  const matching = team.filter(({ id }) => wanted.includes(id));
  const chosen = matching.length < team.length ? matching : [];
  const isFiltered = chosen.length > 0;

  useEffect(() => {
    if (!isFiltered) return undefined;
    return phone.state.subscribe((state, before) => {
      const booked = state.queue === before.queue ? [] : newlyBooked(state, before);
      if (booked.length) choose((ids) => [...new Set([...ids, ...booked])]);
    });
  }, [isFiltered]);

  const proposedIds = useStore(pencilled)
    .map(({ staffId }) => staffId)
    .filter(Boolean);
  const filteredIds = isFiltered ? [...new Set([...chosen.map(({ id }) => id), ...proposedIds])] : null;
  return { team, wanted, chosen, choose, staffIds: may(me, "allSchedules") ? filteredIds : [me?.id] };
}
