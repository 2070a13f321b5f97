import { MINUTE } from "../time/units.js";
import { rangeOf } from "./ranges.js";

/** Cancelled, completed and no-show appointments hold no time. */
export const holdsTime = ({ status }) => status === "requested" || status === "confirmed";

export const byStart = (a, b) => Date.parse(a.start) - Date.parse(b.start);

/** The range in the middle of an appointment when its staff member is free, or null. */
export function gapOf(appointment) {
  const [start, end] = rangeOf(appointment);
  const from = start + appointment.gapStartMin * MINUTE;
  return appointment.gapMin && from < end ? [from, Math.min(end, from + appointment.gapMin * MINUTE)] : null;
}

/** When an appointment keeps its staff member busy: without its gap, and with its clean-up. */
export function heldRanges(appointment) {
  const [start, end] = rangeOf(appointment);
  const cleanedUp = end + (appointment.bufferMin ?? 0) * MINUTE;
  const gap = gapOf(appointment);
  if (!gap) return [[start, cleanedUp]];
  return [
    [start, gap[0]],
    [gap[1], cleanedUp],
  ].filter(([from, to]) => from < to);
}

export const holdOf = (appointment) => ({ kind: "appointments", record: appointment, ranges: heldRanges(appointment) });

/** Everything that keeps anyone, or one of `staffIds`, busy in [from, to), each as `{ kind, record, ranges }`. */
export function* holdsDuring(db, from, to, { ignoredIds, staffIds }) {
  const ignored = new Set(ignoredIds);
  const counts = ({ id, staffId }) => !ignored.has(id) && (!staffIds || staffIds.includes(staffId));
  const holds = (yield* db.during("appointments", from, to)).filter(counts).filter(holdsTime).map(holdOf);
  for (const kind of ["calendarBlocks", "timeOff"]) {
    for (const record of (yield* db.during(kind, from, to)).filter(counts)) {
      holds.push({ kind, record, ranges: [rangeOf(record)] });
    }
  }
  return holds;
}
