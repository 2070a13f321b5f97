import { deriveId } from "../../core/ids.js";
import { moveStock } from "../../inventory/stock.js";
import { percentOf } from "../../money/arithmetic.js";
import { completeAppointment } from "../../schedule/status.js";
import { issueGiftCard } from "./giftCards.js";
import { issuePackage, moveSessions } from "./packages.js";
import { checkStillAvailable, linesOf } from "./saleLines.js";
import { commissionBases, serviceValueByStaff } from "./totals.js";

/** Practice payments move no money, so they are no part of what a client has spent. */
export function* moveSpend(ctx, sale, by) {
  const client = yield* ctx.get("clients", sale.clientId);
  if (client && !sale.practice) ctx.put("clients", { ...client, totalSpendCents: client.totalSpendCents + by });
}

function* settleAppointment(ctx, sale, appointmentId) {
  const appointment = yield* ctx.get("appointments", appointmentId);
  if (!appointment || appointment.saleId) return;
  const paidFor = ctx.put("appointments", { ...appointment, saleId: sale.id });
  if (["requested", "confirmed"].includes(paidFor.status)) yield* completeAppointment(ctx, paidFor);
}

function* deliverLine(ctx, sale, line) {
  if (line.kind === "product") yield* moveStock(ctx, line.refId, -line.qty);
  if (line.kind === "package") yield* issuePackage(ctx, sale, line);
  if (line.kind === "giftcard") ctx.put("saleLines", yield* issueGiftCard(ctx, sale, line));
  if (line.clientPackageId) {
    ctx.put("saleLines", { ...line, sessionsUsed: yield* moveSessions(ctx, line.clientPackageId, -line.qty) });
  }
  yield* settleAppointment(ctx, sale, line.appointmentId);
}

/** One record for each member who served or was tipped, which is all that they need see of the sale. */
function* creditStaff(ctx, sale, lines) {
  const bases = commissionBases(lines, sale.staffId);
  const counts = serviceValueByStaff(lines, sale.staffId, ({ qty }) => qty);
  const tips = new Map(sale.tips.map(({ staffId, cents }) => [staffId, cents]));
  for (const staffId of new Set([...bases.keys(), ...tips.keys()])) {
    const commissionPct = (yield* ctx.get("staff", staffId))?.commissionPct;
    // A staff member's phone does not hold colleagues' rates.
    if (commissionPct === undefined) continue;
    const serviceCents = bases.get(staffId) ?? 0;
    ctx.put("commissions", {
      id: deriveId("commission", sale.id, staffId),
      staffId,
      saleId: sale.id,
      refundId: null,
      commissionPct,
      serviceCents,
      serviceCount: counts.get(staffId) ?? 0,
      tipCents: tips.get(staffId) ?? 0,
      amountCents: percentOf(serviceCents, commissionPct),
      practice: sale.practice,
      createdAt: ctx.at,
    });
  }
}

/** Everything that happens, once, when a sale's payments reach its total. Gives the paid sale. */
export function* closeSale(ctx, scrutiny, sale) {
  const lines = yield* linesOf(ctx, sale.id);
  yield* checkStillAvailable(ctx, scrutiny, sale.id, lines);
  for (const line of lines) yield* deliverLine(ctx, sale, line);
  yield* creditStaff(ctx, sale, lines);
  yield* moveSpend(ctx, sale, sale.totalCents);
  return { ...sale, status: "paid", closedAt: ctx.at };
}
