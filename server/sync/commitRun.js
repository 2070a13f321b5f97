import { applyRun, carriesMoney } from "../../domain/applyChange.js";
import { limits } from "../../domain/core/limits.js";
import { clash } from "../../domain/core/refusal.js";
import { voiceOf } from "../../domain/schedule/amendments.js";
import { DAY, toMs } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";

const markApplied = precompiled((db, { businessId, id, userId, clock, madeAt }) =>
  db.insertInto("appliedChanges").values({ businessId, id, userId, clock, madeAt }),
);

/** Applies changes as one, remembers their ids, and gives their clock value. */
export async function commitRun({ trx, commit }, actor, changes) {
  const { clock } = await commit((ctx) => applyRun(ctx, changes), { actor, change: voiceOf(changes) });
  const { businessId, userId } = actor;
  for (const change of changes) {
    // Money is never refused for its age, so its id is never forgotten.
    const madeAt = carriesMoney(change) ? null : Math.max(clock, toMs(change.updatedAt));
    await markApplied(trx, { businessId, id: change.id, userId, clock, madeAt });
  }
  return clock;
}

/** Refuses a change so old that its id may have been pruned, since it could be a repeat. */
export async function checkRemembered(trx, businessId, change, now) {
  const madeAt = toMs(change.updatedAt);
  if (madeAt >= now - limits.changeAgeDays * DAY || carriesMoney(change)) return;
  const business = trx.selectFrom("businessClocks").select("businessId").where("businessId", "=", businessId);
  if (await business.where("forgottenUpTo", ">=", madeAt).executeTakeFirst()) {
    throw clash("too_old", `This is over ${limits.changeAgeDays} days old, and may have been saved already.`);
  }
}
