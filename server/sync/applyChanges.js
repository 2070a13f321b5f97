import { setImmediate } from "node:timers/promises";

import { openChange } from "../../domain/applyChange.js";
import { id } from "../../domain/core/fields.js";
import { Refusal } from "../../domain/core/refusal.js";
import { amendsAppointment, booksAppointment } from "../../domain/schedule/amendments.js";
import { toIso } from "../../domain/time/units.js";
import { DatabaseUnavailable } from "../database/DatabaseUnavailable.js";
import { precompiled } from "../database/precompiled.js";
import { imageBytesOf } from "../images/imageStore.js";
import { readRecords } from "../records/lookups.js";
import { checkRemembered, commitRun } from "./commitRun.js";
import { foundBusiness } from "./foundBusiness.js";
import { setAside } from "./setAside.js";

const findApplied = precompiled((db, slot) =>
  db.selectFrom("appliedChanges").select("clock").where("businessId", "=", slot.businessId).where("id", "=", slot.id),
);

// Milliseconds after which a batch commits what it has, and lets others write.
const SLICE = 25;
// Milliseconds of its own work after which a bounded batch stops, however little it has written.
const LONGEST_BATCH = 8000;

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
 * Gives `{ applied, clocks }`, plus `refused` and `refusal` when one was refused. Once it has written
 * `mostRecords`, it stops with a `refusal` of no change: the same batch, sent again, goes on from there.
 */
export async function applyChanges(services, actor, changes, { sample = false, mostRecords = Infinity } = {}) {
  if (!actor.businessId && changes.length) {
    const [first, ...rest] = changes;
    const founded = await foundBusiness(services, actor, first, sample).catch(onlyRefusal);
    if (founded instanceof Refusal) return refusedAt(changes, founded);
    return joined(
      { applied: [first.id], clocks: [founded.clock] },
      await applyChanges(services, founded.actor, rest, { mostRecords }),
    );
  }
  // Re-encoding is slow, so it is done before the lock is taken.
  let runs = [];
  for (const inputs of runsOf(changes)) {
    const [image] = await Promise.allSettled([actor.active && imageBytesOf(inputs[0])]);
    runs.push({ inputs, image });
  }

  let outcome = NONE;
  const budget = { records: mostRecords, time: mostRecords < Infinity ? LONGEST_BATCH : Infinity };
  for (;;) {
    outcome = joined(outcome, await applyRuns(services, actor, runs, budget));
    if (outcome.refusal || outcome.applied.length === changes.length) return outcome;
    if (budget.records <= 0 || budget.time <= 0) return { ...outcome, refusal: tooMuchWork(mostRecords) };
    runs = runs.slice(runs.findIndex(({ inputs }) => inputs[0] === changes[outcome.applied.length]));
    await setImmediate();
  }
}

const tooMuchWork = (most) =>
  new Refusal(
    429,
    "too_much_work",
    `One request can write at most ${most} records, for ${LONGEST_BATCH / 1000} seconds. Send the rest in another.`,
  );

function onlyRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
  return error;
}

/** One transaction takes a slice of them. A bug rolls it back, so then what came before is applied again by itself. */
async function applyRuns(services, actor, runs, budget, failedBefore = null) {
  if (!runs.length) return NONE;
  let current = null;
  try {
    return await services.records.transact(actor.businessId, async (transaction) => {
      const outcome = { applied: [], clocks: [] };
      const began = performance.now();
      for (const run of runs) {
        const writtenBefore = transaction.stored.length;
        current = run;
        const clocks = await applyOnce(services, transaction, actor, run).catch(onlyRefusal);
        current = null;
        if (clocks instanceof Refusal) return joined(outcome, refusedAt(run.inputs, clocks));
        outcome.applied.push(...run.inputs.map((input) => input.id));
        outcome.clocks.push(...clocks);
        budget.records -= transaction.stored.length - writtenBefore;
        if (budget.records <= 0 || performance.now() - began > SLICE) break;
      }
      budget.time -= performance.now() - began;
      return outcome;
    });
  } catch (error) {
    if (!current || error instanceof DatabaseUnavailable) throw error;
    if (current === failedBefore) {
      const culprit = current.inputs.find((input) => input.id === error.changeId) ?? current.inputs[0];
      return refusedAt([culprit], await setAside(services, actor, culprit, error));
    }
    const at = runs.indexOf(current);
    const before = await applyRuns(services, actor, runs.slice(0, at), budget);
    const isShort = before.applied.length < runs.slice(0, at).flatMap(({ inputs }) => inputs).length;
    return isShort ? before : joined(before, await applyRuns(services, actor, runs.slice(at), budget, current));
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
  const opened = [...fresh.values()].map(open);
  await checkRemembered(transaction.trx, actor.businessId, opened[0], services.now());
  const clock = await commitRun(transaction, current, opened);
  return clocks.map((earlier) => earlier ?? clock);
}
