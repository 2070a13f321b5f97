import { z } from "zod";

import { id } from "../core/fields.js";
import { saveFields } from "../core/saveFields.js";
import { campaignDraft, saveCampaign, stopCampaign, unstartedCampaign } from "./campaigns.js";

const ownersOnly = { who: "market", refusal: "Only the owner can change marketing." };

/** Each automation is on until the owner turns it off. */
export const isAutomated = (business, name) => business[name] !== false;

export const marketingChanges = {
  "automations.save": {
    ...ownersOnly,
    input: z.object({ sendReminders: z.boolean(), sendRebookings: z.boolean(), askForReviews: z.boolean() }).partial(),
    describe: () => "Switch an automation",
    apply: (ctx, fields) => saveFields(ctx, "businesses", { ...fields, id: ctx.businessId }),
  },

  // Saving a scheduled campaign as a draft calls it off. Sending is POST /campaigns.
  "campaign.save": {
    ...ownersOnly,
    input: campaignDraft,
    describe: ({ name }) => `Save campaign ${name}`,
    apply: (ctx, fields) => saveCampaign(ctx, { ...fields, state: "draft", sendAt: null }),
  },

  "campaign.stop": {
    ...ownersOnly,
    input: z.object({ id }),
    describe: () => "Stop a campaign",
    apply: (ctx, data) => stopCampaign(ctx, data.id),
  },

  "campaign.delete": {
    ...ownersOnly,
    input: z.object({ id }),
    describe: () => "Delete a campaign",
    *apply(ctx, data) {
      yield* ctx.need("campaigns", data.id);
      yield* unstartedCampaign(ctx, data.id);
      ctx.remove("campaigns", data.id);
    },
  },
};
