import { KEPT_KINDS, keepLater } from "../../domain/administration/keptOverRestore.js";
import { sendingJobsDue } from "../delivery/heldSends.js";
import { readRecords } from "../records/lookups.js";
import { pagesFromSqlite } from "./copyTables.js";

// What a restore must not undo: who has access, what clients asked for, and what has been sent.

async function keepRecords({ replaced, records }, businessId, since) {
  for (const kind of KEPT_KINDS) {
    const rows = await replaced
      .selectFrom("records")
      .select(["id", "body"])
      .where((eb) => eb.and({ businessId, kind }))
      .where("clock", ">", since)
      .orderBy("clock")
      .execute();
    await records.transact(businessId, async ({ commit }) => {
      for (const { id, body } of rows) await commit((ctx) => keepLater(ctx, kind, id, JSON.parse(body)));
    });
  }
}

/** Makes the rows of a table that `narrow` picks the same as they are in the replaced database. */
const keepRows = ({ backup, replaced }, table, narrow) =>
  backup.transaction().execute(async (trx) => {
    await narrow(trx.deleteFrom(table)).execute();
    for await (const rows of pagesFromSqlite(replaced, table, narrow))
      await trx.replaceInto(table).values(rows).execute();
  });

async function keepSignIns(databases, businessId) {
  const { backup, replaced } = databases;
  const team = await readRecords(backup, businessId, (db) => db.all("staff"));
  for (const { userId } of team.filter((member) => member.userId)) {
    const user = await replaced.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirst();
    if (!user) continue;
    const business = backup.selectFrom("businessClocks").select("businessId").where("businessId", "=", user.businessId);
    const membership = (await business.executeTakeFirst()) ? {} : { businessId: null, staffId: null };
    await backup
      .replaceInto("users")
      .values({ ...user, ...membership })
      .execute();
    await keepRows(databases, "passkeys", (rows) => rows.where("userId", "=", userId));
  }
  await keepRows(databases, "sessions", (rows) => rows.where("businessId", "=", businessId));
}

/** A job that was due has since run or been called off, unless the replaced database still has it. */
async function dropFinishedJobs({ backup, replaced, time }, businessId) {
  for (const { dueAt, ...job } of await backup
    .selectFrom("jobs")
    .selectAll()
    .where(sendingJobsDue(businessId, time))
    .execute()) {
    await keepRows({ backup, replaced }, "jobs", (rows) => rows.where((eb) => eb.and(job)));
  }
}

/** Brings those things for one business from `replaced` into `backup`, both SQLite. `since` is the backup's clock. */
export async function carryOver(databases, { businessId, closedAt }, since) {
  const { backup } = databases;
  const its = (rows) => rows.where("businessId", "=", businessId);
  await keepRecords(databases, businessId, since);
  await keepSignIns(databases, businessId);
  // This also drops whatever the records above have just queued.
  await keepRows(databases, "deliveries", its);
  await (closedAt ? its(backup.deleteFrom("jobs")).execute() : dropFinishedJobs(databases, businessId));
  await its(backup.updateTable("businessClocks")).set({ closedAt }).execute();
}
