/** The client's own price record for a service, or null. */
export function* customPriceOf(db, clientId, serviceId) {
  const prices = yield* db.find("clientPrices", "clientId", clientId);
  return prices.find((price) => price.serviceId === serviceId) ?? null;
}
