import { termsOf } from "../business/serviceTerms.js";
import { customPriceOf } from "../clients/customPrice.js";

/** What a service costs a client now: their custom price, else the member's own, else the service's. */
export function* priceFor(db, clientId, service, staffId) {
  return ((yield* customPriceOf(db, clientId, service.id)) ?? termsOf(service, staffId)).priceCents;
}

/** An appointment's one price: as it was paid or as the owner set it, else the client's custom price, else as booked. */
export function* priceOf(db, appointment) {
  const { priceFixed, saleId, clientId, serviceId } = appointment;
  const custom = priceFixed || saleId ? null : yield* customPriceOf(db, clientId, serviceId);
  return (custom ?? appointment).priceCents;
}

/** The booked price of an appointment that goes to another member. It changes only if their prices differ. */
export function* priceWith(db, appointment, staffId) {
  if (staffId === appointment.staffId || appointment.priceFixed || appointment.saleId) return appointment.priceCents;
  const service = yield* db.need("services", appointment.serviceId);
  const isSame = termsOf(service, staffId).priceCents === termsOf(service, appointment.staffId).priceCents;
  return isSame ? appointment.priceCents : yield* priceFor(db, appointment.clientId, service, staffId);
}
