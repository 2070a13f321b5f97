import { saleDetails } from "../sale/queries.js";
import { deriveId } from "../../core/ids.js";
import { amountText } from "../../money/currency.js";
import { toMs } from "../../time/units.js";
import { dateOf, rangeOfDates } from "../../time/zone.js";
import { addAppointment, emptyCart } from "./edits.js";

const awaitsPayment = ({ saleId, status }) => !saleId && (status === "confirmed" || status === "completed");
const earliestFirst = (a, b) => a.start.localeCompare(b.start);

/** The cart of a sale that was saved, perhaps on another phone. Only the owner may keep its old prices. */
function* cartOfSale(db, saleId, setsPrices) {
  const details = yield* saleDetails(db, saleId);
  if (!details) return null;
  const { sale, lines } = details;
  const { currency } = yield* db.business();
  const { discountType: type, discountValue: value } = sale;
  return {
    ...emptyCart({ ...sale, slot: sale.id }),
    ...(type !== "none" && { discount: { type, typed: type === "amount" ? amountText(value, currency) : `${value}` } }),
    couponId: sale.couponId,
    tip: sale.tipCents ? { cents: sale.tipCents } : null,
    tipSplit: sale.tipSplit,
    lines: lines.map(({ id, kind, refId, qty, staffId, appointmentId, clientPackageId, code, unitCents }) => ({
      id,
      kind,
      refId,
      qty,
      staffId,
      appointmentId,
      clientPackageId,
      code,
      ...((kind === "giftcard" || (setsPrices && !clientPackageId)) && { unitCents }),
    })),
  };
}

function* openSaleIdOf(db, appointmentId) {
  for (const { saleId } of yield* db.find("saleLines", "appointmentId", appointmentId)) {
    if ((yield* db.get("sales", saleId))?.status === "open") return saleId;
  }
  return null;
}

/** A new cart with the appointment and the unpaid rest of its visit. */
function* cartOfVisit(db, id, appointment) {
  const visit = yield* db.find("appointments", "visitId", appointment.visitId);
  const rest = visit.filter((part) => part.id !== appointment.id && awaitsPayment(part));
  return [appointment, ...rest]
    .sort(earliestFirst)
    .reduce(
      (cart, part) => addAppointment(cart, deriveId("cartLine", id, part.id), part),
      emptyCart({ id, slot: appointment.id, staffId: appointment.staffId }),
    );
}

/** The kept carts whose sale has not been paid or voided meanwhile. */
export function* unfinishedCarts(db, carts) {
  const unfinished = [];
  for (const cart of carts) {
    const sale = yield* db.get("sales", cart.id);
    if (!sale || sale.status === "open") unfinished.push(cart);
  }
  return unfinished;
}

/**
 * The cart for a sale, an appointment, a client or none of them: one that was kept, else a new one
 * with `newId`. Null when what was asked for is not on this phone.
 */
export function* findCart(db, { saleId, appointmentId, clientId }, { kept, newId, staffId, setsPrices }) {
  const carts = yield* unfinishedCarts(db, kept);
  const appointment = yield* db.get("appointments", appointmentId);
  const savedId = saleId ?? appointment?.saleId ?? (yield* openSaleIdOf(db, appointmentId));
  if (savedId) return carts.find(({ id }) => id === savedId) ?? (yield* cartOfSale(db, savedId, setsPrices));
  if (appointmentId) {
    const holding = carts.find(({ lines }) => lines.some((line) => line.appointmentId === appointmentId));
    return holding ?? (appointment && (yield* cartOfVisit(db, newId, appointment)));
  }
  const client = yield* db.get("clients", clientId);
  const slot = client?.id ?? "counter";
  return carts.find((cart) => cart.slot === slot) ?? emptyCart({ id: newId, slot, staffId, clientId: client?.id });
}

/** How many of a day's appointments have ended by `now` and are still to be paid for. */
export function* unpaidCount(db, date, now) {
  const appointments = yield* db.during("appointments", ...rangeOfDates(date, date, (yield* db.business()).timeZone));
  const isOver = ({ status, end }) => status === "completed" || toMs(end) <= now;
  return appointments.filter((appointment) => awaitsPayment(appointment) && isOver(appointment)).length;
}

/**
 * The other unpaid appointments of today, and of the day of those in the cart, with their names.
 * Those that end nearest to `now` come first, since their clients are the ones at the counter.
 */
export function* appointmentsToAdd(db, inCartIds, now) {
  const { timeZone } = yield* db.business();
  const today = dateOf(now, timeZone);
  const first = yield* db.get("appointments", inCartIds[0]);
  const found = new Map();
  for (const date of new Set([today, first ? dateOf(first.start, timeZone) : today])) {
    for (const appointment of yield* db.during("appointments", ...rangeOfDates(date, date, timeZone))) {
      if (!awaitsPayment(appointment) || inCartIds.includes(appointment.id)) continue;
      found.set(appointment.id, {
        ...appointment,
        clientName: (yield* db.get("clients", appointment.clientId))?.name ?? "Walk-in",
        serviceName: (yield* db.get("services", appointment.serviceId))?.name,
        staffName: (yield* db.get("staff", appointment.staffId))?.name,
      });
    }
  }
  const distance = ({ end }) => Math.abs(toMs(end) - now);
  return [...found.values()].sort((a, b) => distance(a) - distance(b));
}
