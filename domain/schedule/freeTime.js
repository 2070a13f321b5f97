import { addDays, datesFrom, daysBetween } from "../time/dates.js";
import { commonRanges, gapsAround, mergeRanges, rangeOf } from "../time/ranges.js";
import { MINUTE } from "../time/units.js";
import { rangeOfDates } from "../time/zone.js";
import { heldRanges, holdsDuring } from "./heldTime.js";
import { firstFreeRoom, roomHoldsDuring, roomRangeOf } from "./rooms.js";
import { hoursOn, readRoster, workingRanges } from "./workingHours.js";

// The parts that every search for free times is made of. They give the same answer as the conflict check,
// for all the starts of some days at once.

const GRID = 15 * MINUTE;

/** What bears on free times, besides the business and its appointments. */
export const STANDING_KINDS = ["staff", "services", "timeOff", "calendarBlocks", "shifts", "closures", "resources"];

/** What a placement takes, in milliseconds from `origin`: `working` hours, its member's `held` time, a `stay` in one of `rooms`. */
export function needsOf(placement, rooms, origin) {
  const relative = ([from, to]) => [from - origin, to - origin];
  return {
    staffId: placement.staffId,
    serviceId: placement.serviceId,
    working: relative(rangeOf(placement)),
    held: heldRanges(placement).map(relative),
    stay: relative(roomRangeOf(placement)),
    rooms,
  };
}

function addPeriods(diaries, roster, date) {
  // Most members share their hours, and turning those into instants is the slow part.
  const byHours = new Map();
  for (const { member, periods } of diaries) {
    const { ranges } = hoursOn(roster, member, date);
    if (!ranges.length) continue;
    if (!byHours.has(ranges)) byHours.set(ranges, workingRanges(roster, member, date));
    periods.push(...byHours.get(ranges));
  }
}

/**
 * What stands in the way of `needs` that begin between two inclusive dates, which are the instants `from` and `to`.
 * `diaries` has each member's working `periods`, the time that they are `away`, and when they are `busy`.
 */
export function* readObstacles(db, { members, first, last, needs, ignoredIds = [] }) {
  const roster = yield* readRoster(db, first, addDays(last, 1));
  const diaries = new Map(members.map((member) => [member.id, { member, periods: [], away: null, busy: [] }]));
  for (const date of datesFrom(addDays(first, -1), daysBetween(first, last) + 3))
    addPeriods(diaries.values(), roster, date);
  for (const diary of diaries.values()) diary.away = gapsAround(mergeRanges(diary.periods));

  const [from, to] = rangeOfDates(first, last, roster.timeZone);
  const bounds = needs.flatMap(({ stay }) => stay);
  const reach = [from + Math.min(0, ...bounds), to + Math.max(0, ...bounds)];
  for (const hold of yield* holdsDuring(db, ...reach, ignoredIds)) {
    const busy = diaries.get(hold.record.staffId)?.busy;
    if (busy) for (const range of hold.ranges) busy.push(range);
  }
  const roomHolds = needs.some(({ rooms }) => rooms.length) ? yield* roomHoldsDuring(db, ...reach, ignoredIds) : [];
  return { from, to, diaries, roomHolds, withoutRoom: new Map() };
}

/** Adds to `barred` the starts that would lay [from, to) over one of `ranges`. */
function bar(barred, [from, to], ranges) {
  for (const range of ranges) barred.push([range[0] - to + 1, range[1] - from]);
  return barred;
}

function startsWithoutRoom({ roomHolds, withoutRoom }, { serviceId, rooms, stay }) {
  const key = `${serviceId} ${stay}`;
  if (!withoutRoom.has(key)) {
    const timesIn = ({ id }) => roomHolds.filter(({ resourceId }) => resourceId === id).map(({ range }) => range);
    const byRoom = rooms.filter(({ active }) => active).map((room) => mergeRanges(bar([], stay, timesIn(room))));
    withoutRoom.set(key, commonRanges(byRoom));
  }
  return withoutRoom.get(key);
}

/** The starts at which one of `needs` is not met, as merged ranges. The first and last are endless. */
export function barredStarts(obstacles, needs) {
  const barred = [];
  for (const need of needs) {
    const { away, busy } = obstacles.diaries.get(need.staffId);
    bar(barred, need.working, away);
    for (const held of need.held) bar(barred, held, busy);
    if (need.rooms.length) barred.push(...startsWithoutRoom(obstacles, need));
  }
  return mergeRanges(barred);
}

/** Whether the parts of a visit, each `{ need, start }` and each with a room free, are not counting on the same one. */
export function roomsSuffice({ roomHolds }, parts) {
  const housed = parts.filter(({ need }) => need.rooms.length);
  if (housed.length < 2) return true;
  const holds = [...roomHolds];
  return housed.every(({ need, start }) => {
    const range = need.stay.map((offset) => start + offset);
    const room = firstFreeRoom(need.rooms, range, holds);
    return room && holds.push({ resourceId: room.id, range });
  });
}

/**
 * A member's starts from `earliest` on that are not barred, in order: those on the grid from each opening time, and
 * those at which held time ends.
 */
export function offeredStarts(obstacles, staffId, barred, earliest) {
  const { periods, busy } = obstacles.diaries.get(staffId);
  const endsHold = (time) =>
    busy.some((range) => range[1] === time) || obstacles.roomHolds.some(({ range }) => range[1] === time);
  const starts = [];
  let next = 1;
  for (const [opens, closes] of periods) {
    const [from, to] = [Math.max(opens, obstacles.from, earliest), Math.min(closes, obstacles.to)];
    while (next < barred.length && barred[next][0] <= from) next += 1;
    for (let index = next; index < barred.length && barred[index - 1][1] < to; index += 1) {
      const [freeFrom, freeUntil] = [barred[index - 1][1], Math.min(barred[index][0], to)];
      // A long night can run into the next day's hours, which must not offer a start twice.
      const soonest = Math.max(freeFrom, from, (starts[starts.length - 1] ?? 0) + 1);
      const onGrid = opens + Math.ceil((soonest - opens) / GRID) * GRID;
      const exact = Math.ceil(freeFrom / MINUTE) * MINUTE;
      if (soonest <= exact && exact < Math.min(onGrid, freeUntil) && endsHold(freeFrom)) starts.push(exact);
      for (let start = onGrid; start < freeUntil; start += GRID) starts.push(start);
    }
  }
  return starts;
}

export const isBarred = (barred, start) => barred.some((range) => range[0] <= start && start < range[1]);
