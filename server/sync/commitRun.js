import { applyRun } from "../../domain/applyChange.js";
import { voiceOf } from "../../domain/schedule/amendments.js";
import { precompiled } from "../database/precompiled.js";

const markApplied = precompiled((db, { businessId, id, userId, clock }) =>
  db.insertInto("appliedChanges").values({ businessId, id, userId, clock }),
);

/** Applies changes as one, remembers their ids, and gives their clock value. */
export async function commitRun({ trx, commit }, actor, changes) {
  const { clock } = await commit((ctx) => applyRun(ctx, changes), { actor, change: voiceOf(changes) });
  const { businessId, userId } = actor;
  for (const { id } of changes) await markApplied(trx, { businessId, id, userId, clock });
  return clock;
}
