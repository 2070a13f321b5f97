import { setImmediate } from "node:timers/promises";

import { parseInput } from "../../domain/core/fields.js";
import { campaignOrder, orderCampaign } from "../../domain/marketing/campaigns.js";
import { audiencePage } from "./audiencePage.js";

async function reachesAnyone({ db, now }, businessId, order) {
  let page;
  do {
    page = await audiencePage(db, businessId, order, now(), page?.next);
    await setImmediate();
  } while (!page.recipients.length && page.next);
  return page.recipients.length > 0;
}

export function campaignRoutes(app, services) {
  app.post("/campaigns", { config: { access: "market", perMinute: 20 } }, async ({ actor, body }, reply) => {
    const order = parseInput(campaignOrder, body);
    const reachesNobody = !order.sendAt && !(await reachesAnyone(services, actor.businessId, order));
    const campaign = await services.records.write(actor.businessId, (ctx) =>
      orderCampaign(ctx, order, { reachesNobody }),
    );
    return reply.code(202).send({ campaign });
  });
}
