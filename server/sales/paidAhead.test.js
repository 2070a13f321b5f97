import assert from "node:assert/strict";
import { after, test } from "node:test";

import { clientPackageIdOf } from "../../domain/checkout/sale/packages.js";
import { maskCardNumbers } from "../../domain/core/cardNumbers.js";
import { DAY, toIso } from "../../domain/time/units.js";
import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { maskStoredCardNumbers } from "../database/migrations/cardNumbers.js";
import { recountVisits } from "../database/migrations/visits.js";
import { backUpInMemory } from "../testing/backUpInMemory.js";
import { assertFields, assertRefused, openShop } from "../testing/openShop.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

const server = await startTestServer();
after(() => server.close());

/** A shop whose client has a 54.00 cut booked next week. */
async function openBooked() {
  const shop = await openShop(server);
  const { owner, client } = shop;
  const visit = await shop.book({ start: toIso(Date.now() + 7 * DAY) });
  return {
    ...shop,
    visit,
    deposit: (cents, refId = visit.id) => shop.lineOf("deposit", refId, cents),
    ahead: async () => [
      (await owner.record("clients", client.id)).creditCents,
      (await owner.record("appointments", visit.id)).depositCents,
    ],
    cancel: () => owner.change("appointment.setStatus", { id: visit.id, status: "cancelled" }),
    addPackage: (sessions) =>
      owner.change("package.save", {
        id: newId(),
        name: "Cuts",
        serviceId: shop.service.id,
        sessions,
        priceCents: 12_000,
      }),
  };
}

const byCredit = (amountCents) => ({ method: "credit", amountCents });

test("a deposit is credit held for its appointment, and is spent once", async () => {
  const shop = await openBooked();
  const { owner } = shop;
  assert.equal((await shop.ahead())[0], 0);
  const deposit = await shop.sell([shop.deposit(3000)]);
  assert.deepEqual([await shop.ahead(), await shop.spend()], [[3000, 3000], 0]);
  assert.equal((await owner.record("appointments", shop.visit.id)).status, "confirmed");

  const voided = await shop.open([shop.cut({ appointmentId: shop.visit.id })]);
  const tooMuch = shop.payment(voided, { ...byCredit(3001), alreadyTaken: true });
  await assertRefused(owner.attempt("payment.record", tooMuch), 409, /only \$30\.00 of credit/);
  await shop.pay(voided, byCredit(3000));
  await owner.change("sale.void", { id: voided.id });
  assert.deepEqual(await shop.ahead(), [3000, 3000]);

  const sale = await shop.open([shop.cut({ appointmentId: shop.visit.id })]);
  await shop.pay(sale, byCredit(3000));
  await shop.pay(sale, { amountCents: 2400 });
  assert.deepEqual([await shop.ahead(), await shop.spend()], [[0, 0], 5400]);
  await assertRefused(owner.attempt("sale.refund", shop.refundOf(deposit, deposit.lines)), 409, /used up/);

  await shop.refund(sale, sale.lines);
  assert.deepEqual([await shop.ahead(), await shop.spend()], [[3000, 0], 0]);
});

test("a deposit goes up to the full price, for the sale's own client and a standing appointment", async () => {
  const shop = await openBooked();
  const refused = (lines, fields, ...outcome) =>
    assertRefused(shop.owner.attempt("sale.save", shop.cart(lines, fields)), ...outcome);
  await shop.sell([shop.deposit(3000)]);
  await refused([shop.deposit(2401)], {}, 422, /at most \$24\.00/);
  await refused([shop.deposit(100)], { clientId: null }, 422, /Choose the client/);
  await refused([shop.deposit(100)], { clientId: (await shop.addClient({ name: "Kim" })).id }, 422, /another client/);
  await refused([shop.deposit(100, newId())], {}, 404);
  const ben = await shop.addStaff();
  await assertRefused(ben.attempt("sale.save", shop.cart([shop.deposit(100)], {}, ben)), 403);

  const sale = await shop.open([shop.deposit(2400)]);
  const practice = shop.payment(sale, { method: "card_reader", practice: true });
  await assertRefused(shop.owner.attempt("payment.record", practice), 409, /practice/);
  await shop.cancel();
  await assertRefused(shop.owner.attempt("payment.record", shop.payment(sale)), 409, /cancelled/);
  await shop.pay(sale, { alreadyTaken: true });
  assert.deepEqual([await shop.ahead(), (await shop.stored(sale)).needsReview], [[5400, 5400], true]);
});

