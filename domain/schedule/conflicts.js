import { formatDayAndTime } from "../time/format.js";
import { MINUTE, toMs } from "../time/units.js";
import { byStart, heldRanges, holdOf, holdsDuring, holdsTime } from "./heldTime.js";
import { rangeOf, sharedTime } from "./ranges.js";
import { isWorkingTime } from "./workingHours.js";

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

function cautionsFor(placement, { business, member, holds, now }) {
  const withSameClient = ({ record }) =>
    placement.clientId &&
    record.clientId === placement.clientId &&
    record.staffId !== placement.staffId &&
    sharedTime([rangeOf(record)], [rangeOf(placement)]) > 0;
  return [
    !isWorkingTime(business, member, placement) && {
      code: "outside_hours",
      message: `This is outside ${member.name}'s working hours.`,
    },
    toMs(placement.start) < toMs(now) - GRACE && { code: "past", message: "This time has already passed." },
    holds.some(withSameClient) && { code: "client_booked", message: "The client has another appointment then." },
  ].filter(Boolean);
}

/**
 * Checks placements that are to be saved together, against the schedule and each other. Each gives
 * `{ placement, member, conflicts: [{ kind, record, overlapMin }], cautions: [{ code, message }], headline }`.
 */
export function* checkPlacements(db, placements, now) {
  const business = yield* db.business();
  const ignoredIds = placements.map(({ id }) => id);
  const checked = [];
  const earlier = [];
  for (const placement of placements) {
    const member = yield* db.need("staff", placement.staffId);
    const [from, to] = rangeOf(placement);
    const holds = yield* holdsDuring(db, from, to + (placement.bufferMin ?? 0) * MINUTE, ignoredIds);
    const conflicts = conflictsAmong([...holds, ...earlier], placement);
    const headline = conflicts.length ? HEADLINES[conflicts[0].kind](member.name) : null;
    const cautions = cautionsFor(placement, { business, member, holds, now });
    checked.push({ placement, member, conflicts, cautions, headline });
    earlier.push(holdOf(placement));
  }
  return checked;
}

export function* checkPlacement(db, placement, now) {
  return (yield* checkPlacements(db, [placement], now))[0];
}

export const hasConflict = ({ conflicts }) => conflicts.length > 0;

/** "Ana is already booked on Tue 12 January, 1:00 pm." */
export const describeClash = ({ headline, placement }, timeZone) =>
  `${headline} on ${formatDayAndTime(placement.start, timeZone)}.`;

/** The appointments that time off or a calendar block, `{ staffId, start, end }`, lies over. */
export function* appointmentsUnder(db, block) {
  const range = rangeOf(block);
  return (yield* db.during("appointments", ...range))
    .filter(
      (other) => other.staffId === block.staffId && holdsTime(other) && sharedTime(heldRanges(other), [range]) > 0,
    )
    .sort(byStart);
}
