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
  let last = null;
  for (const range of [...ranges].sort((a, b) => a[0] - b[0])) {
    if (last && range[0] <= last[1]) last[1] = Math.max(last[1], range[1]);
    else merged.push((last = [range[0], range[1]]));
  }
  return merged;
}

/** All the time that merged ranges leave out. */
export const gapsAround = (merged) =>
  [...merged, [Infinity]].map((range, index) => [merged[index - 1]?.[1] ?? -Infinity, range[0]]);

/** The time that several lists of merged ranges all cover, which is all time when there are none. */
export const commonRanges = (lists) =>
  gapsAround(mergeRanges(lists.flatMap(gapsAround))).filter(([from, to]) => from < to);

export const liesWithin = (merged, from, to) => merged.some((range) => range[0] <= from && to <= range[1]);
