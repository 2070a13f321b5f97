import { randomUUID } from "node:crypto";

import { definitionOf, openChange } from "../../domain/applyChange.js";
import { parseInput } from "../../domain/core/fields.js";
import { clash, forbidden } from "../../domain/core/refusal.js";
import { toIso } from "../../domain/time/units.js";
import { checkSignUp } from "../auth/checkSignUp.js";
import { claimMembership } from "../auth/membership.js";
import { readRecords } from "../records/lookups.js";
import { commitRun } from "./commitRun.js";

/** A user with no business can make one change only: the one that sets it up. */
export async function foundBusiness({ records, now, settings }, user, input, sample) {
  const change = openChange(input, toIso(now()));
  if (change.type !== "business.setup") throw forbidden("Set up your business first.");
  const { id: businessId, ownerStaffId: staffId } = parseInput(definitionOf(change.type).input, change.data);
  const actor = { ...user, businessId, staffId, role: "owner" };

  async function claim(trx) {
    const previous = await trx.selectFrom("users").selectAll().where("id", "=", user.userId).executeTakeFirstOrThrow();
    const member =
      previous.businessId && (await readRecords(trx, previous.businessId, (db) => db.get("staff", previous.staffId)));
    const from = { userId: user.userId, previousBusinessId: previous.businessId };
    if (member?.active || !(await claimMembership(trx, from, { businessId, staffId }))) {
      throw clash("already_set_up", "This account already has a business. Sign in again to open it.");
    }
    await checkSignUp(trx, settings);
    const created = await trx
      .insertInto("businessClocks")
      .values({ businessId, epoch: randomUUID(), sample: Number(sample) })
      .onConflict((conflict) => conflict.doNothing())
      .returning("businessId")
      .executeTakeFirst();
    if (!created) throw clash("id_in_use", "That business id is already in use.");
  }

  const clock = await records.transact(businessId, (transaction) => commitRun(transaction, actor, [change]), claim);
  return { actor, clock };
}
