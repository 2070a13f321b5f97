import { useRef } from "react";

import Button from "../../../components/Button.js";
import MoneyField from "../../../components/MoneyField.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import Tile from "../../../components/Tile.js";
import { evenShares, parsePart } from "../../../domain/checkout/cart/amounts.js";
import { amountText } from "../../../domain/money/currency.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { useForm } from "../../../hooks/useForm.js";
import MethodTiles from "./MethodTiles.js";

/** A part of what is due, and how that part is paid. */
export default function SplitForm({ dueCents, withReader, onStart }) {
  const { currency } = useBusiness();
  const money = useMoney();
  const method = useRef(null);
  const shares = evenShares(dueCents).map((share) => ({ ...share, typed: amountText(share.cents, currency) }));
  const form = useForm(
    { part: shares[0].typed },
    {
      parsers: { part: (typed) => parsePart(typed, currency, dueCents) },
      onSubmit: ({ part }) => onStart(method.current, part),
    },
  );

  function payBy(chosen) {
    method.current = chosen;
    form.submit();
  }

  return (
    <>
      <Row even>
        {shares.map(({ ways, cents, typed }) => (
          <Tile
            key={ways}
            title={`${ways} ways`}
            detail={money(cents)}
            filled={typed === form.values.part}
            onPress={() => form.set("part", typed)}
          />
        ))}
      </Row>
      <MoneyField label="This payment" currency={currency} {...form.field("part")} />
      <Text variant="label">Pay it by</Text>
      <MethodTiles withReader={withReader} onChoose={payBy} />
      <Button compact variant="secondary" icon="gift-outline" title="Gift card" onPress={() => payBy("gift_card")} />
    </>
  );
}
