import Field from "../../components/Field.js";
import { parseInput, text } from "../../domain/core/fields.js";
import { invalid } from "../../domain/core/refusal.js";
import { orWhenEmpty } from "../../hooks/useForm.js";

export const emptyApproval = { last4: "", approvalCode: "" };

const LONGEST_CODE = 12;

// The code is too short to hold a card's number, even when one is typed there by mistake.
export const approvalParsers = {
  last4(typed) {
    if (!/^\d{4}$/.test(typed.trim())) throw invalid("Enter the card's last four digits.");
    return typed.trim();
  },
  approvalCode: (typed) => parseInput(text("The approval code", LONGEST_CODE), typed),
};

export const optionalApprovalParsers = {
  last4: orWhenEmpty(null, approvalParsers.last4),
  approvalCode: orWhenEmpty(null, approvalParsers.approvalCode),
};

/** What a terminal prints for an approved card. */
export default function ApprovalFields({ form, optional }) {
  const placeholder = optional ? "Optional" : undefined;
  return (
    <>
      {"last4" in form.values && (
        <Field label="Last four digits" kind="number" placeholder={placeholder} {...form.field("last4")} />
      )}
      <Field
        label="Approval code"
        kind="code"
        placeholder={placeholder}
        hint="On the receipt, often as AUTH"
        {...form.field("approvalCode")}
      />
    </>
  );
}
