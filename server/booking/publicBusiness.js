import { id } from "../../domain/core/fields.js";
import { notFound } from "../../domain/core/refusal.js";
import { precompiled } from "../database/precompiled.js";

const clockRows = precompiled((db, { businessId }) =>
  db
    .selectFrom("businessClocks")
    .select(["businessId", "epoch", "sample"])
    .where("businessId", "=", businessId)
    .where("closedAt", "is", null),
);

/** Refuses a business that the public may not reach: an unknown or closed one, or a sample outside local mode. */
export async function requirePublicBusiness({ db, settings }, businessId) {
  const [row] = id.safeParse(businessId).success ? await clockRows(db, { businessId }) : [];
  if (!row || (row.sample && !settings.localMode)) throw notFound("That business could not be found.");
  return row;
}
