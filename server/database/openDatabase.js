import { mkdirSync } from "node:fs";
import path from "node:path";

import Sqlite from "better-sqlite3";
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import pg from "pg";

import { migrations } from "./migrations/index.js";

export const SQLITE_FILE = "salon.sqlite";

/** Opens and migrates the database. `pool` is set on PostgreSQL only. */
export async function openDatabase({ databaseUrl, dataDir, inMemory }) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const pool = databaseUrl ? openPool(databaseUrl) : null;
  const dialect = pool
    ? new PostgresDialect({ pool })
    : new SqliteDialect({ database: openSqlite(inMemory ? ":memory:" : path.join(dataDir, SQLITE_FILE)) });
  const db = new Kysely({ dialect });

  const provider = { getMigrations: async () => migrations({ postgres: Boolean(pool) }) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return { db, pool };
}

function openPool(connectionString) {
  const types = new pg.TypeOverrides();
  // Every bigint here is a time, a count or an amount, far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types });
  pool.on("error", (error) => console.error(`An idle database connection failed: ${error.message}`));
  return pool;
}

function openSqlite(file) {
  const sqlite = new Sqlite(file);
  sqlite.pragma("journal_mode = WAL");
  // Without FULL, a commit can be acknowledged before it is on disk.
  sqlite.pragma("synchronous = FULL");
  // Kysely prepares every statement afresh, which costs more than running it.
  const statements = new LRUCache({ max: 500, memoMethod: (sql) => sqlite.prepare(sql) });
  return { prepare: (sql) => statements.memo(sql), close: () => sqlite.close() };
}
