import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button.js";
import MoneyField from "../../../components/MoneyField.js";
import Row from "../../../components/Row.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import Tile from "../../../components/Tile.js";
import { tipFromShares } from "../../../domain/checkout/cart/amounts.js";
import { amountText } from "../../../domain/money/currency.js";
import { parseAmount } from "../../../domain/money/typedNumbers.js";
import { useBusiness, useMoney } from "../../../hooks/useBusiness.js";
import { orWhenEmpty, useForm } from "../../../hooks/useForm.js";
import { space } from "../../../theme/index.js";

/** One amount for each of `fields`, each `{ name, label, cents }`. An empty one is 0. */
function Amounts({ fields, submitLabel, onSubmit }) {
  const { currency } = useBusiness();
  const each = (valueOf) => Object.fromEntries(fields.map((field) => [field.name, valueOf(field)]));
  const form = useForm(
    each(({ cents }) => (cents ? amountText(cents, currency) : "")),
    { parsers: each(() => orWhenEmpty(0, (typed) => parseAmount(typed, currency))), onSubmit },
  );
  return (
    <>
      {fields.map(({ name, label }, index) => (
        <MoneyField
          key={name}
          label={label}
          currency={currency}
          autoFocus={index === 0}
          onSubmitEditing={form.submit}
          {...form.field(name)}
        />
      ))}
      <Button title={submitLabel} onPress={form.submit} />
    </>
  );
}

export default function TipChooser({ counter: { cart, bill, set } }) {
  const money = useMoney();
  const [sheet, setSheet] = useState(null);
  const { tip } = cart;
  const servers = new Map(
    bill.lines.filter(({ kind }) => kind === "service").map((line) => [line.staffId, line.staffName]),
  );
  const shares = [...servers].map(([staffId, name]) => ({
    name: staffId,
    label: `Tip for ${name}`,
    cents: bill.tips.find((share) => share.staffId === staffId)?.cents,
  }));
  const close = () => setSheet(null);

  function choose(fields) {
    close();
    set({ tipSplit: null, ...fields });
  }

  return (
    <View style={styles.tip}>
      <Text variant="label">Tip</Text>
      <Row even role="radiogroup" aria-label="Tip" style={styles.choices}>
        {bill.tipChoices.map(({ percent, cents }) => {
          const chosen = tip?.percent === percent;
          return (
            <Tile
              key={percent}
              role="radio"
              aria-checked={chosen}
              filled={chosen}
              title={`${percent}%`}
              detail={money(cents)}
              onPress={() => choose({ tip: chosen ? null : { percent } })}
            />
          );
        })}
        <Tile
          role="radio"
          aria-checked={tip?.cents > 0}
          filled={tip?.cents > 0}
          title="Custom"
          detail={tip?.cents ? money(tip.cents) : "amount"}
          onPress={() => setSheet("custom")}
        />
      </Row>
      {servers.size > 1 && bill.sale.tipCents > 0 && (
        <Button
          compact
          variant="plain"
          icon="people-outline"
          title="Share the tip"
          onPress={() => setSheet("shares")}
        />
      )}
      {sheet === "custom" && (
        <Sheet title="Custom tip" icon="heart-outline" onClose={close}>
          <Amounts
            fields={[{ name: "cents", label: "Tip amount", cents: tip?.cents }]}
            submitLabel="Set tip"
            onSubmit={({ cents }) => choose({ tip: { cents } })}
          />
          {bill.sale.tipCents > 0 && <Button variant="plain" title="No tip" onPress={() => choose({ tip: null })} />}
        </Sheet>
      )}
      {sheet === "shares" && (
        <Sheet title="Share the tip" message="The tip becomes the sum of these." onClose={close}>
          <Amounts fields={shares} submitLabel="Set shares" onSubmit={(values) => choose(tipFromShares(values))} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tip: { gap: space.tight, marginTop: -space.tight },
  choices: { gap: space.tight },
});
