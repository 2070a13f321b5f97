import { z } from "zod";

import { termsOf } from "../business/serviceTerms.js";
import { ownTaxRate } from "../business/tax.js";
import { cents, clearable, id, text, wholeNumber } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { invalid } from "../core/refusal.js";
import { saveFields } from "../core/saveFields.js";
import { fold } from "../core/search.js";
import { changingRooms } from "../schedule/roomChanges.js";

const minutes = (label) => clearable(wholeNumber(label, 0, limits.serviceMinutes));

const durationMin = wholeNumber("The duration in minutes", 5, limits.serviceMinutes);
const priceCents = cents("The price");

export const memberTerms = z.object({
  staffId: id,
  priceCents: priceCents.nullish(),
  durationMin: durationMin.nullish(),
});

const ownTerms = z
  .array(memberTerms)
  .max(1000)
  .refine(
    (list) => new Set(list.map(({ staffId }) => staffId)).size === list.length,
    "A member can have only one price and length for a service.",
  );

export const serviceFields = z.object({
  name: text("The service name"),
  durationMin,
  priceCents,
  taxable: z.boolean(),
  taxRatePct: ownTaxRate,
  active: z.boolean(),
  gapStartMin: minutes("The start of the gap"),
  gapMin: minutes("The length of the gap"),
  bufferMin: minutes("Clean-up time"),
  category: clearable(text("The category")),
  resourceIds: z
    .array(id)
    .max(limits.rooms)
    .nullable()
    .transform((ids) => [...new Set(ids)]),
  byStaff: ownTerms.nullable().transform((list) => list ?? []),
});

/** A category as the other services spell it, so that "hair" joins "Hair". */
function* spellingOf(ctx, { id, category }) {
  if (!category) return category;
  const others = (yield* ctx.all("services")).filter((service) => service.id !== id && service.category);
  return others.find((service) => fold(service.category) === fold(category))?.category ?? category;
}

function* checkGap(ctx, service) {
  const { durationMin, gapStartMin, gapMin, byStaff = [] } = service;
  if (!gapMin) return;
  if (!(gapStartMin > 0 && gapStartMin + gapMin <= durationMin)) {
    throw invalid("The gap must start after the service begins and end within it.", "gapMin");
  }
  const tooQuick = byStaff.find(({ staffId }) => termsOf(service, staffId).durationMin < gapStartMin + gapMin);
  if (tooQuick) {
    const { name } = yield* ctx.need("staff", tooQuick.staffId);
    throw invalid(`${name} needs at least ${gapStartMin + gapMin} minutes, to leave room for the gap.`, "byStaff");
  }
}

export const serviceChanges = {
  "service.save": {
    who: "manageBusiness",
    refusal: "Only the owner can change services and their prices.",
    input: serviceFields.partial().extend({ id }),
    describe: ({ name }) => (name ? `Save service ${name}` : "Edit a service"),
    *apply(ctx, fields) {
      for (const resourceId of fields.resourceIds ?? []) yield* ctx.need("resources", resourceId);
      for (const { staffId } of fields.byStaff ?? []) yield* ctx.need("staff", staffId);
      const existing = yield* ctx.get("services", fields.id);
      const edits = { ...fields, category: yield* spellingOf(ctx, fields) };
      const save = () =>
        saveFields(ctx, "services", edits, {
          required: ["name", "durationMin", "priceCents"],
          defaults: { taxable: true, active: true, gapStartMin: 0, gapMin: 0, bufferMin: 0 },
        });
      const needsOtherRooms = existing && fields.resourceIds;
      const service = yield* needsOtherRooms
        ? changingRooms(ctx, `The rooms for ${existing.name} have changed.`, save())
        : save();
      yield* checkGap(ctx, service);
    },
  },
};
