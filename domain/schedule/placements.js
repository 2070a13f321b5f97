import { customPriceOf } from "../clients/customPrice.js";
import { deriveId } from "../core/ids.js";
import { limits } from "../core/limits.js";
import { invalid } from "../core/refusal.js";
import { addDays, daysBetween } from "../time/dates.js";
import { addMinutes, MINUTE, toIso, toMs } from "../time/units.js";
import { dateOf, instantAt, minutesOf } from "../time/zone.js";
import { byStart, holdsTime } from "./heldTime.js";

// Where a booking or a move would put things. The screens preview with the same code that the changes save with.

function checkLength({ start, end }) {
  if (toMs(end) <= toMs(start)) throw invalid("The end must be after the start.", "end");
  if (toMs(end) - toMs(start) > limits.appointmentHours * 60 * MINUTE) {
    throw invalid(`An appointment can last at most ${limits.appointmentHours} hours.`, "end");
  }
}

/** A service at a time. It keeps the gap and clean-up that the service has now. */
export function placeService(service, { start, end = addMinutes(start, service.durationMin), ...rest }) {
  const { gapStartMin, gapMin, bufferMin } = service;
  const timing = { gapStartMin: gapStartMin ?? 0, gapMin: gapMin ?? 0, bufferMin: bufferMin ?? 0 };
  return { ...rest, serviceId: service.id, start, end, ...timing };
}

export function* priceFor(db, clientId, service) {
  return ((yield* customPriceOf(db, clientId, service.id)) ?? service).priceCents;
}

/** The placement at a new start, as long as it was. */
export const startingAt = (placement, start) => ({
  ...placement,
  start: toIso(start),
  end: toIso(toMs(start) + toMs(placement.end) - toMs(placement.start)),
});

/** Counts on the wall clock, so that 10:00 stays 10:00 across a clock change. */
function shiftedOnClock(placement, days, minutes, timeZone) {
  const date = addDays(dateOf(placement.start, timeZone), days);
  return startingAt(placement, instantAt(date, minutesOf(placement.start, timeZone) + minutes, timeZone));
}

/** The appointments that the data of `visit.book` stands for, in order. */
export function* planVisit(db, { id, clientId = null, items, repeat }) {
  const { timeZone } = yield* db.business();
  const first = [];
  for (const { serviceId, ...item } of items) {
    const service = yield* db.need("services", serviceId);
    const placement = placeService(service, { ...item, clientId, priceCents: yield* priceFor(db, clientId, service) });
    checkLength(placement);
    first.push(placement);
  }
  first.sort(byStart);

  const occurrences = Array.from({ length: repeat?.count ?? 1 }, (_, occurrence) => occurrence);
  return occurrences
    .filter((occurrence) => !repeat?.skip?.includes(occurrence))
    .flatMap((occurrence) =>
      first.map((placement) => ({
        ...(occurrence ? shiftedOnClock(placement, occurrence * repeat.everyWeeks * 7, 0, timeZone) : placement),
        id: occurrence ? deriveId(placement.id, occurrence) : placement.id,
        visitId: items.length > 1 ? deriveId(id, "visit", occurrence) : null,
        seriesId: repeat ? id : null,
        repeatWeeks: repeat?.everyWeeks ?? null,
        occurrence,
      })),
    );
}

/** The appointment, then the open ones that go with it: none ("one"), its "visit", or the "following" of its series too. */
export function* inScope(db, appointment, scope = "one") {
  if (scope === "one") return [appointment];
  const related =
    scope === "following" && appointment.seriesId
      ? yield* db.find("appointments", "seriesId", appointment.seriesId)
      : yield* db.find("appointments", "visitId", appointment.visitId);
  const others = related.filter(
    (other) => other.id !== appointment.id && holdsTime(other) && other.occurrence >= appointment.occurrence,
  );
  return [appointment, ...others.sort(byStart)];
}

/** The scopes that differ for this appointment, narrowest first, as `{ scope, count }`. */
export function* scopesOf(db, id) {
  const appointment = yield* db.get("appointments", id);
  const scopes = [];
  for (const scope of appointment ? ["one", "visit", "following"] : []) {
    const count = (yield* inScope(db, appointment, scope)).length;
    if (count !== scopes.at(-1)?.count) scopes.push({ scope, count });
  }
  return scopes;
}

/** The appointments that the data of `appointment.move` moves, as they would be, in order. */
export function* planMove(db, { id, start, end, staffId, scope }) {
  const { timeZone } = yield* db.business();
  const before = yield* db.need("appointments", id);
  const [, ...others] = yield* inScope(db, before, scope);
  const moved = { ...startingAt(before, start), ...(end && { end }), staffId: staffId ?? before.staffId };
  checkLength(moved);

  const days = daysBetween(dateOf(before.start, timeZone), dateOf(start, timeZone));
  const minutes = minutesOf(start, timeZone) - minutesOf(before.start, timeZone);
  const resized = startingAt(before, start).end !== moved.end;
  const followers = others.map((other) => {
    const shifted = shiftedOnClock(other, days, minutes, timeZone);
    const repeatsIt = other.serviceId === before.serviceId && other.occurrence !== before.occurrence;
    return {
      ...shifted,
      end: resized && repeatsIt ? startingAt(moved, shifted.start).end : shifted.end,
      staffId: other.staffId === before.staffId ? moved.staffId : other.staffId,
    };
  });
  return [moved, ...followers].sort(byStart);
}
