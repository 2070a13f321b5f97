import { z } from "zod";

import { clearable, id, instant, optionalText, wholeNumber } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { clash, invalid } from "../core/refusal.js";
import { editChanges } from "./editChanges.js";
import { isExpected } from "./heldTime.js";
import { planMove, stampsFor } from "./moves.js";
import { planVisit } from "./placements.js";
import {
  actFields,
  checkMayOverride,
  checkMember,
  needOfferedService,
  needOwnAppointment,
  savePlacements,
} from "./savePlacements.js";
import { requireOwnSchedule } from "./scheduleAccess.js";
import { inScope, requireWholeScope, scopeFields } from "./scopes.js";
import { STATUS_WORDS } from "./status.js";
import { statusChanges } from "./statusChanges.js";

const start = instant("The start");
const end = instant("The end")
  .nullish()
  .transform((given) => given ?? undefined);
const item = z.object({ id, serviceId: id, staffId: id, start, end });
const bookingFields = { clientId: id.nullish(), note: clearable(optionalText("The note")).optional(), ...actFields };

// One date's own choice. `start` and `staffId` are those of its visit's `part`, counted from 0.
const exceptions = z
  .array(
    z.object({
      occurrence: z.int().min(0),
      part: z.int().min(0).optional(),
      skip: z.boolean().optional(),
      start: start.optional(),
      staffId: id.optional(),
    }),
  )
  .max(limits.timesInSeries)
  .optional();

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

function* checkAssignment(ctx, placement, before) {
  yield* ctx.need("staff", placement.staffId);
  requireOwnSchedule(ctx, placement.staffId);
  yield* checkMember(ctx, placement, before);
}

function* bookVisit(ctx, visit) {
  checkMayOverride(ctx, visit);
  if (visit.clientId) yield* ctx.need("clients", visit.clientId);
  for (const { serviceId } of visit.items) yield* needOfferedService(ctx, serviceId);
  const appointments = new Map();
  for (const placement of yield* planVisit(ctx, visit)) {
    yield* checkAssignment(ctx, placement);
    if (appointments.has(placement.id) || (yield* ctx.get("appointments", placement.id))) {
      throw clash("id_in_use", "That appointment has already been booked.");
    }
    const note = !appointments.size && visit.note;
    appointments.set(placement.id, {
      ...newAppointmentDefaults,
      ...placement,
      ...(note && { note }),
      createdAt: ctx.at,
    });
  }
  yield* savePlacements(ctx, [...appointments.values()], visit);
}

function* moveAppointment(ctx, data) {
  checkMayOverride(ctx, data);
  const appointment = yield* needOwnAppointment(ctx, data.id);
  if (!isExpected(appointment, ctx.at)) {
    throw clash("wrong_status", `This appointment is ${STATUS_WORDS[appointment.status]}, so it cannot be moved.`);
  }
  if (!(data.start || data.end || data.durationMin || data.staffId)) {
    throw invalid("A move needs a new start, length or member.", "start");
  }
  requireWholeScope(ctx, yield* inScope(ctx, appointment, data));

  const moved = [];
  for (const placement of yield* planMove(ctx, data, ctx.at)) {
    const before = yield* ctx.get("appointments", placement.id);
    const stamps = stampsFor(before, placement, ctx.at);
    if (!Object.keys(stamps).length) continue;
    yield* checkAssignment(ctx, placement, before);
    const isRehoused = before.strandedBy && (stamps.movedAt || stamps.reassignedAt);
    moved.push({ ...placement, ...stamps, ...(isRehoused && { strandedBy: null }) });
  }
  yield* savePlacements(ctx, moved, data);
}

export const appointmentChanges = {
  "appointment.book": {
    who: "member",
    input: item.extend(bookingFields),
    describe: () => "Book an appointment",
    apply: (ctx, data) => bookVisit(ctx, { ...data, items: [data] }),
  },

  "visit.book": {
    who: "member",
    input: z.object({
      id,
      ...bookingFields,
      repeat: repeat.nullish(),
      exceptions,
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
    input: z.object({
      id,
      start: start.optional(),
      end,
      durationMin: wholeNumber("The length in minutes", 1, limits.appointmentHours * 60).optional(),
      staffId: id.nullish(),
      exceptions,
      ...scopeFields,
      ...actFields,
    }),
    describe: () => "Reschedule an appointment",
    apply: moveAppointment,
  },

  ...statusChanges,
  ...editChanges,
};
