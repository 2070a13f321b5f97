/** Gives each `{ from, to }` a `lane` out of `lanes`, so that those which overlap sit side by side. */
export function inLanes(items) {
  const placed = [];
  let cluster = [];
  let laneEnds = [];

  function closeCluster() {
    for (const item of cluster) placed.push({ ...item, lanes: laneEnds.length });
    [cluster, laneEnds] = [[], []];
  }

  for (const item of [...items].sort((a, b) => a.from - b.from || b.to - a.to)) {
    if (laneEnds.every((end) => end <= item.from)) closeCluster();
    const free = laneEnds.findIndex((end) => end <= item.from);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = item.to;
    cluster.push({ ...item, lane });
  }
  closeCluster();
  return placed;
}
