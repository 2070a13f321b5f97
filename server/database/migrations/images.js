import { required } from "./columns.js";

export async function createImages({ schema }, { postgres }) {
  await schema
    .createTable("images")
    .addColumn("businessId", "text", required)
    .addColumn("id", "text", required)
    .addColumn("bytes", postgres ? "bytea" : "blob", required)
    .addPrimaryKeyConstraint("imagesKey", ["businessId", "id"])
    .execute();
}
