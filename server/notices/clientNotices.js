import { holdsTime } from "../../domain/schedule/heldTime.js";
import { tellAboutAppointments } from "./tellClient.js";

function eventOf({ before, after }) {
  if (before?.status !== after.status) return holdsTime(after) || after.status === "cancelled" ? after.status : null;
  return holdsTime(after) && (before.start !== after.start || before.staffId !== after.staffId) ? "moved" : null;
}

/** A change's writes to appointments that are, or until now were, still to come. */
export const upcomingWrites = (ctx) =>
  ctx.writes.filter(
    ({ kind, before, after }) => kind === "appointments" && after && (after.end > ctx.now || before?.end > ctx.now),
  );

/** A reaction: one notice for each create, accept, reschedule or cancel, and one for a whole visit or series. */
export async function sendClientNotices(transaction) {
  const { ctx, run } = transaction;
  const notices = new Map();
  for (const write of upcomingWrites(ctx)) {
    const [event, { clientId }] = [eventOf(write), write.before ?? write.after];
    if (!event || !clientId) continue;
    const key = `${clientId} ${event}`;
    if (!notices.has(key)) notices.set(key, { clientId, event, appointments: [] });
    notices.get(key).appointments.push(write.after);
  }

  for (const { clientId, ...notice } of notices.values()) {
    const client = await run(ctx.get("clients", clientId));
    // A client who is being deleted still hears of the cancellation, without a link that would not open.
    const deleted = !client && ctx.writes.find(({ kind, id }) => kind === "clients" && id === clientId)?.before;
    if (client) await tellAboutAppointments(transaction, ctx, { ...notice, client });
    else if (deleted) await tellAboutAppointments(transaction, ctx, { ...notice, client: deleted, invitation: null });
  }
}
