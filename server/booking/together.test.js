import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";

import { contactToAdopt } from "../../domain/presence/bookingClient.js";
import { reviewProposal } from "../../domain/schedule/booking/proposals.js";
import { stillWaiting } from "../../domain/schedule/waitlist.js";
import { HOUR, MINUTE } from "../../domain/time/units.js";
import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { openSchedule } from "../testing/openSchedule.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

// Where two features of the schedule meet.

// Monday 11 January, 10:30 in New York. The salon's date is the Friday after.
const NOW = Date.parse("2027-01-11T15:30:00Z");
let time = NOW;
const server = await startTestServer({ now: () => time });
beforeEach(() => (time = NOW));
after(() => server.close());

async function open() {
  const salon = await openSchedule(server, "2027-01-15");
  const { owner, date, service } = salon;
  const jo = await salon.addClient({ email: `${newId()}@example.com` });
  const read = (query, ...args) => server.services.records.read(salon.business.id, query, ...args);
  function later(type, data) {
    time += MINUTE;
    return owner.change(type, data);
  }
  return {
    ...salon,
    jo,
    read,
    later,
    wait: () => later("waitlist.save", { id: newId(), clientId: jo.id, serviceId: service.id, from: date, to: date }),
    waiting: async () => (await read(stillWaiting, "2027-01-11")).length,
    cancel: ({ id }) => later("appointment.setStatus", { id, status: "cancelled" }),
    review: (type, data) => read(reviewProposal, { type, data }, time),
    async needRooms() {
      const rooms = [newId(), newId()];
      for (const [index, id] of rooms.entries()) await owner.change("resource.save", { id, name: `Room ${index + 1}` });
      await owner.change("service.save", { id: service.id, resourceIds: rooms });
      return rooms;
    },
  };
}

test("a request that has lost its room is not accepted into someone else's without an override", async () => {
  const { owner, ...salon } = await open();
  const rooms = await salon.needRooms();
  const { id } = (await salon.askToBook("10:00")).body;
  await salon.book("10:00", { staffId: await salon.addMember("Ben") });
  await owner.change("resource.save", { id: rooms[0], active: false });

  const accept = { id, status: "confirmed" };
  assert.equal((await salon.review("appointment.setStatus", accept)).headline, "Room 2 is already in use");
  assert.equal((await owner.attempt("appointment.setStatus", accept)).status, 409);
  await owner.change("appointment.setStatus", { ...accept, override: true });
  const { resourceId, override } = await owner.record("appointments", id);
  assert.deepEqual([resourceId, override], [rooms[1], true]);
});

test("accepting a request whose room the owner has double-booked leaves it in that room", async () => {
  const { owner, ...salon } = await open();
  const rooms = await salon.needRooms();
  await salon.book("10:00", { staffId: await salon.addMember("Ben") });
  const { id } = (await salon.askToBook("10:00")).body;
  const { id: serviceId } = await salon.addService({ resourceIds: [rooms[1]] });
  await salon.book("10:00", { serviceId, staffId: await salon.addMember("Cy"), override: true });
  await owner.change("appointment.setStatus", { id, status: "confirmed" });
  assert.equal((await owner.record("appointments", id)).resourceId, rooms[1]);
});

test("reopening on a day that has since closed, and giving a client two places at once, are cautions", async () => {
  const { jo, date, ...salon } = await open();
  const { id } = await salon.book("10:00");
  await salon.book("10:30", { clientId: jo.id, staffId: await salon.addMember("Ben") });
  assert.deepEqual((await salon.review("appointment.save", { id, clientId: jo.id })).cautions, [
    "The client has another appointment then.",
  ]);

  await salon.cancel({ id });
  await salon.later("closure.save", { id: newId(), from: date, to: date });
  assert.deepEqual((await salon.review("appointment.reinstate", { id })).cautions, [
    "This is outside Ana's working hours.",
  ]);
  assert.deepEqual((await salon.review("appointment.save", { id, note: "Rang" })).cautions, []);
});

test("another client keeps the owner's price, and is not offered the first one's contact", async () => {
  const { owner, jo, ...salon } = await open();
  const { id } = (await salon.askToBook("10:00", { name: jo.name, email: jo.email, phone: "212 555 0100" })).body;
  await salon.later("appointment.save", { id, priceCents: 9000 });
  const al = await salon.addClient({ name: "Al" });
  await (await salon.addStaff({ role: "desk" })).change("appointment.save", { id, clientId: al.id });
  assert.equal((await owner.record("appointments", id)).priceCents, 9000);
  assert.equal(await salon.read(contactToAdopt, al.id), null);
});

test("a client who waits for a better time still waits when theirs is resized, reassigned or cancelled by a slip", async () => {
  const { jo, later, waiting, ...salon } = await open();
  const { id } = await salon.book("15:00", { clientId: jo.id });
  await salon.wait();
  await later("appointment.move", { id, durationMin: 75 });
  await later("appointment.move", { id, staffId: await salon.addMember("Ben") });
  await salon.cancel({ id });
  await later("appointment.reinstate", { id });
  assert.equal(await waiting(), 1);
  await later("appointment.move", { id, start: salon.at("09:00") });
  assert.deepEqual(await salon.owner.records("waitlist"), []);
});

