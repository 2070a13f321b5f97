import { bookingWindow } from "../business/policy.js";
import { bookableStaff, isShownOnline } from "../business/queries.js";
import { addDays } from "../time/dates.js";
import { toIso, toMs } from "../time/units.js";
import { dateOf } from "../time/zone.js";
import { barredStarts, isBarred, needsOf, offeredStarts, readObstacles, roomsSuffice } from "./freeTime.js";
import { placeService } from "./placements.js";
import { roomsFor } from "./rooms.js";
import { performs } from "./workingHours.js";

const DAYS_PER_LOOK = [2, 4, 8, 48];

const TEXTS_KEPT = 20_000;
const texts = new Map();

/** `toIso`, remembered: the same quarter hours come up in every search, and writing them is a fifth of its cost. */
function textOf(time) {
  if (texts.size > TEXTS_KEPT) texts.clear();
  if (!texts.has(time)) texts.set(time, toIso(time));
  return texts.get(time);
}

/** For each member who could take the lead, by id, what the visit then needs. */
function* needsByLead(db, team, { visit, lead = visit[0], staffIds, visitWith }) {
  const handedTo = (staffId) => visit.map((part) => (part.staffId === lead.staffId ? { ...part, staffId } : part));
  const isPerformed = ({ staffId, serviceId }) =>
    team.some((member) => member.id === staffId && performs(member, serviceId));
  const origin = toMs(lead.start);
  const rooms = [];
  for (const part of visit) rooms.push(yield* roomsFor(db, part));
  const byLead = new Map();
  for (const { id } of team.filter((member) => !staffIds || staffIds.includes(member.id))) {
    const placements = visitWith ? yield* visitWith(id) : handedTo(id);
    const needs = placements.map((placement, part) => needsOf(placement, rooms[part], origin));
    if (placements.every(isPerformed)) byLead.set(id, needs);
  }
  return byLead;
}

/**
 * The free starts from `earliest` on between two inclusive dates, as `{ start, staffId }` in order.
 * `visit` is the placements that must fit, which move together with `lead`. Without `staffIds`, anyone
 * may take the lead; where that changes a length, the generator `visitWith(staffId)` gives their visit.
 * `alsoAt` is one more start to try, on the grid or off it.
 */
function* openingsBetween(db, { from, to, now, earliest = toMs(now) + 1, alsoAt, ...search }) {
  const staff = yield* bookableStaff(db);
  const byLead = yield* needsByLead(db, staff, search);
  const needs = [...byLead.values()].flat();
  const members = staff.filter(({ id }) => needs.some(({ staffId }) => staffId === id));
  const ignoredIds = search.visit.map(({ id }) => id);
  const obstacles = yield* readObstacles(db, { members, first: from, last: to, needs, ignoredIds });
  const extra = alsoAt && toMs(alsoAt);
  const origin = Date.parse(from);
  const team = [...byLead.keys()];
  // A start and a member as one number, since numbers sort far faster than pairs.
  const codes = [];
  for (const [index, staffId] of team.entries()) {
    const own = byLead.get(staffId);
    const barred = barredStarts(obstacles, own);
    const starts = offeredStarts(obstacles, staffId, barred, earliest);
    const triesExtra = extra && obstacles.from <= extra && extra < obstacles.to && !starts.includes(extra);
    if (triesExtra && !isBarred(barred, extra)) starts.push(extra);
    const isHoused = (start) =>
      roomsSuffice(
        obstacles,
        own.map((need) => ({ need, start })),
      );
    for (const start of own.length > 1 ? starts.filter(isHoused) : starts)
      codes.push((start - origin) * team.length + index);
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

/** The openings that the booking policy leaves a client. */
export function* openingsForClients(db, { from, to, now, ...search }) {
  const { earliest, lastDate } = bookingWindow(yield* db.business(), now);
  return from > lastDate
    ? []
    : yield* openingsBetween(db, { ...search, from, to: to < lastDate ? to : lastDate, earliest });
}

/** What a client may book from outside: `{ start, staffId }` between two inclusive dates. */
export function* freeSlots(db, { serviceId, staffId, from, to, now }) {
  const service = yield* db.need("services", serviceId);
  if (staffId) yield* db.need("staff", staffId);
  if (!isShownOnline(service)) return [];
  const start = toIso(now);
  function* visitWith(memberId) {
    return [placeService(service, { staffId: memberId, start })];
  }
  const search = { visit: yield* visitWith(staffId), visitWith, staffIds: staffId && [staffId] };
  return yield* openingsForClients(db, { ...search, from, to, now });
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
