import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import MoneyField from "../../components/MoneyField.js";
import Row from "../../components/Row.js";

export default function ServiceStep({ form, currency }) {
  return (
    <Card>
      <Field label="Service name" placeholder="For example, Haircut" {...form.field("name")} />
      <Row even>
        <Field label="Duration" kind="number" suffix="min" {...form.field("durationMin")} />
        <MoneyField label="Price" currency={currency} {...form.field("priceCents")} />
      </Row>
    </Card>
  );
}
