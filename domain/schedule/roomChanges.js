import { z } from "zod";

import { id, text } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { clash, invalid } from "../core/refusal.js";
import { saveFields } from "../core/saveFields.js";
import { toMs } from "../time/units.js";
import { byStart, holdsTime } from "./heldTime.js";
import { findRoom, lacksRoom, roomsFor } from "./rooms.js";
import { requireOwnSchedule } from "./scheduleAccess.js";

/** After rooms or a service's need of them change: gives a free room to each appointment to come that lacks one. */
export function* rehouseAppointments(ctx) {
  const upcoming = yield* ctx.during("appointments", toMs(ctx.now), Number.MAX_SAFE_INTEGER);
  const roomless = [];
  for (const appointment of upcoming.filter(holdsTime).sort(byStart)) {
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
      const room = yield* saveFields(ctx, "resources", fields, { required: ["name"], defaults: { active: true } });
      if (existing && existing.active !== room.active) yield* rehouseAppointments(ctx);
    },
  },

  "appointment.setResource": {
    who: "member",
    input: z.object({ id, resourceId: id }),
    describe: () => "Change an appointment's room",
    *apply(ctx, { id, resourceId }) {
      const appointment = yield* ctx.need("appointments", id);
      requireOwnSchedule(ctx, appointment.staffId);
      const room = yield* ctx.need("resources", resourceId);
      const found = yield* findRoom(ctx, appointment, { onlyId: resourceId });
      if (found.headline) throw clash("conflict", `${found.headline}.`, { field: "resourceId" });
      if (!found.resourceId) throw invalid(`This service does not use ${room.name}.`, "resourceId");
      ctx.put("appointments", { ...appointment, resourceId });
    },
  },
};
