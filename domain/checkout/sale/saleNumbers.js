/** The number of the latest sale, or 0. Release 0.1 kept it on the business. */
export function* lastSaleNumber(db) {
  const counter = yield* db.get("saleCounters", db.businessId);
  return counter?.last ?? (yield* db.business()).lastSaleNumber ?? 0;
}

/** Only the server numbers sales, so that no two share one. */
export function* takeSaleNumber(ctx) {
  if (!ctx.onServer) return null;
  return ctx.put("saleCounters", { id: ctx.businessId, last: (yield* lastSaleNumber(ctx)) + 1 }).last;
}
