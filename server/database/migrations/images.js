import { required } from "./columns.js";
import { storedRecords } from "./storedRecords.js";

export async function createImages({ schema }, { postgres }) {
  await schema
    .createTable("images")
    .addColumn("businessId", "text", required)
    .addColumn("id", "text", required)
    .addColumn("bytes", postgres ? "bytea" : "blob", required)
    .addPrimaryKeyConstraint("imagesKey", ["businessId", "id"])
    .execute();
}

/** Gives the images that no record shows the job that newer ones get, due in 180 days. */
export async function scheduleUnusedImages(db) {
  const dueAt = Date.now() + 180 * 24 * 60 * 60 * 1000;
  for await (const { businessId, id, holder } of storedRecords(db, "images")) {
    if (!holder) await db.insertInto("jobs").values({ businessId, kind: "unusedImage", refId: id, dueAt }).execute();
  }
}
