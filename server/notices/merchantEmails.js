import { activeStaff } from "../../domain/business/queries.js";
import { deriveId } from "../../domain/core/ids.js";
import { maySee } from "../../domain/core/kinds.js";
import { wantsKind } from "../../domain/notifications/queries.js";
import { HOUR, toMs } from "../../domain/time/units.js";
import { queueDeliveries } from "../delivery/deliveryQueue.js";
import { scheduleJob } from "../jobs/scheduleJob.js";

const itsAppointment = ({ refId }) => `Appointment?id=${refId}`;

/** The notifications that are also emailed, by kind. Those with the same `batchOf` make one email. */
const EMAILS = {
  new_booking: { subject: "New booking request", invitation: "Accept or decline it", pathOf: () => "Requests" },
  request_waiting: {
    subject: "A request is still waiting",
    invitation: "Accept or decline it",
    pathOf: () => "Requests",
  },
  client_move: {
    subject: "A client has moved their appointment",
    invitation: "See the appointment",
    pathOf: itsAppointment,
  },
  waitlist_match: {
    subject: "A time has freed up for a waiting client",
    invitation: "Book or message them",
    pathOf: ({ refId }) => `Waitlist?id=${refId}`,
  },
  cancel: { subject: "A client has cancelled", invitation: "See the appointment", pathOf: itsAppointment },
  message: {
    subject: "New message from a client",
    invitation: "Read and reply",
    pathOf: () => "Messages",
    batchOf: ({ refId, createdAt }) => `${refId} ${Math.floor(toMs(createdAt) / HOUR)}`,
  },
  review: { subject: "New review", invitation: "Read and reply", pathOf: () => "ClientReviews" },
};

const ACCEPTED_BOOKING = { subject: "New booking", invitation: "See the appointment", pathOf: itsAppointment };

/** A reaction: whether any phone is connected can be asked only outside the transaction, so a job does it. */
export async function scheduleMerchantEmails(transaction) {
  const { ctx } = transaction;
  for (const { kind, id, before, after } of ctx.writes) {
    if (kind === "notifications" && !before && after && after.kind in EMAILS) {
      await scheduleJob(transaction, "merchantEmail", id, toMs(ctx.now));
    }
  }
}

// A job stored by 0.1.0 names the requested appointment instead.
function* notificationFor(db, id) {
  return (yield* db.get("notifications", id)) ?? (yield* db.get("notifications", deriveId(id, "new_booking")));
}

/** A notification with the members to tell, who are none once anyone has read it. */
function* unreadNotification(db, id) {
  const notification = yield* notificationFor(db, id);
  const team = notification && !notification.read ? yield* activeStaff(db) : [];
  const members = team.filter(
    (member) =>
      member.userId &&
      maySee({ ...member, staffId: member.id }, "notifications", notification) &&
      wantsKind(member, notification.kind),
  );
  return { notification, members };
}

/** Emails the members concerned, when none of their phones is connected to show the notification. */
export const merchantEmailJob = {
  async isNeeded({ records, realtime }, { businessId, refId }) {
    const { members } = await records.read(businessId, unreadNotification, refId);
    const phones = await realtime.io.in(realtime.audienceOf(businessId, "notifications", null)).fetchSockets();
    return !phones.some(({ data }) => members.some(({ id }) => id === data.actor.staffId));
  },

  async perform(transaction, id) {
    const { db, run, services } = transaction;
    const { notification, members } = await run(unreadNotification(db, id));
    if (!members.length) return;
    const { businessId, kind, text } = notification;
    const isAccepted = kind === "new_booking" && (await run(db.get("appointments", notification.refId)))?.autoAccepted;
    const { subject, invitation, pathOf, batchOf } = isAccepted ? ACCEPTED_BOOKING : EMAILS[kind];
    await queueDeliveries(
      transaction,
      members.map((member) => ({
        id: deriveId(businessId, member.id, batchOf?.(notification) ?? notification.id),
        businessId,
        channel: "email",
        to: member.email,
        subject,
        text: `${text}\n\n${invitation}: ${services.origin()}/app/${pathOf(notification)}`,
        about: { kind: "notifications", id: notification.id },
      })),
    );
  },
};
