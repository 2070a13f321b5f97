import { may } from "../core/capabilities.js";
import { inSequence } from "../core/order.js";

const latestFirst = (a, b) => inSequence(b.start, a.start) || inSequence(a.id, b.id);

/** A client's appointments, latest first, split at `now`, with any `older` ones fetched from the server. */
export function* historyOf(db, clientId, now, older = []) {
  const held = yield* db.find("appointments", "clientId", clientId);
  const heldIds = new Set(held.map(({ id }) => id));
  const visits = [];
  for (const appointment of [...held, ...older.filter(({ id }) => !heldIds.has(id))].sort(latestFirst)) {
    const serviceName = (yield* db.get("services", appointment.serviceId))?.name;
    const staffName = (yield* db.get("staff", appointment.staffId))?.name;
    visits.push({ ...appointment, serviceName, staffName, onPhone: heldIds.has(appointment.id) });
  }
  return { ahead: visits.filter(({ end }) => end > now).reverse(), past: visits.filter(({ end }) => end <= now) };
}

/** The appointments that ended before an instant, as far as `actor` may see them, latest first. */
export function* appointmentsBefore(db, actor, clientId, before) {
  yield* db.need("clients", clientId);
  return (yield* db.find("appointments", "clientId", clientId))
    .filter(({ end, staffId }) => end < before && (may(actor, "allSchedules") || staffId === actor.staffId))
    .sort(latestFirst);
}
