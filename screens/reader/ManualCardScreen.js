import { useState } from "react";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ChipChoice from "../../components/ChipChoice.js";
import EmptyState from "../../components/EmptyState.js";
import Field from "../../components/Field.js";
import FormPage from "../../components/FormPage.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Row from "../../components/Row.js";
import { isPaidElsewhere } from "../../domain/checkout/cart/describeLine.js";
import { amountForCard, cardCharge } from "../../domain/checkout/payment/cardAmounts.js";
import { clash } from "../../domain/core/refusal.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useCanPractise } from "../../hooks/useCardReader.js";
import { useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useQuery } from "../../hooks/useRecords.js";
import { readTypedCard } from "../../reader/typedCard.js";
import { cardDesk } from "../../store/cards/cards.js";
import { phone } from "../../store/phone.js";
import ApprovalFields, { emptyApproval, optionalApprovalParsers } from "./ApprovalFields.js";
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

/** Why the amount that this screen opened with must no longer be asked for, or null. */
function whyNotDue({ sale, dueCents, pending }, paidElsewhere, amountCents, money) {
  if (sale.status !== "open") return `This sale has been ${sale.status}`;
  if (paidElsewhere) return "Another sale has taken money for this appointment";
  if (pending) return "Another card payment is in progress";
  return dueCents < amountCents ? `Only ${money(dueCents)} is due now` : null;
}

function ManualCard({ params, details }) {
  const { saleId } = params;
  const money = useMoney();
  const canType = useCanPractise();
  // A sale that began as practice takes no real money.
  const isPractice = canType && details.sale.practice;
  const returnToSale = useReturnToSale(saleId);
  const [way, setWay] = useState(isPractice ? "typed" : "terminal");
  const [isPaying, setPaying] = useState(false);
  const paidElsewhere = useQuery(isPaidElsewhere, saleId);
  const [paymentId] = useState(phone.newId);
  const [askedCents] = useState(() => amountForCard(params.amountCents, details.dueCents));
  const isTyped = way === "typed";
  const { amountCents, balance } = cardCharge(details, askedCents, isTyped);

  const onTerminal = useForm(emptyApproval, {
    parsers: optionalApprovalParsers,
    onSubmit: (approval) =>
      pay(() => {
        // The other terminal has the money, so this queues like cash when the connection drops.
        const taken = { method: "card_manual", status: "succeeded", alreadyTaken: true };
        return phone.dispatch("payment.record", { id: paymentId, saleId, amountCents, ...taken, ...approval });
      }),
  });
  const typed = useForm(
    { number: "", expiry: "", code: "" },
    {
      onSubmit: (fields) =>
        pay(async () => {
          await cardDesk.charge({ saleId, amountCents, card: readTypedCard(fields) });
          const view = cardDesk.state.getState()[saleId];
          if (view.outcome?.status !== "succeeded") throw clash("not_approved", describeView(view, money).detail);
        }),
    },
  );
  const leave = useLeaveGuard(onTerminal.dirty || typed.dirty);
  const amount = money(amountCents);

  /** This screen's own payment changes the sale too, and must not read as another phone's. */
  function pay(take) {
    setPaying(true);
    return take().then(
      () => leave(returnToSale),
      (error) => {
        setPaying(false);
        throw error;
      },
    );
  }

  const notDue = !isPaying && whyNotDue(balance, paidElsewhere, amountCents, money);
  if (notDue) {
    return (
      <Page title={TITLE} footer={<Button title="Back to the sale" onPress={() => leave(returnToSale)} />}>
        <EmptyState icon="hand-left-outline" tone="warning" title={notDue} message="Do not charge the card.">
          {amountCents > 0 && !isTyped && (
            <Button compact variant="secondary" title={`I already did: record ${amount}`} onPress={onTerminal.submit} />
          )}
        </EmptyState>
      </Page>
    );
  }

  return (
    <FormPage
      title={TITLE}
      form={isTyped ? typed : onTerminal}
      submitLabel={`${isTyped ? "Charge" : "Record"} ${amount}`}
    >
      {canType && !isPractice && (
        <ChipChoice label="How the card is taken" options={WAYS} value={way} onChange={setWay} />
      )}
      {isTyped ? (
        <Notice tone="warning" message="Practice: no money moves. Try 4242 4242 4242 4242." />
      ) : (
        <Notice message={`Take ${amount} on your own card terminal, then record it here.`} />
      )}
      <Card>{isTyped ? <TypedCardFields form={typed} /> : <ApprovalFields optional form={onTerminal} />}</Card>
      <SaleBalance details={balance} />
    </FormPage>
  );
}

export default function ManualCardScreen({ route: { params = {} } }) {
  const { details } = useCardSale(params.saleId);
  return details ? <ManualCard params={params} details={details} /> : <MissingSale title={TITLE} />;
}
