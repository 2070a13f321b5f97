import { forbidden } from "../core/refusal.js";

export const mayManage = (ctx, staffId) => ctx.may("allSchedules") || staffId === ctx.actor.staffId;

export function requireOwnSchedule(ctx, staffId) {
  if (!mayManage(ctx, staffId)) throw forbidden("Only the owner and the front desk can change a colleague's schedule.");
}
