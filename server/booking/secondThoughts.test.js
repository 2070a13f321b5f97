import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";

import { entriesToMove, entryWithVisit } from "../../domain/schedule/agenda/entries.js";
import { habitOf } from "../../domain/schedule/booking/nextVisit.js";
import { reviewProposal } from "../../domain/schedule/booking/proposals.js";
import { startingPoint } from "../../domain/schedule/booking/startingPoint.js";
import { promiseOf } from "../../domain/schedule/notices.js";
import { earlierNoteFor } from "../../domain/schedule/visits.js";
import { toIso } from "../../domain/time/units.js";
import { openSchedule } from "../testing/openSchedule.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

// Monday 11 January, 10:30 in New York. The salon's date is the Friday after.
const NOW = "2027-01-11T15:30:00.000Z";
const TODAY = "2027-01-11";
let time = Date.parse(NOW);
const server = await startTestServer({ now: () => time });
beforeEach(() => (time = Date.parse(NOW)));
after(() => server.close());

async function open() {
  const salon = await openSchedule(server, "2027-01-15");
  const { owner } = salon;
  const email = `${newId()}@example.com`;
  const { id: clientId } = await salon.addClient({ email });
  const read = (query, ...args) => server.services.records.read(salon.business.id, query, ...args);
  const heard = [];
  return {
    ...salon,
    email,
    clientId,
    read,
    bookJo: (clock, date, fields) => salon.book(clock, { clientId, start: salon.at(clock, date), ...fields }),
    setStatus: ({ id }, status, fields) => owner.change("appointment.setStatus", { id, status, ...fields }),
    statusOf: async (type, data) => (await owner.attempt(type, data)).status,
    entry: ({ id }) => read(entryWithVisit, id),
    jo: () => owner.record("clients", clientId),
    review: (type, data) => read(reviewProposal, { type, data }, time),
    async pay({ id }) {
      const line = {
        id: newId(),
        kind: "service",
        refId: salon.service.id,
        qty: 1,
        unitCents: 5000,
        appointmentId: id,
      };
      const terms = { taxRatePct: 0, discountType: "none", discountValue: 0, tipCents: 0 };
      const sale = await owner.change("sale.save", {
        id: newId(),
        clientId,
        staffId: salon.ana,
        ...terms,
        lines: [line],
      });
      await owner.change("payment.record", {
        id: newId(),
        saleId: sale.id,
        method: "cash",
        amountCents: 5000,
        status: "succeeded",
      });
      return sale;
    },
    /** What has reached Jo since this was last asked. */
    async news() {
      await server.services.jobs.wake();
      await server.services.delivery.wake();
      const texts = server.outbox().flatMap(({ to, text }) => (to === email ? [text] : []));
      for (const text of heard) texts.splice(texts.indexOf(text), 1);
      heard.push(...texts);
      return texts;
    },
  };
}

function assertOne(texts, pattern) {
  assert.equal(texts.length, 1, texts.join("\n"));
  assert.match(texts[0], pattern);
}

test("a visit that is paid early keeps its time and reminder, can move, and is not a visit in the future", async () => {
  const salon = await open();
  const booked = await salon.bookJo("10:00");
  const sale = await salon.pay(booked);
  assert.ok(!(await salon.freeStarts()).includes(salon.at("10:00")));
  assert.equal((await salon.askToBook("10:00")).status, 409);
  assert.equal(await salon.statusOf("appointment.book", salon.booking("10:30")), 409);
  assert.equal(await salon.statusOf("appointment.reinstate", { id: booked.id }), 409);
  assert.equal((await salon.jo()).lastVisitAt, NOW);

  await salon.owner.change("appointment.move", { id: booked.id, start: salon.at("11:00") });
  await salon.news();
  time = Date.parse(salon.at("11:00", "2027-01-14"));
  assertOne(await salon.news(), /^Reminder/);

  await salon.owner.change("sale.refund", {
    id: newId(),
    saleId: sale.id,
    lines: [{ lineId: sale.lines[0].id, qty: 1 }],
  });
  await salon.owner.change("appointment.reinstate", { id: booked.id });
  await salon.setStatus(booked, "cancelled");
  assert.ok((await salon.freeStarts()).includes(salon.at("11:00")));
});

