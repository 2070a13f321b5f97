import assert from "node:assert/strict";
import { after, test } from "node:test";

import { priceCart } from "../../domain/checkout/cart/priceCart.js";
import { receiptEmail, receiptPage } from "../../domain/checkout/receipts/formats.js";
import { receiptOf } from "../../domain/checkout/receipts/receipt.js";
import { withoutCardNumbers } from "../../domain/core/cardNumbers.js";
import { createCartStore } from "../../store/checkout/cartStore.js";
import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { assertFields, assertRefused, openShop } from "../testing/openShop.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const server = await startTestServer();
after(() => server.close());

async function startCharging(fields) {
  const shop = await openShop(server);
  const sale = await shop.open([shop.shampoo()]);
  const payment = await shop.pay(sale, { method: "card_reader", status: "pending", ...fields });
  const report = (outcome) => shop.owner.attempt("payment.record", { ...payment, ...outcome });
  return { shop, sale, payment, report };
}

const approved = { status: "succeeded", processorRef: "tx-1" };

test("a pending payment locks its sale, and a decline leaves it open", async () => {
  const { shop, sale, report } = await startCharging({ status: "unknown" });
  const locked = /in progress/;
  await assertRefused(shop.owner.attempt("payment.record", shop.payment(sale)), 409, locked);
  await assertRefused(shop.owner.attempt("sale.save", { ...sale, tipCents: 100 }), 409, locked);
  await assertRefused(shop.owner.attempt("sale.void", { id: sale.id }), 409, locked);

  await report({ status: "cancelled" });
  assert.equal((await shop.childrenOf("payments", sale))[0].status, "failed");
  await shop.pay(await shop.owner.change("sale.save", { ...sale, tipCents: 100 }));
  assertFields(await shop.stored(sale), { status: "paid", totalCents: 2260, needsReview: false });
});

test("an approval is recorded once and never changes", async () => {
  const { shop, sale, payment, report } = await startCharging();
  await report(approved);
  const recorded = await shop.owner.record("payments", payment.id);
  assert.equal((await report(approved)).status, 200);
  await assertRefused(report({ status: "failed" }), 409, /cannot change/);
  await assertRefused(report({ ...approved, amountCents: 1 }), 409, /cannot change/);
  assert.deepEqual(await shop.childrenOf("payments", sale), [recorded]);
  assert.deepEqual([(await shop.stored(sale)).status, await shop.stock()], ["paid", 4]);
});

test("a partial approval leaves the rest due", async () => {
  const { shop, sale, report } = await startCharging();
  await report({ ...approved, amountCents: 1000 });
  assertFields((await shop.owner.get(`/sales/${sale.id}`)).body, { dueCents: 1160, pending: null });
  assertFields(await shop.stored(sale), { status: "open", needsReview: false });
});

test("an approval above the amount asked is kept and marked for the owner", async () => {
  const { shop, sale, report } = await startCharging();
  await report({ ...approved, amountCents: 2500 });
  assertFields(await shop.stored(sale), { status: "paid", needsReview: true, overpaidCents: 340 });
  assert.equal(await shop.spend(), 2160);
});

test("a late approval after cash is an overpayment, which goes back to the card", async () => {
  const { shop, sale, payment, report } = await startCharging();
  await report({ status: "failed" });
  await shop.pay(sale);
  await assertRefused(report({ status: "succeeded" }), 422, /reference/);
  await report(approved);
  assertFields(await shop.stored(sale), { needsReview: true, overpaidCents: 2160 });
  assert.equal(await shop.stock(), 4);

  await shop.owner.change("sale.review", { id: sale.id, refundExcess: true });
  assertFields(await shop.stored(sale), { status: "paid", needsReview: false, overpaidCents: 0, refundDueCents: 2160 });
  assertFields((await shop.childrenOf("refunds", sale))[0].returns[0], { paymentId: payment.id, status: "due" });
  await assertRefused(shop.owner.attempt("sale.review", { id: sale.id, refundExcess: true }), 409, /no overpayment/);
});

test("a late approval on a voided sale sells nothing and is all overpayment", async () => {
  const { shop, sale, report } = await startCharging();
  await report({ status: "failed" });
  await shop.owner.change("sale.void", { id: sale.id });
  await report(approved);
  assertFields(await shop.stored(sale), { status: "voided", needsReview: true, overpaidCents: 2160 });
  assert.equal(await shop.stock(), 5);
});

test("a card refund is pending before it settles, and a failed one can be tried again", async () => {
  const { shop, sale, payment, report } = await startCharging();
  await report(approved);
  const refund = await shop.refund(sale, sale.lines);
  const settle = (outcome, user = shop.owner) =>
    user.attempt("refund.settle", { refundId: refund.id, paymentId: payment.id, ...outcome });

  await assertRefused(settle({ status: "pending" }, await shop.addStaff()), 403);
  await assertRefused(settle({ status: "pending", practice: true }), 403, /practice/);
  assert.equal((await settle({ status: "pending" })).status, 200);
  await assertRefused(settle({ status: "pending" }), 409, /in progress/);
  await settle({ status: "failed" });
  assert.equal((await shop.stored(sale)).refundDueCents, 2160);

  await settle({ status: "pending" });
  await settle(approved);
  await settle(approved);
  await assertRefused(settle({ status: "pending" }), 409, /already/);
  assertFields(await shop.stored(sale), { status: "refunded", refundDueCents: 0 });
  assert.equal(await shop.stock(), 5);
});

