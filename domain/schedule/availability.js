import { activeStaff, isShownOnline } from "../business/queries.js";
import { addDays, datesFrom, daysBetween } from "../time/dates.js";
import { MINUTE, toIso, toMs } from "../time/units.js";
import { dateOf, rangeOfDates } from "../time/zone.js";
import { heldRanges, holdsDuring } from "./heldTime.js";
import { placeService } from "./placements.js";
import { gapsAround, mergeRanges, rangeOf } from "./ranges.js";
import { performs, readRoster, workingRanges } from "./workingHours.js";

const GRID = 15 * MINUTE;
const DAYS_PER_LOOK = [2, 4, 8, 48];

const TEXTS_KEPT = 20_000;
const texts = new Map();

/** `toIso`, remembered: the same quarter hours come up in every search, and writing them is a fifth of its cost. */
function textOf(time) {
  if (texts.size > TEXTS_KEPT) texts.clear();
  if (!texts.has(time)) texts.set(time, toIso(time));
  return texts.get(time);
}

/** A member's working `periods` on some dates, and the time that they are `away` until the day after has ended. */
function shiftsOf(business, member, dates) {
  const periods = dates.flatMap((date) => workingRanges(business, member, date));
  const dayAfter = workingRanges(business, member, addDays(dates.at(-1), 1));
  return { periods, away: gapsAround(mergeRanges([...periods, ...dayAfter])) };
}

/** The members' working and busy time between two dates, and as far beyond as the visit could run. */
function* readDiaries(db, members, first, last, visit) {
  const business = yield* db.business();
  const dates = datesFrom(first, daysBetween(first, last) + 1);
  const roster = yield* readRoster(db, first, addDays(last, 1));
  const shiftsByHours = new Map();
  const diaries = new Map();
  for (const member of members) {
    if (!shiftsByHours.has(member.id)) shiftsByHours.set(member.id, shiftsOf(roster, member, dates));
    diaries.set(member.id, { member, ...shiftsByHours.get(member.id), busy: [] });
  }
  const [from, to] = rangeOfDates(first, last, business.timeZone);
  const bounds = visit.flatMap(heldRanges).flat();
  const length = Math.max(...bounds) - Math.min(...bounds);
  for (const hold of yield* holdsDuring(
    db,
    from,
    to + length,
    visit.map(({ id }) => id),
  )) {
    const busy = diaries.get(hold.record.staffId)?.busy;
    if (busy) for (const range of hold.ranges) busy.push(range);
  }
  return diaries;
}

/**
 * The times at which the visit cannot begin with `staffId` in place of its lead member, as merged
 * ranges. Gives null when someone in it does not perform their part.
 */
function barredStarts(diaries, visit, lead, staffId) {
  const origin = toMs(lead.start);
  const barred = [];
  function bar([from, to], obstacles) {
    for (const range of obstacles) barred.push([range[0] - (to - origin) + 1, range[1] - (from - origin)]);
  }
  for (const placement of visit) {
    const diary = diaries.get(placement.staffId === lead.staffId ? staffId : placement.staffId);
    if (!diary || !performs(diary.member, placement.serviceId)) return null;
    bar(rangeOf(placement), diary.away);
    for (const held of heldRanges(placement)) bar(held, diary.busy);
  }
  return mergeRanges(barred);
}

/** The starts on each period's grid that are after `earliest` and not barred. The last barred range is endless. */
function gridStarts(periods, barred, earliest) {
  const starts = [];
  let next = 0;
  for (const [opens, closes] of periods) {
    for (let start = opens; start < closes;) {
      while (barred[next][1] <= start) next += 1;
      if (start >= barred[next][0]) start += Math.ceil((barred[next][1] - start) / GRID) * GRID;
      else {
        if (start > earliest) starts.push(start);
        start += GRID;
      }
    }
  }
  return starts;
}

/**
 * The free, future starts on the grid between two inclusive dates, as `{ start, staffId }` in order.
 * `visit` is the placements that must fit, which move together with `lead`. Without `staffIds`, anyone
 * may take the lead. `alsoAt` is one more start to try, on the grid or off it.
 */
