import { receiveReply } from "../../../domain/messages/messageChanges.js";
import { newId } from "../testClient.js";

const ofNewClient = async ({ addClient }) => ({ id: (await addClient()).id });

/** A client whom Ben may message. */
const bensClient = async ({ addClient, make }) =>
  (await make("appointment.book", { clientId: (await addClient()).id })).clientId;

export const clientExamples = {
  "client.save": async (salon) => ({ ...(await ofNewClient(salon)), notes: "Likes tea" }),
  "client.delete": ofNewClient,
  "client.erase": ofNewClient,
  "client.merge": async (salon) => ({ ...(await ofNewClient(salon)), intoId: (await salon.addClient()).id }),
  "client.keepApart": async (salon) => ({ ...(await ofNewClient(salon)), otherId: salon.client.id }),
  "client.withdrawLinks": ofNewClient,
  "client.addPhoto": async ({ client, make, me }) => ({ id: client.id, imageId: (await make("image.add", {}, me)).id }),
  "client.removePhoto": ({ make }) => make("client.addPhoto"),
  "clientPrice.save": async ({ addClient, service }) => ({
    id: newId(),
    clientId: (await addClient()).id,
    serviceId: service.id,
    priceCents: 4000,
  }),
  "clientPrice.delete": async ({ make }) => ({ id: (await make("clientPrice.save")).id }),

  "message.send": async (salon) => ({
    id: newId(),
    clientId: await bensClient(salon),
    text: "Hello",
    imageId: (await salon.make("image.add", {}, salon.me)).id,
  }),
  async "message.retry"({ make, write }) {
    const { id } = await make("message.send");
    await write(function* (ctx) {
      ctx.put("messages", { ...(yield* ctx.get("messages", id)), state: "failed" });
    });
    return { id };
  },
  async "thread.markRead"(salon) {
    const clientId = await bensClient(salon);
    await salon.write((ctx) => receiveReply(ctx, clientId, { id: newId(), text: "Running late" }));
    return { clientId, upTo: "2199-01-01T00:00:00Z" };
  },

  async "review.reply"({ client, write }) {
    const id = newId();
    await write(function* (ctx) {
      ctx.put("reviews", { id, clientId: client.id, rating: 5, text: "Lovely", author: "Jo W.", createdAt: ctx.now });
    });
    return { id, reply: "Thank you" };
  },
};
