import assert from "node:assert/strict";
import { test } from "node:test";

import { blocksFromEvents, countUnreadable, sameTimes, syncedRange } from "./busyTimes.js";

const timeZone = "America/New_York";
const event = (startDate, endDate, more) => ({ id: "e1", title: "Dentist", startDate, endDate, ...more });
const read = (events, { today = "2027-06-01", phoneZone = timeZone } = {}) =>
  blocksFromEvents(events, { range: syncedRange(today, timeZone), timeZone, phoneZone });
const times = (blocks) => blocks.map(({ start, end }) => `${start.slice(5, 16)} ${end.slice(5, 16)}`);
const afternoon = (more) => event("2027-06-02T18:00:00Z", "2027-06-02T19:00:00Z", more);

test("only times leave the phone, never titles", () => {
  assert.deepEqual(read([afternoon({ notes: "Private", location: "Main St" })]), [
    { deviceEventId: "e1", start: "2027-06-02T18:00:00.000Z", end: "2027-06-02T19:00:00.000Z" },
  ]);
});

test("events marked free, cancelled or declined do not block, and tentative ones do", () => {
  for (const mark of [{ availability: "free" }, { status: "cancelled" }, { status: "canceled" }, { declined: true }]) {
    assert.deepEqual(read([afternoon(mark)]), []);
  }
  assert.equal(read([afternoon({ availability: "tentative" })]).length, 1);
});

test("three occurrences of one recurring event are three blocks", () => {
  const weekly = ["02", "09", "16", "16"].map((day) => event(`2027-06-${day}T18:00Z`, `2027-06-${day}T19:00Z`));
  assert.equal(read(weekly).length, 3);
});

test("a holiday from 1 to 14 June blocks 7 to 13 June", () => {
  const holiday = event("2027-06-01T00:00:00Z", "2027-06-15T00:00:00Z", { allDay: true });
  assert.deepEqual(times(read([holiday], { today: "2027-06-07" })), ["06-07T04:00 06-15T04:00"]);
});

test("an all-day event covers that local date only, however the phone reports it", () => {
  const reports = [
    ["2027-06-02T00:00:00Z", "2027-06-03T00:00:00Z", timeZone],
    ["2027-06-02T00:00:00Z", "2027-06-03T00:00:00Z", "Asia/Tokyo"],
    ["2027-06-02T04:00:00Z", "2027-06-03T03:59:59Z", timeZone],
    ["2027-06-01T15:00:00Z", "2027-06-02T14:59:59Z", "Asia/Tokyo"],
    ["2027-06-02T00:00:00Z", "2027-06-02T23:59:59Z", "UTC"],
  ];
  for (const [start, end, phoneZone] of reports) {
    assert.deepEqual(times(read([event(start, end, { allDay: true })], { phoneZone })), ["06-02T04:00 06-03T04:00"]);
  }
});

test("an event with no length, no dates or outside the range is left out", () => {
  const odd = [
    event("2027-06-02T18:00Z", "2027-06-02T18:00Z"),
    event(undefined, undefined, { allDay: true }),
    event("2027-05-02T18:00Z", "2027-05-02T19:00Z"),
  ];
  assert.deepEqual([read(odd), countUnreadable(odd)], [[], 1]);
});

test("dates in any phone language's digits are read", () => {
  for (const numberingSystem of ["arab", "arabext", "beng", "deva", "mymr", "thai", "tibt", "olck"]) {
    const local = (text) => text.replace(/\d/g, (digit) => Number(digit).toLocaleString("en", { numberingSystem }));
    const events = [event(local("2027-06-03T18:45:00.000Z"), local("2027-06-03T19:00:00.000Z"))];
    assert.deepEqual([times(read(events)), countUnreadable(events)], [["06-03T18:45 06-03T19:00"], 0]);
  }
});

test("an unchanged calendar is recognised in any order", () => {
  const blocks = read([afternoon(), event("2027-06-03T18:00Z", "2027-06-03T19:00Z")]);
  assert.ok(sameTimes(blocks, [...blocks].reverse()));
  assert.ok(!sameTimes(blocks, blocks.slice(1)));
});
