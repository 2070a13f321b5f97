import { sql } from "kysely";

import { counter, primary, required } from "./columns.js";

export async function createQuotas({ schema }) {
  await schema
    .createTable("quotas")
    .addColumn("name", "text", primary)
    .addColumn("used", "integer", counter)
    .addColumn("endsAt", "bigint", required)
    .execute();
  await schema.createIndex("quotasByEnd").on("quotas").column("endsAt").execute();
}

/** Lets notices and campaigns leave apart, a business at a time. Any earlier row may be what stops a repeat. */
export async function addDeliveryLanes(db) {
  const { schema } = db;
  const add = (...column) =>
    schema
      .alterTable("deliveries")
      .addColumn(...column)
      .execute();
  await add("bulk", "integer", counter);
  await add("purpose", "text");
  await add("headers", "text");
  await add("stopsRepeat", "integer", (column) => column.notNull().defaultTo(1));
  await db
    .updateTable("deliveries")
    .set({ bulk: 1, purpose: "campaign" })
    .where("aboutKind", "=", "campaigns")
    .execute();

  const index = (name, columns) => schema.createIndex(name).on("deliveries").columns(columns);
  await schema.dropIndex("deliveriesDue").execute();
  await index("deliveriesByLane", ["channel", "bulk", "businessId", "dueAt"])
    .where(sql.ref("dueAt"), "is not", null)
    .execute();
  await index("deliveriesByAge", ["queuedAt"]).where(sql.ref("state"), "<>", "forgotten").execute();
}

/** Gives each network that asks for a code its own. A code already on its way works from any. */
export async function keepCodesByCaller(db) {
  const { schema } = db;
  await schema
    .createTable("codesByCaller")
    .addColumn("email", "text", required)
    .addColumn("caller", "text", (column) => column.notNull().defaultTo(""))
    .addColumn("codeHash", "text")
    .addColumn("tries", "integer", counter)
    .addColumn("triesElsewhere", "integer", counter)
    .addColumn("expiresAt", "bigint", required)
    .addColumn("signedInAt", "bigint")
    .addPrimaryKeyConstraint("signInCodesKey", ["email", "caller"])
    .execute();
  await db
    .insertInto("codesByCaller")
    .columns(["email", "codeHash", "triesElsewhere", "expiresAt"])
    .expression(db.selectFrom("signInCodes").select(["email", "codeHash", "tries", "expiresAt"]))
    .execute();
  await schema.dropTable("signInCodes").execute();
  await schema.alterTable("codesByCaller").renameTo("signInCodes").execute();
}

/** Changes applied before this have no date, and so are remembered for good. */
export async function dateAppliedChanges({ schema }) {
  await schema.alterTable("appliedChanges").addColumn("madeAt", "bigint").execute();
  await schema
    .createIndex("appliedChangesByAge")
    .on("appliedChanges")
    .column("madeAt")
    .where(sql.ref("madeAt"), "is not", null)
    .execute();
  await schema.alterTable("businessClocks").addColumn("forgottenUpTo", "bigint").execute();
}

export async function indexHeldSends({ schema }) {
  await schema
    .createIndex("deliveriesHeld")
    .on("deliveries")
    .columns(["businessId", "state"])
    .where(sql.ref("state"), "=", "held")
    .execute();
}
