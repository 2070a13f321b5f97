import assert from "node:assert/strict";
import { test } from "node:test";

import { bookDateOf } from "../../domain/business/pastDetails.js";
import { booksFrom } from "../../domain/checkout/books/books.js";
import { earningsReport } from "../../domain/checkout/books/earnings.js";
import { entriesOn, figuresOf } from "../../domain/checkout/books/entries.js";
import { owedReport } from "../../domain/checkout/books/owed.js";
import { tillReport } from "../../domain/checkout/books/till.js";
import { sum } from "../../domain/money/arithmetic.js";
import { addDays, daysBetween } from "../../domain/time/dates.js";
import { assertFields } from "../testing/openShop.js";
import { FIRST_DAY, randomTrade } from "../testing/randomTrade.js";
import { startTestServer } from "../testing/startTestServer.js";

const DEAREST = { USD: 20_000, JPY: 30_000, KWD: 90_000 };
const SEEDS = Number(process.env.BOOKS_SEEDS ?? 2);
const STEPS = 120;
const EVERY_DAY = { from: FIRST_DAY, to: "2027-04-30" };
const PARTS = ["revenue", "tax", "tip", "prepaid", "unsettled"];

const total = (records, field) => sum(records, (record) => record[field]);
const booksOf = (trade) => booksFrom(figuresOf(trade.read(entriesOn, EVERY_DAY)));

/** The same figures another way: from where each sale, card and client stands now, with no dates. */
function standing({ all, read }) {
  const sales = all("sales").filter(({ practice }) => !practice);
  const closed = new Set(sales.filter(({ closedAt }) => closedAt).map(({ id }) => id));
  const open = new Set(sales.filter(({ status }) => status === "open").map(({ id }) => id));
  const sold = all("saleLines").filter(({ saleId, kind }) => closed.has(saleId) && !/giftcard|deposit/.test(kind));
  const partPayments = all("payments").filter(({ saleId, status }) => open.has(saleId) && status === "succeeded");
  const due = all("refunds")
    .flatMap(({ returns }) => returns)
    .filter(({ status, practice }) => status !== "succeeded" && !practice);
  const { giftCards, credit } = read(owedReport);
  const feesOf = (records) => sum(records, ({ id, saleId = id, feeCents = 0 }) => (closed.has(saleId) ? feeCents : 0));
  const feeCents = feesOf(sales) - feesOf(all("refunds"));
  return {
    feeCents,
    revenueCents: total(sold, "netCents") - total(sold, "refundedNetCents") + feeCents,
    taxCents: total(sold, "taxCents") - total(sold, "refundedTaxCents"),
    tipCents: read(earningsReport, EVERY_DAY).total.tipCents,
    prepaidCents: giftCards.cents + credit.cents,
    unsettledCents: total([...partPayments, ...due], "amountCents") + total(all("sales"), "overpaidCents"),
  };
}

function assertBalanced(books) {
  assertFields(books, {
    moneyCents: sum(PARTS, (part) => books[`${part}Cents`]),
    revenueCents: total(books.taxes, "netCents"),
    taxCents: total(books.taxes, "taxCents"),
  });
  assert.equal(books.moneyCents, total(books.methods, "netCents"));
}

for (const [currency, dearest] of Object.entries(DEAREST)) {
  test(`in ${currency}, after every step the books balance, equal the tills, and leave earlier days alone`, () => {
    const seen = new Set();
    for (let run = 0; run < SEEDS; run += 1) {
      const seed = dearest + run;
      const trade = randomTrade(seed, currency, dearest);
      let before = [];
      for (let step = 0; step < STEPS; step += 1) {
        const offlineAt = trade.step();
        const books = booksOf(trade);
        assertBalanced(books);
        assertFields({ seed, step, ...books }, { seed, step, ...standing(trade) });

        // After a move west, tomorrow may have begun already.
        const length = daysBetween(FIRST_DAY, trade.today()) + 2;
        const tills = Array.from({ length }, (_, day) => trade.read(tillReport, addDays(FIRST_DAY, day)));
        for (const part of [...PARTS, "fee"]) assert.equal(books[`${part}Cents`], total(tills, `${part}Cents`), part);
        assert.equal(books.moneyCents, total(tills, "netCents"));

        const mayChange = [trade.today(), offlineAt && bookDateOf(trade.all("businesses")[0], offlineAt)];
        for (const [day, till] of before.slice(0, length).entries()) {
          if (!mayChange.includes(till.date)) assert.deepEqual(tills[day], till);
        }
        before = tills;
      }
      for (const { type } of trade.applied) seen.add(type);
      for (const { kind } of trade.all("refunds")) seen.add(kind);
      for (const { method } of trade.all("payments")) seen.add(method);
      if (trade.all("sales").some((sale) => sale.closedAt && sale.readerTipCents)) seen.add("a reader's tip");
      if (trade.all("refunds").some((refund) => refund.feeCents)) seen.add("a surcharge refunded");
    }
    for (const event of [
      "items",
      "void",
      "excess",
      "credit",
      "gift_card",
      "refund.settle",
      "till.move",
      "a reader's tip",
      "a surcharge refunded",
    ]) {
      assert.ok(seen.has(event), `No run had ${event}.`);
    }
  });
}

test("the server's stored tallies follow every change, and each figure is the sum of its entries", async (t) => {
  const trade = randomTrade(8, "USD", DEAREST.USD);
  const server = await startTestServer({ now: trade.time });
  t.after(() => server.close());
  const owner = await server.signIn();
  const ask = async (route, params) => (await owner.get(route, { params: { ...EVERY_DAY, ...params } })).body;

  for (let step = 0; step < STEPS; step += 1) {
    for (const change of trade.applied.splice(0)) {
      assert.equal((await owner.post("/changes", { changes: [change] })).status, 200);
    }
    const books = booksOf(trade);
    assertFields(await ask("/books"), books);
    assert.equal((await ask("/analytics")).revenueCents, books.revenueCents);
    trade.step();
  }
  const books = await ask("/books");
  for (const figure of [...PARTS, "fee", "money"]) {
    const { cents, entries } = await ask("/books/entries", { figure });
    assert.deepEqual([cents, total(entries, "cents")], Array(2).fill(books[`${figure}Cents`]), figure);
  }
});
