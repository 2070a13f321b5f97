import assert from "node:assert/strict";
import { after, test } from "node:test";

import { saleHistory } from "../../domain/checkout/sale/history.js";
import { saleTitle } from "../../domain/checkout/sale/Scrutiny.js";
import { limits } from "../../domain/core/limits.js";
import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { assertFields, assertRefused, openShop } from "../testing/openShop.js";
import { sellForCash } from "../testing/sellForCash.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

// Half past ten at night on 14 March in New York, the day that its clocks change.
let time = Date.parse("2027-03-15T02:30:00Z");
const server = await startTestServer({ now: () => time++ });
after(() => server.close());

const TODAY = "2027-03-14";

test("the till expects the float plus the cash kept, and saves the difference", async () => {
  const shop = await openShop(server, { taxRatePct: 0 });
  await shop.pay(await shop.open([shop.cut({ unitCents: 7500 })]), { tenderedCents: 10000 });
  await shop.owner.change("till.save", { date: TODAY, floatCents: 10000, countedCents: 17300 });
  assertFields((await shop.owner.get(`/till?date=${TODAY}`)).body.till, {
    expectedCents: 17500,
    differenceCents: -200,
  });

  await assertRefused(shop.owner.attempt("till.save", { date: "2027-03-15", floatCents: 0 }), 422, /not begun/);
  const ben = await shop.addStaff();
  await assertRefused(ben.attempt("till.save", { date: TODAY, floatCents: 0 }), 403);
  await assertRefused(ben.get(`/till?date=${TODAY}`), 403);
  assert.deepEqual(await ben.records("tills"), []);
});

test("the till counts offline sales on their own day, and keeps practice and failed payments out", async () => {
  const shop = await openShop(server);
  await sellForCash(shop.owner, [shop.cut()], { at: "2027-03-14T04:59:00Z" });
  const sale = await shop.open([shop.cut(), shop.shampoo()], { tipCents: 1000 });
  await shop.pay(sale, { method: "card_reader", status: "failed" });
  await shop.pay(sale);
  await shop.refund(sale, [sale.lines[1]]);
  await shop.pay(await shop.open([shop.cut()], { tipCents: 500 }), { method: "card_reader", practice: true });

  const tillOn = async (date) => (await shop.owner.get(`/till?date=${date}`)).body;
  assertFields(await tillOn("2027-03-13"), { saleCount: 1, cashCents: 5400 });
  assertFields(await tillOn(TODAY), {
    saleCount: 1,
    takenCents: 8560,
    refundedCents: 2160,
    netCents: 6400,
    cashCents: 6400,
    taxCents: 400,
    tipCents: 1000,
    practiceCents: 5900,
  });
  const { total } = (await shop.owner.get(`/earnings?from=${TODAY}&to=${TODAY}`)).body;
  assertFields(total, { serviceCents: 5000, tipCents: 1000, practiceCents: 500 });
});

test("earnings are by member, and staff get only their own", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  await shop.sell([shop.cut({ unitCents: 6000 }), shop.cut({ unitCents: 4000, staffId: ben.user.staffId })], {
    tipCents: 2000,
  });
  const route = `/earnings?from=${TODAY}&to=${TODAY}`;
  const rows = ({ body }) =>
    body.members.map(({ name, commissionCents, tipCents }) => [name, commissionCents, tipCents]);

  assert.deepEqual(rows(await shop.owner.get(route)), [
    ["Ben", 1600, 800],
    ["Ana", 0, 1200],
  ]);
  const own = await ben.get(route);
  assert.deepEqual([rows(own), own.body.total.earnedCents], [[["Ben", 1600, 800]], 2400]);
  await assertRefused(ben.get("/earnings?from=2020-01-01&to=2022-01-01"), 422, /at most 366 days/);
});

