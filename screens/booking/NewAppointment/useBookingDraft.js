import { useState } from "react";

import { nextVisitDate, startingPoint } from "../../../domain/schedule/booking/startingPoint.js";
import { instant, localDate } from "../../../domain/core/fields.js";
import { serviceMenu, whenOf } from "../../../domain/schedule/booking/drafts.js";
import { useBusiness, useMe } from "../../../hooks/useBusiness.js";
import { useToday } from "../../../hooks/useNow.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { phone } from "../../../store/phone.js";
import { useBookableStaffIds } from "../useProposal.js";

const partFor = ({ service, member }) => ({
  id: phone.newId(),
  service,
  staffId: member.id,
  minutes: service.durationMin,
});

/**
 * The visit being put together, starting from a route's params. `clientId` is undefined until it is
 * chosen, and null for a walk-in. `when` is null until a slot or the first service decides it.
 */
export function useBookingDraft(params) {
  const { timeZone } = useBusiness();
  const me = useMe();
  const staffIds = useBookableStaffIds();
  const today = useToday();
  const client = useRecord("clients", params.clientId);
  const firstDate = params.nextVisit ? nextVisitDate(client, today) : localDate("date").safeParse(params.date).data;

  /** The lead's member hands all of their services to the opening's. */
  const atOpening = ({ parts }, { start, staffId }) => ({
    when: whenOf(start, timeZone),
    parts: parts.map((part) => (part.staffId === parts[0].staffId ? { ...part, staffId } : part)),
  });

  function timed(draft, date = firstDate) {
    if (draft.when || draft.clientId === undefined || !draft.parts.length) return draft;
    return { ...draft, ...atOpening(draft, phone.read(startingPoint, draft, { date, staffIds, now: phone.now() })) };
  }

  const [draft, setDraft] = useState(() => {
    const start = instant("start").safeParse(params.start).data;
    const clientId = client?.id;
    const menu = phone.read(serviceMenu, { clientId, staffId: params.staffId ?? me.id, staffIds });
    const parts = menu.filter(({ service }) => service.id === params.serviceId).map(partFor);
    return timed({ id: phone.newId(), clientId, parts, when: start ? whenOf(start, timeZone) : null, repeat: null });
  });

  const change = (fields) => setDraft(timed({ ...draft, ...fields }));
  const { parts } = draft;

  return {
    draft,
    change,
    isNextVisit: Boolean(params.nextVisit),
    staffId: parts.at(-1)?.staffId ?? params.staffId ?? me.id,
    addPart: (offer) => change({ parts: [...parts, partFor(offer)] }),
    removePart: (id) => change({ parts: parts.filter((part) => part.id !== id) }),
    changePart: (id, fields) =>
      change({ parts: parts.map((part) => (part.id === id ? { ...part, ...fields } : part)) }),
    takeOpening: (opening) => change(atOpening(draft, opening)),
    lookFrom: (date) => setDraft(timed({ ...draft, when: null }, date)),
  };
}
