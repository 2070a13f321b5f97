import { counter, primary, required } from "./columns.js";

export async function createAccounts({ schema }) {
  await schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("businessId", "text")
    .addColumn("staffId", "text")
    .execute();

  await schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", primary)
    .addColumn("userId", "text", required)
    .addColumn("businessId", "text")
    .addColumn("staffId", "text")
    .addColumn("syncEpoch", "text")
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();

  await schema
    .createTable("signInCodes")
    .addColumn("email", "text", primary)
    .addColumn("codeHash", "text")
    .addColumn("tries", "integer", counter)
    .addColumn("expiresAt", "bigint", required)
    .addColumn("requests", "integer", counter)
    .addColumn("requestsSince", "bigint", required)
    .execute();

  await schema.createTable("secrets").addColumn("name", "text", primary).addColumn("value", "text", required).execute();
}
