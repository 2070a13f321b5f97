import { useState } from "react";

import { currencyCodes, symbolOf } from "../domain/money/currency.js";
import { zoneOptions } from "../domain/time/zoneNames.js";
import Row from "./Row.js";
import SelectField from "./SelectField.js";

const currencyOptions = (first) =>
  [...new Set([first, ...currencyCodes])].map((code) => ({ value: code, title: code }));

/** The `timeZone` and `currency` of a business's form. */
export default function RegionFields({ form }) {
  const { timeZone, currency } = form.values;
  const [options] = useState(() => ({ zones: zoneOptions(timeZone), currencies: currencyOptions(currency) }));
  return (
    <Row even>
      <SelectField label="Time zone" options={options.zones} {...form.field("timeZone")} />
      <SelectField
        label="Currency"
        options={options.currencies}
        hint={`Shown as ${symbolOf(currency)}`}
        {...form.field("currency")}
      />
    </Row>
  );
}
