import { rangeOf } from "../../time/ranges.js";
import { isOpen } from "../heldTime.js";
import { startingAt } from "../placements.js";
import { addDays, daysBetween } from "../../time/dates.js";
import { addMinutes, MINUTES_PER_DAY, toIso } from "../../time/units.js";
import { dateOf, instantAt, minutesOf } from "../../time/zone.js";
import { gridOf, overlap } from "./onGrid.js";

// What a place on the grid means. Minutes here are on the wall clock.

const SLOT = 15;
const SNAP = 5;
const EDGE = 12;
const LEAD_IN = 20;
export const USUAL_OPENING = 9 * 60;
const USUAL_DAY = { from: USUAL_OPENING, to: 17 * 60 };

export const within = (value, min, max) => Math.min(Math.max(value, min), max);
const snapped = (minutes) => Math.round(minutes / SNAP) * SNAP;

export function slotAround(minute) {
  const from = within(Math.floor(minute / SLOT) * SLOT, 0, MINUTES_PER_DAY - SLOT);
  return { from, to: from + SLOT };
}

export const startOfSlot = ({ date, timeZone }, { from }) => toIso(instantAt(date, from, timeZone));

const workingTime = (columns) => columns.flatMap(({ working }) => working.map(([from, to]) => ({ from, to })));
const liveCards = (columns) =>
  columns.flatMap(({ cards }) => cards.filter(({ entry }) => entry.status !== "cancelled"));
const earliest = (stretches) => stretches.reduce((least, { from }) => Math.min(least, from), Infinity);
const latest = (stretches) => stretches.reduce((most, { to }) => Math.max(most, to), 0);
const leadingInTo = (minute) => Math.max(0, minute - LEAD_IN);

/** The whole hours that hold all of some `{ from, to }`. */
export function hoursCovering(stretches) {
  if (!stretches.length) return USUAL_DAY;
  return { from: Math.floor(earliest(stretches) / 60) * 60, to: Math.ceil(latest(stretches) / 60) * 60 };
}

/** The hours in which someone works or is booked, and one more on each side. */
export function hoursInUse(columns) {
  const { from, to } = hoursCovering([...workingTime(columns), ...liveCards(columns)]);
  return { from: Math.max(0, from - 60), to: Math.min(MINUTES_PER_DAY, to + 60) };
}

/** Where reading begins: a little before now during today's work, or else at the first appointment, or at opening. */
export function firstMinuteToShow(columns, now) {
  const cards = liveCards(columns);
  const day = [...workingTime(columns), ...cards];
  if (!day.length) return leadingInTo(USUAL_OPENING);
  const [{ timeZone }] = columns;
  const clock = minutesOf(now, timeZone);
  const isToday = columns.every(({ date }) => date === dateOf(now, timeZone));
  if (isToday && earliest(day) <= clock && clock < latest(day)) return leadingInTo(Math.max(earliest(day), clock - 60));
  return leadingInTo(earliest(cards.length ? cards : day));
}

/** The appointments "earlier" than what is `inView`, or "later" when it shows none, and the `minute` to read them from. */
export function beyondView(columns, inView) {
  const cards = liveCards(columns);
  const seen = new Set(cards.filter((card) => overlap(card, inView)).map(({ entry }) => entry.id));
  const unseen = cards.filter(({ entry, isFinish }) => !isFinish && !seen.has(entry.id));
  const later = seen.size ? [] : unseen.filter(({ from }) => from >= inView.to);
  const found = later.length ? later : unseen.filter(({ to }) => to <= inView.from);
  if (!found.length) return null;
  return { side: later.length ? "later" : "earlier", count: found.length, minute: leadingInTo(earliest(found)) };
}

/** Where unsaved placements lie, as `{ columnIndex, from, to }`. One with no end yet takes a slot. */
export const placesOnGrid = (columns, placements) =>
  columns.flatMap(({ staffId, resourceId, date, timeZone }, columnIndex) =>
    placements
      .filter((placement) => (staffId ? placement.staffId === staffId : placement.resourceId === resourceId))
      .map(({ start, end = addMinutes(start, SLOT) }) => gridOf(date, timeZone)(rangeOf({ start, end })))
      .filter(Boolean)
      .map((place) => ({ ...place, columnIndex })),
  );

/**
 * Where to scroll so that a `minute`, or else the day's start, is seen. What is `inView` stays if it shows that
 * minute already, and the view is never filled with the night.
 */
export function scrolledToShow(columns, { minute, inView, now }) {
  if (minute >= inView.from && minute + LEAD_IN <= inView.to) return inView.from;
  const wanted = minute >= 0 ? leadingInTo(minute - 60) : firstMinuteToShow(columns, now);
  const hours = hoursInUse(columns);
  if (minute >= hours.to - 60) return wanted;
  return Math.min(wanted, Math.max(hours.from, hours.to - (inView.to - inView.from)));
}

/** What a long press takes hold of, if anything: a card to move, or its lower edge to resize. */
export function grabAt(column, across, minute) {
  const card = column.cards.find(
    ({ from, to, left, width }) => from <= minute && minute < to && left <= across && across <= left + width,
  );
  if (!card || !isOpen(card.entry)) return null;
  const resizing = card.resizable && minute >= card.to - Math.min(EDGE, (card.to - card.from) / 3);
  return { entry: card.entry, date: column.date, minute, resizing };
}

function resized(entry, by) {
  const end = addMinutes(entry.end, by);
  const shortest = addMinutes(entry.start, SNAP);
  return { ...entry, end: end > shortest ? end : shortest };
}

function moved(entry, days, by, timeZone) {
  const clock = minutesOf(entry.start, timeZone);
  const minute = within(snapped(by) ? snapped(clock + by) : clock, 0, MINUTES_PER_DAY - SNAP);
  return startingAt(entry, instantAt(addDays(dateOf(entry.start, timeZone), days), minute, timeZone));
}

/** Where a grab lands with the finger at `minute` of `column`: its place there, and the data of `appointment.move`. */
export function dropTarget({ entry, resizing, ...grabbed }, column, minute) {
  const { staffId = entry.staffId, date, timeZone } = column;
  const by = minute - grabbed.minute;
  const { start, end } = resizing
    ? resized(entry, snapped(by))
    : moved(entry, daysBetween(grabbed.date, date), by, timeZone);
  return {
    ...(gridOf(date, timeZone)(rangeOf({ start, end })) ?? { from: 0, to: SNAP }),
    move: { id: entry.id, staffId, start, end },
    changed: start !== entry.start || end !== entry.end || staffId !== entry.staffId,
  };
}
