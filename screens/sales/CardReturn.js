import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Sheet from "../../components/Sheet.js";
import { returnsByReader } from "../../domain/checkout/refund/refundPlan.js";
import { paymentTitle } from "../../domain/checkout/receipts/figures.js";
import { dotted } from "../../domain/core/words.js";
import { useAwaited } from "../../hooks/useAwaited.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { answered } from "../../store/checkout/awaited.js";
import { phone } from "../../store/phone.js";
import ApprovalFields, { approvalParsers, optionalApprovalParsers } from "../reader/ApprovalFields.js";
import AwaitedNotice from "./AwaitedNotice.js";
import { describeReturns } from "./saleWords.js";
import WayBackChoice from "./WayBackChoice.js";

const STATES = {
  due: "Not returned yet",
  pending: "Waiting for the reader's answer",
  failed: "The refund did not go through",
};

function TerminalForm({ part: { refundId, paymentId, status }, onDone }) {
  const isDeclined = status === "failed";
  const form = useForm(
    { approvalCode: "" },
    {
      parsers: { approvalCode: isDeclined ? approvalParsers.approvalCode : optionalApprovalParsers.approvalCode },
      async onSubmit({ approvalCode }) {
        const outcome = { status: "succeeded", approvalCode, alreadyTaken: true };
        await phone.dispatch("refund.settle", { refundId, paymentId, ...outcome });
        onDone();
      },
    },
  );
  return (
    <>
      <ApprovalFields form={form} optional={!isDeclined} />
      <Notice tone="danger" message={form.error} />
      <Button title="Record the refund" busy={form.busy} onPress={form.submit} />
    </>
  );
}

function OtherWayForm({ details, part, onDone }) {
  const money = useMoney();
  const form = useForm(
    { method: "cash" },
    {
      async onSubmit({ method }) {
        const data = { refundId: part.refundId, paymentId: part.paymentId, status: "succeeded", method };
        await answered(phone.dispatchOnline([{ type: "refund.settle", data }]));
        onDone();
      },
    },
  );
  return (
    <>
      <WayBackChoice sale={details.sale} {...form.field("method")} />
      <Notice message={describeReturns(details, [{ ...part, method: form.values.method }], money)} />
      <Notice tone="danger" message={form.error} />
      <Button title="Record the refund" busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** A card's share of a refund, from `openCardReturns`, until the money is back on the card. */
export default function CardReturn({ details, part }) {
  const navigation = useNavigation();
  const money = useMoney();
  const choosesWay = useMay("refund");
  const pending = part.status === "pending";
  const [recording, setRecording] = useState(null);
  const close = () => setRecording(null);
  const awaited = useAwaited(part.refundId);

  return (
    <Card title="Card refund">
      <ListRow
        icon="card-outline"
        tone={part.status === "failed" ? "danger" : "warning"}
        title={paymentTitle(part.payment)}
        subtitle={dotted(STATES[part.status], part.declineReason, part.practice && "Practice")}
        value={money(part.amountCents)}
      />
      {awaited && <AwaitedNotice change={awaited} />}
      {!awaited && returnsByReader(part) && (
        <Button
          compact
          title={pending ? "Finish the card refund" : "Refund with the reader"}
          onPress={() => navigation.navigate("CardRefund", { saleId: part.payment.saleId })}
        />
      )}
      {!awaited && !pending && (
        <Button
          compact
          variant="secondary"
          title="Refunded on another terminal"
          onPress={() => setRecording("terminal")}
        />
      )}
      {!awaited && !pending && !part.practice && choosesWay && (
        <Button compact variant="plain" title="Give it back another way" onPress={() => setRecording("other")} />
      )}
      {recording === "other" && (
        <Sheet icon="return-down-back-outline" title="Give it back another way" onClose={close}>
          <OtherWayForm details={details} part={part} onDone={close} />
        </Sheet>
      )}
      {recording === "terminal" && (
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