test("after a cancellation, a deposit is kept as a fee, left as credit or refunded", async () => {
  const outcomes = {
    fee: [0, 3000],
    credit: [3000, 0],
    refund: [0, 0],
  };
  for (const [outcome, [creditCents, spendCents]] of Object.entries(outcomes)) {
    const shop = await openBooked();
    const sale = await shop.sell([shop.deposit(3000)]);
    const asFee = { appointmentId: shop.visit.id, outcome: "fee" };
    await assertRefused(shop.owner.attempt("deposit.settle", asFee), 409, /only after/);
    await shop.cancel();
    if (outcome === "refund") assertFields(await shop.refund(sale, sale.lines), { amountCents: 3000 });
    else await shop.owner.change("deposit.settle", { ...asFee, outcome });
    assert.deepEqual([await shop.ahead(), await shop.spend()], [[creditCents, 0], spendCents], outcome);
    await assertRefused(shop.owner.attempt("deposit.settle", asFee), 409, /no longer/);
  }
});

test("credit that was spent elsewhere leaves the appointment, and is not refunded", async () => {
  const shop = await openBooked();
  const paid = await shop.sell([shop.deposit(3000), ...[1, 2].map(() => shop.deposit(1000, shop.client.id))]);
  await shop.pay(await shop.open([shop.shampoo({ unitCents: 1500, taxable: false })]), byCredit(1500));
  await assertRefused(shop.owner.attempt("sale.refund", shop.refundOf(paid, paid.lines.slice(1))), 409, /used up/);
  assertFields(await shop.refund(paid, [paid.lines[1]]), { amountCents: 500 });
  await shop.pay(await shop.open([shop.shampoo()]), byCredit(2160));
  assert.deepEqual(await shop.ahead(), [840, 840]);
});

test("a part-paid sale holds its session until it is voided", async () => {
  const shop = await openBooked();
  const [bought] = (await shop.sell([shop.lineOf("package", (await shop.addPackage(1)).id, 12_000)])).lines;
  const session = () => [shop.cut({ clientPackageId: clientPackageIdOf(bought) }), shop.shampoo()];
  const [first, second] = [await shop.open(session()), await shop.open(session())];
  await shop.pay(first, { amountCents: 500 });
  await assertRefused(shop.owner.attempt("payment.record", shop.payment(second)), 409, /part-paid sale/);
  await shop.owner.change("sale.void", { id: first.id });
  await shop.pay(second);
  assertFields((await shop.owner.records("clientPackages"))[0], { remaining: 0 });
});

test("a package pays for the visit in the sale that buys it, and all of that sale can come back", async () => {
  const shop = await openBooked();
  const ben = await shop.addStaff();
  const bought = shop.lineOf("package", (await shop.addPackage(3)).id, 12_000);
  const lines = [shop.cut({ clientPackageId: clientPackageIdOf(bought) }), bought];
  await assertRefused(ben.attempt("sale.save", shop.cart([{ ...lines[0], qty: 4 }, bought], {}, ben)), 409, /enough/);
  const sale = await shop.sell(lines, { discountType: "percent", discountValue: 50 }, ben);
  assertFields(await shop.stored(sale), { totalCents: 6480, needsReview: false });
  assertFields((await shop.owner.records("clientPackages"))[0], { remaining: 2 });
  assertFields((await shop.childrenOf("commissions", sale))[0], { amountCents: 800 });

  assertFields(await shop.refund(sale, [bought, lines[0]]), { amountCents: 6480 });
  assertFields((await shop.owner.records("clientPackages"))[0], { remaining: 0 });
});

test("staff top up an empty gift card, and a refund takes back only the top-up", async () => {
  const shop = await openBooked();
  const ben = await shop.addStaff();
  const [card] = (await shop.sell([shop.giftCard(2160, { code: "GIFT1" })])).lines;
  await shop.pay(await shop.open([shop.shampoo()]), { method: "gift_card", giftCardCode: "GIFT1" });
  assertFields((await ben.get("/gift-cards/gift1?topUp=1")).body, { id: card.refId, balanceCents: 0 });

  const topUp = (refId) => [shop.giftCard(2500, { refId, topUp: true })];
  await assertRefused(ben.attempt("sale.save", shop.cart(topUp(newId()), {}, ben)), 404);
  await shop.sell(topUp(card.refId), {}, ben);
  const sale = await shop.sell(topUp(card.refId), {}, ben);
  await shop.refund(sale, sale.lines);
  const cards = await shop.owner.records("giftCards");
  assert.deepEqual(
    cards.map(({ code, balanceCents }) => [code, balanceCents]),
    [["GIFT1", 2500]],
  );
});

