import { policyOf } from "../business/policy.js";
import { clash, notFound } from "../core/refusal.js";
import { countOf } from "../core/words.js";
import { byStart, isExpected, isOpen } from "../schedule/heldTime.js";
import { HOUR, toMs } from "../time/units.js";

// What a client can do with their own appointments, through their link.

export function* appointmentsAhead(db, clientId, now) {
  const appointments = yield* db.find("appointments", "clientId", clientId);
  return appointments
    .filter((appointment) => isExpected(appointment, now) && toMs(appointment.end) > now)
    .sort(byStart);
}

export function* ownAppointment(db, clientId, appointmentId) {
  const appointment = (yield* db.find("appointments", "clientId", clientId)).find(({ id }) => id === appointmentId);
  if (!appointment) throw notFound("That appointment could not be found.");
  return appointment;
}

export function describeCutOff(business) {
  const hours = policyOf(business).cancelNoticeHours;
  return hours ? `You can move or cancel online until ${countOf(hours, "hour")} before the start.` : null;
}

/** Why a client can no longer cancel or move an appointment themselves, or null while they can. */
export function whyFixed(appointment, business, now) {
  const left = toMs(appointment.start) - toMs(now);
  if (appointment.status === "cancelled") return "This appointment is cancelled.";
  if (left <= 0) return "This appointment has already begun, so it can no longer be changed here.";
  const ask = `To change it now, please message ${business.name}.`;
  if (!isOpen(appointment)) return `This appointment has been settled. ${ask}`;
  return left < policyOf(business).cancelNoticeHours * HOUR ? `${describeCutOff(business)} ${ask}` : null;
}

export function* cancelOwnAppointment(ctx, clientId, appointmentId) {
  const appointment = yield* ownAppointment(ctx, clientId, appointmentId);
  if (appointment.status === "cancelled") return;
  const reason = whyFixed(appointment, yield* ctx.business(), ctx.now);
  if (reason) throw clash("too_late", reason);
  ctx.put("appointments", { ...appointment, status: "cancelled", cancelReason: "Cancelled by the client" });
}
