import { z } from "zod";

import { changeDefinitions } from "./changes.js";
import { joinLateBookings } from "./checkout/sale/lateBookings.js";
import { followMerges } from "./clientRemoval/followMerges.js";
import { id, instant, parseInput } from "./core/fields.js";
import { forbidden, invalid } from "./core/refusal.js";
import { booksAppointment, judgingClashesLast } from "./schedule/amendments.js";

const envelope = z.object({ id, type: z.string(), updatedAt: instant("updatedAt"), data: z.unknown() });

/** Checks a change's wrapping and says when it was made. A stamp from the future counts as now. */
export function openChange(input, now) {
  const change = parseInput(envelope, input);
  return { ...change, at: change.updatedAt < now ? change.updatedAt : now };
}

export function definitionOf(type) {
  if (!Object.hasOwn(changeDefinitions, type)) throw invalid(`"${type.slice(0, 60)}" is not a known change.`, "type");
  return changeDefinitions[type];
}

/** Whether a change records money that has already changed hands. It never waits or gets discarded. */
export const carriesMoney = ({ type, data }) =>
  Object.hasOwn(changeDefinitions, type) && Boolean(data && changeDefinitions[type].carriesMoney?.(data));

/** Runs one change's rule. The phone and the server both come through here. */
export function* applyChange(ctx, { type, data }) {
  const definition = definitionOf(type);
  if (!ctx.actor.active && !(carriesMoney({ type, data }) && data.alreadyTaken === true)) {
    throw forbidden("You are no longer a member of this business.");
  }
  ctx.require(definition.who, definition.refusal);
  yield* definition.apply(ctx, yield* followMerges(ctx, type, parseInput(definition.input, data)));
  if (booksAppointment({ type })) yield* joinLateBookings(ctx);
}

function* applyInTurn(ctx, changes) {
  for (const change of changes) {
    Object.assign(ctx, { changeId: change.id, at: change.at });
    try {
      yield* applyChange(ctx, change);
    } catch (error) {
      throw Object.assign(error, { changeId: change.id });
    }
  }
}

/** Runs opened changes as one, so that only their outcome is checked for conflicts. An error names its `changeId`. */
export const applyRun = (ctx, changes) =>
  changes.length === 1 ? applyChange(ctx, changes[0]) : judgingClashesLast(ctx, applyInTurn(ctx, changes));
