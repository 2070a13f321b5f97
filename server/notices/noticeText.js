import { countOf } from "../../domain/core/words.js";
import { byStart } from "../../domain/schedule/heldTime.js";
import { differences } from "../../domain/schedule/moves.js";
import { formatDayAndTime, formatTime } from "../../domain/time/format.js";
import { calendarPageOf } from "../pages/calendarFile.js";

const LINES_LISTED = 6;

const HEADLINES = {
  requested: (name) => `${name} has your request, and will confirm it`,
  confirmed: (name) => `Your appointment at ${name} is confirmed`,
  accepted: (name) => `${name} has accepted your request, and your appointment is confirmed`,
  declined: (name) => `${name} has declined your request`,
  lapsed: (name) => `Your request to ${name} was not answered in time, and has lapsed`,
  reinstated: (name) => `Your appointment at ${name} is back on, and is confirmed`,
  resized: (name) => `Your appointment at ${name} has changed in length`,
  reassigned: (name, memberName) => `Your appointment at ${name} is now with ${memberName}`,
  changed: (name) => `Your appointment at ${name} has changed`,
  moved: (name) => `Your appointment at ${name} has moved`,
  cancelled: (name) => `Your appointment at ${name} is cancelled`,
  reminder: (name) => `Reminder: your appointment at ${name}`,
};

/** "Cut with Ana, Tue 12 January, 1:00 pm" */
export function* describeAppointment(db, { serviceId, staffId, start }) {
  const [service, member] = [yield* db.need("services", serviceId), yield* db.need("staff", staffId)];
  return `${service.name} with ${member.name}, ${formatDayAndTime(start, yield* db.business())}`;
}

/** What is different: ", until 2:30 pm (was with Ana, until 2:00 pm)" */
function* describeChange(db, { before, after }, business) {
  if (!before) return "";
  const { start, length, staffId } = differences(before, after);
  const was = [
    before.serviceId !== after.serviceId && (yield* db.need("services", before.serviceId)).name,
    staffId && `with ${(yield* db.need("staff", before.staffId)).name}`,
    start && formatDayAndTime(before.start, business),
    length && `until ${formatTime(before.end, business)}`,
  ].filter(Boolean);
  return was.length ? `${length ? `, until ${formatTime(after.end, business)}` : ""} (was ${was.join(", ")})` : "";
}

/** One notice about one client's appointments, as `{ subject, lines, invitation, calendar }`. The merchant's reasons stay private. */
export function* appointmentNotice(db, event, writes) {
  const business = yield* db.business();
  const listed = [...writes].sort((a, b) => byStart(a.after, b.after)).slice(0, LINES_LISTED);
  const isOff = ["cancelled", "declined", "lapsed"].includes(event);
  const lines = [];
  for (const write of listed) {
    const waiting = event !== "requested" && !isOff && write.after.status === "requested" ? " (not yet confirmed)" : "";
    const change = isOff ? "" : yield* describeChange(db, write, business);
    lines.push((yield* describeAppointment(db, write.after)) + change + waiting);
  }
  if (writes.length > listed.length) lines.push(`and ${countOf(writes.length - listed.length, "later appointment")}`);
  if (business.address && !isOff) lines.push(business.address);
  const member = yield* db.need("staff", listed[0].after.staffId);
  const invitation = isOff ? "Book again" : "Move, cancel or reply";
  const calendar = !isOff && calendarPageOf(listed.map(({ after }) => after));
  return { subject: HEADLINES[event](business.name, member.name), lines, invitation, calendar };
}
