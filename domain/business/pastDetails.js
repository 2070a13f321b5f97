import { toMs } from "../time/units.js";
import { dateOf, rangeOfDates } from "../time/zone.js";

// A business remembers the zones and names that it has had, so that an edit rewrites no sale, till or receipt.

const detailsOf = ({ name, address, taxName, taxNumber }) => ({
  name,
  address: address || null,
  taxName: taxName || null,
  taxNumber: taxNumber || null,
});

/** The business after an edit, remembering what the edit replaced. */
export function rememberPast(before, after, { at, now }) {
  const { pastZones = [], pastDetails = [], timeZone } = before;
  const renamed = JSON.stringify(detailsOf(before)) !== JSON.stringify(detailsOf(after));
  return {
    ...after,
    // An edit made offline must not move what was recorded while it waited.
    ...(timeZone !== after.timeZone && { pastZones: [...pastZones, { timeZone, until: now }] }),
    ...(renamed && { pastDetails: [...pastDetails, { ...detailsOf(before), until: at }] }),
  };
}

const zoneAt = ({ pastZones, timeZone }, instant) =>
  pastZones?.find(({ until }) => toMs(instant) <= toMs(until))?.timeZone ?? timeZone;

/** The business as it told the time at an instant, for writing that instant out. */
export const asOf = (business, instant) => ({ ...business, timeZone: zoneAt(business, instant) });

/** The day on which the books count what happened at an instant. */
export const bookDateOf = (business, instant) => dateOf(instant, zoneAt(business, instant));

/** The spans of time, each [from, to) in milliseconds, whose `bookDateOf` is from `first` to `last`. */
export function bookSpans({ pastZones = [], timeZone }, first, last) {
  const starts = [-Infinity, ...pastZones.map(({ until }) => toMs(until) + 1), Infinity];
  return [...pastZones, { timeZone }]
    .map((era, index) => {
      const [from, to] = rangeOfDates(first, last, era.timeZone);
      return [Math.max(from, starts[index]), Math.min(to, starts[index + 1])];
    })
    .filter(([from, to]) => from < to);
}

/** What a sale stores to name the details that held when it was paid. */
export const detailsVersionAt = ({ pastDetails = [] }, at) => pastDetails.filter(({ until }) => until <= at).length;

/** The `{ name, address, taxName, taxNumber, timeZone }` that a sale was made with. An unpaid one has today's. */
export function issuerOf(business, { closedAt, detailsVersion = 0 }) {
  if (!closedAt) return { ...detailsOf(business), timeZone: business.timeZone };
  return { ...detailsOf(business.pastDetails?.[detailsVersion] ?? business), timeZone: zoneAt(business, closedAt) };
}
