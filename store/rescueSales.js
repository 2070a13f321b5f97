import { changesToRebuild, paymentsTakenBy } from "../domain/checkout/rebuildSales.js";
import { deriveId } from "../domain/core/ids.js";
import { limits } from "../domain/core/limits.js";

/** Before a phone starts afresh, queues again the takings that it holds and the server has lost. */
export async function rescueSales(api, replica, epoch) {
  const payments = replica.readConfirmed(paymentsTakenBy, [replica.actor.staffId]);
  const changes = [];
  for (let start = 0; start < payments.length; start += limits.idsPerCheck) {
    const batch = payments.slice(start, start + limits.idsPerCheck);
    const { missing } = await api.post("/sync/missing-payments", { ids: batch.map(({ id }) => id) });
    for (const payment of batch.filter(({ id }) => missing.includes(id))) {
      for (const draft of replica.readConfirmed(changesToRebuild, [payment])) {
        changes.push({ id: deriveId("rescue", epoch, payment.id, draft.type), ...draft });
      }
    }
  }
  await replica.queueFirst(changes);
}
