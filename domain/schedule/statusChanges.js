import { z } from "zod";

import { clearable, id, optionalText } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { clash } from "../core/refusal.js";
import { holdsTime, isOpen, wasOverridden } from "./heldTime.js";
import { actFields, checkMayOverride, checkMember, clearPlacements, needOwnAppointment } from "./savePlacements.js";
import { inScope, requireWholeScope, scopeFields } from "./scopes.js";
import { canBecome, canReinstate, checkStatusMove, completeAppointment, hasBegun, STATUS_WORDS } from "./status.js";
import { putVisit } from "./visits.js";

const STATUS_ACTIONS = {
  confirmed: "Accept a request",
  cancelled: "Cancel an appointment",
  completed: "Mark an appointment complete",
  no_show: "Mark a no-show",
};

/** Whether the owner already chose a conflict of an appointment that holds its time. Nothing else is booked over a request. */
export function wasDecided(appointment, { kind, record }) {
  if (kind === "timeOff" || kind === "calendarBlocks") return wasOverridden(appointment, record);
  // One that has lost its room would be taking someone else's.
  if (kind === "resources" && !appointment.resourceId) return Boolean(appointment.overrideIds?.includes(record.id));
  return appointment.status === "requested" || Boolean(appointment.override || record.override);
}

/** The appointments that the data of `appointment.setStatus` changes. */
export function* takingStatus(db, data) {
  const chosen = yield* db.need("appointments", data.id);
  // Missing one visit says nothing about the later dates of its series.
  const isConcerned = ({ occurrence }) => data.status !== "no_show" || occurrence === chosen.occurrence;
  return (yield* inScope(db, chosen, data)).filter((other) => canBecome(other, data.status) && isConcerned(other));
}

const TAKE_STATUS = {
  *confirmed(ctx, request, act) {
    yield* checkMember(ctx, request, request);
    const [cleared] = yield* clearPlacements(ctx, [request], act, (_, conflict) => wasDecided(request, conflict));
    ctx.put("appointments", { ...cleared, status: "confirmed" });
  },
  completed: (ctx, appointment) => completeAppointment(ctx, appointment),
  no_show: (ctx, appointment) => putVisit(ctx, { ...appointment, status: "no_show", arrivedAt: null }),
};

function cancel(ctx, appointment, { cancelReason = null, notify }) {
  const cancelledAs = appointment.status === "requested" ? "declined" : null;
  const cancelledQuietly = notify === false;
  ctx.put("appointments", { ...appointment, status: "cancelled", cancelReason, cancelledAs, cancelledQuietly });
}

function* checkReinstatable(db, appointment, now) {
  if (!canReinstate(appointment)) {
    const state = appointment.saleId ? "has been paid for" : `is ${STATUS_WORDS[appointment.status]}`;
    throw clash("wrong_status", `This appointment ${state}, so it cannot be reopened.`);
  }
  if (appointment.clientId && !(yield* db.get("clients", appointment.clientId))) {
    throw clash("client_deleted", "This appointment's client has been deleted. Book a new one instead.");
  }
  if (!hasBegun(appointment, now)) yield* checkMember(db, appointment, appointment);
}

/** The appointments that the data of `appointment.reinstate` brings back, as they would be. */
export function* planReinstatement(db, { id, withIds = [], asRequest }, now) {
  const placements = [];
  for (const appointmentId of new Set([id, ...withIds])) {
    const appointment = yield* db.need("appointments", appointmentId);
    // Two phones may reopen the same appointment, and both get what they wanted.
    if (appointment.status === "confirmed" || (asRequest && isOpen(appointment))) continue;
    yield* checkReinstatable(db, appointment, now);
    const status = asRequest && appointment.cancelledAs ? "requested" : "confirmed";
    const cleared = {
      cancelReason: null,
      cancelledAs: null,
      cancelledQuietly: false,
      completedAt: null,
      refundedSaleId: null,
    };
    placements.push({ ...appointment, ...cleared, status });
  }
  return placements;
}

export const statusChanges = {
  "appointment.setStatus": {
    who: "member",
    input: z.object({
      id,
      ...scopeFields,
      ...actFields,
      cancelReason: clearable(optionalText("The reason", 500)).optional(),
      status: z.enum(Object.keys(STATUS_WORDS), "That is not an appointment status."),
    }),
    describe: ({ status }) => STATUS_ACTIONS[status] ?? "Change an appointment's status",
    *apply(ctx, data) {
      checkMayOverride(ctx, data);
      const chosen = yield* needOwnAppointment(ctx, data.id);
      // Two phones may accept or cancel the same appointment, and both get what they wanted.
      if (chosen.status !== data.status) checkStatusMove(chosen, data.status, ctx.now);
      const appointments = yield* takingStatus(ctx, data);
      requireWholeScope(ctx, appointments);
      for (const appointment of appointments) {
        if (data.status === "cancelled") cancel(ctx, appointment, data);
        else yield* TAKE_STATUS[data.status](ctx, appointment, data);
      }
    },
  },

  "appointment.reinstate": {
    who: "member",
    input: z.object({
      id,
      ...actFields,
      // The others that were cancelled with it, and whether a declined request waits for an answer again.
      withIds: z
        .array(id)
        .max(limits.timesInSeries * limits.servicesPerVisit)
        .optional(),
      asRequest: z.boolean().optional(),
    }),
    describe: () => "Reopen an appointment",
    *apply(ctx, data) {
      checkMayOverride(ctx, data);
      const held = new Map();
      for (const appointmentId of [data.id, ...(data.withIds ?? [])]) {
        const appointment = yield* needOwnAppointment(ctx, appointmentId);
        if (holdsTime(appointment)) held.set(appointmentId, appointment);
      }
      const isSettled = ({ id }, conflict) => held.has(id) && wasDecided(held.get(id), conflict);
      const placements = yield* planReinstatement(ctx, data, ctx.now);
      for (const cleared of yield* clearPlacements(ctx, placements, data, isSettled)) yield* putVisit(ctx, cleared);
    },
  },
};