test("a wait ends when its client is given someone's appointment, or gets their cancelled one back", async () => {
  const { owner, jo, later, ...salon } = await open();
  const { id } = await salon.book("15:00");
  await salon.wait();
  await later("appointment.save", { id, clientId: jo.id });
  assert.deepEqual(await owner.records("waitlist"), []);

  await salon.cancel({ id });
  await salon.wait();
  await later("appointment.reinstate", { id });
  assert.deepEqual(await owner.records("waitlist"), []);
});

test("a cancellation that makes way only for a wait's clean-up is a match", async () => {
  const { owner, ...salon } = await open();
  await owner.change("shift.save", { staffId: salon.ana, date: salon.date, ranges: [["09:00", "10:00"]] });
  const next = await salon.book("10:00");
  await owner.change("service.save", { id: salon.service.id, bufferMin: 15 });
  const entry = await salon.wait();
  await salon.cancel(next);
  assert.equal((await owner.record("waitlist", entry.id)).matchStart, salon.at("09:00"));
});

test("a new service or room frees no time for the waitlist", async () => {
  const salon = await open();
  await salon.wait();
  await salon.addService();
  await salon.later("resource.save", { id: newId(), name: "Basin" });
  assert.deepEqual(await salon.owner.records("notifications"), []);
});

test("erasing a client takes their name from news of an ended wait and of an appointment that changed hands", async () => {
  const { owner, jo, date, ...salon } = await open();
  const contact = { name: jo.name, email: jo.email };
  const form = new URLSearchParams({ ...contact, attempt: newId(), from: date, to: date });
  await server.request("POST", `/book/${salon.business.id}/waitlist?serviceId=${salon.service.id}`, form);
  await salon.later("waitlist.delete", { id: (await owner.records("waitlist"))[0].id });
  const { id } = (await salon.askToBook("10:00", { ...contact, staffId: await salon.addMember("Ben") })).body;
  await salon.later("appointment.save", { id, arrivedAt: salon.at("10:00") });
  await salon.later("appointment.save", { id, clientId: null });
  assert.equal((await owner.records("notifications")).length, 3);
  await salon.later("client.erase", { id: jo.id });
  assert.deepEqual(await owner.records("notifications"), []);
});

test("a new time zone near the day before neither loses a reminder nor repeats it", async () => {
  for (const [timeZone, hoursBefore] of [
    ["Europe/Berlin", 26],
    ["America/Los_Angeles", 23],
  ]) {
    time = NOW;
    const { jo, ...salon } = await open();
    const { start } = await salon.book("10:00", { clientId: jo.id });
    async function settle(hours) {
      time = Date.parse(start) - hours * HOUR;
      await server.services.jobs.wake();
      await server.services.delivery.wake();
    }
    await settle(hoursBefore);
    await salon.later("business.save", { timeZone, keepWallTimes: true });
    await settle(12);
    const reminders = server.outbox().filter(({ to, subject }) => to === jo.email && subject.startsWith("Reminder"));
    assert.equal(reminders.length, 1, timeZone);
  }
});

test("a quiet move offline stays quiet beside an arrival or an undo, and silences no change of service", async (t) => {
  const { jo, at, ...salon } = await open();
  const { id: serviceId } = await salon.addService();
  const { id } = await salon.book("10:00", { clientId: jo.id, notify: false });
  const phone = await createTestPhone(server, { session: salon.owner, now: () => time });
  t.after(() => phone.close());
  async function noticesAfter(...acts) {
    phone.link.down = true;
    for (const [act, data] of acts) await phone.dispatch(`appointment.${act}`, { id, ...data });
    await phone.sync();
    phone.link.down = false;
    await phone.sync();
    assert.deepEqual(phone.state.getState().queue, []);
    const deliveries = server.services.db.selectFrom("deliveries").select("id");
    return (await deliveries.where("recipient", "=", jo.email).execute()).length;
  }
  const quietMove = (clock) => ["move", { start: at(clock), notify: false }];
  const quietCancel = ["setStatus", { status: "cancelled", notify: false }];
  assert.equal(await noticesAfter(["save", { arrivedAt: at("10:10") }], quietMove("10:15")), 0);
  assert.equal(await noticesAfter(quietMove("10:30"), quietCancel, ["reinstate"]), 0);
  assert.equal(await noticesAfter(quietMove("10:45"), ["save", { serviceId }]), 1);
});

test("another client takes over a deleted one's booking, and never their edit, message or deletion", async (t) => {
  const { owner, jo, ...salon } = await open();
  const al = await salon.addClient({ name: "Al" });
  const phone = await createTestPhone(server, { session: owner, now: () => time });
  t.after(() => phone.close());
  const booked = salon.booking("10:00", { clientId: jo.id });
  const refused = () => phone.refused().map(({ change }) => change.type);
  phone.link.down = true;
  await phone.dispatch("appointment.book", booked);
  await phone.dispatch("client.save", { id: jo.id, alert: "PPD allergy" });
  await phone.dispatch("message.send", { id: newId(), clientId: jo.id, text: "Your patch test" });
  await phone.dispatch("client.delete", { id: jo.id });
  await phone.sync();
  await owner.change("client.delete", { id: jo.id });
  phone.link.down = false;
  await phone.sync();

  await phone.retryForClient(jo.id, al.id);
  assert.equal((await owner.record("appointments", booked.id)).clientId, al.id);
  assert.deepEqual(refused(), ["client.save", "message.send", "client.delete"]);

  const again = await salon.addClient({ email: jo.email });
  await phone.retryForClient(jo.id, again.id, { isSamePerson: true });
  assert.deepEqual([(await owner.record("clients", again.id)).alert, refused()], ["PPD allergy", ["client.delete"]]);
});
