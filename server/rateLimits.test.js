import assert from "node:assert/strict";
import { after, test } from "node:test";

import { DAY, HOUR } from "../domain/time/units.js";
import { identifyCallers } from "./http/caller.js";
import { readSettings } from "./settings.js";
import { startCarriers } from "./testing/carriers.js";
import { startTestServer } from "./testing/startTestServer.js";
import { newId } from "./testing/testClient.js";

// A server on the internet, with default settings. Its mail goes to the outbox, where the test client reads it.
let time = Date.parse("2027-06-01T12:00:00Z");
const env = { ...(await startCarriers({ after })).env, PUBLIC_URL: "https://salon.example.com" };
const server = await startTestServer({ env, now: () => time });
after(() => server.close());
const { send } = server.services.transport;
server.services.transport.send = (message) => send(message, { outboxOnly: true });

const founders = await Promise.allSettled([server.createSalon(), server.createSalon(), server.createSalon()]);
const { business, owner, service, addStaff } = founders.find(({ value }) => value).value;

const from = (address) => ({ headers: { "x-forwarded-for": address } });
const network = (number) => `198.51.100.${number}`;

async function statusesOf(count, request) {
  const statuses = [];
  for (let index = 0; index < count; index += 1) statuses.push((await request(index)).status);
  return statuses;
}

let booked = 0;
function book(address, fields = { email: `${newId()}@example.com` }) {
  const start = new Date(Date.parse("2027-06-10T15:00:00Z") + booked++ * DAY).toISOString();
  const booking = { id: newId(), serviceId: service.id, start, name: "Gus", source: "web", ...fields };
  return server.request("POST", `/public/businesses/${business.id}/bookings`, booking, from(address));
}

const signIn = (email, address, code) => server.request("POST", "/auth/email-code", { email, code }, from(address));

test("only the first business is set up, and its team can still join", async () => {
  const refusals = founders.flatMap(({ reason }) => reason?.message.match(/403: This server takes no new/) ?? []);
  assert.equal(refusals.length, 2);
  assert.equal((await addStaff()).user.businessId, business.id);
  const newcomer = await server.signIn("newcomer@example.com");
  assert.equal((await newcomer.get("/auth/invitations")).body.signUpsOpen, false);
  assert.equal(readSettings({ ...env, SIGN_UPS: "open" }).openSignUps, true);
});

test("one visitor is limited whatever their port, and another is not held up", async () => {
  const ask = (address) => server.request("POST", `/public/businesses/${newId()}/bookings`, {}, from(address));
  assert.deepEqual(await statusesOf(21, (port) => ask(`203.0.113.1:${5000 + port}`)), [...Array(20).fill(404), 429]);
  assert.equal((await ask("203.0.113.2")).status, 404);
});

test("bad tokens count against the limit", async () => {
  const ask = () => server.request("POST", "/support", {}, { token: newId(), ...from("203.0.113.3") });
  assert.deepEqual(await statusesOf(6, ask), [...Array(5).fill(401), 429]);
});

test("X-Forwarded-For is believed only from a trusted proxy", () => {
  const callerOf = (remoteAddress, header, TRUSTED_PROXIES) =>
    identifyCallers(
      readSettings({ ...env, TRUSTED_PROXIES }),
      server.app.log,
    )({ socket: { remoteAddress }, ...from(header) });
  assert.equal(callerOf("192.168.1.9", "203.0.113.1"), "192.168.1.9");
  assert.equal(callerOf("127.0.0.1", "203.0.113.1, 192.168.1.9"), "192.168.1.9");
  assert.equal(callerOf("10.0.0.2", "198.51.100.1, 203.0.113.1:80, 10.0.0.3:443", "10.0.0.0/24"), "203.0.113.1");
  assert.equal(callerOf("::1", "[2001:db8::7]:51234"), callerOf("::1", "2001:db8::8"));
});

test("a stranger's codes and guesses use up none of an owner's", async () => {
  const email = "ana@example.com";
  await signIn(email, "203.0.113.10");
  const hers = server.lastCodeFor(email);
  assert.deepEqual(await statusesOf(11, () => signIn(email, "203.0.113.11")), [...Array(10).fill(202), 429]);
  for (const stranger of ["203.0.113.11", "203.0.113.12"]) await statusesOf(6, () => signIn(email, stranger, "x"));
  assert.equal((await signIn(email, "203.0.113.13", hers)).status, 400);
  assert.equal((await signIn(email, "203.0.113.10", hers)).status, 200);
});

test("a code works on a phone that has changed networks since it asked", async () => {
  await signIn("ben@example.com", "203.0.113.20");
  assert.equal((await signIn("ben@example.com", "203.0.113.21", server.lastCodeFor("ben@example.com"))).status, 200);
});

test("codes for unfamiliar networks run out, and a familiar one still gets its own", async () => {
  // Her own first sign-in took one of the fifty.
  const { email } = owner.user;
  assert.deepEqual(await statusesOf(50, (index) => signIn(email, network(index))), [...Array(49).fill(202), 429]);
  assert.equal((await server.signIn(email)).user.id, owner.user.id);
});

test("a network where an address has signed in gets ten codes an hour for it", async () => {
  const [email, home] = ["cy@example.com", "203.0.113.25"];
  await signIn(email, home);
  assert.equal((await signIn(email, home, server.lastCodeFor(email))).status, 200);
  assert.deepEqual(await statusesOf(10, () => signIn(email, home)), [...Array(9).fill(202), 429]);
  time += HOUR;
  assert.equal((await signIn(email, home)).status, 202);
});

test("outside local mode there is no sample salon", async () => {
  assert.equal((await server.request("POST", "/auth/sample", {})).status, 404);
});

test("a public booking needs an email, or a mobile number in the business's country", async () => {
  const refused = [
    undefined,
    "+1 900 555 0100",
    "+1 800 555 0100",
    "+881 6 1234 5678",
    "+44 7400 123456",
    "+1 876 210 1234",
  ];
  for (const phone of refused) assert.equal((await book("203.0.113.30", { phone })).status, 422, phone);
  assert.equal((await book("203.0.113.30", { phone: "(212) 555-0100" })).status, 201);
  assert.equal((await book("203.0.113.30", { phone: "+44 7400 123456", email: "kit@example.com" })).status, 201);
  await server.services.delivery.wake();
  const texted = server.outbox().flatMap(({ channel, to }) => (channel === "sms" ? to : []));
  assert.deepEqual(texted, ["+12125550100"]);
});

test("one network has five requests waiting, however many contacts it makes up", async () => {
  const first = await book("203.0.113.40");
  assert.deepEqual(await statusesOf(5, () => book("203.0.113.40")), [201, 201, 201, 201, 429]);
  assert.equal((await book("203.0.113.41")).status, 201);
  await owner.change("appointment.setStatus", { id: first.body.id, status: "confirmed" });
  assert.deepEqual(await statusesOf(2, () => book("203.0.113.40")), [201, 429]);
});

test("bookings that are accepted automatically count for a day", async () => {
  await owner.change("business.save", { autoAccept: true });
  assert.deepEqual(await statusesOf(6, () => book("203.0.113.50")), [...Array(5).fill(201), 429]);
  time += DAY;
  assert.equal((await book("203.0.113.50")).status, 201);
});
