import { clientPackageIdOf } from "../sale/packages.js";
import { quantity } from "../sale/saleInput.js";
import { parseInput, text } from "../../core/fields.js";
import { limits } from "../../core/limits.js";
import { invalid } from "../../core/refusal.js";
import { parseWholeNumber } from "../../money/typedNumbers.js";

/*
 * A cart holds what the cashier chose, and no figures: `priceCart` works those out afresh each time.
 *
 *   id        the id that its sale will have
 *   slot      where it was started, so that starting there again finds it
 *   lines     `{ id, kind, refId, qty }`, and where they apply `appointmentId`, `staffId`,
 *             `clientPackageId`, `code`, `topUp`, a custom line's `name` and `taxable`, and a
 *             `unitCents` that replaces the catalogue's price
 *   discount  `{ type, typed }`, kept as typed so that a half-typed value survives too
 *   tip       `{ percent }`, `{ cents }` or null
 *   credit    "none" to leave the client's credit alone, "all" to use what is held for other visits too
 *   afterCard the credit that was to come off when a card payment began
 */
export const emptyCart = ({ id, slot, staffId, clientId = null }) => ({
  id,
  slot,
  staffId,
  clientId,
  lines: [],
  discount: { type: "percent", typed: "" },
  couponId: null,
  tip: null,
  tipSplit: null,
});

export const parseQuantity = (typed) => parseInput(quantity, parseWholeNumber(typed));

export const parseLineName = (typed) => parseInput(text("The name"), typed);

export const changeLine = (cart, lineId, fields) => ({
  ...cart,
  lines: cart.lines.map((line) => (line.id === lineId ? { ...line, ...fields } : line)),
});

/** The client had another service than the one booked. The line still settles its appointment. */
export const swapService = (cart, lineId, refId) =>
  changeLine(cart, lineId, { refId, unitCents: undefined, clientPackageId: null });

/** A package takes its sessions with it, and the last line takes the discount, coupon and tip. */
export function removeLine(cart, lineId) {
  const itsPackage = clientPackageIdOf({ id: lineId });
  const lines = cart.lines
    .filter(({ id }) => id !== lineId)
    .map((line) => (line.clientPackageId === itsPackage ? { ...line, clientPackageId: null } : line));
  return lines.length ? { ...cart, lines } : emptyCart(cart);
}

export const setQuantity = (cart, lineId, qty) =>
  qty === 0 ? removeLine(cart, lineId) : changeLine(cart, lineId, { qty: parseInput(quantity, qty) });

/** Adds one of an item. A product or package that is already there goes up by one. */
export function addLine(cart, line) {
  const stacks = line.kind === "product" || line.kind === "package";
  const same = stacks && cart.lines.find(({ refId }) => refId === line.refId);
  if (same) return setQuantity(cart, same.id, same.qty + 1);
  if (line.topUp && cart.lines.some(({ refId }) => refId === line.refId)) {
    throw invalid("That gift card is in the cart already. Change its amount there.");
  }
  if (cart.lines.length >= limits.linesPerSale) throw invalid(`A sale can have at most ${limits.linesPerSale} lines.`);
  return { ...cart, lines: [...cart.lines, { ...line, qty: 1 }] };
}

/** The first appointment also says who is paying, unless a client has been chosen. */
export function addAppointment(cart, lineId, { id, serviceId, clientId }) {
  const line = { id: lineId, kind: "service", refId: serviceId, appointmentId: id };
  return { ...addLine(cart, line), clientId: cart.clientId ?? clientId };
}

/** Sessions of the earlier client's packages go back, except on that client's own appointments. */
export const chooseClient = (cart, clientId) => ({
  ...cart,
  clientId,
  lines: cart.lines.map((line) => (line.appointmentId ? line : { ...line, clientPackageId: null })),
});
