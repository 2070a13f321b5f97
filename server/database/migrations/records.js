import { sql } from "kysely";

import { counter, primary, required } from "./columns.js";

export async function createRecords({ schema }) {
  await schema
    .createTable("businessClocks")
    .addColumn("businessId", "text", primary)
    .addColumn("clock", "bigint", counter)
    .addColumn("epoch", "text", required)
    .addColumn("sample", "integer", counter)
    .execute();

  await schema
    .createTable("records")
    .addColumn("businessId", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("id", "text", required)
    .addColumn("clock", "bigint", required)
    .addColumn("viewers", "text")
    .addColumn("pastViewers", "text")
    .addColumn("agesAt", "bigint")
    .addColumn("startsAt", "bigint")
    .addColumn("endsAt", "bigint")
    .addColumn("key0", "text")
    .addColumn("key1", "text")
    .addColumn("key2", "text")
    .addColumn("key3", "text")
    .addColumn("body", "text")
    .addPrimaryKeyConstraint("recordsKey", ["businessId", "kind", "id"])
    .execute();
  const index = (name, columns) => schema.createIndex(name).on("records").columns(columns);
  await index("recordsByClock", ["businessId", "clock", "agesAt"]).execute();
  await index("recordsByTime", ["businessId", "kind", "startsAt", "endsAt"])
    .where(sql.ref("startsAt"), "is not", null)
    .execute();
  for (const key of ["key0", "key1", "key2", "key3"]) {
    await index(`recordsBy_${key}`, [key, "kind", "businessId"]).where(sql.ref(key), "is not", null).execute();
  }

  await schema
    .createTable("appliedChanges")
    .addColumn("businessId", "text", required)
    .addColumn("id", "text", required)
    .addColumn("userId", "text", required)
    .addColumn("clock", "bigint", required)
    .addPrimaryKeyConstraint("appliedChangesKey", ["businessId", "id"])
    .execute();
  await schema.createIndex("appliedChangesByUser").on("appliedChanges").columns(["userId", "clock"]).execute();
}

/** Where socket.io's PostgreSQL adapter keeps events that are too large for NOTIFY. */
export async function createSocketAttachments({ schema }, { postgres }) {
  if (!postgres) return;
  await schema
    .createTable("socket_io_attachments")
    .addColumn("id", "bigserial", (column) => column.unique())
    .addColumn("created_at", "timestamptz", (column) => column.defaultTo(sql`now()`))
    .addColumn("payload", "bytea")
    .execute();
}
