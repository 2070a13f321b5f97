import { moveStock } from "../../inventory/stock.js";
import { sum } from "../../money/arithmetic.js";
import { moveSpend } from "../sale/closeSale.js";
import { reverseEarnings } from "../sale/commissions.js";
import { isDeposit, returnDeposit } from "../sale/deposits.js";
import { moveGiftBalance } from "../sale/giftCards.js";
import { clientPackageIdOf, moveSessions } from "../sale/packages.js";

function* takeBack(ctx, sale, { lineId, qty, damaged, netCents, taxCents, takenBack }) {
  const before = yield* ctx.need("saleLines", lineId);
  const line = ctx.put("saleLines", {
    ...before,
    refundedQty: before.refundedQty + qty,
    refundedNetCents: before.refundedNetCents + netCents,
    refundedTaxCents: before.refundedTaxCents + taxCents,
  });

  if (line.kind === "product" && !damaged) yield* moveStock(ctx, line.refId, qty);
  if (line.kind === "giftcard") yield* moveGiftBalance(ctx, line.refId, -takenBack);
  if (line.kind === "deposit") yield* returnDeposit(ctx, sale, line, takenBack);
  if (line.clientPackageId) {
    // A session that the package never gave does not come back to it.
    const stillOut = Math.max(0, line.sessionsUsed - before.refundedQty);
    yield* moveSessions(ctx, line.clientPackageId, Math.min(qty, stillOut));
  }

  const appointment = yield* ctx.get("appointments", line.appointmentId);
  if (appointment?.saleId === line.saleId && line.refundedQty === line.qty) {
    // Nobody is asked to check it out again, but they may, as after ringing it up wrongly.
    ctx.put("appointments", { ...appointment, saleId: null, refundedSaleId: line.saleId });
  }
  return { ...line, qty, netCents, takenBack };
}

/** Undoes what paying did, for the lines and tip of a refund. */
export function* reverseLines(ctx, sale, refund) {
  const returnedLines = [];
  for (const line of refund.lines) returnedLines.push(yield* takeBack(ctx, sale, line));
  // Last, since a session that this refund gave back may be among them.
  for (const line of returnedLines) {
    if (line.kind === "package") yield* moveSessions(ctx, clientPackageIdOf(line), -line.takenBack);
  }
  const depositCents = sum(returnedLines.filter(isDeposit), ({ netCents }) => netCents);
  yield* moveSpend(ctx, sale, depositCents - refund.amountCents);
  yield* reverseEarnings(ctx, sale, refund, returnedLines);
}
