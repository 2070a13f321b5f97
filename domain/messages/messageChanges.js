import { z } from "zod";

import { clearable, id, instant, optionalText } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { forbidden, invalid } from "../core/refusal.js";
import { notify } from "../notifications/notify.js";
import { appendMessage, previewOf, threadFor, threadIdOf, unreadByMember, unreadFor } from "./threads.js";

export const NOT_THEIR_CLIENT = "You can message only clients who have had an appointment with you.";

export const messageContent = z.object({
  id,
  text: clearable(optionalText("A message", limits.messageLength)).optional(),
  imageId: id.nullish(),
});

function checkContent({ text, imageId }) {
  if (!text && !imageId) throw invalid("Type a message or add a photo.", "text");
}

// A phone holds only recent appointments, so it leaves this to the server.
function requireOwnThread(ctx, thread) {
  if (ctx.onServer && !ctx.may("allThreads") && !thread.staffIds.includes(ctx.actor.staffId))
    throw forbidden(NOT_THEIR_CLIENT);
}

export const messageChanges = {
  "message.send": {
    who: "member",
    input: messageContent.extend({ clientId: id }),
    describe: ({ text }) => (text ? `Send the message "${text}"` : "Send a photo"),
    *apply(ctx, { clientId, ...content }) {
      checkContent(content);
      yield* ctx.need("clients", clientId);
      const thread = yield* threadFor(ctx, clientId);
      requireOwnThread(ctx, thread);
      if (yield* ctx.get("messages", content.id)) return;
      yield* appendMessage(ctx, thread, {
        ...content,
        sender: "business",
        staffId: ctx.actor.staffId,
        state: "queued",
      });
    },
  },

  "message.retry": {
    who: "member",
    input: z.object({ id }),
    describe: () => "Send a message again",
    *apply(ctx, data) {
      const message = yield* ctx.need("messages", data.id);
      requireOwnThread(ctx, yield* ctx.need("messageThreads", message.threadId));
      if (message.state === "failed") ctx.put("messages", { ...message, state: "queued", delivery: null });
    },
  },

  "thread.markRead": {
    who: "member",
    input: z.object({ clientId: id, upTo: instant("upTo") }),
    describe: () => "Mark a conversation as read",
    *apply(ctx, { clientId, upTo }) {
      const thread = yield* ctx.get("messageThreads", threadIdOf(clientId));
      if (!thread) return;
      requireOwnThread(ctx, thread);
      // A reply that this phone had not yet received stays unread.
      const messages = yield* ctx.find("messages", "threadId", thread.id);
      const later = messages.filter(({ sender, sentAt }) => sender === "client" && sentAt > upTo);
      const { staffId } = ctx.actor;
      if (later.length >= unreadFor(thread, staffId)) return;
      const unreadBy = yield* unreadByMember(ctx, thread, (reader) => unreadFor(thread, reader));
      ctx.put("messageThreads", {
        ...thread,
        unreadCount: Math.min(thread.unreadCount, later.length),
        unreadBy: { ...unreadBy, [staffId]: later.length },
      });
    },
  },
};

/** A client's own message, from their page. Its notification shares its id. A repeated id is stored once. */
export function* receiveReply(ctx, clientId, content) {
  checkContent(content);
  const client = yield* ctx.need("clients", clientId);
  if (yield* ctx.get("messages", content.id)) return;
  const thread = yield* threadFor(ctx, clientId);
  yield* appendMessage(ctx, thread, { ...content, sender: "client", state: "sent" });
  const text = `${client.name}: ${previewOf(content)}`;
  yield* notify(ctx, { id: content.id, kind: "message", refId: thread.id, text, staffIds: thread.staffIds });
}
