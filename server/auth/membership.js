/**
 * Makes a user a member, unless their membership has changed since `previousBusinessId` was read.
 * Their sessions that have no business yet follow.
 */
export async function claimMembership(trx, { userId, previousBusinessId }, membership) {
  const claimed = await trx
    .updateTable("users")
    .set(membership)
    .where("id", "=", userId)
    .where("businessId", previousBusinessId ? "=" : "is", previousBusinessId)
    .returning("id")
    .executeTakeFirst();
  if (!claimed) return false;
  await trx
    .updateTable("sessions")
    .set(membership)
    .where("userId", "=", userId)
    .where("businessId", "is", null)
    .execute();
  return true;
}

/** A reaction: a member's sessions end with their membership, and reactivating them revives none. */
export async function endSessionsOfLeavers({ ctx, trx }) {
  for (const { kind, id, before, after } of ctx.writes) {
    // Also on reactivation, for those who were deactivated before sessions had an end.
    if (kind !== "staff" || !before?.userId || before.active === after.active) continue;
    await trx
      .updateTable("sessions")
      .set({ endedAt: Date.parse(after.deactivatedAt ?? ctx.now) })
      .where((eb) => eb.and({ userId: before.userId, businessId: ctx.businessId, staffId: id }))
      .where("endedAt", "is", null)
      .execute();
  }
}
