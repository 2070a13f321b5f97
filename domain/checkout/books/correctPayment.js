import { z } from "zod";

import { bookDateOf } from "../../business/pastDetails.js";
import { id } from "../../core/fields.js";
import { clash } from "../../core/refusal.js";
import { movedAt } from "./entries.js";
import { tillIdOf } from "./till.js";

/** The methods that rest on the cashier's word alone. */
export const CORRECTABLE_METHODS = ["cash", "check", "card_manual"];

/** Why a payment's method cannot be corrected at the instant `at`, or null. */
export function* correctionFault(db, payment, at) {
  if (!CORRECTABLE_METHODS.includes(payment.method) || payment.practice) {
    return "Only a cash, check or manual card payment can be corrected.";
  }
  if (!movedAt(payment) || !payment.amountCents) return "That payment took no money.";
  const business = yield* db.business();
  const date = bookDateOf(business, movedAt(payment));
  if (date !== bookDateOf(business, at)) return "A payment can be corrected only on the day it was taken.";
  if ((yield* db.get("tills", tillIdOf(db, date)))?.closedAt) return "That day's till has been closed.";
  const refunds = yield* db.find("refunds", "saleId", payment.saleId);
  const isRefunded = refunds.some(({ returns }) => returns.some(({ paymentId }) => paymentId === payment.id));
  return isRefunded ? "Some of that payment has been refunded, so its method cannot change." : null;
}

export const correctionChanges = {
  "payment.correct": {
    who: "runTill",
    refusal: "Only the owner and the front desk can correct a payment.",
    input: z.object({ id, method: z.enum(CORRECTABLE_METHODS, "The method is cash, check or card_manual.") }),
    describe: () => "Correct a payment's method",
    *apply(ctx, { id: paymentId, method }) {
      const payment = yield* ctx.need("payments", paymentId);
      if (payment.method === method) return;
      const fault = yield* correctionFault(ctx, payment, ctx.at);
      if (fault) throw clash("not_correctable", fault);
      // What described the wrong method would mislead on a receipt, so it goes with the correction.
      const { tenderedCents, checkNumber, brand, last4, approvalCode, corrections = [], ...kept } = payment;
      const details = { tenderedCents, checkNumber, brand, last4, approvalCode };
      const correction = { from: payment.method, details, at: ctx.at, by: ctx.actor.staffId };
      ctx.put("payments", { ...kept, method, corrections: [...corrections, correction] });
    },
  },
};
