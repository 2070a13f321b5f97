import { useEffect, useState } from "react";
import { toast } from "sonner-native";

import AmountRow from "../../components/AmountRow.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Field from "../../components/Field.js";
import MoneyField from "../../components/MoneyField.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import { countTill, lastFloatBefore } from "../../domain/checkout/books/till.js";
import { differenceWords, drawerRows } from "../../domain/checkout/receipts/statements.js";
import { soFar } from "../../domain/core/soFar.js";
import { amountText } from "../../domain/money/currency.js";
import { parseAmount } from "../../domain/money/typedNumbers.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { orWhenEmpty, useForm } from "../../hooks/useForm.js";
import { useQuery } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import NotesAndCoins from "./NotesAndCoins.js";

/** The drawer while it is counted: its float, what it should hold, and the count. */
export default function TillCount({ report, onDirty, onDone }) {
  const { till, date } = report;
  const money = useMoney();
  const business = useBusiness();
  const { currency } = business;
  const [byNotes, setByNotes] = useState(false);
  const lastFloat = useQuery(lastFloatBefore, date);
  const typed = (cents) => (cents === null ? "" : amountText(cents, currency));
  const readAmount = (text) => parseAmount(text, currency);
  const parsers = { floatCents: orWhenEmpty(0, readAmount), countedCents: orWhenEmpty(undefined, readAmount) };

  const form = useForm(
    { floatCents: typed(till?.floatCents ?? lastFloat), countedCents: "", note: till?.note ?? "" },
    {
      parsers,
      async onSubmit(values) {
        await phone.dispatch("till.save", { date, ...values });
        toast.success(values.countedCents === undefined ? "Float saved" : "Till closed");
        onDone();
      },
    },
  );
  useEffect(() => {
    onDirty(form.dirty);
    return () => onDirty(false);
  }, [form.dirty, onDirty]);

  const floatCents = soFar(parsers.floatCents, form.values.floatCents) ?? 0;
  const countedCents = soFar(parsers.countedCents, form.values.countedCents);
  const { expectedCents, differenceCents } = countTill(report.drawerCents, floatCents, countedCents);
  const hasCount = form.values.countedCents.trim() !== "";
  const savesFloat = !hasCount && !byNotes && floatCents !== till?.floatCents;
  const closeTitle = till?.closedAt ? "Save the new count" : "Close the till";

  return (
    <Card title="Cash drawer">
      <Row even>
        <MoneyField
          label="Opening float"
          currency={currency}
          hint={!till && floatCents === lastFloat ? "As last time" : undefined}
          {...form.field("floatCents")}
        />
        <MoneyField label="Counted cash" currency={currency} placeholder="" {...form.field("countedCents")} />
      </Row>
      {byNotes ? (
        <NotesAndCoins onTotal={(cents) => form.set("countedCents", typed(cents))} />
      ) : (
        <Button
          compact
          variant="plain"
          icon="calculator-outline"
          title="Count notes and coins"
          onPress={() => setByNotes(true)}
        />
      )}
      {drawerRows(report, business).map((row) => (
        <AmountRow key={row.label} {...row} />
      ))}
      <AmountRow strong label="Expected in the drawer" value={money(expectedCents)} />
      {byNotes && differenceCents !== null && <AmountRow label="Counted" value={money(countedCents)} />}
      {differenceCents !== null && (
        <AmountRow strong label="Difference" value={differenceWords(differenceCents, business)} />
      )}
      {(Boolean(differenceCents) || form.values.note !== "") && (
        <Field label="Note (optional)" {...form.field("note")} />
      )}
      <Notice tone="danger" message={form.error} />
      <Button
        title={savesFloat ? "Save the float" : closeTitle}
        disabled={!savesFloat && !hasCount}
        busy={form.busy}
        onPress={form.submit}
      />
      {till?.closedAt && <Button compact variant="plain" title="Keep the earlier count" onPress={onDone} />}
    </Card>
  );
}
