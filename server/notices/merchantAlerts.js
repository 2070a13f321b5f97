import { activeStaff } from "../../domain/business/queries.js";
import { may } from "../../domain/core/capabilities.js";
import { deriveId } from "../../domain/core/ids.js";
import { notify } from "../../domain/notifications/notify.js";
import { wantsKind } from "../../domain/notifications/queries.js";
import { channelOf } from "../../domain/presence/channels.js";
import { toMs } from "../../domain/time/units.js";
import { queueDeliveries } from "../delivery/deliveryQueue.js";
import { scheduleJob } from "../jobs/scheduleJob.js";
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
export async function alertMerchant(transaction) {
  const { ctx, run } = transaction;
  for (const { id, before, after } of upcomingWrites(ctx)) {
    if (!before && after.status === "requested") {
      await run(announce(ctx, "new_booking", "requested", after));
      ctx.put("channels", { ...(await run(channelOf(ctx, after.source))), lastBookingAt: ctx.now });
      await scheduleJob(transaction, "merchantEmail", id, toMs(ctx.now));
    } else if (ctx.actor.role === "system" && after.status === "cancelled" && before?.status !== "cancelled") {
      await run(announce(ctx, "cancel", "cancelled", after));
    }
  }
}

/** Emails the owners and the member booked, when none of their phones is connected to show the request. */
export const merchantEmailJob = {
  async isNeeded({ records, realtime }, { businessId, refId }) {
    const { staffId } = await records.read(businessId, (db) => db.need("appointments", refId));
    const phones = await realtime.io.in(realtime.audienceOf(businessId, "appointments", staffId)).fetchSockets();
    return phones.length === 0;
  },

  async perform(transaction, id) {
    const { db, run, services } = transaction;
    const { businessId, staffId, status } = await run(db.need("appointments", id));
    if (status !== "requested") return;
    const { text } = await run(db.need("notifications", notificationIdOf("new_booking", id)));
    const concerned = (await run(activeStaff(db))).filter(
      (member) =>
        (may(member, "allSchedules") || member.id === staffId) && member.userId && wantsKind(member, "new_booking"),
    );
    await queueDeliveries(
      transaction,
      concerned.map(({ email }) => ({
        businessId,
        channel: "email",
        to: email,
        subject: "New booking request",
        text: `${text}.\n\nAccept or decline it: ${services.origin()}/app/Requests`,
      })),
    );
  },
};
