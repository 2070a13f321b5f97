import { deriveId } from "../../domain/core/ids.js";
import { notify } from "../../domain/notifications/notify.js";
import { channelOf } from "../../domain/presence/channels.js";
import { upcomingWrites } from "./clientNotices.js";
import { describeAppointment } from "./noticeText.js";

const notificationIdOf = (kind, appointmentId) => deriveId(appointmentId, kind);

function* announce(ctx, kind, verb, appointment) {
  const client = yield* ctx.need("clients", appointment.clientId);
  const text = `${client.name} ${verb} ${yield* describeAppointment(ctx, appointment)}`;
  const { id, staffId } = appointment;
  yield* notify(ctx, { id: notificationIdOf(kind, id), kind, refId: id, text, staffIds: [staffId] });
}

/** A reaction: tells the team when a client books or cancels from outside. */
export async function alertMerchant({ ctx, run }) {
  for (const { before, after } of upcomingWrites(ctx)) {
    if (!before && after.status === "requested") {
      await run(announce(ctx, "new_booking", "requested", after));
      ctx.put("channels", { ...(await run(channelOf(ctx, after.source))), lastBookingAt: ctx.now });
    } else if (ctx.actor.role === "system" && after.status === "cancelled" && before?.status !== "cancelled") {
      await run(announce(ctx, "cancel", "cancelled", after));
    }
  }
}
