import assert from "node:assert/strict";
import { test } from "node:test";

import { Tables } from "../../../store/sync/Tables.js";
import { RecordReader, runSync } from "../../core/RecordReader.js";
import { WEEKDAYS } from "../../time/dates.js";
import { colleaguesFor } from "./colleagues.js";
import { columnsOn, pageOfDay } from "./columns.js";
import { dayList, visibleTeam } from "./entries.js";
import {
  beyondView,
  dropTarget,
  firstMinuteToShow,
  grabAt,
  scrolledToShow,
  slotAround,
  startOfSlot,
} from "./gridPositions.js";
import { judgeDrop } from "./judgeDrop.js";
import { inLanes } from "./lanes.js";
import { pagesOf } from "./memberPages.js";
import { isDate, weekAround, weeksOfMonth } from "./periods.js";
import { teamWeek } from "./teamWeek.js";
import { periodOfTimes, timesOfPeriod, wholeDay } from "./timeOffTimes.js";

const timeZone = "America/New_York";
const DATE = "2027-06-01";
const NOW = Date.parse("2027-01-01");
const ONE_PAGE = { most: 10, turns: 0 };
const june = (day, clock) => new Date(`2027-06-0${day}T${clock}-04:00`).toISOString();
const places = (items) => items.map(({ from, to }) => [from / 60, to / 60]);

function salon() {
  const tables = new Tables();
  const add = (kind, record) => tables.of(kind).set(record.id, record);
  const hours = Object.fromEntries(
    WEEKDAYS.map((day) => [
      day,
      [
        ["09:00", "12:00"],
        ["13:00", "17:00"],
      ],
    ]),
  );
  add("businesses", { id: "b", timeZone, hours });
  add("staff", { id: "ana", name: "Ana", role: "owner", active: true, createdAt: "1" });
  add("staff", { id: "ben", name: "Ben", role: "staff", active: true, createdAt: "2" });
  add("services", { id: "cut", name: "Cut" });
  const read = (query, ...args) => runSync(query(new RecordReader("b"), ...args), tables.answer);
  return {
    add,
    read,
    column: (date = DATE, staffId = "ana") => read(columnsOn, [date], [staffId])[0],
    book: (id, start, end, more) =>
      add("appointments", { id, start, end, staffId: "ana", serviceId: "cut", status: "confirmed", ...more }),
  };
}

test("on the day the clocks change, 13:00Z is drawn on the 09:00 row, and that row books 13:00Z", () => {
  const { book, column } = salon();
  book("a", "2027-03-14T13:00:00.000Z", "2027-03-14T14:00:00.000Z");
  assert.deepEqual(places(column("2027-03-14").cards), [[9, 10]]);
  assert.equal(startOfSlot(column("2027-03-14"), slotAround(9 * 60 + 14)), "2027-03-14T13:00:00.000Z");
});

test("a booking at 22:00Z shows on 1 June at 18:00, and one that ends at midnight shows on that day only", () => {
  const { book, column, read } = salon();
  book("a", "2027-06-01T22:00:00.000Z", "2027-06-01T23:00:00.000Z");
  book("b", june(1, "23:00"), june(2, "00:00"), { bufferMin: 15 });
  assert.deepEqual(places(column().cards), [
    [18, 19],
    [23, 24],
  ]);
  assert.deepEqual(column("2027-06-02").cards, []);
  assert.deepEqual(read(dayList, "2027-06-02").entries, []);
});

test("a block overnight shows on both days, and marks the appointment under it", () => {
  const { add, book, column } = salon();
  add("calendarBlocks", { id: "k", staffId: "ana", start: june(1, "22:00"), end: june(2, "10:00") });
  book("under", june(2, "09:00"), june(2, "10:00"));
  book("after", june(2, "10:00"), june(2, "11:00"));
  assert.deepEqual(places([...column().blocks, ...column("2027-06-02").blocks]), [
    [22, 24],
    [0, 10],
  ]);
  assert.deepEqual(
    column("2027-06-02").cards.map(({ entry }) => entry.blocked),
    [true, false],
  );
});

test("a column has the hours of its date, and names a late start", () => {
  const { add, column, read } = salon();
  assert.deepEqual(
    [
      column().hours,
      column()
        .working.flat()
        .map((minute) => minute / 60),
    ],
    ["9–5", [9, 12, 13, 17]],
  );
  add("shifts", { id: "s", staffId: "ben", date: DATE, ranges: [["10:30", "17:00"]] });
  const [, ben] = read(columnsOn, [DATE]);
  assert.deepEqual([ben.hours, ben.captions.map(({ words }) => words)], ["10:30–5", [["From 10:30 am"]]]);
});

