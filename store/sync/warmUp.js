import { saleListings } from "../../domain/checkout/sale/history.js";
import { clientListings } from "../../domain/clients/search.js";
import { kinds } from "../../domain/core/kinds.js";
import { productListings } from "../../domain/inventory/listings.js";

const WAIT = 500;
const SLICE = 6;

const LISTINGS = [clientListings, productListings, saleListings].flatMap(Object.values);

function* chores(tables) {
  for (const kind of Object.keys(kinds)) {
    const listings = LISTINGS.filter((listing) => listing.kind === kind);
    for (const { list } of tables.of(kind).shards.values()) {
      for (const listing of listings) listing.pageOf(list);
      yield;
    }
  }
}

/**
 * Unpacks the cache and sorts its listings in short slices, so that neither opening nor a later tap
 * waits for that. Gives the function that stops it.
 */
export function warmUp(tables, onDone) {
  const steps = chores(tables);
  let timer = setTimeout(function slice() {
    for (const until = performance.now() + SLICE; performance.now() < until;) {
      if (steps.next().done) return onDone();
    }
    timer = setTimeout(slice);
  }, WAIT);
  return () => clearTimeout(timer);
}
