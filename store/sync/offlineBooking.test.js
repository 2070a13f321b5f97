import assert from "node:assert/strict";
import { after, test } from "node:test";

import { waysRound } from "../../domain/schedule/booking/otherTimes.js";
import { reviewProposal } from "../../domain/schedule/booking/proposals.js";
import { standInsFor } from "../../domain/schedule/booking/standIns.js";
import { openSchedule } from "../../server/testing/openSchedule.js";
import { assertFields } from "../../server/testing/openShop.js";
import { startTestServer } from "../../server/testing/startTestServer.js";
import { newId } from "../../server/testing/testClient.js";
import { createTestPhone } from "../testing/createTestPhone.js";

const now = () => Date.parse("2027-01-11T12:00:00Z");
const server = await startTestServer({ now });
after(() => server.close());

/** Offline, the owner's phone has booked Jo at 10:00. */
async function bookedOffline(fieldsFor = async () => ({})) {
  const salon = await openSchedule(server, "2027-01-14");
  const email = `${newId()}@example.com`;
  const { id: clientId } = await salon.addClient({ email });
  const booked = salon.booking("10:00", { clientId, ...(await fieldsFor(salon)) });
  const phone = await createTestPhone(server, { session: salon.owner, now });
  phone.link.down = true;
  await phone.dispatch("appointment.book", booked);
  const { id } = booked;
  const toJo = server.services.db.selectFrom("deliveries").selectAll().where("recipient", "=", email);
  return {
    ...salon,
    phone,
    id,
    clientId,
    move: (clock) => phone.dispatch("appointment.move", { id, start: salon.at(clock) }),
    cancel: () => phone.dispatch("appointment.setStatus", { id, status: "cancelled" }),
    stored: () => salon.owner.record("appointments", id),
    notices: async () => (await toJo.execute()).map((row) => JSON.stringify(row)),
    queue: () => phone.state.getState().queue,
    async reconnect() {
      await phone.sync();
      Object.assign(phone.link, { down: false, loseReplies: false });
      await phone.sync();
    },
    /** Takes the first way out that `query` offers for the first refused change. */
    async putRight(query = waysRound) {
      const [{ change }] = phone.refused();
      const [way] = phone.read(query, change, { now: now() });
      await phone.retry(change.id, way.proposal);
      await phone.sync();
      return way;
    },
  };
}

test("of two phones that book one slot, the first to reach the server holds it and the other gets free times", async () => {
  const day = await bookedOffline();
  const first = await day.book("10:00");
  await day.reconnect();
  assert.equal(day.phone.refused()[0].error.code, "conflict");
  assert.deepEqual(
    day.phone.all("appointments").map(({ id }) => id),
    [first.id],
  );
  assert.deepEqual(await day.notices(), []);

  await day.putRight();
  assert.deepEqual([(await day.stored()).start, day.queue(), (await day.notices()).length], [day.at("11:00"), [], 1]);
});

test("booked and moved offline, it lands at its final time with one notice, whoever took the first", async () => {
  const day = await bookedOffline();
  const other = day.booking("14:00");
  await day.phone.dispatch("appointment.book", other);
  await day.phone.dispatch("appointment.move", { id: other.id, start: day.at("16:00") });
  await day.move("14:00");
  await day.book("10:00");
  await day.reconnect();

  assertFields(await day.stored(), { start: day.at("14:00"), override: false });
  const [notice, ...more] = await day.notices();
  assert.deepEqual([day.queue(), more], [[], []]);
  assert.match(notice, /2:00.pm/i);
  assert.doesNotMatch(notice, /10:00.am|moved/i);
});

test("booked and cancelled offline, it needs nothing and sends nothing", async () => {
  for (const isTaken of [false, true]) {
    const day = await bookedOffline();
    await day.cancel();
    if (isTaken) await day.book("10:00");
    await day.reconnect();
    assert.deepEqual([(await day.stored()).status, day.queue(), await day.notices()], ["cancelled", [], []]);
  }
});

