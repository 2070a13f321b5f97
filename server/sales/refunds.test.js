import assert from "node:assert/strict";
import { after, test } from "node:test";

import { assertFields, assertRefused, openShop } from "../testing/openShop.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const server = await startTestServer();
after(() => server.close());

const tenPercentOff = { discountType: "percent", discountValue: 10 };

test("a returned product gives back what was paid for it, and restocks unless damaged", async () => {
  const shop = await openShop(server);
  const sale = await shop.sell([shop.cut({ unitCents: 8000 }), shop.shampoo()], tenPercentOff);
  const refund = await shop.refund(sale, [sale.lines[1]]);
  assertFields(refund, { saleId: sale.id, amountCents: 1944, taxCents: 144 });
  assert.deepEqual([(await shop.stored(sale)).status, await shop.stock(), await shop.spend()], ["paid", 5, 7776]);

  const second = await shop.sell([shop.shampoo({ qty: 2 })]);
  const data = await shop.owner.change("sale.refund", shop.refundOf(second, second.lines, { damaged: true }));
  await shop.owner.change("sale.refund", data);
  assert.deepEqual([await shop.stock(), (await shop.childrenOf("refunds", second)).length], [3, 1]);
});

test("units come back one at a time at the old tax rate, and a fourth is refused", async () => {
  const shop = await openShop(server);
  const sale = await shop.sell([shop.shampoo({ qty: 3, unitCents: 333 })], tenPercentOff);
  await shop.owner.change("business.save", { taxRatePct: 20 });
  const returnOne = async () => (await shop.refund(sale, sale.lines)).amountCents;
  assert.deepEqual([await returnOne(), await returnOne(), await returnOne()], [324, 324, 323]);
  assertFields(await shop.stored(sale), { status: "refunded", refundedCents: 971 });
  await assertRefused(shop.owner.attempt("sale.refund", shop.refundOf(sale, sale.lines)), 409, /already been refunded/);
});

test("only the owner refunds, only a paid sale, and only its own lines", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  const [paid, open] = [await shop.sell([shop.cut()], {}, ben), await shop.open([shop.cut()])];
  const attempt = (...args) => shop.owner.attempt("sale.refund", shop.refundOf(...args));
  await assertRefused(ben.attempt("sale.refund", shop.refundOf(paid, paid.lines)), 403);
  await assertRefused(attempt(open, open.lines), 409, /Only a paid sale/);
  await assertRefused(attempt(paid, open.lines), 404);
  await assertRefused(attempt(paid, [...paid.lines, ...paid.lines]), 422, /once/);
  await assertRefused(attempt(paid, []), 422, /Choose/);
  await assertRefused(shop.owner.attempt("sale.void", { id: paid.id }), 409, /already been paid/);
});

test("commission is reversed at the rate it was earned at, and the tip only if asked", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  const { id: appointmentId } = await shop.book({ staffId: ben.user.staffId });
  const sale = await shop.sell([shop.cut({ appointmentId })], { tipCents: 900 }, ben);
  await shop.owner.change("staff.save", { id: ben.user.staffId, commissionPct: 10 });
  const earned = async () => {
    const entries = await ben.records("commissions");
    return ["amountCents", "tipCents"].map((field) => entries.reduce((total, entry) => total + entry[field], 0));
  };

  assert.equal((await shop.refund(sale, sale.lines)).amountCents, 5400);
  assert.deepEqual(await earned(), [0, 900]);
  assertFields(await ben.record("appointments", appointmentId), { status: "completed", saleId: null });
  assert.equal((await shop.refund(sale, [], {}, { refundTip: true })).amountCents, 900);
  assert.deepEqual(await earned(), [0, 0]);
  await assertRefused(shop.owner.attempt("sale.refund", shop.refundOf(sale, [], {}, { refundTip: true })), 409);
});

test("money goes back to the gift card before any cash, and a used card is refunded for what is left", async () => {
  const shop = await openShop(server, { taxRatePct: 0 });
  const bought = await shop.sell([shop.giftCard(10000, { code: "GIFT" })], tenPercentOff);
  const sale = await shop.open([shop.cut(), shop.shampoo()]);
  await shop.pay(sale, { method: "gift_card", giftCardCode: "GIFT", amountCents: 6000 });
  await shop.pay(sale, { amountCents: 1000 });
  const balance = async () => (await shop.owner.records("giftCards"))[0].balanceCents;

  const { returns } = await shop.refund(sale, [sale.lines[1]]);
  assert.deepEqual(
    returns.map(({ method, amountCents }) => [method, amountCents]),
    [["gift_card", 2000]],
  );
  assert.equal(await balance(), 6000);

  assert.equal((await shop.refund(bought, bought.lines)).amountCents, 5400);
  assert.equal(await balance(), 0);
});

test("a refunded session comes back, and a used package is refunded for what is left", async () => {
  const shop = await openShop(server);
  const offer = { id: newId(), name: "Four cuts", serviceId: shop.service.id, sessions: 4, priceCents: 16000 };
  await shop.owner.change("package.save", offer);
  const bought = await shop.sell([shop.lineOf("package", offer.id, 16000)]);
  const held = async () => (await shop.owner.records("clientPackages"))[0];
  const used = await shop.sell([shop.cut({ clientPackageId: (await held()).id, unitCents: 0, qty: 2 })]);

  assert.equal((await shop.refund(used, used.lines)).amountCents, 0);
  assert.equal((await held()).remaining, 3);
  assertFields(await shop.refund(bought, bought.lines), { amountCents: 12960, taxCents: 960 });
  assert.equal((await held()).remaining, 0);
});

test("money does not go back when the amount differs from what the cashier was shown", async () => {
  const shop = await openShop(server);
  const sale = await shop.open([shop.cut()]);
  const assertStale = (type, data) =>
    assertRefused(shop.owner.attempt(type, { ...data, expectedCents: 0 }), 409, /changed on another phone/);

  await shop.pay(sale, { amountCents: 1000 });
  await assertStale("sale.void", { id: sale.id });
  await shop.pay(sale, { alreadyTaken: true });
  await assertStale("sale.review", { id: sale.id });
  await assertStale("sale.refund", shop.refundOf(sale, sale.lines));
  assert.deepEqual(await shop.childrenOf("refunds", sale), []);
});
