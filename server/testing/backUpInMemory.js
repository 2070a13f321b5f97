import { copyTables } from "../backup/copyTables.js";
import { readyForUse } from "../backup/restore.js";
import { openDatabase } from "../database/openDatabase.js";

/** Backs up a test server without a file. Gives the function that restores it, once, as on a new machine. */
export async function backUpInMemory({ services: { db, pool, now, settings } }) {
  const { dataDir } = settings;
  const { db: backup } = await openDatabase({ dataDir, inMemory: true });
  await db.transaction().execute((from) => copyTables({ from, to: backup, fromPostgres: Boolean(pool) }));
  return async () => {
    await readyForUse({ backup, replaced: null, time: now(), dataDir });
    await db.transaction().execute((to) => copyTables({ from: backup, to }));
    await backup.destroy();
  };
}
