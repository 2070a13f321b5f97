import { z } from "zod";

import { cents, clearable, id, instant, parseInput, percent, plainText, text } from "../../core/fields.js";
import { limits } from "../../core/limits.js";
import { clash, invalid } from "../../core/refusal.js";
import { saveFields } from "../../core/saveFields.js";
import { codeKey } from "../../core/codes.js";

const codeFrom = (schemaOf) => (label) =>
  schemaOf(label, limits.codeLength).refine((code) => codeKey(code) !== "", `${label} needs a letter or a digit.`);

export const codeText = codeFrom(text);

/** A code that exists already works, whatever it looks like. */
export const knownCodeText = codeFrom(plainText);

export const couponType = z.enum(["amount", "percent"], "A coupon takes off an amount or a percent.");

/** Refuses a value that is not of its type, an amount or a percent. */
export function checkValue(type, value, label, field) {
  const schema = type === "percent" ? percent(label) : cents(label);
  parseInput(z.object({ [field]: schema }), { [field]: value });
}

/** Why a coupon cannot be used at the instant `at`, or null. */
export function couponFault(coupon, at) {
  if (!coupon.active) return `The coupon ${coupon.code} is inactive.`;
  return coupon.expiresAt && coupon.expiresAt <= at ? `The coupon ${coupon.code} has expired.` : null;
}

/** The coupon with this code, or a refusal that says whether it is unknown, expired or inactive. */
export function* usableCoupon(db, code, at) {
  const [coupon] = yield* db.find("coupons", "code", codeKey(code));
  const fault = coupon ? couponFault(coupon, at) : "No coupon has that code.";
  if (fault) throw invalid(fault, "code");
  return coupon;
}

export const couponChanges = {
  "coupon.save": {
    who: "manageBusiness",
    refusal: "Only the owner can change coupons.",
    input: z
      .object({
        code: codeText("The code"),
        type: couponType,
        value: z.number("The coupon's value must be a number."),
        expiresAt: clearable(instant("The expiry")),
        active: z.boolean(),
      })
      .partial()
      .extend({ id }),
    describe: ({ code }) => (code ? `Save coupon ${code}` : "Edit a coupon"),
    *apply(ctx, fields) {
      const before = yield* ctx.get("coupons", fields.id);
      if (before && (fields.type ?? before.type) !== before.type && fields.value === undefined) {
        throw invalid("Give the coupon's value with its new type.", "value");
      }
      const coupon = yield* saveFields(ctx, "coupons", fields, {
        required: ["code", "type", "value"],
        defaults: { expiresAt: null, active: true },
      });
      checkValue(coupon.type, coupon.value, "The coupon's value", "value");
      if ((yield* ctx.find("coupons", "code", codeKey(coupon.code))).length > 1) {
        throw clash("code_in_use", "Another coupon has that code.", { field: "code" });
      }
    },
  },
};
