import { holdsTime } from "./heldTime.js";

// A run is a booking or a move with the later changes of mind about it, applied as one.

const AMENDMENTS = ["appointment.move", "appointment.setStatus", "appointment.reinstate", "appointment.save"];

export const booksAppointment = ({ type }) => type === "appointment.book" || type === "visit.book";

/** Whether a change alters the appointment that its `data.id` names. */
export const amendsAppointment = ({ type }) => AMENDMENTS.includes(type);

/** Throws an appointment's `clash`, if it has one. In a run that waits, since a later change may move it on. */
export function refuseClash(ctx, id, clash) {
  if (!clash) ctx.clashes?.delete(id);
  else if (!ctx.clashes) throw clash;
  else if (!ctx.clashes.has(id)) ctx.clashes.set(id, Object.assign(clash, { changeId: ctx.changeId }));
}

/** Runs `steps`, and then refuses for the first clash that they have left standing. */
export function* judgingClashesLast(ctx, steps) {
  ctx.clashes = new Map();
  yield* steps;
  for (const [id, clash] of ctx.clashes) if (holdsTime(yield* ctx.get("appointments", id))) throw clash;
}

/** A note, an arrival, a price, a completion and a no-show are never told to the client. */
function concernsClient({ type, data }) {
  if (type === "appointment.save") return data?.serviceId !== undefined || data?.clientId !== undefined;
  return data?.status !== "completed" && data?.status !== "no_show";
}

const isQuiet = ({ data }) => data?.notify === false;

/** An undo has no voice of its own: the change that it undoes has one, or does not. */
function tellsClient(change, index, run) {
  const isUndo = change.type === "appointment.reinstate" && run[index - 1]?.type === "appointment.setStatus";
  return !isUndo && !isQuiet(change) && concernsClient(change);
}

/** The change whose `notify` counts for a run: the client is told if any step would have told them. */
export const voiceOf = (run) => run.find(tellsClient) ?? run.find(isQuiet) ?? run[0];

/** Whether putting a refused booking right has chosen anew what a `later` move had chosen. */
export function overrules(corrected, refused, later) {
  if (!booksAppointment(refused) || later.type !== "appointment.move") return false;
  const [was, is] = [refused, corrected].map(({ data }) =>
    (data.items ?? [data]).find(({ id }) => id === later.data.id),
  );
  return Boolean(later.data.start || later.data.staffId) && (was?.start !== is?.start || was?.staffId !== is?.staffId);
}
