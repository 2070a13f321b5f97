import { z } from "zod";

import { forbidden } from "../core/refusal.js";
import { byStart, isOpen } from "./heldTime.js";
import { mayManage } from "./scheduleAccess.js";

// A scope says what goes with an appointment: nothing ("one"), its "visit", or the "following" of its series too.

export const scopeFields = {
  scope: z.enum(["one", "visit", "following"], 'The scope must be "one", "visit" or "following".').optional(),
  // Leaves out what is with other members.
  ownOnly: z.boolean().optional(),
};

/** The appointment, then those that go with it: the open ones, and any that were paid for with it. */
export function* inScope(db, appointment, { scope = "one", ownOnly }) {
  if (scope === "one") return [appointment];
  const related =
    scope === "following" && appointment.seriesId
      ? yield* db.find("appointments", "seriesId", appointment.seriesId)
      : yield* db.find("appointments", "visitId", appointment.visitId);
  const others = related.filter(
    (other) =>
      other.id !== appointment.id &&
      (isOpen(other) || (other.saleId && other.saleId === appointment.saleId)) &&
      other.occurrence >= appointment.occurrence &&
      (!ownOnly || other.staffId === appointment.staffId),
  );
  return [appointment, ...others.sort(byStart)];
}

/** Refuses a scope that reaches a colleague's appointment, rather than doing only a part of it. */
export function requireWholeScope(ctx, appointments) {
  if (appointments.every(({ staffId }) => mayManage(ctx, staffId))) return;
  throw forbidden("Part of this is with a colleague. Change only your own part, or ask the owner or the front desk.");
}

/**
 * The `scopes` that differ for an appointment, narrowest first, as `{ scope, count }`, and the names of the
 * `colleagues` who share its visit.
 */
export function* scopesOf(db, id) {
  const appointment = yield* db.get("appointments", id);
  const scopes = [];
  for (const scope of appointment ? ["one", "visit", "following"] : []) {
    const count = (yield* inScope(db, appointment, { scope })).length;
    if (count !== scopes.at(-1)?.count) scopes.push({ scope, count });
  }
  const colleagues = new Set();
  for (const { staffId } of appointment?.colleagueParts ?? []) colleagues.add((yield* db.need("staff", staffId)).name);
  return { scopes, colleagues: [...colleagues] };
}
