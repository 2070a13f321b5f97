import { z } from "zod";

import { clearable, id, localDate, optionalText } from "../core/fields.js";
import { maySee } from "../core/kinds.js";
import { limits } from "../core/limits.js";
import { forbidden, invalid } from "../core/refusal.js";
import { saveFields } from "../core/saveFields.js";
import { daysBetween, WEEKDAYS } from "../time/dates.js";
import { PARTS_OF_DAY } from "./findTime.js";
import { requireOwnSchedule } from "./scheduleAccess.js";

export const waitlistFields = z.object({
  clientId: id,
  serviceId: id,
  // Those that follow it in the same visit.
  moreServiceIds: z.array(id).max(limits.servicesPerVisit - 1),
  staffId: clearable(id),
  from: localDate("The first day"),
  to: localDate("The last day"),
  weekdays: z
    .array(z.enum(WEEKDAYS, `A weekday must be one of ${WEEKDAYS.join(", ")}.`))
    .max(WEEKDAYS.length)
    .nullable(),
  partOfDay: clearable(z.enum(Object.keys(PARTS_OF_DAY), "Choose morning, afternoon or evening.")),
  note: clearable(optionalText("The note", limits.requestNoteLength)),
});

export function* saveWaitlistEntry(ctx, fields) {
  const entry = yield* saveFields(ctx, "waitlist", fields, {
    required: ["clientId", "serviceId", "from", "to"],
    defaults: {
      moreServiceIds: [],
      staffId: null,
      weekdays: null,
      partOfDay: null,
      note: null,
      createdBy: ctx.actor.staffId,
      // The free time that the team was last told of.
      matchStart: null,
    },
  });
  yield* ctx.need("clients", entry.clientId);
  for (const serviceId of [entry.serviceId, ...entry.moreServiceIds]) yield* ctx.need("services", serviceId);
  if (entry.staffId) yield* ctx.need("staff", entry.staffId);
  if (entry.to < entry.from) throw invalid("The last day cannot be before the first.", "to");
  if (daysBetween(entry.from, entry.to) > limits.waitlistDays) {
    throw invalid(`A wait can last at most ${limits.waitlistDays} days.`, "to");
  }
  return entry;
}

function requireOwnEntry(ctx, entry) {
  if (!maySee(ctx.actor, "waitlist", entry)) {
    throw forbidden("Only the owner and the front desk can change a colleague's waitlist.");
  }
}

export const waitlistChanges = {
  "waitlist.save": {
    who: "member",
    input: waitlistFields.partial().extend({ id }),
    describe: () => "Put a client on the waitlist",
    *apply(ctx, fields) {
      const existing = yield* ctx.get("waitlist", fields.id);
      if (existing) requireOwnEntry(ctx, existing);
      if (fields.staffId) requireOwnSchedule(ctx, fields.staffId);
      yield* saveWaitlistEntry(ctx, fields);
    },
  },

  "waitlist.delete": {
    who: "member",
    input: z.object({ id }),
    describe: () => "Take a client off the waitlist",
    *apply(ctx, data) {
      requireOwnEntry(ctx, yield* ctx.need("waitlist", data.id));
      ctx.remove("waitlist", data.id);
    },
  },
};
