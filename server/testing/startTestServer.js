import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createServer } from "../createServer.js";
import { readSettings } from "../settings.js";
import { connectTo } from "./testClient.js";

/** With TEST_DATABASE_URL, each test server gets a PostgreSQL database of its own. */
export async function createTestDatabase() {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) return null;
  const { default: pg } = await import("pg");
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  async function asAdmin(statement) {
    const client = new pg.Client(adminUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await asAdmin(`create database ${name}`);
  return { url: new URL(name, adminUrl).href, drop: () => asAdmin(`drop database ${name} with (force)`) };
}

/**
 * The stand-in: the real server on loopback, on an in-memory database. `env` adds settings, and
 * `now` is its clock. Call `close()` afterwards.
 */
export async function startTestServer({ env = {}, now, logStream, onDisk = Boolean(env.DATA_DIR) } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), "salon-test-"));
  const database = await createTestDatabase();
  const settings = readSettings({ DATA_DIR: dataDir, DATABASE_URL: database?.url, LOG_LEVEL: "error", ...env });
  const server = await createServer({ ...settings, inMemory: !onDisk }, { now, logStream });
  const url = await server.app.listen({ port: 0, host: "127.0.0.1" });

  return {
    ...server,
    ...connectTo({ url, dataDir: settings.dataDir, now }),
    async close() {
      await server.app.close();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
