import { wantsKind } from "../notifications/queries.js";

/** What the booking alert shows a member: the first of these appointments that still awaits an answer, or null. */
export function* firstArrivedRequest(db, appointmentIds, memberId) {
  if (!appointmentIds.length || !wantsKind(yield* db.get("staff", memberId), "new_booking")) return null;
  for (const id of appointmentIds) {
    const appointment = yield* db.get("appointments", id);
    if (appointment?.status !== "requested") continue;
    return {
      ...appointment,
      clientName: (yield* db.get("clients", appointment.clientId))?.name,
      serviceName: (yield* db.get("services", appointment.serviceId))?.name,
      staffName: (yield* db.get("staff", appointment.staffId))?.name,
    };
  }
  return null;
}
