import { clash, notFound } from "../core/refusal.js";
import { byStart, isExpected, isOpen } from "../schedule/heldTime.js";
import { toMs } from "../time/units.js";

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

export const clientMayCancel = (appointment, now) => isOpen(appointment) && toMs(appointment.start) > now;

export function* cancelOwnAppointment(ctx, clientId, appointmentId) {
  const appointment = yield* ownAppointment(ctx, clientId, appointmentId);
  if (appointment.status === "cancelled") return;
  if (!clientMayCancel(appointment, toMs(ctx.now))) {
    throw clash("too_late", "This appointment has already begun, so it can no longer be cancelled here.");
  }
  ctx.put("appointments", { ...appointment, status: "cancelled", cancelReason: "Cancelled by the client" });
}
