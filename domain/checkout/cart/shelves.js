import { byName } from "../../business/queries.js";
import { CATALOGUES } from "../sale/saleLines.js";
import { customPriceOf } from "../../clients/customPrice.js";
import { wordsOf } from "../../core/search.js";
import { catalogueListing, productListings } from "../../inventory/listings.js";
import { searchProducts } from "../../inventory/queries.js";
import { addDays } from "../../time/dates.js";
import { rangeOfDates } from "../../time/zone.js";
import { giftAmounts } from "./amounts.js";

const RECENT_DAYS = 14;
const RECENT_SALES = 200;
const SHORTCUTS = { service: 3, product: 3, package: 1 };

const ON_SALE = {
  service: catalogueListing(CATALOGUES.service),
  product: productListings.onSale,
  package: catalogueListing(CATALOGUES.package),
};

/** How often each thing was sold lately, by its id. */
export function* recentCounts(db, today) {
  const { timeZone } = yield* db.business();
  const sales = yield* db.during("sales", ...rangeOfDates(addDays(today, -RECENT_DAYS), today, timeZone));
  const counts = {};
  for (const sale of sales.slice(-RECENT_SALES)) {
    for (const { refId } of yield* db.find("saleLines", "saleId", sale.id)) counts[refId] = (counts[refId] ?? 0) + 1;
  }
  return counts;
}

function* mostSoldFirst(db, kind, counts, typed, limit) {
  const listing = ON_SALE[kind];
  const words = wordsOf(typed);
  const sold = [];
  for (const id of Object.keys(counts)) {
    const item = yield* db.get(listing.kind, id);
    if (item && listing.matches(item, words)) sold.push(item);
  }
  sold.sort((a, b) => counts[b.id] - counts[a.id] || byName(a, b));
  const others = yield* kind === "product"
    ? searchProducts(db, "onSale", typed, limit)
    : listing.first(db, words, limit);
  return [...new Set([...sold, ...others])].slice(0, limit);
}

/**
 * The first `items` of one kind of line that match `typed`, the most sold by `counts` first, and how
 * many are `onSale` in all. Services are at this client's price.
 */
export function* shelf(db, kind, { counts, clientId, typed = "", limit }) {
  const items = [];
  for (const item of yield* mostSoldFirst(db, kind, counts, typed, limit)) {
    const custom = kind === "service" && (yield* customPriceOf(db, clientId, item.id));
    items.push(custom ? { ...item, priceCents: custom.priceCents } : item);
  }
  return { items, onSale: yield* ON_SALE[kind].count(db) };
}

/** The few things that one tap adds, as `{ kind, refId, name }` or a gift card's `{ kind, unitCents }`. */
export function* shortcuts(db, counts) {
  const found = [];
  for (const [kind, limit] of Object.entries(SHORTCUTS)) {
    for (const { id, name } of yield* mostSoldFirst(db, kind, counts, "", limit)) found.push({ kind, refId: id, name });
  }
  return [...found, { kind: "giftcard", unitCents: giftAmounts((yield* db.business()).currency)[1] }];
}
