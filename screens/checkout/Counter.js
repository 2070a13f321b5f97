import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import IconButton from "../../components/IconButton.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import { isDeposit } from "../../domain/checkout/sale/deposits.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { carts } from "../../store/checkout/carts.js";
import { space } from "../../theme/index.js";
import AddItems from "./cart/AddItems.js";
import Adjustments from "./cart/Adjustments.js";
import CartFigures from "./cart/CartFigures.js";
import CartLines from "./cart/CartLines.js";
import CreditNotice from "./cart/CreditNotice.js";
import LeaveCart from "./cart/LeaveCart.js";
import PartPaidNotice from "./cart/PartPaidNotice.js";
import ScanPage from "./cart/ScanPage.js";
import ShelfPane from "./cart/ShelfPane.js";
import { useScanning } from "./cart/useScanning.js";
import WhoPays from "./cart/WhoPays.js";
import PayPanel from "./pay/PayPanel.js";
import { useCart } from "./useCart.js";

const isClosed = (status) => status !== null && status !== "open";

/** A sale that closes is about to leave the screen, so its cart is not drawn again. */
function useLastOpen(counter) {
  const [last, setLast] = useState(counter);
  const closed = isClosed(counter.bill.status);
  if (!closed && (counter.bill !== last.bill || counter.awaited !== last.awaited)) setLast(counter);
  return closed ? last : counter;
}

/** Moves on when the sale is paid or voided, here or on another phone, once nothing is being paid. */
function useFinish({ sale, status }, paying, onVoided) {
  const navigation = useNavigation();
  const finished = useIsFocused() && !paying && isClosed(status);
  useEffect(() => {
    if (!finished) return;
    carts.forget(sale.id);
    if (status === "voided") onVoided();
    else navigation.replace("Receipt", { saleId: sale.id });
  }, [finished, status, sale.id, navigation, onVoided]);
}

/** New sale passes over a sale that has a payment, so from then on a reload must ask for it by its id. */
function useSaleAddress(saleId, hasPayment) {
  const navigation = useNavigation();
  useEffect(() => {
    if (hasPayment) navigation.setParams({ saleId });
  }, [hasPayment, saleId, navigation]);
}

/** The cart and its payment. On a tablet, what is on sale lies beside them. */
export default function Counter({ opened, onStartAgain }) {
  const live = useCart(opened);
  const counter = useLastOpen(live);
  const { bill, editable } = counter;
  const [paying, setPaying] = useState(null);
  const scanning = useScanning(counter.add);
  const isWide = useIsWide();
  useFinish(live.bill, paying, onStartAgain);
  useSaleAddress(opened.id, !editable);

  const hasLines = bill.lines.length > 0;
  const twoPanes = isWide && editable;
  if (scanning.open && editable) return <ScanPage counter={counter} scanning={scanning} />;

  return (
    <Page
      title="Checkout"
      scroll={false}
      wide={twoPanes}
      action={editable && <IconButton icon="barcode-outline" label="Scan a barcode" onPress={scanning.start} />}
    >
      <View style={styles.panes}>
        {twoPanes && (
          <ScrollView
            focusable
            keyboardShouldPersistTaps="handled"
            style={styles.pane}
            contentContainerStyle={styles.shelf}
          >
            <ShelfPane counter={counter} />
          </ScrollView>
        )}
        <View style={styles.pane}>
          <ScrollView focusable keyboardShouldPersistTaps="handled" contentContainerStyle={styles.cards}>
            {!hasLines && <PartPaidNotice />}
            {editable && !bill.lines.some(isDeposit) && <WhoPays counter={counter} />}
            <CartLines counter={counter} />
            <CreditNotice counter={counter} />
            {editable && !isWide && <AddItems counter={counter} />}
            {editable && !bill.lines.every(isDeposit) && <Adjustments counter={counter} />}
            {hasLines && <CartFigures bill={bill} />}
            {bill.paidCents > 0 && (
              <Notice icon="lock-closed-outline" message="A payment has been taken, so the items and tip are fixed." />
            )}
            {(hasLines || bill.status === "open") && !bill.pending && !counter.awaited && (
              <LeaveCart bill={bill} onLeft={onStartAgain} />
            )}
          </ScrollView>
          <PayPanel counter={counter} paying={paying} setPaying={setPaying} />
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1 },
  shelf: { gap: space.between, paddingLeft: space.gutter, paddingBottom: space.section },
  cards: { gap: space.chip, paddingHorizontal: space.gutter, paddingBottom: space.section },
});
