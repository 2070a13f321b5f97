import { z } from "zod";

import { id, instant, text } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { inSequence } from "../core/order.js";
import { clash, invalid } from "../core/refusal.js";
import { MINUTE, toMs } from "../time/units.js";
import { campaignAudience } from "./audience.js";

export const NOBODY_TO_REACH = "Nobody in this audience has agreed to marketing and has the contact for it.";

const campaignFields = z.object({
  id,
  name: text("The name"),
  channel: z.enum(["email", "sms"], "The channel must be email or sms."),
  audience: campaignAudience,
  body: text("The message", limits.noteLength),
});

const withinSmsLimit = (schema) =>
  schema.refine(({ channel, body }) => channel !== "sms" || body.length <= limits.smsLength, {
    error: `A text can have at most ${limits.smsLength} characters.`,
    path: ["body"],
  });

export const campaignDraft = withinSmsLimit(campaignFields);

/** Without `sendAt`, the campaign goes now. */
export const campaignOrder = withinSmsLimit(campaignFields.extend({ sendAt: instant("The time to send").nullish() }));

const alreadySent = () => clash("already_sent", "This campaign has already gone out, so it cannot be changed.");

const contentOf = ({ name, channel, audience, body }) => JSON.stringify([name, channel, audience, body]);

export function* unstartedCampaign(ctx, campaignId) {
  const campaign = yield* ctx.get("campaigns", campaignId);
  if (campaign?.startedAt) throw alreadySent();
  return campaign;
}

export function* saveCampaign(ctx, fields) {
  const existing = yield* unstartedCampaign(ctx, fields.id);
  return ctx.put("campaigns", { createdAt: ctx.at, ...existing, ...fields });
}

/** Schedules a parsed `campaignOrder`. Once it has started, the same order changes nothing, and another is refused. */
export function* orderCampaign(ctx, { sendAt, ...fields }, { reachesNobody }) {
  const existing = yield* ctx.get("campaigns", fields.id);
  if (existing?.startedAt) {
    if (contentOf(fields) !== contentOf(existing) || sendAt > ctx.now) throw alreadySent();
    return existing;
  }
  if (sendAt && toMs(sendAt) < toMs(ctx.now) - MINUTE) throw invalid("That time has already passed.", "sendAt");
  if (reachesNobody) throw invalid(NOBODY_TO_REACH, "audience");
  return yield* saveCampaign(ctx, { ...fields, state: "scheduled", sendAt: sendAt ?? ctx.now });
}

/** What has not left stays unsent. A campaign that has not begun becomes a draft, and one that is over stays as it is. */
export function* stopCampaign(ctx, campaignId) {
  const campaign = yield* ctx.need("campaigns", campaignId);
  if (campaign.state !== "scheduled" || campaign.stoppedAt) return;
  const stopped = campaign.startedAt ? { stoppedAt: ctx.now, queuedUpTo: null } : { state: "draft", sendAt: null };
  ctx.put("campaigns", { ...campaign, ...stopped });
}

export function* isStopped(db, campaignId) {
  return Boolean((yield* db.get("campaigns", campaignId))?.stoppedAt);
}

/** The stored state, made exact: "sending" while messages leave, "saved" when they reached only the local outbox. */
export function progressOf({ state, startedAt, stoppedAt, results }) {
  if (stoppedAt) return state === "scheduled" ? "stopping" : "stopped";
  if (state === "scheduled" && startedAt) return "sending";
  return state === "sent" && results.saved ? "saved" : state;
}

export function* campaignsNewestFirst(db) {
  return [...(yield* db.all("campaigns"))].sort((a, b) => inSequence(b.createdAt, a.createdAt));
}

/** The message as a client gets it. */
export const campaignText = ({ channel, body }, business, unsubscribeLink) =>
  channel === "sms"
    ? `${business.name}: ${body}\nUnsubscribe: ${unsubscribeLink}`
    : `${body}\n\n${business.name}\nUnsubscribe: ${unsubscribeLink}`;
