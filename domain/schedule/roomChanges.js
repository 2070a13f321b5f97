import { z } from "zod";

import { id, text } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { clash, invalid } from "../core/refusal.js";
import { saveFields } from "../core/saveFields.js";
import { findRoom, lacksRoom, roomsFor } from "./rooms.js";
import { needOwnAppointment } from "./savePlacements.js";
import { expectedAppointments, watchingAppointments } from "./stranded.js";

function* rehouseAppointments(ctx) {
  const roomless = [];
  for (const appointment of yield* expectedAppointments(ctx, ctx.now)) {
    const lacks = yield* lacksRoom(ctx, appointment);
    const needsNone = !(yield* roomsFor(ctx, appointment)).length;
    if (appointment.resourceId && (lacks || needsNone)) ctx.put("appointments", { ...appointment, resourceId: null });
    if (lacks) roomless.push(appointment);
  }
  for (const appointment of roomless) {
    const { resourceId, conflicts } = yield* findRoom(ctx, appointment);
    if (!conflicts.length) ctx.put("appointments", { ...appointment, resourceId });
  }
}

/**
 * Runs a `rule` that changes the rooms in use, or a service's need of them. Each appointment to come that then lacks a
 * room gets a free one, or is listed to be moved.
 */
export function changingRooms(ctx, cause, rule) {
  function* rehousing() {
    const result = yield* rule;
    yield* rehouseAppointments(ctx);
    return result;
  }
  return watchingAppointments(ctx, { cause }, rehousing());
}

export const roomChanges = {
  "resource.save": {
    who: "manageBusiness",
    refusal: "Only the owner can change rooms and equipment.",
    input: z.object({ id, name: text("The name").optional(), active: z.boolean().optional() }),
    describe: ({ name }) => (name ? `Save ${name}` : "Edit a room"),
    *apply(ctx, fields) {
      const existing = yield* ctx.get("resources", fields.id);
      if (!existing && (yield* ctx.all("resources")).length >= limits.rooms) {
        throw invalid(`A business can have at most ${limits.rooms} rooms and pieces of equipment.`);
      }
      const save = () => saveFields(ctx, "resources", fields, { required: ["name"], defaults: { active: true } });
      const isSwitched = existing && fields.active === !existing.active;
      yield* isSwitched ? changingRooms(ctx, `${existing.name} is out of use.`, save()) : save();
    },
  },

  "appointment.setResource": {
    who: "member",
    input: z.object({ id, resourceId: id }),
    describe: () => "Change an appointment's room",
    *apply(ctx, { id, resourceId }) {
      const appointment = yield* needOwnAppointment(ctx, id);
      const room = yield* ctx.need("resources", resourceId);
      const found = yield* findRoom(ctx, appointment, { onlyId: resourceId });
      if (found.headline) throw clash("conflict", `${found.headline}.`, { field: "resourceId" });
      if (!found.resourceId) throw invalid(`This service does not use ${room.name}.`, "resourceId");
      ctx.put("appointments", { ...appointment, resourceId });
    },
  },
};
