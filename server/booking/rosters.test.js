import assert from "node:assert/strict";
import { after, test } from "node:test";

import { minutesUntil } from "../../domain/schedule/booking/drafts.js";
import { prepareSearch, timesOn } from "../../domain/schedule/findTime.js";
import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { openSchedule } from "../testing/openSchedule.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

// 10:20 on Monday 11 January in New York.
const now = () => Date.parse("2027-01-11T15:20:00Z");
const server = await startTestServer({ now });
after(() => server.close());

const open = (overrides) => openSchedule(server, "2027-01-12", overrides);
const noticesOf = async (member, kind) =>
  (await member.records("notifications")).filter((notice) => notice.kind === kind);

/** Ana, Ben and Cy share two rooms for a 60-minute massage with 15 minutes' clean-up. */
async function openSpa() {
  const salon = await open();
  const rooms = [];
  for (const name of ["Room 1", "Room 2"])
    rooms.push((await salon.owner.change("resource.save", { id: newId(), name })).id);
  const massage = await salon.addService({ name: "Massage", durationMin: 60, bufferMin: 15, resourceIds: rooms });
  return {
    ...salon,
    rooms,
    massage,
    ben: await salon.addMember("Ben"),
    cy: await salon.addMember("Cy"),
    bookMassage: (clock, staffId) => salon.book(clock, { serviceId: massage.id, staffId }),
    roomOf: async ({ id }) => (await salon.owner.record("appointments", id)).resourceId,
  };
}

test("hours come from a shift, else a closure, the rota, own hours, the business's", async () => {
  const { owner, ana, at, ...salon } = await open();
  const opensAt = async (date, clock) =>
    assert.equal((await salon.freeStarts({ from: date, to: date }))[0], clock && at(clock, date), date);
  await opensAt("2027-01-12", "09:00");
  const rota = { from: "2027-01-18", weeks: [{ tue: [["11:00", "15:00"]] }, {}] };
  await owner.change("staff.save", { id: ana, hours: { tue: [["10:00", "16:00"]] }, rota });
  await opensAt("2027-01-12", "10:00");
  await opensAt("2027-01-19", "11:00");
  await opensAt("2027-01-26", undefined);
  await opensAt("2027-03-16", "11:00");

  const closure = await owner.change("closure.save", { id: newId(), from: "2027-01-12", to: "2027-01-19" });
  await opensAt("2027-01-12", undefined);
  await opensAt("2027-01-19", undefined);
  const shift = (ranges) => owner.change("shift.save", { staffId: ana, date: "2027-01-19", ranges });
  await shift([["13:00", "14:00"]]);
  await opensAt("2027-01-19", "13:00");
  await owner.change("closure.delete", { id: closure.id });
  await shift([]);
  await opensAt("2027-01-19", undefined);
  await shift(null);
  await opensAt("2027-01-19", "11:00");

  for (const wrong of [{ from: "2027-01-19" }, { weeks: [] }, { weeks: [{}, {}, {}, {}, {}] }]) {
    assert.equal((await owner.attempt("staff.save", { id: ana, rota: { ...rota, ...wrong } })).status, 422);
  }
});

test("one range may pass midnight, but a slip between am and pm is refused", async () => {
  const salon = await open({ hours: { tue: [["23:10", "01:30"]] } });
  const wednesday = "2027-01-13";
  assert.deepEqual(
    await salon.freeStarts(),
    ["23:10", "23:25", "23:40", "23:55"].map((clock) => salon.at(clock)),
  );
  assert.deepEqual(
    await salon.freeStarts({ from: wednesday, to: wednesday }),
    ["00:10", "00:25"].map((clock) => salon.at(clock, wednesday)),
  );
  assert.equal((await salon.askToBook("00:25", { start: salon.at("00:25", wednesday) })).status, 201);
  for (const range of [
    ["09:00", "05:00"],
    ["17:00", "09:00"],
    ["09:00", "09:00"],
  ]) {
    const { body } = await salon.owner.attempt("business.save", { hours: { tue: [range] } });
    assert.match(body.error.message, /Closing on Tuesday must be after opening/);
  }
});

