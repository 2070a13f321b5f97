import { deriveId } from "../../core/ids.js";
import { moveStock } from "../../inventory/stock.js";
import { percentOf, sum } from "../../money/arithmetic.js";
import { moveGiftBalance } from "../sale/giftCards.js";
import { clientPackageIdOf, moveSessions } from "../sale/packages.js";
import { commissionBases, serviceValueByStaff } from "../sale/totals.js";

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

/** Leaves each member with the commission on what stays sold, at the rate that the sale was paid at. */
function* reverseEarnings(ctx, sale, refund, returnedLines) {
  const bases = commissionBases(returnedLines, sale.staffId);
  const counts = serviceValueByStaff(returnedLines, sale.staffId, ({ qty }) => qty);
  const entries = yield* ctx.find("commissions", "saleId", sale.id);
  for (const { staffId, commissionPct, tipCents } of entries.filter(({ refundId }) => !refundId)) {
    const tipBack = refund.tipCents ? tipCents : 0;
    if (!bases.has(staffId) && !tipBack) continue;
    const theirs = entries.filter((entry) => entry.staffId === staffId);
    const baseBack = bases.get(staffId) ?? 0;
    const kept = percentOf(sum(theirs, (entry) => entry.serviceCents) - baseBack, commissionPct);
    ctx.put("commissions", {
      id: deriveId("commission", refund.id, staffId),
      staffId,
      saleId: sale.id,
      refundId: refund.id,
      serviceCents: 0 - baseBack,
      serviceCount: 0 - (counts.get(staffId) ?? 0),
      tipCents: 0 - tipBack,
      amountCents: kept - sum(theirs, (entry) => entry.amountCents),
      commissionPct,
      practice: sale.practice,
      createdAt: ctx.at,
    });
  }
}

/** Undoes what paying did, for the lines and tip of a refund. */
export function* reverseLines(ctx, sale, refund) {
  const returnedLines = [];
  for (const line of refund.lines) returnedLines.push(yield* takeBack(ctx, line));
  yield* reverseEarnings(ctx, sale, refund, returnedLines);
}
