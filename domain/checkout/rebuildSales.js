import { may } from "../core/capabilities.js";
import { inSequence } from "../core/order.js";
import { wentThrough } from "../money/parts.js";
import { movedAt } from "./books/entries.js";
import { withoutCardNumbers } from "../core/cardNumbers.js";
import { saleDetails } from "./sale/queries.js";
import { asRungUp } from "./sale/readerExtras.js";

// What a phone gives back to a server that was restored from an older backup.

export function* moneyMoved(db) {
  const payments = (yield* db.all("payments")).filter(wentThrough);
  return { payments, refunds: yield* db.all("refunds"), tillMoves: yield* db.all("tillMoves") };
}

/** An owner's phone returns everyone's payments and refunds, and a staff member's phone their own. */
export const vouchesFor = (actor, { createdBy }) => may(actor, "refund") || createdBy === actor.staffId;

/** The clients and appointments that these payments' sales name, by id. */
export function* namedBySales(db, payments) {
  const named = { clients: new Set(), appointments: new Set() };
  for (const { saleId } of payments) {
    const details = yield* saleDetails(db, saleId);
    if (details?.sale.clientId) named.clients.add(details.sale.clientId);
    for (const { appointmentId } of details?.lines ?? []) if (appointmentId) named.appointments.add(appointmentId);
  }
  return named;
}

function* stepsToRingUp(db, { sale, lines }, lostIds, last) {
  const client = lostIds.has(sale.clientId) && (yield* db.get("clients", sale.clientId));
  const alreadyTaken = sale.totalCents > 0;
  // With no money taken, a lost appointment would refuse the sale, and its package session would stay unspent.
  const kept = lines.map((line) =>
    !alreadyTaken && lostIds.has(line.appointmentId) ? { ...line, appointmentId: null } : line,
  );
  return [
    ...(client ? [{ about: client.id, type: "client.save", data: withoutCardNumbers(client) }] : []),
    {
      about: sale.id,
      type: "sale.save",
      data: { ...asRungUp(sale), lines: kept, alreadyTaken, former: { number: sale.number, last } },
    },
  ];
}

/**
 * The changes that bring back lost money, in the order that it moved. Each has the
 * id of the record that it is `about`. `lostIds` also holds the clients and appointments that are gone.
 */
export function* changesToRebuild(db, { payments, refunds, tillMoves }, lostIds) {
  const events = [];
  const lastNumber = (yield* db.all("sales")).reduce((last, { number }) => Math.max(last, number), 0);
  for (const payment of payments) {
    const details = yield* saleDetails(db, payment.saleId);
    if (!details) continue;
    // A sale that still has a payment was frozen with these lines.
    const isFrozen = details.payments.some(({ id, status }) => status === "succeeded" && !lostIds.has(id));
    const steps = isFrozen ? [] : yield* stepsToRingUp(db, details, lostIds, lastNumber);
    steps.push({ about: payment.id, type: "payment.record", data: { ...payment, alreadyTaken: true, restored: true } });
    events.push({ at: movedAt(payment), after: movedAt(payment), steps });
  }
  for (const refund of refunds) {
    // Two phones' clocks may disagree, but a refund always follows its sale's closing and its own payments.
    const times = [refund.createdAt, (yield* db.get("sales", refund.saleId))?.closedAt];
    for (const { paymentId } of refund.returns) {
      const payment = yield* db.get("payments", paymentId);
      if (payment) times.push(movedAt(payment));
    }
    const steps = [{ about: refund.id, type: "refund.restore", data: refund }];
    events.push({ at: refund.createdAt, after: times.filter(Boolean).sort().at(-1), steps });
  }
  for (const move of tillMoves) {
    const steps = [{ about: move.id, type: "till.move", data: move }];
    events.push({ at: move.createdAt, after: move.createdAt, steps });
  }

  const changes = new Map();
  for (const { at, steps } of events.sort((a, b) => inSequence(a.after, b.after))) {
    for (const step of steps) if (!changes.has(step.about)) changes.set(step.about, { ...step, updatedAt: at });
  }
  return [...changes.values()];
}

const stands = {
  payments: wentThrough,
  refunds: ({ returns }) => returns.every(wentThrough),
  tillMoves: () => true,
  clients: () => true,
  appointments: () => true,
};

export const REBUILT_KINDS = Object.keys(stands);

/** Which of these records the server lacks, or holds with their money not yet moved. */
export function* missingAmong(db, kind, ids) {
  const missing = [];
  for (const id of ids) {
    const record = yield* db.get(kind, id);
    if (!record || !stands[kind](record)) missing.push(id);
  }
  return missing;
}
