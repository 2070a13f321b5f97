import assert from "node:assert/strict";
import { once } from "node:events";
import path from "node:path";
import { test } from "node:test";

import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { io } from "socket.io-client";

import { deriveId } from "../domain/core/ids.js";
import { DAY, toIso } from "../domain/time/units.js";
import { findActor } from "./auth/sessions.js";
import { SQLITE_FILE } from "./database/openDatabase.js";
import { clientLink } from "./pages/clientLink.js";
import { applyChanges } from "./sync/applyChanges.js";
import { startDatabaseLink } from "./testing/databaseLink.js";
import { startSalonOnClock } from "./testing/startSalonOnClock.js";
import { createTestDatabase, startTestServer } from "./testing/startTestServer.js";
import { newId } from "./testing/testClient.js";

const onSqlite = { skip: process.env.TEST_DATABASE_URL && "needs SQLite" };
const onPostgres = { skip: !process.env.TEST_DATABASE_URL && "needs PostgreSQL" };

async function loggedSalon(t, env) {
  const lines = [];
  const logStream = { write: (line) => lines.push(JSON.parse(line)) };
  const server = await startTestServer({ env: { LOG_LEVEL: "info", ...env }, logStream, onDisk: true });
  t.after(() => server.close());
  return { server, lines, ...(await server.createSalon()) };
}

const change = (type, data, time = Date.now()) => ({ id: newId(), type, updatedAt: toIso(time), data });
const newClient = (fields) => ({ id: newId(), name: "Jo", ...fields });
const statusesOf = async (...answers) => (await Promise.all(answers)).map(({ status }) => status);

test("a frozen PostgreSQL gets 503, for a whole line of writes too, and the server recovers", onPostgres, async (t) => {
  const database = await createTestDatabase();
  const link = await startDatabaseLink(database.url);
  const { server, owner, business } = await loggedSalon(t, { DATABASE_URL: link.url, DATABASE_TIMEOUT_MS: "2000" });
  t.after(() => database.drop().finally(link.close));
  const check = (route) => server.request("GET", route);
  const ask = () => statusesOf(check("/health"), check("/ready"), owner.attempt("client.save", newClient()));

  link.freeze();
  const line = Promise.allSettled([1, 2, 3].map(() => server.services.records.transact(business.id, () => {})));
  assert.deepEqual(await ask(), [200, 503, 503]);
  const causes = new Set((await line).map(({ reason }) => reason));
  assert.deepEqual(
    [...causes].map(({ name }) => name),
    ["DatabaseUnavailable"],
  );
  link.thaw();
  for (let tries = 0; tries < 20; tries++) await check("/ready");
  assert.deepEqual(await ask(), [200, 200, 200]);
});

test("while another process locks SQLite, writes get 503 and reads go on", onSqlite, async (t) => {
  const { server, owner } = await loggedSalon(t, { DATABASE_TIMEOUT_MS: "100" });
  const other = new Sqlite(path.join(server.dataDir, SQLITE_FILE)).exec("begin immediate");
  const ask = () => statusesOf(owner.attempt("client.save", newClient()), owner.get("/auth/me"));
  assert.deepEqual(await ask(), [503, 200]);
  other.close();
  assert.deepEqual(await ask(), [200, 200]);
});

test("a full disk gets 503, and is logged as that", onSqlite, async (t) => {
  const { server, owner, lines } = await loggedSalon(t);
  await sql`pragma max_page_count = 1`.execute(server.services.db);
  const changes = Array.from({ length: 40 }, () => change("client.save", newClient({ notes: "x".repeat(5000) })));
  assert.equal((await owner.post("/changes", { changes })).status, 503);
  assert.match(lines.find(({ err }) => err).err.message, /disk is full/);

  await sql`pragma max_page_count = 1000000`.execute(server.services.db);
  assert.equal((await owner.post("/changes", { changes })).status, 200);
  assert.equal((await owner.records("clients")).length, 40);
});

