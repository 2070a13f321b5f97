import { countOf } from "../../domain/core/words.js";
import { byStart } from "../../domain/schedule/heldTime.js";
import { formatDayAndTime } from "../../domain/time/format.js";

const LINES_LISTED = 6;

const HEADLINES = {
  requested: (name) => `${name} has your request, and will confirm it`,
  confirmed: (name) => `Your appointment at ${name} is confirmed`,
  moved: (name) => `Your appointment at ${name} has moved`,
  cancelled: (name) => `Your appointment at ${name} is cancelled`,
  reminder: (name) => `Reminder: your appointment at ${name}`,
};

/** "Cut with Ana, Tue 12 January, 1:00 pm" */
export function* describeAppointment(db, { serviceId, staffId, start }) {
  const [service, member] = [yield* db.need("services", serviceId), yield* db.need("staff", staffId)];
  return `${service.name} with ${member.name}, ${formatDayAndTime(start, yield* db.business())}`;
}

/** One notice about one client's appointments, as `{ subject, lines, invitation }`. The merchant's reasons stay private. */
export function* appointmentNotice(db, event, appointments) {
  const business = yield* db.business();
  const listed = [...appointments].sort(byStart).slice(0, LINES_LISTED);
  const lines = [];
  for (const appointment of listed) {
    const waiting = event !== "requested" && appointment.status === "requested" ? " (not yet confirmed)" : "";
    lines.push((yield* describeAppointment(db, appointment)) + waiting);
  }
  if (appointments.length > listed.length) {
    lines.push(`and ${countOf(appointments.length - listed.length, "later appointment")}`);
  }
  if (business.address && event !== "cancelled") lines.push(business.address);
  const invitation = event === "cancelled" ? "Book again" : "See, cancel or reply";
  return { subject: HEADLINES[event](business.name), lines, invitation };
}
