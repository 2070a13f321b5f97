export const LINE_KINDS = {
  service: { title: "Service", icon: "cut-outline", none: "No services yet. The owner adds them under More." },
  product: { title: "Product", icon: "cube-outline", none: "No products yet. Scan a barcode to add the first." },
  giftcard: { title: "Gift card", icon: "gift-outline" },
  package: { title: "Package", icon: "albums-outline", none: "No packages yet. The owner adds them under More." },
  custom: { title: "Other", icon: "create-outline", noun: "custom amount" },
  deposit: { title: "Deposit", icon: "wallet-outline" },
};

/** A deposit is started from its appointment or client instead. */
export const ADDABLE_KINDS = ["service", "product", "giftcard", "package", "custom"];
