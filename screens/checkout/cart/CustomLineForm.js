import Button from "../../../components/Button.js";
import Field from "../../../components/Field.js";
import MoneyField from "../../../components/MoneyField.js";
import SwitchRow from "../../../components/SwitchRow.js";
import { parseAboveZero } from "../../../domain/checkout/cart/amounts.js";
import { parseLineName } from "../../../domain/checkout/cart/edits.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useForm } from "../../../hooks/useForm.js";

const BLANK = { name: "", unitCents: "", taxable: true };

export function TaxSwitch({ form }) {
  const { taxRatePct, taxName } = useBusiness();
  return taxRatePct > 0 && <SwitchRow title={`${taxName || "Tax"} at ${taxRatePct}%`} {...form.field("taxable")} />;
}

/** A fee, or anything else that is not in the catalogue. */
export default function CustomLineForm({ onAdd }) {
  const { currency } = useBusiness();
  const form = useForm(BLANK, {
    parsers: { name: parseLineName, unitCents: (typed) => parseAboveZero(typed, currency) },
    onSubmit(line) {
      onAdd({ kind: "custom", ...line });
      // On a tablet the form stays open beside the cart.
      for (const [name, value] of Object.entries(BLANK)) form.set(name, value);
    },
  });
  return (
    <>
      <Field label="What it is for" placeholder="Late fee" autoFocus {...form.field("name")} />
      <MoneyField label="Amount" currency={currency} onSubmitEditing={form.submit} {...form.field("unitCents")} />
      <TaxSwitch form={form} />
      <Button title="Add to the cart" onPress={form.submit} />
    </>
  );
}
