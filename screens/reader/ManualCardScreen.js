import { useState } from "react";

import Card from "../../components/Card.js";
import ChipChoice from "../../components/ChipChoice.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import { amountForCard } from "../../domain/checkout/payment/cardAmounts.js";
import { clash } from "../../domain/core/refusal.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useCanPractise } from "../../hooks/useCardReader.js";
import { useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { readTypedCard } from "../../reader/typedCard.js";
import { cardDesk } from "../../store/cards/cards.js";
import { phone } from "../../store/phone.js";
import ApprovalFields, { approvalParsers, emptyApproval } from "./ApprovalFields.js";
import MissingSale from "./MissingSale.js";
import SaleBalance from "./SaleBalance.js";
import { useCardSale, useReturnToSale } from "./useCardSale.js";
import { describeView } from "./wording.js";

const TITLE = "Manual card";
const WAYS = [
  { value: "terminal", title: "Taken on another terminal" },
  { value: "typed", title: "Type card" },
];
// Keeps what is typed out of the keyboard's and the browser's memory.
const PRIVATE = { kind: "number", autoComplete: "off", autoCorrect: false, importantForAutofill: "no" };

function TypedCardFields({ form }) {
  return (
    <>
      <Field label="Card number" maxLength={23} {...PRIVATE} {...form.field("number")} />
      <Row even>
        <Field label="Expiry" placeholder="MM/YY" maxLength={7} {...PRIVATE} {...form.field("expiry")} />
        <Field label="Security code" maxLength={4} secureTextEntry {...PRIVATE} {...form.field("code")} />
      </Row>
    </>
  );
}

function ManualCard({ params, details }) {
  const { saleId } = params;
  const money = useMoney();
  const canType = useCanPractise();
  const returnToSale = useReturnToSale(saleId);
  const [way, setWay] = useState("terminal");
  const [paymentId] = useState(phone.newId);
  const [amountCents] = useState(() => amountForCard(params.amountCents, details.dueCents));

  const onTerminal = useForm(emptyApproval, {
    parsers: approvalParsers,
    async onSubmit(approval) {
      // The other terminal has the money, so this queues like cash when the connection drops.
      const taken = { method: "card_manual", status: "succeeded", alreadyTaken: true };
      await phone.dispatch("payment.record", { id: paymentId, saleId, amountCents, ...taken, ...approval });
      leave(returnToSale);
    },
  });
  const typed = useForm(
    { number: "", expiry: "", code: "" },
    {
      async onSubmit(fields) {
        await cardDesk.charge({ saleId, amountCents, card: readTypedCard(fields) });
        const view = cardDesk.state.getState()[saleId];
        if (view.outcome?.status !== "succeeded") throw clash("not_approved", describeView(view, money).detail);
        leave(returnToSale);
      },
    },
  );
  const leave = useLeaveGuard(onTerminal.dirty || typed.dirty);
  const amount = money(amountCents);
  const isTyped = way === "typed";

  return (
    <FormPage
      title={TITLE}
      form={isTyped ? typed : onTerminal}
      submitLabel={`${isTyped ? "Charge" : "Record"} ${amount}`}
    >
      {canType && <ChipChoice label="How the card is taken" options={WAYS} value={way} onChange={setWay} />}
      {isTyped ? (
        <Notice tone="warning" message="Practice: no money moves. Try 4242 4242 4242 4242." />
      ) : (
        <Notice message={`Take ${amount} on your own card terminal, then copy these from its receipt.`} />
      )}
      <Card>{isTyped ? <TypedCardFields form={typed} /> : <ApprovalFields form={onTerminal} />}</Card>
      <SaleBalance details={details} />
    </FormPage>
  );
}

export default function ManualCardScreen({ route: { params = {} } }) {
  const { details } = useCardSale(params.saleId);
  return details ? <ManualCard params={params} details={details} /> : <MissingSale title={TITLE} />;
}
