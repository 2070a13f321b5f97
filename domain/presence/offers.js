import { activeServices, activeStaff, isShownOnline } from "../business/queries.js";
import { priceFor } from "../schedule/prices.js";
import { performs } from "../schedule/workingHours.js";

/** The services that can be booked online, each with its `team`. With `clientId`, at that client's own prices. */
export function* offersFor(db, clientId) {
  const staff = yield* activeStaff(db);
  const offers = [];
  for (const service of (yield* activeServices(db)).filter(isShownOnline)) {
    const team = staff.filter((member) => performs(member, service.id));
    if (team.length) offers.push({ ...service, priceCents: yield* priceFor(db, clientId, service), team });
  }
  return offers;
}
