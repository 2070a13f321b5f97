const GTIN_LENGTH = 14;

export function hasRightCheckDigit(code) {
  const weighted = [...code].reverse().reduce((sum, digit, place) => sum + Number(digit) * (place % 2 ? 3 : 1), 0);
  return weighted % 10 === 0;
}

/** UPC-E leaves out a run of zeros, and its sixth data digit says where. */
function restoreZeros(data) {
  const mode = Number(data[5]);
  if (mode <= 2) return `${data.slice(0, 2)}${mode}0000${data.slice(2, 5)}`;
  if (mode <= 4) return `${data.slice(0, mode)}00000${data.slice(mode, 5)}`;
  return `${data.slice(0, 5)}0000${mode}`;
}

/** Eight digits may also be EAN-8, so they count as UPC-E only when that check digit fits. */
function expandUpcE(code) {
  if (!/^[01]\d{7}$/.test(code)) return code;
  const expanded = code[0] + restoreZeros(code.slice(1, 7)) + code[7];
  return hasRightCheckDigit(expanded) ? expanded : code;
}

/** What barcodes are compared by: retail codes padded to 14 digits, with UPC-E expanded. Null for none. */
export function barcodeKey(barcode) {
  const code = (barcode ?? "").replace(/\s/g, "").toUpperCase();
  if (!code) return null;
  return /^\d+$/.test(code) ? expandUpcE(code).padStart(GTIN_LENGTH, "0") : code;
}

/** The product with this barcode in any of its forms, or null. */
export function* productByBarcode(db, barcode) {
  const [product] = yield* db.find("products", "barcodeKey", barcodeKey(barcode));
  return product ?? null;
}
