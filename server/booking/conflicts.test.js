import assert from "node:assert/strict";
import { after, test } from "node:test";

import { appointmentsUnder } from "../../domain/schedule/conflicts.js";
import { reviewProposal } from "../../domain/schedule/booking/proposals.js";
import { openSchedule } from "../testing/openSchedule.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const now = () => Date.parse("2027-01-11T12:00:00Z");
const server = await startTestServer({ now });
after(() => server.close());

const open = () => openSchedule(server, "2027-01-12");
const tryBooking = async (salon, clock, fields) =>
  (await salon.owner.attempt("appointment.book", salon.booking(clock, fields))).status;
const review = (salon, data) =>
  server.services.records.read(salon.business.id, reviewProposal, { type: "appointment.book", data }, now());

test("an overlap is refused until the owner overrides it, and the override is recorded", async () => {
  const salon = await open();
  await salon.book("10:00");
  const second = salon.booking("10:30", { end: salon.at("11:00") });
  const { status, body } = await salon.owner.attempt("appointment.book", second);
  assert.deepEqual([status, body.error.code], [409, "conflict"]);
  assert.equal(body.error.message, "Ana is already booked on Tue 12 January, 10:30 am.");
  assert.equal((await salon.appointments()).length, 1);

  await salon.owner.change("appointment.book", { ...second, override: true });
  const saved = await salon.owner.record("appointments", second.id);
  assert.deepEqual([saved.status, saved.override, saved.overriddenBy], ["confirmed", true, salon.ana]);
  await salon.owner.change("appointment.move", { id: second.id, start: salon.at("11:00") });
  assert.equal((await salon.owner.record("appointments", second.id)).override, false);
});

test("times that only touch, and a colleague's time, do not conflict; a request does", async () => {
  const salon = await open();
  await salon.askToBook("10:00");
  assert.equal(await tryBooking(salon, "10:55"), 409);
  assert.equal(await tryBooking(salon, "09:00"), 200);
  assert.equal(await tryBooking(salon, "11:00"), 200);
  assert.equal(await tryBooking(salon, "10:00", { staffId: await salon.addMember("Ben") }), 200);
});

test("staff cannot override, or touch a colleague's schedule", async () => {
  const salon = await open();
  const ben = await salon.addStaff();
  const { staffId } = ben.user;
  const anas = await salon.book("10:00");
  const own = await ben.change("appointment.book", salon.booking("10:00", { staffId }));
  const period = { start: salon.at("14:00"), end: salon.at("15:00") };
  const before = await salon.appointments();
  for (const [type, data] of [
    ["appointment.book", salon.booking("10:30", { staffId, override: true })],
    ["appointment.move", { id: own.id, start: period.start, override: true }],
    ["appointment.book", salon.booking("14:00")],
    ["appointment.move", { id: anas.id, start: period.start, staffId }],
    ["appointment.move", { id: own.id, start: period.start, staffId: salon.ana }],
    ["appointment.setStatus", { id: anas.id, status: "cancelled" }],
    ["timeOff.save", { id: newId(), staffId: salon.ana, ...period }],
    ["calendarBlocks.replace", { staffId: salon.ana, from: period.start, to: period.end, blocks: [] }],
  ]) {
    assert.equal((await ben.attempt(type, data)).status, 403, type);
  }
  assert.deepEqual(await salon.appointments(), before);
});

test("outside hours, in the past or with the client booked elsewhere is a caution, and saves", async () => {
  const salon = await open();
  const { id: clientId } = await salon.addClient();
  await salon.book("10:00", { clientId, staffId: await salon.addMember("Ben") });
  for (const [data, caution] of [
    [salon.booking("16:30"), "This is outside Ana's working hours."],
    [salon.booking("10:00", { start: salon.at("10:00", "2027-01-10") }), "This time has already passed."],
    [salon.booking("10:30", { clientId }), "The client has another appointment then."],
  ]) {
    const { cautions, clashes } = await review(salon, data);
    assert.deepEqual([cautions, clashes], [[caution], []]);
    await salon.owner.change("appointment.book", data);
  }
});

test("an appointment never conflicts with itself, and a move keeps its length and status", async () => {
  const salon = await open();
  const { id } = (await salon.askToBook("10:00")).body;
  await salon.owner.change("appointment.move", { id, start: salon.at("10:00"), end: salon.at("11:20") });
  await salon.owner.change("appointment.move", { id, start: salon.at("10:30") });
  const [moved] = await salon.appointments();
  assert.deepEqual([moved.start, moved.end, moved.status], [salon.at("10:30"), salon.at("11:50"), "requested"]);
});

