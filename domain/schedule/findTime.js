import { activeServices, bookableStaff } from "../business/queries.js";
import { limits } from "../core/limits.js";
import { sum } from "../money/arithmetic.js";
import { addDays, datesFrom, daysBetween, weekdayOf } from "../time/dates.js";
import { rangeOf, sharedTime } from "../time/ranges.js";
import { DAY, MINUTE, MINUTES_PER_DAY, toIso, toMs } from "../time/units.js";
import { instantAt } from "../time/zone.js";
import {
  barredStarts,
  isBarred,
  needsOf,
  offeredStarts,
  readObstacles,
  roomsSuffice,
  STANDING_KINDS,
} from "./freeTime.js";
import { holdsTime } from "./heldTime.js";
import { placeService } from "./placements.js";
import { roomsFor } from "./rooms.js";
import { performs } from "./workingHours.js";

// A wish is what a client asks for: `{ serviceIds, staffId?, clientId?, weekdays?, partOfDay?, from?, to? }`.
// Its `staffIds`, if any, are the members whose time may be searched.

/** When a visit begins, in minutes on the wall clock. */
export const PARTS_OF_DAY = {
  morning: { title: "Morning", minutes: [0, 12 * 60] },
  afternoon: { title: "Afternoon", minutes: [12 * 60, 17 * 60] },
  evening: { title: "Evening", minutes: [17 * 60, MINUTES_PER_DAY] },
};

/** The dates that a wish allows from today on. Without an end of its own, that is six months of them. */
export function datesWished({ weekdays, from, to }, today) {
  const first = from > today ? from : today;
  const count = daysBetween(first, to ?? addDays(first, limits.daysSearched - 1)) + 1;
  return datesFrom(first, count).filter((date) => !weekdays?.length || weekdays.includes(weekdayOf(date)));
}

const longestStay = (needs) => Math.max(0, ...needs.map(({ stay }) => stay[1]));

/** What `timesOn` needs to know of a wish on any date. `steps` has, for each service, each member's need. */
export function* prepareSearch(db, { serviceIds, staffId: wantedId, staffIds, clientId, partOfDay }, now) {
  const team = (yield* bookableStaff(db)).filter(
    ({ id }) => id === (wantedId ?? id) && (!staffIds || staffIds.includes(id)),
  );
  const steps = [];
  for (const serviceId of serviceIds) {
    const service = yield* db.get("services", serviceId);
    const rooms = yield* roomsFor(db, { serviceId });
    const performers = service?.active ? team.filter((member) => performs(member, serviceId)) : [];
    steps.push(performers.map(({ id }) => needsOf(placeService(service, { staffId: id, start: toIso(0) }), rooms, 0)));
  }
  return {
    steps,
    whole: { stay: [0, sum(steps, longestStay)], rooms: steps.flatMap((needs) => needs[0]?.rooms ?? []) },
    members: team.filter((member) => serviceIds.some((serviceId) => performs(member, serviceId))),
    minutes: PARTS_OF_DAY[partOfDay]?.minutes ?? [0, MINUTES_PER_DAY],
    now: toMs(now),
    clientBusy: (yield* db.find("appointments", "clientId", clientId)).filter(holdsTime).map(rangeOf),
    shortestService: Math.min(...(yield* activeServices(db)).map(({ durationMin }) => durationMin)) * MINUTE,
  };
}

/** Adds the remaining services back to back, with the same member where that works. Gives null when none follows. */
function completeChain(day, chain) {
  if (chain.length === day.steps.length) return roomsSuffice(day.obstacles, chain) ? chain : null;
  const last = chain.at(-1);
  const ready = last.start + last.need.working[1];
  // Members who are still cleaning up make one chain's future differ from another's.
  const cleaning = chain.filter(({ start, need }) => start + need.stay[1] > ready);
  const situation = cleaning.length ? `${ready} ${cleaning.map(({ need }) => need.staffId)}` : ready;
  const deadEnds = (day.deadEnds[chain.length] ??= new Set());
  if (deadEnds.has(situation)) return null;

  const options = day.steps[chain.length];
  const same = options.find(({ need }) => need.staffId === last.need.staffId);
  for (const { need, barred } of same ? [same, ...options.filter((other) => other !== same)] : options) {
    const own = cleaning.findLast((part) => part.need.staffId === need.staffId);
    const start = own ? own.start + own.need.stay[1] : ready;
    const whole = !isBarred(barred, start) && completeChain(day, [...chain, { need, start }]);
    if (whole) return whole;
  }
  deadEnds.add(situation);
  return null;
}

