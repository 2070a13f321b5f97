import { z } from "zod";

import { bookDateOf } from "../../business/pastDetails.js";
import { cents, id, localDate, optionalText, text } from "../../core/fields.js";
import { limits } from "../../core/limits.js";
import { clash, invalid } from "../../core/refusal.js";
import { saveFields } from "../../core/saveFields.js";
import { countTill, drawerCashUntil, tillIdOf } from "./till.js";

const NOT_COUNTED = { countedCents: null, note: "" };

const countOf = ({ floatCents, countedCents, expectedCents, differenceCents, closedAt, closedBy }) => ({
  floatCents,
  countedCents,
  expectedCents,
  differenceCents,
  closedAt,
  closedBy,
});

/** A count is set against the cash that had moved when it was made, however late it reaches the server. */
function* saveTill(ctx, fields) {
  if (fields.date > bookDateOf(yield* ctx.business(), ctx.now)) throw invalid("That day has not begun yet.", "date");
  const tillId = tillIdOf(ctx, fields.date);
  const before = yield* ctx.get("tills", tillId);
  const till = yield* saveFields(ctx, "tills", { ...fields, id: tillId }, { defaults: NOT_COUNTED });

  const recounted = fields.countedCents !== undefined && till.stamps.countedCents === Date.parse(ctx.at);
  if (before?.closedAt && !recounted) {
    const cashAtClose = before.expectedCents - before.floatCents;
    return void ctx.put("tills", { ...till, ...countTill(cashAtClose, till.floatCents, till.countedCents) });
  }
  // After a restore, two phones may return one count.
  const isSameCount = before?.closedAt === ctx.at && before.countedCents === till.countedCents;
  const isClosed = till.countedCents !== null;
  ctx.put("tills", {
    ...till,
    ...countTill(yield* drawerCashUntil(ctx, till.date, ctx.at), till.floatCents, till.countedCents),
    closedAt: isClosed ? ctx.at : null,
    closedBy: isClosed ? ctx.actor.staffId : null,
    earlierCounts: [...(till.earlierCounts ?? []), ...(before?.closedAt && !isSameCount ? [countOf(before)] : [])],
  });
}

export const tillChanges = {
  "till.save": {
    who: "runTill",
    refusal: "Only the owner and the front desk can close the till.",
    input: z.object({
      date: localDate("The date"),
      floatCents: cents("The opening float"),
      countedCents: cents("The counted cash").nullish(),
      note: optionalText("The note", 500).optional(),
    }),
    describe: ({ date }) => `Save the till for ${date}`,
    apply: saveTill,
  },

  "till.move": {
    who: "runTill",
    refusal: "Only the owner and the front desk can pay cash in or out.",
    input: z.object({
      id,
      amountCents: z
        .int("The amount must be a whole number of the currency's smallest unit.")
        .refine((amount) => amount !== 0, "Enter an amount above 0.")
        .refine((amount) => Math.abs(amount) <= limits.amountCents, "The amount is too large."),
      reason: text("The reason", 500),
    }),
    describe: ({ amountCents }) => (amountCents < 0 ? "Pay cash out of the till" : "Pay cash into the till"),
    *apply(ctx, move) {
      const earlier = yield* ctx.get("tillMoves", move.id);
      if (!earlier) ctx.put("tillMoves", { ...move, createdAt: ctx.at, createdBy: ctx.actor.staffId });
      else if (earlier.amountCents !== move.amountCents) {
        throw clash("id_in_use", "That payment in or out is already recorded, with another amount.");
      }
    },
  },
};
