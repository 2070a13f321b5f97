import { sum } from "../money/arithmetic.js";
import { threadFor, threadIdOf, unreadFor } from "./threads.js";

const inOrderOf = (field) => (a, b) => Number(a[field] > b[field]) - Number(a[field] < b[field]);

/** Every thread with its client's name and a member's own unread count, the latest first. */
export function* latestThreads(db, staffId) {
  const threads = [];
  for (const thread of yield* db.all("messageThreads")) {
    const client = yield* db.get("clients", thread.clientId);
    if (client) threads.push({ ...thread, name: client.name, unreadCount: unreadFor(thread, staffId) });
  }
  return threads.sort(inOrderOf("lastMessageAt")).reverse();
}

export function* unreadMessages(db, staffId) {
  return sum(yield* db.all("messageThreads"), (thread) => unreadFor(thread, staffId));
}

/** The messages to and from a client, oldest first. */
export function* messagesWith(db, clientId) {
  return (yield* db.find("messages", "threadId", threadIdOf(clientId))).sort(inOrderOf("sentAt"));
}

/** A client's thread, with the ids of its notifications that a member has not read. */
export function* threadSeenBy(db, clientId, staffId) {
  const thread = yield* threadFor(db, clientId);
  const unreadAlertIds = [];
  for (const { id } of yield* db.find("messages", "threadId", thread.id)) {
    const notification = yield* db.get("notifications", id);
    if (notification && !notification.readBy.includes(staffId)) unreadAlertIds.push(id);
  }
  return { ...thread, unreadCount: unreadFor(thread, staffId), unreadAlertIds };
}
