import { z } from "zod";

import { isShownOnline } from "../business/queries.js";
import { newClientDefaults } from "../clients/clientChanges.js";
import { parsePhoneNumber } from "../clients/phoneNumber.js";
import { clearable, email, id, instant, optionalText, text } from "../core/fields.js";
import { deriveId } from "../core/ids.js";
import { limits } from "../core/limits.js";
import { clash, Refusal } from "../core/refusal.js";
import { saveFields } from "../core/saveFields.js";
import { fold } from "../core/search.js";
import { channelOf } from "./channels.js";
import { dateOf } from "../time/zone.js";
import { newAppointmentDefaults } from "../schedule/appointmentChanges.js";
import { freeSlots } from "../schedule/availability.js";
import { placeService, priceFor } from "../schedule/placements.js";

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

function* clientsReachedAt(ctx, { email, phone }) {
  const found = [...(yield* ctx.find("clients", "email", email)), ...(yield* ctx.find("clients", "phone", phone))];
  return [...new Map(found.map((client) => [client.id, client])).values()];
}

function* checkOpenRequests(ctx, clients) {
  let open = 0;
  for (const client of clients) {
    const appointments = yield* ctx.find("appointments", "clientId", client.id);
    open += appointments.filter(({ status, start }) => status === "requested" && start > ctx.now).length;
  }
  if (open >= limits.openRequestsPerContact) {
    throw new Refusal(429, "too_many_requests", "You have many requests waiting. Please wait for an answer to those.");
  }
}

/** People may share a contact, so a booking joins a client only when the name matches too. It never edits one. */
function* clientFor(ctx, request, business) {
  const contact = {
    email: request.email ?? null,
    phone: request.phone ? parsePhoneNumber(request.phone, business) : null,
  };
  const reached = yield* clientsReachedAt(ctx, contact);
  yield* checkOpenRequests(ctx, reached);
  const known = reached.find((client) => fold(client.name) === fold(request.name));
  if (known) return known;
  const fields = { id: deriveId(request.id, "client"), name: request.name, ...contact };
  return yield* saveFields(ctx, "clients", fields, { defaults: newClientDefaults });
}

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
    source,
    status: "requested",
    createdAt: ctx.at,
    timeSetAt: ctx.at,
  });
}
