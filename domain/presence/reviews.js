import { z } from "zod";

import { optionalText } from "../core/fields.js";
import { deriveId } from "../core/ids.js";
import { limits } from "../core/limits.js";
import { inSequence } from "../core/order.js";
import { forbidden } from "../core/refusal.js";
import { countOf } from "../core/words.js";
import { notify, redirectNotifications } from "../notifications/notify.js";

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

/** The business keeps the running total, as a review goes from `before` to `after`. */
function* recount(ctx, before, after) {
  const business = yield* ctx.business();
  const count = (business.ratings?.count ?? 0) + Number(Boolean(after)) - Number(Boolean(before));
  const total = (business.ratings?.total ?? 0) + (after?.rating ?? 0) - (before?.rating ?? 0);
  ctx.put("businesses", { ...business, ratings: count ? { count, total } : null });
}

/** A client who has visited has one review. Rewriting it takes down the reply, which answered other words. */
export function* leaveReview(ctx, clientId, { rating, text }) {
  const client = yield* ctx.need("clients", clientId);
  if (!client.lastVisitAt) throw forbidden("You can leave a review after your first visit.");
  const earlier = yield* reviewBy(ctx, clientId);
  if (earlier?.rating === rating && earlier.text === text) return;
  const review = ctx.put("reviews", {
    id: reviewIdOf(clientId),
    clientId,
    rating,
    text,
    source: "marketplace",
    author: publicName(client.name),
    createdAt: ctx.now,
    reply: null,
    // A reply to the old words may still be queued on a phone.
    stamps: earlier ? { reply: Date.parse(ctx.now) } : {},
  });
  yield* recount(ctx, earlier, review);
  const news = `${client.name} ${earlier ? "rewrote their review" : "left a review"}: ${countOf(rating, "star")}.`;
  yield* notify(ctx, {
    id: deriveId("review", ctx.changeId, clientId),
    kind: "review",
    refId: review.id,
    text: earlier?.reply ? `${news} Your reply to the old one was taken down.` : news,
  });
}

export function* removeReview(ctx, review) {
  ctx.remove("reviews", review.id);
  yield* recount(ctx, review, null);
}

/** Of two merged clients' reviews, the later one stays. */
export function* mergeReviews(ctx, fromId, intoId) {
  const [moving, held] = [yield* reviewBy(ctx, fromId), yield* reviewBy(ctx, intoId)];
  if (!moving) return;
  yield* removeReview(ctx, moving);
  yield* redirectNotifications(ctx, moving.id, reviewIdOf(intoId));
  if (held?.createdAt > moving.createdAt) return;
  yield* recount(ctx, held, ctx.put("reviews", { ...moving, id: reviewIdOf(intoId), clientId: intoId }));
}

/** `{ average: "4.5", count }`, or null before the first review. */
export const scoreOf = ({ ratings }) =>
  ratings ? { average: (ratings.total / ratings.count).toFixed(1), count: ratings.count } : null;

export function* reviewsNewestFirst(db) {
  return [...(yield* db.all("reviews"))].sort((a, b) => inSequence(b.createdAt, a.createdAt));
}
