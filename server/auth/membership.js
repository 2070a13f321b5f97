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