test("the day leaves out whoever is off or takes no appointments, until they have one", () => {
  const { add, book, read } = salon();
  const names = (staffIds) =>
    read(pageOfDay, DATE, staffIds, ONE_PAGE)
      .columns.map(({ name }) => name)
      .join();
  add("staff", { id: "rae", name: "Rae", active: true, bookable: false, createdAt: "3" });
  assert.equal(names(), "Ana,Ben");
  add("timeOff", { id: "t", staffId: "ben", start: june(1, "08:00"), end: june(1, "18:00") });
  book("a", june(1, "10:00"), june(1, "11:00"), { staffId: "ben", status: "cancelled" });
  assert.deepEqual([names(), names(["ben"])], ["Ana", "Ben"]);
  add("shifts", { id: "s", staffId: "ana", date: DATE, ranges: [] });
  assert.equal(names(), "Ana,Ben", "A day on which everyone is off can still be booked.");
  book("a", june(1, "10:00"), june(1, "11:00"), { staffId: "ben" });
  book("b", june(1, "10:00"), june(1, "11:00"), { staffId: "rae" });
  assert.equal(names(), "Ben,Rae");
});

test("a room's column holds a visit through its gap, and shows a colleague's without a name", () => {
  const { add, book, column, read } = salon();
  add("resources", { id: "r", name: "Room 1", active: true });
  book("a", june(1, "10:00"), june(1, "11:30"), { resourceId: "r", gapStartMin: 30, gapMin: 30 });
  add("resourceHolds", { id: "h", resourceId: "r", start: june(1, "14:00"), end: june(1, "15:00") });
  const [room] = read(pageOfDay, DATE, null, { ...ONE_PAGE, byRoom: true }).columns;
  assert.deepEqual([places(room.cards), places(room.blocks)], [[[10, 11.5]], [[14, 15]]]);
  assert.deepEqual([room.cards[0].where, column().cards[0].where, room.blocks[0].title], ["Ana", "Room 1", "In use"]);
  assert.equal(dropTarget(grabAt(room, 0.5, 610), room, 640).move.staffId, "ana");
});

test("a day opens at its first appointment, today at now, and counts what is out of view", () => {
  const { book, column } = salon();
  const opensAt = (now) => firstMinuteToShow([column()], Date.parse(now)) + 20;
  assert.equal(opensAt("2027-05-31T19:45Z"), 9 * 60);
  book("a", june(1, "11:00"), june(1, "12:00"));
  book("b", june(1, "16:00"), june(1, "17:00"));
  assert.deepEqual(["2027-05-31T19:45Z", june(1, "15:00"), june(1, "22:00")].map(opensAt), [11 * 60, 14 * 60, 11 * 60]);
  const beyond = (from, to) => beyondView([column()], { from: from * 60, to: to * 60 });
  assert.deepEqual(beyond(14, 18), { side: "earlier", count: 1, minute: 640 });
  assert.deepEqual(beyond(5, 9), { side: "later", count: 2, minute: 640 });
  assert.equal(beyond(10, 14), null);
  const toShow = (hour) => scrolledToShow([column()], { minute: hour * 60, inView: { from: 480, to: 840 } });
  assert.deepEqual([11, 16, 22].map(toShow), [480, 720, 1240]);
});

test("a new booking leaves every other card as it was", () => {
  const { book, column } = salon();
  book("z", june(1, "11:00"), june(1, "12:00"), { createdAt: "1" });
  const before = column().cards;
  book("a", june(1, "09:00"), june(1, "10:00"), { createdAt: "2" });
  assert.deepEqual(column().cards.slice(1), before);
});

test("a gap is called free to book only where nothing covers it", () => {
  const { add, book, column } = salon();
  book("colour", june(1, "10:00"), june(1, "11:30"), { gapStartMin: 30, gapMin: 30 });
  assert.deepEqual(column().captions, [{ at: 630, words: ["Processing", "free to book"] }]);
  add("timeOff", { id: "t", staffId: "ana", start: june(1, "10:30"), end: june(1, "11:00") });
  assert.deepEqual(column().captions, []);
});

test("the week's free time leaves out short gaps and what has passed", () => {
  const { book, read } = salon();
  book("a", june(1, "13:15"), june(1, "16:00"));
  const freeAt = (now) => read(teamWeek, [DATE], ["ana"], Date.parse(now)).rows[0].days[0].freeMin;
  assert.deepEqual([june(1, "06:00"), june(1, "11:00"), june(1, "16:45"), june(2, "06:00")].map(freeAt), [
    240,
    120,
    0,
    null,
  ]);
});

test("a processing gap splits a card, and what is booked in the gap keeps the full width", () => {
  const { book, column } = salon();
  book("colour", june(1, "10:00"), june(1, "11:30"), { gapStartMin: 30, gapMin: 30 });
  book("trim", june(1, "10:30"), june(1, "11:00"));
  const { cards } = column();
  assert.deepEqual(places(cards), [
    [10, 10.5],
    [10.5, 11],
    [11, 11.5],
  ]);
  assert.deepEqual(
    cards.map(({ width, resizable }) => [width, resizable]),
    [
      [1, false],
      [1, true],
      [1, true],
    ],
  );
});

