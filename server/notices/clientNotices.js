import { appointmentChanges } from "../../domain/schedule/appointmentChanges.js";
import { isUpcoming, noticesFor } from "../../domain/schedule/notices.js";
import { tellAboutAppointments } from "./tellClient.js";

/** A change's writes to appointments that are, or until now were, still to come. */
export const upcomingWrites = (ctx) =>
  ctx.writes.filter((write) => write.kind === "appointments" && write.after && isUpcoming(write, ctx.now));

/** A merge or a new time zone rewrites appointments, but changes nothing that their clients would notice. */
const isHousekeeping = (change, { before, after }) =>
  change && !Object.hasOwn(appointmentChanges, change.type) && before?.status === after.status;

/** A reaction: sends the notices that a change calls for, unless it says `notify: false`. */
export async function sendClientNotices(transaction) {
  const { ctx, run, change } = transaction;
  if (change?.data?.notify === false) return;
  const writes = upcomingWrites(ctx).filter((write) => !isHousekeeping(change, write));
  for (const { clientId, ...notice } of noticesFor(writes, ctx.now)) {
    const client = await run(ctx.get("clients", clientId));
    // A client who is being deleted still hears of the cancellation, without a link that would not open.
    const deleted = !client && ctx.writes.find(({ kind, id }) => kind === "clients" && id === clientId)?.before;
    if (client) await tellAboutAppointments(transaction, ctx, { ...notice, client });
    else if (deleted) await tellAboutAppointments(transaction, ctx, { ...notice, client: deleted, invitation: null });
  }
}