test("of two moves, the one made later wins", async () => {
  const salon = await open();
  const { id } = await salon.book("10:00");
  await salon.owner.change("appointment.move", { id, start: salon.at("14:00") }, "2027-01-11T11:30:00Z");
  await salon.owner.change("appointment.move", { id, start: salon.at("12:00") }, "2027-01-11T11:00:00Z");
  assert.equal((await salon.appointments())[0].start, salon.at("14:00"));
});

test("cancelled and no-show appointments hold no time", async () => {
  const salon = await open();
  for (const [status, date] of [["cancelled"], ["no_show", "2027-01-08"]]) {
    const start = salon.at("10:00", date);
    const { id } = await salon.book("10:00", { start });
    await salon.owner.change("appointment.setStatus", { id, status });
    assert.equal(await tryBooking(salon, "10:00", { start }), 200);
  }
});

test("a 90-minute colour at 10:00 with a 40-minute gap after 30 leaves 10:30 to 11:10 bookable", async () => {
  const salon = await open();
  await salon.book("10:00", { serviceId: (await salon.addService({ gapStartMin: 30, gapMin: 40 })).id });
  assert.equal(await tryBooking(salon, "10:25", { end: salon.at("11:00") }), 409);
  assert.equal(await tryBooking(salon, "10:30", { end: salon.at("11:15") }), 409);
  assert.equal(await tryBooking(salon, "10:30", { end: salon.at("11:10") }), 200);
});

test("clean-up follows the end, conflicts like booked time, and may run past closing", async () => {
  const salon = await open();
  const { id: serviceId } = await salon.addService({ durationMin: 60, bufferMin: 15 });
  await salon.book("12:00", { serviceId });
  assert.equal((await salon.appointments())[0].end, salon.at("13:00"));
  assert.equal(await tryBooking(salon, "13:00"), 409);
  assert.equal(await tryBooking(salon, "11:00", { serviceId }), 409);
  assert.equal(await tryBooking(salon, "13:15"), 200);
  assert.equal((await salon.freeStarts({ serviceId })).at(-1), salon.at("16:00"));
});

test("new time off and calendar blocks always save, and the appointments under them are listed", async () => {
  const salon = await open();
  const under = await salon.book("10:00");
  await salon.book("12:00");
  const period = { start: salon.at("09:00"), end: salon.at("12:00") };
  const timeOff = await salon.owner.change("timeOff.save", { id: newId(), staffId: salon.ana, ...period });
  const listed = await server.services.records.read(salon.business.id, appointmentsUnder, timeOff);
  assert.deepEqual(
    listed.map(({ id }) => id),
    [under.id],
  );
  assert.equal((await review(salon, salon.booking("09:00"))).headline, "Ana has time off");

  await salon.owner.change("timeOff.delete", { id: timeOff.id });
  const blocks = [{ deviceEventId: "a", ...period }];
  await salon.owner.change("calendarBlocks.replace", {
    staffId: salon.ana,
    from: period.start,
    to: period.end,
    blocks,
  });
  assert.equal((await review(salon, salon.booking("09:00"))).headline, "Ana is busy in their calendar");
});

test("calendar blocks keep each occurrence and no title, and are replaced only in their window", async () => {
  const salon = await open();
  const ben = await salon.addMember("Ben");
  const on = (day) => ({
    deviceEventId: "weekly",
    title: "Therapy",
    start: salon.at("14:00", `2027-06-${day}`),
    end: salon.at("15:00", `2027-06-${day}`),
  });
  const replace = (staffId, first, last, blocks) =>
    salon.owner.change("calendarBlocks.replace", { staffId, from: on(first).start, to: on(last).end, blocks });
  await replace(salon.ana, "01", "15", ["01", "08", "15"].map(on));
  await replace(ben, "08", "08", [on("08")]);
  assert.equal((await salon.owner.records("calendarBlocks")).length, 4);

  await replace(salon.ana, "07", "13", []);
  const left = await salon.owner.records("calendarBlocks");
  assert.deepEqual(
    left.map(({ start }) => start).sort(),
    ["01", "08", "15"].map((day) => on(day).start),
  );
  assert.equal(left.find(({ start }) => start === on("08").start).staffId, ben);
  assert.doesNotMatch(JSON.stringify(left), /Therapy/);

  await replace(salon.ana, "07", "13", [{ deviceEventId: "holiday", start: on("01").start, end: on("14").end }]);
  assert.deepEqual(await salon.freeStarts({ staffId: salon.ana, from: "2027-06-07", to: "2027-06-13" }), []);
});

