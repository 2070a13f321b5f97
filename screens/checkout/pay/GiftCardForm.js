import { useState } from "react";

import Button from "../../../components/Button.js";
import Field from "../../../components/Field.js";
import ListRow from "../../../components/ListRow.js";
import Notice from "../../../components/Notice.js";
import { giftCardPart } from "../../../domain/checkout/cart/amounts.js";
import { knownCodeText } from "../../../domain/checkout/sale/coupons.js";
import { parseInput } from "../../../domain/core/fields.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useForm } from "../../../hooks/useForm.js";
import { carts } from "../../../store/checkout/carts.js";

/** Shows a card's balance first, then spends as much of it as is needed. With nothing asked, it only shows. */
export default function GiftCardForm({ askedCents, onTake }) {
  const money = useMoney();
  const [card, setCard] = useState(null);
  const amountCents = card ? giftCardPart(card, askedCents) : 0;
  const form = useForm(
    { code: "" },
    {
      parsers: { code: (typed) => parseInput(knownCodeText("The code"), typed) },
      async onSubmit({ code }) {
        if (amountCents) await onTake({ amountCents, giftCardCode: card?.code });
        else setCard(await carts.lookUpGiftCard(code));
      },
    },
  );

  function retype(code) {
    setCard(null);
    form.set("code", code);
  }

  return (
    <>
      <Field
        label="Gift card code"
        kind="code"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field("code")}
        onChange={retype}
      />
      {card && (
        <ListRow card icon="gift-outline" title="Balance" subtitle={card.code} value={money(card.balanceCents)} />
      )}
      <Notice tone="danger" message={form.error} />
      <Button
        title={amountCents ? `Apply ${money(amountCents)}` : "Show the balance"}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
