import { deriveId } from "../core/ids.js";
import { invalid } from "../core/refusal.js";
import { notify } from "../notifications/notify.js";

export const isLow = ({ stock, lowStockAt }) => stock <= lowStockAt;

/** Whether a write lowered stock to its threshold or below, for the first time since it was last above it. */
export const fellLow = (before, after) =>
  after.stock < before?.stock && isLow(after) && !(isLow(before) && before.reportedLow);

/** Adds `by` to a product's stock, which may go below 0. A missing product is skipped, so that a paid sale lands. */
export function* moveStock(ctx, productId, by) {
  const before = yield* ctx.get("products", productId);
  if (!before) return;
  const moved = { ...before, stock: before.stock + by };
  const product = ctx.put("products", { ...moved, reportedLow: isLow(moved) && Boolean(by < 0 || before.reportedLow) });
  if (!fellLow(before, product)) return;
  yield* notify(ctx, {
    id: deriveId("low_stock", ctx.changeId, productId),
    kind: "low_stock",
    refId: productId,
    text: product.stock > 0 ? `${product.name} is down to ${product.stock}` : `${product.name} is out of stock`,
    staffIds: (yield* ctx.all("staff")).filter((member) => member.active).map((member) => member.id),
  });
}

/** What to move stock by when a person adds, removes or recounts `count` units. */
export function stockChangeFor({ stock }, way, count) {
  if (count < 0) throw invalid("Enter a count of 0 or more.", "by");
  return { add: count, remove: -count, recount: count - stock }[way];
}
