import assert from "node:assert/strict";
import { after, test } from "node:test";

import { lastFloatBefore } from "../../domain/checkout/books/till.js";
import { unpaidCount } from "../../domain/checkout/cart/findCart.js";
import { limits } from "../../domain/core/limits.js";
import { toIso } from "../../domain/time/units.js";
import { assertFields, assertRefused, openShop } from "../testing/openShop.js";
import { sellForCash } from "../testing/sellForCash.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const [MONDAY, TUESDAY, FRIDAY] = ["2027-01-11", "2027-01-12", "2027-01-15"];

let time = Date.parse(MONDAY);
const server = await startTestServer({ now: () => time++ });
after(() => server.close());

/** Ten in the morning in New York, unless a UTC time is given. */
const turnTo = (date, clock = "15:00") => (time = Date.parse(`${date}T${clock}:00Z`));

async function shopOn(date, business = { taxRatePct: 0 }) {
  turnTo(date);
  const shop = await openShop(server, business);
  const report =
    (route) =>
    async (from, to = from, params = {}) =>
      (await shop.owner.get(route, { params: { from, to, ...params } })).body;
  return {
    ...shop,
    books: report("/books"),
    entries: report("/books/entries"),
    analytics: report("/analytics"),
    earnings: report("/earnings"),
    till: async (day) => (await shop.owner.get(`/till?date=${day}`)).body,
  };
}

test("100.00 sold in December and refunded in January is December 100.00 and January -100.00", async () => {
  const shop = await shopOn("2026-12-30");
  const sale = await shop.sell([shop.cut({ unitCents: 10000 })]);
  const december = () => Promise.all([shop.books, shop.analytics].map((ask) => ask("2026-12-01", "2026-12-31")));
  const [books, { madeAt: _madeAt, ...analytics }] = await december();
  turnTo("2027-01-05");
  await shop.refund(sale, sale.lines);

  const again = await december();
  assert.deepEqual([again[0], books.revenueCents], [books, 10000]);
  assertFields(again[1], analytics);
  assertFields(await shop.books("2027-01-01", "2027-01-31"), { revenueCents: -10000, moneyCents: -10000 });
  assertFields(await shop.analytics("2027-01-01", "2027-01-31"), {
    revenueCents: -10000,
    revenueByService: [{ serviceId: shop.service.id, name: "Cut", cents: -10000 }],
  });
});

test("a card's money counts on the day that it moves, however late", async () => {
  const shop = await shopOn(MONDAY);
  const sale = await shop.open([shop.cut()]);
  const { id: paymentId } = await shop.pay(sale, { method: "card_manual" });
  const { id: refundId } = await shop.refund(sale, sale.lines);
  const waiting = await shop.pay(await shop.open([shop.shampoo()]), { method: "card_reader", status: "pending" });
  const monday = await shop.till(MONDAY);
  assertFields(monday, { netCents: 5000, refundDueCents: 5000, revenueCents: 0, unsettledCents: 5000 });

  turnTo(FRIDAY);
  await shop.owner.change("refund.settle", { refundId, paymentId, status: "succeeded" });
  await shop.owner.change("payment.record", { ...waiting, status: "succeeded" });
  assert.deepEqual(await shop.till(MONDAY), monday);
  assertFields(await shop.till(FRIDAY), { takenCents: 2000, refundedCents: 5000, unsettledCents: -5000 });
});

test("a gift card and a deposit are money when sold, revenue when spent, and owed in between", async () => {
  const shop = await shopOn(MONDAY);
  await shop.sell([shop.giftCard(10000, { code: "GIFT" })]);
  await shop.pay(await shop.open([shop.cut({ unitCents: 5400 })]), { method: "gift_card", giftCardCode: "GIFT" });
  assertFields(await shop.till(MONDAY), { takenCents: 10000, netCents: 10000, revenueCents: 5400, prepaidCents: 4600 });

  turnTo(TUESDAY);
  await shop.sell([shop.lineOf("deposit", shop.client.id, 3000)]);
  const { giftCards, credit, totalCents } = (await shop.owner.get("/books/owed")).body;
  assertFields(giftCards.holders[0], { name: "GIFT", clientName: "Jo Walker", cents: 4600 });
  assert.deepEqual([credit.holders[0].name, credit.cents, totalCents], ["Jo Walker", 3000, 7600]);

  turnTo(FRIDAY);
  const visit = await shop.open([shop.cut({ unitCents: 8000 })]);
  await shop.pay(visit, { method: "credit", amountCents: 3000 });
  await shop.pay(visit, { amountCents: 5000 });
  assertFields(await shop.books(TUESDAY), { moneyCents: 3000, revenueCents: 0, prepaidCents: 3000 });
  assertFields(await shop.books(FRIDAY), { moneyCents: 5000, revenueCents: 8000, prepaidCents: -3000 });
  assert.deepEqual((await shop.owner.get("/books/owed")).body.credit, { cents: 0, holders: [] });
});

