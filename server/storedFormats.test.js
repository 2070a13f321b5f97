import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import { priceCart } from "../domain/checkout/cart/priceCart.js";
import { kinds } from "../domain/core/kinds.js";
import { CARD_ATTEMPTS } from "../store/cards/cardAttempts.js";
import { createCartStore } from "../store/checkout/cartStore.js";
import { UNSENT_RECEIPTS } from "../store/checkout/createReceiptSender.js";
import { createDisk, createTestPhone } from "../store/testing/createTestPhone.js";
import { loadSigner } from "./auth/signingKey.js";
import { restore } from "./backup/restore.js";
import { openDatabase } from "./database/openDatabase.js";
import { KEY_COLUMNS, lookupColumnsOf } from "./records/lookups.js";
import { assertFields } from "./testing/openShop.js";
import { startTestServer } from "./testing/startTestServer.js";
import { newId } from "./testing/testClient.js";

// Release 0.1.0 wrote these, with its phone offline, and they never change. `shown` counts what that phone showed.
const sample = (name) => readFileSync(new URL(`testing/formats/${name}`, import.meta.url));
const { session, rows, writtenAt, shown, clientPath } = JSON.parse(sample("phone-1.fixture.json"));
const now = () => writtenAt;

async function upgradedServer(t) {
  const server = await startTestServer({ now, onDisk: true });
  t.after(() => server.close());
  const file = path.join(server.dataDir, "format-1.sqlite");
  writeFileSync(file, gunzipSync(sample("database-1.fixture.gz")));
  await restore(server.services.settings, file);
  // A restore works on either engine, but would make phones start afresh, which an upgrade does not.
  const [epoch] = JSON.parse(rows.find(([key]) => key.endsWith("/position"))[1]).epoch.split(".");
  await server.services.db.updateTable("businessClocks").set({ epoch }).execute();
  server.services.sign = await loadSigner(server.services.db);
  return { server, owner: server.actAs(session) };
}

function upgradedPhone(server) {
  const disk = createDisk();
  disk.vault.write(session);
  for (const [key, value] of rows) disk.rows.set(key, value);
  return createTestPhone(server, { disk, link: { down: true }, now });
}

const salesOf = (sales) => sales.map(({ status, totalCents }) => `${status} ${totalCents}`).sort();
const SALES = ["open 5400", "paid 2160", "paid 31600", "paid 8060"];

test("the first release's cache and queue open whole offline, and the queue lands once in its database", async (t) => {
  const { server, owner } = await upgradedServer(t);
  const phone = await upgradedPhone(server);
  assertFields(phone.state.getState(), { ready: true, online: false, unreadable: [] });
  assert.deepEqual(Object.fromEntries(Object.keys(shown).map((kind) => [kind, phone.all(kind).length])), shown);
  assert.deepEqual(salesOf(phone.all("sales")), SALES);
  assert.equal(phone.read(priceCart, createCartStore(phone).find({}), now()).totalCents, 6300);
  assert.deepEqual(
    [CARD_ATTEMPTS, UNSENT_RECEIPTS].map((name) => Object.keys(phone.getLocal(name)).length),
    [1, 1],
  );

  Object.assign(phone.link, { down: false, loseReplies: true });
  await phone.sync();
  await phone.close();
  const restarted = await createTestPhone(server, { disk: phone.disk, now });
  t.after(restarted.close);

  assert.deepEqual(
    [...phone.disk.rows.keys()].filter((key) => key.includes("/queue/")),
    [],
  );
  const sales = await owner.records("sales");
  assert.deepEqual([salesOf(sales), sales.map(({ number }) => number).sort()], [SALES, [1, 2, 3, 4]]);
  assert.ok(!sales.some(({ needsReview }) => needsReview));
  for (const kind of ["clients", "appointments", "payments"]) {
    assert.deepEqual(
      [(await owner.records(kind)).length, restarted.all(kind).length],
      [shown[kind], shown[kind]],
      kind,
    );
  }
  assert.ok(restarted.all("appointments").some(({ start }) => start === "2027-01-07T18:00:00.000Z"));
  assert.equal(restarted.all("products")[0].stock, 4);
  assertFields((await owner.get("/till?date=2027-01-05")).body, { takenCents: 41820, refundedCents: 2160 });
  assertFields((await owner.get("/books?from=2027-01-01&to=2027-01-31")).body, {
    revenueCents: 5000 + 20000 + 2000,
    taxCents: 2160,
    tipCents: 500,
    prepaidCents: 10000,
    unsettledCents: 0,
    moneyCents: 41820 - 2160,
  });
  assert.equal((await owner.get("/books/owed")).body.totalCents, 10000 + 20000);
  assert.equal((await owner.get("/sales?q=walk&method=cash")).body.sales.length, 2);
  assert.equal((await server.request("GET", clientPath)).status, 200);
});

test("an upgraded app fetches, once, the kinds that it had passed over", async (t) => {
  const { server, owner } = await upgradedServer(t);
  const room = await owner.change("resource.save", { id: newId(), name: "Room 1" });
  const { db } = server.services;
  await db.updateTable("records").set({ clock: 1 }).where("id", "=", room.id).execute();

  const phone = await upgradedPhone(server);
  const asked = [];
  const meddle = (send, { params }) => (params?.kinds && asked.push(params.kinds), send());
  Object.assign(phone.link, { down: false, meddle });
  await phone.sync();
  await phone.close();
  const restarted = await createTestPhone(server, { disk: phone.disk, link: phone.link, now });
  t.after(restarted.close);
  assert.equal(restarted.get("resources", room.id).name, "Room 1");
  assert.deepEqual(
    asked.map((list) => list.split(",").includes("clients")),
    [false],
  );
});

test("every record of the first release is indexed as its kind now says", async (t) => {
  const { server } = await upgradedServer(t);
  for (const [kind, { keys = {} }] of Object.entries(kinds)) {
    assert.ok(Object.keys(keys).length <= KEY_COLUMNS.length, `${kind} has more keys than there are columns.`);
  }
  for (const row of await server.services.db.selectFrom("records").selectAll().execute()) {
    for (const [column, value] of Object.entries(lookupColumnsOf(row.kind, JSON.parse(row.body)))) {
      assert.equal(row[column], value, `Add the migration reindex("${row.kind}"): its ${column} has changed.`);
    }
  }
});

test("once a newer version has migrated the database, this one writes nothing and will not start", async (t) => {
  const server = await startTestServer({ onDisk: true });
  t.after(() => server.close());
  const { owner } = await server.createSalon();
  const { db, settings, log } = server.services;
  log.level = "silent";
  await db
    .insertInto("kysely_migration")
    .values({ name: "999-newer", timestamp: "2199-01-01T00:00:00.000Z" })
    .execute();

  const { status, body } = await owner.attempt("client.save", { id: newId(), name: "Jo" });
  assert.deepEqual([status, body.refused, await owner.records("clients")], [503, undefined, []]);
  await assert.rejects(openDatabase(settings), /A newer version of Chairside has upgraded this database/);
});
