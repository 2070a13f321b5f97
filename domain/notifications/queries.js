import { may } from "../core/capabilities.js";
import { limits } from "../core/limits.js";
import { inSequence } from "../core/order.js";

/** The kinds that lead to a screen which not every member may open. */
const NEEDS = { review: "market" };

export const mayGetKind = (member, kind) => !NEEDS[kind] || may(member, NEEDS[kind]);

export const wantsKind = (member, kind) => mayGetKind(member, kind) && !member?.mutedKinds?.includes(kind);

// The desk sees every arrival on the schedule already.
const concerns = ({ kind, staffIds }, staffId) => kind !== "arrived" || staffIds.includes(staffId);

const newestFirst = (a, b) => inSequence(b.createdAt, a.createdAt);

/** A member's latest notifications, newest first. Each member has their own `read`. */
export function* notificationsOf(db, staffId) {
  const member = yield* db.get("staff", staffId);
  return (yield* db.all("notifications"))
    .filter((notification) => wantsKind(member, notification.kind) && concerns(notification, staffId))
    .sort(newestFirst)
    .slice(0, limits.notificationsListed)
    .map((notification) => ({ ...notification, read: notification.readBy.includes(staffId) }));
}

export function* unreadNotificationCount(db, staffId) {
  return (yield* notificationsOf(db, staffId)).filter(({ read }) => !read).length;
}

/** The newest unread word that one of a member's clients has arrived, or null. */
export function* latestArrivalFor(db, staffId) {
  if (!wantsKind(yield* db.get("staff", staffId), "arrived")) return null;
  const arrivals = (yield* db.all("notifications")).filter(
    (notification) =>
      notification.kind === "arrived" && concerns(notification, staffId) && !notification.readBy.includes(staffId),
  );
  return arrivals.sort(newestFirst)[0] ?? null;
}
