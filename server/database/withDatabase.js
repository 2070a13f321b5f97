import { openDatabase } from "./openDatabase.js";

/** Opens a database for the length of a command, which may take as long as it needs. */
export async function withDatabase(settings, work) {
  const database = await openDatabase({ ...settings, databaseTimeout: 0 });
  return work(database).finally(() => database.db.destroy());
}
