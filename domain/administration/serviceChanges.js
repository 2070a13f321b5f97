import { z } from "zod";

import { cents, clearable, id, text, wholeNumber } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { invalid } from "../core/refusal.js";
import { saveFields } from "../core/saveFields.js";

const minutes = (label) => clearable(wholeNumber(label, 0, limits.serviceMinutes));

export const serviceFields = z.object({
  name: text("The service name"),
  durationMin: wholeNumber("The duration in minutes", 5, limits.serviceMinutes),
  priceCents: cents("The price"),
  taxable: z.boolean(),
  active: z.boolean(),
  gapStartMin: minutes("The start of the gap"),
  gapMin: minutes("The length of the gap"),
  bufferMin: minutes("Clean-up time"),
});

export const serviceChanges = {
  "service.save": {
    who: "manageBusiness",
    refusal: "Only the owner can change services and their prices.",
    input: serviceFields.partial().extend({ id }),
    describe: ({ name }) => (name ? `Save service ${name}` : "Edit a service"),
    *apply(ctx, fields) {
      const { durationMin, gapStartMin, gapMin } = yield* saveFields(ctx, "services", fields, {
        required: ["name", "durationMin", "priceCents"],
        defaults: { taxable: true, active: true, gapStartMin: 0, gapMin: 0, bufferMin: 0 },
      });
      if (gapMin && !(gapStartMin > 0 && gapStartMin + gapMin <= durationMin)) {
        throw invalid("The gap must start after the service begins and end within it.", "gapMin");
      }
    },
  },
};
