import { deriveId } from "../../domain/core/ids.js";
import { hasUnsubscribed } from "../../domain/marketing/consent.js";
import { isAutomated } from "../../domain/marketing/marketingChanges.js";
import { appointmentsAhead } from "../../domain/presence/ownAppointments.js";
import { reviewBy } from "../../domain/presence/reviews.js";
import { byStart, isOpen } from "../../domain/schedule/heldTime.js";
import { DAY, HOUR, toMs } from "../../domain/time/units.js";
import { dateOf } from "../../domain/time/zone.js";
import { withdrawDelivery } from "../delivery/deliveryQueue.js";
import { scheduleJob } from "../jobs/scheduleJob.js";
import { upcomingWrites } from "./clientNotices.js";
import { tellAboutAppointments, tellClient } from "./tellClient.js";

const REVIEW_REQUEST_AFTER = 2 * HOUR;
const REVIEW_REQUEST_WITHIN = 3 * DAY;

const reminderIdOf = ({ businessId, id, start }) => deriveId(businessId, "reminder", id, start);
// Someone who has paid early is reminded too.
const isAwaited = (appointment) =>
  isOpen(appointment) || Boolean(appointment.status === "completed" && appointment.saleId);
const heldStart = (appointment) => (appointment?.clientId && isAwaited(appointment) ? appointment.start : null);
const rebookingTime = (client) =>
  client?.lastVisitAt && client.rebookAfterDays ? toMs(client.lastVisitAt) + client.rebookAfterDays * DAY : null;

/** A reaction: keeps each automation's job in step with the record that it is about. */
export async function scheduleAutomations(transaction) {
  const { ctx } = transaction;
  const now = toMs(ctx.now);

  for (const { id, before, after } of upcomingWrites(ctx)) {
    const [previous, start] = [heldStart(before), heldStart(after)];
    if (previous === start) continue;
    if (previous && transaction.change?.type === "business.save") {
      // The client's time on the clock is the same, so a reminder is owed only if theirs has not gone.
      if (toMs(previous) - DAY > now) await scheduleJob(transaction, "reminder", id, toMs(start) - DAY);
      continue;
    }
    if (previous) await withdrawDelivery(transaction, reminderIdOf(before));
    // A client who never heard of a cancellation hears nothing of its undoing, so their reminder is owed even if late.
    const bookedAt = before?.cancelledQuietly ? toMs(after.timeSetAt) : now;
    const dueAt = start && toMs(start) - DAY;
    await scheduleJob(transaction, "reminder", id, start && dueAt >= bookedAt ? dueAt : null);
  }

  for (const { kind, id, before, after } of ctx.writes) {
    if (kind !== "clients") continue;
    if (after && after.mergedAt !== before?.mergedAt) {
      // Whatever was due by now has already gone to one of the two.
      await scheduleJob(transaction, "rebooking", id, rebookingTime(after) > now ? rebookingTime(after) : null);
      continue;
    }
    if (transaction.change?.inBulk && after && !(after.lastVisitAt < before?.lastVisitAt)) {
      // An imported visit was followed up where it was made.
      if (rebookingTime(before) && before.lastVisitAt !== after.lastVisitAt)
        await scheduleJob(transaction, "rebooking", id, null);
      continue;
    }
    if (rebookingTime(before) !== rebookingTime(after)) {
      // Undoing a visit does not bring back a reminder whose day has passed.
      const isStale = after?.lastVisitAt < before?.lastVisitAt && rebookingTime(after) < now;
      await scheduleJob(transaction, "rebooking", id, isStale ? null : rebookingTime(after));
    }
    if (after && (after.lastVisitAt ?? null) !== (before?.lastVisitAt ?? null)) {
      await scheduleJob(transaction, "reviewRequest", id, reviewTime(ctx, before, after));
    }
  }
}

/** When to ask for a review: after a visit that was paid for early has ended, and never for one that was undone. */
function reviewTime(ctx, before, client) {
  const now = toMs(ctx.now);
  const isNewVisit = client.lastVisitAt && !(client.lastVisitAt < before?.lastVisitAt);
  // Whether a visit that a restore lost was asked about is not known.
  const isReturned = ctx.writes.some(({ after }) => after?.returnedAsOf === ctx.at);
  if (!isNewVisit || isReturned || now - toMs(client.lastVisitAt) >= REVIEW_REQUEST_WITHIN) return null;
  const visit = upcomingWrites(ctx).filter(({ after }) => after.clientId === client.id && after.status === "completed");
  const ahead = visit.filter(({ after }) => after.start > ctx.now);
  return Math.max(now, ...ahead.map(({ after }) => toMs(after.end))) + REVIEW_REQUEST_AFTER;
}

/** The appointments to remind of. The first of a visit speaks for the rest of that day's. */
function* toRemindOf(db, appointment, { timeZone }) {
  if (!appointment.visitId) return [appointment];
  const date = dateOf(appointment.start, timeZone);
  const visit = (yield* db.find("appointments", "visitId", appointment.visitId))
    .filter((part) => isAwaited(part) && dateOf(part.start, timeZone) === date)
    .sort((a, b) => byStart(a, b) || a.id.localeCompare(b.id));
  return visit[0]?.id === appointment.id ? visit : [];
}

export const reminderJob = {
  async perform(transaction, id) {
    const { db, run, services } = transaction;
    const [business, appointment] = [await run(db.business()), await run(db.get("appointments", id))];
    // After a long outage, the appointment may already have begun.
    const ahead = heldStart(appointment) && toMs(appointment.start) > services.now();
    if (!ahead || !isAutomated(business, "sendReminders")) return;
    const client = await run(db.get("clients", appointment.clientId));
    const appointments = await run(toRemindOf(db, appointment, business));
    if (!client || !appointments.length) return;
    await tellAboutAppointments(transaction, db, {
      id: reminderIdOf(appointment),
      event: "reminder",
      client,
      writes: appointments.map((after) => ({ after })),
    });
  },
};

/** A job that writes to a client once for each visit, unless `isPointless(db, client, now)` by then. */
const afterVisitJob = (automation, isPointless, noticeFor) => ({
  async perform(transaction, clientId) {
    const { db, run, services } = transaction;
    const [business, client] = [await run(db.business()), await run(db.get("clients", clientId))];
    if (!isAutomated(business, automation) || !client?.lastVisitAt || client.archived || hasUnsubscribed(client))
      return;
    if (await run(isPointless(db, client, services.now()))) return;
    const id = deriveId(business.id, automation, clientId, dateOf(client.lastVisitAt, business.timeZone));
    await tellClient(transaction, client, { id, about: { kind: "clients", id: clientId }, ...noticeFor(business) });
  },
});

function* hasBookingAhead(db, client, now) {
  return (yield* appointmentsAhead(db, client.id, now)).length > 0;
}

export const rebookingJob = afterVisitJob("sendRebookings", hasBookingAhead, ({ name }) => ({
  subject: `It is time for your next visit to ${name}`,
  invitation: "Book, or stop these reminders",
}));

export const reviewRequestJob = afterVisitJob(
  "askForReviews",
  (db, client) => reviewBy(db, client.id),
  ({ name }) => ({ subject: `Tell ${name} how your visit went`, invitation: "Leave a review", page: "/review" }),
);
