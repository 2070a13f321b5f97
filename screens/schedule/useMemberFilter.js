import { useEffect, useState } from "react";

import { takesAppointments } from "../../domain/business/queries.js";
import { may } from "../../domain/core/capabilities.js";
import { visibleTeam } from "../../domain/schedule/agenda/entries.js";
import { useMe } from "../../hooks/useBusiness.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";

const PLACING = ["appointment.book", "visit.book", "appointment.move"];

/** The members that this phone has just given an appointment. */
const newlyBooked = ({ queue }, before) =>
  queue
    .filter(({ id, type }) => PLACING.includes(type) && !before.queue.some((change) => change.id === id))
    .flatMap(({ data }) => (data.items ?? [data]).map(({ staffId }) => staffId));

/**
 * Whose schedules are on show. `team` are those to choose from, `chosen` those of them in the filter, and `staffIds`
 * is null for everyone. Whoever this phone books joins the filter, so that it never hides the booking.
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

  const filteredIds = isFiltered ? chosen.map(({ id }) => id) : null;
  return { team, wanted, chosen, choose, staffIds: may(me, "allSchedules") ? filteredIds : [me?.id] };
}
