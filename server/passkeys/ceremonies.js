import { randomUUID } from "node:crypto";

import { limits } from "../../domain/core/limits.js";
import { clash, Refusal } from "../../domain/core/refusal.js";
import { toIso } from "../../domain/time/units.js";
import { androidOrigins } from "./associationFiles.js";
import { CHALLENGE_LIFETIME, rememberChallenge, spendChallenge } from "./challenges.js";

const SIGN_IN = "sign-in";
// ES256 and RS256, which every phone and browser offers.
const ALGORITHMS = [-7, -257];

// Loaded on first use, as it would be a quarter of the server's start.
const webAuthn = () => import("@simplewebauthn/server");

const notAccepted = () =>
  new Refusal(400, "passkey_refused", "That passkey was not accepted. Try again, or use an emailed code.");

const domainOf = (services) => new URL(services.origin()).hostname;

export const passkeysOf = ({ db }, userId) =>
  db.selectFrom("passkeys").selectAll().where("userId", "=", userId).orderBy("createdAt").execute();

/** Runs one of the library's checks, which throw for anything malformed or false. */
async function check(verify, services, purpose, details) {
  const outcome = await verify({
    expectedChallenge: (challenge) => spendChallenge(services, challenge, purpose),
    expectedOrigin: [services.origin(), ...androidOrigins(services.settings)],
    expectedRPID: domainOf(services),
    ...details,
  }).catch(() => null);
  if (!outcome?.verified) throw notAccepted();
  return outcome;
}

async function issue(services, purpose, options) {
  await rememberChallenge(services, options.challenge, purpose);
  // No extension is needed, and the app's library raises an alert for any that a browser lacks.
  return { ...options, extensions: undefined };
}

export async function beginAdding(services, { userId, email }) {
  const existing = await passkeysOf(services, userId);
  if (existing.length >= limits.passkeysPerUser) {
    throw clash("too_many_passkeys", `You can have at most ${limits.passkeysPerUser} passkeys. Remove one first.`);
  }
  const { generateRegistrationOptions } = await webAuthn();
  const options = await generateRegistrationOptions({
    rpName: "Chairside",
    rpID: domainOf(services),
    userName: email,
    userDisplayName: email,
    userID: new TextEncoder().encode(userId),
    timeout: CHALLENGE_LIFETIME,
    supportedAlgorithmIDs: ALGORITHMS,
    excludeCredentials: existing.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  return issue(services, userId, options);
}

export async function finishAdding(services, { userId }, { credential: response, name }) {
  const { verifyRegistrationResponse } = await webAuthn();
  const { registrationInfo } = await check(verifyRegistrationResponse, services, userId, {
    response,
    supportedAlgorithmIDs: ALGORITHMS,
  });
  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  if (credentialId !== response.id) throw notAccepted();
  const added = await services.db
    .insertInto("passkeys")
    .values({
      id: randomUUID(),
      credentialId,
      userId,
      name,
      counter,
      createdAt: toIso(services.now()),
      publicKey: Buffer.from(publicKey).toString("base64url"),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!added) throw notAccepted();
  return added;
}

export async function beginSignIn(services) {
  const request = { rpID: domainOf(services), userVerification: "required", timeout: CHALLENGE_LIFETIME };
  const { generateAuthenticationOptions } = await webAuthn();
  return issue(services, SIGN_IN, await generateAuthenticationOptions(request));
}

/** Gives the address of the user whom a signed challenge proves. */
export async function finishSignIn(services, response) {
  const { db, now } = services;
  const passkey = await db
    .selectFrom("passkeys")
    .innerJoin("users", "users.id", "passkeys.userId")
    .select(["passkeys.id", "publicKey", "counter", "email"])
    .where("credentialId", "=", response.id)
    .executeTakeFirst();
  if (!passkey) throw notAccepted();

  const { verifyAuthenticationResponse } = await webAuthn();
  const { authenticationInfo } = await check(verifyAuthenticationResponse, services, SIGN_IN, {
    response,
    credential: { id: response.id, publicKey: Buffer.from(passkey.publicKey, "base64url"), counter: passkey.counter },
  });
  await db
    .updateTable("passkeys")
    .set({ counter: authenticationInfo.newCounter, lastUsedAt: toIso(now()) })
    .where("id", "=", passkey.id)
    .execute();
  return passkey.email;
}
