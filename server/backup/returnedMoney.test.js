import assert from "node:assert/strict";
import { after, test } from "node:test";

import { receiptOf } from "../../domain/checkout/receipts/receipt.js";
import { moneyOnRecord } from "../../store/simulation/invariants.js";
import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { backUpInMemory } from "../testing/backUpInMemory.js";
import { assertFields, assertRefused, openShop } from "../testing/openShop.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const server = await startTestServer();
after(() => server.close());

const phoneOf = (session) => createTestPhone(server, { session });
const byGiftCard = (fields) => ({ method: "gift_card", giftCardCode: "GIFT1", ...fields });
const balanceIn = async ({ owner }) => (await owner.records("giftCards"))[0].balanceCents;

async function restoreUnder(phones, restore) {
  await restore();
  for (const phone of [...phones, ...phones]) await phone.sync();
  assert.deepEqual(
    phones.flatMap((phone) => phone.state.getState().queue),
    [],
  );
}

for (const first of ["owner", "staff member"]) {
  test(`refunds, voids and gift card spending come back once, from the ${first}'s phone first`, async () => {
    const shop = await openShop(server);
    const { owner } = shop;
    const ben = await shop.addStaff();
    const restore = await backUpInMemory(server);

    const kim = await shop.addClient({ name: "Kim Lee" });
    const cardSale = await shop.sell([shop.giftCard(10_000, { code: "GIFT1" })], { clientId: kim.id });
    const spent = await shop.open([shop.cut(), shop.shampoo()], { tipCents: 500 }, ben);
    await shop.pay(spent, byGiftCard({ amountCents: 3000 }), ben);
    await shop.pay(spent, { amountCents: 5060 }, ben);
    await shop.refund(spent, [spent.lines[1]], {}, { refundTip: true });
    const voided = await shop.open([shop.cut()], {}, ben);
    await shop.pay(voided, { amountCents: 1000 }, ben);
    await ben.change("sale.void", { id: voided.id });
    await shop.refund(cardSale, cardSale.lines);

    const ledger = async () => ({
      ...(await moneyOnRecord(owner)),
      statuses: [
        (await shop.stored(cardSale)).status,
        (await shop.stored(spent)).status,
        (await shop.stored(voided)).status,
      ],
      earnings: (await owner.records("commissions"))
        .map(({ id, amountCents, tipCents }) => [id, amountCents, tipCents])
        .sort(),
      spend: (await owner.records("clients")).map(({ name, totalSpendCents }) => [name, totalSpendCents]).sort(),
    });
    const before = await ledger();
    assert.deepEqual([before.statuses, await balanceIn(shop)], [["refunded", "paid", "voided"], 0]);
    const phones = [await phoneOf(owner), await phoneOf(ben)];
    await restoreUnder(first === "owner" ? phones : phones.reverse(), restore);
    assert.deepEqual(await ledger(), before);
  });
}

test("the books are the same after a restore, with credit, tax in the prices and cash paid out", async () => {
  const shop = await openShop(server);
  const { owner } = shop;
  const restore = await backUpInMemory(server);
  await shop.sell([shop.lineOf("deposit", shop.client.id, 3000)]);
  const sale = await shop.open([shop.cut(), shop.shampoo({ taxRatePct: 7 })], { pricesIncludeTax: true });
  await shop.pay(sale, { method: "credit", amountCents: 2000 });
  await owner.change("payment.correct", { id: (await shop.pay(sale, { amountCents: 5000 })).id, method: "check" });
  await owner.change("till.move", { id: newId(), amountCents: -1200, reason: "Milk" });

  const year = new Date().getUTCFullYear();
  const books = async () => (await owner.get(`/books?from=${year - 1}-12-31&to=${year + 1}-01-01`)).body;
  const before = await books();
  assertFields(before, { moneyCents: 8000, prepaidCents: 1000, paidOutCents: 1200 });
  await restoreUnder([await phoneOf(owner)], restore);
  assert.deepEqual(await books(), before);
});

