import { detailsVersionAt } from "../../business/pastDetails.js";
import { moveStock } from "../../inventory/stock.js";
import { completeAppointment } from "../../schedule/status.js";
import { creditStaff } from "./commissions.js";
import { issueGiftCard } from "./giftCards.js";
import { issuePackage, moveSessions } from "./packages.js";
import { checkStillAvailable, linesOf } from "./saleLines.js";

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

/** Everything that happens, once, when a sale's payments reach its total. Gives the paid sale. */
export function* closeSale(ctx, scrutiny, sale) {
  const lines = yield* linesOf(ctx, sale.id);
  yield* checkStillAvailable(ctx, scrutiny, sale.id, lines);
  for (const line of lines) yield* deliverLine(ctx, sale, line);
  yield* creditStaff(ctx, sale, lines);
  yield* moveSpend(ctx, sale, sale.totalCents);
  return { ...sale, status: "paid", closedAt: ctx.at, detailsVersion: detailsVersionAt(yield* ctx.business(), ctx.at) };
}
