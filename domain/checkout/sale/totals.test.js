import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { percentOf, sum } from "../../money/arithmetic.js";
import { commissionBase } from "./commissions.js";
import { checkFigures, saleTotals, takeCash, taxesOf, tipChoices } from "./totals.js";

const carts = JSON.parse(readFileSync(new URL("carts.fixture.json", import.meta.url), "utf8"));

const line = (kind, unitCents, fields) => ({ kind, qty: 1, unitCents, taxable: true, ...fields });
const totalsOf = (lines, fields) => saleTotals({ lines, staffId: "ana", taxRatePct: 8, ...fields });
const tenPercentOff = { discountType: "percent", discountValue: 10 };

carts.forEach(({ cart, expected }, index) => {
  test(`cart ${index + 1} is right to the cent`, () => {
    const { lines, subtotalCents, discountCents, couponCents, taxCents, totalCents } = saleTotals(cart);
    const services = lines.filter(({ kind }) => kind === "service");
    assert.deepEqual(
      {
        subtotalCents,
        discountCents,
        couponCents,
        taxCents,
        totalCents,
        commissionCents: percentOf(sum(services, commissionBase), cart.commissionPct),
        lineNetCents: lines.map(({ netCents }) => netCents),
        lineTaxCents: lines.map((each) => each.taxCents),
      },
      expected,
    );
  });
});

test("acceptance 5, 100.00 less 10% with 8% tax and an 18% tip is 115.20", () => {
  const lines = [line("service", 10000)];
  const tips = tipChoices(totalsOf(lines, tenPercentOff));
  assert.deepEqual(
    tips.map(({ cents }) => cents),
    [1500, 1800, 2000],
  );
  assert.equal(totalsOf(lines, { ...tenPercentOff, tipCents: 1800 }).totalCents, 11520);
});

test("a discount's leftover cents go to the earlier lines", () => {
  const totals = totalsOf(Array(3).fill(line("service", 995)), { ...tenPercentOff, taxRatePct: 5 });
  assert.deepEqual(
    totals.lines.map(({ netCents }) => 995 - netCents),
    [100, 100, 99],
  );
  assert.deepEqual([totals.taxCents, totals.totalCents], [134, 2820]);
});

test("tip buttons count package sessions, and with no service, the subtotal less gift cards", () => {
  const session = line("service", 0, { clientPackageId: "p", sessionCents: 4000 });
  assert.equal(totalsOf([session, line("product", 2000)]).tipBaseCents, 4000);
  assert.equal(totalsOf([line("product", 2000), line("giftcard", 5000)]).tipBaseCents, 2000);
});

test("the tip is shared by service value, or goes to the sale's staff member", () => {
  const services = [line("service", 6000), line("service", 4000, { staffId: "ben" })];
  assert.deepEqual(totalsOf(services, { tipCents: 2000 }).tips, [
    { staffId: "ana", cents: 1200 },
    { staffId: "ben", cents: 800 },
  ]);
  assert.deepEqual(totalsOf([line("product", 900, { staffId: "ben" })], { tipCents: 100 }).tips, [
    { staffId: "ana", cents: 100 },
  ]);
});

test("cash above what is due becomes change", () => {
  assert.deepEqual(takeCash(3200, 5000), { amountCents: 3200, tenderedCents: 5000, changeCents: 1800 });
  assert.deepEqual(takeCash(3200, 1000), { amountCents: 1000, tenderedCents: 1000, changeCents: 0 });
});

test("prices that include tax: 50.00 at 19% and 10.70 at 7% are 60.70", () => {
  const sale = { taxRatePct: 19, pricesIncludeTax: true };
  const { totalCents, lines } = totalsOf([line("service", 5000), line("product", 1070, { taxRatePct: 7 })], sale);
  assert.equal(totalCents, 6070);
  assert.deepEqual(taxesOf(sale, lines), [
    { ratePct: 19, netCents: 4202, taxCents: 798 },
    { ratePct: 7, netCents: 1000, taxCents: 70 },
  ]);
  assert.equal(percentOf(commissionBase(lines[0]), 40), 1681);
});

test("tax is rounded once for each rate, and a rate of 0 is not the sale's", () => {
  const own = (taxRatePct) => line("product", 105, { taxRatePct });
  const { lines, totalCents } = totalsOf([own(5), own(null), own(5), own(8), own(0)]);
  assert.deepEqual(
    lines.map(({ taxCents }) => taxCents),
    [6, 9, 5, 8, 0],
  );
  assert.equal(totalCents, 553);
});

test("a deposit takes no part in discounts, tax or tips", () => {
  const lines = [line("deposit", 3000), line("custom", 2000)];
  const totals = totalsOf(lines, { ...tenPercentOff, coupon: { type: "amount", value: 800 } });
  assert.deepEqual(
    [totals.discountCents, totals.taxCents, totals.tipBaseCents, totals.totalCents],
    [200, 80, 2000, 4080],
  );
  assert.equal(totalsOf(lines, { coupon: { type: "amount", value: 9000 } }).totalCents, 3000);
  assert.throws(() => checkFigures({ lines, discountType: "amount", discountValue: 2001 }), /more than the subtotal/);
});
