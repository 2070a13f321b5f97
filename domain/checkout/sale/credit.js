import { sum } from "../../money/arithmetic.js";
import { moveBalance } from "./balances.js";

/*
 * A client's `creditCents` is all that they have paid ahead. Their `deposits` say how much of it is held
 * for each appointment, by id, and that appointment repeats its own as `depositCents`. A member who cannot
 * see a colleague's appointment still knows to leave its deposit alone.
 */

export const creditOf = (client) => client?.creditCents ?? 0;

/** Each deposit that is held, as `[appointmentId, cents]`. */
const depositsOf = (client) => Object.entries(client?.deposits ?? {});

export const heldFor = (client, appointmentIds) =>
  sum(depositsOf(client), ([id, cents]) => (appointmentIds.includes(id) ? cents : 0));

/** The credit that is not held for any appointment but these. */
export function creditFreeFor(client, appointmentIds) {
  const forOthers = sum(depositsOf(client), ([, cents]) => cents) - heldFor(client, appointmentIds);
  return Math.max(0, creditOf(client) - forOthers);
}

/** A client's credit in its parts: `freeCents`, and each deposit with its appointment where the reader sees that. */
export function* creditStatement(db, clientId) {
  const client = yield* db.get("clients", clientId);
  const deposits = [];
  for (const [id, cents] of depositsOf(client))
    deposits.push({ id, cents, appointment: yield* db.get("appointments", id) });
  return { freeCents: creditFreeFor(client, []), deposits };
}

/** Adds `by` to a client's credit, and gives what `moveBalance` does. */
export function* moveCredit(ctx, clientId, by) {
  const client = yield* ctx.get("clients", clientId);
  if (!client) return { leftCents: 0, overspentCents: Math.max(0, -by) };
  const moved = yield* moveBalance(ctx, clientId, creditOf(client), by);
  ctx.put("clients", { ...client, creditCents: moved.leftCents });
  return moved;
}

/** Sets how much of a client's credit is held for an appointment. `editSaleIds` keeps the list of sales that paid it. */
export function* holdCredit(ctx, clientId, appointmentId, cents, editSaleIds = (saleIds) => saleIds) {
  const client = yield* ctx.get("clients", clientId);
  const others = depositsOf(client).filter(([id]) => id !== appointmentId);
  const deposits = Object.fromEntries(cents ? [...others, [appointmentId, cents]] : others);
  if (client) ctx.put("clients", { ...client, deposits });

  const appointment = yield* ctx.get("appointments", appointmentId);
  if (!appointment) return;
  const depositSaleIds = cents ? editSaleIds(appointment.depositSaleIds ?? []) : [];
  ctx.put("appointments", { ...appointment, depositCents: cents, depositSaleIds });
}

/** Lets go of the deposits for these appointments. What is left of them stays as credit. */
export function* releaseDeposits(ctx, clientId, appointmentIds) {
  for (const [id] of depositsOf(yield* ctx.get("clients", clientId))) {
    if (appointmentIds.includes(id)) yield* holdCredit(ctx, clientId, id, 0);
  }
}

/** Once credit has been spent on something else, no appointment goes on showing it. The latest deposit goes first. */
export function* trimDeposits(ctx, clientId) {
  const client = yield* ctx.get("clients", clientId);
  let left = creditOf(client);
  for (const [id, cents] of depositsOf(client)) {
    if (cents > left) yield* holdCredit(ctx, clientId, id, left);
    left = Math.max(0, left - cents);
  }
}

/** Hands one client's credit and deposits to another. */
export function* mergeCredit(ctx, fromId, intoId) {
  const from = yield* ctx.need("clients", fromId);
  const { overspentCents } = yield* moveCredit(ctx, fromId, -creditOf(from));
  yield* moveCredit(ctx, intoId, creditOf(from) - overspentCents);
  for (const [id, cents] of depositsOf(from)) yield* holdCredit(ctx, intoId, id, cents);
  ctx.put("clients", { ...from, creditCents: 0, deposits: {} });
}
