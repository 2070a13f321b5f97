import { byName } from "../business/queries.js";
import { fold } from "../core/search.js";
import { barcodeKey } from "./barcode.js";
import { isLow } from "./stock.js";

export function* activeProducts(db) {
  return (yield* db.all("products")).filter((product) => product.active).sort(byName);
}

/** The products whose name or barcode holds the typed text. */
export function matchProducts(products, typed) {
  const words = fold(typed);
  if (!words) return products;
  const key = barcodeKey(typed);
  return products.filter(
    (product) => fold(`${product.name} ${product.barcode ?? ""}`).includes(words) || product.barcodeKey === key,
  );
}

/** Every product by name, in the groups that Inventory shows. */
export function* productShelves(db) {
  const onSale = yield* activeProducts(db);
  const offSale = (yield* db.all("products")).filter((product) => !product.active).sort(byName);
  return { onSale, low: onSale.filter(isLow), offSale };
}

export function* lowStockCount(db) {
  return (yield* db.all("products")).filter((product) => product.active && isLow(product)).length;
}
