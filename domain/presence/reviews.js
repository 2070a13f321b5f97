import { z } from "zod";

import { optionalText } from "../core/fields.js";
import { deriveId } from "../core/ids.js";
import { limits } from "../core/limits.js";
import { forbidden } from "../core/refusal.js";

export const RATINGS = [1, 2, 3, 4, 5];

export const reviewFields = z.object({
  rating: z.literal(RATINGS, "Choose from one to five stars."),
  text: optionalText("The review", limits.reviewLength).default(""),
});

const reviewIdOf = (clientId) => deriveId(clientId, "review");

export const reviewBy = (db, clientId) => db.get("reviews", reviewIdOf(clientId));

/** "Jo W.": a review is public, so it carries no full name. */
export function publicName(name) {
  const [first, ...rest] = name.split(/\s+/);
  return rest.length ? `${first} ${[...rest.at(-1)][0]}.` : first;
}

/** A client who has visited has one review, which they may rewrite. The business keeps the running total. */
export function* leaveReview(ctx, clientId, fields) {
  const client = yield* ctx.need("clients", clientId);
  if (!client.lastVisitAt) throw forbidden("You can leave a review after your first visit.");
  const earlier = yield* reviewBy(ctx, clientId);
  ctx.put("reviews", {
    id: reviewIdOf(clientId),
    clientId,
    reply: null,
    source: "marketplace",
    ...earlier,
    ...fields,
    author: publicName(client.name),
    createdAt: ctx.now,
  });
  const business = yield* ctx.business();
  const { count = 0, total = 0 } = business.ratings ?? {};
  const ratings = { count: count + (earlier ? 0 : 1), total: total + fields.rating - (earlier?.rating ?? 0) };
  ctx.put("businesses", { ...business, ratings });
}

/** `{ average: "4.5", count }`, or null before the first review. */
export const scoreOf = ({ ratings }) =>
  ratings ? { average: (ratings.total / ratings.count).toFixed(1), count: ratings.count } : null;

export function* reviewsNewestFirst(db) {
  return [...(yield* db.all("reviews"))].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}
