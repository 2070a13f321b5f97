import { moveStock } from "../../inventory/stock.js";
import { reverseEarnings } from "../sale/commissions.js";
import { moveGiftBalance } from "../sale/giftCards.js";
import { clientPackageIdOf, moveSessions } from "../sale/packages.js";

function* takeBack(ctx, { lineId, qty, damaged, netCents, taxCents, takenBack }) {
  const before = yield* ctx.need("saleLines", lineId);
  const line = ctx.put("saleLines", {
    ...before,
    refundedQty: before.refundedQty + qty,
    refundedNetCents: before.refundedNetCents + netCents,
    refundedTaxCents: before.refundedTaxCents + taxCents,
  });

  if (line.kind === "product" && !damaged) yield* moveStock(ctx, line.refId, qty);
  if (line.kind === "giftcard") yield* moveGiftBalance(ctx, line.refId, -takenBack);
  if (line.kind === "package") yield* moveSessions(ctx, clientPackageIdOf(line), -takenBack);
  if (line.clientPackageId) {
    // A session that the package never gave does not come back to it.
    const stillOut = Math.max(0, line.sessionsUsed - before.refundedQty);
    yield* moveSessions(ctx, line.clientPackageId, Math.min(qty, stillOut));
  }

  const appointment = yield* ctx.get("appointments", line.appointmentId);
  if (appointment?.saleId === line.saleId && line.refundedQty === line.qty) {
    ctx.put("appointments", { ...appointment, saleId: null });
  }
  return { ...line, qty, netCents };
}

/** Undoes what paying did, for the lines and tip of a refund. */
export function* reverseLines(ctx, sale, refund) {
  const returnedLines = [];
  for (const line of refund.lines) returnedLines.push(yield* takeBack(ctx, line));
  yield* reverseEarnings(ctx, sale, refund, returnedLines);
}
