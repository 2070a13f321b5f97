import { activeStaff } from "../business/queries.js";
import { addDays, datesFrom, daysBetween } from "../time/dates.js";
import { DAY, MINUTE, toIso, toMs } from "../time/units.js";
import { dateOf, rangeOfDates } from "../time/zone.js";
import { heldRanges, holdsDuring } from "./heldTime.js";
import { placeService } from "./placements.js";
import { liesWithin, mergeRanges, overlapsAny, rangeOf } from "./ranges.js";
import { performs, workingRanges } from "./workingHours.js";

const GRID = 15 * MINUTE;
const DAYS_PER_LOOK = [2, 4, 8, 48];

/** The members' working and busy time between two dates, and a day beyond for what runs over. */
function* readDiaries(db, members, first, last, ignoredIds) {
  const business = yield* db.business();
  const dates = datesFrom(first, daysBetween(first, last) + 1);
  const [from, to] = rangeOfDates(first, last, business.timeZone);
  const holds = yield* holdsDuring(db, from, to + DAY, { ignoredIds, staffIds: members.map(({ id }) => id) });
  const diaries = new Map();
  for (const member of members) {
    const periods = dates.flatMap((date) => workingRanges(business, member, date));
    const working = mergeRanges([...periods, ...workingRanges(business, member, addDays(last, 1))]);
    const busy = mergeRanges(holds.flatMap(({ record, ranges }) => (record.staffId === member.id ? ranges : [])));
    diaries.set(member.id, { member, periods, working, busy });
  }
  return diaries;
}

/**
 * Gives `fits(start)`: whether the visit could begin then with `staffId` in place of its lead member.
 * Gives null when someone in it does not perform their part.
 */
function fitterFor(diaries, visit, lead, staffId) {
  const parts = visit.map((placement) => ({
    diary: diaries.get(placement.staffId === lead.staffId ? staffId : placement.staffId),
    ...{ serviceId: placement.serviceId, range: rangeOf(placement), held: heldRanges(placement) },
  }));
  if (!parts.every(({ diary, serviceId }) => diary && performs(diary.member, serviceId))) return null;
  const origin = toMs(lead.start);
  return (start) => {
    const by = start - origin;
    return parts.every(
      ({ diary, range, held }) =>
        liesWithin(diary.working, range[0] + by, range[1] + by) &&
        !held.some(([from, to]) => overlapsAny(diary.busy, from + by, to + by)),
    );
  };
}

/**
 * The free, future starts on the grid between two inclusive dates, as `{ start, staffId }` in order.
 * `visit` is the placements that must fit, which move together with `lead`. Without `staffIds`, anyone
 * may take the lead. `alsoAt` is one more start to try, on the grid or off it.
 */
export function* openingsBetween(db, { visit, lead = visit[0], staffIds, from, to, now, alsoAt }) {
  const ignoredIds = visit.map(({ id }) => id);
  const takesPart = ({ id }) => !staffIds || staffIds.includes(id) || visit.some(({ staffId }) => staffId === id);
  const diaries = yield* readDiaries(db, (yield* activeStaff(db)).filter(takesPart), from, to, ignoredIds);
  const earliest = toMs(now);
  const found = [];
  for (const [staffId, { periods }] of diaries) {
    const fits = (!staffIds || staffIds.includes(staffId)) && fitterFor(diaries, visit, lead, staffId);
    if (!fits) continue;
    const starts = new Set(alsoAt ? [toMs(alsoAt)] : []);
    for (const [opens, closes] of periods) {
      for (let start = opens; start < closes; start += GRID) if (start > earliest) starts.add(start);
    }
    for (const start of starts) if (fits(start)) found.push([start, staffId]);
  }
  const texts = new Map();
  const textOf = (start) => texts.get(start) ?? texts.set(start, toIso(start)).get(start);
  return found.sort((a, b) => a[0] - b[0]).map(([start, staffId]) => ({ start: textOf(start), staffId }));
}

/** What a client may book from outside: `{ start, staffId }` between two inclusive dates. */
export function* freeSlots(db, { serviceId, staffId, from, to, now }) {
  const service = yield* db.need("services", serviceId);
  if (staffId) yield* db.need("staff", staffId);
  if (!service.active) return [];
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

/** Ways round a clash: colleagues free at the same time, then the same member's nearest free times. */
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
  return [...colleagues.slice(0, 2), ...[...nearest, ...after.slice(1), ...later].slice(0, 3)];
}