test("requests are logged without tokens, codes, links or searches, and odd nesting is refused", async (t) => {
  const { server, owner, business, addClient, lines } = await loggedSalon(t);
  const link = new URL(clientLink(server.services, await owner.record("clients", (await addClient()).id))).pathname;
  for (const route of [link, `${link}/nowhere`, `${link}/%`, "/gift-cards/GIFTCODE", "/sales?q=Walker"])
    await owner.get(route);
  const logged = JSON.stringify(lines.map(({ time, pid, hostname, businessId, userId, ...line }) => line));
  for (const secret of [owner.token, server.lastCodeFor(owner.user.email), link.slice(-22), "GIFTCODE", "Walker"]) {
    assert.ok(!logged.includes(secret), secret);
  }
  const { status, businessId } = lines.find(({ route }) => route === "/gift-cards/:code");
  assert.deepEqual([status, businessId], [404, business.id]);

  const nested = Buffer.from(`{"changes":[{"id":${"[".repeat(50_000)}${"]".repeat(50_000)}}]}`);
  assert.equal((await owner.post("/changes", nested, { headers: { "content-type": "application/json" } })).status, 422);
  const socket = io(server.url, { transports: ["websocket"], auth: { token: { toString: 1 } } });
  const [refusal] = await once(socket, "connect_error");
  socket.close();
  assert.equal(refusal.data.code, "signed_out");
});

test("a business with thirty writes waiting holds up no other", async (t) => {
  const { server, owner } = await loggedSalon(t);
  const busy = (await server.createSalon()).business;
  let finish;
  const work = new Promise((resolve) => (finish = resolve));
  const writes = Array.from({ length: 30 }, () => server.services.records.transact(busy.id, () => work));
  assert.deepEqual(await statusesOf(owner.get("/auth/me"), owner.get("/sync/today")), [200, 200]);
  finish();
  await Promise.all(writes);
});

test("a batch stops once it has written too much, and goes on from there when sent again", async (t) => {
  const { server, owner } = await loggedSalon(t);
  const actor = await findActor(server.services, owner.token);
  const changes = Array.from({ length: 5 }, () => change("client.save", newClient()));
  const first = await applyChanges(server.services, actor, changes, { mostRecords: 3 });
  assert.deepEqual([first.applied.length, first.refusal.status, first.refused], [3, 429, undefined]);
  const second = await applyChanges(server.services, actor, changes, { mostRecords: 3 });
  assert.deepEqual([second.applied.length, second.refusal], [5, undefined]);
});

test("pruning drops what is spent, and nothing that it drops can be replayed", async (t) => {
  const salon = await startSalonOnClock(t);
  const { db, now, pruning } = salon.server.services;
  const appointment = await salon.book(await salon.addClient({ email: "jo@example.com" }), "2029-06-04T14:00:00Z");
  const notice = { id: newId(), appointmentId: appointment.id };
  const lines = [{ id: newId(), kind: "service", refId: salon.service.id, qty: 1, unitCents: 5000 }];
  const sale = { id: newId(), staffId: salon.owner.user.staffId, taxRatePct: 0, lines, alreadyTaken: true };
  const cash = { id: newId(), saleId: sale.id, method: "cash", amountCents: 5000, status: "succeeded" };
  const unsentMoney = [
    change("sale.save", sale, now()),
    change("payment.record", { ...cash, alreadyTaken: true }, now()),
  ];
  const edit = [change("client.save", newClient(), now())];
  await salon.owner.post("/changes", { changes: edit });
  await salon.owner.post("/notify", notice);
  await salon.settle();

  await salon.pass(401 * DAY);
  const owner = await salon.server.signIn(salon.owner.user.email);
  await pruning.wake();
  const rowsOf = (table) => db.selectFrom(table).selectAll().execute();
  assert.deepEqual([(await rowsOf("sessions")).length, await rowsOf("appliedChanges")], [1, []]);
  assert.deepEqual(
    (await rowsOf("deliveries")).map(({ recipient, text }) => recipient + text),
    [""],
  );

  assert.equal((await owner.post("/changes", { changes: edit })).body.error.code, "too_old");
  assert.equal((await owner.post("/changes", { changes: unsentMoney })).status, 200);
  await owner.post("/notify", notice);
  await salon.settle();
  assert.equal(salon.sentTo("jo@example.com").length, 2);
});

test("the size of a first sync is exact for a few records, and close for many", async (t) => {
  const { server, owner, business } = await loggedSalon(t);
  const size = async () => (await owner.get("/sync/size")).body.records;
  assert.equal(await size(), 3);
  await server.services.records.write(business.id, function* (ctx) {
    yield* ctx.business();
    for (let index = 0; index < 1200; index++) {
      const createdAt = toIso(Date.now() - (index % 2) * 200 * DAY);
      ctx.put("commissions", { id: deriveId(index), staffId: owner.user.staffId, createdAt });
    }
  });
  assert.ok(Math.abs((await size()) / 603 - 1) < 0.2);
});
