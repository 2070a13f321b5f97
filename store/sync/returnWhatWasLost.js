import {
  changesToReturn,
  correctionsToReturn,
  countsToReturn,
  kindsReturnedBy,
  stockToReturn,
} from "../../domain/administration/returnedRecords.js";
import { carriesMoney } from "../../domain/applyChange.js";
import { changesToRebuild, moneyMoved, namedBySales, vouchesFor } from "../../domain/checkout/rebuildSales.js";
import { deriveId } from "../../domain/core/ids.js";
import { limits } from "../../domain/core/limits.js";

/** Puts a long list to the server in parts, and gives all the ids that it answers with. */
async function inParts([...items], ask) {
  const ids = [];
  while (items.length) ids.push(...(await ask(items.splice(0, limits.idsPerCheck))));
  return ids;
}

async function recordsBehind(api, replica) {
  const behind = {};
  for (const kind of kindsReturnedBy(replica.actor)) {
    const records = replica.readConfirmed((db) => db.all(kind), []);
    const versions = records.map(({ id, updatedAt }) => ({ id, updatedAt }));
    const ask = async (copies) => (await api.post("/sync/behind", { kind, copies })).behind;
    const ids = new Set(await inParts(versions, ask));
    behind[kind] = records.filter(({ id }) => ids.has(id));
  }
  return behind;
}

async function moneyChanges(api, replica, { clients, appointments, payments = [], tills = [], products = [] }) {
  const lostIds = new Set();
  async function findLost(kind, all) {
    const ask = async (ids) => (await api.post("/sync/missing", { kind, ids })).missing;
    for (const id of await inParts(all, ask)) lostIds.add(id);
  }

  const lost = {};
  for (const [kind, records] of Object.entries(replica.readConfirmed(moneyMoved, []))) {
    await findLost(
      kind,
      records.map(({ id }) => id),
    );
    lost[kind] = records.filter((record) => lostIds.has(record.id) && vouchesFor(replica.actor, record));
  }
  const named = replica.readConfirmed(namedBySales, [lost.payments]);
  for (const [kind, ids] of Object.entries(named)) await findLost(kind, ids);
  // These will be back by the time that the sales are.
  for (const { id } of [...clients, ...appointments]) lostIds.delete(id);
  return [
    ...correctionsToReturn(payments.filter(({ id }) => !lostIds.has(id))),
    ...replica.readConfirmed(changesToRebuild, [lost, lostIds]),
    ...countsToReturn(tills),
    ...stockToReturn(products),
  ];
}

/** Before a phone starts afresh, queues again the records and the money that it holds and the server has lost. */
export async function returnWhatWasLost(api, replica, epoch, refusedBefore) {
  const behind = await recordsBehind(api, replica);
  // Each rule does nothing for what is already there, so two phones may return the same things.
  const changes = [
    ...replica.readConfirmed(changesToReturn, [replica.actor, behind]),
    ...(await moneyChanges(api, replica, behind)),
  ];
  await replica.queueFirst(
    changes.map(({ about, ...change }) => ({ id: deriveId("rescue", epoch, replica.actor.userId, about), ...change })),
  );
  // The queue was sent before the loss was known, and may have been refused for want of these.
  // An older refusal stands, since someone may have acted on it, unless it is of money already taken.
  const stalled = replica.queue.entries.filter(
    ({ change, error }) => error?.code === "not_found" && (carriesMoney(change) || !refusedBefore.includes(change.id)),
  );
  if (changes.length && stalled.length) await replica.resend(stalled);
}

/** Sends again the returned appointments that lacked a service which only an owner's phone could return. Says if any did. */
export async function resumeReturns(replica) {
  const isBack = ({ kind, id } = {}) => kind && replica.tables.confirmed(kind, id);
  const ready = replica.queue.entries.filter(
    ({ change, error }) => change.type === "appointment.restore" && isBack(error?.details),
  );
  if (ready.length) await replica.resend(ready);
  return ready.length > 0;
}
