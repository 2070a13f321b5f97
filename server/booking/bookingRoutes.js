import { z } from "zod";

import { clearable, id, localDate, parseInput } from "../../domain/core/fields.js";
import { limits } from "../../domain/core/limits.js";
import { bookingRequest, requestBooking } from "../../domain/presence/outsideBooking.js";
import { daysBetween } from "../../domain/time/dates.js";
import { createSlotFinder } from "./createSlotFinder.js";
import { requirePublicBusiness } from "./publicBusiness.js";
import { writeForVisitor } from "./writeForVisitor.js";

const slotsQuery = z
  .object({ serviceId: id, staffId: clearable(id).optional(), from: localDate('"from"'), to: localDate('"to"') })
  .refine(({ from, to }) => from <= to, { error: '"to" cannot be before "from".', path: ["to"] })
  .refine(({ from, to }) => daysBetween(from, to) < limits.slotDays, {
    error: `Ask for at most ${limits.slotDays} days at a time.`,
    path: ["to"],
  });

// An instant and a UUID need no escaping, and JSON.stringify takes as long as finding a month of them.
const slotAsJson = ({ start, staffId }) => `{"start":"${start}","staffId":"${staffId}"}`;

export function bookingRoutes(app, services) {
  const { now } = services;
  const findSlots = createSlotFinder(services.db);

  app.get("/public/businesses/:id/slots", { config: { access: "public", perMinute: 120 } }, async (request, reply) => {
    const business = await requirePublicBusiness(services, request.params.id);
    const slots = await findSlots(business, { ...parseInput(slotsQuery, request.query), now: now() });
    return reply.type("application/json").send(`{"slots":[${slots.map(slotAsJson).join()}]}`);
  });

  app.post(
    "/public/businesses/:id/bookings",
    { config: { access: "public", perMinute: 20 } },
    async (request, reply) => {
      await requirePublicBusiness(services, request.params.id);
      const booking = parseInput(bookingRequest, request.body);
      const visit = { businessId: request.params.id, typed: booking };
      const appointment = await writeForVisitor(services, request, visit, (ctx) => requestBooking(ctx, booking));
      // No price and no client: the answer must not show whether a contact is already known.
      const { id, serviceId, staffId, start, end, status, source } = appointment;
      return reply.code(201).send({ id, serviceId, staffId, start, end, status, source });
    },
  );
}
