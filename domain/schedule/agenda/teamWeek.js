import { sum } from "../../money/arithmetic.js";
import { rangeOf } from "../ranges.js";
import { workingMinutes } from "../workingHours.js";
import { diariesOn, gridOf } from "./onGrid.js";

const USUAL_DAY = { from: 9 * 60, to: 17 * 60 };

function hoursCovering(bars) {
  if (!bars.length) return USUAL_DAY;
  const from = bars.reduce((earliest, bar) => Math.min(earliest, bar.from), Infinity);
  const to = bars.reduce((latest, bar) => Math.max(latest, bar.to), 0);
  return { from: Math.floor(from / 60) * 60, to: Math.ceil(to / 60) * 60 };
}

function addBar(bars, kind, bar) {
  if (bar && bar.from < bar.to) (bars[kind] ??= []).push(bar);
}

/**
 * The team's week in outline, without reading a single client. Each day has a `count`, and `bars`
 * by kind: "open", "blocked" or a status. `hours` covers them all, and `shown` lists the kinds in use.
 */
export function* teamWeek(db, dates) {
  const business = yield* db.business();
  const grids = dates.map((date) => gridOf(date, business.timeZone));
  const diaries = yield* diariesOn(db, dates);

  const rows = diaries.map(({ member, appointments }) => {
    const kept = appointments.filter(({ status }) => status !== "cancelled");
    const ranges = kept.map(rangeOf);
    const days = dates.map((date, index) => {
      const bars = {};
      kept.forEach(({ status }, at) => addBar(bars, status, grids[index](ranges[at])));
      const count = sum(Object.values(bars), (list) => list.length);
      const open = workingMinutes(business, member, date).map(([from, to]) => ({ from, to }));
      return { date, count, bars: { ...bars, open } };
    });
    return { member, days, count: kept.length };
  });

  const everyDay = rows.flatMap(({ days }) => days);
  const hours = hoursCovering(everyDay.flatMap(({ bars }) => Object.values(bars).flat()));
  const clipped = (bar) => bar && { from: Math.max(bar.from, hours.from), to: Math.min(bar.to, hours.to) };
  diaries.forEach(({ blocks }, row) => {
    for (const range of blocks.map(rangeOf)) {
      rows[row].days.forEach(({ bars }, index) => addBar(bars, "blocked", clipped(grids[index](range))));
    }
  });

  const shown = new Set(everyDay.flatMap(({ bars }) => Object.keys(bars)));
  shown.delete("open");
  return { rows, hours, shown: [...shown] };
}
