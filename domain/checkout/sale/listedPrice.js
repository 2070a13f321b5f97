import { customPriceOf } from "../../clients/customPrice.js";

/** What a line's `item` costs unless the owner says otherwise. A booked service goes by its appointment. */
export function* listedPrice(db, line, item, sale, appointment) {
  if (line.kind !== "service") return item.priceCents;
  const booked = appointment?.serviceId === item.id ? appointment : null;
  const custom = yield* customPriceOf(db, (appointment ?? sale).clientId, item.id);
  return (custom ?? booked ?? item).priceCents;
}
