import { parseInput } from "../../domain/core/fields.js";
import { campaignOrder, orderCampaign } from "../../domain/marketing/campaigns.js";

export function campaignRoutes(app, { records }) {
  app.post("/campaigns", { config: { access: "owner", perMinute: 20 } }, async ({ actor, body }, reply) => {
    const order = parseInput(campaignOrder, body);
    const campaign = await records.write(actor.businessId, (ctx) => orderCampaign(ctx, order));
    return reply.code(202).send({ campaign });
  });
}
