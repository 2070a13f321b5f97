import { z } from "zod";

import { id, parseInput, text } from "../../domain/core/fields.js";
import { notFound } from "../../domain/core/refusal.js";
import { startSession } from "../auth/sessions.js";
import { beginAdding, beginSignIn, finishAdding, finishSignIn, passkeysOf } from "./ceremonies.js";

// WebAuthn allows an id of 1,023 bytes. The library checks the rest.
const credential = z.looseObject({ id: z.string().regex(/^[\w-]{1,1364}$/) });
const addition = z.object({ credential, name: text("The passkey's name").default("Passkey") });
const proof = z.object({ credential });

export function passkeyRoutes(app, services) {
  const open = { config: { access: "public", perMinute: 30 } };
  const signedIn = { config: { access: "user" } };

  app.post("/auth/passkey/options", open, () => beginSignIn(services));

  app.post("/auth/passkey/verify", open, async ({ body }) =>
    startSession(services, await finishSignIn(services, parseInput(proof, body).credential)),
  );

  app.get("/auth/passkeys", signedIn, async ({ actor }) => {
    const rows = await passkeysOf(services, actor.userId);
    return { passkeys: rows.map(({ id, name, createdAt, lastUsedAt }) => ({ id, name, createdAt, lastUsedAt })) };
  });

  app.post("/auth/passkeys/options", signedIn, ({ actor }) => beginAdding(services, actor));

  app.post("/auth/passkeys", signedIn, ({ actor, body }) => finishAdding(services, actor, parseInput(addition, body)));

  app.delete("/auth/passkeys/:id", signedIn, async ({ actor, params }) => {
    const removed = await services.db
      .deleteFrom("passkeys")
      .where("id", "=", parseInput(z.object({ id }), params).id)
      .where("userId", "=", actor.userId)
      .returning("id")
      .executeTakeFirst();
    if (!removed) throw notFound("That passkey could not be found.");
    return {};
  });
}
