import { sum } from "../../money/arithmetic.js";
import { rangeOf } from "../../time/ranges.js";
import { heldRanges, holdsTime } from "../heldTime.js";
import { diariesOn, isOff, timeAround } from "./diaries.js";
import { hoursCovering } from "./gridPositions.js";
import { gridOf } from "./onGrid.js";

// A shorter gap is not counted as free time.
const SHORTEST_GAP = 30;

function addBar(bars, kind, bar) {
  if (bar && bar.from < bar.to) (bars[kind] ??= []).push(bar);
}

/**
 * The team's week in outline, without reading a single client. Each day has a `count`, whether it is `off`, the
 * `freeMin` left after `now` (null once it is over), and `bars` by kind: "open", "blocked" or a status.
 * `hours` covers all the bars, and `shown` lists the kinds in use.
 */
export function* teamWeek(db, dates, staffIds, now) {
  const { timeZone } = yield* db.business();
  const grids = dates.map((date) => gridOf(date, timeZone));
  const diaries = yield* diariesOn(db, dates, staffIds);

  const rows = diaries.map((diary) => {
    const kept = diary.appointments.filter(({ status }) => status !== "cancelled");
    const ranges = kept.map(rangeOf);
    const held = [...kept.filter(holdsTime).flatMap(heldRanges), ...diary.blocks.map(rangeOf)];
    const days = dates.map((date, index) => {
      const [onGrid, working, bars] = [grids[index], diary.workingOn[date], {}];
      kept.forEach(({ status }, at) => addBar(bars, status, onGrid(ranges[at])));
      const ahead = timeAround(working, [onGrid([0, now])]);
      const gaps = timeAround(ahead, held.map(onGrid)).filter(([from, to]) => to - from >= SHORTEST_GAP);
      return {
        date,
        count: sum(Object.values(bars), (list) => list.length),
        off: isOff(diary, date, onGrid),
        freeMin: ahead.length ? sum(gaps, ([from, to]) => to - from) : null,
        bars: { ...bars, open: working.map(([from, to]) => ({ from, to })) },
      };
    });
    return { staffId: diary.id, name: diary.name, days, count: kept.length };
  });

  const everyDay = rows.flatMap(({ days }) => days);
  const hours = hoursCovering(everyDay.flatMap(({ bars }) => Object.values(bars).flat()));
  const clipped = (bar) => bar && { from: Math.max(bar.from, hours.from), to: Math.min(bar.to, hours.to) };
  diaries.forEach(({ blocks }, row) => {
    for (const range of blocks.map(rangeOf)) {
      rows[row].days.forEach(({ bars }, index) => addBar(bars, "blocked", clipped(grids[index](range))));
    }
  });

  return { rows, hours, shown: [...new Set(everyDay.flatMap(({ bars }) => Object.keys(bars)))] };
}
