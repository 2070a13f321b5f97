import { useState } from "react";

import AmountRow from "../../components/AmountRow.js";
import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import ItemTax, { itemTaxValues, parseOwnRate } from "../../components/ItemTax.js";
import ListRow from "../../components/ListRow.js";
import MoneyField from "../../components/MoneyField.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import SwitchRow from "../../components/SwitchRow.js";
import { amountText } from "../../domain/money/currency.js";
import { parseAmount, parseWholeNumber } from "../../domain/money/typedNumbers.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { orWhenEmpty } from "../../hooks/useForm.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useRecordForm } from "../../hooks/useRecordForm.js";
import { useRecord } from "../../hooks/useRecords.js";
import AdjustStockSheet from "./AdjustStockSheet.js";
import StockPill from "./StockPill.js";

const BLANK = { name: "", priceCents: "", costCents: "", stock: "", lowStockAt: "" };

const valuesOf = ({ name, barcode, priceCents, costCents = 0, lowStockAt, active }, currency) => ({
  name,
  barcode: barcode ?? "",
  lowStockAt: String(lowStockAt),
  active,
  priceCents: amountText(priceCents, currency),
  costCents: amountText(costCents, currency),
});

function useProductForm(product, barcode) {
  const { currency } = useBusiness();
  const amount = (typed) => parseAmount(typed, currency);
  const count = orWhenEmpty(0, parseWholeNumber);
  const values = product ? valuesOf(product, currency) : { ...BLANK, barcode };
  return useRecordForm(
    "product.save",
    product,
    { ...values, ...itemTaxValues(product) },
    {
      taxRatePct: parseOwnRate,
      priceCents: amount,
      costCents: orWhenEmpty(0, amount),
      lowStockAt: count,
      ...(!product && { stock: count }),
    },
  );
}

export default function ProductFormScreen({ route }) {
  const { id, barcode = "" } = route.params ?? {};
  const product = useRecord("products", id);
  const { currency } = useBusiness();
  const money = useMoney();
  const setsPrices = useMay("setPrices");
  const [adjusting, setAdjusting] = useState(false);
  const form = useProductForm(product, barcode);

  return (
    <FormPage title={product ? "Product" : "New product"} form={form}>
      {!product && barcode !== "" && <Notice icon="barcode-outline" message="No product has this barcode yet." />}
      {product && (
        <ListRow
          card
          icon="swap-vertical-outline"
          title="Adjust stock"
          trailing={<StockPill product={product} />}
          onPress={() => setAdjusting(true)}
        />
      )}
      <Card>
        <Field label="Product name" {...form.field("name")} />
        <Field label="Barcode" kind="code" placeholder="Optional" {...form.field("barcode")} />
        {setsPrices || !product ? (
          <Row even>
            <MoneyField label="Price" currency={currency} {...form.field("priceCents")} />
            {setsPrices && <MoneyField label="Cost" currency={currency} {...form.field("costCents")} />}
          </Row>
        ) : (
          <AmountRow strong label="Price, set by the owner" value={money(product.priceCents)} />
        )}
        <Row even>
          {!product && <Field label="Stock" kind="number" placeholder="0" {...form.field("stock")} />}
          <Field label="Low stock at" kind="number" placeholder="0" {...form.field("lowStockAt")} />
        </Row>
      </Card>
      {setsPrices && (
        <RowGroup>
          <ItemTax form={form} />
          {product && <SwitchRow title="On sale" subtitle="Listed at checkout" {...form.field("active")} />}
        </RowGroup>
      )}
      {adjusting && <AdjustStockSheet productId={id} onClose={() => setAdjusting(false)} />}
    </FormPage>
  );
}
