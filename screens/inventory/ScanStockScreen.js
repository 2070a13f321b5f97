import { useState } from "react";

import BarcodeScanner from "../../components/BarcodeScanner.js";
import Page from "../../components/Page.js";
import { productByBarcode } from "../../domain/inventory/barcode.js";
import { phone } from "../../store/phone.js";
import AdjustStockSheet from "./AdjustStockSheet.js";

export default function ScanStockScreen({ navigation }) {
  const [productId, setProductId] = useState(null);

  function onCode(barcode) {
    const product = phone.read(productByBarcode, barcode);
    if (product) setProductId(product.id);
    else navigation.navigate("ProductForm", { barcode });
  }

  return (
    <Page title="Scan stock">
      <BarcodeScanner onCode={onCode} paused={Boolean(productId)} />
      {productId && <AdjustStockSheet productId={productId} onClose={() => setProductId(null)} />}
    </Page>
  );
}
