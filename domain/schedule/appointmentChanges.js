import { z } from "zod";

import { clearable, id, instant, optionalText, wholeNumber } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { clash, invalid } from "../core/refusal.js";
import { checkPlacements, describeClash, hasConflict } from "./conflicts.js";
import { holdsTime } from "./heldTime.js";
import { inScope, planMove, planVisit } from "./placements.js";
import { mayManage, requireOwnSchedule } from "./scheduleAccess.js";
import { canBecome, checkStatusMove, completeAppointment, STATUS_WORDS } from "./status.js";
import { performs } from "./workingHours.js";

const times = {
  start: instant("The start"),
  end: instant("The end")
    .nullish()
    .transform((end) => end ?? undefined),
};
const item = z.object({ id, serviceId: id, staffId: id, ...times });
const override = z.boolean().optional();
const scope = z.enum(["one", "visit", "following"], 'The scope must be "one", "visit" or "following".').optional();

const repeat = z.object({
  everyWeeks: wholeNumber("The weeks between repeats", 1, limits.weeksBetweenRepeats),
  count: wholeNumber("The number of times", 2, limits.timesInSeries),
  // Occurrences to leave out, counted from 0.
  skip: z.array(z.int()).max(limits.timesInSeries).optional(),
});

export const newAppointmentDefaults = {
  source: "manual",
  status: "confirmed",
  cancelReason: null,
  saleId: null,
  override: false,
  visitId: null,
  seriesId: null,
  repeatWeeks: null,
  occurrence: 0,
};

function* checkMember(ctx, { staffId, serviceId }) {
  const member = yield* ctx.need("staff", staffId);
  requireOwnSchedule(ctx, staffId);
  if (!member.active) throw invalid(`${member.name} is no longer on the team.`, "staffId");
  if (!performs(member, serviceId)) {
    throw invalid(`${member.name} does not perform ${(yield* ctx.need("services", serviceId)).name}.`, "staffId");
  }
}

function checkMayOverride(ctx, data) {
  if (data.override) ctx.require("doubleBook", "Only the owner can double-book.");
}

/** Saves all the placements, or none if one conflicts and the owner has not overridden that. */
function* savePlacements(ctx, placements, overridden) {
  const checked = yield* checkPlacements(ctx, placements, ctx.now);
  const clashing = checked.find(hasConflict);
  if (clashing && !overridden) throw clash("conflict", describeClash(clashing, (yield* ctx.business()).timeZone));
  for (const check of checked) {
    const override = hasConflict(check);
    const overriddenBy = override ? ctx.actor.staffId : null;
    ctx.put("appointments", { ...check.placement, override, overriddenBy, timeSetAt: ctx.at });
  }
}

function* bookVisit(ctx, visit) {
  checkMayOverride(ctx, visit);
  if (visit.clientId) yield* ctx.need("clients", visit.clientId);
  for (const item of visit.items) {
    const service = yield* ctx.need("services", item.serviceId);
    if (!service.active) throw invalid(`${service.name} is no longer offered.`, "serviceId");
    yield* checkMember(ctx, item);
  }
  const placements = yield* planVisit(ctx, visit);
  if (!placements.length) throw invalid("Keep at least one date of the series.", "repeat");
  const ids = new Set();
  for (const { id } of placements) {
    if (ids.has(id) || (yield* ctx.get("appointments", id))) {
      throw clash("id_in_use", "That appointment has already been booked.");
    }
    ids.add(id);
  }
  const appointments = placements.map((placement) => ({ ...newAppointmentDefaults, ...placement, createdAt: ctx.at }));
  yield* savePlacements(ctx, appointments, visit.override);
}

function* needOwnAppointment(ctx, id) {
  const appointment = yield* ctx.need("appointments", id);
  requireOwnSchedule(ctx, appointment.staffId);
  return appointment;
}

const STATUS_ACTIONS = {
  confirmed: "Accept a request",
  cancelled: "Cancel an appointment",
  completed: "Mark an appointment complete",
  no_show: "Mark a no-show",
};

export const appointmentChanges = {
  "appointment.book": {
    who: "member",
    input: item.extend({ clientId: id.nullish(), override }),
    describe: () => "Book an appointment",
    apply: (ctx, { clientId, override, ...only }) => bookVisit(ctx, { id: only.id, clientId, override, items: [only] }),
  },

  "visit.book": {
    who: "member",
    input: z.object({
      id,
      clientId: id.nullish(),
      repeat: repeat.nullish(),
      override,
      items: z
        .array(item)
        .min(1, "Choose a service.")
        .max(limits.servicesPerVisit, `A visit can have at most ${limits.servicesPerVisit} services.`),
    }),
    describe: (data) =>
      data.repeat ? "Book a series" : data.items?.length > 1 ? "Book a visit" : "Book an appointment",
    apply: bookVisit,
  },

  "appointment.move": {
    who: "member",
    input: z.object({ id, ...times, staffId: id.nullish(), scope, override }),
    describe: () => "Reschedule an appointment",
    *apply(ctx, data) {
      checkMayOverride(ctx, data);
      const appointment = yield* needOwnAppointment(ctx, data.id);
      if (!holdsTime(appointment)) {
        throw clash("wrong_status", `This appointment is ${STATUS_WORDS[appointment.status]}, so it cannot be moved.`);
      }
      // Of two moves, the one made later wins, whichever arrives last.
      if (ctx.at < appointment.movedAt) return;

      const moved = [];
      for (const placement of yield* planMove(ctx, data)) {
        const { staffId } = yield* ctx.get("appointments", placement.id);
        if (!mayManage(ctx, staffId)) continue;
        if (placement.staffId !== staffId) yield* checkMember(ctx, placement);
        moved.push({ ...placement, movedAt: ctx.at });
      }
      yield* savePlacements(ctx, moved, data.override);
    },
  },

  "appointment.setStatus": {
    who: "member",
    input: z.object({
      id,
      scope,
      cancelReason: clearable(optionalText("The reason", 500)).optional(),
      status: z.enum(Object.keys(STATUS_WORDS), "That is not an appointment status."),
    }),
    describe: ({ status }) => STATUS_ACTIONS[status] ?? "Change an appointment's status",
    *apply(ctx, { id, status, scope, cancelReason = null }) {
      const chosen = yield* needOwnAppointment(ctx, id);
      // Two phones may accept or cancel the same appointment, and both get what they wanted.
      if (chosen.status !== status) checkStatusMove(chosen, status);
      for (const appointment of yield* inScope(ctx, chosen, scope)) {
        if (!canBecome(appointment, status) || !mayManage(ctx, appointment.staffId)) continue;
        if (status === "completed") yield* completeAppointment(ctx, appointment);
        else ctx.put("appointments", { ...appointment, status, ...(status === "cancelled" && { cancelReason }) });
      }
    },
  },
};
