import { rangeOf } from "../time/ranges.js";
import { MINUTE, toMs } from "../time/units.js";

/** Later than any date that can be entered. */
export const END_OF_TIME = Date.parse("2201-01-01");

/** Still to be served, cancelled or missed. */
export const isOpen = ({ status }) => status === "requested" || status === "confirmed";

/** A completed appointment keeps its time, since people pay early. Cancelled ones and no-shows hold none. */
export const holdsTime = ({ status }) => status === "confirmed" || status === "completed" || status === "requested";

/** Whether the client is still to come: it is open, or was paid for early and has not begun. */
export const isExpected = (appointment, now) =>
  isOpen(appointment) || Boolean(holdsTime(appointment) && appointment.saleId && toMs(appointment.start) > toMs(now));

/** Whether the owner chose to put an appointment over a block. Those stored without `overrideIds` go by which came last. */
export const wasOverridden = ({ override, overrideIds, timeSetAt }, block) =>
  Boolean(override) && (overrideIds ? overrideIds.includes(block.id) : block.updatedAt <= timeSetAt);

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
