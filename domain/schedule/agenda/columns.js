import { rangeOf } from "../../time/ranges.js";
import { gapOf, isOpen } from "../heldTime.js";
import { formatHour, formatHoursBriefly } from "../../time/format.js";
import { MINUTE } from "../../time/units.js";
import { rangeOfDates } from "../../time/zone.js";
import { arrange, cardsOf } from "./cards.js";
import { diariesOn, isOff, roomDiariesOn } from "./diaries.js";
import { BLOCK_NAMES, entryOf, timesWithin } from "./entries.js";
import { USUAL_OPENING } from "./gridPositions.js";
import { pagesOf } from "./memberPages.js";
import { gridOf, overlap } from "./onGrid.js";

// The minutes that a line of words takes.
const LINE = 12;

/** The first minute of a stretch at which some lines of words are clear of all that is `drawn`, if there is one. */
function clearMinuteIn({ from, to }, lines, drawn) {
  const candidates = [from, ...drawn.map((item) => item.to).sort((a, b) => a - b)];
  const isClear = (room) => room.from >= from && room.to <= to && !drawn.some((item) => overlap(item, room));
  return candidates.find((at) => isClear({ from: at, to: at + lines * LINE }));
}

/** An appointment's processing gap and its clean-up. */
function interludesOf(entry, onGrid, inRoom) {
  if (entry.status === "cancelled") return [];
  const [, end] = rangeOf(entry);
  return [
    [!inRoom && gapOf(entry), isOpen(entry) ? ["Processing", "free to book"] : ["Processing"]],
    [isOpen(entry) && [end, end + (entry.bufferMin ?? 0) * MINUTE], ["Clean-up"]],
  ].flatMap(([range, words]) => {
    const place = range && onGrid(range);
    return place ? { ...place, words } : [];
  });
}

/** Words for a member who starts after, or ends before, the `others`. */
function shiftEdges(working, others, business) {
  if (!working.length) return [];
  const [starts, ends] = [working[0][0], working.at(-1)[1]];
  const edge = (from, verb, minute) => ({ from, to: from + LINE, words: [`${verb} ${formatHour(minute, business)}`] });
  return [
    others.some(([from]) => from < starts) && edge(starts - LINE, "From", starts),
    others.some(([, to]) => to > ends) && edge(ends, "Until", ends),
  ].filter(Boolean);
}

function columnOf(business, { id, name, isRoom, entries, blocks: records, workingOn }, date, others) {
  const { timeZone } = business;
  const onGrid = gridOf(date, timeZone);
  const working = workingOn[date];
  const cards = entries.flatMap((entry) => cardsOf(entry, onGrid, business, isRoom));
  const blocks = records.flatMap((block) => {
    const place = onGrid(rangeOf(block));
    if (!place) return [];
    // One that began in the night is named where the day starts.
    const inDaytime = { ...place, from: Math.max(place.from, working[0]?.[0] ?? USUAL_OPENING) };
    return {
      ...place,
      id: block.id,
      kind: block.kind,
      title: BLOCK_NAMES[block.kind],
      note: block.kind === "calendarBlocks" ? "Calendar" : block.note,
      times: timesWithin(block, rangeOfDates(date, date, timeZone), business),
      labelAt: clearMinuteIn(inDaytime, 2, cards) ?? place.from,
    };
  });
  const interludes = entries.flatMap((entry) => interludesOf(entry, onGrid, isRoom));
  const captions = [...interludes, ...shiftEdges(working, others, business)]
    .map(({ words, ...stretch }) => ({ words, at: clearMinuteIn(stretch, words.length, [...cards, ...blocks]) }))
    .filter(({ at }) => at !== undefined);
  return {
    name,
    staffId: isRoom ? undefined : id,
    resourceId: isRoom ? id : undefined,
    hours: working.length ? formatHoursBriefly(working[0][0], working.at(-1)[1], business) : null,
    date,
    timeZone,
    working,
    blocks,
    interludes,
    captions,
    cards: arrange(cards, blocks),
  };
}

function* columnsOf(db, diaries, dates) {
  const business = yield* db.business();
  const hoursOfAll = (date) => diaries.flatMap(({ workingOn }) => workingOn[date]);
  const columns = [];
  for (const diary of diaries) {
    const entries = [];
    for (const appointment of diary.appointments) entries.push(yield* entryOf(db, appointment, business, diary.blocks));
    columns.push(...dates.map((date) => columnOf(business, { ...diary, entries }, date, hoursOfAll(date))));
  }
  return columns;
}

/** What the grid draws: a column for each member and date. `from`, `to` and `at` are minutes on the wall clock. */
export function* columnsOn(db, dates, staffIds) {
  return yield* columnsOf(db, yield* diariesOn(db, dates, staffIds), dates);
}

/** Those who are off with nothing booked are left out, unless that is everyone. */
function* diariesAtWork(db, date, staffIds, onGrid) {
  const diaries = yield* diariesOn(db, [date], staffIds);
  const atWork = diaries.filter((diary) => !isOff(diary, date, onGrid));
  return atWork.length ? atWork : diaries;
}

/**
 * A day's `columns`, by member or `byRoom`, at `most` so many at once, and how many `others` there are. The page
 * is some `turns` on from the first, or from the one with the member `startingWith`.
 */
export function* pageOfDay(db, date, staffIds, { most, turns, startingWith, byRoom }) {
  const onGrid = gridOf(date, (yield* db.business()).timeZone);
  const diaries = yield* byRoom ? roomDiariesOn(db, date) : diariesAtWork(db, date, staffIds, onGrid);
  const pages = pagesOf(diaries, most);
  const first = pages.findIndex((page) => page.some(({ id }) => id === startingWith));
  const columns = yield* columnsOf(db, pages.at((Math.max(first, 0) + turns) % pages.length), [date]);
  const bookingsIn = ({ appointments, blocks }) => (byRoom ? [...appointments, ...blocks] : appointments);
  const isEmpty = !diaries.some((diary) => bookingsIn(diary).some((visit) => onGrid(rangeOf(visit))));
  return { columns, others: diaries.length - columns.length, isEmpty };
}
