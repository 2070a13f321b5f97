import { behindAmong } from "../../domain/administration/returnedRecords.js";
import { toIso, toMs } from "../../domain/time/units.js";

/** The ids of the copies that a phone should return after a restore. One that was deleted since stays deleted. */
export async function recordsBehind({ db, now, records }, businessId, { kind, copies }) {
  const behind = await records.read(businessId, behindAmong, kind, copies, toIso(now()));
  if (!behind.length) return [];
  const removals = await db
    .selectFrom("records")
    .select(["id", "clock"])
    .where((eb) => eb.and({ businessId, kind }))
    .where(
      "id",
      "in",
      behind.map(({ id }) => id),
    )
    .where("body", "is", null)
    .execute();
  const removedAt = new Map(removals.map(({ id, clock }) => [id, clock]));
  return behind.filter(({ id, updatedAt }) => !(removedAt.get(id) >= toMs(updatedAt))).map(({ id }) => id);
}
