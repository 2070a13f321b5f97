import { MINUTE } from "../time/units.js";
import { rangeOf } from "./ranges.js";

/** Cancelled, completed and no-show appointments hold no time. */
export const holdsTime = ({ status }) => status === "requested" || status === "confirmed";

export const byStart = (a, b) => Date.parse(a.start) - Date.parse(b.start);

/** The range in the middle of an appointment when its staff member is free, or null. */
export function gapOf(appointment) {
  if (!appointment.gapMin) return null;
  const [start, end] = rangeOf(appointment);
  const from = start + appointment.gapStartMin * MINUTE;
  return from < end ? [from, Math.min(end, from + appointment.gapMin * MINUTE)] : null;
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

// A stored record never changes, and the same ones are asked about again and again.
const storedHolds = new WeakMap();

function storedHold(kind, record) {
  let hold = storedHolds.get(record);
  if (!hold) {
    hold = kind === "appointments" ? holdOf(record) : { kind, record, ranges: [rangeOf(record)] };
    storedHolds.set(record, hold);
  }
  return hold;
}

/** Everything that keeps anyone busy in [from, to), each as `{ kind, record, ranges }`. Do not change them. */
export function* holdsDuring(db, from, to, ignoredIds) {
  const ignored = new Set(ignoredIds);
  const holds = [];
  for (const kind of ["appointments", "calendarBlocks", "timeOff"]) {
    for (const record of yield* db.during(kind, from, to)) {
      if (!ignored.has(record.id) && (kind !== "appointments" || holdsTime(record)))
        holds.push(storedHold(kind, record));
    }
  }
  return holds;
}
