import { percent } from "../../core/fields.js";
import { soFar } from "../../core/soFar.js";
import { formatMoney } from "../../money/currency.js";
import { parsePercent } from "../../money/typedNumbers.js";
import { saleTotals } from "../sale/totals.js";

const LINE = { kind: "service", qty: 1, unitCents: 5000 };
const rate = percent("The tax rate");

/** "A €50.00 price costs the client €50.00, of which €7.98 is tax", for a rate as it has been typed so far. */
export function exampleOfTax({ taxRatePct: typed, pricesIncludeTax, currency }) {
  const taxRatePct = rate.safeParse(soFar(parsePercent, typed)).data;
  if (!taxRatePct) return pricesIncludeTax ? "The client pays the price as shown" : "Tax is added at checkout";
  const { totalCents, taxCents } = saleTotals({ taxRatePct, pricesIncludeTax, lines: [LINE] });
  const [price, total, tax] = [LINE.unitCents, totalCents, taxCents].map((cents) => formatMoney(cents, currency));
  return `A ${price} price costs the client ${total}, of which ${tax} is tax`;
}
