import { clash, forbidden, invalid } from "../../core/refusal.js";
import { sum } from "../../money/arithmetic.js";
import { formatMoney } from "../../money/currency.js";
import { mayManage } from "../../schedule/scheduleAccess.js";
import { creditFreeFor, heldFor, holdCredit, moveCredit } from "./credit.js";
import { listedPrice } from "./listedPrice.js";
import { lineValue, saleTotals } from "./totals.js";

export const isDeposit = ({ kind }) => kind === "deposit";

/** The most that can still be paid ahead for an appointment: its price with tax, less any deposit. */
export function* depositRoom(db, appointment) {
  const { taxRatePct, pricesIncludeTax } = yield* db.business();
  const service = yield* db.need("services", appointment.serviceId);
  const unitCents = yield* listedPrice(db, { kind: "service" }, service, appointment, appointment);
  const line = { kind: "service", qty: 1, unitCents, taxable: service.taxable, taxRatePct: service.taxRatePct };
  const { totalCents } = saleTotals({ taxRatePct, pricesIncludeTax, lines: [line] });
  return Math.max(0, totalCents - (appointment.depositCents ?? 0));
}

/** The appointment that a deposit line is for, or null when it is for the client. */
export function* appointmentOfDeposit(ctx, scrutiny, { refId }) {
  return (yield* ctx.get("clients", refId)) ? null : yield* scrutiny.lookUp("appointments", refId);
}

/** A deposit becomes the credit of the sale's client, so it must be for that client. */
export function* checkDepositHolder(ctx, scrutiny, { clientId }, line) {
  const appointment = yield* appointmentOfDeposit(ctx, scrutiny, line);
  if (appointment && !mayManage(ctx, appointment.staffId)) {
    scrutiny.object(
      forbidden("Only the owner and the front desk can take a deposit for a colleague's appointment."),
      "Its deposit is for a colleague's appointment.",
    );
  }
  const holderId = appointment ? appointment.clientId : (yield* ctx.get("clients", line.refId))?.id;
  if (!clientId) {
    scrutiny.object(invalid("Choose the client who is paying the deposit.", "clientId"), "Its deposit has no client.");
  } else if (holderId && holderId !== clientId) {
    scrutiny.object(invalid("The deposit is for another client than this sale's.", "clientId"));
  }
}

export function* checkDepositFits(ctx, scrutiny, appointment, lines) {
  const room = yield* depositRoom(ctx, appointment);
  if (sum(lines, (line) => (isDeposit(line) && line.refId === appointment.id ? lineValue(line) : 0)) <= room) return;
  const most = formatMoney(room, (yield* ctx.business()).currency);
  scrutiny.object(
    room
      ? invalid(`The deposit can be at most ${most}, which is all that is left to pay.`, "lines")
      : clash("already_paid", "The appointment has already been paid for in advance."),
    "Its deposit is more than the appointment's price. The rest stays as credit.",
  );
}

/** Holds `cents` of the client's credit for an appointment of theirs that is still to be paid for. */
function* holdDeposit(ctx, sale, appointment, cents) {
  if (!sale.clientId || appointment?.clientId !== sale.clientId || appointment.saleId) return;
  const held = (appointment.depositCents ?? 0) + cents;
  yield* holdCredit(ctx, sale.clientId, appointment.id, held, (saleIds) => [...saleIds, sale.id]);
}

/** Turns a paid deposit line into credit, held for its appointment. */
export function* takeDeposit(ctx, sale, line) {
  const { leftCents } = yield* moveCredit(ctx, sale.clientId, lineValue(line));
  const appointment = yield* ctx.get("appointments", line.refId);
  yield* holdDeposit(ctx, sale, appointment, Math.min(leftCents, lineValue(line)));
  return { ...line, leftCents, bookedFor: appointment?.start ?? null };
}

/** Holds what is left of a deposit that was paid before its appointment arrived. */
export function* joinDeposit(ctx, sale, line) {
  if (line.bookedFor) return;
  const appointment = yield* ctx.need("appointments", line.refId);
  const free = creditFreeFor(yield* ctx.get("clients", sale.clientId), []);
  const cents = Math.min(free, (line.qty - line.refundedQty) * line.unitCents);
  if (cents) yield* holdDeposit(ctx, sale, appointment, cents);
  ctx.put("saleLines", { ...line, bookedFor: appointment.start });
}

/** Takes `cents` of a refunded deposit line out of the client's credit. */
export function* returnDeposit(ctx, sale, line, cents) {
  yield* moveCredit(ctx, sale.clientId, -cents);
  const held = heldFor(yield* ctx.get("clients", sale.clientId), [line.refId]);
  const stillPaying = (saleIds) => saleIds.filter((id) => id !== sale.id || line.refundedQty < line.qty);
  if (held) yield* holdCredit(ctx, sale.clientId, line.refId, Math.max(0, held - cents), stillPaying);
}
