import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import RegionFields from "../../components/RegionFields.js";
import TaxInPrices from "../../components/TaxInPrices.js";

export default function BusinessStep({ form }) {
  return (
    <Card>
      <Field label="Business name" kind="name" {...form.field("name")} />
      <Field label="Your name" kind="name" autoComplete="name" {...form.field("ownerName")} />
      <RegionFields form={form} />
      <Field
        label={form.values.taxName ?? "Sales tax"}
        kind="decimal"
        placeholder="0"
        suffix="%"
        {...form.field("taxRatePct")}
      />
      {form.values.taxRatePct ? <TaxInPrices form={form} currency={form.values.currency} /> : null}
    </Card>
  );
}
