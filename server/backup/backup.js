import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { chmod, copyFile, mkdtemp, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { sql } from "kysely";

import { openDatabase, SQLITE_FILE } from "../database/openDatabase.js";
import { copyTables } from "./copyTables.js";

// A backup is one SQLite file, whichever database the server uses, so it also moves data between the two.

async function withDatabase(settings, work) {
  const database = await openDatabase({ ...settings, databaseTimeout: 0 });
  return work(database).finally(() => database.db.destroy());
}

async function inScratchFolder(parent, work) {
  const dataDir = await mkdtemp(path.join(parent, "backup-"));
  return work(dataDir).finally(() => rm(dataDir, { recursive: true }));
}

/** Writes one snapshot of everything to a new file, while the server runs. */
export async function backUp(settings, file) {
  const target = path.resolve(file);
  if (existsSync(target)) throw new Error(`${target} already exists.`);
  if (!settings.databaseUrl && !existsSync(path.join(settings.dataDir, SQLITE_FILE))) {
    throw new Error(`There is no database in ${settings.dataDir}. Check DATA_DIR.`);
  }

  await inScratchFolder(path.dirname(target), async (dataDir) => {
    const snapshot = path.join(dataDir, SQLITE_FILE);
    await withDatabase(settings, ({ db, pool }) => {
      if (!pool) return sql`vacuum into ${snapshot}`.execute(db);
      const reading = db.transaction().setIsolationLevel("repeatable read");
      return withDatabase({ dataDir }, (copy) =>
        reading.execute((from) => copy.db.transaction().execute((to) => copyTables({ from, to, fromPostgres: true }))),
      );
    });
    await chmod(snapshot, 0o600);
    await rename(snapshot, target);
  });
  return target;
}

/** Replaces everything with a backup's contents, in one transaction. Gives the number of records. */
export function restore(settings, file) {
  return inScratchFolder(tmpdir(), async (dataDir) => {
    // Opening migrates an older backup, so that is done to a copy.
    await copyFile(file, path.join(dataDir, SQLITE_FILE));
    return withDatabase({ dataDir }, async ({ db: from }) => {
      if (!(await from.selectFrom("secrets").select("name").executeTakeFirst()))
        throw new Error(`${file} is not a backup.`);
      return withDatabase(settings, ({ db }) =>
        db.transaction().execute(async (to) => {
          const counts = await copyTables({ from, to });
          await startNewEpoch(to);
          return counts.records;
        }),
      );
    });
  });
}

/** Makes every phone sync afresh. */
export function startNewEpoch(trx) {
  const now = Date.now();
  return trx
    .updateTable("businessClocks")
    .set({ epoch: randomUUID(), clock: sql`case when "clock" < ${now} then ${now} else "clock" + 1 end` })
    .execute();
}
