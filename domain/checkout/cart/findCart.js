import { inSequence } from "../../core/order.js";
import { saleDetails } from "../sale/queries.js";
import { depositRoom } from "../sale/deposits.js";
import { CATALOGUES } from "../sale/saleLines.js";
import { deriveId } from "../../core/ids.js";
import { spread, sum } from "../../money/arithmetic.js";
import { amountText } from "../../money/currency.js";
import { toMs } from "../../time/units.js";
import { dateOf, rangeOfDates } from "../../time/zone.js";
import { addAppointment, addLine, emptyCart } from "./edits.js";

const awaitsPayment = ({ saleId, refundedSaleId, status }) =>
  !saleId && !refundedSaleId && (status === "confirmed" || status === "completed");
const earliestFirst = (a, b) => inSequence(a.start, b.start);

/** A saved line as a cart holds it. It follows the catalogue again, unless the owner set its price and is the one resuming. */
function* cartLineOf(db, line, setsPrices) {
  const { id, kind, refId, qty, staffId, appointmentId, clientPackageId, code, topUp, unitCents } = line;
  const chosen = { id, kind, refId, qty, staffId, appointmentId, clientPackageId, code, topUp };
  if (!CATALOGUES[kind])
    return { ...chosen, unitCents, name: line.name, taxable: line.taxable, taxRatePct: line.taxRatePct };
  const priceSet = line.priceSet ?? unitCents !== (yield* db.get(CATALOGUES[kind], refId))?.priceCents;
  return setsPrices && priceSet && !clientPackageId ? { ...chosen, unitCents } : chosen;
}

/** The cart of a sale that was saved, perhaps on another phone. */
function* cartOfSale(db, saleId, setsPrices) {
  const details = yield* saleDetails(db, saleId);
  if (!details) return null;
  const { sale } = details;
  const lines = [];
  for (const line of details.lines) lines.push(yield* cartLineOf(db, line, setsPrices));
  const tip = sale.tipPct ? { percent: sale.tipPct } : { cents: sale.tipCents };
  const { currency } = yield* db.business();
  const { discountType: type, discountValue: value } = sale;
  return {
    ...emptyCart({ ...sale, slot: sale.id }),
    ...(type !== "none" && { discount: { type, typed: type === "amount" ? amountText(value, currency) : `${value}` } }),
    couponId: sale.couponId,
    tip: sale.tipCents ? tip : null,
    tipSplit: sale.tipSplit,
    lines,
  };
}

function* openSaleIdOf(db, appointmentId) {
  for (const { saleId } of yield* db.find("saleLines", "appointmentId", appointmentId)) {
    if ((yield* db.get("sales", saleId))?.status === "open") return saleId;
  }
  return null;
}

/** The appointment and the unpaid rest of its visit. */
function* unpaidVisit(db, appointment) {
  const visit = yield* db.find("appointments", "visitId", appointment.visitId);
  return [appointment, ...visit.filter((part) => part.id !== appointment.id && awaitsPayment(part))].sort(
    earliestFirst,
  );
}

function* cartOfVisit(db, id, appointment) {
  return (yield* unpaidVisit(db, appointment)).reduce(
    (cart, part) => addAppointment(cart, deriveId("cartLine", id, part.id), part),
    emptyCart({ id, slot: appointment.id, staffId: appointment.staffId }),
  );
}

/** What can still be paid ahead for an appointment's visit: `cents` in all, and each of its `parts`. */
export function* roomAhead(db, appointmentId) {
  const appointment = yield* db.get("appointments", appointmentId);
  const parts = [];
  for (const part of appointment?.clientId ? yield* unpaidVisit(db, appointment) : []) {
    if (part.clientId === appointment.clientId) parts.push({ refId: part.id, cents: yield* depositRoom(db, part) });
  }
  return { parts, cents: sum(parts, ({ cents }) => cents) };
}

/** What paying in advance would come to, or 0 when the appointment's day has come or its sale has been begun. */
export function* payableInAdvance(db, appointmentId, now) {
  const { start, status } = yield* db.need("appointments", appointmentId);
  const { timeZone } = yield* db.business();
  const isAhead = status === "confirmed" && dateOf(start, timeZone) > dateOf(now, timeZone);
  return isAhead && !(yield* openSaleIdOf(db, appointmentId)) ? (yield* roomAhead(db, appointmentId)).cents : 0;
}

/** A new cart with a deposit for a client, or one spread over the parts of an appointment's visit. */
function* cartOfDeposit(db, start, refId, cents) {
  const appointment = yield* db.get("appointments", refId);
  const client = yield* db.get("clients", appointment ? appointment.clientId : refId);
  if (!client || !Number.isSafeInteger(cents) || cents <= 0) return null;
  const parts = appointment ? (yield* roomAhead(db, refId)).parts : [{ refId, cents }];
  const shares = spread(
    cents,
    parts.map((part) => part.cents),
  );
  return parts
    .map((part, index) => ({
      id: deriveId("cartLine", start.id, part.refId),
      kind: "deposit",
      refId: part.refId,
      unitCents: shares[index],
    }))
    .filter(({ unitCents }) => unitCents > 0)
    .reduce(addLine, emptyCart({ ...start, clientId: client.id }));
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

/** The cart that was left in a slot, if it has something in it and no payment. */
function* leftIn(db, slot, carts, awaitedIds) {
  for (const cart of carts) {
    if (cart.slot !== slot || !cart.lines.length || awaitedIds.includes(cart.id)) continue;
    if (!(yield* saleDetails(db, cart.id))?.frozen) return cart;
  }
  return null;
}

/**
 * The cart for a sale, an appointment, a deposit, a client or none of them: one that was kept, else a new
 * one with `newId`. Null when what was asked for is not on this phone.
 */
export function* findCart(db, from, { kept, awaitedIds, newId, staffId, setsPrices }) {
  const { saleId, appointmentId, clientId, depositFor, amountCents } = from;
  const carts = yield* unfinishedCarts(db, kept);
  const appointment = yield* db.get("appointments", appointmentId);
  const savedId = saleId ?? appointment?.saleId ?? (yield* openSaleIdOf(db, appointmentId));
  if (savedId) return carts.find(({ id }) => id === savedId) ?? (yield* cartOfSale(db, savedId, setsPrices));
  if (appointmentId) {
    const begun =
      carts.find(({ lines }) => lines.some((line) => line.appointmentId === appointmentId)) ??
      carts.find(({ slot, lines }) => slot === appointmentId && lines.length);
    return begun ?? (appointment && (yield* cartOfVisit(db, newId, appointment)));
  }
  const client = yield* db.get("clients", clientId);
  const start = { id: newId, staffId, slot: depositFor ? `${depositFor}/${amountCents}` : (client?.id ?? "counter") };
  const left = yield* leftIn(db, start.slot, carts, awaitedIds);
  if (left) return left;
  return depositFor
    ? yield* cartOfDeposit(db, start, depositFor, Number(amountCents))
    : emptyCart({ ...start, clientId: client?.id });
}

/** How many of a day's appointments have ended by `now` and are still to be paid for. */
export function* unpaidCount(db, date, now) {
  const appointments = yield* db.during("appointments", ...rangeOfDates(date, date, (yield* db.business()).timeZone));
  const isOver = ({ status, end }) => status === "completed" || toMs(end) <= now;
  return appointments.filter(awaitsPayment).filter(isOver).length;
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
    const ofDay = yield* db.during("appointments", ...rangeOfDates(date, date, timeZone));
    for (const appointment of ofDay.filter(awaitsPayment)) {
      if (inCartIds.includes(appointment.id)) continue;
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