test("an appointment's end can be typed past midnight, by the same rule", () => {
  assert.equal(minutesUntil({ clock: "23:30" }, "00:45"), 75);
  assert.equal(minutesUntil({ clock: "23:00" }, "00:00"), 60);
  assert.ok(minutesUntil({ clock: "14:00" }, "13:00") < 0);
});

test("the front desk takes no appointments until the owner says so, and anyone can be taken off", async () => {
  const salon = await open();
  const dee = await salon.addMember("Dee", { role: "desk" });
  const offered = async () => [...new Set((await salon.askSlots()).body.slots.map(({ staffId }) => staffId))];
  assert.deepEqual(await offered(), [salon.ana]);
  assert.equal((await salon.askToBook("10:00", { staffId: dee })).status, 409);
  assert.equal((await salon.owner.attempt("appointment.book", salon.booking("10:00", { staffId: dee }))).status, 422);
  await salon.owner.change("staff.save", { id: dee, bookable: true });
  await salon.owner.change("staff.save", { id: dee, name: "Dee Dee" });
  await salon.owner.change("staff.save", { id: salon.ana, bookable: false });
  assert.deepEqual(await offered(), [dee]);
});

test("a shift or a closure over a booking saves, and tells the owner", async () => {
  const { owner, ana, date, book, at } = await open();
  await book("10:00");
  await book("10:00", { start: at("10:00", "2027-01-13") });
  await owner.change("shift.save", { staffId: ana, date, ranges: [["09:00", "11:00"]] });
  assert.deepEqual(await noticesOf(owner, "to_move"), []);
  await owner.change("shift.save", { staffId: ana, date, ranges: [] });
  await owner.change("closure.save", { id: newId(), from: "2027-01-13", to: "2027-01-13" });
  assert.deepEqual((await noticesOf(owner, "to_move")).map(({ text }) => text).sort(), [
    "Ana's hours have changed on Tue 12 Jan. That leaves 1 appointment to move.",
    "The business is closed Wed 13 Jan. That leaves 1 appointment to move.",
  ]);
});

test("a third massage finds no room until one has been cleaned, and a move keeps its room when it can", async () => {
  const spa = await openSpa();
  const { owner, rooms, roomOf, at } = spa;
  const [first, second] = [await spa.bookMassage("10:00", spa.ana), await spa.bookMassage("10:05", spa.ben)];
  assert.deepEqual([await roomOf(first), await roomOf(second)], rooms);
  const third = { serviceId: spa.massage.id, staffId: spa.cy };
  const refused = await owner.attempt("appointment.book", spa.booking("11:00", third));
  assert.deepEqual([refused.status, refused.body.error.code], [409, "conflict"]);
  assert.equal((await spa.freeStarts(third))[0], at("11:15"));
  assert.equal((await spa.askToBook("11:00", third)).status, 409);
  assert.equal(await roomOf((await spa.askToBook("11:15", third)).body), rooms[0]);

  await owner.change("appointment.move", { id: second.id, start: at("14:00") });
  assert.equal(await roomOf(second), rooms[1]);
  await owner.change("appointment.move", { id: first.id, start: at("11:00") });
  assert.equal(await roomOf(first), rooms[1]);
  assert.equal((await owner.attempt("appointment.setResource", { id: first.id, resourceId: rooms[0] })).status, 409);
  await owner.change("appointment.setResource", { id: second.id, resourceId: rooms[0] });
  assert.equal(await roomOf(second), rooms[0]);
});

test("bookings get a room when their service comes to need one, and are listed when none is left", async () => {
  const { owner, rooms, roomOf, service, book, ben } = await openSpa();
  const cuts = [await book("10:00"), await book("10:30", { staffId: ben }), await book("14:00")];
  const housing = () => Promise.all(cuts.map(roomOf));
  await owner.change("service.save", { id: service.id, resourceIds: rooms });
  assert.deepEqual(await housing(), [rooms[0], rooms[1], rooms[0]]);
  await owner.change("resource.save", { id: rooms[0], active: false });
  assert.deepEqual(await housing(), [null, rooms[1], rooms[1]]);
  assert.deepEqual(
    (await noticesOf(owner, "to_move")).map(({ refId }) => refId),
    [cuts[0].id],
  );
  await owner.change("resource.save", { id: rooms[0], active: true });
  assert.equal(await roomOf(cuts[0]), rooms[0]);
  await owner.change("service.save", { id: service.id, resourceIds: [] });
  assert.deepEqual(await housing(), [null, null, null]);
});

