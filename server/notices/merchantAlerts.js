import { deriveId } from "../../domain/core/ids.js";
import { notify } from "../../domain/notifications/notify.js";
import { arrivesFromOutside } from "../../domain/presence/arrivedRequests.js";
import { channelOf } from "../../domain/presence/channels.js";
import { isOpen } from "../../domain/schedule/heldTime.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { upcomingWrites } from "./clientNotices.js";
import { describeAppointment } from "./noticeText.js";

/** Tells the team what a client did. An appointment can be moved, or reinstated and cancelled, more than once. */
export function* announce(ctx, kind, verb, appointment) {
  const client = yield* ctx.get("clients", appointment.clientId);
  const text = `${client?.name ?? "A client"} ${verb} ${yield* describeAppointment(ctx, appointment)}`;
  const { id: refId, staffId } = appointment;
  const id = deriveId(refId, kind, ctx.changeId);
  yield* notify(ctx, { id, kind, refId, clientId: client?.id, text, staffIds: [staffId] });
}

/** A reaction: tells the team when a client books, moves or cancels from outside. */
export async function alertMerchant({ ctx, run }) {
  if (ctx.may("member")) return;
  for (const write of upcomingWrites(ctx)) {
    const { before, after } = write;
    if (arrivesFromOutside(write)) {
      await run(announce(ctx, "new_booking", after.status === "requested" ? "requested" : "booked", after));
      if (!after.byClientLink)
        ctx.put("channels", { ...(await run(channelOf(ctx, after.source))), lastBookingAt: ctx.now });
    } else if (before && after.movesByClient !== before.movesByClient) {
      const was = formatDayAndTime(before.start, await run(ctx.business()));
      await run(announce(ctx, "client_move", `moved from ${was} to`, after));
    } else if (before && isOpen(before) && after.status === "cancelled" && !after.cancelledAs) {
      await run(announce(ctx, "cancel", "cancelled", after));
    }
  }
}
