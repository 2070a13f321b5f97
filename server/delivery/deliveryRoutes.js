const LISTED = 100;

/** The latest emails and texts, and how each stands. Their text holds clients' links, so it stays here. */
export function deliveryRoutes(app, { db }) {
  app.get("/deliveries", { config: { access: "market" } }, async ({ actor }) => ({
    deliveries: await db
      .selectFrom("deliveries")
      .select(["id", "channel", "recipient", "subject", "state", "error", "queuedAt"])
      .where("businessId", "=", actor.businessId)
      .where("state", "<>", "forgotten")
      .orderBy("queuedAt", "desc")
      .limit(LISTED)
      .execute(),
  }));
}
