import assert from "node:assert/strict";
import { after, test } from "node:test";

import { proposeVisit } from "../../domain/schedule/booking/drafts.js";
import { waysRound, waysRoundDate } from "../../domain/schedule/booking/otherTimes.js";
import { choosing, reviewProposal } from "../../domain/schedule/booking/proposals.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { openSchedule } from "../testing/openSchedule.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const now = () => Date.parse("2027-01-11T12:00:00Z");
const server = await startTestServer({ now });
after(() => server.close());

const open = () => openSchedule(server, "2027-03-02");
const read = (salon, query, ...args) => server.services.records.read(salon.business.id, query, ...args);
const timeOf = ({ start }) => formatDayAndTime(start, { timeZone: "America/New_York" });
const weekly = (items, count) => ({
  type: "visit.book",
  data: { id: newId(), items, repeat: { everyWeeks: 1, count } },
});

test("a visit runs back to back, waits for clean-up, and is booked all or none", async () => {
  const salon = await open();
  const ben = await salon.addMember("Ben");
  const colour = await salon.addService({ bufferMin: 15 });
  const part = (service, staffId) => ({ id: newId(), service, staffId, minutes: service.durationMin });
  const parts = [part(colour, salon.ana), part(salon.service, salon.ana), part(salon.service, ben)];
  const { type, data } = proposeVisit(
    { id: newId(), when: { date: salon.date, clock: "10:00" }, parts },
    "America/New_York",
  );

  const obstacle = await salon.book("13:30", { staffId: ben });
  assert.equal((await salon.owner.attempt(type, data)).status, 409);
  assert.equal((await salon.appointments()).length, 1);

  await salon.owner.change("appointment.move", { id: obstacle.id, start: salon.at("16:00") });
  await salon.owner.change(type, data);
  const visit = (await salon.appointments()).slice(0, 3);
  assert.deepEqual(
    visit.map(({ start }) => start),
    ["10:00", "11:45", "12:45"].map((clock) => salon.at(clock)),
  );
  assert.ok(visit.every(({ visitId }) => visitId && visitId === visit[0].visitId));

  await salon.owner.change("appointment.move", { id: visit[1].id, start: salon.at("12:15"), scope: "visit" });
  const moved = (await salon.appointments()).slice(0, 3);
  assert.deepEqual(
    moved.map(({ start }) => start),
    ["10:30", "12:15", "13:15"].map((clock) => salon.at(clock)),
  );
});

test("the services of one visit cannot overlap each other", async () => {
  const salon = await open();
  const items = [salon.booking("10:00"), salon.booking("10:30")];
  assert.equal((await salon.owner.attempt("visit.book", { id: newId(), items })).status, 409);
});

test("a series shows its clashes before saving, and can leave those dates out", async () => {
  const salon = await open();
  await salon.book("10:30", { start: salon.at("10:30", "2027-03-16") });
  const series = weekly([salon.booking("10:00")], 4);
  const { dates } = await read(salon, reviewProposal, series, now());
  assert.deepEqual(
    dates.map(({ clash }) => clash),
    [null, null, "Ana is already booked", null],
  );
  assert.equal((await salon.owner.attempt(series.type, series.data)).status, 409);

  await salon.owner.change(series.type, { ...series.data, repeat: { ...series.data.repeat, skip: [2] } });
  assert.deepEqual((await salon.appointments()).filter(({ seriesId }) => seriesId).map(timeOf), [
    "Tue 2 March, 10:00 am",
    "Tue 9 March, 10:00 am",
    "Tue 23 March, 10:00 am",
  ]);
});

test("a series has at most 52 dates", async () => {
  const salon = await open();
  assert.equal((await salon.owner.attempt("visit.book", weekly([salon.booking("10:00")], 53).data)).status, 422);
  await salon.owner.change("visit.book", weekly([salon.booking("10:00")], 52).data);
  assert.equal((await salon.appointments()).length, 52);
});

test("one of a series, or it and all following, can be moved and cancelled", async () => {
  const salon = await open();
  const { owner, at } = salon;
  const ben = await salon.addMember("Ben");
  await owner.change("visit.book", weekly([salon.booking("10:00")], 4).data);
  const [first, second, third] = await salon.appointments();

  await owner.change("appointment.move", { id: first.id, start: at("09:00") });
  // The second lands on the third's old time, which is no clash since the third moves too.
  const move = { start: at("10:30", "2027-03-16"), end: at("12:00", "2027-03-16"), staffId: ben };
  await owner.change("appointment.move", { id: second.id, ...move, scope: "following" });
  await owner.change("appointment.setStatus", {
    id: third.id,
    status: "cancelled",
    cancelReason: "Moved away",
    scope: "following",
  });

  const after = await salon.appointments();
  assert.deepEqual(
    after.map((one) => [timeOf(one), one.staffId, one.status, one.cancelReason]),
    [
      ["Tue 2 March, 9:00 am", salon.ana, "confirmed", null],
      ["Tue 16 March, 10:30 am", ben, "confirmed", null],
      ["Tue 23 March, 10:30 am", ben, "cancelled", "Moved away"],
      ["Tue 30 March, 10:30 am", ben, "cancelled", "Moved away"],
    ],
  );
  assert.equal(after[3].end, at("12:00", "2027-03-30"));
});

