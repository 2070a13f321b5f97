import { sql } from "kysely";

import { storedRecords } from "./storedRecords.js";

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
  for await (const { businessId, id, createdAt } of storedRecords(db, "reviews")) {
    const startsAt = Date.parse(createdAt);
    await db
      .updateTable("records")
      .set({ startsAt, endsAt: startsAt + 1 })
      .where((eb) => eb.and({ businessId, kind: "reviews", id }))
      .execute();
  }
}

/** Finds the time off and calendar blocks of over two days that reach into a period, without reading all past ones. */
export async function indexLongSpans({ schema }) {
  await schema
    .createIndex("recordsByLongSpan")
    .on("records")
    .columns(["businessId", "kind", "endsAt"])
    .where(sql`"endsAt" - "startsAt"`, ">", 172_800_000)
    .execute();
}
