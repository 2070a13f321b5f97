import { z } from "zod";

import { bookingWindow, describeNotice, policyOf } from "../business/policy.js";
import { isShownOnline } from "../business/queries.js";
import { clearable, email, id, instant, optionalText, text } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { clash, notFound } from "../core/refusal.js";
import { countOf } from "../core/words.js";
import { newAppointmentDefaults } from "../schedule/appointmentChanges.js";
import { placeService } from "../schedule/placements.js";
import { priceFor } from "../schedule/prices.js";
import { findRoom } from "../schedule/rooms.js";
import { toMs } from "../time/units.js";
import { dateOf } from "../time/zone.js";
import { checkOpenRequests, clientFor, typedContactOf } from "./bookingClient.js";
import { channelOf } from "./channels.js";
import { bestSlots } from "./offers.js";

export const OUTSIDE_SOURCES = ["marketplace", "search", "social", "web"];

/** Without `staffId`, a member who is free takes it. */
export const bookingRequest = z.object({
  id,
  serviceId: id,
  staffId: clearable(id).optional(),
  start: instant("The start"),
  name: text("Your name"),
  email: clearable(email).optional(),
  phone: clearable(optionalText("The phone number", 40)).optional(),
  note: clearable(optionalText("The note", limits.requestNoteLength)).optional(),
  source: z.enum(OUTSIDE_SOURCES, `The source must be one of ${OUTSIDE_SOURCES.join(", ")}.`),
});

export const notFree = (message = "That time is not free.") =>
  clash("conflict", `${message} Please choose another.`, { field: "start" });

function checkPolicy(business, start, now) {
  const { minNoticeMin, maxAdvanceDays } = policyOf(business);
  const { earliest, lastDate } = bookingWindow(business, now);
  if (start <= now) throw notFree("That time has passed.");
  if (toMs(start) < earliest) throw notFree(`That time is less than ${describeNotice(minNoticeMin)} away.`);
  if (dateOf(start, business.timeZone) > lastDate)
    throw notFree(`That time is more than ${countOf(maxAdvanceDays, "day")} ahead.`);
}

/** An appointment that was booked from outside, for whoever holds its id. */
export function* outsideBooking(db, appointmentId) {
  const appointment = yield* db.get("appointments", appointmentId);
  if (!OUTSIDE_SOURCES.includes(appointment?.source)) throw notFound("That booking could not be found.");
  return appointment;
}

/**
 * Takes a parsed `bookingRequest`, and gives the appointment; a repeated id gives it again.
 * `clientId` is for a client who came by their own signed link, and replaces the name and contact.
 */
export function* requestBooking(ctx, request, { clientId } = {}) {
  const { id, serviceId, start, source } = request;
  const earlier = yield* ctx.get("appointments", id);
  if (earlier?.source === "manual") throw clash("id_in_use", "That booking id is already in use.");
  if (earlier) return earlier;
  if (!clientId && !(yield* channelOf(ctx, source)).enabled)
    throw clash("channel_off", "This booking link has been turned off.");

  const service = yield* ctx.need("services", serviceId);
  if (!isShownOnline(service)) throw clash("conflict", "That service cannot be booked online.", { field: "serviceId" });

  const business = yield* ctx.business();
  checkPolicy(business, start, ctx.now);
  const date = dateOf(start, business.timeZone);
  const slots = yield* bestSlots(ctx, { serviceId, staffId: request.staffId, from: date, to: date, now: ctx.now });
  const slot = slots.find((free) => free.start === start);
  if (!slot) throw clash("conflict", "That time is not free. Please choose another.", { field: "start" });

  const client = clientId ? yield* ctx.need("clients", clientId) : yield* clientFor(ctx, request, business);
  if (clientId) yield* checkOpenRequests(ctx, [client]);
  const placement = placeService(service, { id, ...slot, clientId: client.id });
  const { autoAccept } = policyOf(business);
  return ctx.put("appointments", {
    ...newAppointmentDefaults,
    ...placement,
    resourceId: (yield* findRoom(ctx, placement)).resourceId,
    priceCents: yield* priceFor(ctx, client.id, service, slot.staffId),
    note: request.note ?? null,
    typedContact: typedContactOf(request, client, business),
    source,
    byClientLink: Boolean(clientId),
    status: autoAccept ? "confirmed" : "requested",
    autoAccepted: autoAccept,
    createdAt: ctx.at,
    timeSetAt: ctx.at,
  });
}
