import { byName } from "../business/queries.js";
import { deriveId } from "../core/ids.js";
import { kinds } from "../core/kinds.js";
import { rangeOf, sharedTime } from "../time/ranges.js";
import { MINUTE, toIso } from "../time/units.js";
import { holdsTime } from "./heldTime.js";

// A room is a `resources` record: anything that serves one appointment at a time.

/** An appointment holds its room from its start to the end of its clean-up, gap included. */
export const roomRangeOf = kinds.appointments.span;

export function* activeRooms(db) {
  return (yield* db.all("resources")).filter(({ active }) => active).sort(byName);
}

/** The rooms that a placement's service may use, in use or not, with the one that it has first. None when it needs none. */
export function* roomsFor(db, { serviceId, resourceId }) {
  const rooms = [];
  for (const id of (yield* db.get("services", serviceId))?.resourceIds ?? []) {
    rooms.push(yield* db.need("resources", id));
  }
  return rooms.sort((a, b) => Number(b.id === resourceId) - Number(a.id === resourceId));
}

/** What stands for an appointment on the phones that may not see it, or null when it holds no room. */
export function roomHoldOf(appointment) {
  if (!appointment?.resourceId || !holdsTime(appointment)) return null;
  const { id, staffId, resourceId, start, status } = appointment;
  const end = toIso(roomRangeOf(appointment)[1]);
  return { id: deriveId(id, "room"), appointmentId: id, staffId, resourceId, start, end, status };
}

const stayOf = (record) => ({ resourceId: record.resourceId, record, range: roomRangeOf(record) });

/** Whatever holds a room in [from, to), as `{ resourceId, record, range }`. */
export function* roomHoldsDuring(db, from, to, ignoredIds = []) {
  const holds = [];
  for (const record of yield* db.during("appointments", from, to)) {
    if (record.resourceId && holdsTime(record) && !ignoredIds.includes(record.id)) holds.push(stayOf(record));
  }
  for (const record of db.onServer ? [] : yield* db.during("resourceHolds", from, to)) {
    // One that names its appointment is counted above, as it now stands.
    if (!record.appointmentId) holds.push({ resourceId: record.resourceId, record, range: rangeOf(record) });
  }
  return holds;
}

/** The first of `rooms` that is in use and that none of `holds` has during `range`. */
export const firstFreeRoom = (rooms, [from, to], holds) =>
  rooms.find(
    ({ id, active }) =>
      active && !holds.some(({ resourceId, range }) => resourceId === id && range[0] < to && from < range[1]),
  );

function headlineFor(usable, rooms) {
  if (!usable.length) return `${rooms[0].name} is out of use`;
  return usable.length === 1 ? `${usable[0].name} is already in use` : "No room is free";
}

/**
 * Gives a placement its room: the one that it has if that is free, else another. `earlier` are placements being
 * saved with it. With none free, `conflicts` lists what is in each, as `{ kind, record, resource, overlapMin }`.
 */
export function* findRoom(db, placement, { earlier = [], ignoredIds = [placement.id], onlyId } = {}) {
  const rooms = (yield* roomsFor(db, placement)).filter(({ id }) => !onlyId || id === onlyId);
  if (!rooms.length) return { resourceId: null, conflicts: [], headline: null };

  const range = roomRangeOf(placement);
  const holds = [...(yield* roomHoldsDuring(db, ...range, ignoredIds)), ...earlier.map(stayOf)];
  const free = firstFreeRoom(rooms, range, holds);
  if (free) return { resourceId: free.id, conflicts: [], headline: null };

  const usable = rooms.filter(({ active }) => active);
  const outOfUse = {
    resourceId: rooms[0].id,
    record: { id: rooms[0].id, start: placement.start, end: placement.end },
    range,
  };
  const conflicts = (usable.length ? usable : [rooms[0]]).flatMap((resource) =>
    (usable.length ? holds : [outOfUse])
      .filter(({ resourceId }) => resourceId === resource.id)
      .map((hold) => ({
        kind: "resources",
        record: hold.record,
        resource,
        overlapMin: Math.ceil(sharedTime([range], [hold.range]) / MINUTE),
      }))
      .filter(({ overlapMin }) => overlapMin > 0),
  );
  return { resourceId: usable[0]?.id ?? null, conflicts, headline: headlineFor(usable, rooms) };
}

/** Whether a saved appointment needs a room, and has none that its service may use. */
export function* lacksRoom(db, { serviceId, resourceId }) {
  const rooms = yield* roomsFor(db, { serviceId });
  return rooms.length > 0 && !rooms.some(({ id, active }) => active && id === resourceId);
}

/** The rooms that an appointment could have, each with whether it is `free` for it. */
export function* roomChoicesFor(db, id) {
  const appointment = yield* db.get("appointments", id);
  const choices = [];
  for (const room of appointment ? yield* roomsFor(db, { serviceId: appointment.serviceId }) : []) {
    choices.push({ ...room, free: !(yield* findRoom(db, appointment, { onlyId: room.id })).headline });
  }
  return choices;
}

export const servicesIn = (roomId, services) => services.filter(({ resourceIds }) => resourceIds?.includes(roomId));
