import { randomUUID } from "node:crypto";

import { applyChange, definitionOf, openChange } from "../../domain/applyChange.js";
import { id, parseInput } from "../../domain/core/fields.js";
import { clash, forbidden, Refusal } from "../../domain/core/refusal.js";
import { toIso } from "../../domain/time/units.js";
import { claimMembership } from "../auth/membership.js";
import { imageBytesOf } from "../images/imageStore.js";
import { precompiled } from "../database/precompiled.js";
import { readRecords } from "../records/lookups.js";

const findApplied = precompiled((db, slot) =>
  db.selectFrom("appliedChanges").select("clock").where("businessId", "=", slot.businessId).where("id", "=", slot.id),
);

const markApplied = precompiled((db, { businessId, id, userId, clock }) =>
  db.insertInto("appliedChanges").values({ businessId, id, userId, clock }),
);

/**
 * Applies changes in order, each once, and stops at the first refusal.
 * Gives `{ applied, clocks }`, plus `refused` and `refusal` when one was refused.
 */
export async function applyChanges(services, actor, changes, { sample = false } = {}) {
  const outcome = { applied: [], clocks: [] };
  const accept = (id, clock) => {
    outcome.applied.push(id);
    outcome.clocks.push(clock);
  };
  const refuse = (error) => {
    if (!(error instanceof Refusal)) throw error;
    Object.assign(outcome, { refused: changes[outcome.applied.length]?.id ?? null, refusal: error });
  };

  if (!actor.businessId && changes.length) {
    try {
      const founded = await foundBusiness(services, actor, changes[0], sample);
      actor = founded.actor;
      accept(changes[0].id, founded.clock);
    } catch (error) {
      refuse(error);
      return outcome;
    }
  }

  const remaining = changes.slice(outcome.applied.length);
  if (!remaining.length) return outcome;
  // Re-encoding is slow, so it is done before the lock is taken.
  const images = await Promise.allSettled(actor.active ? remaining.map(imageBytesOf) : []);
  await services.records.transact(actor.businessId, async (transaction) => {
    try {
      for (const [index, change] of remaining.entries()) {
        accept(change?.id, await applyOnce(services, transaction, actor, change, images[index]));
      }
    } catch (error) {
      refuse(error);
    }
  });
  return outcome;
}

async function applyOnce(services, transaction, actor, input, image) {
  const [earlier] = await findApplied(transaction.trx, {
    businessId: actor.businessId,
    id: id.safeParse(input?.id).data ?? "",
  });
  if (earlier) return earlier.clock;
  if (image?.reason) throw image.reason;

  // Read under the lock, so that a demotion a moment ago already counts.
  const member = await readRecords(transaction.trx, actor.businessId, (db) => db.need("staff", actor.staffId));
  const current = { ...actor, role: member.role, active: actor.active && member.active };
  return commitChange(transaction, current, { ...openChange(input, toIso(services.now())), imageBytes: image?.value });
}

async function commitChange({ trx, commit }, actor, change) {
  const { clock } = await commit((ctx) => applyChange(ctx, change), { actor, change });
  const { businessId, userId } = actor;
  await markApplied(trx, { businessId, id: change.id, userId, clock });
  return clock;
}

/** A user with no business can make one change only: the one that sets it up. */
async function foundBusiness({ records, now }, user, input, sample) {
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
    const created = await trx
      .insertInto("businessClocks")
      .values({ businessId, epoch: randomUUID(), sample: Number(sample) })
      .onConflict((conflict) => conflict.doNothing())
      .returning("businessId")
      .executeTakeFirst();
    if (!created) throw clash("id_in_use", "That business id is already in use.");
  }

  const clock = await records.transact(businessId, (transaction) => commitChange(transaction, actor, change), claim);
  return { actor, clock };
}
