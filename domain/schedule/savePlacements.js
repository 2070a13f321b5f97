import { z } from "zod";

import { id } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { clash, invalid } from "../core/refusal.js";
import { refuseClash } from "./amendments.js";
import { describeClash, findConflicts, hasConflict } from "./conflicts.js";
import { requireOwnSchedule } from "./scheduleAccess.js";
import { performs } from "./workingHours.js";

/** What every act on an appointment may carry. With `overrideIds`, an override covers only those records. */
export const actFields = {
  override: z.boolean().optional(),
  overrideIds: z.array(id).max(limits.calendarBlocks).optional(),
  notify: z.boolean().optional(),
};

export function checkMayOverride(ctx, { override }) {
  if (override) ctx.require("doubleBook", "Only the owner can double-book.");
}

export function* needOwnAppointment(ctx, id) {
  const appointment = yield* ctx.need("appointments", id);
  requireOwnSchedule(ctx, appointment.staffId);
  return appointment;
}

/** Refuses a member who has left, or who does not perform a service that they were not already booked for. */
export function* checkMember(db, { staffId, serviceId }, before) {
  const member = yield* db.need("staff", staffId);
  if (!member.active) throw invalid(`${member.name} is no longer on the team.`, "staffId");
  const isTheirs = before?.staffId === staffId && before.serviceId === serviceId;
  if (!isTheirs && !performs(member, serviceId)) {
    throw invalid(`${member.name} does not perform ${(yield* db.need("services", serviceId)).name}.`, "staffId");
  }
}

export function* needOfferedService(db, serviceId) {
  const service = yield* db.need("services", serviceId);
  if (!service.active) throw invalid(`${service.name} is no longer offered.`, "serviceId");
  return service;
}

/**
 * The placements as they are to be stored, or a refusal if one has a conflict that the owner has not overridden.
 * `isSettled(placement, conflict)` names the conflicts that need no new decision.
 */
export function* clearPlacements(ctx, placements, { override, overrideIds }, isSettled = () => false) {
  const cleared = [];
  for (const check of yield* findConflicts(ctx, placements, ctx.now)) {
    const { placement } = check;
    const conflicts = check.conflicts.filter(
      (conflict) => ctx.clashes?.has(placement.id) || !isSettled(placement, conflict),
    );
    const uncovered = conflicts.find(({ record }) => !override || (overrideIds && !overrideIds.includes(record.id)));
    const refusal = uncovered && clash("conflict", describeClash({ ...uncovered, placement }, yield* ctx.business()));
    refuseClash(ctx, placement.id, refusal);
    const overridden = conflicts.length > 0 && !uncovered;
    const decision = {
      override: overridden,
      overriddenBy: overridden ? ctx.actor.staffId : null,
      ...(overridden && { overrideIds: check.conflicts.map(({ record }) => record.id) }),
    };
    // A clash that was settled before leaves it in the room that it was settled in.
    const standing = conflicts.length ? placement : placements.find(({ id }) => id === placement.id);
    cleared.push(hasConflict(check) && !overridden ? standing : { ...placement, ...decision });
  }
  return cleared;
}

/** Saves all the placements, or none. */
export function* savePlacements(ctx, placements, act) {
  for (const placement of yield* clearPlacements(ctx, placements, act)) {
    ctx.put("appointments", { ...placement, timeSetAt: ctx.at });
  }
}
