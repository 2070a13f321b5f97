import { timingSafeEqual } from "node:crypto";

import { addressOn, channelsOf, mainAddressOf } from "../../domain/clients/addresses.js";
import { limits } from "../../domain/core/limits.js";
import { notFound } from "../../domain/core/refusal.js";
import { linkVersionOf } from "../../domain/marketing/clientLinks.js";
import { requirePublicBusiness } from "../booking/publicBusiness.js";
import { dayNumberOf } from "../records/days.js";

// A token is the business, the client, a stamp of `<day>-<version>-<mark>`, and a signature of the three. The mark
// stands for the address that the link was sent to. Older links have no mark.
const SIGNATURE_LENGTH = 22;
const MARK_LENGTH = 8;
const TOKEN = new RegExp(`^([\\w-]{36})_([\\w-]{36})_([a-z\\d]+-[a-z\\d-]+)_[\\w-]{${SIGNATURE_LENGTH}}$`);

const tokenFor = ({ sign }, parts) => [...parts, sign("client-link", ...parts).slice(0, SIGNATURE_LENGTH)].join("_");

const markOf = ({ sign }, address) =>
  Buffer.from(sign("client-address", address), "base64url").toString("hex").slice(0, MARK_LENGTH);

function linkWith(services, client, mark) {
  const numbers = [dayNumberOf(services.now()), linkVersionOf(client)].map((number) => number.toString(36));
  const stamp = [...numbers, mark].filter(Boolean).join("-");
  return `${services.origin()}/c/${tokenFor(services, [client.businessId, client.id, stamp])}`;
}

/** The link to a client's own pages, for their notices. It works for as long as they keep the address that it goes to. */
export function clientLink(services, client) {
  const address = mainAddressOf(client);
  return linkWith(services, client, address && markOf(services, address));
}

/** Sent to an address that gets none of the client's notices, this link can do nothing else. */
export function unsubscribeLink(services, client, address) {
  const link = address === mainAddressOf(client) ? clientLink(services, client) : linkWith(services, client, "x");
  return `${link}/unsubscribe`;
}

/** `former` is the client whom the link names, if they have been merged into `client`. */
function isCurrent(services, client, stamp, former) {
  const [day, version, mark] = stamp.split("-");
  const reachedThem = mark
    ? channelsOf(client).some((channel) => markOf(services, addressOn(channel, client)) === mark)
    : !client.contactReplacedAt && !former;
  const age = dayNumberOf(services.now()) - parseInt(day, 36);
  return (
    reachedThem &&
    parseInt(version, 36) + (former?.linkOffset ?? 0) === linkVersionOf(client) &&
    age <= limits.clientLinkDays
  );
}

/**
 * Checks the `:token` of a /c/ route. Gives `{ business, client, path }`, `path` being their home page.
 * With `evenIfEnded`, an expired or withdrawn link passes too, and its `path` is null.
 */
export async function openClientLink(services, token, { evenIfEnded = false } = {}) {
  const broken = () => notFound("This link no longer works. Use the one in your latest email or text.");
  const [businessId, clientId, stamp] = token.match(TOKEN)?.slice(1) ?? [];
  const expected = clientId && tokenFor(services, [businessId, clientId, stamp]);
  if (!expected || !timingSafeEqual(Buffer.from(token), Buffer.from(expected))) throw broken();
  await requirePublicBusiness(services, businessId);
  return services.records.read(businessId, function* (db) {
    const former = yield* db.get("formerClients", clientId);
    const client = yield* db.get("clients", former?.mergedInto ?? clientId);
    const current = client && isCurrent(services, client, stamp, former);
    if (!client || !(current || evenIfEnded)) throw broken();
    return { business: yield* db.business(), client, path: current ? `/c/${token}` : null };
  });
}
