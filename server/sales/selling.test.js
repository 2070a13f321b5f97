import assert from "node:assert/strict";
import { after, test } from "node:test";

import { assertFields, assertRefused, openShop } from "../testing/openShop.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const server = await startTestServer();
after(() => server.close());

const tenPercentOff = { discountType: "percent", discountValue: 10 };

test("a split payment closes the sale once, with the client's spend, stock and commission", async () => {
  const shop = await openShop(server, { taxRatePct: 0 });
  await shop.owner.change("staff.save", { id: shop.owner.user.staffId, commissionPct: 40 });
  const appointment = await shop.book();
  const sale = await shop.open([shop.cut({ unitCents: 2700, appointmentId: appointment.id }), shop.shampoo()]);

  await shop.pay(sale, { method: "check", amountCents: 1500, checkNumber: "1042" });
  assertFields(await shop.stored(sale), { status: "open", number: 1, totalCents: 4700 });
  assert.deepEqual([await shop.stock(), await shop.spend(), await shop.childrenOf("commissions", sale)], [5, 0, []]);

  const cash = await shop.pay(sale, { amountCents: 3200, tenderedCents: 5000 });
  await shop.owner.change("payment.record", cash);
  assertFields(await shop.stored(sale), { status: "paid", needsReview: false });
  assert.deepEqual([await shop.stock(), await shop.spend()], [4, 4700]);
  assert.deepEqual(
    (await shop.childrenOf("commissions", sale)).map(({ amountCents }) => amountCents),
    [1080],
  );
  assertFields(await shop.owner.record("appointments", appointment.id), { status: "completed", saleId: sale.id });

  const again = shop.cart([shop.cut({ appointmentId: appointment.id })]);
  await assertRefused(shop.owner.attempt("sale.save", again), 409, /already been paid/);
  await assertRefused(shop.owner.attempt("payment.record", shop.payment(sale)), 409, /already been paid/);
});

test("bad figures get a clear refusal and leave the sale as it was", async () => {
  const shop = await openShop(server);
  const sale = await shop.open([shop.cut()]);
  const before = await shop.stored(sale);
  const save = (fields) => shop.owner.attempt("sale.save", { ...sale, ...fields });
  const pay = (fields) => shop.owner.attempt("payment.record", shop.payment(sale, fields));

  await assertRefused(save({ discountType: "percent", discountValue: 101 }), 422, /between 0 and 100/);
  await assertRefused(save({ discountType: "amount", discountValue: 5001 }), 422, /more than the subtotal/);
  await assertRefused(save({ discountType: "amount", discountValue: 0.5 }), 422, /whole number/);
  await assertRefused(save({ lines: [shop.cut({ qty: -1 })] }), 422, /quantity/);
  await assertRefused(save({ lines: [] }), 422, /Add something/);
  await assertRefused(save({ lines: [shop.cut({ qty: 9999, unitCents: 1e9 })] }), 422, /too large/);
  await assertRefused(save({ tipCents: 500, tipSplit: [{ staffId: sale.staffId, cents: 499 }] }), 422, /add up/);
  await assertRefused(save({ lines: [shop.cut({ refId: newId() })] }), 404, /service/);
  await assertRefused(pay({ method: "check", amountCents: 5401 }), 422, /Only \$54.00 is due/);
  await assertRefused(pay({ amountCents: 0 }), 422, /above 0/);
  await assertRefused(pay({ tenderedCents: 100 }), 422, /handed over/);
  await assertRefused(pay({ status: "pending" }), 422, /Only a card/);
  assert.deepEqual([await shop.stored(sale), await shop.childrenOf("payments", sale)], [before, []]);
});

test("saving again replaces the lines until a payment freezes them, and voiding returns the payment", async () => {
  const shop = await openShop(server);
  const first = await shop.open([shop.cut(), shop.shampoo()]);
  const sale = await shop.owner.change("sale.save", { ...first, lines: [first.lines[1]] });
  assert.deepEqual(
    (await shop.childrenOf("saleLines", sale)).map(({ name }) => name),
    ["Shampoo"],
  );

  await shop.pay(sale, { amountCents: 1000 });
  await shop.owner.change("sale.save", sale);
  await assertRefused(shop.owner.attempt("sale.save", { ...sale, tipCents: 100 }), 409, /cannot change/);

  await shop.owner.change("sale.void", { id: sale.id });
  assertFields((await shop.childrenOf("refunds", sale))[0], { kind: "void", amountCents: 1000 });
  assert.deepEqual([(await shop.stored(sale)).status, await shop.stock(), await shop.spend()], ["voided", 5, 0]);
  await assertRefused(shop.owner.attempt("sale.void", { id: sale.id }), 409, /already been voided/);
});

