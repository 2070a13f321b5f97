import { DAY, toMs } from "../time/units.js";

const RETURNS_TAKEN_FOR = 90 * DAY;

/** On the server: `{ restoredAt, backedUpAt }` while phones may still return what a restore lost, else null. */
export function* recentRestore(db, now) {
  const restore = yield* db.get("restores", db.businessId);
  return restore && toMs(now) - toMs(restore.restoredAt) < RETURNS_TAKEN_FOR ? restore : null;
}
