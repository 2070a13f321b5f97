import { mkdirSync } from "node:fs";
import path from "node:path";

import { Kysely, Migrator, sql } from "kysely";

import { migrations } from "./migrations/index.js";
import { DatabaseTooNew } from "./schemaVersion.js";
import { sqliteDialect } from "./sqlite.js";

export const SQLITE_FILE = "salon.sqlite";

/** A running process's writes wait for the migration, and then find that the database has moved on. */
const holdingWrites = ([name, { up }]) => [
  name,
  {
    async up(db) {
      if (name > "002-records") await sql`lock table "businessClocks" in exclusive mode`.execute(db);
      await up(db);
    },
  },
];

async function migrate(db, engine) {
  const steps = Object.entries(migrations(engine));
  const provider = {
    getMigrations: async () => Object.fromEntries(engine.postgres ? steps.map(holdingWrites) : steps),
  };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw /previously executed migration .* is missing/.test(error.message) ? new DatabaseTooNew() : error;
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
  const { openPool, postgresDialect } = await import("./postgres.js");
  // A migration may take far longer than a request is allowed.
  const patient = await migrate(new Kysely({ dialect: postgresDialect(openPool(databaseUrl)) }), { postgres: true });
  await patient.destroy();
  const pool = openPool(databaseUrl, { timeout: databaseTimeout });
  return { db: new Kysely({ dialect: postgresDialect(pool) }), pool };
}