test("old sales are found by client, item or total, a page at a time", async () => {
  const shop = await openShop(server);
  const ben = await shop.addStaff();
  const at = "2025-05-05T15:00:00Z";
  const zoe = await shop.addClient({ name: "Zoë O'Neill" });
  const hers = await sellForCash(ben, [shop.shampoo()], { at, clientId: zoe.id });
  for (let count = 0; count < limits.salesListed; count++) await sellForCash(shop.owner, [shop.cut()], { at });
  const search = async (params, user = shop.owner) => (await user.get("/sales", { params })).body;
  const idsOf = ({ sales }) => sales.map(({ id }) => id);

  for (const q of ["zoe onei", "SHAM", "21.60"]) assert.deepEqual(idsOf(await search({ q })), [hers.id], q);
  assert.deepEqual(idsOf(await search({ q: "%" }, ben)), [hers.id]);
  const first = await search({});
  const second = await search({ before: first.sales.at(-1).closedAt, afterId: first.sales.at(-1).id });
  assert.deepEqual([first.more, second.more, second.sales.length], [true, false, 1]);
  assert.ok(!idsOf(first).includes(idsOf(second)[0]));
  await sellForCash(shop.owner, [shop.cut()]);
  const fifth = await search({ q: "5" });
  const rest = await search({ q: "5", before: fifth.sales.at(-1).closedAt, afterId: fifth.sales.at(-1).id });
  assert.deepEqual(
    [fifth.sales[0].number, new Set([...idsOf(fifth), ...idsOf(rest)]).size, rest.sales.length],
    [5, 101, 1],
  );
  assert.deepEqual(idsOf(await search({ q: "5" }, ben)), []);

  const stranger = (await openShop(server)).owner;
  assert.deepEqual(idsOf(await search({}, stranger)), []);
  await assertRefused(stranger.get(`/sales/${hers.id}`), 404);
});

test("phone and server narrow sales alike, by date, member, method, number and card", async (t) => {
  const shop = await openShop(server);
  const { staffId } = (await shop.addStaff()).user;
  await sellForCash(shop.owner, [shop.shampoo()], { at: "2027-01-05T15:00:00Z" });
  await shop.pay(await shop.open([shop.cut({ staffId })]), { method: "card_manual", last4: "4242" });
  const split = await shop.open([shop.cut(), shop.shampoo()]);
  await shop.pay(split, { method: "card_manual", last4: "1881", status: "failed" });
  await shop.pay(split, { method: "check", amountCents: 560 });
  await shop.pay(split, { amountCents: 7000 });
  const phone = await createTestPhone(server, { session: shop.owner, now: () => time });
  t.after(phone.close);

  for (const [{ q = "", ...narrowing }, numbers] of [
    [{ q: "4242" }, [2]],
    [{ q: "jo 4242" }, [2]],
    [{ q: "sham 4242" }, []],
    [{ q: "1881" }, []],
    [{ q: "Receipt #3" }, [3]],
    [{ q: "zebra" }, []],
    [{ staffId }, [2]],
    [{ method: "cash" }, [3, 1]],
    [{ method: "cash", staffId }, []],
    [{ from: "2027-01-05", to: "2027-01-05" }, [1]],
    [{ q: "sham", method: "check", from: TODAY, to: TODAY }, [3]],
  ]) {
    const fromServer = (await shop.owner.get("/sales", { params: { q, ...narrowing } })).body;
    const found = [fromServer, phone.read(saleHistory, "all", q, 50, narrowing)];
    assert.deepEqual(
      found.map(({ sales }) => sales.map(({ number }) => number)),
      [numbers, numbers],
      JSON.stringify([q, narrowing]),
    );
  }

  const underReview = await shop.open([shop.cut()], { clientId: newId(), alreadyTaken: true });
  await phone.sync();
  assertFields(phone.read(saleHistory, "open", "", 50).sales[0], { id: underReview.id, needsReview: true });

  phone.link.down = true;
  const offline = [shop.cart([shop.cut()]), shop.cart([shop.shampoo()], { clientId: null })];
  for (const cart of offline) await phone.dispatch("sale.save", cart);
  assert.deepEqual(
    offline.map(({ id }) => saleTitle(phone.get("sales", id))),
    ["Sale to Jo Walker", "Sale of Shampoo"],
  );
});

test("a name that no sale bears any longer leaves the search's words", async () => {
  const shop = await openShop(server);
  const sold = await shop.stored(await shop.sell([shop.cut()]));
  await shop.sell([shop.cut()], { clientId: (await shop.addClient({ name: "Al Walker" })).id });
  await server.services.records.write(shop.business.id, function* (ctx) {
    ctx.put("sales", { ...(yield* ctx.need("sales", sold.id)), clientName: "Kim Lee" });
  });
  const rows = server.services.db.selectFrom("saleWords").select("word").where("businessId", "=", shop.business.id);
  const words = (await rows.execute()).map(({ word }) => word).filter((word) => /^[a-z]+$/.test(word));
  assert.deepEqual(words.sort(), ["al", "cut", "kim", "lee", "walker"]);
});

test("the sample salon has sales, a refund and a gift card", async () => {
  const owner = server.actAs((await server.request("POST", "/auth/sample", {})).body);
  const sales = await owner.records("sales");
  assert.ok(sales.length > 20 && sales.every(({ status, needsReview }) => status === "paid" && !needsReview));
  assert.equal((await owner.records("refunds")).length, 1);
  assert.equal((await owner.get("/gift-cards/SAMPLE-GIFT")).body.balanceCents, 7500);
});
