import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import TaxInPrices from "../../components/TaxInPrices.js";
import { parsePercent } from "../../domain/money/typedNumbers.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useRecordForm } from "../../hooks/useRecordForm.js";

export default function TaxScreen() {
  const business = useBusiness();
  const initial = {
    taxRatePct: String(business.taxRatePct),
    pricesIncludeTax: business.pricesIncludeTax ?? false,
    taxName: business.taxName ?? "",
    taxNumber: business.taxNumber ?? "",
  };
  const form = useRecordForm("business.save", business, initial, { taxRatePct: parsePercent });
  return (
    <FormPage title="Sales tax" form={form}>
      <Card>
        <Field
          label="Tax rate"
          kind="decimal"
          suffix="%"
          hint="Worked out after discounts. An item can have its own rate, and earlier sales keep theirs."
          {...form.field("taxRatePct")}
        />
        <TaxInPrices form={form} currency={business.currency} />
      </Card>
      <Card title="On receipts">
        <Field label="Name of the tax" kind="name" placeholder="Tax" {...form.field("taxName")} />
        <Field label="Your tax number" kind="code" placeholder="Optional" {...form.field("taxNumber")} />
      </Card>
    </FormPage>
  );
}
