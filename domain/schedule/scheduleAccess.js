import { forbidden } from "../core/refusal.js";

export const mayManage = (ctx, staffId) => ctx.isOwner || staffId === ctx.actor.staffId;

export function requireOwnSchedule(ctx, staffId) {
  if (!mayManage(ctx, staffId)) throw forbidden("Only the owner can change a colleague's schedule.");
}
