import { addMinutes, minutesBetween } from "../../time/units.js";
import { alternativesTo, nextOpenings } from "../availability.js";
import { checkPlacements, hasConflict } from "../conflicts.js";
import { lengthWith } from "./drafts.js";
import { choosesTime, isMove, itemsOf, plan, unlessRefused } from "./proposals.js";

// Where else a proposal could go.

/** The proposal with its lead at an opening, `{ start, staffId }`, and the rest following. */
export function atOpening(proposal, lead, opening) {
  const minutes = minutesBetween(lead.start, opening.start);
  const shift = (item) => ({
    ...item,
    start: addMinutes(item.start ?? lead.start, minutes),
    end: item.end && addMinutes(item.end, minutes),
    staffId: (item.staffId ?? lead.staffId) === lead.staffId ? opening.staffId : item.staffId,
  });
  const { type, data } = proposal;
  if (isMove(proposal)) {
    const { start, end, staffId } = shift(data);
    return { type, data: { ...data, ...(minutes && { start, end }), ...(staffId !== lead.staffId && { staffId }) } };
  }
  return { type, data: type === "visit.book" ? { ...data, items: data.items.map(shift) } : shift(data) };
}

/** The proposal with its lead's services given to another member. A new booking takes that member's own lengths. */
function* handedTo(db, proposal, lead, staffId) {
  if (isMove(proposal) || staffId === lead.staffId) return atOpening(proposal, lead, { start: lead.start, staffId });
  const items = [];
  let delay = 0;
  for (const item of itemsOf(proposal)) {
    const handed = { ...item, start: addMinutes(item.start, delay), ...(item.staffId === lead.staffId && { staffId }) };
    if (item.end) {
      const minutes = minutesBetween(item.start, item.end);
      delay += lengthWith(yield* db.need("services", item.serviceId), { ...item, minutes }, handed.staffId) - minutes;
      handed.end = addMinutes(item.end, delay);
    }
    items.push(handed);
  }
  return { ...proposal, data: proposal.type === "visit.book" ? { ...proposal.data, items } : items[0] };
}

/** What the slot finder needs to know of a proposal. */
function* searchFor(db, proposal) {
  const { lead, visit } = yield* plan(db, proposal);
  // Only the lead's date is searched for, so a long series need not be planned for every member.
  const once = { ...proposal, data: { ...proposal.data, repeat: null } };
  function* visitWith(staffId) {
    return (yield* plan(db, yield* handedTo(db, once, lead, staffId))).visit;
  }
  return { lead, visit, ...(!isMove(proposal) && !lead.occurrence && { visitWith }) };
}

function* named(db, opening) {
  return { ...opening, memberName: (yield* db.need("staff", opening.staffId)).name };
}

function* fittingAlternatives(db, proposal, { staffIds, now }) {
  if (!choosesTime(proposal)) return [];
  const search = yield* searchFor(db, proposal);
  const ways = [];
  for (const opening of yield* alternativesTo(db, { ...search, staffIds, now })) {
    const handed = yield* handedTo(db, proposal, search.lead, opening.staffId);
    const instead = atOpening(handed, { ...search.lead, staffId: opening.staffId }, opening);
    const checks = yield* checkPlacements(db, (yield* plan(db, instead)).placements, now);
    if (!checks.some(hasConflict)) ways.push({ ...(yield* named(db, opening)), proposal: instead });
  }
  return ways;
}

/** The nearest openings at which the whole proposal fits, every date of a series included. */
export const waysRound = (db, proposal, search) => unlessRefused(fittingAlternatives(db, proposal, search), () => []);

function* choicesOnDate(db, proposal, occurrence, { staffIds, now }) {
  const visit = (yield* plan(db, proposal)).placements.filter((placement) => placement.occurrence === occurrence);
  const part = Math.max(0, (yield* checkPlacements(db, visit, now)).findIndex(hasConflict));
  const choices = [];
  for (const opening of !visit.length ? [] : yield* alternativesTo(db, { visit, lead: visit[part], staffIds, now })) {
    choices.push(yield* named(db, { occurrence, part, start: opening.start, staffId: opening.staffId }));
  }
  return choices;
}

/** The other members and times that are free for one clashing date of a series, as choices with a `memberName`. */
export const waysRoundDate = (db, proposal, occurrence, search) =>
  unlessRefused(choicesOnDate(db, proposal, occurrence, search), () => []);

function* firstOpenings(db, proposal, search) {
  const wanted = yield* searchFor(db, proposal);
  const openings = [];
  for (const opening of yield* nextOpenings(db, { ...wanted, ...search })) openings.push(yield* named(db, opening));
  return openings;
}

/** "Next free": the first `count` openings for the proposal's visit `from` a date. Null while it has an error. */
export const nextFree = (db, proposal, search) => unlessRefused(firstOpenings(db, proposal, search), () => null);