test("no change of mind that leaves the booking on a taken time gets it in", async () => {
  const afterwards = [
    [["appointment.move", { durationMin: 30 }]],
    [["appointment.save", { note: "Fringe" }]],
    [["appointment.setStatus", { status: "completed" }]],
    [["appointment.setStatus", { status: "cancelled" }], ["appointment.reinstate"]],
  ];
  for (const changes of afterwards) {
    const day = await bookedOffline();
    for (const [type, data] of changes) await day.phone.dispatch(type, { id: day.id, ...data });
    await day.book("10:00");
    await day.reconnect();
    assert.deepEqual(
      [await day.stored(), day.phone.refused().map(({ change }) => change.type)],
      [undefined, ["appointment.book"]],
    );
  }
});

test("a booking keeps its place ahead of time off or an override that was laid over it", async () => {
  const layers = [
    (day) => ["timeOff.save", { id: newId(), staffId: day.ana, start: day.at("09:00"), end: day.at("12:00") }],
    (day) => ["appointment.book", day.booking("10:00", { override: true })],
  ];
  for (const layerOver of layers) {
    const day = await bookedOffline();
    await day.phone.dispatch(...layerOver(day));
    await day.phone.dispatch("appointment.save", { id: day.id, note: "Fringe" });
    await day.reconnect();
    assert.deepEqual([(await day.stored()).note, day.queue()], ["Fringe", []]);
  }
});

test("a booking whose reply was lost is not made again by the move that follows it", async () => {
  const day = await bookedOffline();
  Object.assign(day.phone.link, { down: false, loseReplies: true });
  await day.phone.sync();
  await day.move("14:00");
  await day.reconnect();
  assert.deepEqual([(await day.appointments()).map(({ start }) => start), day.queue()], [[day.at("14:00")], []]);
  assert.equal((await day.notices()).length, 2);
});

test("when both times were taken, the time chosen in Needs attention stands", async () => {
  const day = await bookedOffline();
  await day.move("14:00");
  for (const clock of ["10:00", "14:00"]) await day.book(clock);
  await day.reconnect();
  assert.equal(day.phone.refused().length, 1);
  const { start } = await day.putRight();
  assert.deepEqual([(await day.stored()).start, day.queue(), (await day.notices()).length], [start, [], 1]);
});

test("an offline move and a colleague's later change of length both hold, and only the last of two moves counts", async () => {
  const day = await bookedOffline();
  await day.reconnect();
  day.phone.link.down = true;
  const early = { type: "appointment.move", updatedAt: "2027-01-11T11:00:00.000Z" };
  const start = day.at("10:00", "2027-01-15");
  await day.phone.dispatchAll(
    [day.at("12:00"), start].map((time) => ({ ...early, data: { id: day.id, start: time } })),
  );
  await day.book("12:00");
  await day.owner.change("appointment.move", { id: day.id, durationMin: 90 });
  await day.reconnect();
  assertFields(await day.stored(), { start, end: day.at("11:30", "2027-01-15") });
  assert.deepEqual(day.queue(), []);
});

/** Takes cash for `line` offline, while the booking loses its time. Gives the sale. */
async function paidAndRefused(day, line, amountCents) {
  const sale = { id: newId(), clientId: day.clientId, staffId: day.ana, taxRatePct: 8, lines: [line] };
  const payment = { id: newId(), saleId: sale.id, method: "cash", amountCents, status: "succeeded" };
  await day.phone.dispatch("sale.save", { ...sale, alreadyTaken: true });
  await day.phone.dispatch("payment.record", { ...payment, alreadyTaken: true });
  await day.book("10:00");
  await day.reconnect();
  assertFields(await day.owner.record("sales", sale.id), { status: "paid", needsReview: true });
  return sale;
}

test("a booking that was paid for offline, refused and put right is paid, and cannot be charged again", async () => {
  const day = await bookedOffline();
  const line = { id: newId(), kind: "service", refId: day.service.id, qty: 1, unitCents: 5000, appointmentId: day.id };
  const sale = await paidAndRefused(day, line, 5400);

  await day.putRight();
  assertFields(await day.stored(), { status: "completed", saleId: sale.id });
  assertFields(await day.owner.record("sales", sale.id), { status: "paid", needsReview: false });
  assert.equal((await day.owner.attempt("sale.save", { ...sale, id: newId() })).body.error.code, "already_paid");
});

