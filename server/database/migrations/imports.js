import { counter, primary, required } from "./columns.js";

export async function createImports({ schema }) {
  await schema
    .createTable("imports")
    .addColumn("id", "text", primary)
    .addColumn("businessId", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("name", "text", required)
    .addColumn("preview", "integer", counter)
    .addColumn("startedAt", "bigint", required)
    .addColumn("aliveAt", "bigint", required)
    .addColumn("report", "text", required)
    .execute();
  await schema.createIndex("importsByBusiness").on("imports").columns(["businessId", "startedAt"]).execute();

  await schema
    .createTable("importSlices")
    .addColumn("importId", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("added", "text", required)
    .addColumn("reasons", "text", required)
    .addPrimaryKeyConstraint("importSlicesKey", ["importId", "position"])
    .execute();
}
