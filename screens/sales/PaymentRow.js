import { useState } from "react";

import Button from "../../components/Button.js";
import IconButton from "../../components/IconButton.js";
import ListRow from "../../components/ListRow.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import { CORRECTABLE_METHODS, correctionFault } from "../../domain/checkout/books/correctPayment.js";
import { METHOD_NAMES } from "../../domain/checkout/payment/paymentInput.js";
import { paymentTitle } from "../../domain/checkout/receipts/figures.js";
import { dotted } from "../../domain/core/words.js";
import { useAction } from "../../hooks/useAction.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { useNow } from "../../hooks/useNow.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { useQuery, useRecord } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import { METHOD_ICONS } from "./saleWords.js";
import { whenMade } from "./whenMade.js";

const STATES = {
  pending: { words: "Waiting for the card", tone: "warning" },
  failed: { words: "Not charged", tone: "danger" },
};

const lower = (method) => METHOD_NAMES[method].toLowerCase();

function Correction({ correction: { from, by } }) {
  const member = useRecord("staff", by);
  return <Text variant="caption">{`Corrected from ${lower(from)} by ${member?.name ?? "a former member"}`}</Text>;
}

function CorrectMethod({ payment }) {
  const money = useMoney();
  const [open, setOpen] = useState(false);
  const fault = useQuery(correctionFault, payment, useNow());
  const [correct] = useAction(async (method) => {
    await phone.dispatch("payment.correct", { id: payment.id, method });
    setOpen(false);
  });
  if (fault) return null;
  return (
    <>
      <IconButton plain icon="create-outline" label="Correct the method" onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          icon="create-outline"
          title="How was it really paid?"
          message={`${money(payment.amountCents)} was rung up as ${lower(payment.method)}. This corrects the till, and moves no money.`}
          onClose={() => setOpen(false)}
        >
          {CORRECTABLE_METHODS.filter((method) => method !== payment.method).map((method) => (
            <Button
              key={method}
              variant="secondary"
              icon={METHOD_ICONS[method]}
              title={METHOD_NAMES[method]}
              onPress={() => correct(method)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

export default function PaymentRow({ payment }) {
  const money = useMoney();
  const business = useBusiness();
  const corrects = useMay("runTill");
  const state = STATES[payment.status];
  return (
    <ListRow
      icon={METHOD_ICONS[payment.method]}
      tone={state?.tone}
      title={paymentTitle(payment)}
      subtitle={[
        dotted(state?.words, payment.declineReason),
        dotted(payment.practice && "Practice", whenMade(payment.settledAt ?? payment.createdAt, business)),
      ]
        .filter(Boolean)
        .join("\n")}
      value={money(payment.amountCents)}
      mark={corrects && <CorrectMethod payment={payment} />}
    >
      {payment.corrections?.map((correction, index) => (
        <Correction key={index} correction={correction} />
      ))}
    </ListRow>
  );
}
