import { z } from "zod";

import { id, parseInput } from "../../core/fields.js";
import { deriveId } from "../../core/ids.js";
import { clash } from "../../core/refusal.js";
import { requireOwnSchedule } from "../../schedule/scheduleAccess.js";
import { holdCredit } from "../sale/credit.js";
import { saleChanges } from "../sale/saveSale.js";
import { paymentChanges } from "./recordPayment.js";

export const FEE_NAMES = { cancelled: "Cancellation fee", no_show: "No-show fee" };

const run = (ctx, { input, apply }, data) => apply(ctx, parseInput(input, data));

/** An ordinary sale, paid from credit. Nothing was supplied for it, so it is not taxed. */
function* keepAsFee(ctx, { id: appointmentId, clientId, staffId, status, depositCents }) {
  const name = FEE_NAMES[status];
  if (!name) throw clash("wrong_status", "A deposit is kept only after a cancellation or a no-show.");
  const [saleId, lineId, paymentId] = ["sale", "line", "payment"].map((part) => deriveId("fee", part, ctx.changeId));
  const { taxRatePct, pricesIncludeTax } = yield* ctx.business();
  const lines = [
    { id: lineId, kind: "custom", refId: appointmentId, name, qty: 1, unitCents: depositCents, taxable: false },
  ];
  yield* run(ctx, saleChanges["sale.save"], { id: saleId, clientId, staffId, taxRatePct, pricesIncludeTax, lines });
  const payment = { id: paymentId, saleId, method: "credit", amountCents: depositCents, status: "succeeded" };
  yield* run(ctx, paymentChanges["payment.record"], payment);
  const fee = { saleId, cents: depositCents };
  ctx.put("appointments", { ...(yield* ctx.need("appointments", appointmentId)), fee });
}

export const depositChanges = {
  "deposit.settle": {
    who: "member",
    input: z.object({
      appointmentId: id,
      outcome: z.enum(["fee", "credit"], 'A deposit becomes a "fee" or "credit".'),
    }),
    describe: ({ outcome }) => (outcome === "fee" ? "Keep a deposit as a fee" : "Leave a deposit as credit"),
    *apply(ctx, { appointmentId, outcome }) {
      const appointment = yield* ctx.need("appointments", appointmentId);
      requireOwnSchedule(ctx, appointment.staffId);
      if (!appointment.depositCents) throw clash("no_deposit", "This appointment no longer holds a deposit.");
      yield* holdCredit(ctx, appointment.clientId, appointmentId, 0);
      if (outcome === "fee") yield* keepAsFee(ctx, appointment);
    },
  },
};
