import { useState } from "react";

import Button from "../../../components/Button.js";
import ChipChoice from "../../../components/ChipChoice.js";
import Field from "../../../components/Field.js";
import ListRow from "../../../components/ListRow.js";
import MoneyField from "../../../components/MoneyField.js";
import Row from "../../../components/Row.js";
import Tile from "../../../components/Tile.js";
import { giftAmounts, parseAboveZero } from "../../../domain/checkout/cart/amounts.js";
import { knownCodeText } from "../../../domain/checkout/sale/coupons.js";
import { parseInput } from "../../../domain/core/fields.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { useForm } from "../../../hooks/useForm.js";
import { carts } from "../../../store/checkout/carts.js";

const WAYS = [
  { value: false, title: "New card" },
  { value: true, title: "Top up a card" },
];

function Amounts({ submitLabel, onChoose }) {
  const { currency } = useBusiness();
  const money = useMoney();
  const form = useForm(
    { cents: "" },
    { parsers: { cents: (typed) => parseAboveZero(typed, currency) }, onSubmit: ({ cents }) => onChoose(cents) },
  );
  return (
    <>
      <Row even>
        {giftAmounts(currency).map((cents) => (
          <Tile key={cents} title={money(cents)} onPress={() => onChoose(cents)} />
        ))}
      </Row>
      <MoneyField label="Another amount" currency={currency} onSubmitEditing={form.submit} {...form.field("cents")} />
      <Button title={submitLabel} onPress={form.submit} />
    </>
  );
}

function GiftTopUpForm({ onAdd }) {
  const money = useMoney();
  const [card, setCard] = useState(null);
  const form = useForm(
    { code: "" },
    {
      parsers: { code: (typed) => parseInput(knownCodeText("The code"), typed) },
      onSubmit: async ({ code }) => setCard(await carts.lookUpGiftCard(code, { topUp: 1 })),
    },
  );

  function add(unitCents) {
    onAdd({ kind: "giftcard", topUp: true, refId: card?.id, code: card?.code, unitCents });
    setCard(null);
    form.set("code", "");
  }

  if (card) {
    return (
      <>
        <ListRow card icon="gift-outline" title="Balance" subtitle={card.code} value={money(card.balanceCents)} />
        <Amounts submitLabel="Add top-up" onChoose={add} />
      </>
    );
  }
  const { error = form.error, ...field } = form.field("code");
  return (
    <>
      <Field label="Gift card code" kind="code" autoFocus error={error} onSubmitEditing={form.submit} {...field} />
      <Button title="Find the card" busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** A new gift card, or more on one that exists. */
export default function GiftAmounts({ onAdd }) {
  const [topUp, setTopUp] = useState(false);
  return (
    <>
      <ChipChoice label="Which gift card" options={WAYS} value={topUp} onChange={setTopUp} />
      {topUp ? (
        <GiftTopUpForm onAdd={onAdd} />
      ) : (
        <Amounts submitLabel="Add gift card" onChoose={(unitCents) => onAdd({ kind: "giftcard", unitCents })} />
      )}
    </>
  );
}