test("with tax in the prices, commission, refunds, analytics and the books follow one split", async () => {
  const shop = await shopOn(MONDAY, { currency: "EUR", taxRatePct: 19, pricesIncludeTax: true });
  const ben = await shop.addStaff({ productCommissionPct: 12.55 });
  await shop.owner.change("product.save", { id: shop.product.id, priceCents: 1070, taxRatePct: 7 });
  const cart = (product, pricesIncludeTax = true) =>
    shop.cart([shop.cut(), shop.shampoo({ unitCents: 1070, ...product })], { pricesIncludeTax }, ben);
  await assertRefused(ben.attempt("sale.save", cart({ taxRatePct: 0 })), 403, /tax on Shampoo/);
  await assertRefused(ben.attempt("sale.save", cart({}, false)), 403, /tax/);
  await assertRefused(ben.attempt("product.save", { id: shop.product.id, taxRatePct: null }), 403);
  const sale = await ben.change("sale.save", cart());
  await shop.pay(sale, { amountCents: 6070 }, ben);

  assertFields(await shop.books(MONDAY), {
    revenueCents: 5202,
    taxCents: 868,
    moneyCents: 6070,
    taxes: [
      { ratePct: 19, netCents: 4202, taxCents: 798 },
      { ratePct: 7, netCents: 1000, taxCents: 70 },
    ],
  });
  assert.deepEqual((await shop.analytics(MONDAY)).revenueByKind, { service: 4202, product: 1000 });
  assertFields((await shop.earnings(MONDAY)).total, { productCents: 1000, commissionCents: 1681 + 126 });

  turnTo(TUESDAY);
  await shop.owner.change("business.save", { taxRatePct: 16, pricesIncludeTax: false });
  await shop.owner.change("staff.save", { id: ben.user.staffId, productCommissionPct: 50 });
  await shop.refund(sale, [sale.lines[1]]);
  assertFields(await shop.books(TUESDAY), {
    moneyCents: -1070,
    taxes: [{ ratePct: 7, netCents: -1000, taxCents: -70 }],
  });
  const { lines } = (await ben.get(`/earnings/lines?from=${MONDAY}&to=${TUESDAY}`)).body;
  assertFields(lines[0], { isRefund: true, commissionCents: -126, items: [{ name: "Shampoo", qty: 1, cents: -1000 }] });
  assert.equal(lines[1].commissionCents, 1807);
});

test("a member sees the lines behind their own earnings only, and no colleague's sale or rate", async () => {
  const shop = await shopOn(MONDAY);
  const ben = await shop.addStaff();
  await shop.owner.change("staff.save", { id: shop.owner.user.staffId, productCommissionPct: 5 });
  await shop.sell([shop.cut(), shop.cut({ staffId: ben.user.staffId })]);
  const params = { from: MONDAY, to: MONDAY, staffId: shop.owner.user.staffId };
  const { lines } = (await ben.get("/earnings/lines", { params })).body;
  assert.deepEqual(
    lines.map(({ staffId, sale, earnedCents }) => [staffId, sale, earnedCents]),
    [[ben.user.staffId, null, 2000]],
  );
  assert.equal((await ben.record("staff", params.staffId)).productCommissionPct, undefined);
});

test("a half-price package's session earns on half, and ranks without being revenue twice", async () => {
  const shop = await shopOn(MONDAY);
  const { staffId } = (await shop.addStaff()).user;
  const offer = { id: newId(), name: "Five cuts", serviceId: shop.service.id, sessions: 5, priceCents: 20000 };
  await shop.owner.change("package.save", offer);
  await shop.sell([shop.lineOf("package", offer.id, 20000)], { discountType: "percent", discountValue: 50 });
  const [held] = await shop.owner.records("clientPackages");
  await shop.sell([shop.cut({ clientPackageId: held.id, staffId })]);

  const work = { cents: 0, sessions: 1, sessionCents: 2000 };
  const { revenueCents, revenueByService, topStaff } = await shop.analytics(MONDAY);
  assert.deepEqual([revenueCents, topStaff[1]], [10000, { staffId, name: "Ben", ...work }]);
  assertFields(revenueByService[0], work);
  assertFields((await shop.earnings(MONDAY)).members[0], { name: "Ben", serviceCents: 2000, commissionCents: 800 });
  assertFields((await shop.owner.get("/books/owed")).body.packages.holders[0], { sessions: 4, cents: 8000 });
});

