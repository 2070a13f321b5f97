import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";

import { io } from "socket.io-client";

import { DAY, HOUR } from "../../domain/time/units.js";
import { startSalonOnClock } from "../testing/startSalonOnClock.js";
import { newId } from "../testing/testClient.js";

const JO = "jo@example.com";
const FRIDAY = "2027-06-04T14:00:00Z";
const matching = (salon, subject, address = JO) => salon.sentTo(address).filter((sent) => subject.test(sent.subject));
const reminders = (salon) => matching(salon, /^Reminder/);

async function salonWithJo(t, fields) {
  const salon = await startSalonOnClock(t);
  return { salon, jo: await salon.addClient({ email: JO, ...fields }) };
}

async function requestFromOutside({ server, business, service }, start, source = "marketplace") {
  const booking = { id: newId(), serviceId: service.id, start, name: "Jo Walker", email: JO, source };
  const { status } = await server.request("POST", `/public/businesses/${business.id}/bookings`, booking);
  assert.equal(status, 201);
  return booking;
}

test("a request, its acceptance, a move and a cancellation each send one notice", async (t) => {
  const { salon } = await salonWithJo(t);
  const booking = await requestFromOutside(salon, FRIDAY);
  await salon.setStatus(booking, "confirmed");
  await salon.setStatus(booking, "confirmed");
  await salon.owner.change("appointment.move", { id: booking.id, start: "2027-06-04T18:00:00Z" });
  await salon.owner.change("appointment.setStatus", { id: booking.id, status: "cancelled", cancelReason: "Rude" });
  await salon.settle();

  assert.equal(salon.sentTo(JO).length, 4);
  assert.match(matching(salon, /has your request/)[0].text, /Cut with Ana, Fri 4 June, 10:00 am[^]*\/c\//);
  assert.match(matching(salon, /is confirmed/)[0].text, /10:00 am/);
  assert.match(matching(salon, /has moved/)[0].text, /2:00 pm/);
  assert.doesNotMatch(matching(salon, /is cancelled/)[0].text, /Rude/);
});

test("notices and booking pages follow the country and the clock switch", async (t) => {
  const { salon } = await salonWithJo(t);
  await salon.owner.change("business.save", { country: "US", clock24: true });
  const booking = await requestFromOutside(salon, FRIDAY);
  const page = await salon.server.request("GET", `/book/${salon.business.id}?source=marketplace`);
  await salon.owner.change("business.save", { clock24: null });
  await salon.setStatus(booking, "confirmed");
  await salon.settle();

  assert.match(page.body, /<span>Sunday<[^]*09:00 – 17:00[^]*<span>Monday</);
  assert.match(matching(salon, /has your request/)[0].text, /Fri June 4, 10:00(?! am)/);
  assert.match(matching(salon, /is confirmed/)[0].text, /Fri June 4, 10:00 am/);
});

test("a series of two-service visits sends one notice, and one reminder for each visit", async (t) => {
  const { salon, jo } = await salonWithJo(t);
  const item = (start) => ({ id: newId(), serviceId: salon.service.id, staffId: salon.business.ownerStaffId, start });
  const items = [item(FRIDAY), item("2027-06-04T15:00:00Z")];
  await salon.owner.change("visit.book", { id: newId(), clientId: jo.id, items, repeat: { everyWeeks: 1, count: 4 } });
  await salon.settle();
  assert.equal(salon.sentTo(JO).length, 1);
  assert.match(salon.sentTo(JO)[0].text, /and 2 later appointments/);

  await salon.settle("2027-06-03T16:00:00Z");
  assert.equal(reminders(salon).length, 1);
  await salon.settle("2027-06-10T16:00:00Z");
  assert.equal(reminders(salon).length, 2);
});

test("a reminder goes once, 24 hours before, across a restart", async (t) => {
  const { salon, jo } = await salonWithJo(t);
  await salon.book(jo, FRIDAY);
  await salon.restart();
  await salon.settle("2027-06-03T13:59:59Z");
  assert.equal(reminders(salon).length, 0);
  await salon.pass(1000);
  assert.equal(reminders(salon).length, 1);
  await salon.restart();
  await salon.pass(HOUR);
  assert.equal(reminders(salon).length, 1);
});

test("no reminder goes for a cancelled time, a time moved from, a late booking or one already begun", async (t) => {
  const { salon, jo } = await salonWithJo(t);
  await salon.book(jo, "2027-06-01T18:00:00Z");
  await salon.book(jo, "2027-06-02T18:00:00Z");
  await salon.setStatus(await salon.book(jo, FRIDAY), "cancelled");
  const moved = await salon.book(jo, "2027-06-04T16:00:00Z");
  await salon.owner.change("appointment.move", { id: moved.id, start: "2027-06-08T16:00:00Z" });
  await salon.pass(HOUR);
  await salon.settle("2027-06-03T17:00:00Z");
  assert.deepEqual(reminders(salon), []);

  await salon.settle("2027-06-07T16:00:00Z");
  assert.equal(reminders(salon).length, 1);
  assert.match(reminders(salon)[0].text, /Tue 8 June, 12:00 pm/);
});

test("switches stop the automations, and never the notices", async (t) => {
  const { salon, jo } = await salonWithJo(t, { rebookAfterDays: 7 });
  await salon.owner.change("automations.save", { sendReminders: false, sendRebookings: false, askForReviews: false });
  const appointment = await salon.book(jo, FRIDAY);
  await salon.settle("2027-06-03T15:00:00Z");
  await salon.settle("2027-06-04T15:00:00Z");
  await salon.setStatus(appointment, "completed");
  await salon.pass(8 * DAY);
  assert.deepEqual(
    salon.sentTo(JO).map(({ subject }) => subject),
    ["Your appointment at Test Salon is confirmed"],
  );
});

test("a visit brings one review request and one rebooking reminder, but none to rebook for someone booked", async (t) => {
  const { salon, jo } = await salonWithJo(t, { rebookAfterDays: 7 });
  const sam = await salon.addClient({ name: "Sam", email: "sam@example.com", rebookAfterDays: 7 });
  const visits = [await salon.book(jo, FRIDAY), await salon.book(sam, "2027-06-04T13:00:00Z")];
  await salon.book(sam, "2027-06-25T14:00:00Z");
  await salon.settle("2027-06-04T15:00:00Z");
  for (const visit of visits) await salon.setStatus(visit, "completed");

  await salon.settle("2027-06-11T13:59:59Z");
  assert.equal(matching(salon, /how your visit went/).length, 1);
  assert.equal(matching(salon, /next visit/).length, 0);
  await salon.pass(1000);
  await salon.owner.change("client.save", { id: jo.id, rebookAfterDays: 8 });
  await salon.pass(2 * DAY);
  assert.equal(matching(salon, /next visit/).length, 1);
  assert.equal(matching(salon, /next visit/, sam.email).length, 0);
});

test("a booking notifies the team, and emails the owner only while no phone is connected", async (t) => {
  const { salon } = await salonWithJo(t);
  const emails = () => matching(salon, /New booking request/, salon.owner.user.email);
  const booking = await requestFromOutside(salon, FRIDAY, "social");
  await salon.settle();
  assert.match(emails()[0].text, /Jo Walker requested Cut with Ana, Fri 4 June, 10:00 am/);
  const [notification] = await salon.owner.records("notifications");
  assert.deepEqual([notification.kind, notification.refId], ["new_booking", booking.id]);
  const [channel] = await salon.owner.records("channels");
  assert.deepEqual([channel.source, channel.lastBookingAt], ["social", "2027-06-01T12:00:00.000Z"]);

  const socket = io(salon.server.url, {
    transports: ["websocket"],
    auth: { token: salon.owner.token },
    reconnection: false,
  });
  await once(socket, "connect");
  await requestFromOutside(salon, "2027-06-04T16:00:00Z");
  await salon.settle();
  socket.close();
  assert.equal(emails().length, 1);
});

test("POST /notify repeats a notice once for each id, and only for a member's own appointment", async (t) => {
  const { salon, jo } = await salonWithJo(t);
  const request = { id: newId(), appointmentId: (await salon.book(jo, FRIDAY)).id };
  assert.equal((await (await salon.addStaff()).post("/notify", request)).status, 404);
  assert.equal((await salon.owner.post("/notify", request)).status, 202);
  assert.equal((await salon.owner.post("/notify", request)).status, 202);
  await salon.settle();
  assert.equal(matching(salon, /is confirmed/).length, 2);
});

test("a client who is deleted hears that their appointment is cancelled, and gets no reminder", async (t) => {
  const { salon, jo } = await salonWithJo(t);
  await salon.book(jo, FRIDAY);
  await salon.owner.change("client.delete", { id: jo.id });
  await salon.settle("2027-06-03T15:00:00Z");
  assert.doesNotMatch(matching(salon, /is cancelled/)[0].text, /\/c\//);
  assert.deepEqual(reminders(salon), []);
});
