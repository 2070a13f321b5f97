/** Stores a value with the data unless one of that name is there, and gives whichever is. */
export async function keepOnce(db, name, value) {
  await db
    .insertInto("secrets")
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom("secrets").select("value").where("name", "=", name).executeTakeFirstOrThrow()).value;
}
