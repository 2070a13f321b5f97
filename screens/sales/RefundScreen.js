import { useState } from "react";
import { toast } from "sonner-native";

import AmountRow from "../../components/AmountRow.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import EmptyState from "../../components/EmptyState.js";
import Field from "../../components/Field.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import SwitchRow from "../../components/SwitchRow.js";
import { canRefund, canRefundTip, planRefund, refundableQty } from "../../domain/checkout/refund/refundPlan.js";
import { isDeposit } from "../../domain/checkout/sale/deposits.js";
import { useAwaited } from "../../hooks/useAwaited.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { useForm } from "../../hooks/useForm.js";
import { useLeaveGuard } from "../../hooks/useLeaveGuard.js";
import { useSaleDetails } from "../../hooks/useSaleDetails.js";
import { confirm } from "../../store/confirm.js";
import { phone } from "../../store/phone.js";
import Awaited from "./Awaited.js";
import AwaitedNotice from "./AwaitedNotice.js";
import RefundLine from "./RefundLine.js";
import { describeReturns } from "./saleWords.js";
import { showReturns } from "./showReturns.js";
import WayBackChoice from "./WayBackChoice.js";

function RefundForm({ details, depositFor, navigation, onSending }) {
  const { sale, lines } = details;
  const money = useMoney();
  const deposits = lines.filter((line) => isDeposit(line) && line.refId === depositFor);
  const chosen = Object.fromEntries(deposits.map(({ id, qty }) => [id, { qty }]));
  const form = useForm({ choices: chosen, tip: false, method: null, reason: "" }, { onSubmit });
  const leave = useLeaveGuard(form.values.reason !== "");
  const { choices, tip, method } = form.values;

  // Another phone may refund part of the sale while this screen is open.
  const choiceFor = (line) => ({ ...choices[line.id], qty: Math.min(choices[line.id]?.qty ?? 0, refundableQty(line)) });
  const request = {
    lines: lines.map((line) => ({ lineId: line.id, ...choiceFor(line) })).filter(({ qty }) => qty > 0),
    refundTip: tip && canRefundTip(sale),
    method,
  };
  const plan = request.lines.length || request.refundTip ? planRefund(details, request) : null;

  function chooseEverything() {
    form.set("choices", Object.fromEntries(lines.map((line) => [line.id, { ...choices[line.id], qty: line.qty }])));
    form.set("tip", true);
  }

  async function onSubmit({ reason }) {
    const agreed = await confirm({
      title: `Refund ${money(plan.amountCents)}?`,
      message: describeReturns(details, plan.returns, money),
      confirmLabel: "Give refund",
      icon: "return-down-back-outline",
    });
    if (!agreed) return;
    onSending(details);
    try {
      const data = { id: phone.newId(), saleId: sale.id, reason, expectedCents: plan.amountCents, ...request };
      await phone.dispatchOnline([{ type: "sale.refund", data }]);
      toast.success("Refund recorded");
      leave(() => showReturns(navigation, sale.id, plan.returns));
    } catch (error) {
      // An unconfirmed refund is still queued, so staying here would invite a second one.
      if (error.code !== "unconfirmed") {
        onSending(null);
        throw error;
      }
      leave(() => navigation.popTo("Sale", { id: sale.id }));
    }
  }

  const footer = (
    <>
      <Notice tone="danger" message={form.error} />
      <Button
        title={plan ? `Refund ${money(plan.amountCents)}` : "Choose what to refund"}
        disabled={!plan}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Page title="Refund" footer={footer}>
      <RowGroup title="What is coming back">
        {lines.map((line) => (
          <RefundLine
            key={line.id}
            line={line}
            choice={choiceFor(line)}
            onChange={(choice) => form.set("choices", { ...choices, [line.id]: choice })}
          />
        ))}
        {canRefundTip(sale) && (
          <SwitchRow icon="heart-outline" title="Tip" subtitle={money(sale.tipCents)} {...form.field("tip")} />
        )}
      </RowGroup>
      <Button compact variant="plain" title="Select everything" onPress={chooseEverything} />
      {plan && (
        <Card>
          <AmountRow label="Items, after discounts" value={money(plan.netCents)} />
          <AmountRow label="Tax" value={money(plan.taxCents)} />
          {plan.tipCents > 0 && <AmountRow label="Tip" value={money(plan.tipCents)} />}
          {plan.feeCents > 0 && <AmountRow label="Card surcharge" value={money(plan.feeCents)} />}
          <AmountRow strong label="To refund" value={money(plan.amountCents)} />
        </Card>
      )}
      {plan?.amountCents > 0 && (
        <Card title="How it goes back">
          {!sale.practice && <WayBackChoice asPaid sale={sale} {...form.field("method")} />}
          <Notice message={describeReturns(details, plan.returns, money)} />
        </Card>
      )}
      <Card>
        <Field label="Reason (optional)" {...form.field("reason")} />
      </Card>
    </Page>
  );
}

export default function RefundScreen({ route, navigation }) {
  const { data, error, retry } = useSaleDetails(route.params?.saleId);
  // The form stays as it was sent while its own refund arrives.
  const [sent, setSent] = useState(null);
  const details = sent ?? data;
  const awaited = useAwaited(route.params?.saleId);

  if (awaited && !sent) {
    return (
      <Page title="Refund">
        <AwaitedNotice change={awaited} />
      </Page>
    );
  }
  if (details && canRefund(details)) {
    return (
      <RefundForm details={details} depositFor={route.params.depositFor} navigation={navigation} onSending={setSent} />
    );
  }
  return (
    <Page title="Refund">
      {details ? (
        <EmptyState
          icon="return-down-back-outline"
          title="Nothing to refund"
          message={details.sale.closedAt ? "Everything in this sale is back or used up." : "This sale was not paid."}
        />
      ) : (
        <Awaited title="This sale can't be shown" error={error} retry={retry} />
      )}
    </Page>
  );
}
