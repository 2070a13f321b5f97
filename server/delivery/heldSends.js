import { setImmediate } from "node:timers/promises";

import { sql } from "kysely";

import { stopCampaign } from "../../domain/marketing/campaigns.js";
import { toMs } from "../../domain/time/units.js";
import { readRecords } from "../records/lookups.js";
import { markOutcome } from "./markOutcome.js";

// After a restore on a new machine, nobody knows which overdue messages had already left. The owner decides.

// A job is held by being due never, so whatever sets its time afresh also frees it.
const NEVER = Number.MAX_SAFE_INTEGER;
const AT_A_TIME = 200;

export const sendingJobsDue = (businessId, time) => (eb) =>
  eb("businessId", "=", businessId).and("dueAt", "<=", time).and("kind", "<>", "unusedImage");

const heldDeliveries = (db, businessId) =>
  db.selectFrom("deliveries").where((eb) => eb.and({ businessId, state: sql.lit("held") }));
// Joining on nothing keeps the database on the index of due times.
const heldJobs = (businessId) => (eb) => eb("dueAt", "=", NEVER).and(sql`"businessId" || ''`, "=", businessId);

export async function countHeldSends(db, businessId) {
  const count = async (rows) => (await rows.select(({ fn }) => fn.countAll().as("count")).executeTakeFirst()).count;
  return (
    (await count(heldDeliveries(db, businessId))) + (await count(db.selectFrom("jobs").where(heldJobs(businessId))))
  );
}

export async function holdOverdueSends(db, businessId, time) {
  await db
    .updateTable("deliveries")
    .set({ state: "held", dueAt: null })
    .where((eb) => eb.and({ businessId, state: "queued" }))
    .execute();
  await db.updateTable("jobs").set({ dueAt: NEVER }).where(sendingJobsDue(businessId, time)).execute();
}

async function settleJobs({ trx, commit }, businessId, dueAt) {
  if (dueAt) return trx.updateTable("jobs").set({ dueAt }).where(heldJobs(businessId)).execute();
  const jobs = await trx.deleteFrom("jobs").where(heldJobs(businessId)).returningAll().execute();
  const queued = await heldDeliveries(trx, businessId)
    .where("bulk", "=", 1)
    .select("aboutId as refId")
    .distinct()
    .execute();
  for (const { refId } of [...jobs.filter(({ kind }) => kind === "campaign"), ...queued]) {
    await commit((ctx) => stopCampaign(ctx, refId));
  }
}

async function isOutdated({ trx }, { businessId, aboutKind, aboutId, queuedAt }) {
  const appointment =
    aboutKind === "appointments" && (await readRecords(trx, businessId, (db) => db.get(aboutKind, aboutId)));
  return Boolean(appointment) && toMs(appointment.updatedAt) > queuedAt;
}

/** Gives whether there may be more. */
async function settleSomeDeliveries(transaction, businessId, dueAt) {
  const rows = await heldDeliveries(transaction.trx, businessId).selectAll().limit(AT_A_TIME).execute();
  for (const row of rows) {
    const dropped = { state: row.bulk ? "skipped" : "failed", error: "It was held back after a restore." };
    const goes = dueAt && !(await isOutdated(transaction, row));
    const outcome = goes ? { state: "queued", dueAt } : dropped;
    await transaction.trx.updateTable("deliveries").set(outcome).where("id", "=", row.id).execute();
    if (!goes && row.aboutKind) await markOutcome(transaction, row, dropped);
  }
  return rows.length === AT_A_TIME;
}

/** Sends everything that is held, or drops it. */
export async function settleHeldSends({ records, now, jobs, delivery }, businessId, { send }) {
  const dueAt = send ? now() : null;
  await records.transact(businessId, (transaction) => settleJobs(transaction, businessId, dueAt));
  for (let more = true; more;) {
    more = await records.transact(businessId, (transaction) => settleSomeDeliveries(transaction, businessId, dueAt));
    await setImmediate();
  }
  jobs.wake();
  delivery.wake();
}
