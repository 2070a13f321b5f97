import { deriveId } from "../core/ids.js";
import { clip } from "../core/words.js";
import { attachImage, dropImage } from "../images/imageChanges.js";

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

export function* appendMessage(ctx, thread, fields) {
  if (fields.imageId) yield* attachImage(ctx, fields.imageId, { kind: "messageThreads", id: thread.id });
  const message = ctx.put("messages", { text: null, imageId: null, ...fields, threadId: thread.id, sentAt: ctx.at });
  // A message written offline may arrive after later ones.
  const isLatest = !(thread.lastMessageAt > message.sentAt);
  ctx.put("messageThreads", {
    ...thread,
    ...(isLatest && { lastMessageAt: message.sentAt, lastSender: message.sender, preview: previewOf(message) }),
    unreadCount: thread.unreadCount + Number(message.sender === "client"),
  });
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
