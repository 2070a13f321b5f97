import { gapOf, isOpen } from "../heldTime.js";
import { rangeOf } from "../ranges.js";
import { workingMinutes } from "../workingHours.js";
import { MINUTE, MINUTES_PER_DAY } from "../../time/units.js";
import { rangeOfDates } from "../../time/zone.js";
import { BLOCK_NAMES, entryOf, timesWithin } from "./entries.js";
import { USUAL_OPENING } from "./gridPositions.js";
import { inLanes } from "./lanes.js";
import { pagesOf } from "./memberPages.js";
import { diariesOn, gridOf } from "./onGrid.js";

// Nothing is drawn shorter than this many minutes, so that it can be read and tapped.
const SHORTEST_CARD = 15;
const LABEL = 25;
// The share of a column left clear, to show the block beneath or to book over a cancellation.
const BESIDE_BLOCK = 0.1;
const BESIDE_CANCELLED = 0.4;

const overlap = (a, b) => a.from < b.to && b.from < a.to;

function closedAround(working) {
  const edges = [0, ...working.flat(), MINUTES_PER_DAY];
  const stretches = working.concat([null]).map((_, index) => ({ from: edges[2 * index], to: edges[2 * index + 1] }));
  return stretches.filter(({ from, to }) => from < to);
}

/** An appointment is one card, or two around its processing gap. */
function cardsOf(entry, onGrid) {
  const [start, end] = rangeOf(entry);
  const gap = gapOf(entry);
  const parts =
    gap && gap[0] > start
      ? [
          [start, gap[0]],
          [gap[1], end],
        ]
      : [[start, end]];
  return parts.flatMap((part, index) => {
    const place = onGrid(part);
    if (!place) return [];
    const to = Math.max(place.to, place.from + SHORTEST_CARD);
    const resizable = isOpen(entry) && part[1] === end && onGrid([end - 1, end]) !== null;
    return { entry, from: place.from, to, isFinish: index > 0, resizable };
  });
}

function interludesOf(entry, onGrid) {
  if (entry.status === "cancelled") return [];
  const [, end] = rangeOf(entry);
  const gap = gapOf(entry);
  return [
    [gap, isOpen(entry) ? ["Processing", "free to book"] : ["Processing"]],
    [isOpen(entry) && [end, end + (entry.bufferMin ?? 0) * MINUTE], ["Clean-up"]],
  ].flatMap(([range, words]) => {
    const place = range && onGrid(range);
    return place ? { ...place, words } : [];
  });
}

/** A cancelled appointment is drawn only while nothing has taken its place. */
function arrange(cards, blocks) {
  const live = cards.filter(({ entry }) => entry.status !== "cancelled");
  const shown = cards.filter(
    (card) => card.entry.status !== "cancelled" || !live.some((other) => overlap(card, other)),
  );
  const insetOf = (card) => {
    if (card.entry.status === "cancelled") return BESIDE_CANCELLED;
    return blocks.some((block) => overlap(card, block)) ? BESIDE_BLOCK : 0;
  };
  return inLanes(shown).map((card) => {
    const inset = card.lanes > 1 ? 0 : insetOf(card);
    return { ...card, left: inset + card.lane / card.lanes, width: (1 - inset) / card.lanes };
  });
}

/** Where a block's name can be read: after opening if it began in the night, and clear of the cards on it. */
function clearMinuteIn({ from, to }, opens, cards) {
  const candidates = [Math.max(from, opens), ...cards.map((card) => card.to).sort((a, b) => a - b)];
  const isClear = (at) =>
    at >= from && at + LABEL <= to && !cards.some((card) => overlap(card, { from: at, to: at + LABEL }));
  return candidates.find(isClear) ?? from;
}

function columnOf(business, { member, entries, blocks: records }, date) {
  const { timeZone } = business;
  const onGrid = gridOf(date, timeZone);
  const working = workingMinutes(business, member, date);
  const cards = entries.flatMap((entry) => cardsOf(entry, onGrid));
  const blocks = records.flatMap((block) => {
    const place = onGrid(rangeOf(block));
    if (!place) return [];
    return {
      ...place,
      id: block.id,
      kind: block.kind,
      title: BLOCK_NAMES[block.kind],
      note: block.kind === "timeOff" ? block.note : "Calendar",
      times: timesWithin(block, rangeOfDates(date, date, timeZone), business),
      labelAt: clearMinuteIn(place, working[0]?.[0] ?? USUAL_OPENING, cards),
    };
  });
  return {
    member,
    date,
    timeZone,
    working,
    blocks,
    closed: closedAround(working),
    interludes: entries.flatMap((entry) => interludesOf(entry, onGrid)),
    cards: arrange(cards, blocks),
  };
}

function* columnsOf(db, diaries, dates) {
  const business = yield* db.business();
  const columns = [];
  for (const { member, appointments, blocks } of diaries) {
    const entries = [];
    for (const appointment of appointments) entries.push(yield* entryOf(db, appointment, business, blocks));
    columns.push(...dates.map((date) => columnOf(business, { member, entries, blocks }, date)));
  }
  return columns;
}

/**
 * What the grid draws: a column for each member and date. `from` and `to` are minutes on the wall
 * clock, and a card's `left` and `width` are shares of its column.
 */
export function* columnsOn(db, dates, staffId) {
  return yield* columnsOf(db, yield* diariesOn(db, dates, staffId), dates);
}

/**
 * A day's `columns`, at `most` so many at once, and how many `others` there are. The page is some
 * `turns` on from the first, or from the one with the member `startingWith`.
 */
export function* pageOfDay(db, date, staffId, { most, turns, startingWith }) {
  const diaries = yield* diariesOn(db, [date], staffId);
  const pages = pagesOf(diaries, most);
  const first = pages.findIndex((page) => page.some(({ member }) => member.id === startingWith));
  const columns = yield* columnsOf(db, pages.at((Math.max(first, 0) + turns) % pages.length), [date]);
  const onGrid = gridOf(date, (yield* db.business()).timeZone);
  const isEmpty = !diaries.some(({ appointments }) => appointments.some((visit) => onGrid(rangeOf(visit))));
  return { columns, others: diaries.length - columns.length, isEmpty };
}
