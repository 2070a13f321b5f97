import { byName } from "../business/queries.js";
import { CATALOGUES } from "../checkout/saleLines.js";
import { customPriceOf } from "../clients/customPrice.js";
import { addDays } from "../time/dates.js";
import { rangeOfDates } from "../time/zone.js";
import { giftAmounts } from "./amounts.js";

const RECENT_DAYS = 14;
const RECENT_SALES = 200;
const SHORTCUTS = { service: 3, product: 3, package: 1 };

function* recentCounts(db, today) {
  const { timeZone } = yield* db.business();
  const sales = yield* db.during("sales", ...rangeOfDates(addDays(today, -RECENT_DAYS), today, timeZone));
  const counts = new Map();
  for (const sale of sales.slice(-RECENT_SALES)) {
    for (const { refId } of yield* db.find("saleLines", "saleId", sale.id)) {
      counts.set(refId, (counts.get(refId) ?? 0) + 1);
    }
  }
  return counts;
}

/** What is on sale, by kind of line, the most sold first. Services are at this client's price. */
export function* shelves(db, clientId, today) {
  const counts = yield* recentCounts(db, today);
  const mostSoldFirst = (a, b) => (counts.get(b.id) ?? 0) - (counts.get(a.id) ?? 0) || byName(a, b);
  const byKind = {};
  for (const [kind, catalogue] of Object.entries(CATALOGUES)) {
    byKind[kind] = (yield* db.all(catalogue)).filter(({ active }) => active).sort(mostSoldFirst);
  }
  for (const [index, service] of byKind.service.entries()) {
    const custom = yield* customPriceOf(db, clientId, service.id);
    if (custom) byKind.service[index] = { ...service, priceCents: custom.priceCents };
  }
  return byKind;
}

/** The few things that one tap adds, as `{ kind, refId, name }` or a gift card's `{ kind, unitCents }`. */
export const shortcutsOf = (byKind, currency) => [
  ...Object.entries(SHORTCUTS).flatMap(([kind, count]) =>
    byKind[kind].slice(0, count).map(({ id, name }) => ({ kind, refId: id, name })),
  ),
  { kind: "giftcard", unitCents: giftAmounts(currency)[1] },
];
