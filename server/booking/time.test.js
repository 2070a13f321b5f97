import assert from "node:assert/strict";
import { after, test } from "node:test";

import { datesFrom } from "../../domain/time/dates.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { dateOf, instantAt, minutesOf, rangeOfDates } from "../../domain/time/zone.js";
import { openSchedule } from "../testing/openSchedule.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

// The host, like a phone abroad, is in a zone that no business here uses.
process.env.TZ = "Asia/Tokyo";
const NEW_YORK = "America/New_York";

const server = await startTestServer({ now: () => Date.parse("2027-01-11T12:00:00Z") });
after(() => server.close());

async function shownOn({ business }, kind, date) {
  const range = rangeOfDates(date, date, business.timeZone);
  return (await server.services.records.read(business.id, (db) => db.during(kind, ...range))).length;
}

test("on the day the clocks change, the first slot is 13:00Z and reads 09:00", async () => {
  const [first] = await (await openSchedule(server, "2027-03-14")).freeStarts();
  assert.equal(first, "2027-03-14T13:00:00.000Z");
  assert.equal(minutesOf(first, NEW_YORK), 9 * 60);
});

test("a series keeps its time on the wall clock across a clock change", async () => {
  const salon = await openSchedule(server, "2027-02-16");
  await salon.owner.change("visit.book", {
    id: newId(),
    items: [salon.booking("10:00")],
    repeat: { everyWeeks: 4, count: 2 },
  });
  const starts = (await salon.appointments()).map(({ start }) => start);
  assert.deepEqual(starts, ["2027-02-16T15:00:00.000Z", "2027-03-16T14:00:00.000Z"]);
});

test("a phone in Tokyo shows a booking in the business's zone", () => {
  assert.equal(new Date("2027-06-01T22:00Z").getDate(), 2);
  assert.equal(formatDayAndTime("2027-06-01T22:00Z", { timeZone: NEW_YORK }), "Tue 1 June, 6:00 pm");
});

test("a Berlin week over the clock change has each date once", async () => {
  const timeZone = "Europe/Berlin";
  const dates = datesFrom("2027-10-29", 7);
  const days = dates.map((date) => Number(dateOf(instantAt(date, 0, timeZone), timeZone).slice(8)));
  assert.deepEqual(days, [29, 30, 31, 1, 2, 3, 4]);
  const starts = await (await openSchedule(server, dates[0], { timeZone })).freeStarts({ to: dates[6] });
  const openings = starts.filter((start) => minutesOf(start, timeZone) === 9 * 60);
  assert.deepEqual(
    openings.map((start) => dateOf(start, timeZone)),
    dates,
  );
});

test("open until 24:00, an hour fits at 23:00 and shows on that day only", async () => {
  const salon = await openSchedule(server, "2027-01-12", { hours: { tue: [["18:00", "24:00"]] } });
  assert.equal((await salon.freeStarts()).at(-1), salon.at("23:00"));
  assert.equal((await salon.askToBook("23:00")).status, 201);
  assert.equal(await shownOn(salon, "appointments", "2027-01-12"), 1);
  assert.equal(await shownOn(salon, "appointments", "2027-01-13"), 0);
});

test("a block from Monday night to Tuesday 10:00 shows on both days and conflicts with Tuesday 09:00", async () => {
  const salon = await openSchedule(server, "2027-01-19");
  const [start, end] = [salon.at("22:00", "2027-01-18"), salon.at("10:00")];
  const blocks = [{ deviceEventId: "night", start, end }];
  await salon.owner.change("calendarBlocks.replace", { staffId: salon.ana, from: start, to: end, blocks });
  assert.equal(await shownOn(salon, "calendarBlocks", "2027-01-18"), 1);
  assert.equal(await shownOn(salon, "calendarBlocks", "2027-01-19"), 1);
  assert.equal((await salon.owner.attempt("appointment.book", salon.booking("09:00"))).body.error.code, "conflict");
  assert.equal((await salon.freeStarts())[0], end);
});
