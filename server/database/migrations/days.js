import { counter, required } from "./columns.js";

export async function createDays({ schema }) {
  await schema
    .createTable("days")
    .addColumn("businessId", "text", required)
    .addColumn("day", "integer", required)
    .addColumn("clock", "bigint", counter)
    .addColumn("tally", "text")
    .addPrimaryKeyConstraint("daysKey", ["businessId", "day"])
    .execute();
}
