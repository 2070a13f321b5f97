import { z } from "zod";

import { ownTaxRate } from "../business/tax.js";
import { cents, clearable, id, issuedNumber, text, wholeNumber } from "../core/fields.js";
import { limits } from "../core/limits.js";
import { clash, invalid } from "../core/refusal.js";
import { saveFields } from "../core/saveFields.js";
import { barcodeKey, productByBarcode } from "./barcode.js";
import { moveStock } from "./stock.js";

const barcodeText = issuedNumber("The barcode", limits.barcodeLength);

const OWNER_FIELDS = ["priceCents", "costCents", "taxable", "taxRatePct", "active"];

const signedCount = (label) => wholeNumber(label, -limits.stockUnits, limits.stockUnits);

const productFields = z.object({
  name: text("The product name"),
  barcode: clearable(barcodeText),
  priceCents: cents("The price"),
  costCents: cents("The cost"),
  stock: signedCount("Stock"),
  lowStockAt: wholeNumber("The low-stock level", 0, limits.stockUnits),
  taxable: z.boolean(),
  taxRatePct: ownTaxRate,
  active: z.boolean(),
});

function checkEdit(ctx, fields) {
  if (OWNER_FIELDS.some((field) => fields[field] !== undefined)) {
    ctx.require("setPrices", "Only the owner can change a product's price, cost or tax, or take it off sale.");
  }
  if (fields.stock !== undefined) throw invalid("An edit cannot set stock. Adjust the stock instead.", "stock");
}

function* checkBarcodeIsFree(ctx, { id, barcode }) {
  const holder = yield* productByBarcode(ctx, barcode);
  if (holder && holder.id !== id) {
    throw clash("barcode_in_use", `${holder.name} already has that barcode.`, { field: "barcode" });
  }
}

export const productChanges = {
  "product.save": {
    who: "member",
    input: productFields.partial().extend({ id }),
    describe: ({ name }) => (name ? `Save product ${name}` : "Edit a product"),
    *apply(ctx, fields) {
      if (yield* ctx.get("products", fields.id)) checkEdit(ctx, fields);
      if (typeof fields.taxRatePct === "number")
        ctx.require("setPrices", "Only the owner can set a product's tax rate.");
      yield* checkBarcodeIsFree(ctx, fields);
      const product = yield* saveFields(ctx, "products", fields, {
        required: ["name", "priceCents"],
        defaults: { barcode: null, costCents: 0, stock: 0, lowStockAt: 0, taxable: true, active: true },
      });
      ctx.put("products", { ...product, barcodeKey: barcodeKey(product.barcode) });
    },
  },

  "stock.adjust": {
    who: "member",
    input: z.object({ productId: id, by: signedCount("The adjustment") }),
    describe: ({ by }) => `Adjust stock by ${by}`,
    *apply(ctx, { productId, by }) {
      yield* ctx.need("products", productId);
      yield* moveStock(ctx, productId, by);
    },
  },
};
