import { wordsOf } from "../core/search.js";
import { productByBarcode } from "./barcode.js";
import { productListings } from "./listings.js";

/** The first products of a group whose name or barcode holds the typed text. A whole barcode matches in any form. */
export function* searchProducts(db, group, typed, limit) {
  const listing = productListings[group];
  const exact = [yield* productByBarcode(db, typed)].filter((product) => product && listing.includes(product));
  return [...new Set([...exact, ...(yield* listing.first(db, wordsOf(typed), limit))])].slice(0, limit);
}

/** How many products each group holds. */
export function* productCounts(db) {
  const counts = {};
  for (const [group, listing] of Object.entries(productListings)) counts[group] = yield* listing.count(db);
  return counts;
}

export const lowStockCount = (db) => productListings.low.count(db);
