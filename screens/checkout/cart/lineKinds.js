export const LINE_KINDS = {
  service: { title: "Service", icon: "cut-outline", none: "No services yet. The owner adds them under More." },
  product: { title: "Product", icon: "cube-outline", none: "No products yet. Scan a barcode to add the first." },
  giftcard: { title: "Gift card", icon: "gift-outline" },
  package: { title: "Package", icon: "albums-outline", none: "No packages yet. The owner adds them under More." },
};