for (const stepsKept of [0, 2, 3, 4]) {
  test(`a reader's tips and surcharges come back once, to a backup made after ${stepsKept} steps`, async () => {
    const shop = await openShop(server);
    const sale = shop.cart([shop.cut(), shop.shampoo()], { tipCents: 300 });
    const card = { id: newId(), method: "card_reader" };
    const steps = [
      () => shop.owner.change("sale.save", sale),
      () => shop.pay(sale, { ...card, amountCents: 3000, status: "pending" }),
      () =>
        shop.pay(sale, {
          ...card,
          amountCents: 3560,
          tipCents: 500,
          feeCents: 60,
          slip: [{ label: "AID", value: "A0" }],
        }),
      () => shop.pay(sale, { method: "card_reader", amountCents: 5650, tipCents: 700, feeCents: 90 }),
      () => shop.refund(sale, [sale.lines[1]]),
    ];
    for (const step of steps.slice(0, stepsKept)) await step();
    const restore = await backUpInMemory(server);
    for (const step of steps.slice(stepsKept)) await step();

    const phone = await phoneOf(shop.owner);
    const receipt = () => ({ ...phone.read(receiptOf, sale.id), when: null });
    const before = receipt();
    await restoreUnder([phone], restore);
    assert.deepEqual(receipt(), before);
    assertFields(await shop.stored(sale), { totalCents: 9210, feeCents: 150, refundedCents: 2196, needsReview: false });
    assert.deepEqual(
      (await shop.childrenOf("commissions", sale)).map(({ tipCents }) => tipCents),
      [1500],
    );
  });
}

test("a card refund that went through after the backup is not asked for again", async () => {
  const shop = await openShop(server);
  const sale = await shop.open([shop.cut()]);
  const payment = await shop.pay(sale, { method: "card_manual", approvalCode: "A1" });
  const refund = await shop.refund(sale, sale.lines);
  const restore = await backUpInMemory(server);
  await shop.owner.change("refund.settle", { refundId: refund.id, paymentId: payment.id, status: "succeeded" });

  await restoreUnder([await phoneOf(shop.owner)], restore);
  assertFields(await shop.stored(sale), { refundDueCents: 0, refundedCents: 5400, needsReview: false });
});

test("money that moved again before the phone came back is kept and marked, and nothing is restocked twice", async () => {
  const shop = await openShop(server);
  await shop.sell([shop.giftCard(3000, { code: "GIFT1" })]);
  const sale = await shop.sell([shop.shampoo()]);
  const restore = await backUpInMemory(server);
  async function spendAndRefund() {
    const spent = await shop.open([shop.cut()]);
    await shop.pay(spent, byGiftCard({ amountCents: 2000 }));
    await shop.refund(sale, sale.lines);
    return spent;
  }
  const spent = await spendAndRefund();
  const phone = await phoneOf(shop.owner);

  await restoreUnder([phone], async () => {
    await restore();
    await spendAndRefund();
  });
  assertFields(await shop.stored(spent), { reviewReasons: ["Its gift card is overspent by $10.00."] });
  assert.match((await shop.stored(sale)).reviewReasons[0], /A refund of \$21.60 .* may have been given twice/);
  const refunded = (await shop.childrenOf("refunds", sale)).map(({ amountCents }) => amountCents);
  assert.deepEqual([refunded, await shop.stock(), await balanceIn(shop)], [[2160, 2160], 5, 0]);
});

test("a gift card that was refunded, and spent after the restore, ends empty and marks its sale", async () => {
  const shop = await openShop(server);
  const sale = await shop.sell([shop.giftCard(3000, { code: "GIFT1" })]);
  const restore = await backUpInMemory(server);
  await shop.refund(sale, sale.lines);

  await restoreUnder([await phoneOf(shop.owner)], async () => {
    await restore();
    await shop.pay(await shop.open([shop.cut()]), byGiftCard({ amountCents: 2000 }));
  });
  assertFields(await shop.stored(sale), { status: "refunded", refundedCents: 3000, needsReview: true });
  assert.equal(await balanceIn(shop), 0);
});

test("staff cannot give a refund by saying that the server lost it", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  const sale = await shop.sell([shop.cut()], {}, ben);
  const [{ id: paymentId }] = await shop.childrenOf("payments", sale);
  const returns = [{ paymentId, amountCents: 5400, status: "succeeded" }];
  const refund = { id: newId(), saleId: sale.id, tipCents: 0, lines: [], returns };
  await assertRefused(ben.attempt("refund.restore", { ...refund, kind: "items" }), 403);
  await assertRefused(ben.attempt("refund.restore", { ...refund, kind: "void" }), 409);
});

test("a gift card payment that was refused before a restore is not made after it", async () => {
  const shop = await openShop(server);
  const sale = await shop.open([shop.cut()]);
  const phone = await phoneOf(shop.owner);
  const data = byGiftCard({ id: newId(), saleId: sale.id, amountCents: 1000, status: "succeeded" });
  await phone.dispatchWhenOnline([{ type: "payment.record", data }]);
  await phone.sync();
  const restore = await backUpInMemory(server);
  await shop.sell([shop.giftCard(3000, { code: "GIFT1" })]);
  await phone.sync();

  await restore();
  await phone.sync();
  assert.equal(await balanceIn(shop), 3000);
  assert.deepEqual(
    phone.refused().map(({ change }) => change.data.id),
    [data.id],
  );
});