test("the owner chooses how a refund goes back, also once a card has declined it", async () => {
  const shop = await openBooked();
  const sale = await shop.open([shop.shampoo({ qty: 2 })]);
  const { id: paymentId } = await shop.pay(sale, { method: "card_manual" });
  const asCredit = await shop.refund(sale, sale.lines, {}, { method: "credit" });
  assertFields(asCredit.returns[0], { method: "credit", status: "succeeded", amountCents: 2160 });
  assert.equal((await shop.ahead())[0], 2160);

  const share = { refundId: (await shop.refund(sale, sale.lines)).id, paymentId };
  await shop.owner.change("refund.settle", { ...share, status: "failed" });
  const inCash = await shop.owner.change("refund.settle", { ...share, status: "succeeded", method: "cash" });
  await assertRefused(shop.owner.attempt("refund.settle", inCash), 409, /already/);
  assertFields((await shop.owner.record("refunds", share.refundId)).returns[0], { method: "cash" });
  assertFields(await shop.stored(sale), { refundDueCents: 0, needsReview: false });
  await shop.owner.change("refund.settle", { ...share, status: "succeeded", processorRef: "late" });
  assertFields(await shop.stored(sale), { needsReview: true });
});

for (const order of ["owner first", "staff first"]) {
  test(`deposits, spent credit and refunds as credit come back after a restore, ${order}`, async () => {
    const shop = await openBooked();
    const ben = await shop.addStaff();
    const restore = await backUpInMemory(server);
    await shop.sell([shop.deposit(3000), shop.deposit(4000, shop.client.id)]);
    await shop.pay(await shop.open([shop.shampoo()], {}, ben), byCredit(2160), ben);
    const returned = await shop.sell([shop.cut()]);
    await shop.refund(returned, returned.lines, {}, { method: "credit" });

    const phones = [];
    for (const session of [shop.owner, ben]) phones.push(await createTestPhone(server, { session }));
    if (order === "staff first") phones.reverse();
    await restore();
    for (const phone of [...phones, ...phones]) await phone.sync();
    const [creditCents, depositCents] = await shop.ahead();
    assert.deepEqual([creditCents, depositCents > 0, phones.flatMap((phone) => phone.refused())], [10_240, true, []]);
  });
}

test("a coupon's type changes only with its value, and what is off sale is refused until money is taken", async () => {
  const shop = await openBooked();
  const { id } = await shop.owner.change("coupon.save", { id: newId(), code: "TEN", type: "percent", value: 10 });
  await assertRefused(shop.owner.attempt("coupon.save", { id, type: "amount" }), 422, /value/);
  await shop.owner.change("product.save", { id: shop.product.id, active: false });
  await assertRefused(shop.owner.attempt("sale.save", shop.cart([shop.shampoo()])), 409, /no longer on sale/);
  await shop.sell([shop.shampoo()], { alreadyTaken: true });
  assert.equal(await shop.stock(), 4);
});

test("staff who add tax to prices that include it are told so", async () => {
  const shop = await openShop(server);
  await shop.owner.change("business.save", { pricesIncludeTax: true });
  const ben = await shop.addStaff();
  await assertRefused(ben.attempt("sale.save", shop.cart([shop.cut()], {}, ben)), 403, /Prices here include tax/);
});

