const config = { access: "public", unlogged: true };

/** `/health` says that the process runs, and `/ready` that its database answers too. */
export function healthRoutes(app, { db }) {
  let asking = null;
  app.get("/health", { config }, () => ({ ok: true }));
  app.get("/ready", { config }, async () => {
    // No rate limit covers this route, so callers share one question.
    asking ??= db
      .selectFrom("secrets")
      .select("name")
      .limit(1)
      .execute()
      .finally(() => (asking = null));
    await asking;
    return { ok: true };
  });
}
