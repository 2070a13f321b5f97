import ICAL from "ical.js";

import { limits } from "../../../domain/core/limits.js";
import { DAY, toIso } from "../../../domain/time/units.js";
import { instantAt, isTimeZone } from "../../../domain/time/zone.js";
import { tooManyRows } from "./faults.js";

const HEADERS = ["Start", "End", "Summary", "Notes", "Status"];
const TIMES = ["dtstart", "dtend", "recurrence-id", "exdate", "rdate"];

const msOf = (time) => time.toUnixTime() * 1000;

/** The library knows only the zones that a file spells out, and many files just name theirs. */
class NamedZone extends ICAL.Timezone {
  utcOffset({ year, month, day, hour, minute }) {
    const wall = Date.UTC(year, month - 1, day, hour, minute);
    return (wall - instantAt(toIso(wall).slice(0, 10), hour * 60 + minute, this.tzid)) / 1000;
  }
}

/** Gives each of an event's times a zone, the business's where it has none. False if one is unknown. */
function settleZones(component, timeZone) {
  return TIMES.flatMap((name) => component.getAllProperties(name)).every((property) => {
    const tzid = property.getParameter("tzid") ?? timeZone;
    property.setParameter("tzid", tzid);
    if (!ICAL.TimezoneService.has(tzid) && isTimeZone(tzid)) ICAL.TimezoneService.register(new NamedZone({ tzid }));
    return ICAL.TimezoneService.has(tzid);
  });
}

function whySkipped(component, timeZone) {
  if (!component.hasProperty("dtstart")) return "This event has no start.";
  if (!component.getFirstProperty("dtstart").toJSON()[3].match(/T\d/)) return "All-day events are not appointments.";
  return settleZones(component, timeZone) ? null : "This event's time zone is not known.";
}

/** When an event starts, up to a year ahead, less the dates that have an event of their own. */
function* startsOf(event, replaced, now) {
  if (!event.isRecurring()) return yield msOf(event.startDate);
  const horizon = Math.max(now, msOf(event.startDate)) + 365 * DAY;
  // The library leaves out the first date of a series that is only a list of dates.
  if (!event.component.hasProperty("rrule")) event.component.addPropertyWithValue("rdate", event.startDate);
  const starts = event.iterator();
  for (let start = starts.next(); start && msOf(start) <= horizon; start = starts.next()) {
    if (!replaced.has(`${event.uid} ${msOf(start)}`)) yield msOf(start);
  }
}

/** A calendar as a sheet. Each date of a repeating event has that event's place in the file as its row. */
export function readCalendar(text, { business, now }) {
  const lines = text
    .trim()
    .replace(/\r*\n[ \t]|\r[ \t]/g, "")
    .split(/[\r\n]+/);
  const parsed = ICAL.parse(lines.map((line) => line.trimEnd()).join("\r\n"));
  const parts = (typeof parsed[0] === "string" ? [parsed] : parsed).flatMap(([, , components]) => components);
  const named = (wanted) => parts.filter(([name]) => name === wanted).map((part) => new ICAL.Component(part));
  // The library keeps zones for the whole process, and an earlier file's must not be taken for this one's.
  ICAL.TimezoneService.reset();
  for (const zone of named("vtimezone")) {
    if (!isTimeZone(zone.getFirstPropertyValue("tzid"))) ICAL.TimezoneService.register(zone);
  }
  const events = named("vevent").map((component, at) => ({
    row: at + 1,
    skip: whySkipped(component, business.timeZone),
    event: new ICAL.Event(component),
  }));
  const replaced = new Set(
    events.flatMap(({ skip, event }) =>
      !skip && event.recurrenceId ? `${event.uid} ${msOf(event.recurrenceId)}` : [],
    ),
  );

  const rows = [{ row: 0, cells: HEADERS }];
  for (const { row, skip, event } of events) {
    if (skip) {
      rows.push({ row, skip, cells: [] });
      continue;
    }
    const length = msOf(event.endDate) - msOf(event.startDate);
    const words = [event.summary, event.description, event.component.getFirstPropertyValue("status")].map(
      (cell) => cell ?? "",
    );
    for (const start of startsOf(event, replaced, now)) {
      if (rows.length > limits.importRows) throw tooManyRows();
      rows.push({ row, cells: [toIso(start), length ? toIso(start + length) : "", ...words] });
    }
  }
  return [{ isExact: true, rows }];
}
