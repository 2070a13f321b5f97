import BarcodeScanner from "../../../components/BarcodeScanner.js";
import Button from "../../../components/Button.js";
import Notice from "../../../components/Notice.js";
import Page from "../../../components/Page.js";
import { useBackButton } from "../../../hooks/useBackButton.js";
import { useMoney } from "../../../hooks/useBusiness.js";
import CartLines from "./CartLines.js";

/** The scanner stays open, with the cart's products under it, the one just scanned first. */
export default function ScanPage({ counter, scanning: { lastProduct, stop, onCode } }) {
  const money = useMoney();
  const { bill } = counter;
  const isLast = (line) => line.refId === lastProduct?.id;
  const lines = bill.lines.filter(({ kind }) => kind === "product").sort((a, b) => isLast(b) - isLast(a));
  useBackButton(stop);

  return (
    <Page
      title="Scan items"
      onBack={stop}
      footer={<Button title={`Done · ${money(bill.totalCents)}`} onPress={stop} />}
    >
      <BarcodeScanner onCode={onCode}>
        {lastProduct?.active && lines.some(isLast) && <Notice tone="success" message={`Added ${lastProduct.name}`} />}
        {lastProduct?.active === false && <Notice tone="warning" message={`${lastProduct.name} is not on sale.`} />}
        {lines.length > 0 && <CartLines counter={{ ...counter, bill: { ...bill, lines } }} />}
      </BarcodeScanner>
    </Page>
  );
}
