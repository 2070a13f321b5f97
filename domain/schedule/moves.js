import { addDays } from "../time/dates.js";
import { addMinutes, toIso, toMs } from "../time/units.js";
import { dateOf, instantAt, minutesOf } from "../time/zone.js";
import { byStart } from "./heldTime.js";
import { byOccurrence, checkLength, lengthOf, visitWith, withExceptions } from "./placements.js";
import { priceWith } from "./prices.js";
import { inScope } from "./scopes.js";

// A move has three aspects, `{ start, length, staffId }`. Each is stamped and won apart, so that one person's
// new day and another's new length both hold.

const STAMPS = { start: "movedAt", length: "resizedAt", staffId: "reassignedAt" };

const aspectsOf = (placement) => ({ start: placement.start, length: lengthOf(placement), staffId: placement.staffId });
const only = (aspects, test) => Object.fromEntries(Object.entries(aspects).filter(test));

/** The aspects in which `after` differs from `before`. */
export const differences = (before, after) =>
  only(aspectsOf(after), ([aspect, value]) => value !== aspectsOf(before)[aspect]);

export const stampsFor = (before, after, at) =>
  Object.fromEntries(Object.keys(differences(before, after)).map((aspect) => [STAMPS[aspect], at]));

/** What a move made `at` asks for. One that changes nothing about its own appointment hands what it names to the rest. */
function wantedOf(before, { start, end, durationMin, staffId }, at) {
  const from = start ?? before.start;
  const until = durationMin ? addMinutes(from, durationMin) : end;
  if (until) checkLength({ start: from, end: until });
  const named = only(
    { start, length: until && toMs(until) - toMs(from), staffId },
    ([aspect, value]) => value && !(at < before[STAMPS[aspect]]),
  );
  const changed = only(named, ([aspect, value]) => value !== aspectsOf(before)[aspect]);
  return Object.keys(changed).length ? changed : named;
}

/** The part of `visit` that repeats `lead` of `leadVisit`: the same service, in the same place among its like. */
function counterpartOf(lead, leadVisit, visit) {
  if (!lead.visitId) return visit[0];
  const alike = (parts) => parts.filter(({ serviceId }) => serviceId === lead.serviceId);
  return alike(visit)[alike(leadVisit).indexOf(lead)];
}

/** Later dates take the new time itself, not the distance moved, since any of them may have been moved alone before. */
function follow(visit, { lead, leadVisit, movedVisit, wanted, timeZone }) {
  const counterpart = counterpartOf(lead, leadVisit, visit);
  const anchor = counterpart ?? visit[0];
  if (!wanted.start) return counterpart ? visitWith(visit, anchor, wanted) : visit;

  const model = counterpart ? wanted.start : movedVisit[0].start;
  const keepsDay = dateOf(wanted.start, timeZone) === dateOf(lead.start, timeZone);
  const weeks = (anchor.occurrence - lead.occurrence) * lead.repeatWeeks;
  const date = keepsDay ? dateOf(anchor.start, timeZone) : addDays(dateOf(model, timeZone), weeks * 7);
  const start = toIso(instantAt(date, minutesOf(model, timeZone), timeZone));
  return visitWith(visit, anchor, { ...(counterpart && wanted), start });
}

/** The appointments that the data of `appointment.move` moves, as they would be, in order. Its own is always one. */
export function* planMove(db, data, at) {
  const { timeZone } = yield* db.business();
  const lead = yield* db.need("appointments", data.id);
  const befores = yield* inScope(db, lead, data);
  const [leadVisit, ...laterVisits] = byOccurrence(befores);
  const wanted = wantedOf(lead, data, at);
  const movedVisit = visitWith(leadVisit, lead, wanted);
  const followers = laterVisits.map((visit) => follow(visit, { lead, leadVisit, movedVisit, wanted, timeZone }));

  const placements = [];
  for (const placement of withExceptions([movedVisit, ...followers], data.exceptions)) {
    const before = befores.find(({ id }) => id === placement.id);
    if (before !== lead && !Object.keys(differences(before, placement)).length) continue;
    const isSameDay = dateOf(placement.start, timeZone) === dateOf(before.start, timeZone);
    const priceCents = yield* priceWith(db, before, placement.staffId);
    placements.push({ ...placement, priceCents, ...(before.arrivedAt && !isSameDay && { arrivedAt: null }) });
  }
  return placements.sort(byStart);
}
