import { mkdirSync } from "node:fs";
import path from "node:path";

import { Kysely, Migrator } from "kysely";

import { migrations } from "./migrations/index.js";
import { openPool, postgresDialect } from "./postgres.js";
import { sqliteDialect } from "./sqlite.js";

export const SQLITE_FILE = "salon.sqlite";

async function migrate(db, engine) {
  const provider = { getMigrations: async () => migrations(engine) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** Opens and migrates the database. `pool` is set on PostgreSQL only. */
export async function openDatabase({ databaseUrl, dataDir, inMemory, databaseTimeout }) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (!databaseUrl) {
    const dialect = sqliteDialect(inMemory ? ":memory:" : path.join(dataDir, SQLITE_FILE), databaseTimeout);
    return { db: await migrate(new Kysely({ dialect }), { postgres: false }), pool: null };
  }
  // A migration may take far longer than a request is allowed.
  const patient = await migrate(new Kysely({ dialect: postgresDialect(openPool(databaseUrl)) }), { postgres: true });
  await patient.destroy();
  const pool = openPool(databaseUrl, { timeout: databaseTimeout });
  return { db: new Kysely({ dialect: postgresDialect(pool) }), pool };
}
