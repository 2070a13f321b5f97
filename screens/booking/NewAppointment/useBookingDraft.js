import { useState } from "react";

import { instant, localDate } from "../../../domain/core/fields.js";
import { weeksAfter } from "../../../domain/schedule/agenda/periods.js";
import { partWith, serviceMenu, whenOf } from "../../../domain/schedule/booking/drafts.js";
import { habitOf } from "../../../domain/schedule/booking/nextVisit.js";
import { startingPoint } from "../../../domain/schedule/booking/startingPoint.js";
import { useBusiness, useMe } from "../../../hooks/useBusiness.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { phone } from "../../../store/phone.js";
import { useBookableStaffIds } from "../useProposal.js";

const partFor = ({ service, member, durationMin }) => ({
  id: phone.newId(),
  service,
  staffId: member.id,
  minutes: durationMin,
});

/** The lead's member hands all of their services to another. */
const ledBy = (parts, staffId) =>
  parts.map((part) => (part.staffId === parts[0].staffId ? partWith(part, { staffId }) : part));

/**
 * The visit being put together, starting from a route's params. `clientId` is undefined until it is
 * chosen, and null for a walk-in. `when` is null until a slot or the first service decides it, and
 * `suggestedFrom` is the date that the search began on while nobody has chosen the time.
 */
export function useBookingDraft(params) {
  const { timeZone } = useBusiness();
  const me = useMe();
  const staffIds = useBookableStaffIds();
  const client = useRecord("clients", params.clientId);
  const [habit] = useState(() =>
    params.nextVisit && client ? phone.read(habitOf, client, params.after, phone.now()) : null,
  );
  const firstDate = habit ? weeksAfter(habit.from, habit.weeks) : localDate("date").safeParse(params.date).data;

  const atOpening = ({ parts }, { start, staffId }) => ({
    when: whenOf(start, timeZone),
    parts: ledBy(parts, staffId),
  });

  function timed(draft, date = firstDate) {
    if (draft.when || draft.clientId === undefined || !draft.parts.length) return draft;
    const opening = phone.read(startingPoint, draft, { date, clock: habit?.clock, staffIds, now: phone.now() });
    return { ...draft, ...atOpening(draft, opening), suggestedFrom: date ?? whenOf(phone.now(), timeZone).date };
  }

  const start = instant("start").safeParse(params.start).data;
  const [draft, setDraft] = useState(() => {
    const clientId = client?.id;
    const repeatsVisit = habit?.parts?.some(({ serviceId }) => !params.serviceId || serviceId === params.serviceId);
    const wanted = repeatsVisit ? habit.parts : [params];
    const parts = wanted.flatMap((part) =>
      phone
        .read(serviceMenu, { clientId, staffId: part.staffId ?? me.id, staffIds })
        .filter(({ service }) => service.id === part.serviceId)
        .map(partFor),
    );
    return timed({ id: phone.newId(), clientId, parts, when: start ? whenOf(start, timeZone) : null, repeat: null });
  });

  const change = (fields) => setDraft(timed({ ...draft, ...(fields.when && { suggestedFrom: null }), ...fields }));
  const { parts, suggestedFrom } = draft;

  // On a desk, a tap on another slot moves the draft there.
  const [heeded, setHeeded] = useState(params);
  if (start && params !== heeded) {
    setHeeded(params);
    change(atOpening(draft, { start, staffId: params.staffId ?? parts[0]?.staffId }));
  }

  /** A time that somebody chose stays. One that was only suggested gives way to the new member's own. */
  function chooseLead(staffId) {
    const when = suggestedFrom && draft.clientId ? null : draft.when;
    setDraft(timed({ ...draft, parts: ledBy(parts, staffId), when }, suggestedFrom));
  }

  return {
    draft,
    change,
    habit,
    slot: start && { start, staffId: params.staffId },
    chooseLead,
    staffId: parts.at(-1)?.staffId ?? params.staffId ?? me.id,
    addPart: (offer) => change({ parts: [...parts, partFor(offer)] }),
    removePart: (id) => change({ parts: parts.filter((part) => part.id !== id) }),
    changePart: (id, fields) =>
      change({ parts: parts.map((part) => (part.id === id ? partWith(part, fields) : part)) }),
    takeOpening: (opening) => change(atOpening(draft, opening)),
    lookFrom: (date) => setDraft(timed({ ...draft, when: null }, date)),
  };
}
