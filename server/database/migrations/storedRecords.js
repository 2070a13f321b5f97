import { sql } from "kysely";

/** Every stored record of a kind, a business at a time, which is the order that the table's key allows. */
export async function* storedRecords(db, kind) {
  for (const { businessId } of await db.selectFrom("businessClocks").select("businessId").execute()) {
    const rows = db
      .selectFrom("records")
      .select("body")
      .where((eb) => eb.and({ businessId, kind }));
    for (const { body } of await rows.where("body", "is not", null).execute()) yield JSON.parse(body);
  }
}

export async function nextClock(db, businessId) {
  const business = db.updateTable("businessClocks").where("businessId", "=", businessId);
  const { clock } = await business
    .set({ clock: sql`"clock" + 1` })
    .returning("clock")
    .executeTakeFirstOrThrow();
  return clock;
}

/** Stores a record's new body, which phones then sync. Its keys and span must not have changed. */
export async function rewriteRecord(db, kind, record) {
  const { businessId, id } = record;
  await db
    .updateTable("records")
    .set({ body: JSON.stringify(record), clock: await nextClock(db, businessId) })
    .where((eb) => eb.and({ businessId, kind, id }))
    .execute();
}