test("a completed visit that has begun is only a caution for the team", async () => {
  const salon = await open();
  const { id } = await salon.bookJo("10:00", TODAY, { end: salon.at("13:00", TODAY) });
  await salon.setStatus({ id }, "completed");
  const next = salon.booking("12:00", { start: salon.at("12:00", TODAY) });
  assert.equal((await salon.askToBook("12:00", { start: next.start })).status, 409);
  assert.deepEqual((await salon.review("appointment.book", next)).cautions, ["This overlaps a completed appointment."]);
  assert.equal(await salon.statusOf("appointment.book", next), 200);
  assert.equal((await salon.review("appointment.reinstate", { id })).clashes.length, 1);
  assert.equal(await salon.statusOf("appointment.reinstate", { id }), 409);
});

test("a no-show needs a start that has passed, and Accept and a move need a member who is there", async () => {
  const salon = await open();
  const staffId = await salon.addMember("Ben");
  const { id } = await salon.book("14:00", { staffId });
  assert.equal(await salon.statusOf("appointment.setStatus", { id, status: "no_show" }), 409);

  const accept = { id: (await salon.askToBook("10:00")).body.id, status: "confirmed" };
  await salon.owner.change("timeOff.save", {
    id: newId(),
    staffId: salon.ana,
    start: salon.at("09:00"),
    end: salon.at("17:00"),
  });
  assert.equal((await salon.review("appointment.setStatus", accept)).headline, "Ana has time off");
  assert.equal(await salon.statusOf("appointment.setStatus", accept), 409);
  assert.equal(await salon.statusOf("appointment.setStatus", { ...accept, override: true }), 200);
  assert.equal((await salon.entry(accept)).blocked, false);

  await salon.owner.change("staff.save", { id: staffId, active: false });
  assert.equal(await salon.statusOf("appointment.move", { id, start: salon.at("15:00") }), 422);
});

test("reinstating checks for conflicts, puts back the reminder, and tells only a client who was told", async () => {
  const salon = await open();
  const booked = await salon.bookJo("10:00");
  await salon.news();
  await salon.setStatus(booked, "cancelled", { notify: false, cancelReason: "Slip" });
  await salon.owner.change("appointment.reinstate", { id: booked.id });
  assert.deepEqual(await salon.news(), []);
  assert.equal((await salon.entry(booked)).cancelReason, null);

  await salon.setStatus(booked, "cancelled");
  assertOne(await salon.news(), /is cancelled/);
  const other = await salon.book("10:30");
  assert.equal(await salon.statusOf("appointment.setStatus", { id: booked.id, status: "confirmed" }), 409);
  assert.equal(await salon.statusOf("appointment.reinstate", { id: booked.id }), 409);
  await salon.owner.change("appointment.reinstate", { id: booked.id, override: true });
  assertOne(await salon.news(), /is back on/);

  assert.equal((await salon.entry(booked)).doubleBooked, true);
  await salon.setStatus(other, "cancelled");
  assert.equal((await salon.entry(booked)).doubleBooked, false);
  time = Date.parse(salon.at("10:00", "2027-01-14"));
  assertOne(await salon.news(), /^Reminder/);
});

test("a quiet cancellation that is undone on the last day still brings its reminder, once", async () => {
  const salon = await open();
  const { id } = await salon.bookJo("10:00");
  await salon.news();
  for (const count of [1, 0]) {
    await salon.setStatus({ id }, "cancelled", { notify: false });
    time = Date.parse(salon.at("16:00", "2027-01-14"));
    await salon.owner.change("appointment.reinstate", { id });
    assert.deepEqual(
      (await salon.news()).map((text) => text.split(":")[0]),
      Array(count).fill("Reminder"),
    );
  }
});

