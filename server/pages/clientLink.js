import { timingSafeEqual } from "node:crypto";

import { notFound } from "../../domain/core/refusal.js";
import { requirePublicBusiness } from "../booking/publicBusiness.js";

const SIGNATURE_LENGTH = 22;
const TOKEN = new RegExp(`^([\\w-]{36})_([\\w-]{36})_[\\w-]{${SIGNATURE_LENGTH}}$`);

const tokenFor = ({ sign }, businessId, clientId) =>
  `${businessId}_${clientId}_${sign("client-link", businessId, clientId).slice(0, SIGNATURE_LENGTH)}`;

/** The address of a client's own pages. It is sent only to their stored email or phone. */
export const clientLink = (services, businessId, clientId) =>
  `${services.origin()}/c/${tokenFor(services, businessId, clientId)}`;

/** Checks the `:token` of a /c/ route. Gives `{ business, client, path }`, `path` being their home page. */
export async function openClientLink(services, token) {
  const broken = () => notFound("This link no longer works. Use the one in your latest email or text.");
  const [, businessId, clientId] = token.match(TOKEN) ?? [];
  if (!clientId || !timingSafeEqual(Buffer.from(token), Buffer.from(tokenFor(services, businessId, clientId)))) {
    throw broken();
  }
  await requirePublicBusiness(services, businessId);
  return services.records.read(businessId, function* (db) {
    const client = yield* db.get("clients", clientId);
    if (!client) throw broken();
    return { business: yield* db.business(), client, path: `/c/${token}` };
  });
}
