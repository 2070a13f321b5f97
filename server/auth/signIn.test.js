import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";

import { io } from "socket.io-client";

import { DAY, MINUTE, toIso } from "../../domain/time/units.js";
import { readSettings } from "../settings.js";
import { sellForCash } from "../testing/sellForCash.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

let time = Date.now();
const server = await startTestServer({ now: () => time });
after(() => server.close());

async function askForCode() {
  const email = `${newId()}@example.com`;
  assert.equal((await server.request("POST", "/auth/email-code", { email })).status, 202);
  const code = server.lastCodeFor(email);
  const attempt = async (typed) => (await server.request("POST", "/auth/email-code", { email, code: typed })).status;
  return { code, attempt };
}

test("a code works once", async () => {
  const { code, attempt } = await askForCode();
  assert.deepEqual([await attempt(code), await attempt(code)], [200, 400]);
});

test("a code has five tries", async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 400],
  ]) {
    const { code, attempt } = await askForCode();
    await Promise.all(Array.from({ length: wrongTries }, () => attempt("wrong")));
    assert.equal(await attempt(code), status);
  }
});

test("a code lasts ten minutes", async () => {
  const { code, attempt } = await askForCode();
  time += 10 * MINUTE;
  assert.equal(await attempt(code), 400);
});

test("codes and tokens are stored hashed", async () => {
  const { code } = await askForCode();
  const { token } = await server.signIn();
  const { db } = server.services;
  const codes = await db.selectFrom("signInCodes").select("codeHash").execute();
  const stored = JSON.stringify([codes, await db.selectFrom("sessions").select("tokenHash").execute()]);
  assert.ok(!stored.includes(code) && !stored.includes(token));
});

test("an invitation is emailed, and never moves an existing member", async () => {
  const [first, second] = [await server.createSalon(), await server.createSalon({ name: "Rival" })];
  const { email } = first.owner.user;
  await second.owner.change("staff.save", { id: newId(), name: "Ana", email });
  await server.services.delivery.wake();
  assert.equal(server.outbox().findLast(({ to }) => to === email).subject, "Join Rival");
  assert.equal((await server.signIn(email)).user.businessId, first.business.id);
});

const invite = ({ owner }, email) => owner.change("staff.save", { id: newId(), name: "Ben", email });
const invitedTo = async (user) => (await user.get("/auth/invitations")).body.invitations.map((one) => one.businessName);
const accept = (user, { business }, leave) => user.post("/auth/invitations/accept", { businessId: business.id, leave });

test("a declined invitation is gone and its owner is told, who can invite again", async () => {
  const [own, rival] = [await server.createSalon(), await server.createSalon({ name: "Rival" })];
  const { email } = own.owner.user;
  const decline = ({ business }) => own.owner.post("/auth/invitations/decline", { businessId: business.id });
  const { id } = await invite(rival, email);
  assert.deepEqual([(await decline(rival)).status, (await decline(rival)).status], [204, 204]);
  assert.deepEqual([await invitedTo(own.owner), (await accept(own.owner, rival, true)).status], [[], 404]);
  assert.deepEqual(
    (await rival.owner.records("notifications")).map(({ text }) => text),
    [`Ben's invitation was declined by ${email}.`],
  );
  assert.equal((await decline(own)).status, 409);

  await rival.owner.change("staff.save", { id, email });
  assert.deepEqual(await invitedTo(own.owner), ["Rival"]);
});

test("with two invitations the person chooses, and one that comes after signing in is offered too", async () => {
  const [first, second] = [await server.createSalon(), await server.createSalon({ name: "Rival" })];
  const early = await server.signIn();
  assert.equal((await accept(early, first)).status, 404);
  for (const salon of [first, second]) await invite(salon, early.user.email);
  assert.equal((await server.signIn(early.user.email)).user.businessId, null);
  assert.deepEqual((await invitedTo(early)).sort(), ["Rival", "Test Salon"]);

  await accept(early, second);
  const joined = server.actAs((await accept(early, second)).body);
  assert.deepEqual([joined.user.businessId, await invitedTo(joined)], [second.business.id, ["Test Salon"]]);
  assert.equal((await accept(joined, first)).body.error.code, "already_member");
  assert.equal((await accept(joined, first, true)).body.user.businessId, first.business.id);
  assert.equal((await second.owner.record("staff", joined.user.staffId)).active, false);
  assert.equal((await joined.get("/sync")).status, 401);
});

test("a sole owner gives up their business to join another, unless it has sales or a team", async () => {
  const [inviting, trial, trading, staffed] = await Promise.all(
    ["Inviting", "Mistake", "Trading", "Staffed"].map((name) => server.createSalon({ name })),
  );
  for (const { owner } of [trial, trading, staffed]) await invite(inviting, owner.user.email);
  await sellForCash(trading.owner, [{ kind: "service", refId: trading.service.id, qty: 1, unitCents: 5000 }]);
  await staffed.addStaff();
  assert.equal((await accept(trading.owner, inviting, true)).body.error.code, "has_sales");
  assert.equal((await accept(staffed.owner, inviting, true)).body.error.code, "last_owner");

  const { id: clientId, email } = await trial.addClient({ email: `${newId()}@example.com` });
  const booking = { id: newId(), clientId, serviceId: trial.service.id, staffId: trial.business.ownerStaffId };
  await trial.owner.change("appointment.book", { ...booking, start: toIso(time + 3 * DAY) });
  assert.equal((await accept(trial.owner, inviting, true)).body.user.businessId, inviting.business.id);
  assert.equal((await server.request("GET", `/book/${trial.business.id}`)).status, 404);
  assert.doesNotMatch((await server.request("GET", "/marketplace")).body, /Mistake/);
  await server.services.delivery.wake();
  assert.ok(server.outbox().some(({ to, subject }) => to === email && /cancelled/.test(subject)));
});

test("reactivating a member revives none of their sessions", async () => {
  const { owner, addStaff } = await server.createSalon();
  const ben = await addStaff();
  for (const active of [false, true]) await owner.change("staff.save", { id: ben.user.staffId, active });
  const { status, body } = await ben.get("/sync");
  assert.deepEqual([status, body.error.details], [401, { membershipEnded: true }]);
  assert.equal((await ben.attempt("client.save", { id: newId(), name: "Jo" })).status, 403);
  assert.equal((await (await server.signIn(ben.user.email)).get("/sync")).status, 200);

  time += 30 * DAY;
  assert.equal((await ben.post("/changes", { changes: [] })).status, 401);
});

test("a socket needs a valid token, and hears when there is something to sync", async (t) => {
  const { owner, addClient } = await server.createSalon();
  const [stranger, member] = ["nonsense", owner.token].map((token) =>
    io(server.url, { transports: ["websocket"], auth: { token } }),
  );
  t.after(() => [stranger, member].forEach((socket) => socket.close()));
  const [[refusal]] = await Promise.all([once(stranger, "connect_error"), once(member, "connect")]);
  assert.equal(refusal.data.code, "signed_out");

  const [[{ until }]] = await Promise.all([once(member, "sync"), addClient()]);
  assert.equal(until, (await owner.get("/sync?since=0")).body.until);
});

test("HOST counts only with PUBLIC_URL, which needs SMTP_URL", () => {
  assert.equal(readSettings({ HOST: "0.0.0.0" }).host, "127.0.0.1");
  assert.throws(() => readSettings({ PUBLIC_URL: "https://salon.example.com" }), /SMTP_URL/);
});
