import { amountText, symbolOf } from "../domain/money/currency.js";
import Field from "./Field.js";

/** A typed amount. Its value is text: read it with `parseAmount`. */
export default function MoneyField({ currency, ...props }) {
  return <Field kind="decimal" prefix={symbolOf(currency)} placeholder={amountText(0, currency)} {...props} />;
}