test("a staff member's phone knows when a room is busy, offline too, and never who is in it", async (t) => {
  const spa = await openSpa();
  const eve = await spa.addStaff({ name: "Eve" });
  const theirs = await spa.bookMassage("10:00", spa.ana);
  await spa.bookMassage("10:00", spa.ben);
  await spa.bookMassage("14:00", spa.ben);
  const own = await spa.bookMassage("14:00", eve.user.staffId);
  const holds = JSON.stringify(await eve.records("resourceHolds"));
  for (const secret of [theirs.id, spa.ana, spa.ben, spa.massage.id]) assert.ok(!holds.includes(secret));

  const link = { down: false };
  const phone = await createTestPhone(server, { session: eve, link, now });
  t.after(() => phone.close());
  await phone.sync();
  link.down = true;
  await assert.rejects(phone.dispatch("appointment.move", { id: own.id, start: spa.at("10:30") }), /No room is free/);
  await phone.dispatch("appointment.move", { id: own.id, start: spa.at("14:15") });

  await spa.owner.change("appointment.setStatus", { id: theirs.id, status: "cancelled" });
  link.down = false;
  await phone.sync();
  await phone.dispatch("appointment.move", { id: own.id, start: spa.at("10:30") });
  await phone.sync();
  assert.equal(await spa.roomOf(own), spa.rooms[0]);
});

test("a member's own price and length hold in slots and bookings, below a client's custom price", async () => {
  const salon = await open();
  const { owner, service, ana, at } = salon;
  const ben = await salon.addMember("Ben");
  await owner.change("service.save", {
    id: service.id,
    byStaff: [{ staffId: ana, priceCents: 7000, durationMin: 30 }],
  });
  assert.equal((await salon.freeStarts({ staffId: ana })).at(-1), at("16:30"));
  assert.equal((await salon.freeStarts({ staffId: ben })).at(-1), at("16:00"));

  const client = await salon.addClient();
  await owner.change("clientPrice.save", { id: newId(), clientId: client.id, serviceId: service.id, priceCents: 4000 });
  await salon.book("09:00", { clientId: client.id });
  await salon.askToBook("10:00");
  await salon.askToBook("12:00", { staffId: undefined });
  assert.deepEqual(
    (await salon.appointments()).map(({ staffId, end, priceCents }) => [staffId, end, priceCents]),
    [
      [ana, at("09:30"), 4000],
      [ana, at("10:30"), 7000],
      [ben, at("13:00"), 5000],
    ],
  );
});

test("50-minute visits at 09:00 and 10:40 leave 09:50 on offer", async () => {
  const salon = await open();
  const { id: serviceId } = await salon.addService({ durationMin: 50 });
  for (const clock of ["09:00", "10:40"]) await salon.book(clock, { serviceId });
  assert.deepEqual(
    (await salon.freeStarts({ serviceId })).slice(0, 3),
    ["09:50", "11:30", "11:45"].map((clock) => salon.at(clock)),
  );
  assert.equal((await salon.askToBook("09:50", { serviceId })).status, 201);
});

test("a search chains services across members, keeps one where it can, and marks what leaves no dead gap", async () => {
  const salon = await open({ hours: { tue: [["09:00", "14:00"]] } });
  const { service: cut, ana, at } = salon;
  const colour = await salon.addService();
  const ben = await salon.addMember("Ben", { serviceIds: [cut.id] });
  const find = (wish) =>
    server.services.records.read(salon.business.id, function* (db) {
      const times = yield* timesOn(
        db,
        yield* prepareSearch(db, { serviceIds: [colour.id, cut.id], ...wish }, now()),
        salon.date,
      );
      return times.map(({ start, snug, parts }) => ({ start, snug, cutBy: parts[1].staffId }));
    });
  const whileFree = await find();
  assert.deepEqual(new Set(whileFree.map(({ cutBy }) => cutBy)), new Set([ana]));
  assert.deepEqual(
    whileFree.filter(({ snug }) => snug).map(({ start }) => start),
    [at("09:00"), at("11:30")],
  );

  await salon.book("10:30", { end: at("14:00") });
  assert.deepEqual(await find(), [{ start: at("09:00"), snug: true, cutBy: ben }]);
  assert.deepEqual(await find({ staffId: ana }), []);
  assert.deepEqual(await find({ partOfDay: "afternoon" }), []);
});

