import assert from "node:assert/strict";
import { after, test } from "node:test";

import { assertFields, assertRefused, openShop } from "../testing/openShop.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const server = await startTestServer();
after(() => server.close());

/** What a phone sends once it has shown cash as taken. */
async function takeCash(shop, seller, sale, fields) {
  await seller.change("sale.save", { ...sale, alreadyTaken: true });
  const { id } = await shop.pay(sale, { alreadyTaken: true, ...fields }, seller);
  return shop.stored({ id: (await shop.owner.record("payments", id)).saleId });
}

function assertUnderReview(sale, reason, fields) {
  assertFields(sale, { status: "paid", needsReview: true, ...fields });
  assert.match(sale.reviewReasons.join(" "), reason);
}

test("an ordinary offline sale, and the owner's own prices, need no review", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  const plain = await takeCash(shop, ben, shop.cart([shop.cut(), shop.shampoo()], {}, ben));
  const special = await takeCash(shop, shop.owner, shop.cart([shop.cut({ unitCents: 1 })], { taxRatePct: 0 }));
  for (const sale of [plain, special]) assertFields(sale, { status: "paid", needsReview: false });
  assert.deepEqual(await shop.owner.records("notifications"), []);
});

test("a sale keeps the price it was rung up with, and its gift card waits for the review", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  await shop.owner.change("service.save", { id: shop.service.id, priceCents: 6000 });
  const sale = await takeCash(shop, ben, shop.cart([shop.cut(), shop.giftCard(1000, { code: "HELD" })], {}, ben));
  assertUnderReview(sale, /Cut was not sold at its current price/, { totalCents: 6400, overpaidCents: 0 });
  const notifications = await shop.owner.records("notifications");
  assert.deepEqual(
    notifications.map(({ kind, refId }) => [kind, refId]),
    [["review_sale", sale.id]],
  );

  await assertRefused(ben.get("/gift-cards/HELD"), 409, /reviewed/);
  await assertRefused(ben.attempt("sale.review", { id: sale.id }), 403);
  await shop.owner.change("sale.review", { id: sale.id });
  assert.equal((await ben.get("/gift-cards/HELD")).body.balanceCents, 1000);
});

test("a sale lands when its client, product and appointment are missing", async () => {
  const shop = await openShop(server);
  const lines = [shop.cut({ appointmentId: newId() }), shop.shampoo({ refId: newId() })];
  const sale = await takeCash(shop, shop.owner, shop.cart(lines, { clientId: newId() }));
  assertUnderReview(sale, /client.*appointment.*product/, { clientId: null, totalCents: 7560 });
});

test("a sale lands when its appointment was cancelled or paid for elsewhere", async () => {
  const shop = await openShop(server);
  const [cancelled, paid] = [await shop.book(), await shop.book({ start: "2027-06-02T14:00:00Z" })];
  await shop.owner.change("appointment.setStatus", { id: cancelled.id, status: "cancelled" });
  const first = await shop.sell([shop.cut({ appointmentId: paid.id })]);
  const saleFor = ({ id }) => takeCash(shop, shop.owner, shop.cart([shop.cut({ appointmentId: id })]));

  assertUnderReview(await saleFor(cancelled), /cancelled/);
  assertUnderReview(await saleFor(paid), /already been paid/);
  assert.equal((await shop.owner.record("appointments", cancelled.id)).status, "cancelled");
  assert.equal((await shop.owner.record("appointments", paid.id)).saleId, first.id);
});

test("cash for a sale that another phone paid is kept as an overpayment", async () => {
  const shop = await openShop(server);
  const sale = await shop.sell([shop.shampoo()]);
  assertUnderReview(await takeCash(shop, shop.owner, sale), /overpaid by \$21.60/, {
    id: sale.id,
    overpaidCents: 2160,
  });
  assert.deepEqual([await shop.stock(), await shop.spend()], [4, 2160]);

  await shop.refund(sale, sale.lines);
  await shop.owner.change("sale.review", { id: sale.id, refundExcess: true });
  const refunds = await shop.childrenOf("refunds", sale);
  assert.equal(new Set(refunds.flatMap(({ returns }) => returns.map(({ paymentId }) => paymentId))).size, 2);
});

test("cash lands on a sale that another phone voided or locked", async () => {
  const shop = await openShop(server);
  const [voided, locked] = [await shop.open([shop.shampoo()]), await shop.open([shop.shampoo()])];
  await shop.owner.change("sale.void", { id: voided.id });
  await shop.pay(locked, { method: "card_reader", status: "pending" });
  assertUnderReview(await takeCash(shop, shop.owner, voided), /voided/, { id: voided.id });
  assertUnderReview(await takeCash(shop, shop.owner, locked), /in progress/, { id: locked.id });
  assert.equal(await shop.stock(), 3);
});

test("different lines for a frozen sale become one linked sale that takes the payments", async () => {
  const shop = await openShop(server);
  const original = await shop.sell([shop.cut()]);
  const longer = { ...original, lines: [...original.lines, shop.shampoo()] };
  await takeCash(shop, shop.owner, longer, { method: "check", amountCents: 2000 });
  const linked = await takeCash(shop, shop.owner, longer, { amountCents: 5560 });

  assertUnderReview(linked, /sale 1/, { linkedSaleId: original.id, number: 2, totalCents: 7560 });
  assertFields(await shop.stored(original), { totalCents: 5400, overpaidCents: 0 });
  const counts = async (sale) => [
    (await shop.childrenOf("saleLines", sale)).length,
    (await shop.childrenOf("payments", sale)).length,
  ];
  assert.deepEqual([await counts(original), await counts(linked), await shop.stock()], [[1, 1], [2, 2], 4]);
});

test("a former member can deliver money already taken, and nothing else", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  await shop.owner.change("staff.save", { id: ben.user.staffId, active: false });
  const sale = shop.cart([shop.cut()], {}, ben);
  assert.ok([401, 403].includes((await ben.attempt("sale.save", sale)).status));
  assertUnderReview(await takeCash(shop, ben, sale), /left the team/);
});
