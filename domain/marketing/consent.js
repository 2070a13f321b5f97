import { addressOn, channelsOf, clientsReachedAt } from "../clients/addresses.js";
import { deriveId } from "../core/ids.js";

/*
 * Unsubscribing belongs to the address. Its `unsubscribes` record holds only a hash of it, and so can outlive
 * an erasure. Phones read two fields of a client instead: `unsubscribedAt`, when this client asked, and
 * `unsubscribedFrom`, the channels on which their address is unsubscribed, whoever asked.
 */

const unsubscribeIdOf = (db, address) => deriveId(db.businessId, "unsubscribe", address);

/** Unsubscribing also stops rebooking reminders and review requests, but not notices about appointments. */
export const hasUnsubscribed = (client, channel = channelsOf(client)[0]) =>
  askedToStop(client) || Boolean(client.unsubscribedFrom?.includes(channel));

export const askedToStop = (client) => Boolean(client?.unsubscribedAt) && !client.marketingOptIn;

/** Whether campaigns may go to a client on a channel. */
export const takesCampaigns = (client, channel) =>
  client.marketingOptIn && !client.archived && Boolean(addressOn(channel, client)) && !hasUnsubscribed(client, channel);

/** Brings a client in line with what was asked at their addresses. `before` is the client before an edit. */
export function* honourUnsubscribes(ctx, client, before = client) {
  const unsubscribedFrom = [];
  for (const channel of channelsOf(client)) {
    const choice = yield* ctx.get("unsubscribes", unsubscribeIdOf(ctx, addressOn(channel, client)));
    if (choice?.unsubscribedAt) unsubscribedFrom.push(channel);
  }
  const everywhere = unsubscribedFrom.length > 0 && unsubscribedFrom.length === channelsOf(client).length;
  const marketingOptIn = client.marketingOptIn && !everywhere && !(client.unsubscribedAt && askedToStop(before));
  const isSame =
    marketingOptIn === client.marketingOptIn && `${unsubscribedFrom}` === `${client.unsubscribedFrom ?? []}`;
  if (!isSame) ctx.put("clients", { ...client, marketingOptIn, unsubscribedFrom });
}

/** A client's own choice, made through their link. Nobody on the team can undo an unsubscribe. */
export function* setConsent(ctx, clientId, marketingOptIn) {
  const client = yield* ctx.need("clients", clientId);
  const unsubscribedAt = marketingOptIn ? null : ctx.now;
  for (const channel of channelsOf(client)) {
    const id = unsubscribeIdOf(ctx, addressOn(channel, client));
    if ((yield* ctx.get("unsubscribes", id)) || unsubscribedAt) ctx.put("unsubscribes", { id, unsubscribedAt });
  }
  const stamps = { ...client.stamps, marketingOptIn: Date.parse(ctx.now) };
  ctx.put("clients", { ...client, marketingOptIn, stamps, unsubscribedAt });
  for (const sharing of yield* clientsReachedAt(ctx, client)) yield* honourUnsubscribes(ctx, sharing);
}
