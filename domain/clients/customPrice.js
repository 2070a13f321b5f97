import { activeServices } from "../business/queries.js";

/** The client's own price record for a service, or null. */
export function* customPriceOf(db, clientId, serviceId) {
  const prices = yield* db.find("clientPrices", "clientId", clientId);
  return prices.find((price) => price.serviceId === serviceId) ?? null;
}

/** Each service on offer, with the client's `custom` price record or null. */
export function* priceListOf(db, clientId) {
  const rows = [];
  for (const service of yield* activeServices(db)) {
    rows.push({ service, custom: yield* customPriceOf(db, clientId, service.id) });
  }
  return rows;
}
