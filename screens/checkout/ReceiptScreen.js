import { StyleSheet, View } from "react-native";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import EmptyState from "../../components/EmptyState.js";
import Icon from "../../components/Icon.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Spinner from "../../components/Spinner.js";
import Text from "../../components/Text.js";
import { useOnline } from "../../hooks/usePhoneState.js";
import { colors, radii, space, tones } from "../../theme/index.js";
import ReceiptPaper from "./receipt/ReceiptPaper.js";
import SendReceipt from "./receipt/SendReceipt.js";
import { useReceipt } from "./receipt/useReceipt.js";

function Outcome({ receipt: { refunded, total, lastChange } }) {
  const tone = refunded ? tones.warning : tones.success;
  return (
    <Card style={styles.outcome}>
      <View style={[styles.halo, { backgroundColor: tone.fill }]}>
        <Icon name={refunded ? "arrow-undo-circle" : "checkmark-circle"} size={56} color={tone.text} />
      </View>
      <Text variant="label" color={tone.text}>
        {refunded ? "Refunded" : "Paid in full"}
      </Text>
      <Text variant="hero" center>
        {total}
      </Text>
      {lastChange && (
        <Text variant="amount" color={colors.pressed} center>
          Change {lastChange}
        </Text>
      )}
    </Card>
  );
}

export default function ReceiptScreen({ route, navigation }) {
  const { receipt, error } = useReceipt(route.params?.saleId);
  const online = useOnline();
  if (!receipt) {
    return (
      <Page title="Receipt">
        {error ? <EmptyState icon="receipt-outline" title="No receipt to show" message={error} /> : <Spinner />}
      </Page>
    );
  }

  const { clientId, nextVisit } = receipt;
  const footer = (
    <>
      {clientId && (
        <Button
          variant="secondary"
          icon="calendar-outline"
          title="Book the next visit"
          onPress={() => navigation.navigate("NewAppointment", { clientId, ...nextVisit })}
        />
      )}
      <Button title="Done" onPress={navigation.goBack} />
    </>
  );

  return (
    <Page title={receipt.title} footer={footer}>
      <Outcome receipt={receipt} />
      {receipt.practice && <Notice tone="warning" message="Practice sale. No money was taken." />}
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
