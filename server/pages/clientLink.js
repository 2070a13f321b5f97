import { timingSafeEqual } from "node:crypto";

import { limits } from "../../domain/core/limits.js";
import { notFound } from "../../domain/core/refusal.js";
import { linkVersionOf, withLinksWithdrawn } from "../../domain/marketing/clientLinks.js";
import { requirePublicBusiness } from "../booking/publicBusiness.js";
import { dayNumberOf } from "../records/days.js";

// A token is the business, the client, a stamp of `<day>-<version>` in base 36, and a signature of the
// three. Those from before links expired have no stamp.
const SIGNATURE_LENGTH = 22;
const TOKEN = new RegExp(`^([\\w-]{36})_([\\w-]{36})_(?:([a-z\\d]+-[a-z\\d]+)_)?[\\w-]{${SIGNATURE_LENGTH}}$`);

const tokenFor = ({ sign }, parts) => [...parts, sign("client-link", ...parts).slice(0, SIGNATURE_LENGTH)].join("_");

/** The address of a client's own pages. It is sent only to their stored email or phone. */
export function clientLink(services, client) {
  const stamp = [dayNumberOf(services.now()), linkVersionOf(client)].map((number) => number.toString(36)).join("-");
  return `${services.origin()}/c/${tokenFor(services, [client.businessId, client.id, stamp])}`;
}

function isCurrent({ now, linksDatedFrom }, client, stamp) {
  const [day, version] = stamp?.split("-").map((digits) => parseInt(digits, 36)) ?? [dayNumberOf(linksDatedFrom), 0];
  return version === linkVersionOf(client) && dayNumberOf(now()) - day <= limits.clientLinkDays;
}

/**
 * Checks the `:token` of a /c/ route. Gives `{ business, client, path }`, `path` being their home page.
 * With `evenIfEnded`, an expired or withdrawn link passes too, and its `path` is null.
 */
export async function openClientLink(services, token, { evenIfEnded = false } = {}) {
  const broken = () => notFound("This link no longer works. Use the one in your latest email or text.");
  const [businessId, clientId, stamp] = token.match(TOKEN)?.slice(1) ?? [];
  const expected = clientId && tokenFor(services, [businessId, clientId, stamp].filter(Boolean));
  if (!expected || !timingSafeEqual(Buffer.from(token), Buffer.from(expected))) throw broken();
  await requirePublicBusiness(services, businessId);
  return services.records.read(businessId, function* (db) {
    const client = yield* db.get("clients", clientId);
    const current = client && isCurrent(services, client, stamp);
    if (!client || !(current || evenIfEnded)) throw broken();
    return { business: yield* db.business(), client, path: current ? `/c/${token}` : null };
  });
}

/** A reaction: links sent to an address that has since been changed or removed may be in a stranger's hands. */
export function withdrawLinksOnNewContact({ ctx }) {
  for (const { kind, before, after } of ctx.writes) {
    if (kind !== "clients" || !before || !after) continue;
    const replaced = ["email", "phone"].some((field) => before[field] && before[field] !== after[field]);
    if (replaced) ctx.put("clients", withLinksWithdrawn(after));
  }
}
