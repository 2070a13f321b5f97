import { proposeVisit, whenOf } from "./drafts.js";
import { nextFree } from "./proposals.js";
import { addDays } from "../../time/dates.js";
import { MINUTE } from "../../time/units.js";
import { dateOf } from "../../time/zone.js";

const USUAL_DAYS_BETWEEN_VISITS = 28;

/** The day to look from when a client books their next visit on the way out. */
export const nextVisitDate = (client, today) => addDays(today, client?.rebookAfterDays ?? USUAL_DAYS_BETWEEN_VISITS);

/**
 * Where a booking starts when no slot was tapped, as `{ start, staffId }`: its member's first opening
 * from `date`. A walk-in is here now, so they get whichever of `staffIds` is free soonest today.
 */
export function* startingPoint(db, draft, { date, staffIds, now }) {
  const { timeZone } = yield* db.business();
  const present = whenOf(now - (now % (5 * MINUTE)), timeZone);
  const from = date ?? present.date;
  const proposal = proposeVisit({ ...draft, when: { ...present, date: from } }, timeZone);
  const [lead] = proposal.data.items;
  const isHereNow = draft.clientId === null && from === present.date;

  function* firstWith(members) {
    const search = { staffIds: members, from, count: 1, now, alsoAt: isHereNow ? lead.start : null };
    return (yield* nextFree(db, proposal, search))?.[0];
  }

  const own = yield* firstWith([lead.staffId]);
  if (!isHereNow) return own ?? lead;
  const soonest = yield* firstWith(staffIds);
  if (!soonest || dateOf(soonest.start, timeZone) !== from) return lead;
  return own?.start === soonest.start ? own : soonest;
}
