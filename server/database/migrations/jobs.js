import { counter, required } from "./columns.js";

export async function createJobs({ schema }) {
  await schema
    .createTable("jobs")
    .addColumn("businessId", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("refId", "text", required)
    .addColumn("dueAt", "bigint", required)
    .addPrimaryKeyConstraint("jobsKey", ["businessId", "kind", "refId"])
    .execute();
  await schema.createIndex("jobsDue").on("jobs").column("dueAt").execute();

  await schema.alterTable("deliveries").addColumn("queuedAt", "bigint", counter).execute();
  const index = (name, columns) => schema.createIndex(name).on("deliveries").columns(columns).execute();
  await index("deliveriesByRecord", ["aboutId", "state"]);
  await index("deliveriesByRecipient", ["recipient", "state"]);
  await index("deliveriesByBusiness", ["businessId", "queuedAt"]);
}
