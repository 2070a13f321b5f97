import { z } from "zod";

import { cents, id, maskedText, optionalText, percent, wholeNumber } from "../../core/fields.js";
import { limits } from "../../core/limits.js";
import { codeKey } from "../../core/codes.js";
import { couponType, knownCodeText } from "./coupons.js";

export const quantity = wholeNumber("The quantity", 1, limits.lineQuantity);

/** Whether no two items share a value of `keyOf`. Items without one do not count. */
export const distinctBy = (keyOf) => (items) => {
  const keys = items.map(keyOf).filter(Boolean);
  return new Set(keys).size === keys.length;
};

const line = z
  .object({
    id,
    kind: z.enum(
      ["service", "product", "giftcard", "package", "deposit", "custom"],
      "A line is a service, product, giftcard, package, deposit or custom.",
    ),
    refId: optionalText("The item's id").nullish(),
    qty: quantity,
    unitCents: cents("The price"),
    taxable: z.boolean().optional(),
    taxRatePct: percent("The item's tax rate").nullish(),
    staffId: id.nullish(),
    appointmentId: id.nullish(),
    clientPackageId: id.nullish(),
    code: knownCodeText("The gift card's code").nullish(),
    topUp: z.boolean().optional(),
    // A custom line's own. Any other uses it only when its item has gone from the catalogue.
    name: maskedText("The item's name", limits.nameLength).nullish(),
  })
  .refine(({ kind, refId }) => kind === "custom" || id.safeParse(refId).success, {
    path: ["refId"],
    error: 'A line needs the id of what it sells, as "refId".',
  })
  .refine(({ kind, name }) => kind !== "custom" || name, { path: ["name"], error: "Say what the amount is for." })
  .refine(({ kind, unitCents }) => kind !== "deposit" || unitCents > 0, {
    path: ["unitCents"],
    error: "A deposit needs an amount.",
  })
  .refine(
    ({ kind, appointmentId, clientPackageId }) => kind === "service" || !(appointmentId || clientPackageId),
    "Only a service can have an appointment or use a package session.",
  )
  .refine(({ kind, unitCents }) => kind !== "giftcard" || unitCents > 0, "A gift card needs an amount.");

const isGiftCard = ({ kind }) => kind === "giftcard";

export const saleInput = z.object({
  id,
  clientId: id.nullish(),
  staffId: id,
  taxRatePct: percent("The tax rate"),
  pricesIncludeTax: z.boolean("Whether prices include tax must be true or false.").default(false),
  discountType: z.enum(["none", "amount", "percent"], "A discount is none, amount or percent.").default("none"),
  discountValue: z.number("The discount must be a number.").default(0),
  coupon: z.object({ id, type: couponType, value: z.number("The coupon's value must be a number.") }).nullish(),
  tipCents: cents("The tip").default(0),
  // Only remembered, so that a resumed cart's tip follows its lines again.
  tipPct: percent("The tip").nullish(),
  // For a sale that a restore lost: its number, and the last that its phone knows of.
  former: z.object({ number: z.int().min(1), last: z.int().min(1) }).optional(),
  tipSplit: z
    .array(z.object({ staffId: id, cents: cents("A share of the tip") }))
    .max(limits.linesPerSale)
    .refine(
      distinctBy(({ staffId }) => staffId),
      "Each staff member has one share of the tip.",
    )
    .nullish(),
  lines: z
    .array(line)
    .min(1, "Add something to the sale first.")
    .max(limits.linesPerSale, `A sale can have at most ${limits.linesPerSale} lines.`)
    .refine(
      distinctBy((item) => item.id),
      "Each line needs an id of its own.",
    )
    .refine(
      distinctBy((item) => item.appointmentId),
      "An appointment can be in a sale only once.",
    )
    .refine(
      (lines) =>
        distinctBy(({ refId }) => refId)(lines.filter(isGiftCard)) &&
        distinctBy(({ code }) => code && codeKey(code))(lines.filter(isGiftCard)),
      "Each gift card needs an id and a code of its own.",
    ),
  alreadyTaken: z.boolean().optional(),
});
