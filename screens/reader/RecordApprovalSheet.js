import Button from "../../components/Button.js";
import MoneyField from "../../components/MoneyField.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import Sheet from "../../components/Sheet.js";
import { parseAboveZero } from "../../domain/checkout/cart/amounts.js";
import { amountText } from "../../domain/money/currency.js";
import { parseAmount } from "../../domain/money/typedNumbers.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { orWhenEmpty, useForm } from "../../hooks/useForm.js";
import { cardDesk } from "../../store/cards/cards.js";
import ApprovalFields, { approvalParsers, emptyApproval } from "./ApprovalFields.js";

const EXTRAS = { tipCents: "Tip included", feeCents: "Surcharge included" };

function ApprovalForm({ attempt, onSaved }) {
  const { currency } = useBusiness();
  const { refund } = attempt;
  const extras = attempt.method === "card_reader" ? Object.keys(EXTRAS) : [];
  const forExtras = (value) => Object.fromEntries(extras.map((name) => [name, value]));
  const initial = refund
    ? { approvalCode: "" }
    : { ...emptyApproval, ...forExtras(""), amountCents: amountText(attempt.amountCents, currency) };
  const form = useForm(initial, {
    parsers: refund
      ? { approvalCode: approvalParsers.approvalCode }
      : {
          ...approvalParsers,
          ...forExtras(orWhenEmpty(0, (typed) => parseAmount(typed, currency))),
          amountCents: (typed) => parseAboveZero(typed, currency),
        },
    async onSubmit(approval) {
      await cardDesk.recordByHand(attempt, approval);
      onSaved();
    },
  });
  return (
    <>
      {!refund && <MoneyField label="Amount approved" currency={currency} {...form.field("amountCents")} />}
      {extras.length > 0 && (
        <Row even>
          {extras.map((name) => (
            <MoneyField key={name} label={EXTRAS[name]} currency={currency} {...form.field(name)} />
          ))}
        </Row>
      )}
      <ApprovalFields form={form} />
      <Notice tone="danger" message={form.error} />
      <Button title="Record approval" busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** Takes down an approval that the cashier read off a reader or another terminal. */
export default function RecordApprovalSheet({ attempt, onClose }) {
  return (
    <Sheet title="Record the approval" message="Copy it from the terminal's screen or receipt." onClose={onClose}>
      <ApprovalForm attempt={attempt} onSaved={onClose} />
    </Sheet>
  );
}
