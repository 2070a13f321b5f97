import { lastSaleNumber } from "../checkout/sale/saleNumbers.js";
import { limits } from "../core/limits.js";
import { clash, invalid } from "../core/refusal.js";
import { fractionOf } from "../money/arithmetic.js";
import { decimalsOf } from "../money/currency.js";

const PRICED_KINDS = ["services", "products", "packages", "clientPrices", "appointments", "coupons"];

const MONEY_KINDS = {
  giftCards: "gift cards",
  clientPackages: "clients' packages",
  tills: "till counts",
  tillMoves: "cash payments in or out",
};

const inUse = (what) =>
  clash("currency_in_use", `The currency cannot change once there are ${what}.`, { field: "currency" });

function repriced(record, convert) {
  const fields = ["priceCents", "costCents", record.type === "amount" && "value"].filter((field) => record[field]);
  return {
    ...record,
    ...Object.fromEntries(fields.map((field) => [field, convert(record[field])])),
    ...(record.byStaff && { byStaff: record.byStaff.map((terms) => repriced(terms, convert)) }),
  };
}

/** Keeps every price's figure, so that 50.00 dollars becomes 50 yen. Money that has changed hands rules it out. */
export function* changeCurrency(ctx, from, to) {
  if (yield* lastSaleNumber(ctx)) throw inUse("sales");
  for (const [kind, what] of Object.entries(MONEY_KINDS)) if ((yield* ctx.all(kind)).length) throw inUse(what);
  if (decimalsOf(from) === decimalsOf(to)) return;

  function convert(cents) {
    const converted = fractionOf(cents, 10 ** decimalsOf(to), 10 ** decimalsOf(from));
    if (converted > limits.amountCents) throw invalid(`A price would be too large in ${to}.`, "currency");
    return converted;
  }
  for (const kind of PRICED_KINDS) for (const record of yield* ctx.all(kind)) ctx.put(kind, repriced(record, convert));
}
