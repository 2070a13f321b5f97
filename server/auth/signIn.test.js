import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";

import { io } from "socket.io-client";

import { MINUTE } from "../../domain/time/units.js";
import { readSettings } from "../settings.js";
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
