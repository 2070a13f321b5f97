import { deriveId } from "../core/ids.js";

/** The places where a business can put a booking link. The marketplace is always on. */
export const LINK_SOURCES = ["search", "social", "web"];

export const bookingPath = (businessId, source = "marketplace") =>
  `/book/${businessId}${source === "marketplace" ? "" : `?source=${source}`}`;

export function* channelOf(db, source) {
  const id = deriveId(db.businessId, "channel", source);
  return (yield* db.get("channels", id)) ?? { id, source, enabled: true, lastBookingAt: null };
}
