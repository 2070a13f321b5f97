import { clash } from "../core/refusal.js";
import { toMs } from "../time/units.js";
import { isOpen } from "./heldTime.js";
import { priceOf } from "./prices.js";
import { putVisit } from "./visits.js";

export const STATUS_WORDS = {
  requested: "requested",
  confirmed: "confirmed",
  completed: "completed",
  cancelled: "cancelled",
  no_show: "a no-show",
};

const NEXT = { requested: ["confirmed", "cancelled"], confirmed: ["completed", "no_show", "cancelled"] };

export const canBecome = (appointment, status) => NEXT[appointment.status]?.includes(status) ?? false;

export const hasBegun = ({ start }, now) => toMs(start) <= toMs(now);

export function checkStatusMove(appointment, status, now) {
  if (!canBecome(appointment, status)) {
    const message = `This appointment is ${STATUS_WORDS[appointment.status]}, so it cannot become ${STATUS_WORDS[status]}.`;
    throw clash("wrong_status", message, { field: "status" });
  }
  if (status === "no_show" && !hasBegun(appointment, now)) {
    throw clash("too_early", "This appointment has not begun, so it cannot be a no-show yet.", { field: "status" });
  }
}

/** A cancelled, missed or completed appointment can return to confirmed, unless it stands paid. */
export const canReinstate = (appointment) => !isOpen(appointment) && !appointment.saleId;

/** Marks an appointment completed, and counts the visit. */
export const completeAppointment = (ctx, appointment) =>
  putVisit(ctx, { ...appointment, completedAt: ctx.at, status: "completed" });

/** Ties an appointment to the sale that paid for it, which settles its price and completes it if it is open. */
export function* markPaid(ctx, appointment, saleId) {
  // The owner may have changed the price in the cart.
  const charged = (yield* ctx.find("saleLines", "appointmentId", appointment.id)).find(
    (line) => line.saleId === saleId && line.refId === appointment.serviceId && !line.clientPackageId,
  );
  const priceCents = charged?.unitCents ?? (yield* priceOf(ctx, appointment));
  const paid = ctx.put("appointments", { ...appointment, saleId, priceCents });
  if (isOpen(paid)) yield* completeAppointment(ctx, paid);
}
