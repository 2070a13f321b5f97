import { clash } from "../core/refusal.js";

export const STATUS_WORDS = {
  requested: "requested",
  confirmed: "confirmed",
  completed: "completed",
  cancelled: "cancelled",
  no_show: "a no-show",
};

const NEXT = { requested: ["confirmed", "cancelled"], confirmed: ["completed", "no_show", "cancelled"] };

export const canBecome = (appointment, status) => NEXT[appointment.status]?.includes(status) ?? false;

export function checkStatusMove(appointment, status) {
  if (canBecome(appointment, status)) return;
  const message = `This appointment is ${STATUS_WORDS[appointment.status]}, so it cannot become ${STATUS_WORDS[status]}.`;
  throw clash("wrong_status", message, { field: "status" });
}

/** Marks an appointment completed, with any further `fields` such as `saleId`, and notes the client's visit. */
export function* completeAppointment(ctx, appointment, fields = {}) {
  const client = yield* ctx.get("clients", appointment.clientId);
  if (client && !(client.lastVisitAt >= appointment.start)) {
    ctx.put("clients", { ...client, lastVisitAt: appointment.start });
  }
  return ctx.put("appointments", { ...appointment, ...fields, status: "completed" });
}
