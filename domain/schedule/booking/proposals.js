import { parseInput } from "../../core/fields.js";
import { invalid, Refusal } from "../../core/refusal.js";
import { appointmentChanges, newAppointmentDefaults } from "../appointmentChanges.js";
import { checkPlacements, hasConflict } from "../conflicts.js";
import { planEdit } from "../editChanges.js";
import { END_OF_TIME, holdsTime } from "../heldTime.js";
import { differences, planMove } from "../moves.js";
import { whoIsTold } from "../notices.js";
import { planVisit } from "../placements.js";
import { priceOf } from "../prices.js";
import { checkMember } from "../savePlacements.js";
import { hasBegun } from "../status.js";
import { planReinstatement, takingStatus, wasDecided } from "../statusChanges.js";

// A proposal is an act on appointments that is still being chosen: the `{ type, data }` of its change.
// Its lead is the appointment that it names, or the first service of the visit.

export const isMove = ({ type }) => type === "appointment.move";

/** Whether the proposal chooses a time, so that another could be offered. */
export const choosesTime = ({ type }) => type === "appointment.move" || type.endsWith(".book");

export const itemsOf = ({ type, data }) => (type === "visit.book" ? data.items : [data]);

/** By type: the appointments as the change would leave them. */
const PLANS = {
  "appointment.book": (db, data) => planVisit(db, { ...data, items: [data] }),
  "visit.book": planVisit,
  "appointment.move": (db, data) => planMove(db, data),
  "appointment.reinstate": planReinstatement,
  *"appointment.save"(db, data) {
    return [yield* planEdit(db, data, END_OF_TIME)];
  },
  *"appointment.setStatus"(db, data) {
    return (yield* takingStatus(db, data)).map((appointment) => ({ ...appointment, status: data.status }));
  },
};

export function* plan(db, proposal, now) {
  const data = parseInput(appointmentChanges[proposal.type].input, proposal.data);
  const placements = yield* PLANS[proposal.type](db, data, now);
  if (!placements.length) throw invalid("That would change nothing.");
  const lead = placements.find(({ id }) => id === itemsOf({ ...proposal, data })[0].id) ?? placements[0];
  return { placements, lead, visit: placements.filter(({ occurrence }) => occurrence === lead.occurrence) };
}

/** A query's result, or `orElse(message)` while the proposal is one that could not be saved at any time. */
export function* unlessRefused(steps, orElse) {
  try {
    return yield* steps;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return orElse(error.message);
  }
}

/** The proposal with or without its notice to the client. */
export const telling = ({ type, data }, tells) => ({ type, data: tells ? data : { ...data, notify: false } });

/** Whether each clashing date of a proposal can go its own way. */
export const isSeries = (proposal, { dates }) => choosesTime(proposal) && dates.length > 1;

/** The proposal with an override of the clashes in its review, and of no others. */
export const overridden = ({ type, data }, { clashes }) => ({
  type,
  data: { ...data, override: true, overrideIds: [...new Set(clashes.map(({ record }) => record.id))] },
});

/** The proposal with some dates' own choices, each `{ occurrence, skip }` or `{ occurrence, part, start, staffId }`. */
export function choosing({ type, data }, choices) {
  const others = data.exceptions?.filter(({ occurrence }) => !choices.some((own) => own.occurrence === occurrence));
  return { type, data: { ...data, exceptions: [...(others ?? []), ...choices] } };
}

/** "Farah Khan · Blow-dry" */
export function* titleOf(db, { clientId, serviceId }) {
  const [client, service] = [yield* db.get("clients", clientId), yield* db.get("services", serviceId)];
  return `${client?.name ?? "Walk-in"} · ${service.name}`;
}

function* titleOfHold(db, { kind, record, resource }) {
  if (resource) return resource.name;
  if (kind === "appointments") return yield* titleOf(db, record);
  return kind === "timeOff" ? "Time off" : "Personal calendar";
}

/** How each date of a series stands, with its first part's `start` and member. */
function datesOf(checks) {
  const dates = new Map();
  for (const { placement, member, conflicts, cautions } of checks) {
    const { occurrence, start, end } = placement;
    const earlier = dates.get(occurrence) ?? { occurrence, start, memberName: member.name, cautions: [] };
    const clash = earlier.clash ?? conflicts[0]?.headline ?? null;
    dates.set(occurrence, {
      ...earlier,
      end,
      clash,
      cautions: [...earlier.cautions, ...cautions],
    });
  }
  return [...dates.values()];
}

/** A check, less what an act that chooses no time need not ask about again. */
function inQuestion(check, before) {
  const { placement, conflicts } = check;
  if (before?.start !== placement.start) return check;
  const cautions = check.cautions.filter(({ code }) => code !== "past");
  if (Object.keys(differences(before, placement)).length) return { ...check, cautions };
  if (!holdsTime(placement)) return { ...check, cautions: [], conflicts: [] };
  const takesTime = !holdsTime(before) || before.serviceId !== placement.serviceId;
  const isAsked = (conflict) => takesTime || (before.status !== placement.status && !wasDecided(before, conflict));
  const isNews = ({ code }) => takesTime || (code === "client_booked" && before.clientId !== placement.clientId);
  return { ...check, cautions: cautions.filter(isNews), conflicts: conflicts.filter(isAsked) };
}

function* review(db, proposal, now) {
  const { placements, lead, visit } = yield* plan(db, proposal, now);
  const [checks, writes, clashes, changes] = [[], [], [], new Set()];
  let totalCents = 0;
  for (const found of yield* checkPlacements(db, placements, now)) {
    const after = { status: newAppointmentDefaults.status, ...found.placement };
    const before = proposal.type.endsWith(".book") ? null : yield* db.get("appointments", after.id);
    const confirms = after.status === "confirmed" && before?.status !== "confirmed" && !hasBegun(after, now);
    if (choosesTime(proposal) || confirms) yield* checkMember(db, after, before);
    const check = inQuestion(found, before);
    checks.push(check);
    writes.push({ before, after });
    for (const aspect of before ? Object.keys(differences(before, after)) : []) changes.add(aspect);
    if (after.occurrence === lead.occurrence) totalCents += yield* priceOf(db, after);
    for (const conflict of check.conflicts) {
      clashes.push({ ...conflict, occurrence: after.occurrence, title: yield* titleOfHold(db, conflict) });
    }
  }
  const ofThisVisit = checks.filter(({ placement }) => placement.occurrence === lead.occurrence);
  const firstClash = checks.find(hasConflict);
  return {
    lead,
    visit,
    clashes,
    totalCents,
    ids: placements.map(({ id }) => id),
    changes: [...changes],
    dates: datesOf(checks),
    told: yield* whoIsTold(db, writes, now),
    title: yield* titleOf(db, lead),
    headline: clashes[0]?.headline,
    memberName: checks.find(({ placement }) => placement.id === lead.id).member.name,
    busyMember: firstClash?.member,
    cautions: [...new Set(ofThisVisit.flatMap(({ cautions }) => cautions.map(({ message }) => message)))],
  };
}

/** All that a person should know before saving, or `error` when it makes no sense as it stands. */
export const reviewProposal = (db, proposal, now) =>
  unlessRefused(review(db, proposal, now), (error) => ({
    error,
    visit: [],
    clashes: [],
    cautions: [],
    dates: [],
    told: [],
    changes: [],
  }));