test("status moves only as listed", async () => {
  const salon = await open();
  const allowed = [
    "requested>confirmed",
    "requested>cancelled",
    "confirmed>completed",
    "confirmed>no_show",
    "confirmed>cancelled",
  ];
  const statuses = ["requested", "confirmed", "completed", "no_show", "cancelled"];
  let day = 12;
  for (const from of statuses) {
    for (const to of statuses.filter((status) => status !== from)) {
      const start = salon.at("10:00", `${from === "requested" ? "2027-01" : "2026-12"}-${day++}`);
      const { id } =
        from === "requested" ? (await salon.askToBook("10:00", { start })).body : await salon.book("10:00", { start });
      await salon.owner.change("appointment.setStatus", { id, status: from });
      const { status } = await salon.owner.attempt("appointment.setStatus", { id, status: to });
      const stored = (await salon.owner.record("appointments", id)).status;
      assert.deepEqual(
        [status, stored],
        allowed.includes(`${from}>${to}`) ? [200, to] : [409, from],
        `${from} to ${to}`,
      );
    }
  }
});

test("a booking takes the client's custom price", async () => {
  const salon = await open();
  const { id: clientId } = await salon.addClient();
  await salon.owner.change("clientPrice.save", {
    id: newId(),
    clientId,
    serviceId: salon.service.id,
    priceCents: 4000,
  });
  for (const clock of ["09:00", "10:00"]) await salon.book(clock, { clientId });
  await salon.book("11:00");
  assert.deepEqual(
    (await salon.appointments()).map(({ priceCents }) => priceCents),
    [4000, 4000, 5000],
  );
});

test("bad input gets a clear refusal and changes nothing", async () => {
  const salon = await open();
  const other = await open();
  const { id } = await salon.book("10:00");
  const cancelled = await salon.book("15:00");
  await salon.owner.change("appointment.setStatus", { id: cancelled.id, status: "cancelled" });
  const barber = await salon.addMember("Ben", { serviceIds: [] });
  const start = salon.at("12:00");
  const before = await salon.appointments();
  for (const [type, data, status, message] of [
    ["appointment.book", salon.booking("12:00", { end: salon.at("11:00") }), 422, /end must be after the start/],
    ["appointment.move", { id, start, end: start }, 422, /end must be after the start/],
    ["appointment.move", { id, start, end: salon.at("12:00", "2027-01-15") }, 422, /at most 24 hours/],
    ["timeOff.save", { id: newId(), staffId: salon.ana, start, end: start }, 422, /end must be after the start/],
    ["appointment.book", salon.booking("12:00", { start: "2027-02-30T10:00:00Z" }), 422, /date and time/],
    ["appointment.book", salon.booking("12:00", { staffId: other.ana }), 404, /staff member/],
    ["appointment.move", { id, start, staffId: newId() }, 404, /staff member/],
    ["appointment.book", salon.booking("12:00", { serviceId: other.service.id }), 404, /service/],
    ["appointment.book", salon.booking("12:00", { clientId: newId() }), 404, /client/],
    ["appointment.move", { id, start, staffId: barber }, 422, /Ben does not perform Cut/],
    ["appointment.book", salon.booking("12:00", { id }), 409, /already been booked/],
    ["appointment.move", { id: cancelled.id, start }, 409, /cancelled, so it cannot be moved/],
    ["appointment.setStatus", { id, status: "paid" }, 422, /not an appointment status/],
  ]) {
    const answer = await salon.owner.attempt(type, data);
    assert.equal(answer.status, status, String(message));
    assert.match(answer.body.error.message, message);
  }
  assert.deepEqual(await salon.appointments(), before);
});

test("time off of any length conflicts on its last morning, once, and not after its end", async () => {
  for (const first of ["2027-01-11", "2027-01-10", "2027-01-09", "2026-06-01"]) {
    const salon = await open();
    const period = { start: salon.at("09:30", first), end: salon.at("10:00") };
    await salon.owner.change("timeOff.save", { id: newId(), staffId: salon.ana, ...period });
    assert.equal((await review(salon, salon.booking("09:30"))).clashes.length, 1, first);
    assert.deepEqual([await tryBooking(salon, "09:45"), await tryBooking(salon, "10:00")], [409, 200], first);
  }
});