test("no field stores a card's number: text is refused, and money that has moved lands without it", async () => {
  const shop = await openBooked();
  const { owner } = shop;
  const number = "4242 4242 4242 4242";
  const refused = (type, data) => assertRefused(owner.attempt(type, data), 422, /card's number/);
  await refused("client.save", { id: shop.client.id, notes: `Card on file: ${number} 12/29` });
  await refused("product.save", { id: shop.product.id, barcode: "4242424242424242" });
  await refused("sale.save", shop.cart([shop.giftCard(1000, { code: number })]));

  const sale = await shop.open([shop.lineOf("custom", newId(), 1000, { name: number })]);
  const slip = { approvalCode: number, processorRef: number, declineReason: number };
  const { id: paymentId } = await shop.pay(sale, {
    method: "card_manual",
    checkNumber: number,
    brand: number,
    ...slip,
  });
  await refused("sale.refund", shop.refundOf(sale, sale.lines, {}, { reason: number }));
  const { id: refundId } = await shop.refund(sale, sale.lines);
  await owner.change("refund.settle", { refundId, paymentId, status: "succeeded", alreadyTaken: true, ...slip });
  assertFields((await owner.record("refunds", refundId)).returns[0], { approvalCode: "•••• 4242" });
  assert.doesNotMatch(JSON.stringify((await owner.get("/sync?since=0")).body), /4242 ?4242 ?4242/);
});

test("upgrading masks a card's number that a refund already holds", async () => {
  const shop = await openBooked();
  const sale = await shop.sell([shop.cut()]);
  const refund = await shop.refund(sale, sale.lines);
  const withCode = (approvalCode) => [{ ...refund.returns[0], approvalCode }];
  await server.services.records.transact(shop.business.id, ({ commit }) =>
    commit(function* (ctx) {
      ctx.put("refunds", { ...(yield* ctx.need("refunds", refund.id)), returns: withCode("4242424242424242") });
    }),
  );
  await maskStoredCardNumbers(server.services.db);
  assert.deepEqual((await shop.owner.record("refunds", refund.id)).returns, withCode("•••• 4242"));
});

test("card numbers are found as people type them, and other long numbers are left alone", () => {
  const cards = ["5555555555554444", "3782 822463 10005", "4111-1111-1111-1111", "6011.1111.1111.1117"];
  for (const card of cards) {
    assert.equal(maskCardNumbers(`in 2027 ${card} 123 ok`), `in 2027 •••• ${card.slice(-4)} 123 ok`);
  }
  const others = ["4242424242424241", "+49 1512 3456 7890", "415 555 0123 415 555 0124", "DE89 4242 4242 4242 4242 00"];
  for (const other of [...others, "abcd4242-4242-4242-4242-abcdefabcdef"]) assert.equal(maskCardNumbers(other), other);
});

test("ordinary numbers are never taken for a card's, whatever their last digit", async () => {
  const starts = [
    "+6281234567890",
    "4123-4567 9123-456",
    "41234567 9123456",
    "0151 2345 6789 0151 234",
    "25012027 2601202",
    "2027-01-06 2027-02-0",
    "6.1 30g + 7.43 30g, 20 vol, 1:1.",
    "3001234567890",
    "SIRET 5620123450001",
    "504507123456789",
    "6391 2345 6789 012",
    "IT60 X054 4811 1010 0000 012",
  ];
  const { owner } = await server.createSalon();
  for (const digit of "0123456789") {
    for (const start of starts) assert.equal(maskCardNumbers(start + digit), start + digit);
    await owner.change("business.save", { taxNumber: `3620123450001${digit}` });
  }
});

test("upgrading marks refunded appointments, and counts each client's visits afresh", async () => {
  const shop = await openBooked();
  const { owner, client, visit } = shop;
  const sale = await shop.sell([shop.cut({ appointmentId: visit.id })]);
  await shop.refund(sale, sale.lines);
  const missed = await shop.book({ start: toIso(Date.now() - 7 * DAY) });
  await owner.change("appointment.setStatus", { id: missed.id, status: "no_show" });
  const kim = await shop.addClient({ name: "Kim" });
  const [earlier, later] = [9, 2].map((days) => toIso(Date.now() - days * DAY));
  for (const updatedAt of [earlier, earlier, later]) {
    const cart = shop.cart([shop.cut()], { clientId: kim.id });
    const changes = Object.entries({ "sale.save": cart, "payment.record": shop.payment(cart) });
    await owner.post("/changes", { changes: changes.map(([type, data]) => ({ id: newId(), type, updatedAt, data })) });
  }
  const walkIns = { visitCount: 2, noShowCount: 0, lastVisitAt: later };
  assertFields(await owner.record("clients", kim.id), walkIns);

  const lacking = (record, ...fields) => ({ ...record, ...Object.fromEntries(fields.map((field) => [field])) });
  await server.services.records.transact(shop.business.id, ({ commit }) =>
    commit(function* (ctx) {
      ctx.put("appointments", lacking(yield* ctx.need("appointments", visit.id), "refundedSaleId", "completedAt"));
      for (const [id, lastVisitAt] of Object.entries({ [client.id]: visit.start, [kim.id]: null })) {
        const stored = { ...(yield* ctx.need("clients", id)), lastVisitAt };
        ctx.put("clients", lacking(stored, "visitCount", "noShowCount", "serviceSoldAt", "earlierWalkIns"));
      }
    }),
  );
  const { until } = (await owner.get("/sync?since=0")).body;
  await recountVisits(server.services.db);
  const { appointments, clients } = (await owner.get(`/sync?since=${until}`)).body.records;
  assertFields(appointments[0], { id: visit.id, refundedSaleId: sale.id });
  const upgraded = ({ id }) => clients.find((other) => other.id === id);
  assertFields(upgraded(client), { visitCount: 1, noShowCount: 1, lastVisitAt: appointments[0].updatedAt });
  assertFields(upgraded(kim), walkIns);
});
