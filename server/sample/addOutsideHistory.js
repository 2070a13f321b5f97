import { leaveReview } from "../../domain/presence/reviews.js";

const SOURCES = [
  "manual",
  "marketplace",
  "manual",
  "search",
  "marketplace",
  "manual",
  "social",
  "manual",
  "web",
  "marketplace",
  "manual",
  "search",
];

const REVIEWS = [
  { rating: 5, text: "Sample review: seen on time, and the colour is just what I asked for." },
  { rating: 4, text: "Sample review: a good cut. Parking nearby is hard to find." },
];

/** A rule, since no member's change can make a booking that came from outside, or a review. */
export function* addOutsideHistory(ctx, appointmentIds) {
  for (const [index, id] of appointmentIds.entries()) {
    ctx.put("appointments", { ...(yield* ctx.need("appointments", id)), source: SOURCES[index % SOURCES.length] });
  }
  const visitors = (yield* ctx.all("clients")).filter(({ lastVisitAt }) => lastVisitAt);
  for (const [index, review] of REVIEWS.entries()) yield* leaveReview(ctx, visitors[index].id, review);
}
