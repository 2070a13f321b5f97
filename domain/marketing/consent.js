/** A client's own choice, made through their link. It is stamped, so an older edit from a phone cannot undo it. */
export function* setConsent(ctx, clientId, marketingOptIn) {
  const client = yield* ctx.need("clients", clientId);
  const stamps = { ...client.stamps, marketingOptIn: Date.parse(ctx.now) };
  ctx.put("clients", { ...client, marketingOptIn, stamps, unsubscribedAt: marketingOptIn ? null : ctx.now });
}

/** Unsubscribing also stops rebooking reminders and review requests, but not notices about appointments. */
export const hasUnsubscribed = (client) => Boolean(client.unsubscribedAt) && !client.marketingOptIn;
