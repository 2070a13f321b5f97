import { z } from "zod";

import { id, parseInput } from "../../domain/core/fields.js";
import { countHeldSends, settleHeldSends } from "./heldSends.js";

const LISTED = 100;

const listing = z.object({ failedIn: id.optional() });
const choice = z.object({ send: z.boolean() });

/** The latest emails and texts, and how each stands. Their text holds clients' links, so it stays here. */
export function deliveryRoutes(app, services) {
  const { db } = services;
  app.get("/deliveries", { config: { access: "market" } }, async ({ actor, query }) => {
    const { failedIn } = parseInput(listing, query);
    const deliveries = await db
      .selectFrom("deliveries")
      .select(["id", "channel", "recipient", "subject", "state", "error", "queuedAt"])
      .where("businessId", "=", actor.businessId)
      .where("recipient", "<>", "")
      .$if(Boolean(failedIn), (rows) => rows.where("aboutId", "=", failedIn).where("state", "=", "failed"))
      .orderBy("queuedAt", "desc")
      .limit(LISTED)
      .execute();
    return { deliveries, held: await countHeldSends(db, actor.businessId) };
  });

  app.post("/deliveries/held", { config: { access: "market", perMinute: 10 } }, async ({ actor, body }) => {
    await settleHeldSends(services, actor.businessId, parseInput(choice, body));
    return {};
  });
}
