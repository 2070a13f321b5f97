import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { productByBarcode } from "../../../domain/inventory/barcode.js";
import { phone } from "../../../store/phone.js";

/** Scanned codes become lines. An unknown one opens the product form, and is added on coming back. */
export function useScanning(add) {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const [lastProduct, setLastProduct] = useState(null);
  const unknownCode = useRef(null);
  const stop = useCallback(() => setOpen(false), []);

  useFocusEffect(
    useCallback(() => {
      const created = unknownCode.current && phone.read(productByBarcode, unknownCode.current);
      unknownCode.current = null;
      if (created) add({ kind: "product", refId: created.id });
    }, [add]),
  );

  function onCode(barcode) {
    const product = phone.read(productByBarcode, barcode);
    setLastProduct(product);
    if (product?.active) add({ kind: "product", refId: product.id });
    if (product) return;
    unknownCode.current = barcode;
    stop();
    navigation.navigate("ProductForm", { barcode });
  }

  function start() {
    setLastProduct(null);
    setOpen(true);
  }

  return { open, lastProduct, start, stop, onCode };
}
