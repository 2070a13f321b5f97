import { addDays } from "../../domain/time/dates.js";
import { toIso } from "../../domain/time/units.js";
import { dateOf, instantAt } from "../../domain/time/zone.js";
import { sellForCash } from "./sellForCash.js";
import { newId } from "./testClient.js";

// Records for a salon from `createSalon`.

export const addShampoo = ({ owner }, fields) =>
  owner.change("product.save", {
    id: newId(),
    name: "Shampoo",
    barcode: "036000291452",
    priceCents: 2000,
    costCents: 800,
    stock: 5,
    lowStockAt: 1,
    ...fields,
  });

/** The salon's cut with its owner, at 10:00 tomorrow. */
export function bookTomorrow({ owner, business, service }, fields) {
  const { timeZone, ownerStaffId: staffId } = business;
  const start = toIso(instantAt(addDays(dateOf(Date.now(), timeZone), 1), 10 * 60, timeZone));
  return owner.change("appointment.book", {
    id: newId(),
    clientId: null,
    serviceId: service.id,
    staffId,
    start,
    ...fields,
  });
}

/** One untaxed line, paid for in cash. Gives the sale's data. */
export const sellUntaxed = ({ owner }, line, fields) =>
  sellForCash(owner, [{ refId: newId(), ...line }], { taxRatePct: 0, ...fields });
