import { LRUCache } from "lru-cache";
import { z } from "zod";

import { clearable, id, localDate, parseInput } from "../../domain/core/fields.js";
import { limits } from "../../domain/core/limits.js";
import { freeSlots } from "../../domain/schedule/availability.js";
import { bookingRequest, requestBooking } from "../../domain/schedule/outsideBooking.js";
import { daysBetween } from "../../domain/time/dates.js";
import { MINUTE } from "../../domain/time/units.js";
import { requirePublicBusiness } from "./publicBusiness.js";

const CACHED_BYTES = 16 * 1024 * 1024;

const slotsQuery = z
  .object({ serviceId: id, staffId: clearable(id).optional(), from: localDate('"from"'), to: localDate('"to"') })
  .refine(({ from, to }) => from <= to, { error: '"to" cannot be before "from".', path: ["to"] })
  .refine(({ from, to }) => daysBetween(from, to) < limits.slotDays, {
    error: `Ask for at most ${limits.slotDays} days at a time.`,
    path: ["to"],
  });

export function bookingRoutes(app, services) {
  const { records, now } = services;

  // Slots start on whole minutes, so an answer holds until the next minute or the business's next write.
  const answers = new LRUCache({ maxSize: CACHED_BYTES, sizeCalculation: (answer, key) => answer.length + key.length });

  app.get("/public/businesses/:id/slots", { config: { access: "public", perMinute: 120 } }, async (request, reply) => {
    const version = await requirePublicBusiness(services, request.params.id);
    const query = { ...parseInput(slotsQuery, request.query), now: Math.floor(now() / MINUTE) * MINUTE };
    const key = version + JSON.stringify(query);
    const answer =
      answers.get(key) ??
      Buffer.from(JSON.stringify({ slots: await records.read(request.params.id, freeSlots, query) }));
    answers.set(key, answer);
    return reply.type("application/json").send(answer);
  });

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
