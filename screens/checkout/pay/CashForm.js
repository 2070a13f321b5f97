import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button.js";
import MoneyField from "../../../components/MoneyField.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import Tile from "../../../components/Tile.js";
import { cashOutcome, isAbsurdCash, likelyCash, parseAboveZero } from "../../../domain/checkout/cart/amounts.js";
import { takeCash } from "../../../domain/checkout/sale/totals.js";
import { amountText } from "../../../domain/money/currency.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { useForm } from "../../../hooks/useForm.js";
import { confirm } from "../../../store/confirm.js";
import { radii, space, tones } from "../../../theme/index.js";

export default function CashForm({ askedCents, onTake }) {
  const { currency } = useBusiness();
  const money = useMoney();
  const { values, set, field, submit, busy, error } = useForm(
    { handed: amountText(askedCents, currency) },
    {
      parsers: { handed: (typed) => parseAboveZero(typed, currency) },
      async onSubmit({ handed }) {
        const cash = takeCash(askedCents, handed);
        const query = {
          title: `Were you handed ${money(handed)}?`,
          message: `Only ${money(askedCents)} is due, so the change would be ${money(cash.changeCents)}.`,
          confirmLabel: "Yes, take it",
          cancelLabel: "Correct the amount",
          icon: "cash-outline",
          danger: true,
        };
        if (!isAbsurdCash(cash, currency) || (await confirm(query))) await onTake(cash);
      },
    },
  );
  const { tenderedCents, changeCents, shortCents } = cashOutcome(values.handed, currency, askedCents);
  const tone = shortCents ? tones.warning : tones.success;

  return (
    <>
      <Row wrap>
        {[askedCents, ...likelyCash(askedCents, currency)].map((cents) => (
          <Tile
            key={cents}
            title={cents === askedCents ? "Exact" : money(cents)}
            filled={cents === tenderedCents}
            onPress={() => set("handed", amountText(cents, currency))}
          />
        ))}
      </Row>
      <MoneyField label="Cash handed over" currency={currency} {...field("handed")} />
      <View aria-live="polite" style={[styles.change, { backgroundColor: tone.fill }]}>
        <Text variant="label" color={tone.text}>
          {shortCents ? "Left to pay" : "Change"}
        </Text>
        <Text variant="amount" color={tone.text}>
          {money(shortCents || changeCents)}
        </Text>
      </View>
      <Notice tone="danger" message={error} />
      <Button title={tenderedCents ? `Take ${money(tenderedCents)}` : "Take cash"} busy={busy} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  change: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.card,
    paddingVertical: space.chip,
    borderRadius: radii.field,
  },
});
