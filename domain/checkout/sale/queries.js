import { inSequence } from "../../core/order.js";
import { creditFreeFor, heldFor } from "./credit.js";
import { sessionsFreeFor } from "./sessions.js";
import { linesOf } from "./saleLines.js";
import { clientPackageIdOf } from "./packages.js";
import { balanceOf } from "./totals.js";

const oldestFirst = (records) => [...records].sort((a, b) => inSequence(a.createdAt, b.createdAt));

/** How much of a gift card, deposit or package line is unused: `{ left, perUnit }`, in minor units or sessions. */
function* unusedOf(db, sale, line) {
  if (line.kind === "deposit") {
    const client = yield* db.get("clients", sale.clientId);
    const left = creditFreeFor(client, [line.refId]);
    // Beyond its `own` part, which is held for its appointment, it shares the client's credit with other lines.
    return client && { left, own: Math.min(left, heldFor(client, [line.refId])), perUnit: line.unitCents };
  }
  if (line.kind === "giftcard") {
    const card = yield* db.get("giftCards", line.refId);
    return card && { left: card.balanceCents, perUnit: line.unitCents };
  }
  const held = line.kind === "package" ? yield* db.get("clientPackages", clientPackageIdOf(line)) : null;
  return held && { left: yield* sessionsFreeFor(db, held, sale.id), perUnit: held.sessions / line.qty };
}

/** A sale with its lines, payments, refunds and balance (see `balanceOf`), or null. */
export function* saleDetails(db, saleId) {
  const sale = yield* db.get("sales", saleId);
  if (!sale) return null;
  const lines = [];
  for (const line of yield* linesOf(db, saleId)) {
    lines.push({ ...line, unused: sale.closedAt ? yield* unusedOf(db, sale, line) : null });
  }
  const payments = oldestFirst(yield* db.find("payments", "saleId", saleId));
  const refunds = oldestFirst(yield* db.find("refunds", "saleId", saleId));
  return { sale, lines, payments, refunds, ...balanceOf(sale.totalCents, payments) };
}
