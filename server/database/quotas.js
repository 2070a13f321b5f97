import { sql } from "kysely";

// A quota is `{ name, limit, period }`. Its period starts at its first use, and every process shares its count.

function spendOne(db, time, { name, period }) {
  const running = sql`"quotas"."endsAt" > ${time}`;
  return db
    .insertInto("quotas")
    .values({ name, used: 1, endsAt: time + period })
    .onConflict((conflict) =>
      conflict.column("name").doUpdateSet({
        used: sql`case when ${running} then "quotas"."used" + 1 else 1 end`,
        endsAt: sql`case when ${running} then "quotas"."endsAt" else "excluded"."endsAt" end`,
      }),
    )
    .returning(["used", "endsAt"])
    .executeTakeFirstOrThrow();
}

export async function refundQuotas({ db }, quotas) {
  for (const { name } of quotas) {
    await db
      .updateTable("quotas")
      .set({ used: sql`"used" - 1` })
      .where("name", "=", name)
      .execute();
  }
}

/** Uses one of each quota, and gives null. If one has run out, uses none, and gives that one with its `endsAt`. */
export async function spendQuotas(services, quotas) {
  for (const [index, quota] of quotas.entries()) {
    const { used, endsAt } = await spendOne(services.db, services.now(), quota);
    if (used <= quota.limit) continue;
    await refundQuotas(services, quotas.slice(0, index + 1));
    return { ...quota, endsAt };
  }
  return null;
}
