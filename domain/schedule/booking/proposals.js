import { parseInput } from "../../core/fields.js";
import { Refusal } from "../../core/refusal.js";
import { addMinutes, minutesBetween } from "../../time/units.js";
import { appointmentChanges } from "../appointmentChanges.js";
import { alternativesTo, nextOpenings } from "../availability.js";
import { checkPlacements, hasConflict } from "../conflicts.js";
import { planMove, planVisit } from "../placements.js";

// A proposal is a booking or a move that is still being chosen: the `{ type, data }` of its change.
// Its lead is the appointment being moved, or the first service of the visit.

export const isMove = ({ type }) => type === "appointment.move";

const itemsOf = ({ type, data }) => (type === "visit.book" ? data.items : [data]);

function* plan(db, proposal) {
  const data = parseInput(appointmentChanges[proposal.type].input, proposal.data);
  const items = itemsOf({ ...proposal, data });
  const placements = yield* isMove(proposal) ? planMove(db, data) : planVisit(db, { ...data, items });
  const lead = placements.find(({ id }) => id === items[0].id) ?? placements[0];
  return { placements, lead, visit: placements.filter(({ occurrence }) => occurrence === lead.occurrence) };
}

/** A query's result, or `orElse(message)` while the proposal is one that could not be saved at any time. */
function* unlessRefused(steps, orElse) {
  try {
    return yield* steps;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return orElse(error.message);
  }
}

/** The proposal with its lead at an opening, `{ start, staffId }`, and the rest following. */
export function atOpening(proposal, lead, opening) {
  const minutes = minutesBetween(lead.start, opening.start);
  const shift = (item) => ({
    ...item,
    start: addMinutes(item.start, minutes),
    end: item.end && addMinutes(item.end, minutes),
    staffId: (item.staffId ?? lead.staffId) === lead.staffId ? opening.staffId : item.staffId,
  });
  const { type, data } = proposal;
  return { type, data: type === "visit.book" ? { ...data, items: data.items.map(shift) } : shift(data) };
}

export const overridden = ({ type, data }) => ({ type, data: { ...data, override: true } });

export const skipping = ({ type, data }, occurrences) => ({
  type,
  data: { ...data, repeat: { ...data.repeat, skip: [...(data.repeat.skip ?? []), ...occurrences] } },
});

/** "Farah Khan · Blow-dry" */
export function* titleOf(db, { clientId, serviceId }) {
  const [client, service] = [yield* db.get("clients", clientId), yield* db.get("services", serviceId)];
  return `${client?.name ?? "Walk-in"} · ${service.name}`;
}

function* titleOfHold(db, { kind, record }) {
  if (kind === "appointments") return yield* titleOf(db, record);
  return kind === "timeOff" ? "Time off" : "Personal calendar";
}

function datesOf(checks) {
  const dates = new Map();
  for (const { placement, headline, cautions } of checks) {
    const { occurrence, start } = placement;
    const earlier = dates.get(occurrence) ?? { occurrence, start };
    dates.set(occurrence, { ...earlier, clash: earlier.clash ?? headline, caution: earlier.caution ?? cautions[0] });
  }
  return [...dates.values()];
}

function* review(db, proposal, now) {
  const { placements, lead, visit } = yield* plan(db, proposal);
  const checks = yield* checkPlacements(db, placements, now);
  const clashes = [];
  for (const conflict of checks.flatMap(({ conflicts }) => conflicts)) {
    clashes.push({ ...conflict, title: yield* titleOfHold(db, conflict) });
  }
  const ofThisVisit = checks.filter(({ placement }) => visit.includes(placement));
  const firstClash = checks.find(hasConflict);
  return {
    lead,
    visit,
    clashes,
    dates: datesOf(checks),
    title: yield* titleOf(db, lead),
    headline: firstClash?.headline,
    busyMember: firstClash?.member,
    cautions: [...new Set(ofThisVisit.flatMap(({ cautions }) => cautions.map(({ message }) => message)))],
    totalCents: visit.reduce((sum, { priceCents }) => sum + priceCents, 0),
  };
}

/** All that a person should know before saving, or `error` when it makes no sense as it stands. */
export const reviewProposal = (db, proposal, now) =>
  unlessRefused(review(db, proposal, now), (error) => ({ error, visit: [], clashes: [], cautions: [], dates: [] }));

function* named(db, opening) {
  return { ...opening, memberName: (yield* db.need("staff", opening.staffId)).name };
}

function* fittingAlternatives(db, proposal, { staffIds, now }) {
  const { lead, visit } = yield* plan(db, proposal);
  const ways = [];
  for (const opening of yield* alternativesTo(db, { visit, lead, staffIds, now })) {
    const instead = atOpening(proposal, lead, opening);
    const checks = yield* checkPlacements(db, (yield* plan(db, instead)).placements, now);
    if (!checks.some(hasConflict)) ways.push({ ...(yield* named(db, opening)), proposal: instead });
  }
  return ways;
}

/** The nearest openings at which the whole proposal fits, every date of a series included. */
export const waysRound = (db, proposal, search) => unlessRefused(fittingAlternatives(db, proposal, search), () => []);

function* firstOpenings(db, proposal, search) {
  const { lead, visit } = yield* plan(db, proposal);
  const openings = [];
  for (const opening of yield* nextOpenings(db, { visit, lead, ...search })) openings.push(yield* named(db, opening));
  return openings;
}

/** "Next free": the first `count` openings for the proposal's visit `from` a date. Null while it has an error. */
export const nextFree = (db, proposal, search) => unlessRefused(firstOpenings(db, proposal, search), () => null);