test("undoing a completion or a no-show puts back the client's figures, and sends nothing", async () => {
  const salon = await open();
  const figures = async () => {
    const { visitCount, noShowCount, lastVisitAt } = await salon.jo();
    return [visitCount, noShowCount, lastVisitAt];
  };
  for (const clock of ["10:00", "09:00"]) await salon.setStatus(await salon.bookJo(clock, "2026-12-08"), "completed");
  const [missed, latest] = [await salon.bookJo("09:00", "2027-01-04"), await salon.bookJo("09:00", TODAY)];
  await salon.setStatus(missed, "no_show");
  await salon.setStatus(latest, "completed");
  assert.deepEqual(await figures(), [2, 1, latest.start]);
  await salon.owner.change("client.save", { id: salon.clientId, rebookAfterDays: 7 });

  await salon.owner.change("appointment.reinstate", { id: latest.id, withIds: [missed.id] });
  assert.deepEqual(await figures(), [1, 0, salon.at("10:00", "2026-12-08")]);
  time = Date.parse(salon.at("17:00", TODAY));
  assert.deepEqual(await salon.news(), []);
});

test("whatever takes a member from their appointments lists them and tells the owner, once", async () => {
  const salon = await open();
  const ben = await salon.addStaff();
  const { staffId } = ben.user;
  for (const clock of ["10:00", "14:00", "20:00"]) await salon.book(clock, { staffId });
  await salon.bookJo("10:00", "2027-01-04", { staffId });
  const reasons = async () => (await salon.read(entriesToMove, time)).map(({ whyBlocked }) => whyBlocked);
  const told = async () => (await salon.owner.records("notifications")).filter(({ kind }) => kind === "to_move");

  const timeOff = { id: newId(), staffId, start: salon.at("09:00"), end: salon.at("12:00") };
  await ben.change("timeOff.save", timeOff);
  await ben.change("timeOff.save", { ...timeOff, note: "Dentist" });
  assertOne(
    (await told()).map(({ text }) => text),
    /^Ben has time off .* 1 appointment to move/,
  );
  assert.deepEqual(await reasons(), ["Ben is no longer free then."]);
  await ben.change("timeOff.delete", { id: timeOff.id });

  // The one at 20:00 was outside his hours by choice.
  await salon.owner.change("staff.save", { id: staffId, hours: { fri: [["09:00", "12:00"]] } });
  assert.deepEqual(await reasons(), ["Ben is no longer working then."]);
  await salon.owner.change("staff.save", { id: staffId, hours: null });
  assert.deepEqual(await reasons(), []);

  await salon.owner.change("staff.save", { id: staffId, active: false });
  assert.deepEqual(await reasons(), Array(3).fill("Ben is no longer on the team."));
  assert.equal((await told()).length, 3);
});

