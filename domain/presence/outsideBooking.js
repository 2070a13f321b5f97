import { z } from "zod";

import { isShownOnline } from "../business/queries.js";
import { clearable, email, id, instant, optionalText, text } from "../core/fields.js";
import { clash } from "../core/refusal.js";
import { checkOpenRequests, clientFor, typedContactOf } from "./bookingClient.js";
import { channelOf } from "./channels.js";
import { dateOf } from "../time/zone.js";
import { newAppointmentDefaults } from "../schedule/appointmentChanges.js";
import { freeSlots } from "../schedule/availability.js";
import { placeService } from "../schedule/placements.js";
import { priceFor } from "../schedule/prices.js";

export const OUTSIDE_SOURCES = ["marketplace", "search", "social", "web"];

/** Without `staffId`, the first member who is free takes it. */
export const bookingRequest = z.object({
  id,
  serviceId: id,
  staffId: clearable(id).optional(),
  start: instant("The start"),
  name: text("Your name"),
  email: clearable(email).optional(),
  phone: clearable(optionalText("The phone number", 40)).optional(),
  source: z.enum(OUTSIDE_SOURCES, `The source must be one of ${OUTSIDE_SOURCES.join(", ")}.`),
});

/**
 * Takes a parsed `bookingRequest`, and gives the requested appointment; a repeated id gives it again.
 * `clientId` is for a client who came by their own signed link, and replaces the name and contact.
 */
export function* requestBooking(ctx, request, { clientId } = {}) {
  const { id, serviceId, start, source } = request;
  const earlier = yield* ctx.get("appointments", id);
  if (earlier?.source === "manual") throw clash("id_in_use", "That booking id is already in use.");
  if (earlier) return earlier;
  if (!(yield* channelOf(ctx, source)).enabled) throw clash("channel_off", "This booking link has been turned off.");

  const service = yield* ctx.need("services", serviceId);
  if (!isShownOnline(service)) throw clash("conflict", "That service cannot be booked online.", { field: "serviceId" });

  const business = yield* ctx.business();
  const date = dateOf(start, business.timeZone);
  const slots = yield* freeSlots(ctx, { serviceId, staffId: request.staffId, from: date, to: date, now: ctx.now });
  const slot = slots.find((free) => free.start === start);
  if (!slot) throw clash("conflict", "That time is not free. Please choose another.", { field: "start" });

  const client = clientId ? yield* ctx.need("clients", clientId) : yield* clientFor(ctx, request, business);
  if (clientId) yield* checkOpenRequests(ctx, [client]);
  return ctx.put("appointments", {
    ...newAppointmentDefaults,
    ...placeService(service, { id, ...slot, clientId: client.id }),
    priceCents: yield* priceFor(ctx, client.id, service),
    typedContact: typedContactOf(request, client, business),
    source,
    status: "requested",
    createdAt: ctx.at,
    timeSetAt: ctx.at,
  });
}