/** Ana's only two hours are booked, and Jo waits for a cut that day. */
async function openFullDay() {
  const salon = await open({ hours: { tue: [["09:00", "11:00"]] } });
  const { owner, date, service } = salon;
  const booked = [await salon.book("09:00"), await salon.book("10:00")];
  const jo = await salon.addClient({ email: "waiting@example.com" });
  const wait = (fields) =>
    owner.change("waitlist.save", {
      id: newId(),
      clientId: jo.id,
      serviceId: service.id,
      from: date,
      to: date,
      ...fields,
    });
  const matched = async () => (await noticesOf(owner, "waitlist_match")).map(({ refId }) => refId);
  const cancel = ({ id }) => owner.change("appointment.setStatus", { id, status: "cancelled" });
  return { ...salon, booked, jo, wait, matched, cancel, entry: await wait() };
}

test("a freed time tells the team once of each entry that fits, and booking it ends the wait", async () => {
  const { owner, booked, entry, matched, cancel, ...salon } = await openFullDay();
  const unsuited = [
    await salon.wait({ weekdays: ["sat"], to: "2027-01-30" }),
    await salon.wait({ from: "2027-01-19", to: "2027-01-19" }),
  ];
  await cancel(booked[0]);
  await cancel(booked[1]);
  assert.deepEqual(await matched(), [entry.id]);
  assert.match(
    (await noticesOf(owner, "waitlist_match"))[0].text,
    /Jo Walker is waiting for Cut\. Ana is now free on .* 9:00 am/,
  );
  await server.services.delivery.wake();
  assert.deepEqual(
    server.outbox().filter(({ to }) => to === salon.jo.email),
    [],
  );

  await salon.book("09:00");
  await cancel(await salon.book("10:00"));
  assert.deepEqual(await matched(), [entry.id, entry.id], "a new time is news once the first has gone");
  await salon.book("10:00", { clientId: salon.jo.id });
  assert.deepEqual(
    new Set((await owner.records("waitlist")).map(({ id }) => id)),
    new Set(unsuited.map(({ id }) => id)),
  );
});

test("a client whose request is declined is still waiting, and one whose request is accepted is not", async () => {
  const { owner, booked, cancel, jo, askToBook } = await openFullDay();
  await cancel(booked[0]);
  const request = async () => (await askToBook("09:00", { name: jo.name, email: jo.email })).body;
  await cancel(await request());
  assert.equal((await owner.records("waitlist")).length, 1);
  await owner.change("appointment.setStatus", { id: (await request()).id, status: "confirmed" });
  assert.deepEqual(await owner.records("waitlist"), []);
});

test("a move, a shift, a new member and longer hours each free time for the waitlist", async () => {
  const ways = [
    ({ booked, at }) => ["appointment.move", { id: booked[0].id, start: at("09:00", "2027-01-19") }],
    ({ ana, date }) => ["shift.save", { staffId: ana, date, ranges: [["09:00", "12:00"]] }],
    () => ["staff.save", { id: newId(), name: "Ben" }],
    () => ["business.save", { hours: { tue: [["08:00", "11:00"]] } }],
  ];
  for (const way of ways) {
    const salon = await openFullDay();
    await salon.owner.change(...way(salon));
    assert.deepEqual(await salon.matched(), [salon.entry.id], way(salon)[0]);
  }
});

test("staff see and change only their own waitlist, and the desk everyone's", async () => {
  const { entry, wait, addStaff, owner } = await openFullDay();
  const [ben, dee] = [await addStaff(), await addStaff({ name: "Dee", role: "desk" })];
  const his = await wait({ staffId: ben.user.staffId });
  assert.deepEqual(
    (await ben.records("waitlist")).map(({ id }) => id),
    [his.id],
  );
  assert.equal((await ben.attempt("waitlist.delete", { id: entry.id })).status, 403);
  assert.equal((await dee.attempt("waitlist.save", { id: entry.id, to: "2027-01-01" })).status, 422);
  await ben.change("waitlist.delete", { id: his.id });
  await dee.change("waitlist.delete", { id: entry.id });
  assert.deepEqual(await owner.records("waitlist"), []);
});
