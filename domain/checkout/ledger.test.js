import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import fc from "fast-check";

import { businessInMemory } from "../../server/testing/businessInMemory.js";
import { sum } from "../money/arithmetic.js";
import { saleDetails } from "./sale/queries.js";
import { refundableQty } from "./refund/refundPlan.js";

const NOW = "2027-01-12T15:00:00.000Z";

function openBooks(currency, { localMode = true } = {}) {
  const [businessId, staffId, clientId, service, product, offer] = Array.from({ length: 6 }, () => randomUUID());
  const { all, attempt, change, read } = businessInMemory({ businessId, staffId, localMode, now: () => NOW });

  const basics = { name: "Salon", timeZone: "UTC", currency, taxRatePct: 0, hours: { mon: [["09:00", "17:00"]] } };
  change("business.setup", { id: businessId, ownerStaffId: staffId, ownerName: "Ana", ...basics });
  change("staff.save", { id: staffId, commissionPct: 37.5 });
  change("client.save", { id: clientId, name: "Jo" });
  change("service.save", { id: service, name: "Cut", durationMin: 30, priceCents: 1 });
  change("product.save", {
    id: product,
    name: "Oil",
    barcode: "400000000039",
    priceCents: 1,
    costCents: 0,
    stock: 0,
    lowStockAt: 0,
  });
  change("package.save", { id: offer, name: "Three cuts", serviceId: service, sessions: 3, priceCents: 1 });

  const refIds = { service, product, package: offer };
  return {
    all,
    attempt,
    change,
    detailsOf: ({ id }) => read(saleDetails, id),
    saleFrom: ({ lines, ...terms }) => ({
      id: randomUUID(),
      clientId,
      staffId,
      ...terms,
      lines: lines.map((line) => ({ id: randomUUID(), refId: refIds[line.kind] ?? randomUUID(), ...line })),
    }),
  };
}

const paymentFor = (sale, fields) => ({
  id: randomUUID(),
  saleId: sale.id,
  method: "cash",
  status: "succeeded",
  ...fields,
});

const rate = fc.integer({ min: 0, max: 1_000_000 }).map((steps) => steps / 10_000);

const cartsUpTo = (dearest) =>
  fc.record({
    lines: fc.array(
      fc.record({
        kind: fc.constantFrom("service", "product", "giftcard", "package"),
        qty: fc.integer({ min: 1, max: 4 }),
        unitCents: fc.integer({ min: 1, max: dearest }),
        taxable: fc.boolean(),
        taxRatePct: fc.option(rate, { freq: 2 }),
      }),
      { minLength: 1, maxLength: 5 },
    ),
    discountType: fc.constant("percent"),
    discountValue: rate,
    taxRatePct: rate,
    pricesIncludeTax: fc.boolean(),
    tipCents: fc.nat(dearest),
  });

const CURRENCIES = { USD: 50_000, JPY: 30_000, KWD: 900_000 };
const RUNS = { seed: 4, numRuns: 60 };

