import { forbidden } from "../core/refusal.js";
import { mainAddressOf } from "./addresses.js";

/**
 * Whoever gets a client's notices holds their link, which shows and cancels all their appointments. So a
 * member who sees only their own schedule may redirect the notices only of a client who is theirs alone.
 */
export function* checkNewContact(ctx, before, after) {
  if (ctx.may("allSchedules")) return;
  const address = mainAddressOf(after);
  if (!address || address === (before && mainAddressOf(before))) return;
  if (address === ctx.actor.email)
    throw forbidden("Ask the owner or front desk to give a client your own email address.");
  const appointments = before ? yield* ctx.find("appointments", "clientId", before.id) : [];
  const threads = before ? yield* ctx.find("messageThreads", "clientId", before.id) : [];
  const { staffId } = ctx.actor;
  if (appointments.some((other) => other.staffId !== staffId) || (threads.length && !appointments.length)) {
    throw forbidden(
      `${before.name} is also a colleague's client. Ask the owner or front desk to change where their notices go.`,
    );
  }
}
