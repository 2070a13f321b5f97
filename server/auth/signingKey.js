import { createHmac, randomBytes } from "node:crypto";

/** Gives `sign(...parts)`, keyed by a secret that is made once and kept with the data. */
export async function loadSigner(db) {
  await db
    .insertInto("secrets")
    .values({ name: "signing", value: randomBytes(32).toString("base64url") })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom("secrets")
    .select("value")
    .where("name", "=", "signing")
    .executeTakeFirstOrThrow();
  return (...parts) => createHmac("sha256", value).update(JSON.stringify(parts)).digest("base64url");
}
