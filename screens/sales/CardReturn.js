import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Sheet from "../../components/Sheet.js";
import { returnsByReader } from "../../domain/checkout/refund/refundPlan.js";
import { paymentTitle } from "../../domain/checkout/receipts/figures.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import { phone } from "../../store/phone.js";
import { dotted } from "./saleWords.js";

const STATES = {
  due: "Not returned yet",
  pending: "Waiting for the reader's answer",
  failed: "The refund did not go through",
};

function TerminalForm({ part: { refundId, paymentId }, onDone }) {
  const form = useForm(
    { approvalCode: "" },
    {
      async onSubmit({ approvalCode }) {
        const outcome = { status: "succeeded", approvalCode, alreadyTaken: true };
        await phone.dispatch("refund.settle", { refundId, paymentId, ...outcome });
        onDone();
      },
    },
  );
  return (
    <>
      <Field label="Approval code" kind="code" hint="From the terminal's slip" {...form.field("approvalCode")} />
      <Notice tone="danger" message={form.error} />
      <Button title="Record the refund" busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** A card's share of a refund, from `openCardReturns`, until the money is back on the card. */
export default function CardReturn({ part }) {
  const navigation = useNavigation();
  const money = useMoney();
  const pending = part.status === "pending";
  const [recording, setRecording] = useState(false);
  const close = () => setRecording(false);

  return (
    <Card title="Card refund">
      <ListRow
        icon="card-outline"
        tone={part.status === "failed" ? "danger" : "warning"}
        title={paymentTitle(part.payment)}
        subtitle={dotted(STATES[part.status], part.declineReason, part.practice && "Practice")}
        value={money(part.amountCents)}
      />
      {returnsByReader(part) && (
        <Button
          compact
          title={pending ? "Finish the card refund" : "Refund with the reader"}
          onPress={() => navigation.navigate("CardRefund", { saleId: part.payment.saleId })}
        />
      )}
      {!pending && (
        <Button compact variant="secondary" title="Refunded on another terminal" onPress={() => setRecording(true)} />
      )}
      {recording && (
        <Sheet
          icon="card-outline"
          title={`${money(part.amountCents)} back to the card`}
          message="Record this only once the terminal has approved the refund."
          onClose={close}
        >
          <TerminalForm part={part} onDone={close} />
        </Sheet>
      )}
    </Card>
  );
}
