import { changesToRebuild, moneyMoved, namedBySales, vouchesFor } from "../../domain/checkout/rebuildSales.js";
import { deriveId } from "../../domain/core/ids.js";
import { limits } from "../../domain/core/limits.js";

/** Before a phone starts afresh, queues again the payments and refunds that it holds and the server has lost. */
export async function rescueSales(api, replica, epoch) {
  const lostIds = new Set();
  async function findLost(kind, [...ids]) {
    while (ids.length) {
      const { missing } = await api.post("/sync/missing", { kind, ids: ids.splice(0, limits.idsPerCheck) });
      for (const id of missing) lostIds.add(id);
    }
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

  // Each rule does nothing for what is already there, so two phones may return the same money.
  const changes = replica.readConfirmed(changesToRebuild, [lost, lostIds]);
  await replica.queueFirst(
    changes.map(({ about, ...change }) => ({ id: deriveId("rescue", epoch, replica.actor.userId, about), ...change })),
  );
}
