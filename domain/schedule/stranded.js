import { deriveId } from "../core/ids.js";
import { kinds } from "../core/kinds.js";
import { countOf } from "../core/words.js";
import { notify } from "../notifications/notify.js";
import { rangeOf, sharedTime } from "../time/ranges.js";
import { toMs } from "../time/units.js";
import { checkPlacement, hasConflict } from "./conflicts.js";
import { byStart, END_OF_TIME, heldRanges, isExpected, isOpen, wasOverridden } from "./heldTime.js";
import { lacksRoom } from "./rooms.js";
import { isWorkingTime, performs, rosterAround } from "./workingHours.js";

// An appointment is stranded when something saved after it took away its member or its room.

const REASONS = {
  left: (name) => `${name} is no longer on the team.`,
  blocked: (name) => `${name} is no longer free then.`,
  service: (name) => `${name} no longer performs this service.`,
  hours: (name) => `${name} is no longer working then.`,
  clash: () => "It came from an import or a restore, and clashes with another appointment.",
  room: () => "It has no room.",
};

/** Time off and calendar blocks in [from, to), each with its `kind`. */
export function* blocksDuring(db, from, to) {
  const blocks = [];
  for (const kind of ["timeOff", "calendarBlocks"]) {
    for (const record of yield* db.during(kind, from, to)) blocks.push({ ...record, kind });
  }
  return blocks;
}

const isBlocked = (appointment, blocks) =>
  blocks.some(
    (block) =>
      block.staffId === appointment.staffId &&
      isExpected(appointment, block.updatedAt) &&
      !wasOverridden(appointment, block) &&
      sharedTime(heldRanges(appointment), [rangeOf(block)]) > 0,
  );

/** The reasons that are never anyone's choice. */
const plainReasons = (appointment, member, blocks) => [
  member.active === false && !(appointment.end <= member.deactivatedAt) && "left",
  isBlocked(appointment, blocks) && "blocked",
];

/** The team may book outside hours on purpose, so these count only where `strandedBy` says that they came later. */
function* laterReasons(db, appointment, member, roster) {
  return [
    !performs(member, appointment.serviceId) && "service",
    !isWorkingTime(roster, member, appointment) && "hours",
    (yield* lacksRoom(db, appointment)) && "room",
  ];
}

/** Why an appointment has to be moved, in words, or null. `blocks` are those that may lie over it. */
export function* whyStranded(db, appointment, blocks) {
  const isLive = isOpen(appointment) || (appointment.saleId && appointment.completedAt < appointment.start);
  const member = isLive && (yield* db.get("staff", appointment.staffId));
  if (!member) return null;
  let reason = plainReasons(appointment, member, blocks).find(Boolean);
  if (!reason && appointment.strandedBy) {
    const reasons = yield* laterReasons(db, appointment, member, yield* rosterAround(db, appointment));
    reason = reasons.find((found) => appointment.strandedBy.includes(found));
  }
  if (!reason && appointment.strandedBy?.includes("clash")) {
    reason = hasConflict(yield* checkPlacement(db, appointment, appointment.updatedAt)) && "clash";
  }
  return reason ? REASONS[reason](member.name) : null;
}

/** The appointments that clients are still to come for, within [from, to) and with one member if those are given. */
export function* expectedAppointments(db, now, { from = 0, to = END_OF_TIME, staffId } = {}) {
  const earliest = Math.max(from, toMs(now));
  if (earliest >= to) return [];
  return (yield* db.during("appointments", earliest, to))
    .filter((appointment) => isExpected(appointment, now) && (!staffId || appointment.staffId === staffId))
    .sort(byStart);
}

function* reasonsById(ctx, appointments) {
  const [start, end] = [toMs(appointments[0].start), toMs(appointments.at(-1).start) + kinds.appointments.longest];
  const blocks = yield* blocksDuring(ctx, start, end);
  const roster = yield* rosterAround(ctx, { start, end });
  const reasons = new Map();
  for (const appointment of appointments) {
    const member = yield* ctx.need("staff", appointment.staffId);
    const later = yield* laterReasons(ctx, appointment, member, roster);
    reasons.set(appointment.id, [...plainReasons(appointment, member, blocks), ...later].filter(Boolean));
  }
  return reasons;
}

/**
 * Runs a `rule` that always saves, marks the appointments that it strands, and tells the owner and their members.
 * `cause` is a sentence. `from`, `to` and `staffId` narrow where to look.
 */
export function* watchingAppointments(ctx, { cause, ...where }, rule) {
  const watched = yield* expectedAppointments(ctx, ctx.now, where);
  if (!watched.length) return yield* rule;
  const before = yield* reasonsById(ctx, watched);
  const result = yield* rule;

  const current = [];
  for (const { id } of watched) current.push(yield* ctx.get("appointments", id));
  const after = yield* reasonsById(ctx, current);
  const stranded = [];
  for (const appointment of current) {
    const added = after.get(appointment.id).filter((reason) => !before.get(appointment.id).includes(reason));
    if (!added.length) continue;
    const strandedBy = [...new Set([...(appointment.strandedBy ?? []), ...added])];
    stranded.push(ctx.put("appointments", { ...appointment, strandedBy }));
  }
  if (stranded.length) {
    yield* notify(ctx, {
      id: deriveId(ctx.changeId, "to_move"),
      kind: "to_move",
      refId: stranded[0].id,
      text: `${cause} That leaves ${countOf(stranded.length, "appointment")} to move.`,
      staffIds: [...new Set(stranded.map(({ staffId }) => staffId))],
    });
  }
  return result;
}
