import assert from "node:assert/strict";

import { carriesMoney } from "../../domain/applyChange.js";
import { isStoredValue } from "../../domain/checkout/payment/paymentInput.js";
import { creditOf, heldFor } from "../../domain/checkout/sale/credit.js";
import { kinds } from "../../domain/core/kinds.js";
import { sum } from "../../domain/money/arithmetic.js";
import { heldRanges, holdsTime } from "../../domain/schedule/heldTime.js";
import { roomHoldOf, roomRangeOf } from "../../domain/schedule/rooms.js";
import { sharedTime } from "../../domain/time/ranges.js";
import { everythingSeenBy } from "../../server/testing/busySalon.js";

const byId = (records = []) => Object.fromEntries(records.map((record) => [record.id, record]));

async function phonesShowTheServer(seats) {
  for (const { phone, session } of seats) {
    const held = await everythingSeenBy(session);
    for (const kind of Object.keys(kinds)) assert.deepEqual(byId(phone.all(kind)), byId(held[kind]), kind);
  }
}

function nothingIsLeftUnsent(seats, world) {
  for (const { phone } of seats) {
    const { queue } = phone.state.getState();
    const waiting = phone.refused().flatMap(phone.waitingOn);
    assert.deepEqual(
      queue.filter((entry) => !entry.error && !waiting.includes(entry)),
      [],
    );
    assert.deepEqual(
      queue.filter(({ change }) => carriesMoney(change)),
      [],
    );
  }
  const listed = new Set(seats.flatMap(({ phone }) => phone.state.getState().queue.map(({ change }) => change.id)));
  for (const id of world.refused) assert.ok(listed.has(id) || world.applied.has(id), `Refused change ${id} vanished.`);
}

function balancesAddUp(
  world,
  { products, saleLines = [], sales, payments = [], refunds = [], giftCards = [], clientPackages = [] },
) {
  const paid = byId(payments);
  for (const [id, amountCents] of world.taken) assert.equal(paid[id]?.amountCents, amountCents, "A payment was lost.");
  const untold = payments.filter(
    ({ id, method, amountCents }) => !isStoredValue({ method }) && amountCents && !world.taken.has(id),
  );
  assert.deepEqual(untold, []);

  const sold = saleLines.filter(({ saleId }) => byId(sales)[saleId].closedAt);
  const kept = (test) => sum(sold.filter(test), ({ qty, refundedQty }) => qty - refundedQty);
  for (const { id, stock } of products) assert.equal(stock, world.openingStock - kept(({ refId }) => refId === id));

  const returns = refunds.flatMap((refund) => refund.returns);
  for (const card of giftCards) {
    const spent = sum(payments, ({ giftCardId, amountCents }) => (giftCardId === card.id ? amountCents : 0));
    const back = sum(returns, ({ paymentId, method, amountCents }) =>
      method === "gift_card" && paid[paymentId].giftCardId === card.id ? amountCents : 0,
    );
    assert.ok(card.balanceCents >= 0);
    if (kept(({ refId }) => refId === card.id)) assert.equal(card.balanceCents, 3000 - spent + back);
  }
  for (const held of clientPackages) {
    assert.ok(held.remaining >= 0);
    if (!kept(({ saleId }) => saleId === held.purchasedSaleId)) continue;
    assert.equal(held.remaining, held.sessions - kept(({ clientPackageId }) => clientPackageId === held.id));
  }
}

function creditAddsUp({ clients, appointments = [], sales = [], saleLines = [], payments = [], refunds = [] }) {
  const asCredit = (parts) => sum(parts, ({ method, amountCents }) => (method === "credit" ? amountCents : 0));
  for (const client of clients) {
    const theirs = byId(sales.filter(({ clientId }) => clientId === client.id));
    const ofClient = (records) => records.filter(({ saleId }) => theirs[saleId]);
    const deposits = byId(
      ofClient(saleLines).filter(({ kind, saleId }) => kind === "deposit" && theirs[saleId].closedAt),
    );
    const refunded = ({ lines, returns }) =>
      asCredit(returns) - sum(lines, (line) => (deposits[line.lineId] ? line.takenBack : 0));
    const paidIn = sum(Object.values(deposits), ({ netCents }) => netCents);
    assert.equal(creditOf(client), paidIn - asCredit(ofClient(payments)) + sum(ofClient(refunds), refunded));
  }
  for (const { id, clientId, depositCents = 0 } of appointments) {
    assert.equal(depositCents, heldFor(byId(clients)[clientId], [id]));
  }
}

function nobodyIsDoubleBooked({ appointments = [] }) {
  const held = appointments.filter((appointment) => holdsTime(appointment) && !appointment.override);
  for (const [index, a] of held.entries()) {
    for (const b of held.slice(index + 1).filter(({ staffId }) => staffId === a.staffId)) {
      const overlap = heldRanges(a).some(([from, to]) =>
        heldRanges(b).some(([start, end]) => from < end && start < to),
      );
      assert.ok(!overlap, `${a.id} and ${b.id} overlap.`);
    }
  }
}

function noRoomIsHeldTwice({ appointments = [], resourceHolds = [] }) {
  assert.deepEqual(
    byId(resourceHolds.map(({ businessId, updatedAt, ...hold }) => hold)),
    byId(appointments.map(roomHoldOf).filter(Boolean)),
  );
  const held = appointments.filter((appointment) => holdsTime(appointment) && !appointment.override);
  for (const [index, a] of held.entries()) {
    assert.ok(a.resourceId, `${a.id} has no room.`);
    const sharers = held.slice(index + 1).filter(({ resourceId }) => resourceId === a.resourceId);
    assert.equal(sharedTime([roomRangeOf(a)], sharers.map(roomRangeOf)), 0, `${a.id} shares its room.`);
  }
}

export async function checkInvariants(seats, world) {
  await phonesShowTheServer(seats);
  nothingIsLeftUnsent(seats, world);
  const records = await everythingSeenBy(seats[0].session);
  balancesAddUp(world, records);
  creditAddsUp(records);
  nobodyIsDoubleBooked(records);
  noRoomIsHeldTwice(records);
}

/** What a restore must not change, once the phones have returned what it lost. */
export async function moneyOnRecord(owner) {
  const records = await everythingSeenBy(owner);
  const figures = (kind, ...fields) =>
    Object.fromEntries((records[kind] ?? []).map((record) => [record.id, fields.map((field) => record[field])]));
  return {
    payments: figures("payments", "saleId", "method", "amountCents", "status", "createdAt"),
    refunds: figures("refunds", "saleId", "kind", "amountCents", "lines", "returns", "createdAt"),
    giftCards: figures("giftCards", "code", "balanceCents"),
    credit: Object.fromEntries((records.clients ?? []).filter(creditOf).map((client) => [client.id, creditOf(client)])),
    clientPackages: figures("clientPackages", "remaining"),
    products: figures("products", "stock"),
  };
}