test("moving a series onto a clash on any date moves nothing", async () => {
  const salon = await open();
  await salon.owner.change("visit.book", weekly([salon.booking("10:00")], 3).data);
  await salon.book("14:00", { start: salon.at("14:00", "2027-03-16") });
  const before = await salon.appointments();
  const answer = await salon.owner.attempt("appointment.move", {
    id: before[0].id,
    start: salon.at("14:00"),
    scope: "following",
  });
  assert.equal(answer.body.error.message, "Ana is already booked on Tue 16 March, 2:00 pm.");
  assert.deepEqual(await salon.appointments(), before);
});

test("the ways round a clash are a free colleague, then the nearest free times", async () => {
  const salon = await open();
  await salon.addMember("Ben", { serviceIds: [] });
  await salon.addMember("Chloe");
  await salon.book("12:30");
  const wanted = { type: "appointment.book", data: salon.booking("13:05") };
  const ways = await read(salon, waysRound, wanted, { now: now() });
  assert.deepEqual(
    ways.map((way) => `${timeOf(way).split(", ")[1]} ${way.memberName}`),
    ["1:05 pm Chloe", "1:30 pm Ana", "11:30 am Ana", "1:45 pm Ana"],
  );
  await salon.owner.change(ways[0].proposal.type, ways[0].proposal.data);
  assert.equal((await salon.appointments())[1].staffId, ways[0].staffId);
});

test("with nobody free at the very time, a colleague who is free sooner comes first", async () => {
  const salon = await open();
  const chloe = await salon.addMember("Chloe");
  await salon.book("09:00", { end: salon.at("13:15") });
  await salon.book("10:00", { staffId: chloe });
  const ways = await read(salon, waysRound, { type: "appointment.book", data: salon.booking("10:45") }, { now: now() });
  assert.deepEqual(
    ways.slice(0, 2).map((way) => `${timeOf(way).split(", ")[1]} ${way.memberName}`),
    ["11:00 am Chloe", "1:15 pm Ana"],
  );
});

test("following dates take the new time or member itself, though this one was changed alone before", async () => {
  const salon = await open();
  const { owner, at } = salon;
  const [ben, chloe] = [await salon.addMember("Ben"), await salon.addMember("Chloe")];
  await owner.change("visit.book", {
    id: newId(),
    items: [salon.booking("10:00")],
    repeat: { everyWeeks: 2, count: 3 },
  });
  const [{ id }] = await salon.appointments();
  async function aloneThenFollowing(alone, following) {
    await owner.change("appointment.move", { id, ...alone });
    const data = { id, ...following, scope: "following" };
    const { dates } = await read(salon, reviewProposal, { type: "appointment.move", data }, now());
    await owner.change("appointment.move", data);
    assert.deepEqual(dates.map(timeOf), (await salon.appointments()).map(timeOf));
    return dates.map((date) => `${timeOf(date)} ${date.memberName}`);
  }

  assert.deepEqual(await aloneThenFollowing({ start: at("15:00") }, { start: at("11:00") }), [
    "Tue 2 March, 11:00 am Ana",
    "Tue 16 March, 11:00 am Ana",
    "Tue 30 March, 11:00 am Ana",
  ]);
  await aloneThenFollowing({ staffId: ben }, { staffId: chloe });
  assert.deepEqual(
    await aloneThenFollowing({ start: at("11:00", "2027-03-05") }, { start: at("09:00", "2027-03-03") }),
    ["Wed 3 March, 9:00 am Chloe", "Wed 17 March, 9:00 am Chloe", "Wed 31 March, 9:00 am Chloe"],
  );
  await aloneThenFollowing({ staffId: ben }, { staffId: ben });
  assert.ok((await salon.appointments()).every(({ staffId }) => staffId === ben));
});

test("each clashing date of a series is skipped, or takes another time or member, by itself", async () => {
  const salon = await open();
  const ben = await salon.addMember("Ben");
  for (const day of ["09", "16", "23"]) await salon.book("10:00", { start: salon.at("10:00", `2027-03-${day}`) });
  const series = weekly([salon.booking("10:00")], 5);
  const waysOn = (occurrence) => read(salon, waysRoundDate, series, occurrence, { now: now() });
  const choices = [(await waysOn(1))[0], (await waysOn(2))[1], { occurrence: 3, skip: true }];
  await salon.owner.change(series.type, choosing(series, choices).data);
  assert.deepEqual(
    (await salon.appointments()).filter(({ seriesId }) => seriesId).map((one) => [timeOf(one), one.staffId]),
    [
      ["Tue 2 March, 10:00 am", salon.ana],
      ["Tue 9 March, 10:00 am", ben],
      ["Tue 16 March, 11:00 am", salon.ana],
      ["Tue 30 March, 10:00 am", salon.ana],
    ],
  );
});
