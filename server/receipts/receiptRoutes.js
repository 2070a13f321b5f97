import { randomUUID } from "node:crypto";

import { z } from "zod";

import { mayHandle } from "../../domain/checkout/sale/Scrutiny.js";
import { parsePhoneNumber } from "../../domain/clients/phoneNumber.js";
import { email, id, optionalText, parseInput } from "../../domain/core/fields.js";
import { deriveId } from "../../domain/core/ids.js";
import { clash, invalid, notFound } from "../../domain/core/refusal.js";
import { receiptEmail, receiptText } from "../../domain/checkout/receipts/formats.js";
import { receiptOf } from "../../domain/checkout/receipts/receipt.js";
import { queueDelivery } from "../delivery/deliveryQueue.js";

const receiptRequest = z.object({
  id: id.default(randomUUID),
  saleId: id,
  channel: z.enum(["email", "sms"], "A receipt goes by email or sms."),
  to: optionalText("The address", 254).nullish(),
});

const CHANNELS = {
  email: { stored: "email", wanted: "an email address", parse: (to) => parseInput(email, to), write: receiptEmail },
  sms: { stored: "phone", wanted: "a phone number", parse: parsePhoneNumber, write: receiptText },
};

function* receiptFor(db, actor, saleId) {
  const sale = yield* db.get("sales", saleId);
  if (!sale || !mayHandle(actor, sale)) throw notFound("That sale could not be found.");
  const receipt = yield* receiptOf(db, saleId);
  if (!receipt) throw clash("sale_unpaid", "A sale has a receipt once it is paid.");
  return receipt;
}

/** The message for a request, to the client's own address unless `to` gives another. Marks the sale as sending. */
function* prepareMessage(ctx, actor, { saleId, channel, to }, deliveryId) {
  const receipt = yield* receiptFor(ctx, actor, saleId);
  const { stored, wanted, parse, write } = CHANNELS[channel];
  const typed = to || (yield* ctx.get("clients", receipt.clientId))?.[stored];
  if (!typed) throw invalid(`Enter ${wanted}.`, "to");
  const recipient = parse(typed, yield* ctx.business());
  const sale = yield* ctx.need("sales", saleId);
  const delivery = { id: deliveryId, state: "queued", error: null };
  ctx.put("sales", { ...sale, deliveries: { ...sale.deliveries, [channel]: delivery } });
  return { channel, to: recipient, ...write(receipt), about: { kind: "sales", id: saleId } };
}

export function receiptRoutes(app, services) {
  const { records } = services;

  // For sales older than a phone keeps.
  app.get("/receipts/:saleId", { config: { access: "member" } }, ({ actor, params }) =>
    records.read(actor.businessId, receiptFor, actor, params.saleId),
  );

  app.post("/receipts", { config: { access: "member", perMinute: 30 } }, async ({ actor, body }, reply) => {
    const { businessId } = actor;
    const request = parseInput(receiptRequest, body);
    const deliveryId = deriveId(businessId, "receipt", request.id);
    await records.transact(businessId, async (transaction) => {
      const repeated = transaction.trx.selectFrom("deliveries").select("id").where("id", "=", deliveryId);
      if (await repeated.executeTakeFirst()) return;
      const { result: message } = await transaction.commit((ctx) => prepareMessage(ctx, actor, request, deliveryId));
      await queueDelivery({ ...transaction, services }, { ...message, id: deliveryId, businessId });
    });
    return reply.code(202).send({ state: "queued" });
  });
}
