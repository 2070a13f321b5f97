import { activeStaff } from "../business/queries.js";
import { END_OF_TIME, isOpen } from "../schedule/heldTime.js";
import { toMs } from "../time/units.js";

/** Whether nobody else on the team has ever signed in. */
export function* worksAlone(db, staffId) {
  return (yield* activeStaff(db)).every(({ id, userId }) => id === staffId || !userId);
}

/** Closes a business for good: what is booked is cancelled, and every membership and invitation ends. */
export function* giveUpBusiness(ctx) {
  for (const appointment of (yield* ctx.during("appointments", toMs(ctx.now), END_OF_TIME)).filter(isOpen)) {
    ctx.put("appointments", { ...appointment, status: "cancelled", cancelReason: "The business closed" });
  }
  for (const member of yield* activeStaff(ctx)) ctx.put("staff", { ...member, active: false, deactivatedAt: ctx.now });
}
