import { StyleSheet, View } from "react-native";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import HeroAmount from "../../components/HeroAmount.js";
import Icon from "../../components/Icon.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Text from "../../components/Text.js";
import { receiptOf } from "../../domain/checkout/receipts/receipt.js";
import { useOnline } from "../../hooks/usePhoneState.js";
import { useQuery } from "../../hooks/useRecords.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import { colors, radii, space, tones } from "../../theme/index.js";
import Awaited from "../sales/Awaited.js";
import ReceiptPaper from "./receipt/ReceiptPaper.js";
import SendReceipt from "./receipt/SendReceipt.js";

const ICONS = { paid: "checkmark-circle", owed: "alert-circle" };

function Outcome({ receipt: { outcome, lastChange } }) {
  const tone = outcome.state === "paid" ? tones.success : tones.warning;
  return (
    <Card style={styles.outcome}>
      <View style={[styles.halo, { backgroundColor: tone.fill }]}>
        <Icon name={ICONS[outcome.state] ?? "arrow-undo-circle"} size={56} color={tone.text} />
      </View>
      <Text variant="label" color={tone.text}>
        {outcome.title}
      </Text>
      <HeroAmount amount={outcome.amount} />
      {outcome.detail && (
        <Text variant="caption" center>
          {outcome.detail}
        </Text>
      )}
      {lastChange && (
        <Text variant="amount" color={colors.pressed} center>
          Change {lastChange}
        </Text>
      )}
    </Card>
  );
}

export default function ReceiptScreen({ route, navigation }) {
  const saleId = route.params?.saleId;
  const held = useQuery(receiptOf, saleId);
  const {
    data: receipt,
    error,
    retry,
  } = useServerQuery(`/receipts/${encodeURIComponent(saleId)}`, {}, { local: held });
  const online = useOnline();
  if (!receipt) {
    return (
      <Page title="Receipt">
        <Awaited title="No receipt to show" error={error} retry={retry} />
      </Page>
    );
  }

  const { clientId, nextVisit } = receipt;
  // A paid appointment has nothing more to do, so Done passes it by.
  const finish = () => navigation.pop(navigation.getState().routes.at(-2)?.name === "Appointment" ? 2 : 1);
  const footer = (
    <>
      {clientId && !receipt.isBookedAhead && (
        <Button
          variant="secondary"
          icon="calendar-outline"
          title="Book the next visit"
          onPress={() => navigation.navigate("NewAppointment", { clientId, ...nextVisit, nextVisit: "yes" })}
        />
      )}
      <Button title="Done" onPress={finish} />
    </>
  );

  return (
    <Page title={receipt.title} footer={footer}>
      <Outcome receipt={receipt} />
      <Notice tone="warning" message={receipt.practiceNote} />
      {!receipt.numbered && !online && <Notice message="This receipt gets its number when the phone is back online." />}
      <SendReceipt receipt={receipt} />
      <ReceiptPaper receipt={receipt} />
    </Page>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: "center", gap: 0 },
  halo: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.chip,
    borderRadius: radii.round,
  },
});
