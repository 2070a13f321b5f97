import { DAY } from "../../../domain/time/units.js";

/** Requests that were already waiting get their day and their week from the upgrade, so that none lapses unseen. */
export async function watchWaitingRequests(db) {
  const waiting = db.selectFrom("records").select(["businessId", "id"]).where("key3", "=", "yes");
  for (const { businessId, id: refId } of await waiting.where("kind", "=", "appointments").execute()) {
    await db
      .insertInto("jobs")
      .values([
        { businessId, refId, kind: "requestReminder", dueAt: Date.now() + DAY },
        { businessId, refId, kind: "requestLapse", dueAt: Date.now() + 7 * DAY },
      ])
      .execute();
  }
}
