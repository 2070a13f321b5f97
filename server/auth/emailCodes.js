import { randomInt } from "node:crypto";

import { sql } from "kysely";

import { Refusal } from "../../domain/core/refusal.js";
import { HOUR, MINUTE } from "../../domain/time/units.js";

const LIFETIME_MINUTES = 10;
const TRIES = 5;
const REQUESTS_PER_HOUR = 10;

export async function sendSignInCode({ db, log, now, sign, settings, transport }, email) {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const time = now();
  const fresh = { codeHash: sign("code", email, code), tries: 0, expiresAt: time + LIFETIME_MINUTES * MINUTE };
  const inThisHour = sql`"signInCodes"."requestsSince" > ${time - HOUR}`;
  const stored = await db
    .insertInto("signInCodes")
    .values({ email, ...fresh, requests: 1, requestsSince: time })
    .onConflict((conflict) =>
      conflict
        .column("email")
        .doUpdateSet({
          ...fresh,
          requests: sql`case when ${inThisHour} then "signInCodes"."requests" + 1 else 1 end`,
          requestsSince: sql`case when ${inThisHour} then "signInCodes"."requestsSince" else ${time} end`,
        })
        .where(
          settings.rateLimits
            ? sql`not (${inThisHour} and "signInCodes"."requests" >= ${REQUESTS_PER_HOUR})`
            : sql`true`,
        ),
    )
    .returning("email")
    .executeTakeFirst();
  if (!stored)
    throw new Refusal(429, "rate_limited", "Too many codes were sent to this address. Try again in an hour.");

  if (settings.localMode) settings.print?.(`Sign-in code for ${email}: ${code}`);
  // Sent at once rather than queued, so that the database never holds a readable code.
  const text = `Your sign-in code is ${code}. It works once, for ${LIFETIME_MINUTES} minutes.`;
  await transport.send({ channel: "email", to: email, subject: "Your sign-in code", text }).catch((error) => {
    log.error({ err: error }, "A sign-in code could not be sent.");
    throw new Refusal(503, "mail_failed", "The code could not be emailed. Try again in a moment.");
  });
}

/** Spends one try, and the code itself when it is right. */
export async function redeemSignInCode({ db, now, sign }, email, code) {
  const codeHash = sign("code", email, code);
  const attempt = await db
    .updateTable("signInCodes")
    .set({ tries: sql`"tries" + 1`, codeHash: sql`nullif("codeHash", ${codeHash})` })
    .where("email", "=", email)
    .where("codeHash", "is not", null)
    .where("tries", "<", TRIES)
    .where("expiresAt", ">", now())
    .returning("codeHash")
    .executeTakeFirst();
  if (attempt?.codeHash === null) return;
  const message = attempt
    ? "That code is not right. Check it and try again."
    : "That code no longer works. Ask for a new one.";
  throw new Refusal(400, "code_refused", message, { field: "code" });
}
