import { termsOf } from "../business/serviceTerms.js";
import { deriveId } from "../core/ids.js";
import { limits } from "../core/limits.js";
import { invalid } from "../core/refusal.js";
import { addDays } from "../time/dates.js";
import { addMinutes, MINUTE, toIso, toMs } from "../time/units.js";
import { dateOf, instantAt, minutesOf } from "../time/zone.js";
import { byStart } from "./heldTime.js";
import { priceFor } from "./prices.js";

// Where a booking or a move would put things. The screens preview with the same code that the changes save with.

export function checkLength({ start, end }) {
  if (toMs(end) <= toMs(start)) throw invalid("The end must be after the start.", "end");
  if (toMs(end) - toMs(start) > limits.appointmentHours * 60 * MINUTE) {
    throw invalid(`An appointment can last at most ${limits.appointmentHours} hours.`, "end");
  }
}

/** A service at a time. It keeps the gap and clean-up that the service has now. */
export function placeService(service, { start, end, ...rest }) {
  const until = end ?? addMinutes(start, termsOf(service, rest.staffId).durationMin);
  const { gapStartMin, gapMin, bufferMin } = service;
  const timing = { gapStartMin: gapStartMin ?? 0, gapMin: gapMin ?? 0, bufferMin: bufferMin ?? 0 };
  return { start, end: until, ...rest, serviceId: service.id, ...timing };
}

/** In milliseconds. */
export const lengthOf = ({ start, end }) => toMs(end) - toMs(start);

/** The placement at a new start, as long as it was. */
export const startingAt = (placement, start) => ({
  ...placement,
  start: toIso(start),
  end: toIso(toMs(start) + lengthOf(placement)),
});

/** A visit whose `anchor` part takes a `start`, `length` or `staffId`. The rest keep their distance, and follow its member. */
export function visitWith(visit, anchor, { start, length, staffId }) {
  const shift = start ? toMs(start) - toMs(anchor.start) : 0;
  const growth = length ? length - lengthOf(anchor) : 0;
  return visit.map((part) => {
    const moved = startingAt(part, toMs(part.start) + shift + (part.start >= anchor.end ? growth : 0));
    if (part === anchor) moved.end = toIso(toMs(moved.end) + growth);
    return staffId && part.staffId === anchor.staffId ? { ...moved, staffId } : moved;
  });
}

/** Placements as one visit for each date of their series, in order. */
export function byOccurrence(placements) {
  const visits = [];
  for (const placement of [...placements].sort(byStart)) (visits[placement.occurrence ?? 0] ??= []).push(placement);
  return visits.filter(Boolean);
}

/** The placements of some visits, once each date that has its own choice is skipped, or has its own time or member. */
export const withExceptions = (visits, exceptions = []) =>
  visits.flatMap((visit) =>
    exceptions
      .filter(({ occurrence }) => occurrence === visit[0].occurrence)
      .reduce((parts, { skip, part = 0, ...own }) => {
        if (skip || !parts.length) return [];
        if (!parts[part]) throw invalid("An exception names a service that its visit does not have.", "exceptions");
        return visitWith(parts, parts[part], own);
      }, visit),
  );

/** Counts on the wall clock, so that 10:00 stays 10:00 across a clock change. */
function daysLater(placement, days, timeZone) {
  const date = addDays(dateOf(placement.start, timeZone), days);
  return startingAt(placement, instantAt(date, minutesOf(placement.start, timeZone), timeZone));
}

/** The appointments that the data of `visit.book` stands for, in order. */
export function* planVisit(db, { id, clientId = null, items, repeat, exceptions }) {
  const { timeZone } = yield* db.business();
  const first = [];
  for (const { id, serviceId, staffId, start, end } of items) {
    const placement = placeService(yield* db.need("services", serviceId), { id, clientId, staffId, start, end });
    checkLength(placement);
    first.push(placement);
  }
  first.sort(byStart);

  const visits = Array.from({ length: repeat?.count ?? 1 }, (_, occurrence) => occurrence)
    .filter((occurrence) => !repeat?.skip?.includes(occurrence))
    .map((occurrence) =>
      first.map((placement) => ({
        ...(occurrence ? daysLater(placement, occurrence * repeat.everyWeeks * 7, timeZone) : placement),
        id: occurrence ? deriveId(placement.id, occurrence) : placement.id,
        visitId: items.length > 1 ? deriveId(id, "visit", occurrence) : null,
        seriesId: repeat ? id : null,
        repeatWeeks: repeat?.everyWeeks ?? null,
        occurrence,
      })),
    );
  const placements = [];
  for (const placement of withExceptions(visits, exceptions)) {
    const service = yield* db.need("services", placement.serviceId);
    placements.push({ ...placement, priceCents: yield* priceFor(db, clientId, service, placement.staffId) });
  }
  if (!placements.length) throw invalid("Keep at least one date of the series.", "repeat");
  return placements;
}
