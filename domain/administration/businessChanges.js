import { z } from "zod";

import { clearable, id, issuedNumber, optionalText, percent, text } from "../core/fields.js";
import { clash } from "../core/refusal.js";
import { saveFields } from "../core/saveFields.js";
import { currencyCodes } from "../money/currency.js";
import { watchingAppointments } from "../schedule/stranded.js";
import { keepWallTimes } from "../schedule/wallTimes.js";
import { isTimeZone } from "../time/zone.js";
import { weeklyHours } from "../business/hours.js";
import { policyFields } from "../business/policy.js";
import { rememberPast } from "../business/pastDetails.js";
import { changeCurrency } from "./changeCurrency.js";
import { keepCouponDays } from "./keepCouponDays.js";

export const businessBasics = z.object({
  name: text("The business name"),
  timeZone: z.string().max(64).refine(isTimeZone, "Choose a time zone, such as America/New_York."),
  currency: z.string().toUpperCase().pipe(z.enum(currencyCodes, "Choose a currency, such as USD.")),
  taxRatePct: percent("The tax rate"),
  pricesIncludeTax: z.boolean("Whether prices include tax must be true or false.").optional(),
  taxName: clearable(optionalText("The name of the tax", 40)).optional(),
  hours: weeklyHours,
  country: clearable(z.string().regex(/^[A-Z]{2}$/, "The country must be a code such as US.")).optional(),
});

export const ownerName = text("Your name");

const editable = businessBasics.extend({
  ...policyFields.shape,
  keepWallTimes: z.boolean("Whether to keep clock times must be true or false."),
  address: optionalText("The address", 300),
  taxNumber: clearable(issuedNumber("The tax number", 40)),
  tipOnReader: z.boolean("Whether the reader asks for the tip must be true or false."),
  clock24: z.boolean("The 24-hour clock must be true, false, or null to follow the country.").nullable(),
});

function* saveBusiness(ctx, { keepWallTimes: keepsTimes, ...fields }) {
  const business = yield* ctx.business();
  const saved = yield* saveFields(ctx, "businesses", { ...fields, id: business.id });
  ctx.put("businesses", rememberPast(business, saved, ctx));
  if (saved.currency !== business.currency) yield* changeCurrency(ctx, business.currency, saved.currency);
  if (saved.timeZone === business.timeZone) return;
  yield* keepCouponDays(ctx, business.timeZone, saved.timeZone);
  if (keepsTimes) yield* keepWallTimes(ctx, business.timeZone, saved.timeZone);
}

export const businessChanges = {
  "business.setup": {
    who: "manageBusiness",
    input: businessBasics.extend({ id, ownerStaffId: id, ownerName }),
    describe: ({ name }) => `Set up ${name}`,
    *apply(ctx, { ownerStaffId, ownerName, ...business }) {
      if (yield* ctx.get("businesses", ctx.businessId)) {
        throw clash("already_set_up", "This account already has a business.");
      }
      yield* saveFields(ctx, "businesses", business, { defaults: { marketplaceListed: true } });
      const { userId, email } = ctx.actor;
      const owner = { userId, email, role: "owner", commissionPct: 0, active: true };
      yield* saveFields(ctx, "staff", { id: ownerStaffId, name: ownerName }, { defaults: owner });
    },
  },

  "business.save": {
    who: "manageBusiness",
    refusal: "Only the owner can change the business's details and tax.",
    input: editable.partial(),
    describe: (data) => ("taxRatePct" in data ? `Change the tax rate to ${data.taxRatePct}%` : "Edit business details"),
    apply(ctx, fields) {
      if (!fields.hours && !fields.timeZone) return saveBusiness(ctx, fields);
      const cause = fields.timeZone ? "The time zone has changed." : "The opening hours have changed.";
      return watchingAppointments(ctx, { cause }, saveBusiness(ctx, fields));
    },
  },
};
