import { useEffect } from "react";
import { toast } from "sonner-native";

import AmountRow from "../../components/AmountRow.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import MoneyField from "../../components/MoneyField.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import { countTill } from "../../domain/checkout/books/till.js";
import { soFar } from "../../domain/core/soFar.js";
import { amountText } from "../../domain/money/currency.js";
import { parseAmount } from "../../domain/money/typedNumbers.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { orWhenEmpty, useForm } from "../../hooks/useForm.js";
import { phone } from "../../store/phone.js";

function differenceWords(cents, money) {
  if (cents === 0) return "exactly right";
  return cents < 0 ? `${money(-cents)} short` : `${money(cents)} over`;
}

function ClosedNotice({ report, report: { till } }) {
  const money = useMoney();
  const business = useBusiness();
  const closed = `Closed ${formatDayAndTime(till.closedAt, business)}: ${differenceWords(till.differenceCents, money)}.`;
  const movedSince = countTill(report, till.floatCents).expectedCents !== till.expectedCents;
  return (
    <Notice
      tone={movedSince || till.differenceCents ? "warning" : "success"}
      message={movedSince ? `${closed} Cash has moved since, so count again.` : closed}
    />
  );
}

/** The drawer: its float, what it should hold, and the count. */
export default function TillCount({ report, onDirty }) {
  const { till, date } = report;
  const money = useMoney();
  const { currency } = useBusiness();
  const typed = (cents = null) => (cents === null ? "" : amountText(cents, currency));
  const readAmount = (text) => parseAmount(text, currency);
  const parsers = { floatCents: orWhenEmpty(0, readAmount), countedCents: orWhenEmpty(null, readAmount) };

  const form = useForm(
    { floatCents: typed(till?.floatCents), countedCents: typed(till?.countedCents), note: till?.note ?? "" },
    {
      parsers,
      async onSubmit(values) {
        await phone.dispatch("till.save", { date, ...values });
        toast.success(values.countedCents === null ? "Float saved" : "Till closed");
      },
    },
  );
  useEffect(() => {
    onDirty(form.dirty);
    return () => onDirty(false);
  }, [form.dirty, onDirty]);

  const floatCents = soFar(parsers.floatCents, form.values.floatCents) ?? 0;
  const countedCents = soFar(parsers.countedCents, form.values.countedCents);
  const { expectedCents, differenceCents } = countTill(report, floatCents, countedCents);
  const closeTitle = till?.closedAt ? "Save the new count" : "Close the till";

  return (
    <Card title="Cash drawer">
      {till?.closedAt && <ClosedNotice report={report} />}
      <Row even>
        <MoneyField label="Opening float" currency={currency} {...form.field("floatCents")} />
        <MoneyField label="Counted cash" currency={currency} placeholder="" {...form.field("countedCents")} />
      </Row>
      <AmountRow label="Cash taken, less refunds" value={money(report.cashCents)} />
      <AmountRow strong label="Expected in the drawer" value={money(expectedCents)} />
      {differenceCents !== null && (
        <AmountRow strong label="Difference" value={differenceWords(differenceCents, money)} />
      )}
      {(Boolean(differenceCents) || form.values.note !== "") && (
        <Field label="Note (optional)" {...form.field("note")} />
      )}
      <Notice tone="danger" message={form.error} />
      <Button
        title={form.values.countedCents.trim() ? closeTitle : "Save the float"}
        busy={form.busy}
        onPress={form.submit}
      />
    </Card>
  );
}
