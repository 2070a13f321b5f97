import { priceFor, priceOf } from "../../schedule/prices.js";

/** What a line's `item` costs unless the owner says otherwise. A booked service goes by its appointment. */
export function* listedPrice(db, line, item, sale, appointment) {
  if (line.kind !== "service") return item.priceCents;
  if (appointment?.serviceId === item.id) return yield* priceOf(db, appointment);
  const { clientId, staffId } = appointment ?? sale;
  return yield* priceFor(db, clientId, item, line.staffId ?? staffId);
}
