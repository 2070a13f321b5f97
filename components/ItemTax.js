import { StyleSheet, View } from "react-native";

import { parsePercent } from "../domain/money/typedNumbers.js";
import { useBusiness } from "../hooks/useBusiness.js";
import { orWhenEmpty } from "../hooks/useForm.js";
import { space } from "../theme/index.js";
import Field from "./Field.js";
import SwitchRow from "./SwitchRow.js";

export const itemTaxValues = (item) => ({ taxable: item?.taxable ?? true, taxRatePct: String(item?.taxRatePct ?? "") });

export const parseOwnRate = orWhenEmpty(null, parsePercent);

/** How a service, product or package is taxed, as a row of its form's RowGroup. */
export default function ItemTax({ form }) {
  const { taxName, taxRatePct, pricesIncludeTax } = useBusiness();
  const { taxable } = form.values;
  return (
    <>
      <SwitchRow
        title={`Charge ${taxName || "sales tax"}`}
        subtitle={taxable && pricesIncludeTax ? "It is included in the price" : undefined}
        {...form.field("taxable")}
      />
      {(taxable || form.values.taxRatePct !== "") && (
        <View style={styles.rate}>
          <Field
            label="Its own rate (optional)"
            kind="decimal"
            suffix="%"
            placeholder={`Usually ${taxRatePct}`}
            {...form.field("taxRatePct")}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rate: { paddingBottom: space.between },
});
