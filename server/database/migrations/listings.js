import { sql } from "kysely";

/** Lets a search of sales read an index alone, rather than every sale. */
export async function indexSalesSearch({ schema }) {
  await schema
    .createIndex("recordsBySearch")
    .on("records")
    .columns(["businessId", "kind", "startsAt", "id", "key3", "viewers"])
    .where(sql.ref("startsAt"), "is not", null)
    .where(sql.ref("key3"), "is not", null)
    .execute();
}

/** Gives each review the span that newer ones are stored with, so that the latest can be read alone. */
export async function dateReviews(db) {
  for (const { businessId } of await db.selectFrom("businessClocks").select("businessId").execute()) {
    const ofBusiness = (eb) => eb.and({ businessId, kind: "reviews" });
    const rows = db.selectFrom("records").select(["id", "body"]).where(ofBusiness).where("body", "is not", null);
    for (const { id, body } of await rows.execute()) {
      const startsAt = Date.parse(JSON.parse(body).createdAt);
      await db
        .updateTable("records")
        .set({ startsAt, endsAt: startsAt + 1 })
        .where(ofBusiness)
        .where("id", "=", id)
        .execute();
    }
  }
}
