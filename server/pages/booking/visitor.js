import { notFound } from "../../../domain/core/refusal.js";
import { channelOf } from "../../../domain/presence/channels.js";
import { OUTSIDE_SOURCES } from "../../../domain/presence/outsideBooking.js";
import { requirePublicBusiness } from "../../booking/publicBusiness.js";
import { openClientLink } from "../clientLink.js";

// A visitor is `{ business, client?, source, home, link(page, query) }`. `home` is the page above their booking pages.

const linkUnder =
  (base, kept) =>
  (page = "", query = {}) => {
    const search = String(new URLSearchParams(Object.entries({ ...query, ...kept }).filter(([, value]) => value)));
    return `${base}${page}${search && `?${search}`}`;
  };

/** Anyone, from the marketplace or a channel's link. */
export async function publicVisitor(services, { params, query }) {
  await requirePublicBusiness(services, params.businessId);
  const source = OUTSIDE_SOURCES.includes(query.source) ? query.source : "marketplace";
  const business = await services.records.read(params.businessId, function* (db) {
    if (!(yield* channelOf(db, source)).enabled) throw notFound("This booking link has been turned off.");
    return yield* db.business();
  });
  const browsing = source === "marketplace";
  return {
    business,
    source,
    link: linkUnder(`/book/${business.id}`, browsing ? {} : { source }),
    // A business's own link does not lead to its competitors.
    home: browsing ? { href: "/marketplace", label: "Marketplace" } : null,
  };
}

/** A client who came by their own link, and so sees their own prices. That is the business's own web page, not the marketplace. */
export async function knownVisitor(services, { params }) {
  const { business, client, path } = await openClientLink(services, params.token);
  const home = { href: path, label: "Your appointments" };
  return { business, client, source: "web", home, link: linkUnder(`${path}/book`) };
}