test("a deposit taken offline for a booking that is refused is held for it once it is put right", async () => {
  const day = await bookedOffline();
  const line = { id: newId(), kind: "deposit", refId: day.id, qty: 1, unitCents: 2000 };
  const sale = await paidAndRefused(day, line, 2000);

  await day.putRight();
  assertFields(await day.stored(), { status: "confirmed", depositCents: 2000, depositSaleIds: [sale.id] });
  assertFields(await day.owner.record("clients", day.clientId), { creditCents: 2000, deposits: { [day.id]: 2000 } });
  assertFields(await day.owner.record("sales", sale.id), { needsReview: false });
});

test("Discard can be undone, with what waited on the change, also across a restart", async () => {
  const day = await bookedOffline();
  await day.phone.dispatch("appointment.save", { id: day.id, note: "Fringe" });
  await day.book("10:00");
  await day.reconnect();
  const undo = await day.phone.discard(day.phone.refused()[0].change.id);
  assert.deepEqual(day.queue(), []);

  await Promise.all([undo(), undo()]);
  const restarted = await createTestPhone(server, { disk: day.phone.disk, link: { down: true }, now });
  assert.deepEqual([restarted.state.getState().queue.length, restarted.refused().length], [2, 1]);
  await day.putRight();
  assert.equal((await day.stored()).note, "Fringe");
});

test("a booking for a client who was deleted names them, and can go to another, move and all", async () => {
  const day = await bookedOffline();
  await day.move("14:00");
  await day.owner.change("client.delete", { id: day.clientId });
  await day.reconnect();
  assert.deepEqual(day.phone.refused()[0].about.names, ["Jo Walker", "Cut"]);

  day.phone.link.down = true;
  const clientId = newId();
  await day.phone.dispatch("client.save", { id: clientId, name: "Jo Walker" });
  await day.phone.retryForClient(day.clientId, clientId);
  await day.reconnect();
  assertFields(await day.stored(), { clientId, start: day.at("14:00") });
  assert.deepEqual(day.queue(), []);
});

test("a booking with a member who has left can go to a colleague, at its time or the nearest free one", async () => {
  for (const [anaIsBusy, clock] of [
    [false, "10:00"],
    [true, "09:00"],
  ]) {
    let staffId;
    const day = await bookedOffline(async (salon) => ({ staffId: (staffId = await salon.addMember("Ben")) }));
    await day.owner.change("staff.save", { id: staffId, active: false });
    if (anaIsBusy) await day.book("10:00");
    await day.reconnect();
    await day.putRight(standInsFor);
    assertFields(await day.stored(), { staffId: day.ana, start: day.at(clock) });
  }
});

test("a refused cancellation says whose appointment it was, and when", async () => {
  const day = await bookedOffline();
  await day.reconnect();
  day.phone.link.down = true;
  await day.cancel();
  await day.owner.change("appointment.setStatus", { id: day.id, status: "completed" });
  await day.reconnect();
  assertFields(day.phone.refused()[0].about, { names: ["Jo Walker", "Cut"], start: day.at("10:00") });
});

test("staff are cautioned about a colleague's part of a visit, and cannot cancel the whole by halves", async () => {
  const salon = await openSchedule(server, "2027-01-14");
  const ben = await salon.addStaff();
  const items = [salon.booking("10:00"), salon.booking("11:00", { staffId: ben.user.staffId })];
  await salon.owner.change("visit.book", { id: newId(), clientId: (await salon.addClient()).id, items });
  const phone = await createTestPhone(server, { session: ben, now });
  const { id } = items[1];
  const cautionsAt = (clock) =>
    phone.read(reviewProposal, { type: "appointment.move", data: { id, start: salon.at(clock) } }, now()).cautions;
  assert.deepEqual([cautionsAt("10:30"), cautionsAt("12:00")], [["The client has another appointment then."], []]);

  const cancel = { id, status: "cancelled", scope: "visit" };
  assert.equal((await ben.attempt("appointment.setStatus", cancel)).status, 403);
  await ben.change("appointment.setStatus", { ...cancel, ownOnly: true });
  assert.deepEqual(
    (await salon.appointments()).map(({ status }) => status),
    ["confirmed", "cancelled"],
  );
});
