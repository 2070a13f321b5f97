import { detailsVersionAt } from "../../business/pastDetails.js";
import { moveStock } from "../../inventory/stock.js";
import { sum } from "../../money/arithmetic.js";
import { markPaid } from "../../schedule/status.js";
import { noteSoldService } from "../../schedule/visits.js";
import { creditStaff } from "./commissions.js";
import { releaseDeposits, trimDeposits } from "./credit.js";
import { isDeposit, takeDeposit } from "./deposits.js";
import { issueGiftCard, topUpGiftCard } from "./giftCards.js";
import { issuePackage, moveSessions } from "./packages.js";
import { checkStillAvailable, linesOf } from "./saleLines.js";
import { lineValue } from "./totals.js";

/** Practice payments move no money, so they are no part of what a client has spent. */
export function* moveSpend(ctx, sale, by) {
  const client = yield* ctx.get("clients", sale.clientId);
  if (client && !sale.practice) ctx.put("clients", { ...client, totalSpendCents: client.totalSpendCents + by });
}

function* settleAppointment(ctx, sale, appointmentId) {
  const appointment = yield* ctx.get("appointments", appointmentId);
  if (!appointment || appointment.saleId) return;
  yield* markPaid(ctx, appointment, sale.id);
  yield* releaseDeposits(ctx, appointment.clientId, [appointmentId]);
}

function* spendSessions(ctx, line) {
  const sessionsUsed = yield* moveSessions(ctx, line.clientPackageId, -line.qty);
  return { ...line, sessionsUsed, sessionsLeft: (yield* ctx.get("clientPackages", line.clientPackageId))?.remaining };
}

function* deliverLine(ctx, scrutiny, sale, line) {
  if (line.kind === "product") yield* moveStock(ctx, line.refId, -line.qty);
  if (line.kind === "giftcard") {
    ctx.put("saleLines", yield* line.topUp ? topUpGiftCard(ctx, sale, line) : issueGiftCard(ctx, scrutiny, sale, line));
  }
  if (isDeposit(line)) ctx.put("saleLines", yield* takeDeposit(ctx, sale, line));
  if (line.clientPackageId) ctx.put("saleLines", yield* spendSessions(ctx, line));
  if (line.kind === "service" && !line.appointmentId) yield* noteSoldService(ctx, sale.clientId);
  yield* settleAppointment(ctx, sale, line.appointmentId);
}

function* settleSpentCredit(ctx, sale, lines) {
  if (!(yield* ctx.find("payments", "saleId", sale.id)).some(({ method }) => method === "credit")) return;
  // A fee names the appointment whose deposit it keeps.
  const charged = lines.flatMap(({ kind, refId }) => (kind === "custom" ? refId : []));
  yield* releaseDeposits(ctx, sale.clientId, charged);
  yield* trimDeposits(ctx, sale.clientId);
}

/** Everything that happens, once, when a sale's payments reach its total. Gives the paid sale. */
export function* closeSale(ctx, scrutiny, sale) {
  const lines = yield* linesOf(ctx, sale.id);
  yield* checkStillAvailable(ctx, scrutiny, sale, lines);
  // First, since another line may use one of the sessions.
  for (const line of lines) if (line.kind === "package") yield* issuePackage(ctx, sale, line);
  for (const line of lines) yield* deliverLine(ctx, scrutiny, sale, line);
  yield* settleSpentCredit(ctx, sale, lines);
  yield* creditStaff(ctx, sale, lines);
  // A deposit counts as spent when it pays for something.
  yield* moveSpend(ctx, sale, sale.totalCents - sum(lines.filter(isDeposit), lineValue));
  return { ...sale, status: "paid", closedAt: ctx.at, detailsVersion: detailsVersionAt(yield* ctx.business(), ctx.at) };
}
