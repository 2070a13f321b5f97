// A range is [from, to) in milliseconds, so two that only touch do not overlap.

export const rangeOf = ({ start, end }) => [Date.parse(start), Date.parse(end)];

/** The milliseconds that two lists of ranges have in common. */
export function sharedTime(ranges, others) {
  let total = 0;
  for (const [from, to] of ranges) {
    for (const other of others) total += Math.max(0, Math.min(to, other[1]) - Math.max(from, other[0]));
  }
  return total;
}

/** The same time as sorted ranges that neither overlap nor touch. */
export function mergeRanges(ranges) {
  const merged = [];
  for (const [from, to] of [...ranges].sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else merged.push([from, to]);
  }
  return merged;
}

function firstEndingAfter(merged, time) {
  let [low, high] = [0, merged.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (merged[middle][1] > time) high = middle;
    else low = middle + 1;
  }
  return merged[low];
}

export const overlapsAny = (merged, from, to) => firstEndingAfter(merged, from)?.[0] < to;

export function liesWithin(merged, from, to) {
  const range = firstEndingAfter(merged, from);
  return range !== undefined && range[0] <= from && to <= range[1];
}
