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
