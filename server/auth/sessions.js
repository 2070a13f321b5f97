import { createHash, randomBytes, randomUUID } from "node:crypto";

import { Refusal } from "../../domain/core/refusal.js";
import { DAY } from "../../domain/time/units.js";
import { precompiled } from "../database/precompiled.js";
import { acceptInvitation, invitationsOf } from "./invitations.js";

const SESSION_LIFETIME = 90 * DAY;
const FORMER_MEMBER_GRACE = 30 * DAY;

const hashOf = (token) => createHash("sha256").update(token).digest("base64url");

export const signedOut = () => new Refusal(401, "signed_out", "Please sign in again.");

export const membershipEnded = () =>
  new Refusal(401, "signed_out", "You were taken off this business's team.", { details: { membershipEnded: true } });

/** Starts a session for an address that has proved itself, joining the business that invited it, if just one has. */
export async function startSession(services, email) {
  const { db, now } = services;
  const user = await db
    .insertInto("users")
    .values({ id: randomUUID(), email })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const isMember = await isActiveMember(services, user);
  const invitations = isMember ? [] : await invitationsOf(services, user);
  const joined = invitations.length === 1 ? await acceptInvitation(services, user, invitations[0]) : null;
  const { businessId = null, staffId = null } = isMember ? user : (joined ?? {});

  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ tokenHash: hashOf(token), userId: user.id, businessId, staffId, expiresAt: now() + SESSION_LIFETIME })
    .execute();
  return { token, user: { ...userOf(await findActor(services, token)), justJoined: Boolean(joined) } };
}

async function isActiveMember({ records }, { businessId, staffId }) {
  return Boolean(businessId && (await records.read(businessId, (db) => db.get("staff", staffId)))?.active);
}

export const userOf = ({ userId, email, businessId, staffId, role }) => ({
  id: userId,
  email,
  businessId,
  staffId,
  role,
});

const sessionRows = precompiled((db, { tokenHash }) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .leftJoin("businessClocks", "businessClocks.businessId", "sessions.businessId")
    .leftJoin("records", (join) =>
      join
        .onRef("records.businessId", "=", "sessions.businessId")
        .on("records.kind", "=", "staff")
        .onRef("records.id", "=", "sessions.staffId"),
    )
    .select(["userId", "email", "sessions.businessId", "sessions.staffId", "syncEpoch", "expiresAt", "endedAt", "body"])
    .select(["users.businessId as currentBusinessId", "businessClocks.clock", "epoch", "sample"])
    .where("tokenHash", "=", tokenHash),
);

/**
 * Who a token belongs to, or null. A former member is returned with `active: false`, and for 30 days
 * with `mayHandOver`, so that money they had already taken can still arrive.
 */
export async function findActor({ db, now, settings }, token) {
  const tokenHash = hashOf(token);
  const [row] = await sessionRows(db, { tokenHash });
  if (!row || (row.sample && !settings.localMode)) return null;

  const { body, currentBusinessId, expiresAt, endedAt, ...actor } = row;
  const member = body && JSON.parse(body);
  const active = !member || (member.active && !endedAt && currentBusinessId === row.businessId);
  const mayHandOver =
    !active && expiresAt > now() && (endedAt ?? Date.parse(member.deactivatedAt)) + FORMER_MEMBER_GRACE > now();
  if (active && expiresAt <= now()) return null;
  if (active && expiresAt - now() < SESSION_LIFETIME - DAY) {
    await db
      .updateTable("sessions")
      .set({ expiresAt: now() + SESSION_LIFETIME })
      .where("tokenHash", "=", tokenHash)
      .execute();
  }
  return { ...actor, tokenHash, role: member?.role ?? null, active, mayHandOver };
}

export const endSession = ({ db }, { tokenHash }) =>
  db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