test("overlaps sit side by side, and a cancellation gives way to its replacement", () => {
  const lanes = inLanes([
    { from: 0, to: 60 },
    { from: 30, to: 90 },
    { from: 60, to: 80 },
    { from: 90, to: 99 },
  ]);
  assert.deepEqual(
    lanes.map(({ lane, lanes }) => `${lane}/${lanes}`),
    ["0/2", "1/2", "0/2", "0/1"],
  );

  const { book, column, read } = salon();
  book("gone", june(1, "10:00"), june(1, "11:00"), { status: "cancelled" });
  assert.equal(column().cards.length, 1);
  book("new", june(1, "10:00"), june(1, "11:00"));
  assert.deepEqual(
    column().cards.map(({ entry }) => entry.id),
    ["new"],
  );
  assert.equal(read(dayList, DATE).entries.length, 2);
});

test("a former member keeps a column while they have appointments, and staff see only their own", () => {
  const { add, book, read } = salon();
  add("staff", { id: "cy", name: "Cy", active: false, createdAt: "3" });
  book("a", june(1, "10:00"), june(1, "11:00"), { staffId: "cy" });
  assert.deepEqual(
    [DATE, "2027-06-02"].map((date) => read(columnsOn, [date]).length),
    [3, 2],
  );
  assert.deepEqual(
    ["ana", "ben"].map((id) => read(visibleTeam, id).length),
    [2, 1],
  );
});

test("a drag snaps to five minutes and keeps the length, and a resize never ends before the start", () => {
  const { book, column } = salon();
  book("a", june(1, "10:00"), june(1, "11:00"));
  const body = grabAt(column(), 0.5, 610);
  assert.equal(dropTarget(body, column(), 612).changed, false);
  assert.deepEqual(dropTarget(body, column("2027-06-03", "ben"), 644).move, {
    id: "a",
    staffId: "ben",
    start: june(3, "10:35"),
    end: june(3, "11:35"),
  });
  const edge = grabAt(column(), 0.5, 656);
  assert.equal(dropTarget(edge, column(), 687).move.end, june(1, "11:30"));
  assert.equal(dropTarget(edge, column(), 0).move.end, june(1, "10:05"));
  book("a", june(1, "10:00"), june(1, "11:00"), { status: "completed" });
  assert.equal(grabAt(column(), 0.5, 610), null);
});

test("a drop is judged free, a caution, a conflict or impossible", () => {
  const { add, book, read } = salon();
  add("staff", { id: "cy", name: "Cy", active: true, createdAt: "3", serviceIds: [] });
  book("a", june(1, "10:00"), june(1, "11:00"));
  book("b", june(1, "10:00"), june(1, "11:00"), { staffId: "ben" });
  const judge = (staffId, from, to) =>
    read(judgeDrop, { id: "a", staffId, start: june(1, from), end: june(1, to) }, NOW).level;
  assert.equal(judge("ana", "10:30", "11:30"), "free");
  assert.equal(judge("ana", "11:30", "12:30"), "caution");
  assert.equal(judge("ben", "10:30", "11:30"), "conflict");
  assert.equal(judge("cy", "10:00", "11:00"), "impossible");
  assert.deepEqual(
    read(colleaguesFor, "a", NOW).map(({ words }) => words),
    ["Ben is already booked"],
  );
});

test("the team's week counts each day without cancellations, and stretches to a late booking", () => {
  const { book, read } = salon();
  book("a", june(1, "19:00"), june(1, "19:30"));
  book("b", june(2, "10:00"), june(2, "11:00"), { status: "cancelled" });
  const { rows, hours } = read(teamWeek, weekAround(DATE), null, NOW);
  assert.deepEqual(
    rows[0].days.map(({ count }) => count),
    [0, 1, 0, 0, 0, 0, 0],
  );
  assert.deepEqual(places([hours]), [[9, 20]]);
});

test("a team is split into even pages that leave nobody out", () => {
  const sizes = (count, most) => pagesOf(Array.from({ length: count }), most).map((page) => page.length);
  assert.deepEqual([sizes(1, 3), sizes(4, 3), sizes(7, 3), sizes(12, 11)], [[1], [2, 2], [3, 2, 2], [6, 6]]);
});

test("a whole day off runs between local midnights, also when the day is 23 hours long", () => {
  const period = periodOfTimes(wholeDay("2027-03-14"), timeZone);
  assert.deepEqual(period, { start: "2027-03-14T05:00:00.000Z", end: "2027-03-15T04:00:00.000Z" });
  assert.deepEqual(timesOfPeriod(period, timeZone), wholeDay("2027-03-14"));
});

test("a month has each of its days once, and a date from an address is checked", () => {
  assert.equal(weeksOfMonth("2028-02-10").flat().filter(Boolean).length, 29);
  assert.deepEqual(["2027-02-28", "2027-02-30", "soon", undefined].map(isDate), [true, false, false, false]);
});
