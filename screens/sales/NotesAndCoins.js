import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Field from "../../components/Field.js";
import MoneyField from "../../components/MoneyField.js";
import Row from "../../components/Row.js";
import { soFar } from "../../domain/core/soFar.js";
import { countedTotal, denominationsOf } from "../../domain/money/denominations.js";
import { parseAmount, parseWholeNumber } from "../../domain/money/typedNumbers.js";
import { useBusiness, useMoney } from "../../hooks/useBusiness.js";
import { orWhenEmpty } from "../../hooks/useForm.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";

/** How many there are of each note and coin. `onTotal` gets their sum, or null while one cannot be read. */
export default function NotesAndCoins({ onTotal }) {
  const { currency } = useBusiness();
  const money = useMoney();
  const cell = useIsCramped() ? styles.half : styles.third;
  const [typed, setTyped] = useState({ otherCents: "" });
  const parserOf = (name) => (name === "otherCents" ? (text) => parseAmount(text, currency) : parseWholeNumber);

  function read(name, text) {
    const count = soFar(orWhenEmpty(0, parserOf(name)), text);
    return count < 0 ? null : count;
  }

  function field(name, fault) {
    const value = typed[name] ?? "";
    function onChange(text) {
      const all = { ...typed, [name]: text };
      const counts = Object.entries(all).map(([each, entered]) => [each, read(each, entered)]);
      setTyped(all);
      onTotal(counts.some(([, count]) => count === null) ? null : countedTotal(Object.fromEntries(counts)));
    }
    return { value, onChange, error: read(name, value) === null ? fault : undefined };
  }

  return (
    <Row wrap style={styles.grid}>
      {denominationsOf(currency).map((cents) => (
        <View key={cents} style={cell}>
          <Field label={money(cents)} kind="number" prefix="×" placeholder="0" {...field(cents, "A whole number")} />
        </View>
      ))}
      <View style={cell}>
        <MoneyField label="Other" currency={currency} {...field("otherCents", "An amount")} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "flex-start" },
  third: { flexGrow: 1, flexBasis: "30%" },
  half: { flexGrow: 1, flexBasis: "45%" },
});
