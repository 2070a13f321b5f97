import { randomUUID } from "node:crypto";

import multipart from "@fastify/multipart";

import { id, parseInput } from "../../domain/core/fields.js";
import { limits } from "../../domain/core/limits.js";
import { invalid, Refusal } from "../../domain/core/refusal.js";
import { imageTooLarge } from "../../domain/images/imageChanges.js";
import { messageContent, receiveReply } from "../../domain/messages/messageChanges.js";
import { threadIdOf } from "../../domain/messages/threads.js";
import { insertImage, noSuchImage, sendImage } from "../images/imageStore.js";
import { reencodeImage } from "../images/reencodeImage.js";
import { openClientLink } from "../pages/clientLink.js";
import { sendPage, servePages } from "../pages/layout.js";
import { formFields } from "../pages/parts.js";
import { conversationPage } from "./conversationPage.js";

// An oversize file is read to its end and dropped, so that the page can come back with the text intact.
const UPLOADS = {
  throwFileSizeLimit: false,
  limits: { fileSize: limits.replyImageBytes, files: 1, fields: 4, fieldSize: limits.messageLength * 8 },
};

async function readUpload(request) {
  if (!request.isMultipart()) return { fields: request.body };
  const upload = { fields: {} };
  try {
    for await (const part of request.parts()) {
      if (part.file) Object.assign(upload, { bytes: await part.toBuffer(), truncated: part.file.truncated });
      else upload.fields[part.fieldname] = part.value;
    }
  } catch {
    throw invalid("The form did not arrive whole. Go back and send it again, with one photo at most.");
  }
  return upload;
}

async function storeReply({ records }, { business, client }, entered, upload) {
  const content = parseInput(messageContent, { ...entered, id: entered.id || randomUUID() });
  if (upload.truncated) throw new Refusal(413, "too_large", imageTooLarge(limits.replyImageBytes), { field: "image" });
  const bytes = upload.bytes?.length ? await reencodeImage(upload.bytes) : null;
  const imageId = bytes && randomUUID();

  await records.transact(business.id, async ({ trx, commit }) => {
    const { result: isNew } = await commit(function* (ctx) {
      if (yield* ctx.get("messages", content.id)) return false;
      if (imageId) ctx.put("images", { id: imageId, addedBy: null });
      yield* receiveReply(ctx, client.id, { ...content, imageId });
      return true;
    });
    if (isNew && imageId) await insertImage(trx, { businessId: business.id, id: imageId, bytes });
  });
}

export async function messagePages(app, services) {
  const { records } = services;
  await servePages(app);
  await app.register(multipart, UPLOADS);
  const behindLink = (perMinute) => ({ config: { access: "link", perMinute } });
  const show = async (reply, visitor, form) =>
    sendPage(reply, await records.read(visitor.business.id, conversationPage, visitor, form));

  app.get("/c/:token/messages", behindLink(60), async ({ params }, reply) =>
    show(reply, await openClientLink(services, params.token)),
  );

  app.post("/c/:token/messages", behindLink(20), async (request, reply) => {
    const visitor = await openClientLink(services, request.params.token);
    const upload = await readUpload(request);
    const entered = formFields(upload.fields, ["id", "text"]);
    try {
      await storeReply(services, visitor, entered, upload);
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      return show(reply, visitor, { text: entered.text, refusal });
    }
    return reply.redirect(`${visitor.path}/messages#reply`, 303);
  });

  app.get("/c/:token/images/:imageId", behindLink(300), async ({ params: { token, imageId } }, reply) => {
    const { business, client } = await openClientLink(services, token);
    const image = id.safeParse(imageId).success && (await records.read(business.id, (db) => db.get("images", imageId)));
    if (image?.holder?.id !== threadIdOf(client.id)) throw noSuchImage();
    return sendImage(reply, services, business.id, imageId);
  });
}
