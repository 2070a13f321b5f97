import { sql } from "kysely";

import { counter, primary, required } from "./columns.js";

export async function createDeliveries({ schema }) {
  await schema
    .createTable("deliveries")
    .addColumn("id", "text", primary)
    .addColumn("businessId", "text", required)
    .addColumn("channel", "text", required)
    .addColumn("recipient", "text", required)
    .addColumn("subject", "text")
    .addColumn("text", "text", required)
    .addColumn("aboutKind", "text")
    .addColumn("aboutId", "text")
    .addColumn("state", "text", required)
    .addColumn("attempts", "integer", counter)
    .addColumn("dueAt", "bigint")
    .addColumn("error", "text")
    .execute();
  await schema
    .createIndex("deliveriesDue")
    .on("deliveries")
    .column("dueAt")
    .where(sql.ref("dueAt"), "is not", null)
    .execute();
}