test("practice and real money do not mix, and cash already taken keeps its sale's tax and tip", async () => {
  const shop = await shopOn(MONDAY, { taxRatePct: 8 });
  const practice = { method: "card_reader", practice: true, amountCents: 100 };
  const real = await shop.open([shop.shampoo()]);
  await shop.pay(real, { amountCents: 100 });
  await assertRefused(shop.owner.attempt("payment.record", shop.payment(real, practice)), 409, /Real money/);
  await shop.owner.change("sale.void", { id: real.id });

  const sale = await shop.open([shop.cut()], { tipCents: 600 });
  await shop.pay(sale, practice);
  const rest = { amountCents: 5900 };
  await assertRefused(shop.owner.attempt("payment.record", shop.payment(sale, rest)), 409, /practice payment/);
  await shop.pay(sale, { ...rest, alreadyTaken: true });
  assertFields(await shop.stored(sale), { needsReview: true, practice: false });
  assertFields(await shop.books(MONDAY), { taxCents: 400, tipCents: 600, moneyCents: 5900, unsettledCents: -100 });
});

test("a service sold without an appointment is a visit, and a refunded appointment was checked out", async () => {
  const shop = await shopOn(MONDAY);
  const { closedAt } = await shop.stored(await shop.sell([shop.cut()]));
  assert.equal((await shop.owner.record("clients", shop.client.id)).lastVisitAt, closedAt);

  const { id: appointmentId } = await shop.book({ start: `${MONDAY}T14:00:00Z` });
  const unpaid = () => server.services.records.read(shop.business.id, unpaidCount, MONDAY, time);
  assert.equal(await unpaid(), 1);
  const sale = await shop.sell([shop.cut({ appointmentId })]);
  await shop.refund(sale, sale.lines);
  assert.equal(await unpaid(), 0);
});

test("an errand is no shortage, and a closed till keeps its figures until it is counted again", async () => {
  const shop = await shopOn(MONDAY, { taxRatePct: 8 });
  const desk = await shop.addStaff({ role: "desk" });
  await shop.sell([shop.cut()]);
  const errand = await desk.change("till.move", { id: newId(), amountCents: -1200, reason: "Milk" });
  await desk.change("till.move", errand);
  await desk.change("till.save", { date: MONDAY, floatCents: 10000, countedCents: 14200 });
  await shop.sell([shop.shampoo({ taxable: false })]);
  await desk.change("till.save", { date: MONDAY, floatCents: 10000, note: "All well" });

  const report = await shop.till(MONDAY);
  assertFields(report, { afterCloseCents: 2000, takenCents: 7400, paidOutCents: 1200 });
  assertFields(report.till, { expectedCents: 14200, differenceCents: 0, closedBy: desk.user.staffId });
  assertFields(await shop.books(MONDAY), { moneyCents: 7400, paidOutCents: 1200 });

  await shop.owner.change("till.save", { date: MONDAY, floatCents: 10000, countedCents: 16100 });
  const { afterCloseCents, till } = await shop.till(MONDAY);
  assert.deepEqual([afterCloseCents, till.differenceCents, till.earlierCounts[0].countedCents], [0, -100, 14200]);
  assert.equal(await server.services.records.read(shop.business.id, lastFloatBefore, FRIDAY), 10000);

  for (const [fault, field] of [
    [{ amountCents: 0 }, "amountCents"],
    [{ amountCents: -1e10 }, "amountCents"],
    [{ reason: " " }, "reason"],
  ]) {
    const { status, body } = await desk.attempt("till.move", { ...errand, id: newId(), ...fault });
    assert.deepEqual([status, body.error.field], [422, field]);
  }
});

test("a count made offline is not short of the cash that was taken while it waited", async () => {
  const shop = await shopOn(MONDAY);
  await shop.sell([shop.cut()]);
  const countedAt = toIso(time++);
  await shop.sell([shop.shampoo()]);
  await shop.owner.change("till.save", { date: MONDAY, floatCents: 0, countedCents: 5000 }, countedAt);
  const { till, afterCloseCents } = await shop.till(MONDAY);
  assert.deepEqual([till.differenceCents, afterCloseCents], [0, 2000]);
});

test("a payment's method is corrected on its own day, before the till closes, and says by whom", async () => {
  const shop = await shopOn(MONDAY);
  const pay = async (fields) => shop.pay(await shop.open([shop.cut()]), fields);
  const correct = ({ id }, method) => shop.owner.attempt("payment.correct", { id, method });
  const old = await pay();
  turnTo(TUESDAY);
  await assertRefused(correct(old, "check"), 409, /only on the day/);
  await assertRefused(correct(await pay({ method: "card_reader" }), "cash"), 409, /Only a cash/);
  const refunded = await shop.open([shop.cut()]);
  const returned = await shop.pay(refunded);
  await shop.refund(refunded, refunded.lines);
  await assertRefused(correct(returned, "check"), 409, /refunded/);

  const payment = await pay({ tenderedCents: 6000 });
  await assertRefused(correct(payment, "gift_card"), 422, /cash, check or card_manual/);
  assert.equal((await correct(payment, "card_manual")).status, 200);
  const { tenderedCents, corrections } = await shop.owner.record("payments", payment.id);
  assert.deepEqual(
    [tenderedCents, corrections[0].from, corrections[0].by],
    [undefined, "cash", shop.owner.user.staffId],
  );
  assertFields(await shop.till(TUESDAY), { cashCents: 0, netCents: 10000 });
  assert.equal((await shop.owner.get("/sales?method=card_manual")).body.sales[0].id, payment.saleId);

  await shop.owner.change("till.save", { date: TUESDAY, floatCents: 0, countedCents: 0 });
  await assertRefused(correct(payment, "cash"), 409, /has been closed/);
});

