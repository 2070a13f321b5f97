import { useState } from "react";

import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import { openCardReturns, returnsByReader } from "../../domain/checkout/refund/refundPlan.js";
import { messageOf, useAction } from "../../hooks/useAction.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useCardReader } from "../../hooks/useCardReader.js";
import { PRACTICE_READER } from "../../reader/createLocalReader.js";
import { isPracticeReader } from "../../reader/readerIds.js";
import { attemptOfReturn, canReverse, readerForReturn } from "../../store/cards/cardAttempts.js";
import { cardDesk } from "../../store/cards/cards.js";
import AttemptActions from "./AttemptActions.js";
import AttemptStage from "./AttemptStage.js";
import MissingSale from "./MissingSale.js";
import PairedReader from "./PairedReader.js";
import { useCardSale } from "./useCardSale.js";
import { cardName, describeView, ON_ANOTHER_PHONE } from "./wording.js";

const TITLE = "Card refund";

function StartActions({ part, onPair }) {
  const { paired } = useCardReader();
  const [error, setError] = useState(null);
  const [refund] = useAction(
    () => cardDesk.refund(part),
    (problem) => setError(messageOf(problem)),
  );
  const ready = part.practice || (paired && !paired.practice);
  const readerId = readerForReturn(part, paired?.id);
  const paysAnyCard = ready && readerId !== PRACTICE_READER.id && !canReverse(part, readerId);
  return (
    <>
      {paysAnyCard && (
        <Notice
          tone="warning"
          message={`The reader can't undo this payment, so it will pay whichever card is presented. Check that it is the ${cardName(part.payment)}.`}
        />
      )}
      <Notice tone="danger" message={error} />
      <Button title={ready ? "Refund to the card" : "Pair a reader"} onPress={ready ? refund : onPair} />
    </>
  );
}

/** A reversal's answer names no card, since it can only be the payment's own. */
function withItsCard(view, { payments }) {
  const { attempt, outcome } = view;
  if (!outcome || !attempt.refund?.reverse) return view;
  const { brand, last4 } = payments.find(({ id }) => id === attempt.refund.paymentId);
  return { ...view, outcome: { ...outcome, brand, last4 } };
}

/** Sends what a sale's refunds owe back to its cards, one card at a time. */
export default function CardRefundScreen({ navigation, route: { params = {} } }) {
  const money = useMoney();
  const { details, view: ownView } = useCardSale(params.saleId);
  if (!details) return <MissingSale title={TITLE} />;

  const parts = openCardReturns(details).filter(returnsByReader);
  const part = parts.find(({ status }) => status === "pending") ?? parts[0];
  const elsewhere = part?.status === "pending" && (!ownView || ownView.phase === "ended");
  const view = elsewhere ? { phase: "unresolved", attempt: attemptOfReturn(part) } : ownView;

  function actions() {
    if (view && view.phase !== "ended") return <AttemptActions view={view} />;
    if (!part) return <Button title="Done" onPress={navigation.goBack} />;
    if (view?.outcome.status === "succeeded") {
      return <Button title="Refund the next card" onPress={() => cardDesk.dismiss(params.saleId)} />;
    }
    return <StartActions part={part} onPair={() => navigation.navigate("ReaderPairing", { paying: "yes" })} />;
  }

  function stage() {
    if (view) {
      const words = elsewhere ? ON_ANOTHER_PHONE : describeView(withItsCard(view, details), money);
      const practice = isPracticeReader(view.attempt.readerId);
      return <AttemptStage amount={money(view.attempt.amountCents)} practice={practice} {...words} />;
    }
    if (!part)
      return <EmptyState icon="checkmark-circle-outline" tone="success" title="Nothing to refund with the reader" />;
    return (
      <AttemptStage
        icon="arrow-undo-outline"
        amount={money(part.amountCents)}
        practice={part.practice}
        title={`Back to ${cardName(part.payment)}`}
        detail="The reader may ask for the card."
      />
    );
  }

  return (
    <Page title={TITLE} footer={actions()}>
      {stage()}
      {part && <PairedReader />}
    </Page>
  );
}
