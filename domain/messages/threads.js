import { activeStaff } from "../business/queries.js";
import { deriveId } from "../core/ids.js";
import { maySee } from "../core/kinds.js";
import { clip } from "../core/words.js";
import { attachImage, dropImage, handOverImage } from "../images/imageChanges.js";
import { redirectNotifications } from "../notifications/notify.js";

const PREVIEW_LENGTH = 80;

export const threadIdOf = (clientId) => deriveId(clientId, "thread");

export const previewOf = ({ text }) => (text ? clip(text.replace(/\s+/g, " "), PREVIEW_LENGTH) : "Photo");

/** The staff who see a client's thread: those who have had an appointment with them. */
export function* staffOfClient(db, clientId) {
  const appointments = yield* db.find("appointments", "clientId", clientId);
  return [...new Set(appointments.map(({ staffId }) => staffId))].sort();
}

/** The client's thread as stored, or as it would begin. */
export function* threadFor(db, clientId) {
  const id = threadIdOf(clientId);
  const thread = yield* db.get("messageThreads", id);
  return thread ?? { id, clientId, lastMessageAt: null, unreadCount: 0, staffIds: yield* staffOfClient(db, clientId) };
}

/** `unreadCount` is what nobody has read. It is also where a member starts who has only just come to see the thread. */
export const unreadFor = (thread, staffId) => thread.unreadBy?.[staffId] ?? thread.unreadCount;

/** A thread's `unreadBy`: `countFor(staffId)` for each member who sees it. */
export function* unreadByMember(db, thread, countFor) {
  const readers = (yield* activeStaff(db)).filter(({ id, role }) =>
    maySee({ staffId: id, role }, "messageThreads", thread),
  );
  return Object.fromEntries(readers.map(({ id }) => [id, countFor(id)]));
}

export function* appendMessage(ctx, thread, fields) {
  if (fields.imageId) yield* attachImage(ctx, fields.imageId, { kind: "messageThreads", id: thread.id });
  const message = ctx.put("messages", { text: null, imageId: null, ...fields, threadId: thread.id, sentAt: ctx.at });
  // A message written offline may arrive after later ones.
  const isLatest = !(thread.lastMessageAt > message.sentAt);
  const arrived = Number(message.sender === "client");
  ctx.put("messageThreads", {
    ...thread,
    ...(isLatest && { lastMessageAt: message.sentAt, lastSender: message.sender, preview: previewOf(message) }),
    unreadCount: thread.unreadCount + arrived,
    unreadBy: yield* unreadByMember(ctx, thread, (staffId) => unreadFor(thread, staffId) + arrived),
  });
}

/** Moves one client's messages into another's thread, once their appointments have moved. */
export function* mergeThreads(ctx, fromId, intoId) {
  const from = yield* ctx.get("messageThreads", threadIdOf(fromId));
  if (!from) return;
  const into = { ...(yield* threadFor(ctx, intoId)), staffIds: yield* staffOfClient(ctx, intoId) };
  for (const message of yield* ctx.find("messages", "threadId", from.id)) {
    yield* handOverImage(ctx, message.imageId, into.id);
    ctx.put("messages", { ...message, threadId: into.id });
  }
  const { lastMessageAt, lastSender, preview } = into.lastMessageAt > from.lastMessageAt ? into : from;
  ctx.put("messageThreads", {
    ...into,
    lastMessageAt,
    lastSender,
    preview,
    unreadCount: from.unreadCount + into.unreadCount,
    unreadBy: yield* unreadByMember(ctx, into, (staffId) => unreadFor(from, staffId) + unreadFor(into, staffId)),
  });
  yield* redirectNotifications(ctx, from.id, into.id);
  ctx.remove("messageThreads", from.id);
}

export function* removeThread(ctx, clientId) {
  const thread = yield* ctx.get("messageThreads", threadIdOf(clientId));
  if (!thread) return;
  for (const message of yield* ctx.find("messages", "threadId", thread.id)) {
    yield* dropImage(ctx, message.imageId);
    ctx.remove("messages", message.id);
    if (yield* ctx.get("notifications", message.id)) ctx.remove("notifications", message.id);
  }
  ctx.remove("messageThreads", thread.id);
}