function* openingsBetween(db, { visit, lead = visit[0], staffIds, from, to, now, alsoAt }) {
  const takesPart = ({ id }) => !staffIds || staffIds.includes(id) || visit.some(({ staffId }) => staffId === id);
  const diaries = yield* readDiaries(db, (yield* activeStaff(db)).filter(takesPart), from, to, visit);
  const extra = alsoAt && toMs(alsoAt);
  const origin = Date.parse(from);
  const team = [...diaries.keys()];
  // A start and a member as one number, since numbers sort far faster than pairs.
  const codes = [];
  for (const [index, staffId] of team.entries()) {
    const barred = (!staffIds || staffIds.includes(staffId)) && barredStarts(diaries, visit, lead, staffId);
    if (!barred) continue;
    const starts = gridStarts(diaries.get(staffId).periods, barred, toMs(now));
    if (extra && !starts.includes(extra)) starts.push(...gridStarts([[extra, extra + 1]], barred, -Infinity));
    for (const start of starts) codes.push((start - origin) * team.length + index);
  }

  const sorted = new Float64Array(codes).sort();
  const openings = [];
  for (let place = 0, time, start; place < sorted.length; place += 1) {
    const offset = Math.floor(sorted[place] / team.length);
    if (origin + offset !== time) start = textOf((time = origin + offset));
    openings.push({ start, staffId: team[sorted[place] - offset * team.length] });
  }
  return openings;
}

/** What a client may book from outside: `{ start, staffId }` between two inclusive dates. */
export function* freeSlots(db, { serviceId, staffId, from, to, now }) {
  const service = yield* db.need("services", serviceId);
  if (staffId) yield* db.need("staff", staffId);
  if (!isShownOnline(service)) return [];
  const visit = [placeService(service, { start: toIso(now) })];
  return yield* openingsBetween(db, { visit, staffIds: staffId && [staffId], from, to, now });
}

/** The first `count` openings from a date onwards, one member for each time. It looks two months ahead. */
export function* nextOpenings(db, { count, from, ...search }) {
  const today = dateOf(search.now, (yield* db.business()).timeZone);
  let first = from > today ? from : today;
  const byTime = new Map();
  for (const days of DAYS_PER_LOOK) {
    if (byTime.size >= count) break;
    for (const opening of yield* openingsBetween(db, { ...search, from: first, to: addDays(first, days - 1) })) {
      if (!byTime.has(opening.start)) byTime.set(opening.start, opening);
    }
    first = addDays(first, days);
  }
  return [...byTime.values()].slice(0, count);
}

/** Ways round a clash: colleagues free at the same time, or one who is free nearer to it, then the member's own. */
export function* alternativesTo(db, { visit, lead = visit[0], staffIds, now }) {
  const date = dateOf(lead.start, (yield* db.business()).timeZone);
  const wanted = toMs(lead.start);
  const sameDay = yield* openingsBetween(db, { visit, lead, staffIds, from: date, to: date, now, alsoAt: wanted });
  const colleagues = sameDay.filter(({ start, staffId }) => toMs(start) === wanted && staffId !== lead.staffId);
  const own = sameDay.filter(({ staffId }) => staffId === lead.staffId);
  const [before, after] = [
    own.findLast(({ start }) => toMs(start) < wanted),
    own.filter(({ start }) => toMs(start) > wanted),
  ];
  const distance = ({ start }) => Math.abs(toMs(start) - wanted);
  const nearest = [after[0], before].filter(Boolean).sort((a, b) => distance(a) - distance(b));
  const search = { visit, lead, staffIds: [lead.staffId], from: addDays(date, 1), now, count: 3 };
  const later = after.length >= 3 ? [] : yield* nextOpenings(db, search);
  const ownOffers = [...nearest, ...after.slice(1), ...later].slice(0, 3);
  const nearerColleague = sameDay
    .filter(
      (opening) => opening.staffId !== lead.staffId && !(ownOffers[0] && distance(ownOffers[0]) <= distance(opening)),
    )
    .sort((a, b) => distance(a) - distance(b) || toMs(b.start) - toMs(a.start));
  return [...(colleagues.length ? colleagues.slice(0, 2) : nearerColleague.slice(0, 1)), ...ownOffers];
}
