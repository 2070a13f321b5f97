import { addressOn } from "../../domain/clients/addresses.js";
import { deriveId } from "../../domain/core/ids.js";
import { campaignText, NOBODY_TO_REACH } from "../../domain/marketing/campaigns.js";
import { toMs } from "../../domain/time/units.js";
import { queueDeliveries, UNSENT } from "../delivery/deliveryQueue.js";
import { scheduleJob } from "../jobs/scheduleJob.js";
import { unsubscribeLink } from "../pages/clientLink.js";
import { audiencePage } from "./audiencePage.js";
import { settleCampaign } from "./settleCampaign.js";

const STOPPED_AT_A_TIME = 500;

/** A reaction: a campaign has a job for as long as it is waiting for its time, or has messages left to queue or stop. */
export async function scheduleCampaigns(transaction) {
  for (const { kind, id, after } of transaction.ctx.writes) {
    if (kind !== "campaigns") continue;
    const waiting = after?.state === "scheduled" && (!after.startedAt || after.queuedUpTo || after.stoppedAt);
    await scheduleJob(transaction, "campaign", id, waiting ? toMs(after.sendAt) : null);
  }
}

const deliveryIdOf = ({ businessId, id, channel }, client) =>
  deriveId(businessId, "campaign", id, addressOn(channel, client));

/** One client for each address that the campaign has not been queued for. */
async function atNewAddresses(trx, campaign, clients) {
  const byDeliveryId = new Map(clients.map((client) => [deliveryIdOf(campaign, client), client]));
  if (!clients.length) return [];
  const queued = trx
    .selectFrom("deliveries")
    .select("id")
    .where("id", "in", [...byDeliveryId.keys()]);
  for (const { id } of await queued.execute()) byDeliveryId.delete(id);
  return [...byDeliveryId.values()];
}

function* notePage(ctx, id, { recipients, next }) {
  const campaign = yield* ctx.need("campaigns", id);
  const total = (campaign.recipients ?? 0) + recipients.length;
  ctx.put("campaigns", {
    ...campaign,
    startedAt: campaign.startedAt ?? ctx.now,
    recipients: total,
    queuedUpTo: next,
    ...(!next && !total && { state: "failed", error: NOBODY_TO_REACH }),
  });
  return total;
}

function messageTo(services, business, campaign, client) {
  const { id, channel, name } = campaign;
  const to = addressOn(channel, client);
  const link = unsubscribeLink(services, client, to);
  const oneClick = { "List-Unsubscribe": `<${link}>`, "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" };
  return {
    id: deliveryIdOf(campaign, client),
    businessId: business.id,
    channel,
    to,
    subject: name,
    text: campaignText(campaign, business, link),
    headers: channel === "email" && oneClick,
    about: { kind: "campaigns", id },
    purpose: "campaign",
  };
}

async function holdBackSome(transaction, { businessId, id, sendAt }) {
  const { trx } = transaction;
  const unsent = trx
    .selectFrom("deliveries")
    .select("id")
    .where((eb) => eb.and({ aboutId: id, aboutKind: "campaigns", businessId }))
    .where("state", "in", UNSENT);
  const stopped = await trx
    .updateTable("deliveries")
    .set({ state: "skipped", dueAt: null, error: null })
    .where("id", "in", unsent.limit(STOPPED_AT_A_TIME))
    .returning("id")
    .execute();
  if (stopped.length < STOPPED_AT_A_TIME) await settleCampaign(transaction, { businessId, aboutId: id });
  else await scheduleJob({ ...transaction, ctx: { businessId } }, "campaign", id, toMs(sendAt));
}

/** Queues one page of clients each time it runs, so that the business's lock is never held for long. */
export const campaignJob = {
  async perform(transaction, id) {
    const { db, run, trx, services } = transaction;
    const [business, campaign] = [await run(db.business()), await run(db.need("campaigns", id))];
    if (campaign.stoppedAt) return holdBackSome(transaction, campaign);
    const { startedAt = services.now() } = campaign;
    const { recipients, next } = await audiencePage(trx, business.id, campaign, startedAt, campaign.queuedUpTo);
    const page = { recipients: await atNewAddresses(trx, campaign, recipients), next };
    const messages = page.recipients.map((client) => messageTo(services, business, campaign, client));
    await queueDeliveries(transaction, messages);
    const { result: total } = await transaction.commit((ctx) => notePage(ctx, id, page));
    // The earlier pages' messages may all have left already.
    if (total && !page.next) await settleCampaign(transaction, { businessId: business.id, aboutId: id });
  },
};
