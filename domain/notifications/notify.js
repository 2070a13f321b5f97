/**
 * Puts a notification behind the bell, once for each `id`. Owners see every one, and staff those
 * that list them in `staffIds`. `refId` names the record that it opens: an appointment for
 * new_booking and cancel, a thread for message, a product for low_stock, a sale for review_sale.
 * Give `clientId` where the text names a client and may outlast that record, so that it goes with them.
 */
export function* notify(ctx, { id, kind, refId, text, staffIds = [], clientId }) {
  if (yield* ctx.get("notifications", id)) return;
  ctx.put("notifications", { id, kind, refId, text, staffIds, clientId, read: false, readBy: [], createdAt: ctx.now });
}

/** Has the notifications about one record open another. */
export function* redirectNotifications(ctx, fromId, refId) {
  for (const notification of yield* ctx.find("notifications", "refId", fromId)) {
    ctx.put("notifications", { ...notification, refId });
  }
}

export function* dropNotifications(ctx, refId) {
  for (const { id } of yield* ctx.find("notifications", "refId", refId)) ctx.remove("notifications", id);
}
