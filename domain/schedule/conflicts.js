import { formatDayAndTime } from "../time/format.js";
import { rangeOf, sharedTime } from "../time/ranges.js";
import { MINUTE, toMs } from "../time/units.js";
import { byStart, heldRanges, holdOf, holdsDuring, isOpen } from "./heldTime.js";
import { findRoom, roomRangeOf } from "./rooms.js";
import { isWorkingTime, rosterAround } from "./workingHours.js";

// A placement is an appointment, saved or not:
// { id, staffId, clientId, serviceId, start, end, bufferMin, gapStartMin, gapMin }.

// Someone who has just walked in is not being booked into the past.
const GRACE = 15 * MINUTE;

const HEADLINES = {
  appointments: (name) => `${name} is already booked`,
  calendarBlocks: (name) => `${name} is busy in their calendar`,
  timeOff: (name) => `${name} has time off`,
};

function conflictsAmong(holds, placement) {
  const ranges = heldRanges(placement);
  return holds
    .filter(({ record }) => record.staffId === placement.staffId)
    .map(({ kind, record, ranges: held }) => ({
      kind,
      record,
      overlapMin: Math.ceil(sharedTime(ranges, held) / MINUTE),
    }))
    .filter(({ overlapMin }) => overlapMin > 0)
    .sort((a, b) => byStart(a.record, b.record));
}

/** A finished visit may have ended early, so the team may book over what is left of it. */
const isFinished = ({ record }, now) => record.status === "completed" && toMs(record.start) <= toMs(now);

/** A staff member's phone knows a colleague's part of the visit only from `colleagueParts`. */
function isClientBooked(placement, holds, staffInSight) {
  const own = holds
    .map(({ record }) => record)
    .filter(({ clientId, visitId }) =>
      clientId ? clientId === placement.clientId : visitId && visitId === placement.visitId,
    );
  const unseen = (placement.colleagueParts ?? []).filter(({ staffId }) => !staffInSight.has(staffId));
  return [...own, ...unseen].some(
    (other) => other.staffId !== placement.staffId && sharedTime([rangeOf(other)], [rangeOf(placement)]) > 0,
  );
}

/** The members whose parts of a placement's visit `db` holds itself. */
function* membersInSight(db, { visitId, colleagueParts }) {
  const parts = colleagueParts?.length ? yield* db.find("appointments", "visitId", visitId) : [];
  return new Set(parts.map(({ staffId }) => staffId));
}

function* cautionsFor(db, placement, { member, holds, overlaps, now }) {
  return [
    !isWorkingTime(yield* rosterAround(db, placement), member, placement) && {
      code: "outside_hours",
      message: `This is outside ${member.name}'s working hours.`,
    },
    toMs(placement.start) < toMs(now) - GRACE && { code: "past", message: "This time has already passed." },
    isClientBooked(placement, holds, yield* membersInSight(db, placement)) && {
      code: "client_booked",
      message: "The client has another appointment then.",
    },
    overlaps.some((overlap) => isFinished(overlap, now)) && {
      code: "completed",
      message: "This overlaps a completed appointment.",
    },
  ].filter(Boolean);
}

/**
 * Checks placements that are to be saved together, against the schedule and each other, and gives each its room:
 * `{ placement, member, conflicts: [{ kind, record, overlapMin, headline }], headline, nearby }`.
 */
export function* findConflicts(db, placements, now) {
  const ignoredIds = placements.map(({ id }) => id);
  const ignored = new Set(ignoredIds);
  const checked = [];
  const placed = [];
  for (const wanted of placements) {
    const member = yield* db.need("staff", wanted.staffId);
    const [from, to] = roomRangeOf(wanted);
    const holds = (yield* holdsDuring(db, from, to)).filter(({ record }) => !ignored.has(record.id));
    const earlier = placed.filter((other) => other.from < to && from < other.to).map(({ hold }) => hold);
    const room = yield* findRoom(db, wanted, { earlier: earlier.map(({ record }) => record), ignoredIds });
    const placement = { ...wanted, resourceId: room.resourceId };
    const overlaps = [
      ...conflictsAmong([...holds, ...earlier], placement).map((found) => ({
        ...found,
        headline: HEADLINES[found.kind](member.name),
      })),
      ...room.conflicts.map((found) => ({ ...found, headline: room.headline })),
    ];
    // One room that only finished visits are in is enough.
    const vacated = room.conflicts.find(({ resource }) =>
      room.conflicts.every((other) => other.resource !== resource || isFinished(other, now)),
    );
    if (vacated) placement.resourceId = vacated.resource.id;
    const conflicts = overlaps.filter((overlap) => !isFinished(overlap, now) && !(vacated && overlap.resource));
    checked.push({
      placement,
      member,
      conflicts,
      headline: conflicts[0]?.headline ?? null,
      nearby: { holds, overlaps },
    });
    placed.push({ from, to, hold: holdOf(placement) });
  }
  return checked;
}

/** The same for a person to weigh, with `cautions: [{ code, message }]`, which stop no save. */
export function* checkPlacements(db, placements, now) {
  const checked = [];
  for (const { nearby, ...check } of yield* findConflicts(db, placements, now)) {
    const cautions = yield* cautionsFor(db, check.placement, { ...nearby, member: check.member, now });
    checked.push({ ...check, cautions });
  }
  return checked;
}

export function* checkPlacement(db, placement, now) {
  return (yield* checkPlacements(db, [placement], now))[0];
}

export const hasConflict = ({ conflicts }) => conflicts.length > 0;

/** Whether the clash that the owner overrode is still there. */
export function* isDoubleBooked(db, appointment) {
  if (!appointment.override || !isOpen(appointment)) return false;
  const holds = yield* holdsDuring(db, ...roomRangeOf(appointment), [appointment.id]);
  if (conflictsAmong(holds, appointment).length) return true;
  return hasConflict(yield* findRoom(db, appointment, { onlyId: appointment.resourceId }));
}

/** The ids of the appointments that these already share their time with. */
export function* doubleBookedWith(db, appointments, now) {
  const conflicts = (yield* findConflicts(db, appointments, now)).flatMap((check) => check.conflicts);
  return conflicts.filter(({ kind }) => kind === "appointments").map(({ record }) => record.id);
}

/** "Ana is already booked on Tue 12 January, 1:00 pm." */
export const describeClash = ({ headline, placement }, business) =>
  `${headline} on ${formatDayAndTime(placement.start, business)}.`;

/** The appointments that time off or a calendar block, `{ staffId, start, end }`, lies over. */
export function* appointmentsUnder(db, block) {
  const range = rangeOf(block);
  return (yield* db.during("appointments", ...range))
    .filter((other) => other.staffId === block.staffId && isOpen(other) && sharedTime(heldRanges(other), [range]) > 0)
    .sort(byStart);
}