test("each act is promised exactly when it sends a notice, which says what it was and what changed", async () => {
  const salon = await open();
  const ben = await salon.addMember("Ben");
  const colour = await salon.addService();
  const { id } = (await salon.askToBook("10:00", { name: "Jo Walker", email: salon.email })).body;
  await salon.news();
  for (const [type, data, pattern] of [
    ["appointment.setStatus", { status: "cancelled" }, /has declined your request/],
    ["appointment.reinstate", { asRequest: true }, /has your request/],
    ["appointment.setStatus", { status: "confirmed" }, /has accepted your request/],
    ["appointment.move", { durationMin: 75 }, /changed in length[^]*until 11:15 am \(was until 11:00 am\)/],
    ["appointment.move", { staffId: ben }, /is now with Ben[^]*\(was with Ana\)/],
    ["appointment.move", { start: salon.at("12:00") }, /has moved[^]*12:00 pm \(was Fri 15 January, 10:00 am\)/],
    ["appointment.move", { start: salon.at("12:00") }],
    ["appointment.save", { serviceId: colour.id }, /has changed[^]*Colour with Ben.*\(was Cut/],
    ["appointment.save", { note: "Private" }],
    ["appointment.setStatus", { status: "completed" }],
    ["appointment.reinstate", {}],
    ["appointment.save", { clientId: null }, /is cancelled/],
    ["appointment.save", { clientId: salon.clientId }, /is confirmed/],
  ]) {
    const { told } = await salon.review(type, { id, ...data });
    assert.deepEqual(told, pattern ? [{ name: "Jo Walker", channel: "email" }] : [], JSON.stringify(data));
    await salon.owner.change(type, { id, ...data });
    if (pattern) assertOne(await salon.news(), pattern);
  }
  await salon.owner.change("appointment.move", { id, start: salon.at("12:15"), notify: false });
  await salon.bookJo("15:00", undefined, { notify: false });
  assert.deepEqual(await salon.news(), []);
});

test("nothing is promised that cannot leave", () => {
  const words = (channel, config) => promiseOf([{ name: "Jo", channel }], true, config).words;
  assert.equal(words("email", { emailLeaves: true }), "Jo will be told by email.");
  assert.equal(words("sms", { localMode: true }), "The text to Jo will be saved locally.");
  assert.match(words("sms", { emailLeaves: true }), /will not be told/);
  assert.match(words(null, { emailLeaves: true }), /will not be told/);
});

test("a move and a colleague's later resize or reassignment both hold, whichever arrives last", async () => {
  const salon = await open();
  const ben = await salon.addMember("Ben");
  const monday = (clock) => salon.at(clock, "2027-01-18");
  for (const move of [{}, { end: monday("11:00"), staffId: salon.ana }]) {
    const { id } = await salon.book("10:00");
    await salon.owner.change("appointment.move", { id, start: salon.at("10:00"), end: salon.at("11:30") }, NOW);
    await salon.owner.change("appointment.move", { id, staffId: ben }, NOW);
    await salon.owner.change("appointment.move", { id, start: monday("10:00"), ...move }, toIso(time - 60_000));
    const { start, end, staffId } = await salon.entry({ id });
    assert.deepEqual([start, end, staffId], [monday("10:00"), monday("11:30"), ben]);
    await salon.setStatus({ id }, "cancelled");
  }
});

test("an override that names its clashes covers no other", async () => {
  const salon = await open();
  const [shown, later] = [await salon.book("10:00"), await salon.book("11:00")];
  const booking = salon.booking("10:30", { override: true });
  assert.equal(await salon.statusOf("appointment.book", { ...booking, overrideIds: [shown.id] }), 409);
  assert.equal(await salon.statusOf("appointment.book", { ...booking, overrideIds: [shown.id, later.id] }), 200);
});

test("an appointment has one price: the owner's, else the custom one, else as booked, and as paid for good", async () => {
  const salon = await open();
  const { owner, clientId } = salon;
  const ben = await salon.addStaff();
  const booked = await salon.bookJo("10:00", undefined, { staffId: ben.user.staffId });
  const { id } = booked;
  const price = async () => (await salon.entry(booked)).priceCents;
  const custom = { id: newId(), clientId, serviceId: salon.service.id, priceCents: 4000 };
  await owner.change("clientPrice.save", custom);
  assert.equal(await price(), 4000);
  assert.equal((await ben.attempt("appointment.save", { id, priceCents: 1 })).status, 403);
  await owner.change("appointment.save", { id, priceCents: 0 });
  await ben.change("appointment.save", { id, note: "On the house" });
  assert.equal(await price(), 0);
  await owner.change("appointment.save", { id, priceCents: null });
  assert.equal(await price(), 4000);

  await salon.pay(booked);
  await owner.change("clientPrice.save", { ...custom, priceCents: 3000 });
  assert.equal(await price(), 5000);
  assert.equal(await salon.statusOf("appointment.save", { id, clientId: null }), 409);
});

test("a new service brings its length and price, and is checked for conflicts", async () => {
  const salon = await open();
  const { id: serviceId } = await salon.addService();
  const [{ id }, next] = [await salon.book("10:00"), await salon.book("11:00")];
  assert.equal(await salon.statusOf("appointment.save", { id, serviceId }), 409);
  await salon.owner.change("appointment.save", { id: next.id, serviceId });
  const { end, priceCents } = await salon.entry(next);
  assert.deepEqual([end, priceCents], [salon.at("12:30"), 9500]);
});

test("an arrival covers the visit and tells its members, until it is undone or the day changes", async () => {
  const salon = await open();
  const ben = await salon.addStaff();
  const items = [salon.booking("10:00"), salon.booking("11:00", { staffId: ben.user.staffId })];
  await salon.owner.change("visit.book", { id: newId(), clientId: salon.clientId, items });
  const told = async () => (await ben.records("notifications")).map(({ text }) => text);
  await salon.owner.change("appointment.save", { id: items[0].id, arrivedAt: NOW });
  assert.deepEqual(await told(), ["Jo Walker has arrived for Cut at 11:00 am"]);
  assert.equal((await salon.entry(items[1])).arrivedAt, NOW);
  await salon.owner.change("appointment.save", { id: items[0].id, arrivedAt: null });
  assert.deepEqual(await told(), []);

  await ben.change("appointment.save", { id: items[1].id, arrivedAt: NOW });
  await ben.change("appointment.move", { id: items[1].id, start: salon.at("11:00", "2027-01-18") });
  assert.equal((await salon.entry(items[1])).arrivedAt, null);
});

test("the next visit starts from the last one's weekday, time and member, and shows its note", async () => {
  const salon = await open();
  const staffId = await salon.addMember("Ben");
  await salon.setStatus(await salon.bookJo("14:10", "2026-12-31", { staffId, note: "9.1 + 10.2" }), "completed");
  const habit = await salon.read(habitOf, { id: salon.clientId, rebookAfterDays: 30 }, null, time);
  assert.deepEqual([habit.from, habit.weeks, habit.clock], ["2027-01-07", 4, "14:10"]);
  assert.equal((await salon.read(habitOf, { id: salon.clientId, rebookAfterDays: 42 }, null, time)).weeks, 6);
  assert.equal((await salon.read(habitOf, { id: salon.clientId, rebookAfterDays: null }, null, time)).weeks, 4);

  const draft = {
    id: newId(),
    clientId: salon.clientId,
    parts: [{ id: newId(), service: salon.service, staffId, minutes: 60 }],
  };
  const offered = async () =>
    (await salon.read(startingPoint, draft, { date: "2027-02-04", clock: habit.clock, now: time })).start;
  assert.equal(await offered(), salon.at("14:10", "2027-02-04"));
  const next = await salon.bookJo("13:30", "2027-02-04", { staffId });
  assert.equal(await offered(), salon.at("14:30", "2027-02-04"));
  const { note, isLast } = await salon.read(earlierNoteFor, next.id);
  assert.deepEqual([note, isLast], ["9.1 + 10.2", true]);
});

test("with keepWallTimes, a new time zone keeps the clock times of what is ahead, and tells nobody", async () => {
  const salon = await open();
  const [past, ahead] = [await salon.bookJo("10:00", "2027-01-04"), await salon.bookJo("10:00", "2027-03-19")];
  const timeOff = { id: newId(), staffId: salon.ana, start: salon.at("00:00"), end: salon.at("24:00") };
  await salon.owner.change("timeOff.save", timeOff);
  await salon.news();
  await salon.owner.change("business.save", { timeZone: "Europe/Berlin", keepWallTimes: true });
  assert.equal((await salon.entry(past)).start, past.start);
  assert.equal((await salon.entry(ahead)).start, "2027-03-19T09:00:00.000Z");
  assert.equal((await salon.owner.record("timeOff", timeOff.id)).end, "2027-01-15T23:00:00.000Z");
  assert.deepEqual(await salon.news(), []);

  await salon.owner.change("business.save", { timeZone: "America/New_York", keepWallTimes: false });
  const { start, whyBlocked } = await salon.entry(ahead);
  assert.deepEqual([start, whyBlocked], ["2027-03-19T09:00:00.000Z", "Ana is no longer working then."]);
  time = Date.parse("2027-03-18T09:00:00Z");
  assertOne(await salon.news(), /^Reminder/);
});
