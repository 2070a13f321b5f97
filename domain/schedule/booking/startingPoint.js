import { proposeVisit, whenOf } from "./drafts.js";
import { nextFree } from "./otherTimes.js";
import { minutesOfClock } from "../../time/dates.js";
import { MINUTE, toMs } from "../../time/units.js";
import { dateOf, instantAt } from "../../time/zone.js";

const OPENINGS_IN_A_DAY = 64;

/**
 * Where a booking starts when no slot was tapped, as `{ start, staffId }`: its member's first opening
 * from `date`, or the one nearest to `clock` on that day. A walk-in is here now, so they
 * get whichever of `staffIds` is free soonest today.
 */
export function* startingPoint(db, draft, { date, clock, staffIds, now }) {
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

  if (clock) {
    const wanted = instantAt(from, minutesOfClock(clock), timeZone);
    const search = { staffIds: [lead.staffId], from, count: OPENINGS_IN_A_DAY, now, alsoAt: wanted };
    const distance = ({ start }) => Math.abs(toMs(start) - wanted);
    return (yield* nextFree(db, proposal, search))?.sort((a, b) => distance(a) - distance(b))[0] ?? lead;
  }

  const own = yield* firstWith([lead.staffId]);
  if (!isHereNow) return own ?? lead;
  const soonest = yield* firstWith(staffIds);
  if (!soonest || dateOf(soonest.start, timeZone) !== from) return lead;
  return own?.start === soonest.start ? own : soonest;
}
