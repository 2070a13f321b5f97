import { z } from "zod";

import { dayRanges } from "../business/hours.js";
import { clearable, id, localDate, optionalText } from "../core/fields.js";
import { deriveId } from "../core/ids.js";
import { saveFields } from "../core/saveFields.js";
import { addDays } from "../time/dates.js";
import { rangeOfDates } from "../time/zone.js";
import { describeDates } from "./rosterWeek.js";
import { watchingAppointments } from "./stranded.js";

const ownersOnly = { who: "manageBusiness", refusal: "Only the owner can change the team's hours." };

/** Runs a `rule` that changes the hours of some dates, whose last night may run into the day after. */
function* changingHours(ctx, what, dates, rule) {
  const business = yield* ctx.business();
  const [from, to] = rangeOfDates(dates.from, addDays(dates.to, 1), business.timeZone);
  yield* watchingAppointments(ctx, { cause: `${what} ${describeDates(dates, business)}.`, from, to }, rule);
}

export const rosterChanges = {
  "shift.save": {
    ...ownersOnly,
    // No ranges is a day off, and null returns to the usual hours.
    input: z.object({ staffId: id, date: localDate("The date"), ranges: dayRanges.nullable() }),
    describe: () => "Change a shift",
    *apply(ctx, shift) {
      const { name } = yield* ctx.need("staff", shift.staffId);
      const save = () => saveFields(ctx, "shifts", { id: deriveId(shift.staffId, "shift", shift.date), ...shift });
      yield* changingHours(ctx, `${name}'s hours have changed on`, { from: shift.date, to: shift.date }, save());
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
      const save = () => saveFields(ctx, "closures", closure, { defaults: { note: null } });
      yield* changingHours(ctx, "The business is closed", closure, save());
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
