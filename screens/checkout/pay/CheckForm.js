import Button from "../../../components/Button.js";
import Field from "../../../components/Field.js";
import MoneyField from "../../../components/MoneyField.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import { parsePart } from "../../../domain/checkout/cart/amounts.js";
import { parseInput, text } from "../../../domain/core/fields.js";
import { limits } from "../../../domain/core/limits.js";
import { amountText } from "../../../domain/money/currency.js";
import { useBusiness } from "../../../hooks/useBusiness.js";
import { useForm } from "../../../hooks/useForm.js";

const checkNumber = text("The check number", limits.codeLength);

export default function CheckForm({ askedCents, dueCents, onTake }) {
  const { currency } = useBusiness();
  const form = useForm(
    { amountCents: amountText(askedCents, currency), checkNumber: "" },
    {
      parsers: {
        amountCents: (typed) => parsePart(typed, currency, dueCents),
        checkNumber: (typed) => parseInput(checkNumber, typed),
      },
      onSubmit: onTake,
    },
  );
  return (
    <>
      <Row even>
        <MoneyField label="Amount" currency={currency} {...form.field("amountCents")} />
        <Field label="Check number" kind="number" autoFocus {...form.field("checkNumber")} />
      </Row>
      <Notice tone="danger" message={form.error} />
      <Button title="Take the check" busy={form.busy} onPress={form.submit} />
    </>
  );
}
