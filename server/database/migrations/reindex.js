import { sql } from "kysely";

import { lookupColumnsOf } from "../../records/lookups.js";
import { storedRecords } from "./storedRecords.js";

export async function addKeyColumns({ schema }) {
  for (const key of ["key4", "key5", "key6", "key7"]) {
    await schema.alterTable("records").addColumn(key, "text").execute();
    await schema
      .createIndex(`recordsBy_${key}`)
      .on("records")
      .columns([key, "kind", "businessId"])
      .where(sql.ref(key), "is not", null)
      .execute();
  }
}

/** The migration for kinds whose `keys` or `span` have changed. Bodies and clocks stay, so no phone syncs for it. */
export const reindex =
  (...changedKinds) =>
  async (db) => {
    for (const kind of changedKinds) {
      for await (const record of storedRecords(db, kind)) {
        await db
          .updateTable("records")
          .set(lookupColumnsOf(kind, record))
          .where((eb) => eb.and({ businessId: record.businessId, kind, id: record.id }))
          .execute();
      }
    }
  };
