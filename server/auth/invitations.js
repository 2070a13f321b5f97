import { declineInvitation } from "../../domain/administration/staffChanges.js";
import { queueDelivery } from "../delivery/deliveryQueue.js";
import { keyColumn, readRecords } from "../records/lookups.js";
import { claimMembership } from "./membership.js";

const isOpenTo = (user, member) =>
  member?.active && member.email === user.email && (member.userId ?? user.id) === user.id;

/** A reaction: emails whoever has just been given a place on the team. */
export async function inviteNewStaff(transaction) {
  const { ctx, run, services } = transaction;
  for (const { kind, before, after } of ctx.writes) {
    if (kind !== "staff" || !after.email || after.userId || after.email === before?.email) continue;
    const business = await run(ctx.business());
    await queueDelivery(transaction, {
      businessId: business.id,
      purpose: "invitation",
      channel: "email",
      to: after.email,
      subject: `Join ${business.name}`,
      text: `You have been invited to join ${business.name}. Sign in with this email address at ${services.origin()}`,
    });
  }
}

/** The places on a team that are open to this user, as staff records. A member's own is among them. */
export async function invitationsOf({ db }, user) {
  const rows = await db
    .selectFrom("records")
    .innerJoin("businessClocks", "businessClocks.businessId", "records.businessId")
    .select("body")
    .where(keyColumn("staff", "email"), "=", user.email)
    .where("kind", "=", "staff")
    .where("sample", "=", 0)
    .orderBy("records.clock")
    .execute();
  return rows.map((row) => JSON.parse(row.body)).filter((member) => isOpenTo(user, member));
}

/** Gives the new membership, or null when the place or the user has changed since they were read. */
export function acceptInvitation({ records }, user, invited) {
  const membership = { businessId: invited.businessId, staffId: invited.id };
  return records.transact(invited.businessId, async ({ trx, commit }) => {
    const current = await readRecords(trx, invited.businessId, (reader) => reader.get("staff", invited.id));
    if (!isOpenTo(user, current)) return null;
    if (!(await claimMembership(trx, { userId: user.id, previousBusinessId: user.businessId }, membership)))
      return null;
    await commit(function* join(ctx) {
      ctx.put("staff", { ...(yield* ctx.need("staff", invited.id)), userId: user.id });
    });
    return membership;
  });
}

/** Declines an invitation, unless the place has changed since it was read. */
export const turnDownInvitation = ({ records }, user, invited) =>
  records.write(invited.businessId, function* (ctx) {
    const current = yield* ctx.get("staff", invited.id);
    if (isOpenTo(user, current) && current.userId === invited.userId) yield* declineInvitation(ctx, current);
  });
