import { z } from "zod";

import { giveUpBusiness, worksAlone } from "../../domain/administration/giveUpBusiness.js";
import { staffChanges } from "../../domain/administration/staffChanges.js";
import { id, parseInput } from "../../domain/core/fields.js";
import { clash, notFound } from "../../domain/core/refusal.js";
import { readRecords, recordsAfter } from "../records/lookups.js";
import { takesSignUps } from "./checkSignUp.js";
import { acceptInvitation, invitationsOf, turnDownInvitation } from "./invitations.js";
import { startSession } from "./sessions.js";

// A business with more sales than this is past trying the app out, whatever they are.
const TRIAL_SALES = 100;

const acceptance = z.object({ businessId: id, leave: z.boolean().default(false) });

const withdrawn = () => notFound("That invitation is no longer open.");

const accountOf = (db, { userId }) =>
  db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirstOrThrow();

async function hasRealSales(trx, businessId) {
  const sales = await recordsAfter(trx, businessId, "sales", "", TRIAL_SALES);
  return sales.length === TRIAL_SALES || sales.some(({ status, practice }) => status !== "voided" && !practice);
}

/** Leaves a team, or closes the business of someone who works alone. */
function leaveBusiness({ records, now }, actor) {
  const { businessId, staffId } = actor;
  return records.transact(businessId, async ({ trx, commit }) => {
    if (!(await readRecords(trx, businessId, worksAlone, staffId))) {
      await commit(staffChanges["staff.leave"].apply, { actor });
      return;
    }
    if (await hasRealSales(trx, businessId)) {
      throw clash(
        "has_sales",
        "Your business has sales, so it must stay. Ask them to invite another address of yours.",
      );
    }
    await commit(giveUpBusiness, { actor });
    await trx.updateTable("businessClocks").set({ closedAt: now() }).where("businessId", "=", businessId).execute();
    await trx.deleteFrom("jobs").where("businessId", "=", businessId).execute();
  });
}

export function invitationRoutes(app, services) {
  const { db, records } = services;

  app.get("/auth/invitations", { config: { access: "user" } }, async ({ actor }) => {
    const invitations = [];
    for (const { businessId, name, role } of await invitationsOf(services, { id: actor.userId, email: actor.email })) {
      if (businessId === actor.businessId) continue;
      const business = await records.read(businessId, (reader) => reader.business());
      invitations.push({ businessId, businessName: business.name, name, role });
    }
    return { invitations, signUpsOpen: await takesSignUps(services) };
  });

  app.post("/auth/invitations/accept", { config: { access: "user", perMinute: 30 } }, async ({ actor, body }) => {
    const { businessId, leave } = parseInput(acceptance, body);
    const user = await accountOf(db, actor);
    const places = await invitationsOf(services, user);
    const invited = places.find((place) => place.businessId === businessId);
    const current = places.find((place) => place.businessId === user.businessId && place.userId);
    if (!invited) throw withdrawn();
    if (current && current !== invited) {
      if (!leave || current.businessId !== actor.businessId) {
        throw clash("already_member", "Your address belongs to another business, which you must leave first.");
      }
      await leaveBusiness(services, actor);
    }
    if (!(await acceptInvitation(services, user, invited))) throw withdrawn();
    return startSession(services, user.email);
  });

  app.post("/auth/invitations/decline", { config: { access: "user", perMinute: 30 } }, async (request, reply) => {
    const { businessId } = parseInput(acceptance.pick({ businessId: true }), request.body);
    const user = await accountOf(db, request.actor);
    const invited = (await invitationsOf(services, user)).find((place) => place.businessId === businessId);
    if (invited?.userId && businessId === user.businessId) {
      throw clash("already_member", "You have joined this business. Leave it in Settings instead.");
    }
    if (invited) await turnDownInvitation(services, user, invited);
    return reply.code(204).send();
  });
}
