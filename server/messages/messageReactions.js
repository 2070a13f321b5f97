import { clip } from "../../domain/core/words.js";
import { staffOfClient, threadIdOf } from "../../domain/messages/threads.js";
import { contactOf } from "../../domain/clients/contact.js";
import { tellClient } from "../notices/tellClient.js";

const QUOTED_IN_A_TEXT = 160;

/** A reaction: tells the client of each message that is queued, from the business and never from a personal number. */
export async function deliverMessages(transaction) {
  const { ctx, run } = transaction;
  for (const { kind, id, before, after: message } of ctx.writes) {
    if (kind !== "messages" || message?.state !== "queued" || before?.state === "queued") continue;
    const { clientId } = await run(ctx.get("messageThreads", message.threadId));
    const client = await run(ctx.get("clients", clientId));
    const contact = contactOf(client);
    if (!contact) {
      const delivery = { state: "failed", error: "This client has no email address or phone number." };
      ctx.put("messages", { ...message, state: "failed", delivery });
      continue;
    }
    const { name } = await run(ctx.business());
    const quoted = message.text && (contact.channel === "sms" ? clip(message.text, QUOTED_IN_A_TEXT) : message.text);
    await tellClient(transaction, client, {
      about: { kind, id },
      subject: `${name} sent you a ${message.imageId ? "photo" : "message"}`,
      lines: quoted ? [quoted] : [],
      invitation: "Read and reply",
      page: "/messages",
    });
  }
}

function* reshare(ctx, clientId) {
  const thread = yield* ctx.get("messageThreads", threadIdOf(clientId));
  if (!thread) return;
  const staffIds = yield* staffOfClient(ctx, clientId);
  if (staffIds.join() !== thread.staffIds.join()) ctx.put("messageThreads", { ...thread, staffIds });
}

/** A reaction: a thread follows its client's appointments to the staff who hold them. */
export async function shareThreads({ ctx, run }) {
  const clientIds = ctx.writes
    .filter(({ kind }) => kind === "appointments")
    .filter(({ before, after }) => before?.staffId !== after?.staffId || before?.clientId !== after?.clientId)
    .flatMap(({ before, after }) => [before?.clientId, after?.clientId]);
  for (const clientId of new Set(clientIds.filter(Boolean))) await run(reshare(ctx, clientId));
}
