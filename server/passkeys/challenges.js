import { MINUTE } from "../../domain/time/units.js";

export const CHALLENGE_LIFETIME = 5 * MINUTE;

export async function rememberChallenge({ db, now }, challenge, purpose) {
  await db.deleteFrom("passkeyChallenges").where("expiresAt", "<=", now()).execute();
  await db
    .insertInto("passkeyChallenges")
    .values({ challenge, purpose, expiresAt: now() + CHALLENGE_LIFETIME })
    .execute();
}

/** Whether the challenge was issued for this purpose and is still fresh. It works once. */
export async function spendChallenge({ db, now }, challenge, purpose) {
  const spent = await db
    .deleteFrom("passkeyChallenges")
    .where("challenge", "=", challenge)
    .where("purpose", "=", purpose)
    .where("expiresAt", ">", now())
    .returning("challenge")
    .executeTakeFirst();
  return Boolean(spent);
}
