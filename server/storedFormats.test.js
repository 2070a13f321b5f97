import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import Sqlite from "better-sqlite3";

import { createDisk, createTestPhone } from "../store/testing/createTestPhone.js";
import { restore } from "./backup/backup.js";
import { openDatabase, SQLITE_FILE } from "./database/openDatabase.js";
import { latestRecords } from "./records/lookups.js";
import { startTestServer } from "./testing/startTestServer.js";

// Samples written by a release never change. A new format adds its own.
const sample = (name) => readFileSync(new URL(`testing/formats/${name}`, import.meta.url));
const { session, rows, writtenAt } = JSON.parse(sample("phone-1.fixture.json"));
const now = () => writtenAt;

function storedPhone(server, link) {
  const disk = createDisk();
  for (const [key, value] of rows) disk.rows.set(key, value);
  return createTestPhone(server, { session, disk, link, now });
}

const summaryOf = (records) => records.map(({ name, status, totalCents }) => name ?? `${status} ${totalCents}`).sort();

test("a format 1 cache and queue open whole, and the queue lands in a format 1 database", async (t) => {
  const server = await startTestServer({ now, onDisk: true });
  t.after(() => server.close());
  const link = { down: true };
  const phone = await storedPhone(server, link);
  assert.deepEqual(summaryOf(phone.all("clients")), ["Jo Walker", "Queued Quinn"]);
  assert.deepEqual(summaryOf(phone.all("sales")), ["paid 10800", "paid 5400"]);

  const file = path.join(server.dataDir, "format-1.sqlite");
  writeFileSync(file, gunzipSync(sample("database-1.fixture.gz")));
  await restore(server.services.settings, file);
  const owner = server.actAs(session);
  assert.deepEqual(summaryOf(await owner.records("sales")), ["paid 5400"]);

  link.down = false;
  await phone.sync();
  assert.deepEqual(summaryOf(await owner.records("clients")), ["Jo Walker", "Queued Quinn"]);
  assert.deepEqual(summaryOf(await owner.records("sales")), ["paid 10800", "paid 5400"]);
  assert.equal((await owner.records("appointments")).length, 1);
});

test("an upgrade dates the reviews and schedules the unused images that an earlier release stored", async (t) => {
  const dataDir = mkdtempSync(path.join(tmpdir(), "salon-upgrade-"));
  t.after(() => rmSync(dataDir, { recursive: true }));
  writeFileSync(path.join(dataDir, SQLITE_FILE), gunzipSync(sample("database-1.fixture.gz")));
  const { businessId } = session.user;
  const earlier = new Sqlite(path.join(dataDir, SQLITE_FILE));
  const insert = earlier.prepare("insert into records (businessId, kind, id, clock, body) values (?, ?, ?, 1, ?)");
  for (const [kind, record] of [
    ["reviews", { id: "older", createdAt: "2026-01-01T00:00:00.000Z" }],
    ["reviews", { id: "newer", createdAt: "2026-02-01T00:00:00.000Z" }],
    ["images", { id: "unused" }],
    ["images", { id: "shown", holder: { kind: "businesses", id: businessId } }],
  ]) {
    insert.run(businessId, kind, record.id, JSON.stringify({ ...record, businessId }));
  }
  earlier.close();

  const { db } = await openDatabase({ dataDir });
  const reviews = await latestRecords(db, businessId, "reviews", 5);
  const jobs = await db.selectFrom("jobs").select("refId").where("kind", "=", "unusedImage").execute();
  await db.destroy();
  assert.deepEqual([reviews.map(({ id }) => id), jobs], [["newer", "older"], [{ refId: "unused" }]]);
});
