import { activeServices, activeStaff, isShownOnline } from "../business/queries.js";
import { termsOf } from "../business/serviceTerms.js";
import { freeSlots } from "../schedule/availability.js";
import { priceFor } from "../schedule/prices.js";
import { performs } from "../schedule/workingHours.js";

/**
 * The services that can be booked online, each at its lowest price and with its `team` as
 * `{ id, name, priceCents, durationMin }`. With `clientId`, at that client's own prices.
 */
export function* offersFor(db, clientId) {
  const staff = yield* activeStaff(db);
  const offers = [];
  for (const service of (yield* activeServices(db)).filter(isShownOnline)) {
    const team = [];
    for (const { id, name } of staff.filter((member) => performs(member, service.id))) {
      team.push({ id, name, ...termsOf(service, id), priceCents: yield* priceFor(db, clientId, service, id) });
    }
    if (team.length)
      offers.push({ ...service, priceCents: Math.min(...team.map(({ priceCents }) => priceCents)), team });
  }
  return offers;
}

/** `freeSlots` with one member for each start. A client who asks for anyone gets whoever costs least. */
export function* bestSlots(db, search) {
  const service = yield* db.need("services", search.serviceId);
  const priceOf = ({ staffId }) => termsOf(service, staffId).priceCents;
  const best = new Map();
  for (const slot of yield* freeSlots(db, search)) {
    if (!best.has(slot.start) || priceOf(slot) < priceOf(best.get(slot.start))) best.set(slot.start, slot);
  }
  return [...best.values()];
}
