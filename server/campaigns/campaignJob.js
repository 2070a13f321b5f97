import { addressOn, recipientsOf } from "../../domain/marketing/audience.js";
import { campaignText, NOBODY_TO_REACH } from "../../domain/marketing/campaigns.js";
import { toMs } from "../../domain/time/units.js";
import { queueDeliveries } from "../delivery/deliveryQueue.js";
import { scheduleJob } from "../jobs/scheduleJob.js";
import { clientLink } from "../pages/clientLink.js";

// A large campaign leaves in waves, so that a booking's notice never waits behind all of it.
const WAVE_SIZE = 100;
const WAVE_INTERVAL = 5000;

/** A reaction: a campaign has a job for as long as it is waiting for its time. */
export async function scheduleCampaigns(transaction) {
  for (const { kind, id, after } of transaction.ctx.writes) {
    if (kind !== "campaigns") continue;
    const waiting = after?.state === "scheduled" && !after.startedAt;
    await scheduleJob(transaction, "campaign", id, waiting ? toMs(after.sendAt) : null);
  }
}

function* startCampaign(ctx, id) {
  const campaign = yield* ctx.need("campaigns", id);
  const clients = yield* recipientsOf(ctx, campaign, ctx.now);
  const failure = !clients.length && { state: "failed", error: NOBODY_TO_REACH };
  ctx.put("campaigns", { ...campaign, startedAt: ctx.now, recipients: clients.length, ...failure });
  return { campaign, clients, business: yield* ctx.business() };
}

export const campaignJob = {
  async perform(transaction, id) {
    const { campaign, clients, business } = (await transaction.commit((ctx) => startCampaign(ctx, id))).result;
    const { channel, name } = campaign;
    const messages = clients.map((client, index) => ({
      ...{ businessId: business.id, channel, to: addressOn(channel, client), subject: name },
      text: campaignText(campaign, business, `${clientLink(transaction.services, business.id, client.id)}/unsubscribe`),
      ...{ about: { kind: "campaigns", id }, delay: Math.floor(index / WAVE_SIZE) * WAVE_INTERVAL },
    }));
    await queueDeliveries(transaction, messages);
  },
};
