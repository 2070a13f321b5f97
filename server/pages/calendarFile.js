import ical from "ical-generator";

import { inScope } from "../../domain/schedule/scopes.js";
import { toMs } from "../../domain/time/units.js";

const STATUSES = { requested: "TENTATIVE", cancelled: "CANCELLED" };

/** Where, under a client's link, the file for these appointments is. They are one visit or series, in order. */
export function calendarPageOf([first, ...later]) {
  const isSeries = later.some(({ occurrence }) => occurrence !== first.occurrence);
  return `/book/calendar/${first.id}.ics${isSeries ? "?series=1" : ""}`;
}

/** An appointment and the rest of its `scope` as an .ics file. Each keeps its UID, so a later copy replaces the first. */
export function* calendarOf(db, appointment, scope) {
  const business = yield* db.business();
  const calendar = ical({ prodId: "//Chairside//Booking//EN", method: "PUBLISH" });
  for (const part of yield* inScope(db, appointment, { scope })) {
    const [service, member] = [yield* db.need("services", part.serviceId), yield* db.need("staff", part.staffId)];
    calendar.createEvent({
      id: part.id,
      sequence: Math.floor((toMs(part.updatedAt) - toMs(part.createdAt)) / 1000),
      stamp: part.updatedAt,
      start: part.start,
      end: part.end,
      summary: `${service.name} at ${business.name}`,
      description: `With ${member.name}`,
      location: business.address || null,
      status: STATUSES[part.status] ?? "CONFIRMED",
    });
  }
  return String(calendar);
}

export const sendCalendar = (reply, calendar) =>
  reply
    .type("text/calendar; charset=utf-8")
    .header("content-disposition", 'attachment; filename="appointment.ics"')
    .header("cache-control", "no-store")
    .send(calendar);
