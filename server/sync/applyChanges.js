import { openChange } from "../../domain/applyChange.js";
import { id } from "../../domain/core/fields.js";
import { Refusal } from "../../domain/core/refusal.js";
import { amendsAppointment, booksAppointment } from "../../domain/schedule/amendments.js";
import { toIso } from "../../domain/time/units.js";
import { DatabaseUnavailable } from "../database/DatabaseUnavailable.js";
import { precompiled } from "../database/precompiled.js";
import { imageBytesOf } from "../images/imageStore.js";
import { readRecords } from "../records/lookups.js";
import { commitRun } from "./commitRun.js";
import { foundBusiness } from "./foundBusiness.js";
import { setAside } from "./setAside.js";

const findApplied = precompiled((db, slot) =>
  db.selectFrom("appliedChanges").select("clock").where("businessId", "=", slot.businessId).where("id", "=", slot.id),
);

const NONE = { applied: [], clocks: [] };

const joined = (first, rest) => ({
  ...rest,
  applied: [...first.applied, ...rest.applied],
  clocks: [...first.clocks, ...rest.clocks],
});

const refusedAt = ([first], refusal) => ({ ...NONE, refused: refusal.changeId ?? first?.id ?? null, refusal });

/** Each change is a run of its own, unless `withNext` joins it to a change of mind that follows. */
function runsOf(changes) {
  const runs = [];
  for (const [index, change] of changes.entries()) {
    const last = changes[index - 1];
    const isOpen = last?.withNext === true && (booksAppointment(last) || amendsAppointment(last));
    if (isOpen && change && amendsAppointment(change)) runs.at(-1).push(change);
    else runs.push([change]);
  }
  return runs;
}

/**
 * Applies changes in order, each once, and stops at the first refusal.
 * Gives `{ applied, clocks }`, plus `refused` and `refusal` when one was refused.
 */
export async function applyChanges(services, actor, changes, { sample = false } = {}) {
  if (!actor.businessId && changes.length) {
    const [first, ...rest] = changes;
    const founded = await foundBusiness(services, actor, first, sample).catch(onlyRefusal);
    if (founded instanceof Refusal) return refusedAt(changes, founded);
    return joined({ applied: [first.id], clocks: [founded.clock] }, await applyChanges(services, founded.actor, rest));
  }
  // Re-encoding is slow, so it is done before the lock is taken.
  const runs = runsOf(changes);
  const images = await Promise.allSettled(actor.active ? runs.map(([first]) => imageBytesOf(first)) : []);
  return applyRuns(
    services,
    actor,
    runs.map((inputs, index) => ({ inputs, image: images[index] })),
  );
}

function onlyRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
  return error;
}

/** One transaction takes them all. A bug rolls it back, so then what came before is applied again by itself. */
async function applyRuns(services, actor, runs, failedBefore = null) {
  if (!runs.length) return NONE;
  let current = null;
  try {
    return await services.records.transact(actor.businessId, async (transaction) => {
      const outcome = { applied: [], clocks: [] };
      for (const run of runs) {
        current = run;
        const clocks = await applyOnce(services, transaction, actor, run).catch(onlyRefusal);
        current = null;
        if (clocks instanceof Refusal) return joined(outcome, refusedAt(run.inputs, clocks));
        outcome.applied.push(...run.inputs.map((input) => input.id));
        outcome.clocks.push(...clocks);
      }
      return outcome;
    });
  } catch (error) {
    if (!current || error instanceof DatabaseUnavailable) throw error;
    if (current === failedBefore) {
      const culprit = current.inputs.find((input) => input.id === error.changeId) ?? current.inputs[0];
      return refusedAt([culprit], await setAside(services, actor, culprit, error));
    }
    const at = runs.indexOf(current);
    const before = await applyRuns(services, actor, runs.slice(0, at));
    return before.refusal ? before : joined(before, await applyRuns(services, actor, runs.slice(at), current));
  }
}

/** Applies what of a run has not been applied yet, and gives the clock value of each of its changes. */
async function applyOnce(services, transaction, actor, { inputs, image }) {
  const clocks = [];
  const fresh = new Map();
  for (const input of inputs) {
    const known = { businessId: actor.businessId, id: id.safeParse(input?.id).data ?? "" };
    const [earlier] = await findApplied(transaction.trx, known);
    clocks.push(earlier?.clock);
    if (!earlier && !fresh.has(known.id)) fresh.set(known.id, input);
  }
  if (!fresh.size) return clocks;
  if (image?.reason) throw image.reason;

  // Read under the lock, so that a demotion a moment ago already counts.
  const member = await readRecords(transaction.trx, actor.businessId, (db) => db.need("staff", actor.staffId));
  const current = { ...actor, role: member.role, active: actor.active && member.active };
  const open = (input) => ({ ...openChange(input, toIso(services.now())), imageBytes: image?.value });
  const clock = await commitRun(transaction, current, [...fresh.values()].map(open));
  return clocks.map((earlier) => earlier ?? clock);
}
