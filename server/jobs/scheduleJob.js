import { precompiled } from "../database/precompiled.js";

const callOff = precompiled((db, { businessId, kind, refId }) =>
  db.deleteFrom("jobs").where((eb) => eb.and({ businessId, kind, refId })),
);

const setTime = precompiled((db, { businessId, kind, refId, dueAt }) =>
  db
    .insertInto("jobs")
    .values({ businessId, kind, refId, dueAt })
    .onConflict((conflict) => conflict.columns(["businessId", "kind", "refId"]).doUpdateSet({ dueAt })),
);

/** From a reaction: sets when the job of this kind for one record runs. A null `dueAt` calls it off. */
export async function scheduleJob({ ctx, trx, afterCommit, services }, kind, refId, dueAt) {
  await (dueAt === null ? callOff : setTime)(trx, { businessId: ctx.businessId, kind, refId, dueAt });
  if (dueAt !== null && dueAt <= services.now()) afterCommit.push(services.jobs.wake);
}
