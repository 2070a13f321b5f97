/** From a reaction: sets when the job of this kind for one record runs. A null `dueAt` calls it off. */
export async function scheduleJob({ ctx, trx, afterCommit, services }, kind, refId, dueAt) {
  const job = { businessId: ctx.businessId, kind, refId };
  if (dueAt === null) {
    await trx
      .deleteFrom("jobs")
      .where((eb) => eb.and(job))
      .execute();
    return;
  }
  await trx
    .insertInto("jobs")
    .values({ ...job, dueAt })
    .onConflict((conflict) => conflict.columns(Object.keys(job)).doUpdateSet({ dueAt }))
    .execute();
  if (dueAt <= services.now()) afterCommit.push(services.jobs.wake);
}
