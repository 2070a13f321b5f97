import { isOpen } from "../heldTime.js";
import { startingAt } from "../placements.js";
import { rangeOf } from "../ranges.js";
import { addDays, daysBetween } from "../../time/dates.js";
import { addMinutes, MINUTES_PER_DAY, toIso } from "../../time/units.js";
import { dateOf, instantAt, minutesOf } from "../../time/zone.js";
import { gridOf } from "./onGrid.js";

// What a place on the grid means. Minutes here are on the wall clock.

const SLOT = 15;
const SNAP = 5;
const EDGE = 12;
const LEAD_IN = 20;
export const USUAL_OPENING = 9 * 60;

export const within = (value, min, max) => Math.min(Math.max(value, min), max);
const snapped = (minutes) => Math.round(minutes / SNAP) * SNAP;

export function slotAround(minute) {
  const from = within(Math.floor(minute / SLOT) * SLOT, 0, MINUTES_PER_DAY - SLOT);
  return { from, to: from + SLOT };
}

export const startOfSlot = ({ date, timeZone }, { from }) => toIso(instantAt(date, from, timeZone));

/** Where reading begins: a little before now during today's work, or else before the first thing of the day. */
export function firstMinuteToShow(columns, now) {
  const stretches = columns.flatMap(({ working, cards }) => [...working, ...cards.map(({ from, to }) => [from, to])]);
  if (!stretches.length) return USUAL_OPENING - LEAD_IN;
  const [first, last] = [Math.min(...stretches.flat()), Math.max(...stretches.flat())];
  const [{ timeZone }] = columns;
  const clock = minutesOf(now, timeZone);
  const atWork = clock < last && columns.every(({ date }) => date === dateOf(now, timeZone));
  return Math.max(0, (atWork ? Math.max(first, clock - 60) : first) - LEAD_IN);
}

/** Where reading begins so that `minute` is seen. What is `inView` stays, if it shows that minute already. */
export const scrolledToShow = (minute, inView) =>
  minute >= inView.from && minute + LEAD_IN <= inView.to ? inView.from : Math.max(0, minute - 60 - LEAD_IN);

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
export function dropTarget({ entry, resizing, ...grabbed }, { member, date, timeZone }, minute) {
  const by = minute - grabbed.minute;
  const { start, end } = resizing
    ? resized(entry, snapped(by))
    : moved(entry, daysBetween(grabbed.date, date), by, timeZone);
  return {
    ...(gridOf(date, timeZone)(rangeOf({ start, end })) ?? { from: 0, to: SNAP }),
    move: { id: entry.id, staffId: member.id, start, end },
    changed: start !== entry.start || end !== entry.end || member.id !== entry.staffId,
  };
}
