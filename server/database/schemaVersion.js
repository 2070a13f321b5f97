import { sql } from "kysely";

import { DatabaseUnavailable } from "./DatabaseUnavailable.js";
import { migrations } from "./migrations/index.js";

const KNOWN = Object.keys(migrations({})).length;
const TOO_NEW = "A newer version of Chairside has upgraded this database. Run that version, or restore a backup.";

export class DatabaseTooNew extends DatabaseUnavailable {
  constructor() {
    super(new Error(TOO_NEW));
    this.message = TOO_NEW;
  }
}

/** How many migrations the database has had. */
export const schemaVersion = sql`(select count(*) from kysely_migration)`.as("schemaVersion");

export function checkSchemaVersion(row) {
  if (row.schemaVersion > KNOWN) throw new DatabaseTooNew();
}

export const checkSchema = async (db) => checkSchemaVersion(await db.selectNoFrom(schemaVersion).executeTakeFirst());
