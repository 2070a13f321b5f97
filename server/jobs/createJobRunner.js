import { setImmediate } from "node:timers/promises";

import { RecordReader } from "../../domain/core/RecordReader.js";
import { MINUTE } from "../../domain/time/units.js";
import { campaignJob } from "../campaigns/campaignJob.js";
import { DatabaseUnavailable } from "../database/DatabaseUnavailable.js";
import { unusedImageJob } from "../images/unusedImages.js";
import { rebookingJob, reminderJob, reviewRequestJob } from "../notices/automations.js";
import { merchantEmailJob } from "../notices/merchantEmails.js";
import { requestLapseJob, requestReminderJob } from "../notices/unansweredRequests.js";
import { createPoller } from "./createPoller.js";

const BATCH = 50;
const PAUSE_AFTER_ERROR = 5 * MINUTE;

// `perform(transaction, refId)` does the work, with a RecordReader as `transaction.db`.
// `isNeeded(services, job)` is asked before the lock is taken.
const jobKinds = {
  reminder: reminderJob,
  rebooking: rebookingJob,
  reviewRequest: reviewRequestJob,
  merchantEmail: merchantEmailJob,
  requestReminder: requestReminderJob,
  requestLapse: requestLapseJob,
  campaign: campaignJob,
  unusedImage: unusedImageJob,
};

/**
 * Runs what was scheduled. A job's row is deleted in the transaction that does its work, so it runs
 * once, however many processes see it and whenever one of them dies.
 */
export function createJobRunner(services) {
  const { db, now, records } = services;

  async function runJob(job) {
    const { isNeeded, perform } = jobKinds[job.kind];
    const needed = (await isNeeded?.(services, job)) ?? true;
    await records.transact(job.businessId, async (transaction) => {
      const taken = await transaction.trx
        .deleteFrom("jobs")
        .where((eb) => eb.and(job))
        .returning("refId")
        .executeTakeFirst();
      if (taken && needed) await perform({ ...transaction, services, db: new RecordReader(job.businessId) }, job.refId);
    });
  }

  function postpone(job, err) {
    if (err instanceof DatabaseUnavailable) throw err;
    services.log.error({ err }, `A ${job.kind} job failed, and will be tried again.`);
    return db
      .updateTable("jobs")
      .set({ dueAt: now() + PAUSE_AFTER_ERROR })
      .where((eb) => eb.and(job))
      .execute();
  }

  async function runDue() {
    const due = await db
      .selectFrom("jobs")
      .selectAll()
      .where("dueAt", "<=", now())
      .orderBy("dueAt")
      .limit(BATCH)
      .execute();
    for (const job of due) {
      await runJob(job).catch((error) => postpone(job, error));
      // SQLite never yields by itself, and requests need their turn.
      await setImmediate();
    }
    return due.length > 0;
  }

  return createPoller("Scheduled work", runDue, services.log);
}
