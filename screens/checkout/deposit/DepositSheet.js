import { useNavigation } from "@react-navigation/native";

import Button from "../../../components/Button.js";
import MoneyField from "../../../components/MoneyField.js";
import Row from "../../../components/Row.js";
import Sheet from "../../../components/Sheet.js";
import Tile from "../../../components/Tile.js";
import { depositChoices, parsePart } from "../../../domain/checkout/cart/amounts.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { useForm } from "../../../hooks/useForm.js";

function DepositForm({ mostCents, onChoose }) {
  const { currency } = useBusiness();
  const money = useMoney();
  const form = useForm(
    { cents: "" },
    {
      parsers: { cents: (typed) => parsePart(typed, currency, mostCents ?? Infinity) },
      onSubmit: ({ cents }) => onChoose(cents),
    },
  );
  return (
    <>
      {mostCents > 0 && (
        <Row even>
          {depositChoices(mostCents).map(({ percent, cents }) => (
            <Tile
              key={percent}
              title={percent === 100 ? "In full" : `${percent}%`}
              detail={money(cents)}
              disabled={!cents}
              onPress={() => onChoose(cents)}
            />
          ))}
        </Row>
      )}
      <MoneyField
        label={mostCents ? "Another amount" : "Amount"}
        currency={currency}
        autoFocus={!mostCents}
        onSubmitEditing={form.submit}
        {...form.field("cents")}
      />
      <Button title="Go to payment" onPress={form.submit} />
    </>
  );
}

/** Asks how much is paid ahead, for the appointment or client whose id is `depositFor`, and opens Checkout with it. */
export default function DepositSheet({ depositFor, mostCents, onClose }) {
  const navigation = useNavigation();

  function pay(cents) {
    onClose();
    navigation.navigate("Checkout", { depositFor, amountCents: String(cents) });
  }

  return (
    <Sheet icon="wallet-outline" title="Take a deposit" message="It comes off at checkout by itself." onClose={onClose}>
      <DepositForm mostCents={mostCents} onChoose={pay} />
    </Sheet>
  );
}
