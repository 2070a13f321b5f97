import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import { parsePercent } from "../../domain/money/typedNumbers.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useRecordForm } from "../../hooks/useRecordForm.js";

export default function TaxScreen() {
  const business = useBusiness();
  const initial = { taxRatePct: String(business.taxRatePct) };
  const form = useRecordForm("business.save", business, initial, { taxRatePct: parsePercent });
  return (
    <FormPage title="Sales tax" form={form}>
      <Card>
        <Field
          label="Tax rate"
          kind="decimal"
          suffix="%"
          hint="Added after discounts. Gift cards are never taxed, and earlier sales keep their rate."
          {...form.field("taxRatePct")}
        />
      </Card>
    </FormPage>
  );
}
