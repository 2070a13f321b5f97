import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, MINUTE } from "../../domain/time/units.js";
import { startCarriers } from "../testing/carriers.js";
import { startSalonOnClock } from "../testing/startSalonOnClock.js";

const FRIDAY = "2027-06-04T14:00:00Z";

async function salonWithCarriers(t) {
  const carriers = await startCarriers(t);
  const salon = await startSalonOnClock(t);
  await salon.restart(carriers.env);
  return { carriers, salon, jo: await salon.addClient({ email: "jo@example.com" }) };
}

test("email and texts wait out an outage and a restart, then go once and in order", async (t) => {
  const { carriers, salon, jo } = await salonWithCarriers(t);
  const sam = await salon.addClient({ name: "Sam", phone: "212 555 0100" });
  carriers.down = true;
  const appointment = await salon.book(jo, FRIDAY);
  await salon.book(sam, "2027-06-04T16:00:00Z");
  await salon.settle();
  await salon.pass(10_000);
  await salon.restart(carriers.env);

  carriers.down = false;
  await salon.setStatus(appointment, "cancelled");
  await salon.settle();
  assert.deepEqual(carriers.received, []);
  await salon.pass(MINUTE);
  await salon.pass(HOUR);

  const received = (to) =>
    carriers.received.filter((message) => message.to === to).map(({ text }) => text.match(/confirmed|cancelled/)[0]);
  assert.deepEqual(received(jo.email), ["confirmed", "cancelled"]);
  assert.deepEqual(received("+12125550100"), ["confirmed"]);
});

test("a reminder held up by an outage is taken back when its appointment is cancelled", async (t) => {
  const { carriers, salon, jo } = await salonWithCarriers(t);
  const appointment = await salon.book(jo, FRIDAY);
  await salon.settle();
  carriers.down = true;
  await salon.settle("2027-06-03T14:00:00Z");
  await salon.setStatus(appointment, "cancelled");
  carriers.down = false;
  await salon.pass(HOUR);
  assert.deepEqual(
    carriers.received.map(({ text }) => text.match(/Reminder|confirmed|cancelled/)[0]),
    ["confirmed", "cancelled"],
  );
});

test("a notice that keeps failing shows its cause, until it is sent again", async (t) => {
  const { carriers, salon, jo } = await salonWithCarriers(t);
  carriers.down = true;
  const { id } = await salon.book(jo, FRIDAY);
  await salon.settle();
  for (let retry = 0; retry < 5; retry++) await salon.pass(2 * HOUR);
  const { delivery } = await salon.owner.record("appointments", id);
  assert.equal(delivery.state, "failed");
  assert.match(delivery.error, /Mail is down/);
  assert.equal((await salon.owner.get("/deliveries")).body.deliveries[0].state, "failed");

  carriers.down = false;
  await salon.owner.post("/notify", { appointmentId: id });
  await salon.settle();
  assert.equal((await salon.owner.record("appointments", id)).delivery.state, "sent");
});

test("outside local mode, a text with no gateway fails at once", async (t) => {
  const { carriers, salon } = await salonWithCarriers(t);
  await salon.restart({ PUBLIC_URL: "http://127.0.0.1", SMTP_URL: carriers.env.SMTP_URL });
  const { id } = await salon.book(await salon.addClient({ phone: "212 555 0100" }), FRIDAY);
  await salon.settle();
  assert.match((await salon.owner.record("appointments", id)).delivery.error, /no text message gateway/);
});

test("a message that a crash makes leave twice has the same id both times", async (t) => {
  const { carriers, salon, jo } = await salonWithCarriers(t);
  await salon.book(jo, FRIDAY);
  await salon.book(await salon.addClient({ name: "Sam", phone: "212 555 0100" }), "2027-06-04T16:00:00Z");
  await salon.settle();
  // As a process leaves the rows when it dies after sending.
  await salon.server.services.db.updateTable("deliveries").set({ state: "queued", dueAt: 0 }).execute();
  await salon.restart(carriers.env);
  await salon.settle();

  const keys = carriers.received.map(({ key }) => key);
  assert.deepEqual([keys.filter(Boolean).length, new Set(keys).size], [4, 2]);
});
