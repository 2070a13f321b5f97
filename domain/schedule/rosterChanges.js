import { z } from "zod";

import { dayRanges } from "../business/hours.js";
import { clearable, id, localDate, optionalText } from "../core/fields.js";
import { deriveId } from "../core/ids.js";
import { saveFields } from "../core/saveFields.js";

const ownersOnly = { who: "manageBusiness", refusal: "Only the owner can change the team's hours." };

export const rosterChanges = {
  "shift.save": {
    ...ownersOnly,
    // No ranges is a day off, and null returns to the usual hours.
    input: z.object({ staffId: id, date: localDate("The date"), ranges: dayRanges.nullable() }),
    describe: () => "Change a shift",
    *apply(ctx, shift) {
      yield* ctx.need("staff", shift.staffId);
      yield* saveFields(ctx, "shifts", { id: deriveId(shift.staffId, "shift", shift.date), ...shift });
    },
  },

  "closure.save": {
    ...ownersOnly,
    input: z
      .object({
        id,
        from: localDate("The first day"),
        to: localDate("The last day"),
        note: clearable(optionalText("The note", 500)).optional(),
      })
      .refine(({ from, to }) => from <= to, { error: "The last day cannot be before the first.", path: ["to"] }),
    describe: () => "Close for some days",
    *apply(ctx, closure) {
      yield* saveFields(ctx, "closures", closure, { defaults: { note: null } });
    },
  },

  "closure.delete": {
    ...ownersOnly,
    input: z.object({ id }),
    describe: () => "Open again on closed days",
    *apply(ctx, data) {
      yield* ctx.need("closures", data.id);
      ctx.remove("closures", data.id);
    },
  },
};
