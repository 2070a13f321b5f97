import { z } from "zod";

import { ownTaxRate } from "../../business/tax.js";
import { cents, id, text, wholeNumber } from "../../core/fields.js";
import { deriveId } from "../../core/ids.js";
import { limits } from "../../core/limits.js";
import { inSequence } from "../../core/order.js";
import { saveFields } from "../../core/saveFields.js";
import { sessionWorth } from "./totals.js";

export const clientPackageIdOf = (line) => deriveId("clientPackage", line.id);

/** The client's packages that have sessions left, oldest first. */
export function* usablePackages(db, clientId) {
  const held = yield* db.find("clientPackages", "clientId", clientId);
  return held.filter(({ remaining }) => remaining > 0).sort((a, b) => inSequence(a.createdAt, b.createdAt));
}

/** What a package line gives its client, or null. Later edits of the package leave that alone. */
export function* packageOfLine(db, sale, line) {
  const offer = yield* db.get("packages", line.refId);
  if (!offer || !sale.clientId) return null;
  const sessions = offer.sessions * line.qty;
  return {
    id: clientPackageIdOf(line),
    clientId: sale.clientId,
    packageId: offer.id,
    purchasedSaleId: sale.id,
    name: offer.name,
    serviceId: offer.serviceId,
    sessions,
    remaining: sessions,
    sessionCents: sessionWorth(line, sessions),
  };
}

/** A practice payment paid nothing for the sessions, so they earn nothing. */
export function* issuePackage(ctx, sale, line) {
  const held = yield* packageOfLine(ctx, sale, line);
  if (held) ctx.put("clientPackages", { ...held, ...(sale.practice && { sessionCents: 0 }), createdAt: ctx.at });
}

/** Adds `by` to a client's sessions, never taking them below 0, and gives how far they moved. */
export function* moveSessions(ctx, clientPackageId, by) {
  const held = yield* ctx.get("clientPackages", clientPackageId);
  if (!held) return 0;
  const remaining = Math.max(0, held.remaining + by);
  ctx.put("clientPackages", { ...held, remaining });
  return Math.abs(remaining - held.remaining);
}

export const packageChanges = {
  "package.save": {
    who: "manageBusiness",
    refusal: "Only the owner can change packages.",
    input: z
      .object({
        name: text("The package name"),
        serviceId: id,
        sessions: wholeNumber("Sessions", 1, limits.packageSessions),
        priceCents: cents("The price"),
        taxable: z.boolean(),
        taxRatePct: ownTaxRate,
        active: z.boolean(),
      })
      .partial()
      .extend({ id }),
    describe: ({ name }) => (name ? `Save package ${name}` : "Edit a package"),
    *apply(ctx, fields) {
      if (fields.serviceId) yield* ctx.need("services", fields.serviceId);
      yield* saveFields(ctx, "packages", fields, {
        required: ["name", "serviceId", "sessions", "priceCents"],
        defaults: { taxable: true, active: true },
      });
    },
  },
};