test("a total of 0 closes only with a cash payment of 0, which is never already taken", async () => {
  const shop = await openShop(server);
  const sale = await shop.open([shop.cut()], { discountType: "percent", discountValue: 100 });
  assert.equal((await shop.stored(sale)).status, "open");
  await shop.pay(sale);
  assert.equal((await shop.stored(sale)).status, "paid");
  await assertRefused(shop.owner.attempt("payment.record", shop.payment(sale, { alreadyTaken: true })), 409);

  const ben = await shop.addStaff();
  const free = shop.cart([shop.shampoo({ unitCents: 0 })], { alreadyTaken: true }, ben);
  await assertRefused(ben.attempt("sale.save", free), 403, /price/);
});

test("selling more than is in stock takes it below 0 and raises low stock", async () => {
  const shop = await openShop(server);
  await shop.sell([shop.shampoo({ qty: 7 })]);
  assert.equal(await shop.stock(), -2);
  assert.deepEqual(
    (await shop.owner.records("notifications")).map(({ kind }) => kind),
    ["low_stock"],
  );
});

test("staff sell only at the business's prices, tax and coupons", async () => {
  const shop = await openShop(server);
  const { owner, client, service } = shop;
  const ben = await shop.addStaff();
  const coupon = await owner.change("coupon.save", { id: newId(), code: "TEN", type: "percent", value: 10 });
  const save = (lines, fields) => ben.attempt("sale.save", shop.cart(lines, fields, ben));

  await assertRefused(save([shop.cut({ unitCents: 4000 })]), 403, /price/);
  await assertRefused(save([shop.cut({ taxable: false })]), 403, /tax on/);
  await assertRefused(save([shop.cut()], { taxRatePct: 0 }), 403, /tax rate/);
  await assertRefused(save([shop.cut()], { coupon: { ...coupon, value: 90 } }), 403, /coupons/);
  await assertRefused(save([shop.cut(), shop.giftCard(5000)], tenPercentOff), 403, /gift card/);
  await assertRefused(save([shop.cut({ appointmentId: (await shop.book()).id })]), 403, /colleague's appointment/);
  assert.equal((await save([shop.cut()], { ...tenPercentOff, coupon })).status, 200);
  await owner.change("coupon.save", { id: coupon.id, expiresAt: "2020-01-01T00:00:00Z" });
  await assertRefused(save([shop.cut()], { coupon }), 403, /expired/);

  const { id: appointmentId } = await shop.book({ staffId: ben.user.staffId });
  await owner.change("service.save", { id: service.id, priceCents: 6000 });
  assert.equal((await save([shop.cut({ appointmentId })])).status, 200);
  await owner.change("clientPrice.save", { id: newId(), clientId: client.id, serviceId: service.id, priceCents: 4000 });
  await assertRefused(save([shop.cut({ appointmentId })]), 403, /price/);
  assert.equal((await save([shop.cut({ appointmentId, unitCents: 4000 })])).status, 200);
});

test("staff cannot see or touch a colleague's sale, and get only their own tip and commission", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  const anas = await shop.open([shop.cut()]);
  await assertRefused(ben.attempt("sale.save", { ...anas, staffId: ben.user.staffId }), 403);
  await assertRefused(ben.attempt("payment.record", shop.payment(anas)), 403);
  await assertRefused(ben.attempt("sale.void", { id: anas.id }), 403);
  await assertRefused(ben.get(`/sales/${anas.id}`), 404);

  const lines = [shop.cut({ unitCents: 6000 }), shop.cut({ unitCents: 4000, staffId: anas.staffId })];
  const shared = await shop.sell(lines, { staffId: ben.user.staffId, tipCents: 2000 });
  assert.deepEqual(
    (await ben.records("sales")).map(({ id, tips }) => [id, tips]),
    [[shared.id, [{ staffId: ben.user.staffId, cents: 1200 }]]],
  );
  const commissions = await ben.records("commissions");
  assert.deepEqual(
    commissions.map(({ amountCents, tipCents }) => [amountCents, tipCents]),
    [[2400, 1200]],
  );
});

