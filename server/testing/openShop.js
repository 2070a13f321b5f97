import assert from "node:assert/strict";

import { saleTotals } from "../../domain/checkout/sale/totals.js";
import { newId } from "./testClient.js";

/** Checks that `attempt` was refused with this status and, if given, these words. */
export async function assertRefused(attempt, status, words = /./) {
  const response = await attempt;
  assert.equal(response.status, status, JSON.stringify(response.body));
  assert.match(response.body.error.message, words);
}

/** A test salon with a client, a 20.00 shampoo with 5 in stock, and short ways to write sales and payments. */
export async function openShop(server, business) {
  const salon = await server.createSalon(business);
  const { owner, service } = salon;
  const client = await salon.addClient();
  const product = await owner.change("product.save", {
    id: newId(),
    name: "Shampoo",
    barcode: "036000291452",
    priceCents: 2000,
    costCents: 900,
    stock: 5,
    lowStockAt: 1,
  });
  const lineOf = (kind, refId, unitCents, fields) => ({
    id: newId(),
    kind,
    refId,
    qty: 1,
    unitCents,
    taxable: true,
    ...fields,
  });

  const shop = {
    ...salon,
    client,
    product,
    lineOf,
    cut: (fields) => lineOf("service", service.id, 5000, fields),
    shampoo: (fields) => lineOf("product", product.id, 2000, fields),
    giftCard: (unitCents, fields) => lineOf("giftcard", newId(), unitCents, fields),

    /** The data of a `sale.save`. */
    cart: (lines, fields, seller = owner) => ({
      id: newId(),
      clientId: client.id,
      staffId: seller.user.staffId,
      taxRatePct: salon.business.taxRatePct,
      discountType: "none",
      discountValue: 0,
      tipCents: 0,
      lines,
      ...fields,
    }),

    /** The data of a `payment.record`: the whole total in cash, unless `fields` say otherwise. */
    payment: (sale, fields) => ({
      id: newId(),
      saleId: sale.id,
      method: "cash",
      amountCents: saleTotals(sale).totalCents,
      status: "succeeded",
      ...fields,
    }),

    open: (lines, fields, seller = owner) => seller.change("sale.save", shop.cart(lines, fields, seller)),
    pay: (sale, fields, seller = owner) => seller.change("payment.record", shop.payment(sale, fields)),

    async sell(lines, fields, seller = owner) {
      const sale = await shop.open(lines, fields, seller);
      await shop.pay(sale, {}, seller);
      return sale;
    },

    /** The data of a `sale.refund`, for one unit of each of `lines` unless `each` says otherwise. */
    refundOf: (sale, lines, each, fields) => ({
      id: newId(),
      saleId: sale.id,
      lines: lines.map(({ id }) => ({ lineId: id, qty: 1, ...each })),
      ...fields,
    }),

    async refund(...args) {
      return owner.record("refunds", (await owner.change("sale.refund", shop.refundOf(...args))).id);
    },

    book: (fields) =>
      owner.change("appointment.book", {
        id: newId(),
        clientId: client.id,
        serviceId: service.id,
        staffId: owner.user.staffId,
        start: "2027-06-01T14:00:00Z",
        ...fields,
      }),

    stored: ({ id }) => owner.record("sales", id),
    childrenOf: async (kind, { id }) => (await owner.records(kind)).filter(({ saleId }) => saleId === id),
    stock: async () => (await owner.record("products", product.id)).stock,
    spend: async () => (await owner.record("clients", client.id)).totalSpendCents,
  };
  return shop;
}

/** Checks the fields that `expected` names, and ignores the rest. */
export function assertFields(record, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((field) => [field, record?.[field]])), expected);
}
