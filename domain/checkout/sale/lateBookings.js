import { markPaid } from "../../schedule/status.js";
import { isDeposit, joinDeposit } from "./deposits.js";
import { linesOf } from "./saleLines.js";

const WAS_MISSING = "Its appointment could not be found.";

function* dropReviewReason(ctx, sale) {
  for (const line of yield* linesOf(ctx, sale.id)) {
    const appointmentId = isDeposit(line) && line.refId !== sale.clientId ? line.refId : line.appointmentId;
    if (appointmentId && !(yield* ctx.get("appointments", appointmentId))) return;
  }
  const reviewReasons = sale.reviewReasons.filter((reason) => reason !== WAS_MISSING);
  ctx.put("sales", { ...sale, reviewReasons, needsReview: sale.needsReview && reviewReasons.length > 0 });
}

/** Money does not wait for a refused booking. When the booking is put right, this joins it to its sale or deposit. */
export function* joinLateBookings(ctx) {
  for (const { kind, before, after } of ctx.writes) {
    if (kind !== "appointments" || before) continue;
    for (const { saleId } of yield* ctx.find("saleLines", "appointmentId", after.id)) {
      const [sale, appointment] = [yield* ctx.get("sales", saleId), yield* ctx.get("appointments", after.id)];
      if (!sale || appointment.saleId) continue;
      if (sale.status === "paid") yield* markPaid(ctx, appointment, saleId);
      yield* dropReviewReason(ctx, sale);
    }
    for (const line of yield* ctx.find("saleLines", "depositFor", after.id)) {
      const sale = yield* ctx.need("sales", line.saleId);
      if (sale.status === "paid") yield* joinDeposit(ctx, sale, line);
      yield* dropReviewReason(ctx, sale);
    }
  }
}
