import { wantsKind } from "../notifications/queries.js";

/** Whether a write to an appointment is a client's new booking. */
export const arrivesFromOutside = ({ before, after }) =>
  !before && (after.status === "requested" || after.autoAccepted);

/** What the booking alert shows a member: the last of these appointments to stand as it arrived, and the `count` that do. */
export function* newestArrivedRequest(db, appointmentIds, memberId) {
  if (!appointmentIds.length || !wantsKind(yield* db.get("staff", memberId), "new_booking")) return null;
  const waiting = [];
  for (const id of appointmentIds) {
    const appointment = yield* db.get("appointments", id);
    if (appointment?.status === (appointment?.autoAccepted ? "confirmed" : "requested")) waiting.push(appointment);
  }
  const newest = waiting.at(-1);
  if (!newest) return null;
  return {
    ...newest,
    count: waiting.length,
    clientName: (yield* db.get("clients", newest.clientId))?.name,
    serviceName: (yield* db.get("services", newest.serviceId))?.name,
    staffName: (yield* db.get("staff", newest.staffId))?.name,
  };
}
