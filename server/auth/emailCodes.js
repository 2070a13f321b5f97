import { randomInt } from "node:crypto";

import { sql } from "kysely";

import { Refusal } from "../../domain/core/refusal.js";
import { countOf } from "../../domain/core/words.js";
import { DAY, HOUR, MINUTE } from "../../domain/time/units.js";
import { spendQuotas } from "../database/quotas.js";

// Each network that asks gets a code and tries of its own, so a stranger can neither replace an owner's code nor
// use up her tries. Guessing is bounded by the codes that unfamiliar networks get between them.

const LIFETIME_MINUTES = 10;
const TRIES = 5;
const CODES = { forOneCaller: 10, forOneCallerToAnyone: 100, forAllUnfamiliar: 50 };

const rowOf = ({ sign }, email, address) => ({ email, caller: sign("caller", address) });

const findCode = (db, row) =>
  db
    .selectFrom("signInCodes")
    .selectAll()
    .where((eb) => eb.and(row))
    .executeTakeFirst();

async function checkAllowance(services, row) {
  const { db, now, sign } = services;
  const quota = (limit, period, ...whose) => ({ name: sign("codes", period, ...whose), limit, period });
  const quotas = [
    quota(CODES.forOneCaller, HOUR, row.email, row.caller),
    quota(CODES.forOneCallerToAnyone, HOUR, row.caller),
  ];
  const earlier = await findCode(db, row);
  if (!earlier?.signedInAt) {
    // A network's first code of the day comes from a share that no one's repeats can use up.
    const share = earlier?.expiresAt > now() - DAY ? "repeats" : "firsts";
    quotas.push(
      quota(CODES.forAllUnfamiliar, DAY, row.email, share),
      quota(CODES.forOneCaller, DAY, row.email, row.caller),
    );
  }
  const spent = await spendQuotas(services, quotas);
  if (!spent) return;
  const wait = countOf(Math.ceil((spent.endsAt - now()) / HOUR), "hour");
  const message = `Too many codes were asked for. Try again in ${wait}, from a network you have signed in on, or with a passkey.`;
  throw new Refusal(429, "rate_limited", message);
}

/** `address` is the caller's network address. */
export async function sendSignInCode(services, email, address) {
  const { db, log, now, sign, settings, transport } = services;
  const row = rowOf(services, email, address);
  if (settings.rateLimits) await checkAllowance(services, row);

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const expiresAt = now() + LIFETIME_MINUTES * MINUTE;
  const fresh = { codeHash: sign("code", email, code), tries: 0, triesElsewhere: 0, expiresAt };
  await db
    .insertInto("signInCodes")
    .values({ ...row, ...fresh })
    .onConflict((conflict) => conflict.columns(Object.keys(row)).doUpdateSet(fresh))
    .execute();

  if (settings.localMode) settings.print?.(`Sign-in code for ${email}: ${code}`);
  // Sent at once rather than queued, so that the database never holds a readable code.
  const text = `Your sign-in code is ${code}. It works once, for ${LIFETIME_MINUTES} minutes.`;
  await transport.send({ channel: "email", to: email, subject: "Your sign-in code", text }).catch((error) => {
    log.error({ err: error.cause ?? error }, "A sign-in code could not be sent.");
    throw new Refusal(503, "mail_failed", "The code could not be emailed. Try again in a moment.");
  });
}

/** Spends one try, and the code itself when it is right. */
export async function redeemSignInCode(services, email, code, address) {
  const { db, now, sign } = services;
  const [row, codeHash] = [rowOf(services, email, address), sign("code", email, code)];
  const own = await findCode(db, row);
  // A phone may change networks between asking and typing. Such tries are counted apart.
  const askedHere = Boolean(own?.codeHash) && own.expiresAt > now();
  const tries = askedHere ? "tries" : "triesElsewhere";
  const attempts = await db
    .updateTable("signInCodes")
    .set({ [tries]: sql`${sql.ref(tries)} + 1`, codeHash: sql`nullif("codeHash", ${codeHash})` })
    .where((eb) => eb.and(askedHere ? row : { email }))
    .where("codeHash", "is not", null)
    .where("tries", "<", TRIES)
    .where(tries, "<", TRIES)
    .where("expiresAt", ">", now())
    .returning("codeHash")
    .execute();

  if (!attempts.some((attempt) => attempt.codeHash === null)) {
    const message = attempts.length
      ? "That code is not right. Check it and try again."
      : "That code no longer works. Ask for a new one.";
    throw new Refusal(400, "code_refused", message, { field: "code" });
  }
  await db
    .insertInto("signInCodes")
    .values({ ...row, expiresAt: now(), signedInAt: now() })
    .onConflict((conflict) => conflict.columns(Object.keys(row)).doUpdateSet({ signedInAt: now() }))
    .execute();
}