for (const [currency, dearest] of Object.entries(CURRENCIES)) {
  test(`in ${currency}, lines add up to the total, and refunding unit by unit undoes the whole sale`, () => {
    fc.assert(
      fc.property(cartsUpTo(dearest), (cart) => {
        const books = openBooks(currency);
        const data = books.saleFrom(cart);
        books.change("sale.save", data);
        const { sale, lines } = books.detailsOf(data);
        assert.equal(sum(lines, (line) => line.netCents + line.taxCents) + sale.tipCents, sale.totalCents);
        assert.equal(
          sum(lines, (line) => line.netCents),
          sale.subtotalCents - sale.discountCents - (sale.pricesIncludeTax ? sale.taxCents : 0),
        );

        books.change("payment.record", paymentFor(sale, { amountCents: sale.totalCents }));
        const units = lines.flatMap(({ id, qty }) => Array(qty).fill({ lineId: id, qty: 1 }));
        units.forEach((unit, index) => {
          books.change("sale.refund", { id: randomUUID(), saleId: sale.id, lines: [unit], refundTip: index === 0 });
        });

        const total = (kind, field) => sum(books.all(kind), (record) => record[field]);
        assert.deepEqual(
          [total("refunds", "amountCents"), total("refunds", "taxCents")],
          [sale.totalCents, sale.taxCents],
        );
        const undone = {
          products: "stock",
          giftCards: "balanceCents",
          clientPackages: "remaining",
          clients: "totalSpendCents",
          commissions: "amountCents",
        };
        for (const [kind, field] of Object.entries(undone)) assert.equal(total(kind, field), 0, kind);
        assert.equal(books.detailsOf(sale).sale.status, "refunded");
      }),
      RUNS,
    );
  });

  test(`in ${currency}, whatever is tried, refunds never exceed payments and no balance goes negative`, () => {
    const action = fc.constantFrom("cash", "gift", "gift", "taken", "session", "refund", "refund", "void", "review");
    const steps = fc.array(fc.tuple(action, fc.nat(), fc.nat(dearest)), { minLength: 10, maxLength: 30 });
    fc.assert(
      fc.property(fc.array(cartsUpTo(dearest), { minLength: 2, maxLength: 4 }), steps, (carts, script) => {
        const books = openBooks(currency);
        const sales = carts.map(books.saleFrom);
        for (const sale of sales) books.change("sale.save", sale);

        for (const [name, pick, amount] of script) {
          const oneOf = (items) => items[pick % items.length];
          const { sale, lines, dueCents } = books.detailsOf(sales[amount % sales.length]);
          const pay = (fields) => books.attempt("payment.record", paymentFor(sale, fields));
          const actions = {
            cash: () => pay({ amountCents: dueCents }),
            gift: () =>
              pay({
                method: "gift_card",
                giftCardCode: oneOf(books.all("giftCards"))?.code,
                amountCents: Math.min(amount, dueCents),
              }),
            taken: () => pay({ amountCents: amount, alreadyTaken: true }),
            session() {
              const line = {
                kind: "service",
                qty: 2,
                unitCents: 0,
                clientPackageId: oneOf(books.all("clientPackages"))?.id,
              };
              const visit = books.saleFrom({ lines: [line], taxRatePct: 0, tipCents: 1, alreadyTaken: true });
              books.change("sale.save", visit);
              books.change("payment.record", paymentFor(visit, { amountCents: 1, alreadyTaken: true }));
              sales.push(visit);
            },
            refund: () =>
              books.attempt("sale.refund", {
                id: randomUUID(),
                saleId: sale.id,
                refundTip: pick % 2 === 0,
                lines: [{ lineId: oneOf(lines).id, qty: 1 + (pick % (refundableQty(oneOf(lines)) + 1)) }],
              }),
            void: () => books.attempt("sale.void", { id: sale.id }),
            review: () => books.attempt("sale.review", { id: sale.id, refundExcess: sale.overpaidCents > 0 }),
          };
          actions[name]();

          assert.ok(books.all("giftCards").every(({ balanceCents }) => balanceCents >= 0));
          assert.ok(books.all("clientPackages").every(({ remaining }) => remaining >= 0));
          assert.ok(books.all("clients").every(({ totalSpendCents }) => totalSpendCents >= 0));
          const { refunds, paidCents } = books.detailsOf(sale);
          assert.ok(sum(refunds, ({ amountCents }) => amountCents) <= paidCents);
          for (const refund of refunds)
            assert.equal(
              sum(refund.returns, (part) => part.amountCents),
              refund.amountCents,
            );
        }
      }),
      RUNS,
    );
  });
}

test("a practice payment is refused outside local mode", () => {
  const books = openBooks("USD", { localMode: false });
  const sale = books.saleFrom({ lines: [{ kind: "service", qty: 1, unitCents: 500 }], taxRatePct: 0 });
  books.change("sale.save", sale);
  const refusal = books.attempt(
    "payment.record",
    paymentFor(sale, { method: "card_reader", amountCents: 500, practice: true }),
  );
  assert.deepEqual([refusal.status, books.all("payments")], [403, []]);
});
