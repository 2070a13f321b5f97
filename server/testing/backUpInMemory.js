import { startNewEpoch } from "../backup/backup.js";
import { copyTables } from "../backup/copyTables.js";
import { openDatabase } from "../database/openDatabase.js";

/** Backs up a test server without a file. Gives the function that restores it, once. */
export async function backUpInMemory({ services: { db, pool, settings } }) {
  const { db: copy } = await openDatabase({ dataDir: settings.dataDir, inMemory: true });
  await db.transaction().execute((from) => copyTables({ from, to: copy, fromPostgres: Boolean(pool) }));
  return async () => {
    await db.transaction().execute(async (to) => {
      await copyTables({ from: copy, to });
      await startNewEpoch(to);
    });
    await copy.destroy();
  };
}
