import { parseInput } from "../../domain/core/fields.js";
import { deriveId } from "../../domain/core/ids.js";
import { supportRequest } from "../../domain/business/supportRequest.js";
import { queueDelivery } from "../delivery/deliveryQueue.js";

const SUBJECTS = { demo: "Demo request", feedback: "Feedback" };

function* storeRequest(ctx, request, { staffId, email }) {
  const business = yield* ctx.business();
  const { name } = yield* ctx.need("staff", staffId);
  // After a lost reply, a request may come again with its words corrected.
  const first = yield* ctx.get("supportRequests", request.id);
  const isCorrected = first && Object.keys(request).some((field) => request[field] !== first[field]);
  const id = isCorrected ? deriveId(JSON.stringify(request)) : request.id;
  const stored =
    (yield* ctx.get("supportRequests", id)) ??
    ctx.put("supportRequests", { ...request, id, staffId, name, email, createdAt: ctx.now });
  return { ...stored, businessName: business.name };
}

export function emailOf({ id, businessId, businessName, kind, name, email, phone, preferredTime, text }) {
  const lines = [`From: ${name} <${email}>`, phone && `Phone: ${phone}`, preferredTime && `When: ${preferredTime}`];
  return {
    id: deriveId("support", businessId, id),
    businessId,
    channel: "email",
    headers: { "Reply-To": email },
    subject: `${SUBJECTS[kind]} from ${businessName}`,
    text: `${lines.filter(Boolean).join("\n")}\n\n${text}`.trim(),
  };
}

/** Stores a demo request or feedback once, and emails it when the operator has a support address. */
export function supportRoutes(app, services) {
  const { supportEmail, smtpUrl } = services.settings;

  app.post("/support", { config: { access: "member", perMinute: 5 } }, async ({ actor, body }) => {
    const request = parseInput(supportRequest, body);
    await services.records.transact(actor.businessId, async (transaction) => {
      const { result } = await transaction.commit((ctx) => storeRequest(ctx, request, actor));
      if (supportEmail) await queueDelivery({ ...transaction, services }, { ...emailOf(result), to: supportEmail });
    });
    return { emailed: Boolean(supportEmail && smtpUrl && !actor.sample) };
  });
}