test("a card number sent with a payment is not stored", async () => {
  const { shop, sale } = await startCharging({ id: newId(), cardNumber: "4242424242424242" });
  assert.doesNotMatch(JSON.stringify(await shop.childrenOf("payments", sale)), /42424242/);
});

test("a reference that looks like a card's number is kept only when a reader gave it", async () => {
  const reference = "4242424242424242";
  for (const [reader, processorRef] of [
    [{ id: "desk", timestamp: "2027-01-06T12:00:00Z" }, reference],
    [null, "•••• 4242"],
  ]) {
    const { shop, sale } = await startCharging({ status: "succeeded", processorRef: reference, reader });
    assertFields((await shop.childrenOf("payments", sale))[0], { processorRef });
    assertFields(withoutCardNumbers({ processorRef: reference, reader }), { processorRef });
  }
});

const byReader = (amountCents, fields) => ({ method: "card_reader", amountCents, processorRef: "r", ...fields });

test("a reader's tip and surcharge join the sale, reach staff and the receipt, and come back with refunds", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  const sale = await shop.open([
    shop.cut({ unitCents: 6000 }),
    shop.cut({ unitCents: 4000, staffId: ben.user.staffId }),
  ]);
  const { id } = await shop.pay(sale, byReader(5000, { status: "pending" }));
  const slip = [
    { label: "Card", value: "4111 1111 1111 1111" },
    { label: "<b>APPROVED", value: "" },
  ];
  await shop.pay(sale, byReader(7128, { id, tipCents: 2000, feeCents: 128, slip }));

  const phone = await createTestPhone(server, { session: shop.owner });
  const carts = createCartStore(phone);
  const bill = phone.read(priceCart, carts.find({ saleId: sale.id }), phone.now());
  assertFields(bill, { totalCents: 12_928, dueCents: 5800 });
  await shop.owner.change("sale.save", { ...sale, tipCents: 2000 });
  await carts.takeByHand(bill, { id: newId(), method: "cash", amountCents: 5800 });
  await phone.sync();
  assertFields(await shop.stored(sale), { status: "paid", tipCents: 2000, overpaidCents: 0, needsReview: false });
  assert.deepEqual(
    (await ben.records("commissions")).map(({ tipCents }) => tipCents),
    [800],
  );

  const receipt = phone.read(receiptOf, sale.id);
  assert.match(
    receiptEmail(receipt).text,
    /Ana: \$12.00\nTip for Ben: \$8.00\nCard surcharge: \$1.28\nTotal: \$129.28/,
  );
  assert.match(receiptEmail(receipt).text, /\nCard: •••• 1111\n<b>APPROVED\n/);
  assert.match(receiptPage(receipt), /&lt;b&gt;APPROVED/);

  assertFields(await shop.refund(sale, [sale.lines[1]]), { feeCents: 43, amountCents: 4363 });
  assertFields(await shop.refund(sale, [sale.lines[0]], {}, { refundTip: true }), { feeCents: 85, amountCents: 8565 });
  assert.deepEqual((await ben.records("commissions")).map(({ tipCents }) => tipCents).sort(), [-800, 0, 800]);
  assert.equal(await shop.spend(), 0);
});

test("a reader's tip follows the cashier's split, and only the excess beyond it is an overpayment", async () => {
  const shop = await openShop(server);
  const [ana, ben] = [shop.owner, await shop.addStaff()].map(({ user }) => user.staffId);
  const tipSplit = [
    { staffId: ana, cents: 100 },
    { staffId: ben, cents: 300 },
  ];
  const sale = await shop.open([shop.cut()], { tipCents: 400, tipSplit });
  const attempt = (fields) => shop.owner.attempt("payment.record", shop.payment(sale, fields));
  await assertRefused(attempt({ tipCents: 1 }), 422, /Only an approved card reader/);
  await assertRefused(attempt(byReader(100, { tipCents: 60, feeCents: 41 })), 422, /part of the amount/);
  await assertRefused(attempt(byReader(6601, { tipCents: 800 })), 422, /Only \$58.00 is due/);

  await shop.pay(sale, byReader(6650, { tipCents: 800, alreadyTaken: true }));
  assertFields(await shop.stored(sale), {
    tips: [
      { staffId: ana, cents: 300 },
      { staffId: ben, cents: 900 },
    ],
    overpaidCents: 50,
  });
});

test("a tipped approval that comes after the sale was paid changes none of its figures", async () => {
  const shop = await openShop(server);
  const sale = await shop.sell([shop.cut()]);
  await shop.pay(sale, byReader(6400, { tipCents: 1000, alreadyTaken: true }));
  assertFields(await shop.stored(sale), { totalCents: 5400, tipCents: 0, overpaidCents: 6400, needsReview: true });
});
