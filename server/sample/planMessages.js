import { randomUUID } from "node:crypto";

import { receiveReply } from "../../domain/messages/messageChanges.js";
import { HOUR } from "../../domain/time/units.js";

const CONVERSATIONS = [
  {
    name: "Dana Reyes",
    text: "Hi Dana, the shampoo you asked about is back in stock.",
    reply: "Lovely, please keep one for me!",
  },
  {
    name: "Eli Moreau",
    text: "Hi Eli, shall we keep the same shade next time?",
    reply: "A little warmer, if you can.",
  },
  { name: "Hana Silva", text: "Hi Hana, you left your scarf with us. It is at the front desk." },
];

export const planMessages = ({ clients, now }) =>
  CONVERSATIONS.map(({ name, text }, index) => ({
    type: "message.send",
    data: { id: randomUUID(), clientId: clients.find((client) => client.name === name).id, text },
    at: now - (index + 1) * HOUR,
  }));

/** A rule, since a client's reply is no change that a member can make. */
export function* addSampleReplies(ctx) {
  const clients = yield* ctx.all("clients");
  for (const { name, reply } of CONVERSATIONS.filter((conversation) => conversation.reply)) {
    yield* receiveReply(ctx, clients.find((client) => client.name === name).id, { id: randomUUID(), text: reply });
  }
}