test("a discounted gift card holds its face value and is spent once", async () => {
  const shop = await openShop(server);
  const bought = await shop.sell([shop.giftCard(10000), shop.cut()], tenPercentOff);
  assert.equal((await shop.stored(bought)).totalCents, 13860);
  const [card] = await shop.owner.records("giftCards");
  assertFields(card, { id: bought.lines[0].refId, balanceCents: 10000 });
  const ben = await shop.addStaff();
  assert.equal((await ben.get(`/gift-cards/${card.code.toLowerCase().replaceAll("-", "")}`)).body.balanceCents, 10000);
  await assertRefused((await openShop(server)).owner.get(`/gift-cards/${card.code}`), 404, /No gift card/);

  await shop.sell([shop.giftCard(5000, { code: "FIFTY" })]);
  await assertRefused(shop.owner.attempt("sale.save", shop.cart([shop.giftCard(100, { code: "fifty" })])), 409);
  const sale = await shop.open([shop.cut({ unitCents: 10000 })], tenPercentOff);
  const spend = (amountCents) =>
    shop.owner.attempt(
      "payment.record",
      shop.payment(sale, { method: "gift_card", giftCardCode: "FIFTY", amountCents }),
    );
  await assertRefused(spend(5001), 409, /only \$50.00 left/);
  assert.equal((await spend(5000)).status, 200);
  await assertRefused(spend(4720), 409, /nothing left/);
  assert.equal((await shop.owner.get(`/sales/${sale.id}`)).body.dueCents, 4720);

  await shop.owner.change("sale.void", { id: sale.id });
  assert.equal((await ben.get("/gift-cards/FIFTY")).body.balanceCents, 5000);
});

test("a package session costs nothing, earns commission, and runs out", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  const offer = { id: newId(), name: "Two cuts", serviceId: shop.service.id, sessions: 2, priceCents: 9000 };
  await shop.owner.change("package.save", offer);
  const purchase = () => [shop.lineOf("package", offer.id, 9000)];
  await assertRefused(shop.owner.attempt("sale.save", shop.cart(purchase(), { clientId: null })), 422, /client/);
  await shop.sell(purchase());
  const [held] = await ben.records("clientPackages");
  const session = (fields) => [shop.cut({ clientPackageId: held.id, unitCents: 0, ...fields })];

  const sale = await shop.sell(session(), {}, ben);
  assertFields(await shop.stored(sale), { status: "paid", totalCents: 0, needsReview: false });
  assertFields((await shop.childrenOf("commissions", sale))[0], { serviceCents: 4500, amountCents: 1800 });
  assert.equal((await ben.record("clientPackages", held.id)).remaining, 1);

  const stranger = await shop.addClient({ name: "Sam" });
  await assertRefused(shop.owner.attempt("sale.save", shop.cart(session(), { clientId: stranger.id })), 422);
  await assertRefused(shop.owner.attempt("sale.save", shop.cart(session({ qty: 2 }))), 409, /sessions left/);
  const late = await shop.open(session());
  await shop.sell(session());
  await assertRefused(shop.owner.attempt("payment.record", shop.payment(late)), 409, /sessions left/);
});

test("coupon codes are unique, their values fit their type, and only the owner saves them", async () => {
  const { owner, addStaff } = await openShop(server);
  const coupon = await owner.change("coupon.save", { id: newId(), code: "Spring-5", type: "amount", value: 500 });
  await assertRefused(owner.attempt("coupon.save", { ...coupon, id: newId(), code: "spring 5" }), 409, /Another/);
  await assertRefused(
    owner.attempt("coupon.save", { id: coupon.id, type: "percent", value: 500 }),
    422,
    /between 0 and 100/,
  );
  await assertRefused((await addStaff()).attempt("coupon.save", { id: coupon.id, value: 900 }), 403);
});
