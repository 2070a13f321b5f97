import equal from "fast-deep-equal/es6/index.js";

import { deriveId } from "../core/ids.js";
import { kinds } from "../core/kinds.js";
import { notify } from "../notifications/notify.js";
import { formatDayAndTime } from "../time/format.js";
import { sharedTime } from "../time/ranges.js";
import { toMs } from "../time/units.js";
import { dateOf, rangeOfDates } from "../time/zone.js";
import { datesWished, prepareSearch, timesOn } from "./findTime.js";
import { holdsTime } from "./heldTime.js";
import { endsWait, entriesFrom, isServed, servicesWaitedFor, wishOf } from "./waitlist.js";

// By kind, the fields whose change can free some time.
const FREEING_FIELDS = {
  appointments: ["start", "end", "staffId", "serviceId", "resourceId"],
  timeOff: ["start", "end", "staffId"],
  calendarBlocks: ["start", "end"],
  closures: ["from", "to"],
  shifts: ["ranges"],
  staff: ["active", "bookable", "hours", "rota", "serviceIds"],
  services: ["active", "durationMin", "gapStartMin", "gapMin", "bufferMin", "byStaff", "resourceIds"],
  resources: ["active"],
  businesses: ["hours"],
};

/** The range in which a write may have freed time, or nothing. */
function freedBy({ kind, before, after }, timeZone) {
  const [was, now] = [before, after].map((record) =>
    kind !== "appointments" || (record && holdsTime(record)) ? record : null,
  );
  if (!FREEING_FIELDS[kind]?.some((field) => !equal(was?.[field], now?.[field]))) return null;
  // Nobody can be waiting for a service, or a room, that did not exist.
  if (!was && (kind === "services" || kind === "resources")) return null;
  if (kind === "shifts") return now && rangeOfDates(now.date, now.date, timeZone);
  if (kind === "closures") return was && rangeOfDates(was.from, was.to, timeZone);
  return kinds[kind].span ? was && kinds[kind].span(was) : [0, Infinity];
}

/** Runs `steps`, asking for each look-up once, since many entries wait for the same days. */
function* remembering(answers, steps) {
  let step = steps.next();
  while (!step.done) {
    const key = JSON.stringify(step.value);
    if (!answers.has(key)) answers.set(key, yield step.value);
    step = steps.next(answers.get(key));
  }
  return step.value;
}

/** The first time in `freed` that suits an entry. There is no news while the one that the team was told of is still free. */
function* newMatchFor(ctx, entry, freed, timeZone) {
  const wished = datesWished(entry, dateOf(ctx.now, timeZone));
  const dates = wished.filter((date) => sharedTime([rangeOfDates(date, date, timeZone)], freed) > 0);
  if (!dates.length) return null;
  const search = yield* prepareSearch(ctx, wishOf(entry), ctx.now);
  const toldOn = entry.matchStart && dateOf(entry.matchStart, timeZone);
  const told = wished.includes(toldOn) ? yield* timesOn(ctx, search, toldOn) : [];
  if (told.some(({ start }) => start === entry.matchStart)) return null;
  // It may have been only the clean-up that did not fit.
  const cleanUp = Math.max(0, ...search.steps.at(-1).map(({ stay, working }) => stay[1] - working[1]));
  const usesFreedTime = ({ start, end }) => sharedTime([[toMs(start), toMs(end) + cleanUp]], freed) > 0;
  for (const date of dates) {
    const match = (yield* timesOn(ctx, search, date)).find(usesFreedTime);
    if (match) return match;
  }
  return null;
}

function* announceMatch(ctx, entry, { start, parts: [{ staffId }] }, business) {
  const [client, member] = [yield* ctx.get("clients", entry.clientId), yield* ctx.need("staff", staffId)];
  if (!client || (yield* isServed(ctx, entry))) return;
  const opening = `${member.name} is now free on ${formatDayAndTime(start, business)}`;
  ctx.put("waitlist", { ...entry, matchStart: start });
  yield* notify(ctx, {
    id: deriveId(entry.id, "match", start),
    kind: "waitlist_match",
    refId: entry.id,
    clientId: client.id,
    text: `${client.name} is waiting for ${yield* servicesWaitedFor(ctx, entry)}. ${opening}`,
    staffIds: kinds.waitlist.viewers(entry).filter((viewer) => viewer === staffId),
  });
}

function* endBookedWaits(ctx, writes, timeZone) {
  for (const { kind, before, after } of writes) {
    if (kind !== "appointments" || !after?.clientId || after.status !== "confirmed") continue;
    if (["status", "start", "serviceId", "clientId"].every((field) => before?.[field] === after[field])) continue;
    for (const entry of yield* ctx.find("waitlist", "clientId", after.clientId)) {
      // Undoing a cancellation ends only a wait that began after it.
      const isRegained = before?.status === "cancelled" && before.updatedAt < entry.createdAt;
      if (endsWait(after, entry, timeZone, isRegained ? toMs(ctx.now) : undefined)) ctx.remove("waitlist", entry.id);
    }
  }
}

/** Follows a change's writes: ends the entries that they booked, and tells the team of those that now fit. */
export function* followWaitlist(ctx) {
  const writes = ctx.writes.filter(({ kind }) => kind in FREEING_FIELDS);
  const business = writes.length > 0 && (yield* ctx.get("businesses", ctx.businessId));
  if (!business) return;
  const { timeZone } = business;
  yield* endBookedWaits(ctx, writes, timeZone);

  const freed = writes.map((write) => freedBy(write, timeZone)).filter((range) => range?.[1] > toMs(ctx.now));
  if (!freed.length) return;
  const answers = new Map();
  for (const entry of yield* entriesFrom(ctx, dateOf(ctx.now, timeZone))) {
    const match = yield* remembering(answers, newMatchFor(ctx, entry, freed, timeZone));
    if (match) yield* announceMatch(ctx, entry, match, business);
  }
}
