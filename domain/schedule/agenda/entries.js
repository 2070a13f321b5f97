import { activeStaff } from "../../business/queries.js";
import { may } from "../../core/capabilities.js";
import { storedBlocks } from "../../deviceCalendar/busyTimes.js";
import { kinds } from "../../core/kinds.js";
import { rangeOf, sharedTime } from "../../time/ranges.js";
import { appointmentsUnder, isDoubleBooked } from "../conflicts.js";
import { byStart, END_OF_TIME, isOpen } from "../heldTime.js";
import { priceOf } from "../prices.js";
import { canReinstate } from "../status.js";
import { blocksDuring, expectedAppointments, whyStranded } from "../stranded.js";
import { formatTimeRange } from "../../time/format.js";
import { toMs } from "../../time/units.js";
import { rangeOfDates } from "../../time/zone.js";

// An entry is an appointment with the words that the schedule shows for it.

export const SOURCE_NAMES = {
  manual: "Booked directly",
  marketplace: "Marketplace",
  search: "Web search",
  social: "Social media",
  web: "Website",
};

export const BLOCK_NAMES = { timeOff: "Time off", calendarBlocks: "Busy", resourceHolds: "In use" };

/** The members whose schedules this member may see. */
export function* visibleTeam(db, staffId) {
  const team = yield* activeStaff(db);
  return may(yield* db.get("staff", staffId), "allSchedules") ? team : team.filter(({ id }) => id === staffId);
}

function namesOf(appointment, client) {
  if (!client) {
    const name = appointment.clientId ? "Deleted client" : "Walk-in";
    return { clientName: name, shortName: name, firstName: name };
  }
  const [firstName, ...others] = client.name.split(/\s+/);
  const shortName = others.length ? `${firstName} ${[...others.at(-1)][0]}.` : firstName;
  return { clientName: client.name, shortName, firstName };
}

function remarkOn({ saleId, refundedSaleId, status, source, repeatWeeks }, { blocked, doubleBooked }) {
  if (blocked) return "To be moved";
  if (saleId) return "Paid";
  if (refundedSaleId) return "Refunded";
  if (status === "completed") return "Unpaid";
  if (status === "requested") return SOURCE_NAMES[source];
  if (status !== "confirmed") return null;
  if (doubleBooked) return "Double-booked";
  return repeatWeeks ? `Every ${repeatWeeks} wk` : null;
}

/** `blocks` are those that may lie over it. One that the owner chose to double-book is not marked again. */
export function* entryOf(db, appointment, business, blocks = []) {
  const client = yield* db.get("clients", appointment.clientId);
  const whyBlocked = yield* whyStranded(db, appointment, blocks);
  const marks = { blocked: whyBlocked !== null, doubleBooked: yield* isDoubleBooked(db, appointment) };
  return {
    ...appointment,
    ...namesOf(appointment, client),
    ...marks,
    serviceName: (yield* db.get("services", appointment.serviceId))?.name ?? "Service",
    staffName: (yield* db.get("staff", appointment.staffId))?.name ?? "A former member",
    roomName: (yield* db.get("resources", appointment.resourceId))?.name,
    times: formatTimeRange(appointment.start, appointment.end, business),
    remark: remarkOn(appointment, marks),
    whyBlocked,
    alert: client?.alert ?? null,
    noShowCount: client?.noShowCount ?? 0,
    isNew: Boolean(client && !client.lastVisitAt && isOpen(appointment)),
  };
}

function* entriesOf(db, appointments) {
  if (!appointments.length) return [];
  const business = yield* db.business();
  const sorted = [...appointments].sort(byStart);
  const blocks = yield* blocksDuring(db, toMs(sorted[0].start), toMs(sorted.at(-1).start) + kinds.appointments.longest);
  const entries = [];
  for (const appointment of sorted) {
    entries.push({
      ...(yield* entryOf(db, appointment, business, blocks)),
      priceCents: yield* priceOf(db, appointment),
    });
  }
  return entries;
}

function paymentOf(appointment) {
  if (appointment.saleId) return "paid";
  if (appointment.refundedSaleId) return "refunded";
  return appointment.status === "completed" ? "unpaid" : null;
}

/** One appointment with the others of its visit, or null. */
export function* entryWithVisit(db, id) {
  const appointment = yield* db.get("appointments", id);
  if (!appointment) return null;
  const [entry] = yield* entriesOf(db, [appointment]);
  const visit = yield* entriesOf(db, yield* db.find("appointments", "visitId", appointment.visitId));
  const withColleagues = [];
  for (const { staffId, start, end } of appointment.colleagueParts ?? []) {
    if (visit.some((part) => part.staffId === staffId)) continue;
    const times = formatTimeRange(start, end, yield* db.business());
    withColleagues.push({ times, staffName: (yield* db.get("staff", staffId))?.name });
  }
  return {
    ...entry,
    withColleagues,
    restOfVisit: visit.filter((other) => other.id !== id),
    canReopen: canReinstate(appointment),
    payment: paymentOf(appointment),
  };
}

export function* pendingEntries(db) {
  return yield* entriesOf(db, yield* db.find("appointments", "pending", "yes"));
}

/** The appointments to come that have lost their member or their room. */
export function* entriesToMove(db, now) {
  const blocks = yield* blocksDuring(db, toMs(now) - kinds.appointments.longest, END_OF_TIME);
  const stranded = [];
  for (const appointment of yield* expectedAppointments(db, now)) {
    if (yield* whyStranded(db, appointment, blocks)) stranded.push(appointment);
  }
  return yield* entriesOf(db, stranded);
}

export function* entriesUnder(db, block) {
  return block.start && block.start < block.end ? yield* entriesOf(db, yield* appointmentsUnder(db, block)) : [];
}

/** A day as a list in time order: its `entries` and its `blocks`, for some members or for everyone. */
export function* dayList(db, date, staffIds) {
  const business = yield* db.business();
  const { timeZone } = business;
  const range = rangeOfDates(date, date, timeZone);
  const shown = (record) =>
    (!staffIds || staffIds.includes(record.staffId)) && sharedTime([rangeOf(record)], [range]) > 0;
  const blocks = [];
  for (const block of (yield* blocksDuring(db, ...range)).filter(shown)) {
    const staffName = (yield* db.get("staff", block.staffId))?.name;
    blocks.push({ ...block, staffName, title: BLOCK_NAMES[block.kind], times: timesWithin(block, range, business) });
  }
  return { entries: yield* entriesOf(db, (yield* db.during("appointments", ...range)).filter(shown)), blocks };
}

/** The part of a block that falls in one day's range, in words. */
export function timesWithin(block, [dayStart, dayEnd], business) {
  const [start, end] = rangeOf(block);
  if (start <= dayStart && end >= dayEnd) return "All day";
  return formatTimeRange(Math.max(start, dayStart), Math.min(end, dayEnd), business);
}

/** How many calendar blocks a member has in a range, and the `entries` that lie under them. */
export function* calendarSummary(db, staffId, range) {
  const blocks = yield* storedBlocks(db, staffId, range);
  const under = new Map();
  for (const block of blocks) {
    for (const appointment of yield* appointmentsUnder(db, block)) under.set(appointment.id, appointment);
  }
  return {
    count: blocks.length,
    entries: (yield* entriesOf(db, [...under.values()])).filter(({ blocked }) => blocked),
  };
}
