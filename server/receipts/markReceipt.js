/** A sale keeps how its latest receipt by each channel ended, so that a text's success hides no email's failure. */
export const markReceipt = ({ commit }, { id, aboutId, channel }, outcome) =>
  commit(function* (ctx) {
    const sale = yield* ctx.get("sales", aboutId);
    if (!sale || (sale.deliveries?.[channel]?.id ?? id) !== id) return;
    ctx.put("sales", { ...sale, deliveries: { ...sale.deliveries, [channel]: { id, ...outcome } } });
  });
