import { useEffect, useEffectEvent, useState } from "react";

import Button from "../../components/Button.js";
import Page from "../../components/Page.js";
import { amountForCard, cardCharge, compareApproval } from "../../domain/checkout/payment/cardAmounts.js";
import { messageOf, useAction } from "../../hooks/useAction.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useReaderState } from "../../hooks/useCardReader.js";
import { isPracticeReader } from "../../reader/readerIds.js";
import { attemptOfPayment } from "../../store/cards/cardAttempts.js";
import { cardDesk } from "../../store/cards/cards.js";
import AttemptActions from "./AttemptActions.js";
import AttemptStage from "./AttemptStage.js";
import MissingSale from "./MissingSale.js";
import PairedReader from "./PairedReader.js";
import SaleBalance from "./SaleBalance.js";
import { useCardSale, useReturnToSale } from "./useCardSale.js";
import { describeView, ON_ANOTHER_PHONE } from "./wording.js";

const TITLE = "Card payment";

function describeIdle({ payable, paired, error }) {
  if (!payable) return { icon: "checkmark-circle-outline", title: "Nothing is due", detail: "This sale is closed." };
  if (error) return { icon: "alert-circle-outline", tone: "danger", title: "Nothing was charged", detail: error };
  if (paired) return { title: "Ready", detail: "Start when the client has their card out." };
  return { title: "No reader yet", detail: "Pair one once, and this phone remembers it." };
}

function Payment({ navigation, params, details, view: ownView }) {
  const { saleId } = params;
  const money = useMoney();
  const { paired } = useReaderState();
  const returnToSale = useReturnToSale(saleId);
  const [failure, setFailure] = useState(null);
  const { error, code } = failure && failure.readerId === paired?.id ? failure : {};

  const elsewhere = details.pending && (!ownView || ownView.phase === "ended");
  const view = elsewhere ? { phase: "unresolved", attempt: attemptOfPayment(details.pending) } : ownView;
  const practice = isPracticeReader(view ? view.attempt.readerId : paired?.id);
  const askedCents = amountForCard(ownView?.attempt.amountCents ?? params.amountCents, details.dueCents);
  const { amountCents, balance } = cardCharge(details, askedCents, isPracticeReader(paired?.id));
  const payable = details.sale.status === "open" && amountCents > 0;
  const approved = view?.outcome?.status === "succeeded";
  const underWay = view && view.phase !== "ended";

  const [charge] = useAction(
    () => {
      setFailure(null);
      cardDesk.dismiss(saleId);
      return cardDesk.charge({ saleId, amountCents });
    },
    (problem) => setFailure({ error: messageOf(problem), code: problem.code, readerId: paired?.id }),
  );

  // Only arriving from Checkout starts a charge. The mark in the address stops a reload from starting another.
  const startOnArrival = useEffectEvent(() => {
    if (params.opened || !params.amountCents) return;
    navigation.setParams({ opened: "yes" });
    if (paired && payable && !view) charge();
  });
  useEffect(() => startOnArrival(), []);

  const approvedAsAsked = approved && compareApproval(view.attempt.amountCents, view.outcome).isAsAsked;
  const leave = useEffectEvent(returnToSale);
  useEffect(() => {
    if (approvedAsAsked) leave();
  }, [approvedAsAsked]);

  const openPairing = () => navigation.navigate("ReaderPairing", { paying: "yes" });
  function actions() {
    if (underWay) return <AttemptActions view={view} />;
    if (approved || !payable) return <Button title={payable ? "Take the rest" : "Continue"} onPress={returnToSale} />;
    // This reader would only be refused again.
    if (code === "practice_mixed") return <Button title="Pay another way" onPress={returnToSale} />;
    return (
      <>
        {paired ? (
          <Button title={view || error ? "Try again" : `Charge ${money(amountCents)}`} onPress={charge} />
        ) : (
          <Button title="Pair a reader" onPress={openPairing} />
        )}
        <Button title="Pay another way" variant="secondary" onPress={returnToSale} />
      </>
    );
  }

  const words = view ? describeView(view, money) : describeIdle({ payable, paired, error });
  return (
    <Page title={TITLE} footer={actions()}>
      <AttemptStage
        amount={money(view?.outcome?.amountCents ?? view?.attempt.amountCents ?? amountCents)}
        practice={practice}
        {...(elsewhere ? ON_ANOTHER_PHONE : words)}
        stillDue={approved && payable && money(details.dueCents)}
      />
      <PairedReader onPress={underWay ? undefined : openPairing} />
      <SaleBalance details={balance} />
    </Page>
  );
}

export default function CardPaymentScreen({ navigation, route: { params = {} } }) {
  const sale = useCardSale(params.saleId);
  return sale.details ? <Payment navigation={navigation} params={params} {...sale} /> : <MissingSale title={TITLE} />;
}
