import { recentRestore } from "../../core/recentRestore.js";

const MOST_LOST = 100_000;

/** The number of the latest sale, or 0. Release 0.1 kept it on the business. */
export function* lastSaleNumber(db) {
  const counter = yield* db.get("saleCounters", db.businessId);
  return counter?.last ?? (yield* db.business()).lastSaleNumber ?? 0;
}

/**
 * Only the server numbers sales, so that no two share one. A sale that a restore lost keeps its `former`
 * number if that is free, and otherwise goes after all the lost ones, so as to take none of theirs.
 */
export function* takeSaleNumber(ctx, former) {
  if (!ctx.onServer) return null;
  const counted = yield* lastSaleNumber(ctx);
  const claimed = former && Math.max(counted, former.number, former.last);
  const isReturned = claimed <= counted + MOST_LOST && (yield* recentRestore(ctx, ctx.now));
  const keepsNumber = isReturned && !(yield* ctx.find("sales", "number", String(former.number))).length;
  const last = (isReturned ? claimed : counted) + (keepsNumber ? 0 : 1);
  ctx.put("saleCounters", { id: ctx.businessId, last });
  return keepsNumber ? former.number : last;
}
