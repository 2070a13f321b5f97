import { useState } from "react";

import { instant, localDate } from "../../../domain/core/fields.js";
import { serviceMenu, suggestWhen, whenOf } from "../../../domain/schedule/drafts.js";
import { useBusiness, useMe } from "../../../hooks/useBusiness.js";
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
  const date = localDate("date").safeParse(params.date).data;

  function timed(draft) {
    if (draft.when || draft.clientId === undefined || !draft.parts.length) return draft;
    return { ...draft, when: phone.read(suggestWhen, draft, { date, now: phone.now() }) };
  }

  const [draft, setDraft] = useState(() => {
    const start = instant("start").safeParse(params.start).data;
    const clientId = phone.read((db) => db.get("clients", params.clientId))?.id;
    const menu = phone.read(serviceMenu, { clientId, staffId: params.staffId ?? me.id, staffIds });
    const parts = menu.filter(({ service }) => service.id === params.serviceId).map(partFor);
    return timed({ id: phone.newId(), clientId, parts, when: start ? whenOf(start, timeZone) : null, repeat: null });
  });

  const change = (fields) => setDraft(timed({ ...draft, ...fields }));
  const { parts } = draft;

  return {
    ...{ draft, change, staffId: parts.at(-1)?.staffId ?? params.staffId ?? me.id },
    addPart: (offer) => change({ parts: [...parts, partFor(offer)] }),
    removePart: (id) => change({ parts: parts.filter((part) => part.id !== id) }),
    changePart: (id, fields) =>
      change({ parts: parts.map((part) => (part.id === id ? { ...part, ...fields } : part)) }),
    /** The lead's member hands all of their services to the opening's. */
    takeOpening: ({ start, staffId }) =>
      change({
        when: whenOf(start, timeZone),
        parts: parts.map((part) => (part.staffId === parts[0].staffId ? { ...part, staffId } : part)),
      }),
  };
}