test("a new zone or name moves no sale, receipt or coupon", async () => {
  const shop = await shopOn(MONDAY);
  const coupon = { id: newId(), code: "TEN", type: "percent", value: 10, expiresAt: "2027-02-01T05:00:00Z" };
  await shop.owner.change("coupon.save", coupon);
  turnTo(MONDAY, "22:00");
  const sale = await shop.sell([shop.cut()], { tipCents: 500 });
  const receiptOf = async ({ id }) => (await shop.owner.get(`/receipts/${id}`)).body;
  const past = async () => [
    ...(await Promise.all([receiptOf(sale), shop.till(MONDAY), shop.books(MONDAY), shop.earnings(MONDAY)])),
    (await shop.analytics(MONDAY)).revenueCents,
    (await shop.owner.get(`/sales?from=${MONDAY}&to=${MONDAY}`)).body.sales.length,
  ];
  const before = await past();
  assert.deepEqual(before.slice(-2), [5000, 1]);

  await shop.owner.change("business.save", { timeZone: "Asia/Tokyo", name: "Kami", address: "Ginza", taxNumber: "T1" });
  const later = await shop.sell([shop.shampoo()]);
  assert.deepEqual(await past(), before);
  assert.deepEqual([(await shop.till(TUESDAY)).netCents, (await receiptOf(later)).businessName], [2000, "Kami"]);
  assert.equal((await shop.owner.record("coupons", coupon.id)).expiresAt, "2027-01-31T15:00:00.000Z");
});

test("prices keep their figures in another currency, until there is a sale", async () => {
  const shop = await shopOn(MONDAY);
  const { owner } = shop;
  await owner.change("coupon.save", { id: newId(), code: "FIVE", type: "amount", value: 500 });
  await owner.change("coupon.save", { id: newId(), code: "TEN", type: "percent", value: 10 });
  await shop.book();
  async function pricesIn(currency) {
    await owner.change("business.save", { currency });
    const kinds = await Promise.all(["services", "appointments", "products", "coupons"].map(owner.records));
    return kinds.flatMap((records) => records.map((record) => record.priceCents ?? record.value).sort());
  }
  assert.deepEqual(await pricesIn("JPY"), [50, 50, 20, 10, 5]);
  assert.deepEqual(await pricesIn("KWD"), [50_000, 50_000, 20_000, 10, 5000]);

  const [business] = await owner.records("businesses");
  assert.equal((await shop.stored(await shop.sell([shop.cut()]))).number, 1);
  assert.deepEqual(await owner.records("businesses"), [business]);
  await assertRefused(owner.attempt("business.save", { currency: "USD" }), 409, /once there are sales/);
});

test("a figure's entries come a page at a time, and a bad request names its field", async () => {
  const shop = await shopOn(FRIDAY);
  const first = await sellForCash(shop.owner, [shop.cut()], { at: `${MONDAY}T15:00:00Z` });
  const sale = await shop.open([shop.cut()]);
  const changes = Array.from({ length: limits.salesListed }, () => ({
    id: newId(),
    type: "payment.record",
    updatedAt: toIso(time),
    data: shop.payment(sale, { amountCents: 1 }),
  }));
  await shop.owner.post("/changes", { changes });

  const page = await shop.entries(MONDAY, FRIDAY, { figure: "method:cash" });
  const rest = await shop.entries(MONDAY, FRIDAY, { figure: "method:cash", before: page.next });
  assert.deepEqual([page.cents, page.entries.length, page.more], [5500, 100, true]);
  assert.deepEqual([rest.entries.map(({ saleId }) => saleId), rest.more], [[first.id], false]);
  const unsettled = (await shop.entries(MONDAY, FRIDAY, { figure: "unsettled" })).entries;
  assert.deepEqual([unsettled.length, unsettled[0].cents], [1, 100]);

  assert.equal((await shop.entries(MONDAY, FRIDAY, { figure: "constructor" })).error.field, "figure");
  assert.equal((await shop.entries(FRIDAY, MONDAY, { figure: "tax" })).error.field, "to");
});