/** The idle time that a chain leaves one of its members, before it and after it. */
function idleAround({ diaries }, chain, staffId) {
  const own = chain.filter(({ need }) => need.staffId === staffId);
  const [from, to] = [own[0].start, own.at(-1).start + own.at(-1).need.stay[1]];
  const { away, busy } = diaries.get(staffId);
  let [before, after] = [Infinity, Infinity];
  for (const range of away.concat(busy)) {
    if (range[1] <= from) before = Math.min(before, from - range[1]);
    else if (range[1] > to) after = Math.min(after, Math.max(0, range[0] - to));
  }
  return [before, after];
}

/** Whether a chain lies against other work or the edge of the day, and leaves no time too short to sell. */
function isSnug(obstacles, chain, shortestService) {
  const idle = chain.flatMap(({ need }) => idleAround(obstacles, chain, need.staffId));
  return idle.includes(0) && idle.every((time) => time === 0 || time >= shortestService);
}

const handsIn = (chain) => new Set(chain.map(({ need }) => need.staffId)).size;

// One member throughout serves the client, so it comes before a tidy diary.
const isBetter = (time, other) => (handsIn(other.chain) - handsIn(time.chain) || time.snug - other.snug) > 0;

const partOf = ({ need: { serviceId, staffId, working }, start }) => ({
  serviceId,
  staffId,
  start: toIso(start),
  end: toIso(start + working[1]),
});

/** The ways to grant a prepared wish on a date, the best one for each start: `{ start, end, snug, parts }`, in order. */
export function* timesOn(db, search, date) {
  const { members, clientBusy, shortestService } = search;
  if (!search.steps.length || search.steps.some((needs) => !needs.length)) return [];
  const obstacles = yield* readObstacles(db, { members, first: date, last: date, needs: [search.whole] });
  const { timeZone } = yield* db.business();
  const [from, to] = search.minutes.map((minutes) => instantAt(date, minutes, timeZone));
  const earliest = Math.max(from, search.now + 1);
  const optionsFor = (needs) => needs.map((need) => ({ need, barred: barredStarts(obstacles, [need]) }));

  const beginnings = optionsFor(search.steps[0]).flatMap(({ need, barred }) =>
    offeredStarts({ ...obstacles, to }, need.staffId, barred, earliest).map((start) => ({ need, start })),
  );
  if (!beginnings.length) return [];
  const day = { obstacles, steps: [[], ...search.steps.slice(1).map(optionsFor)], deadEnds: [] };
  const best = new Map();
  for (const beginning of beginnings) {
    const rival = best.get(beginning.start);
    if (rival?.snug && handsIn(rival.chain) === 1) continue;
    const chain = completeChain(day, [beginning]);
    const end = chain && chain.at(-1).start + chain.at(-1).need.working[1];
    if (!chain || sharedTime([[beginning.start, end]], clientBusy) > 0) continue;
    const time = { chain, snug: isSnug(obstacles, chain, shortestService) };
    if (!rival || isBetter(time, rival)) best.set(beginning.start, time);
  }
  return [...best]
    .sort(([a], [b]) => a - b)
    .map(([, { chain, snug }]) => {
      const parts = chain.map(partOf);
      return { start: parts[0].start, end: parts.at(-1).end, snug, parts };
    });
}

const spreadOver = (items, count) =>
  items.length <= count
    ? items
    : Array.from({ length: count }, (_, index) => items[Math.floor(((index + 0.5) * items.length) / count)]);

/** `count` of a day's times, in order: the first, those that leave no gap, then others from across the day. */
export function shortlist(times, count) {
  const [first, ...later] = times;
  const snug = spreadOver(
    later.filter((time) => time.snug),
    count - 1,
  );
  const others = spreadOver(
    later.filter((time) => !time.snug),
    count - 1 - snug.length,
  );
  return times.filter((time) => time === first || snug.includes(time) || others.includes(time));
}

/** The ids of the `count` services booked most in the weeks around now. */
export function* mostBookedServices(db, count, now) {
  const bookings = {};
  for (const { serviceId } of yield* db.during("appointments", now - 7 * DAY, now + 7 * DAY)) {
    bookings[serviceId] = (bookings[serviceId] ?? 0) + 1;
  }
  const ids = (yield* activeServices(db)).map(({ id }) => id);
  return ids.sort((a, b) => (bookings[b] ?? 0) - (bookings[a] ?? 0)).slice(0, count);
}

/** A query whose result is new whenever free times may have changed. */
export function* scheduleRevision(db) {
  for (const kind of ["businesses", "appointments", "resourceHolds", ...STANDING_KINDS])
    yield* db.get(kind, db.businessId);
  return Symbol("revision");
}
