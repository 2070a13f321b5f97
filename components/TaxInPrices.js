import { exampleOfTax } from "../domain/checkout/receipts/taxExample.js";
import SwitchRow from "./SwitchRow.js";

/** The `pricesIncludeTax` of a business's form, with what it means at the rate that has been typed. */
export default function TaxInPrices({ form, currency }) {
  return (
    <SwitchRow
      title="Prices include tax"
      subtitle={exampleOfTax({ ...form.values, currency })}
      {...form.field("pricesIncludeTax")}
    />
  );
}
