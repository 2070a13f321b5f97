import { sql } from "kysely";

import { Refusal } from "../../domain/core/refusal.js";

/** A sample or a closed business does not count. */
async function hasNoBusiness(db) {
  const real = db
    .selectFrom("businessClocks")
    .select("businessId")
    .where("sample", "=", 0)
    .where("closedAt", "is", null);
  return !(await real.limit(1).executeTakeFirst());
}

export const takesSignUps = async ({ db, settings }) => settings.openSignUps || hasNoBusiness(db);

/** Refuses any business after the first, unless the operator has opened sign-ups. */
export async function checkSignUp(trx, settings) {
  if (settings.openSignUps) return;
  // Of two who set up at once, the second waits here, and then sees the first.
  await trx
    .updateTable("secrets")
    .set({ value: sql.ref("value") })
    .where("name", "=", "signing")
    .execute();
  if (await hasNoBusiness(trx)) return;
  const message = "This server takes no new businesses. To join one, ask its owner to invite this email address.";
  throw new Refusal(403, "sign_ups_closed", message);
}
