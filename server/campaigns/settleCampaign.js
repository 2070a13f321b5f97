import { UNSENT } from "../delivery/deliveryQueue.js";

/** Once its last message has left or failed for good, gives a campaign its counts. It fails only if it reached nobody. */
export async function settleCampaign({ trx, commit }, { businessId, aboutId }) {
  const rows = trx.selectFrom("deliveries").where((eb) => eb.and({ aboutId, aboutKind: "campaigns", businessId }));
  if (await rows.select("id").where("state", "in", UNSENT).limit(1).executeTakeFirst()) return;

  const groups = await rows
    .select(({ fn }) => ["state", fn.countAll().as("count"), fn.max("error").as("error")])
    .groupBy("state")
    .execute();
  const results = {
    sent: 0,
    saved: 0,
    failed: 0,
    ...Object.fromEntries(groups.map(({ state, count }) => [state, count])),
  };
  const failed = results.failed > 0 && results.sent + results.saved === 0;
  const error = failed ? groups.find(({ state }) => state === "failed").error : null;
  await commit(function* (ctx) {
    const campaign = yield* ctx.need("campaigns", aboutId);
    if (campaign.queuedUpTo) return;
    const stoppedUnsent = campaign.stoppedAt && results.sent + results.saved === 0;
    ctx.put("campaigns", { ...campaign, state: failed || stoppedUnsent ? "failed" : "sent", results, error });
  });
}
