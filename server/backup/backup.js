import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, open, rename, rm } from "node:fs/promises";
import path from "node:path";
import { Worker } from "node:worker_threads";

import { SQLITE_FILE } from "../database/openDatabase.js";
import { withDatabase } from "../database/withDatabase.js";
import { copyTables } from "./copyTables.js";

// A backup is one SQLite file, whichever database the server uses, so it also moves data between the two.

export const SCRATCH_PREFIX = "unfinished-";

export async function inScratchFolder(parent, work) {
  const dataDir = await mkdtemp(path.join(parent, SCRATCH_PREFIX));
  return work(dataDir).finally(() => rm(dataDir, { recursive: true }));
}

/** Writes a backup, whole or not at all. On PostgreSQL it reads through the transaction `from`. */
export const writeSnapshot = (settings, target, from) =>
  inScratchFolder(path.dirname(target), async (dataDir) => {
    const snapshot = path.join(dataDir, SQLITE_FILE);
    if (settings.databaseUrl) {
      await withDatabase({ dataDir }, ({ db }) =>
        db.transaction().execute((to) => copyTables({ from, to, fromPostgres: true })),
      );
    } else {
      const workerData = { source: path.join(settings.dataDir, SQLITE_FILE), target: snapshot };
      await once(new Worker(new URL("snapshotWorker.js", import.meta.url), { workerData }), "exit");
    }
    const file = await open(snapshot, "r+");
    await Promise.all([file.chmod(0o600), file.sync()]).finally(() => file.close());
    await rename(snapshot, target);
  });

export function noteBackup(db, time) {
  const value = new Date(time).toISOString();
  return db
    .insertInto("secrets")
    .values({ name: "lastBackupAt", value })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ value }))
    .execute();
}

export const lastBackupAt = async (db) =>
  (await db.selectFrom("secrets").select("value").where("name", "=", "lastBackupAt").executeTakeFirst())?.value ?? null;

/** Writes one snapshot of everything to a new file, while the server runs. */
export async function backUp(settings, file) {
  const target = path.resolve(file);
  if (existsSync(target)) throw new Error(`${target} already exists.`);
  if (!settings.databaseUrl && !existsSync(path.join(settings.dataDir, SQLITE_FILE))) {
    throw new Error(`There is no database in ${settings.dataDir}. Check DATA_DIR.`);
  }
  await withDatabase(settings, async ({ db }) => {
    const reading = db.transaction().setIsolationLevel("repeatable read").setAccessMode("read only");
    await reading.execute((from) => writeSnapshot(settings, target, from));
    await noteBackup(db, Date.now());
  });
  return target;
}
