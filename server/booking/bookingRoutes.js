import { z } from "zod";

import { clearable, id, localDate, parseInput } from "../../domain/core/fields.js";
import { limits } from "../../domain/core/limits.js";
import { freeSlots } from "../../domain/schedule/availability.js";
import { bookingRequest, requestBooking } from "../../domain/schedule/outsideBooking.js";
import { daysBetween } from "../../domain/time/dates.js";
import { requirePublicBusiness } from "./publicBusiness.js";

const slotsQuery = z
  .object({ serviceId: id, staffId: clearable(id).optional(), from: localDate('"from"'), to: localDate('"to"') })
  .refine(({ from, to }) => from <= to, { error: '"to" cannot be before "from".', path: ["to"] })
  .refine(({ from, to }) => daysBetween(from, to) < limits.slotDays, {
    error: `Ask for at most ${limits.slotDays} days at a time.`,
    path: ["to"],
  });

export function bookingRoutes(app, services) {
  const { records, now } = services;

  app.get(
    "/public/businesses/:id/slots",
    { config: { access: "public", perMinute: 120 } },
    async ({ params, query }) => {
      await requirePublicBusiness(services, params.id);
      return { slots: await records.read(params.id, freeSlots, { ...parseInput(slotsQuery, query), now: now() }) };
    },
  );

  app.post(
    "/public/businesses/:id/bookings",
    { config: { access: "public", perMinute: 20 } },
    async (request, reply) => {
      await requirePublicBusiness(services, request.params.id);
      const booking = parseInput(bookingRequest, request.body);
      const appointment = await records.write(request.params.id, (ctx) => requestBooking(ctx, booking));
      // No price and no client: the answer must not show whether a contact is already known.
      const { id, serviceId, staffId, start, end, status, source } = appointment;
      return reply.code(201).send({ id, serviceId, staffId, start, end, status, source });
    },
  );
}
