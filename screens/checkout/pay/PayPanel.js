import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "../../../components/Button.js";
import Chip from "../../../components/Chip.js";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import { useCardReader } from "../../../hooks/useCardReader.js";
import { useIsCramped } from "../../../hooks/useIsCramped.js";
import { useOnline } from "../../../hooks/usePhoneState.js";
import { colors, radii, shadows, space } from "../../../theme/index.js";
import AwaitedNotice from "../../sales/AwaitedNotice.js";
import BriefFigures from "./BriefFigures.js";
import MethodTiles from "./MethodTiles.js";
import PaymentSheet from "./PaymentSheet.js";
import { usePaying } from "./usePaying.js";

/** What is due, and every way to pay it, pinned under the cart. */
export default function PayPanel({ counter, paying, setPaying }) {
  const { bill, awaited } = counter;
  const money = useMoney();
  const { bottom } = useSafeAreaInsets();
  const reader = useCardReader();
  const online = useOnline();
  const isCramped = useIsCramped();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const { start, busy, resumeCard } = usePaying(counter, setPaying);
  const isEmpty = bill.lines.length === 0;
  const owes = bill.dueCents > 0 && !bill.pending && !awaited;

  function ways() {
    if (awaited) return <AwaitedNotice change={awaited} />;
    if (bill.pending) return <Button icon="card-outline" title="Finish the card payment" onPress={resumeCard} />;
    if (!isEmpty && bill.totalCents === 0) return <Button title="Complete the sale" onPress={() => start("nothing")} />;
    if (bill.credit.cents && !owes) {
      return <Button title="Complete the sale" disabled={!online} busy={busy} onPress={() => start("credit")} />;
    }
    const suggested = online && reader.offered && reader.paired ? "card_reader" : "cash";
    return (
      <MethodTiles withReader={reader.offered} suggested={suggested} disabled={isEmpty || busy} onChoose={start} />
    );
  }

  return (
    <View style={[styles.panel, { marginBottom: -bottom, paddingBottom: bottom + space.card }]}>
      {!isEmpty && !isCramped && <BriefFigures bill={bill} />}
      <Row wrap>
        <View aria-live="polite" style={styles.due}>
          <Text variant="caption">{bill.dueCents < bill.totalCents ? "Still due" : "Total"}</Text>
          <Text variant="amount">{money(bill.dueCents)}</Text>
        </View>
        {isEmpty && (
          <Chip title="Look up a gift card" onPress={() => setPaying({ method: "balance", amountCents: 0 })} />
        )}
        {owes && (
          <Row>
            <Chip title="Use gift card" onPress={() => start("gift_card")} />
            <Chip title="Split" onPress={() => start("split")} />
          </Row>
        )}
      </Row>
      {!typing && ways()}
      {paying && (
        <PaymentSheet
          key={paying.id}
          bill={bill}
          payment={paying}
          withReader={reader.offered}
          onStart={start}
          onClose={() => setPaying(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.chip,
    paddingTop: space.between,
    paddingHorizontal: space.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  due: { flexGrow: 1 },
});
